import { format } from 'date-fns/format';

import { getAgeInMonths } from '@/domain/age';
import type { Food } from '@/domain/atlas';
import {
  addCalendarDays,
  getCalendarDate,
  parseCalendarDate,
  type CalendarDate,
} from '@/domain/calendarDate';
import type { Trial } from '@/domain/records';
import type { Timestamp } from '@/domain/timestamp';
import { getReactionTrials } from '@/domain/trials';

import { t } from '.';

const DATE_PATTERNS = {
  short: { currentYear: 'MMM d', otherYear: 'MMM d, yyyy' },
  long: { currentYear: 'MMMM d', otherYear: 'MMMM d, yyyy' },
  weekday: { currentYear: 'EEEE, MMMM d', otherYear: 'MMMM d, yyyy' },
};

type OptionalText = string | null | undefined | false;
type DateStyle = keyof typeof DATE_PATTERNS;

/** Omits the year if it is the year of `today`. Without `today`, always includes the year. */
export function formatDate(date: CalendarDate, style: DateStyle, today?: CalendarDate): string {
  const isCurrentYear = date.slice(0, 4) === today?.slice(0, 4);
  const { currentYear, otherYear } = DATE_PATTERNS[style];
  return format(parseCalendarDate(date), isCurrentYear ? currentYear : otherYear);
}

/** Like `formatDate`, but names today and yesterday. */
export function formatRelativeDate(
  date: CalendarDate,
  style: DateStyle,
  today: CalendarDate,
): string {
  if (date === today) return t('common.today');
  if (date === addCalendarDays(today, -1)) return t('common.yesterday');
  return formatDate(date, style, today);
}

export function formatAge(birthDate: CalendarDate, today: CalendarDate): string {
  return t('baby.age', { count: getAgeInMonths(birthDate, today) });
}

/** The food's minimum age, with the serving form that the age refers to. */
export function formatMinAge(food: Food, style: 'short' | 'long'): string {
  const age = t(`food.minAge.${style}`, { months: food.minAgeMonths });
  return food.servingForm ? t(`food.ageWithForm.${food.servingForm}`, { age }) : age;
}

/** Joins `names` as "A, B and C". Hermes has no `Intl.ListFormat`. */
export function formatList(names: readonly string[]): string {
  if (names.length <= 1) return names.join('');
  return [names.slice(0, -1).join(', '), names.at(-1)].join(t('common.listConjunction'));
}

/** Joins the details that are present with a middle dot. */
export function joinDetails(...details: OptionalText[]): string {
  return details.filter(Boolean).join(' · ');
}

/** Formats an instant in the device's time zone. Without `today`, always gives the date. */
export function formatTimestamp(timestamp: Timestamp, today?: CalendarDate): string {
  const instant = new Date(timestamp);
  const calendarDate = getCalendarDate(instant);
  const date = today
    ? formatRelativeDate(calendarDate, 'short', today)
    : formatDate(calendarDate, 'short');
  return t('common.dateAndTime', { date, time: format(instant, 'p') });
}

/** Joins the parts that are present into one accessible name. */
export function joinLabelParts(parts: readonly OptionalText[]): string {
  return parts.filter(Boolean).join(', ');
}

/** The `trials` and `reactions` values of a message that confirms the deletion of `trials`. */
export function formatDeletionCounts(trials: readonly Trial[]): {
  trials: string;
  reactions: string;
} {
  return {
    trials: t('common.trialCount', { count: trials.length }),
    reactions: t('common.reactionCount', { count: getReactionTrials(trials).length }),
  };
}
