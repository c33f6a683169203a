import type { CalendarDate } from '@/domain/calendarDate';
import { MAX_TRIAL_NUMBER } from '@/domain/limits';
import type { Baby, Trial } from '@/domain/records';
import { getNextTrialNumber, type EditableTrialFields } from '@/domain/trials';
import { t } from '@/i18n';

import {
  DEFAULT_TRIAL_DETAILS,
  parseTrialDetails,
  validateTrialDetails,
  type TrialDetailsValues,
} from './trialDetailsForm';
import { getAddedNotesError, type FieldErrors } from './validation';

export interface TrialValues extends TrialDetailsValues {
  trialNumber: string;
}

interface TrialContext {
  baby: Baby;
  /** The trial being edited, or undefined for a new one. */
  trial: Trial | undefined;
  /** The stored version of `trial`, which a pull may have changed. */
  currentTrial: Trial | undefined;
  today: CalendarDate;
}

export function getNewTrialValues(trialCount: number): TrialValues {
  return { ...DEFAULT_TRIAL_DETAILS, trialNumber: String(getNextTrialNumber(trialCount)) };
}

export function getTrialValues(trial: Trial): TrialValues {
  return {
    trialNumber: String(trial.trialNumber),
    date: trial.date,
    amount: trial.amount,
    preference: trial.preference,
    possibleReaction: trial.possibleReaction,
    reactionNotes: trial.reactionNotes ?? '',
    notes: trial.notes ?? '',
  };
}

function getTrialNumberError(text: string): string | undefined {
  const trialNumber = Number(text);
  const isValid = /^\d+$/.test(text.trim()) && trialNumber >= 1 && trialNumber <= MAX_TRIAL_NUMBER;
  return isValid ? undefined : t('trial.numberInvalid', { max: MAX_TRIAL_NUMBER });
}

export function validateTrial(
  values: TrialValues,
  { baby, trial, currentTrial, today }: TrialContext,
): FieldErrors<TrialValues> {
  const errors = validateTrialDetails(values, [baby], today);
  if (values.possibleReaction && !trial?.possibleReaction && currentTrial?.possibleReaction) {
    errors.reactionNotes = getAddedNotesError(values.reactionNotes, [currentTrial]);
  }
  return {
    ...errors,
    // After travel to the west, a stored date can be later than today.
    date: values.date === trial?.date ? undefined : errors.date,
    trialNumber: getTrialNumberError(values.trialNumber),
  };
}

export function parseTrial(values: TrialValues, today: CalendarDate): EditableTrialFields {
  return { ...parseTrialDetails(values, today), trialNumber: Number(values.trialNumber) };
}
