import { getCurrentStreak, getLongestStreak } from './streak';

/** Daylight saving starts on March 8, 2026 in the time zone of the tests. */
function getMarchDates(days: number[]): string[] {
  return days.map((day) => `2026-03-${String(day).padStart(2, '0')}`);
}

describe('getCurrentStreak on March 11', () => {
  it.each([
    ['counts across a daylight-saving change', [5, 6, 7, 8, 9, 10, 11], 7],
    ['counts a run that ended yesterday', [9, 10], 2],
    ['ignores a run that ended earlier', [8, 9], 0],
    ['stops at a gap', [7, 8, 10, 11], 2],
    ['counts a repeated date once', [11, 11], 1],
    ['is 0 with no trials', [], 0],
  ])('%s', (_description, days, expected) => {
    expect(getCurrentStreak(getMarchDates(days), '2026-03-11')).toBe(expected);
  });
});

describe('getLongestStreak', () => {
  it('finds the longest run in any order', () => {
    expect(getLongestStreak(getMarchDates([20, 9, 1, 7, 2, 8, 21]))).toBe(3);
  });

  it('counts across a leap day', () => {
    expect(getLongestStreak(['2024-02-28', '2024-02-29', '2024-03-01'])).toBe(3);
  });
});
