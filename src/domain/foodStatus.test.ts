import { createTrialRecord } from '@test/recordBuilders';

import { getFood } from './atlas';
import { getFoodStatus, needsConsultNoteWhenLogging } from './foodStatus';
import type { Trial } from './records';

function createTrialRecords(length: number, fields?: Partial<Trial>): Trial[] {
  return Array.from({ length }, () => createTrialRecord(fields));
}

describe('getFoodStatus', () => {
  it.each([
    ['untried', 0, 0],
    ['inProgress', 1, 0],
    ['inProgress', 2, 0],
    ['checked', 3, 0],
    ['checked', 4, 0],
    ['reaction', 0, 1],
    ['reaction', 2, 1],
    ['reaction', 9, 1],
  ])('is %s with %i unflagged and %i flagged trials', (status, noReactionCount, reactionCount) => {
    const trials = [
      ...createTrialRecords(noReactionCount),
      ...createTrialRecords(reactionCount, { possibleReaction: true, date: '2026-01-01' }),
    ];
    expect(getFoodStatus(trials)).toMatchObject({
      status,
      noReactionCount,
      trialCount: trials.length,
    });
  });

  it('counts records, not trial numbers', () => {
    expect(getFoodStatus([createTrialRecord({ trialNumber: 3 })]).status).toBe('inProgress');
  });

  it('ignores deleted trials', () => {
    const trials = createTrialRecords(1, { possibleReaction: true, deleted: true });
    expect(getFoodStatus(trials)).toMatchObject({ status: 'untried', lastDate: null });
  });

  it.each<[string, Partial<Trial>]>([
    ['date', { id: 'a', createdAt: '2026-01-01T00:00:00.000Z', date: '2026-03-02' }],
    ['createdAt', { id: 'a', createdAt: '2026-04-01T00:00:00.000Z' }],
    ['id', { id: 'c' }],
  ])('finds the latest trial by %s', (_fieldName, fields) => {
    const trials = [
      createTrialRecord({ id: 'b' }),
      createTrialRecord({ ...fields, preference: 'liked' }),
    ];
    expect(getFoodStatus(trials).lastPreference).toBe('liked');
    expect(getFoodStatus(trials.reverse()).lastPreference).toBe('liked');
  });
});

describe('needsConsultNoteWhenLogging', () => {
  it.each([
    ['egg', 'untried', true],
    ['egg', 'inProgress', true],
    ['egg', 'checked', false],
    ['carrot', 'untried', false],
    ['carrot', 'reaction', true],
  ] as const)('for %s with the status %s is %s', (foodId, status, expected) => {
    expect(needsConsultNoteWhenLogging(getFood(foodId)!, status)).toBe(expected);
  });
});
