import { millisecondsInDay } from 'date-fns/constants';

import type { CalendarDate } from './calendarDate';

/** Days since the epoch. `Date.parse` reads 'YYYY-MM-DD' as UTC, which has no daylight saving. */
function getDayNumber(date: CalendarDate): number {
  return Date.parse(date) / millisecondsInDay;
}

function countConsecutiveDays(dayNumbers: ReadonlySet<number>, lastDayNumber: number): number {
  let dayCount = 0;
  while (dayNumbers.has(lastDayNumber - dayCount)) dayCount += 1;
  return dayCount;
}

/** Returns the length of the run of `trialDates` that ends `today` or on the day before. */
export function getCurrentStreak(trialDates: Iterable<CalendarDate>, today: CalendarDate): number {
  const dayNumbers = new Set(Array.from(trialDates, getDayNumber));
  const todayNumber = getDayNumber(today);
  const lastDayNumber = dayNumbers.has(todayNumber) ? todayNumber : todayNumber - 1;
  return countConsecutiveDays(dayNumbers, lastDayNumber);
}

export function getLongestStreak(trialDates: Iterable<CalendarDate>): number {
  const dayNumbers = new Set(Array.from(trialDates, getDayNumber));
  return [...dayNumbers]
    .filter((dayNumber) => !dayNumbers.has(dayNumber + 1))
    .reduce((longest, lastDay) => Math.max(longest, countConsecutiveDays(dayNumbers, lastDay)), 0);
}
