import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MissingBabyNotice } from '@/components/baby/MissingBabyNotice';
import { ConsultNote } from '@/components/food/ConsultNote';
import { StatusDisclaimer } from '@/components/food/StatusDisclaimer';
import { ReactionCard } from '@/components/reactions/ReactionCard';
import { ReactionFoods } from '@/components/reactions/ReactionFoods';
import { ShareReportButton } from '@/components/reactions/ShareReportButton';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/ScreenHeader';
import { ScreenList } from '@/components/ui/ScreenList';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Column } from '@/components/ui/Stack';
import type { Baby } from '@/domain/records';
import { useOpenFood } from '@/hooks/useOpenFood';
import { useRefreshOnOpen } from '@/hooks/useRefreshOnOpen';
import { useAppSelector } from '@/hooks/useStore';
import { selectActiveBaby, selectReactionRecords } from '@/store/selectors';
import { SPACING } from '@/theme/tokens';

export function ReactionsScreen(): ReactElement {
  useRefreshOnOpen();
  const baby = useAppSelector(selectActiveBaby);
  return baby ? <ReactionsCenter baby={baby} /> : <MissingBabyNotice />;
}

function ReactionsCenter({ baby }: { baby: Baby }): ReactElement {
  const { t } = useTranslation();
  const openFood = useOpenFood();
  const records = useAppSelector((state) => selectReactionRecords(state, baby.id));
  const isEmpty = records.length === 0;

  return (
    <Screen
      layout={isEmpty ? 'scroll' : 'list'}
      header={<StackHeader title={t('reactions.title')} />}
      footer={<ShareReportButton baby={baby} />}
    >
      {isEmpty ? (
        <EmptyState
          illustration="no-reactions"
          title={t('reactions.emptyTitle')}
          message={t('reactions.emptyMessage', { name: baby.name })}
        />
      ) : (
        <ScreenList
          data={records}
          keyExtractor={({ trial }) => trial.id}
          renderItem={({ item }) => <ReactionCard record={item} onPress={openFood} />}
          ListHeaderComponent={
            <Column gap="md" style={styles.listHeader}>
              <ConsultNote />
              <SectionHeader title={t('reactions.foods')} detail={baby.name} />
              <ReactionFoods babyId={baby.id} records={records} />
              <StatusDisclaimer />
              <SectionHeader
                title={t('reactions.history')}
                detail={t('reactions.recordCount', { count: records.length })}
              />
            </Column>
          }
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  listHeader: { paddingTop: SPACING.sm, paddingBottom: SPACING.md },
});
