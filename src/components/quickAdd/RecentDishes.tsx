import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FoodImage } from '@/components/food/FoodImage';
import { Pill } from '@/components/ui/Pill';
import { PillScroller } from '@/components/ui/PillScroller';
import { groupBy } from '@/domain/collections';
import type { Meal } from '@/domain/meals';
import { getDishValues, type QuickAddValues } from '@/forms/quickAddForm';
import { useAppSelector } from '@/hooks/useStore';
import { selectRecentMeals } from '@/store/selectors';
import { SPACING } from '@/theme/tokens';

const RECENT_MEAL_COUNT = 8;

/** Offers the baby's recent dishes until the user types a name or picks a food. */
export function RecentDishes({ babyId }: { babyId: string }): ReactElement | null {
  const { t } = useTranslation();
  const { setValue } = useFormContext<QuickAddValues>();
  const meals = useAppSelector((state) => selectRecentMeals(state, babyId, RECENT_MEAL_COUNT));
  const isDishEmpty = useWatch({
    compute: (values: QuickAddValues) => values.dishName === '' && values.addedFoodIds.length === 0,
  });
  if (!isDishEmpty || meals.length === 0) return null;

  function fillDish(meal: Meal): void {
    const { dishName, repeatedFoodIds, untickedFoodIds } = getDishValues(meal);
    setValue('repeatedFoodIds', repeatedFoodIds);
    setValue('untickedFoodIds', untickedFoodIds);
    setValue('dishName', dishName, { shouldDirty: true });
  }

  const mealsByName = groupBy(meals, (meal) => meal.name.toLowerCase());
  return (
    <PillScroller role="group" aria-label={t('quickAdd.recentDishes')}>
      {Array.from(mealsByName.values(), ([meal]) => (
        <Pill
          key={meal.key}
          label={meal.name}
          leading={<FoodImage foodId={meal.trials[0].foodId} size={24} />}
          onPress={() => fillDish(meal)}
          style={styles.pill}
        />
      ))}
    </PillScroller>
  );
}

const styles = StyleSheet.create({
  pill: { maxWidth: 260, paddingLeft: SPACING.md },
});
