import { ALLERGEN_LEVELS, getFood, getFoodName, type AllergenLevel } from './atlas';
import type { CalendarDate } from './calendarDate';
import { groupBy } from './collections';
import type { Trial } from './records';
import { compareTrialsNewestFirst, getReactionTrials } from './trials';

/** One row of the report's table of foods. */
export interface TriedFood {
  name: string;
  /** Null for a food outside the atlas. */
  allergenLevel: AllergenLevel | null;
  trialCount: number;
  reactionCount: number;
  firstDate: CalendarDate;
  lastDate: CalendarDate;
}

function getAllergenRank({ allergenLevel }: TriedFood): number {
  return allergenLevel ? ALLERGEN_LEVELS.indexOf(allergenLevel) : -1;
}

/** Summarizes one baby's `trials` by food: higher allergen levels first, then by name. */
export function getTriedFoods(trials: readonly Trial[]): TriedFood[] {
  const triedFoods = Array.from(
    groupBy(trials, (trial) => trial.foodId),
    ([foodId, foodTrials]): TriedFood => {
      const [lastTrial] = foodTrials.sort(compareTrialsNewestFirst);
      return {
        name: getFoodName(foodId),
        allergenLevel: getFood(foodId)?.allergenLevel ?? null,
        trialCount: foodTrials.length,
        reactionCount: getReactionTrials(foodTrials).length,
        firstDate: (foodTrials.at(-1) ?? lastTrial).date,
        lastDate: lastTrial.date,
      };
    },
  );
  return triedFoods.sort(
    (first, second) =>
      getAllergenRank(second) - getAllergenRank(first) ||
      first.name.localeCompare(second.name, 'en'),
  );
}
