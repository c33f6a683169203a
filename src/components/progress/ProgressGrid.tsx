import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FoodCell, MIN_FOOD_CELL_WIDTH } from '@/components/food/FoodCell';
import { CardSegment } from '@/components/ui/Card';
import { ScreenList } from '@/components/ui/ScreenList';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { FOODS, type FoodCategory } from '@/domain/atlas';
import { chunkItems, groupBy } from '@/domain/collections';
import { isTried, type FoodProgress } from '@/domain/foodStatus';
import { useColumnCount } from '@/hooks/useLayout';
import { useOpenFood } from '@/hooks/useOpenFood';
import { SPACING } from '@/theme/tokens';

type GridItem =
  | { type: 'header'; key: string; category: FoodCategory; triedCount: number; foodCount: number }
  | { type: 'row'; key: string; cells: FoodProgress[]; isFirst: boolean; isLast: boolean };

function buildGridItems(foods: readonly FoodProgress[], columnCount: number): GridItem[] {
  const foodsByCategory = groupBy(foods, ({ food }) => food.category);
  return [...foodsByCategory].flatMap(([category, categoryFoods]): GridItem[] => [
    {
      type: 'header',
      key: category,
      category,
      triedCount: categoryFoods.filter(isTried).length,
      foodCount: categoryFoods.length,
    },
    ...chunkItems(categoryFoods, columnCount).map((cells, index, rows): GridItem => ({
      type: 'row',
      key: `${category}:${index}`,
      cells,
      isFirst: index === 0,
      isLast: index === rows.length - 1,
    })),
  ]);
}

interface ProgressGridProps {
  foods: readonly FoodProgress[];
  header: ReactElement;
  emptyState: ReactElement;
  scrollResetKey: unknown;
}

/** The foods as a virtualized grid, with one card for each category. */
export function ProgressGrid({
  foods,
  header,
  emptyState,
  scrollResetKey,
}: ProgressGridProps): ReactElement {
  const { t } = useTranslation();
  const openFood = useOpenFood();
  const columnCount = useColumnCount(MIN_FOOD_CELL_WIDTH);
  const isFiltered = foods.length < FOODS.length;
  const items = useMemo(() => buildGridItems(foods, columnCount), [foods, columnCount]);

  function renderItem({ item }: { item: GridItem }): ReactElement {
    if (item.type === 'header') {
      const { category, triedCount, foodCount } = item;
      return (
        <View style={styles.header}>
          <SectionHeader
            title={t(`food.category.${category}`)}
            detail={
              isFiltered
                ? t('common.foodCount', { count: foodCount })
                : t('progress.triedCount', { triedCount, foodCount })
            }
          />
        </View>
      );
    }
    const { cells, isFirst, isLast } = item;
    return (
      <CardSegment
        isFirst={isFirst}
        isLast={isLast}
        style={[styles.row, isFirst && styles.firstRow, isLast && styles.lastRow]}
      >
        {cells.map((progress, columnIndex) => (
          // Keyed by column, so that a recycled row reuses its cells.
          <FoodCell
            key={columnIndex}
            foodId={progress.food.id}
            foodStatus={progress}
            columnCount={columnCount}
            onPress={openFood}
          />
        ))}
      </CardSegment>
    );
  }

  return (
    <ScreenList
      data={items}
      renderItem={renderItem}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      scrollResetKey={scrollResetKey}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: SPACING.md, paddingBottom: SPACING.sm },
  row: { flexDirection: 'row', paddingHorizontal: SPACING.xs },
  firstRow: { paddingTop: SPACING.sm },
  lastRow: { paddingBottom: SPACING.sm },
});
