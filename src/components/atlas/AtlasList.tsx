import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { StatusDisclaimer } from '@/components/food/StatusDisclaimer';
import { ListCardSegment } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScreenList } from '@/components/ui/ScreenList';
import { Column } from '@/components/ui/Stack';
import type { FoodCategory } from '@/domain/atlas';
import type { FoodProgress } from '@/domain/foodStatus';
import { useOpenFood } from '@/hooks/useOpenFood';
import { SPACING } from '@/theme/tokens';

import { AtlasRow } from './AtlasRow';
import { CategoryPills } from './CategoryPills';

interface AtlasListProps {
  /** The foods that match `query` and `category`. */
  foods: readonly FoodProgress[];
  query: string;
  category: FoodCategory | null;
  onSelectCategory: (category: FoodCategory | null) => void;
  onShowAll: () => void;
}

export const AtlasList = memo(function AtlasList({
  foods,
  query,
  category,
  onSelectCategory,
  onShowAll,
}: AtlasListProps): ReactElement {
  const { t } = useTranslation();
  const openFood = useOpenFood();
  return (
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
          <CategoryPills selectedCategory={category} onSelect={onSelectCategory} />
          {foods.length > 0 && <StatusDisclaimer />}
        </Column>
      }
      ListEmptyComponent={
        <EmptyState
          illustration="no-results"
          title={t('atlas.emptyTitle')}
          message={t(category ? 'atlas.emptyCategoryMessage' : 'atlas.emptyMessage')}
          action={{ label: t('atlas.emptyAction'), onPress: onShowAll }}
        />
      }
    />
  );
});

const styles = StyleSheet.create({
  listHeader: { paddingTop: SPACING.xs, paddingBottom: SPACING.md },
});
