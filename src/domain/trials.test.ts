import { createTrialRecord } from '@test/recordBuilders';

import {
  applyTrialEdit,
  getAddedReactionChanges,
  isDuplicateTrialNumber,
  rebaseTrialChanges,
} from './trials';

const EDITED_AT = '2026-03-09T12:00:00.000Z';
const flaggedTrial = createTrialRecord({ possibleReaction: true, reactionNotes: 'Rash' });

describe('isDuplicateTrialNumber among the numbers 1 and 99', () => {
  it.each([
    [1, true],
    [2, false],
    [99, false],
  ])('for %i is %s', (trialNumber, expected) => {
    const trials = [createTrialRecord({ trialNumber: 1 }), createTrialRecord({ trialNumber: 99 })];
    expect(isDuplicateTrialNumber(trialNumber, trials)).toBe(expected);
  });
});

describe('applyTrialEdit', () => {
  it.each([
    [{ possibleReaction: false }, EDITED_AT],
    [{ reactionNotes: 'Hives' }, EDITED_AT],
    [{ notes: 'Mashed' }, null],
    [{ possibleReaction: true, reactionNotes: 'Rash' }, null],
  ])('with %j sets reactionUpdatedAt to %s', (changes, reactionUpdatedAt) => {
    expect(applyTrialEdit(flaggedTrial, changes, EDITED_AT)).toEqual({
      ...flaggedTrial,
      ...changes,
      updatedAt: EDITED_AT,
      reactionUpdatedAt,
    });
  });
});

describe('getAddedReactionChanges', () => {
  it.each([
    ['Hives', 'Rash\nHives'],
    [null, 'Rash'],
  ])('keeps the existing notes when it adds %j', (addedNotes, expected) => {
    expect(getAddedReactionChanges(flaggedTrial, addedNotes).reactionNotes).toBe(expected);
  });

  it('keeps the combined notes within the length that the server accepts', () => {
    const { reactionNotes } = getAddedReactionChanges(flaggedTrial, '🥑'.repeat(500));
    expect(reactionNotes).toBe(`Rash\n${'🥑'.repeat(495)}`);
  });
});

describe('rebaseTrialChanges', () => {
  it('flags a trial again when its reaction notes were edited', () => {
    expect(rebaseTrialChanges(createTrialRecord(), { reactionNotes: 'Hives' })).toEqual({
      possibleReaction: true,
      reactionNotes: 'Hives',
    });
  });

  it('lets the user clear a flag', () => {
    const changes = { possibleReaction: false, reactionNotes: null };
    expect(rebaseTrialChanges(flaggedTrial, changes)).toEqual(changes);
  });
});
