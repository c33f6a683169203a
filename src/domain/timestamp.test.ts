import { getNextTimestamp } from './timestamp';

describe('getNextTimestamp at 12:00', () => {
  it.each([
    ['2026-03-09T11:00:00.000Z', '2026-03-09T12:00:00.000Z'],
    ['2026-03-09T12:00:00.000Z', '2026-03-09T12:00:00.001Z'],
    ['2030-01-01T00:00:00.000Z', '2030-01-01T00:00:00.001Z'],
  ])('after %s is %s', (latestUpdatedAt, expected) => {
    expect(getNextTimestamp(new Date('2026-03-09T12:00:00Z'), latestUpdatedAt)).toBe(expected);
  });
});
