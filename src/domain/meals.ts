import { getFoodName } from './atlas';
import type { CalendarDate } from './calendarDate';
import { compareStrings, groupBy } from './collections';
import type { Trial } from './records';
import type { TrialHistory } from './trialIndex';
import { compareTrialsNewestFirst } from './trials';

/** The trials that share `babyId`, `date`, `createdAt` and `dishName`. */
export interface Meal {
  key: string;
  /** `dishName`, or the food names for trials that have no `dishName`. */
  name: string;
  date: CalendarDate;
  /** Ordered by `foodId`. */
  trials: [Trial, ...Trial[]];
}

export function getMealKey(trial: Trial): string {
  return [trial.babyId, trial.date, trial.createdAt, trial.dishName].join('|');
}

/** Groups `trials` into meals, in the order of each meal's first trial. */
export function groupMeals(trials: readonly Trial[]): Meal[] {
  return Array.from(groupBy(trials, getMealKey), ([key, mealTrials]) => {
    mealTrials.sort((first, second) => compareStrings(first.foodId, second.foodId));
    const [{ date, dishName }] = mealTrials;
    const name = dishName ?? mealTrials.map((trial) => getFoodName(trial.foodId)).join(', ');
    return { key, name, date, trials: mealTrials };
  });
}

/** Returns the latest `mealCount` meals in one baby's `histories`, newest first. */
export function getRecentMeals(histories: readonly TrialHistory[], mealCount: number): Meal[] {
  // The latest trial of each food bounds the search: once those trials span `mealCount` meals,
  // no trial dated before the last of those meals can belong to a recent meal.
  const latestTrials = histories.flatMap((history) => history.slice(0, 1));
  const minDate = groupMeals(latestTrials.sort(compareTrialsNewestFirst))[mealCount - 1]?.date;
  const candidateTrials = histories.flatMap((history) => getTrialsSince(history, minDate ?? ''));
  return groupMeals(candidateTrials.sort(compareTrialsNewestFirst)).slice(0, mealCount);
}

function getTrialsSince(history: TrialHistory, minDate: CalendarDate): TrialHistory {
  const endIndex = history.findIndex((trial) => trial.date < minDate);
  return endIndex === -1 ? history : history.slice(0, endIndex);
}
