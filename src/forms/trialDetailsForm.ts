import type { CalendarDate } from '@/domain/calendarDate';
import { MAX_NOTES_LENGTH } from '@/domain/limits';
import type { Amount, Baby, Preference } from '@/domain/records';
import { sanitizeOptionalText } from '@/domain/text';
import type { EditableTrialFields } from '@/domain/trials';
import { t } from '@/i18n';
import { formatDate } from '@/i18n/formatters';

import { getLengthError, type FieldErrors } from './validation';

/** The inputs that Quick Add and the Trial Editor share. */
export interface TrialDetailsValues {
  /** Null stands for today, so that a form left open past midnight follows the calendar. */
  date: CalendarDate | null;
  amount: Amount;
  preference: Preference;
  possibleReaction: boolean;
  reactionNotes: string;
  notes: string;
}

export const DEFAULT_TRIAL_DETAILS: TrialDetailsValues = {
  date: null,
  amount: 'small',
  preference: 'neutral',
  possibleReaction: false,
  reactionNotes: '',
  notes: '',
};

function getDateError(
  date: CalendarDate,
  babies: readonly Baby[],
  today: CalendarDate,
): string | undefined {
  if (date > today) return t('forms.futureDate');
  const unbornBaby = babies.find((baby) => date < baby.birthDate);
  if (!unbornBaby) return undefined;
  return t('trial.dateBeforeBirth', {
    name: unbornBaby.name,
    date: formatDate(unbornBaby.birthDate, 'long'),
  });
}

export function validateTrialDetails(
  values: TrialDetailsValues,
  babies: readonly Baby[],
  today: CalendarDate,
): FieldErrors<TrialDetailsValues> {
  return {
    date: getDateError(values.date ?? today, babies, today),
    reactionNotes: values.possibleReaction
      ? getLengthError(values.reactionNotes, MAX_NOTES_LENGTH)
      : undefined,
    notes: getLengthError(values.notes, MAX_NOTES_LENGTH),
  };
}

export function parseTrialDetails(
  values: TrialDetailsValues,
  today: CalendarDate,
): Omit<EditableTrialFields, 'trialNumber'> {
  return {
    date: values.date ?? today,
    amount: values.amount,
    preference: values.preference,
    possibleReaction: values.possibleReaction,
    reactionNotes: values.possibleReaction ? sanitizeOptionalText(values.reactionNotes) : null,
    notes: sanitizeOptionalText(values.notes),
  };
}
