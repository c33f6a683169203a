import type { Meal } from '@/domain/meals';
import type { Trial } from '@/domain/records';
import { t } from '@/i18n';

import { getAddedNotesError, type FieldErrors } from './validation';

export interface MealReactionValues {
  trialIds: string[];
  reactionNotes: string;
}

/** Ticks every trial of `meal` that is not flagged yet. */
export function getMealReactionValues(meal: Meal): MealReactionValues {
  const unflaggedTrials = meal.trials.filter((trial) => !trial.possibleReaction);
  return { trialIds: unflaggedTrials.map((trial) => trial.id), reactionNotes: '' };
}

export function validateMealReaction(
  values: MealReactionValues,
  currentTrials: readonly Trial[],
): FieldErrors<MealReactionValues> {
  const tickedTrials = currentTrials.filter((trial) => values.trialIds.includes(trial.id));
  return {
    trialIds: values.trialIds.length === 0 ? t('quickAdd.reactionFoodRequired') : undefined,
    reactionNotes: getAddedNotesError(values.reactionNotes, tickedTrials),
  };
}
