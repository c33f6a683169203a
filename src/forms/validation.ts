import type { FieldValues, Resolver, ResolverResult } from 'react-hook-form';

import { MAX_NOTES_LENGTH } from '@/domain/limits';
import type { Trial } from '@/domain/records';
import { countCodePoints, sanitizeText } from '@/domain/text';
import { t } from '@/i18n';

/** The message for each invalid field. */
export type FieldErrors<Values> = { [Name in keyof Values]?: string | undefined };

export function getLengthError(text: string, maxLength: number): string | undefined {
  const isTooLong = countCodePoints(sanitizeText(text)) > maxLength;
  return isTooLong ? t('forms.textTooLong', { maxLength }) : undefined;
}

/** Adapts `validateValues` to react-hook-form. */
export function createResolver<Values extends FieldValues>(
  validateValues: (values: Values) => FieldErrors<Values>,
): Resolver<Values> {
  return (values) => {
    const errorEntries = Object.entries(validateValues(values))
      .filter(([, message]) => message !== undefined)
      .map(([name, message]) => [name, { type: 'validate', message }]);
    if (errorEntries.length === 0) return { values, errors: {} };
    return { values: {}, errors: Object.fromEntries(errorEntries) } as ResolverResult<Values>;
  };
}

/** Notes added to `trials` follow any that a pull has put there, and share the limit with them. */
export function getAddedNotesError(text: string, trials: readonly Trial[]): string | undefined {
  const usedLengths = trials.map(({ reactionNotes }) =>
    reactionNotes ? countCodePoints(`${reactionNotes}\n`) : 0,
  );
  const usedLength = Math.max(0, ...usedLengths);
  const maxLength = Math.max(0, MAX_NOTES_LENGTH - usedLength);
  const error = getLengthError(text, maxLength);
  return error && usedLength > 0 ? `${t('forms.notesAddedElsewhere')} ${error}` : error;
}
