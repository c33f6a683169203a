import {
  createAchievementRecord,
  createBackupContent,
  createTrialRecord,
} from '@test/recordBuilders';

import { countMissingReactions, stampContent } from './replacement';

describe('countMissingReactions', () => {
  const trial = createTrialRecord({ possibleReaction: true });

  it.each([
    ['flagged', 0, [trial]],
    ['unflagged', 1, [{ ...trial, possibleReaction: false }]],
    ['absent', 1, [createTrialRecord({ possibleReaction: true })]],
  ])('for a trial that is %s in the file is %i', (_description, expected, trials) => {
    const currentRecords = createBackupContent({ trials: [trial] });
    expect(countMissingReactions(currentRecords, createBackupContent({ trials }))).toBe(expected);
  });
});

describe('stampContent', () => {
  it('stamps every record, every reaction and the settings', () => {
    const updatedAt = '2026-03-09T12:00:00.000Z';
    const content = createBackupContent({
      trials: [createTrialRecord()],
      achievements: [createAchievementRecord()],
    });
    expect(stampContent(content, updatedAt, [])).toMatchObject({
      babies: [{ updatedAt }],
      trials: [{ updatedAt, reactionUpdatedAt: updatedAt }],
      achievements: [{ updatedAt }],
      settings: { updatedAt },
    });
  });
});
