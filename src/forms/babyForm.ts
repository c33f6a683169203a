import type { CalendarDate } from '@/domain/calendarDate';
import { MAX_AVATAR_LENGTH, MAX_BABY_NAME_LENGTH } from '@/domain/limits';
import type { Baby } from '@/domain/records';
import { sanitizeOptionalText, sanitizeText } from '@/domain/text';
import { t } from '@/i18n';
import { formatDate } from '@/i18n/formatters';
import type { EditableBabyFields } from '@/store/babyThunks';

import { getLengthError, type FieldErrors } from './validation';

/** An empty string stands for a value that is not set. */
export interface BabyValues {
  name: string;
  birthDate: string;
  avatar: string;
}

interface BabyContext {
  /** The baby being edited, or undefined for a new one. */
  baby: Baby | undefined;
  trialDates: Iterable<CalendarDate>;
  today: CalendarDate;
}

export function getBabyValues(baby: Baby | undefined): BabyValues {
  return { name: baby?.name ?? '', birthDate: baby?.birthDate ?? '', avatar: baby?.avatar ?? '' };
}

function getBirthDateError(
  birthDate: string,
  { baby, trialDates, today }: BabyContext,
): string | undefined {
  if (birthDate === baby?.birthDate) return undefined;
  if (birthDate === '') return t('baby.birthDateRequired');
  if (birthDate > today) return t('forms.futureDate');
  const [firstTrialDate] = [...trialDates].sort();
  if (firstTrialDate === undefined || birthDate <= firstTrialDate) return undefined;
  return t('baby.birthDateAfterTrial', { date: formatDate(firstTrialDate, 'long') });
}

export function validateBaby(values: BabyValues, context: BabyContext): FieldErrors<BabyValues> {
  const hasName = sanitizeText(values.name) !== '';
  return {
    name: hasName ? getLengthError(values.name, MAX_BABY_NAME_LENGTH) : t('baby.nameRequired'),
    birthDate: getBirthDateError(values.birthDate, context),
    avatar: getLengthError(values.avatar, MAX_AVATAR_LENGTH) && t('baby.avatarTooLong'),
  };
}

export function parseBaby(values: BabyValues): EditableBabyFields {
  return {
    name: sanitizeText(values.name),
    birthDate: values.birthDate,
    avatar: sanitizeOptionalText(values.avatar),
  };
}
