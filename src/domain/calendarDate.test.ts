import { TZDate } from '@date-fns/tz';

import { addCalendarDays, getCalendarDate, parseCalendarDate } from './calendarDate';

describe('getCalendarDate', () => {
  it.each([
    ['2026-03-09T23:30:00-07:00', 'America/Los_Angeles', '2026-03-09'],
    ['2026-03-09T00:30:00+08:00', 'Asia/Singapore', '2026-03-09'],
    ['2026-03-09T20:00:00Z', 'Pacific/Auckland', '2026-03-10'],
    ['2026-03-09T20:00:00Z', 'Pacific/Honolulu', '2026-03-09'],
  ])('of %s in %s is %s', (instant, timeZone, expected) => {
    expect(getCalendarDate(new TZDate(instant, timeZone))).toBe(expected);
  });
});

describe('parseCalendarDate', () => {
  it('returns local midnight', () => {
    expect(parseCalendarDate('2026-03-09')).toEqual(new Date(2026, 2, 9));
  });
});

describe('addCalendarDays', () => {
  it.each([
    ['a 23-hour day', '2026-03-09', -1, '2026-03-08'],
    ['a 25-hour day', '2026-11-01', 1, '2026-11-02'],
    ['the new year', '2026-01-01', -1, '2025-12-31'],
  ])('crosses %s', (_description, date, dayCount, expected) => {
    expect(addCalendarDays(date, dayCount)).toBe(expected);
  });
});
