import { groupBy } from './collections';
import { getMealKey } from './meals';
import type { Trial } from './records';
import { compareTrialsNewestFirst, getReactionTrials } from './trials';

/** A flagged trial with the rest of its meal. */
export interface ReactionRecord {
  trial: Trial;
  otherFoodIds: string[];
}

/** Returns one record for each flagged trial among `trials`, newest first. */
export function getReactionRecords(trials: readonly Trial[]): ReactionRecord[] {
  const reactionTrials = getReactionTrials(trials).sort(compareTrialsNewestFirst);
  const reactionDates = new Set(reactionTrials.map((trial) => trial.date));
  const trialsByMeal = groupBy(
    trials.filter((trial) => reactionDates.has(trial.date)),
    getMealKey,
  );

  return reactionTrials.map((trial) => {
    const mealFoodIds = new Set(trialsByMeal.get(getMealKey(trial))?.map(({ foodId }) => foodId));
    mealFoodIds.delete(trial.foodId);
    return { trial, otherFoodIds: [...mealFoodIds].sort() };
  });
}
