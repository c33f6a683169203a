import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AtlasRow } from '@/components/atlas/AtlasRow';
import { CategoryPills } from '@/components/atlas/CategoryPills';
import { AddBabyPrompt } from '@/components/baby/AddBabyPrompt';
import { StatusDisclaimer } from '@/components/food/StatusDisclaimer';
import { ListCardSegment } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { TabHeader } from '@/components/ui/ScreenHeader';
import { ScreenList } from '@/components/ui/ScreenList';
import { SearchField } from '@/components/ui/SearchField';
import { Column } from '@/components/ui/Stack';
import type { FoodCategory } from '@/domain/atlas';
import { searchProgress } from '@/domain/progressFilters';
import type { Baby } from '@/domain/records';
import { useOpenFood } from '@/hooks/useOpenFood';
import { useAppSelector } from '@/hooks/useStore';
import { joinDetails } from '@/i18n/formatters';
import { selectActiveBaby, selectAtlasProgress } from '@/store/selectors';
import { SPACING } from '@/theme/tokens';

export function FoodAtlasScreen(): ReactElement {
  const { t } = useTranslation();
  const baby = useAppSelector(selectActiveBaby);
  return baby ? (
    <FoodAtlas baby={baby} />
  ) : (
    <AddBabyPrompt header={<TabHeader title={t('atlas.title')} />} />
  );
}

function FoodAtlas({ baby }: { baby: Baby }): ReactElement {
  const { t } = useTranslation();
  const openFood = useOpenFood();
  const [query, setQuery] = useState('');
  const [category, setCategory] = useState<FoodCategory | null>(null);
  const atlasProgress = useAppSelector((state) => selectAtlasProgress(state, baby.id));
  const foods = useMemo(
    () => searchProgress(atlasProgress, query, category),
    [atlasProgress, query, category],
  );

  function showAllFoods(): void {
    setQuery('');
    setCategory(null);
  }

  return (
    <Screen
      layout="list"
      header={
        <>
          <TabHeader
            title={t('atlas.title')}
            subtitle={joinDetails(baby.name, t('common.foodCount', { count: foods.length }))}
          />
          <SearchField label={t('atlas.search')} value={query} onChangeText={setQuery} />
        </>
      }
    >
      <ScreenList
        data={foods}
        keyExtractor={({ food }) => food.id}
        scrollResetKey={`${category}:${query}`}
        renderItem={({ item, index }) => (
          <ListCardSegment index={index} rowCount={foods.length}>
            <AtlasRow progress={item} onPress={openFood} />
          </ListCardSegment>
        )}
        ListHeaderComponent={
          <Column gap="md" style={styles.listHeader}>
            <CategoryPills selectedCategory={category} onSelect={setCategory} />
            {foods.length > 0 && <StatusDisclaimer />}
          </Column>
        }
        ListEmptyComponent={
          <EmptyState
            illustration="no-results"
            title={t('atlas.emptyTitle')}
            message={t(category ? 'atlas.emptyCategoryMessage' : 'atlas.emptyMessage')}
            action={{ label: t('atlas.emptyAction'), onPress: showAllFoods }}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  listHeader: { paddingTop: SPACING.sm, paddingBottom: SPACING.md },
});
