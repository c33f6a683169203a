import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';

import { getCalendarDate, parseCalendarDate, type CalendarDate } from './calendarDate';

/**
 * Returns the whole months from `birthDate` to `today`, and 0 if `birthDate` is later. A month
 * that lacks the birth day completes on its last day.
 */
export function getAgeInMonths(birthDate: CalendarDate, today: CalendarDate): number {
  const birthInstant = parseCalendarDate(birthDate);
  const monthCount = differenceInCalendarMonths(parseCalendarDate(today), birthInstant);
  const isMonthComplete = getCalendarDate(addMonths(birthInstant, monthCount)) <= today;
  return Math.max(0, isMonthComplete ? monthCount : monthCount - 1);
}
