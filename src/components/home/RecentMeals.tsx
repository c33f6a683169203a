import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Card, ListCard } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useAppSelector } from '@/hooks/useStore';
import { selectRecentMeals } from '@/store/selectors';

import { MealRow } from './MealRow';
import { MealSheet } from './MealSheet';

const MEALS_PER_PAGE = 6;

export function RecentMeals({ babyId }: { babyId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [mealCount, setMealCount] = useState(MEALS_PER_PAGE);
  // The extra meal shows whether earlier ones exist.
  const recentMeals = useAppSelector((state) => selectRecentMeals(state, babyId, mealCount + 1));
  const meals = recentMeals.slice(0, mealCount);
  const [openMealKey, setOpenMealKey] = useState<string | null>(null);
  const openMeal = meals.find((meal) => meal.key === openMealKey);

  if (meals.length === 0) {
    return (
      <Card>
        <EmptyState
          isCompact
          illustration="empty-bowl"
          title={t('home.noMealsTitle')}
          message={t('home.noMealsMessage')}
          action={{
            label: t('home.noMealsAction'),
            onPress: () => navigation.navigate('QuickAdd'),
          }}
        />
      </Card>
    );
  }
  return (
    <>
      <SectionHeader title={t('home.recentMeals')} />
      <ListCard>
        {meals.map((meal, index) => (
          // Keyed by position, so that switching baby reuses the rows' native views.
          <MealRow
            key={index}
            meal={meal}
            onOpen={() => setOpenMealKey(meal.key)}
            onRepeat={() => navigation.navigate('QuickAdd', { repeatedMeal: meal })}
          />
        ))}
      </ListCard>
      {recentMeals.length > mealCount && (
        <Button
          variant="text"
          label={t('home.earlierMeals')}
          onPress={() => setMealCount(mealCount + MEALS_PER_PAGE)}
        />
      )}
      {openMeal && <MealSheet meal={openMeal} onClose={() => setOpenMealKey(null)} />}
    </>
  );
}
