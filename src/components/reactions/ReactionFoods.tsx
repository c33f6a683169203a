import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { FoodCell, MIN_FOOD_CELL_WIDTH } from '@/components/food/FoodCell';
import { Card } from '@/components/ui/Card';
import type { ReactionRecord } from '@/domain/reactions';
import { useColumnCount } from '@/hooks/useLayout';
import { useOpenFood } from '@/hooks/useOpenFood';
import { useAppSelector } from '@/hooks/useStore';
import { selectFoodStatus } from '@/store/selectors';
import { SPACING } from '@/theme/tokens';

interface ReactionFoodsProps {
  babyId: string;
  records: readonly ReactionRecord[];
}

/** A grid of the distinct foods of `records`, including any outside the atlas. */
export function ReactionFoods({ babyId, records }: ReactionFoodsProps): ReactElement {
  const foodIds = new Set(records.map(({ trial }) => trial.foodId));
  return (
    <Card style={styles.grid}>
      {Array.from(foodIds, (foodId) => (
        <ReactionFoodCell key={foodId} babyId={babyId} foodId={foodId} />
      ))}
    </Card>
  );
}

function ReactionFoodCell({ babyId, foodId }: { babyId: string; foodId: string }): ReactElement {
  const openFood = useOpenFood();
  const columnCount = useColumnCount(MIN_FOOD_CELL_WIDTH);
  const foodStatus = useAppSelector((state) => selectFoodStatus(state, babyId, foodId));
  return (
    <FoodCell
      foodId={foodId}
      foodStatus={foodStatus}
      columnCount={columnCount}
      onPress={openFood}
    />
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 0,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.sm,
  },
});
