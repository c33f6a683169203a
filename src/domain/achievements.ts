import { FOOD_CATEGORIES } from './atlas';
import type { CalendarDate } from './calendarDate';
import { countStatuses, isTried, type FoodProgress } from './foodStatus';
import { getLongestStreak } from './streak';

export const ACHIEVEMENT_IDS = [
  'first-trial',
  'ten-foods',
  'first-checked',
  'all-categories',
  'seven-day-streak',
] as const;

export type AchievementId = (typeof ACHIEVEMENT_IDS)[number];
export type AchievementCounts = Record<AchievementId, number>;

/** An achievement unlocks when its count from `getAchievementCounts` reaches this value. */
export const ACHIEVEMENT_TARGETS: AchievementCounts = {
  'first-trial': 1,
  'ten-foods': 10,
  'first-checked': 1,
  'all-categories': FOOD_CATEGORIES.length,
  'seven-day-streak': 7,
};

export function getAchievementCounts(
  atlasProgress: readonly FoodProgress[],
  trialDates: ReadonlySet<CalendarDate>,
): AchievementCounts {
  const triedFoods = atlasProgress.filter(isTried).map(({ food }) => food);
  return {
    'first-trial': trialDates.size > 0 ? 1 : 0,
    'ten-foods': triedFoods.length,
    'first-checked': countStatuses(atlasProgress).checked,
    'all-categories': new Set(triedFoods.map((food) => food.category)).size,
    'seven-day-streak': getLongestStreak(trialDates),
  };
}
