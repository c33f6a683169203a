import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { PressableScale } from '@/components/ui/PressableScale';
import { getFood, getFoodName } from '@/domain/atlas';
import type { FoodStatus } from '@/domain/foodStatus';
import { t } from '@/i18n';
import { SPACING } from '@/theme/tokens';

import { FoodStatusRing } from './FoodStatusRing';

export const MIN_FOOD_CELL_WIDTH = 82;
const RING_SIZE = 68;

interface FoodCellProps {
  foodId: string;
  foodStatus: FoodStatus;
  columnCount: number;
  onPress: (foodId: string) => void;
}

/** One food in a grid. Memoized, so that a save re-renders only the cells whose status changed. */
export const FoodCell = memo(function FoodCell({
  foodId,
  foodStatus,
  columnCount,
  onPress,
}: FoodCellProps): ReactElement {
  const food = getFood(foodId);
  const name = getFoodName(foodId);
  const details = [
    food?.allergenLevel === 'high' && t('food.allergenBadge.high'),
    food?.servingForm && t(`food.servingForm.${food.servingForm}`),
  ].filter(Boolean);
  const statusLabels = [
    t(`food.status.${foodStatus.status}`),
    t('common.trialCount', { count: foodStatus.trialCount }),
  ];

  return (
    <PressableScale
      role="button"
      aria-label={[name, ...statusLabels, ...details].join(', ')}
      onPress={() => onPress(foodId)}
      style={[styles.cell, { width: `${100 / columnCount}%` }]}
    >
      <FoodStatusRing foodId={foodId} foodStatus={foodStatus} size={RING_SIZE} />
      <AppText variant="captionStrong" align="center" style={styles.name}>
        {name}
      </AppText>
      {details.length > 0 && (
        <AppText variant="tab" color="textSecondary" align="center">
          {details.join('\n')}
        </AppText>
      )}
    </PressableScale>
  );
});

const styles = StyleSheet.create({
  cell: { alignItems: 'center', paddingHorizontal: 1, paddingVertical: 6 },
  name: { marginTop: SPACING.xs },
});
