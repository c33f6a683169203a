import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MissingBabyNotice } from '@/components/baby/MissingBabyNotice';
import { ConsultNote } from '@/components/food/ConsultNote';
import { FoodDetailHeader } from '@/components/foodDetail/FoodDetailHeader';
import { FoodHero } from '@/components/foodDetail/FoodHero';
import { StatusBanner } from '@/components/foodDetail/StatusBanner';
import { TrialRow } from '@/components/foodDetail/TrialRow';
import { Artwork } from '@/components/ui/Artwork';
import { Button } from '@/components/ui/Button';
import { ListCardSegment } from '@/components/ui/Card';
import { PlusIcon } from '@/components/ui/icons';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { ScreenList } from '@/components/ui/ScreenList';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Column } from '@/components/ui/Stack';
import { getFood } from '@/domain/atlas';
import type { Baby, Trial } from '@/domain/records';
import { useAppSelector } from '@/hooks/useStore';
import type { StackScreenProps } from '@/navigation/routes';
import { selectActiveBaby, selectFoodStatus, selectTrialHistory } from '@/store/selectors';
import { SPACING } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';
import { ILLUSTRATION_IMAGES } from '@assets/images';

export function FoodDetailScreen({ route }: StackScreenProps<'FoodDetail'>): ReactElement {
  const baby = useAppSelector(selectActiveBaby);
  return baby ? <FoodDetail baby={baby} foodId={route.params.foodId} /> : <MissingBabyNotice />;
}

function FoodDetail({ baby, foodId }: { baby: Baby; foodId: string }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const history = useAppSelector((state) => selectTrialHistory(state, baby.id, foodId));
  const foodStatus = useAppSelector((state) => selectFoodStatus(state, baby.id, foodId));
  const showsConsultNote =
    foodStatus.status === 'reaction' || getFood(foodId)?.allergenLevel === 'high';

  function openTrialEditor(trial?: Trial): void {
    navigation.navigate('TrialEditor', { babyId: baby.id, foodId, trial });
  }

  return (
    <Screen
      layout="list"
      header={<FoodDetailHeader baby={baby} />}
      headerColor={colors.heroGradient[0]}
      footer={<Button icon={PlusIcon} label={t('trial.add')} onPress={openTrialEditor} />}
    >
      <ScreenList
        data={history}
        keyExtractor={(trial) => trial.id}
        renderItem={({ item, index }) => (
          <ListCardSegment index={index} rowCount={history.length}>
            <TrialRow trial={item} onPress={() => openTrialEditor(item)} />
          </ListCardSegment>
        )}
        ListHeaderComponent={
          <Column gap="md" style={styles.listHeader}>
            <FoodHero foodId={foodId} foodStatus={foodStatus} />
            <StatusBanner foodStatus={foodStatus} history={history} />
            {showsConsultNote && <ConsultNote />}
            {history.length > 0 && <SectionHeader title={t('foodDetail.trials')} />}
          </Column>
        }
        ListEmptyComponent={
          <Notice
            leading={<Artwork source={ILLUSTRATION_IMAGES['empty-bowl']} size={56} />}
            title={t('foodDetail.emptyTitle')}
            message={t('foodDetail.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  listHeader: { paddingBottom: SPACING.md },
});
