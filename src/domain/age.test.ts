import { getAgeInMonths } from './age';

describe('getAgeInMonths', () => {
  it.each([
    ['2025-03-31', '2025-09-30', 6],
    ['2025-03-31', '2025-09-29', 5],
    ['2025-01-15', '2025-07-14', 5],
    ['2025-01-15', '2025-07-15', 6],
    ['2024-02-29', '2025-02-28', 12],
    ['2023-08-31', '2024-02-28', 5],
    ['2026-03-09', '2026-03-09', 0],
    ['2026-03-10', '2026-03-09', 0],
  ])('from %s to %s is %i', (birthDate, today, expected) => {
    expect(getAgeInMonths(birthDate, today)).toBe(expected);
  });
});
