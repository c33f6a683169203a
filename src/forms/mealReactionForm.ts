import { MAX_NOTES_LENGTH } from '@/domain/limits';
import type { Meal } from '@/domain/meals';
import { t } from '@/i18n';

import { getLengthError, type FieldErrors } from './validation';

export interface MealReactionValues {
  trialIds: string[];
  reactionNotes: string;
}

/** Ticks every trial of `meal` that is not flagged yet. */
export function getMealReactionValues(meal: Meal): MealReactionValues {
  const unflaggedTrials = meal.trials.filter((trial) => !trial.possibleReaction);
  return { trialIds: unflaggedTrials.map((trial) => trial.id), reactionNotes: '' };
}

export function validateMealReaction(values: MealReactionValues): FieldErrors<MealReactionValues> {
  return {
    trialIds: values.trialIds.length === 0 ? t('quickAdd.reactionFoodRequired') : undefined,
    reactionNotes: getLengthError(values.reactionNotes, MAX_NOTES_LENGTH),
  };
}
