import { createBabyRecord, createTrialRecord } from '@test/recordBuilders';

import { buildPushBatches } from './pushBatches';
import { EPOCH_TIMESTAMP } from './timestamp';

const emptyBatch = { babies: [], trials: [], achievements: [], settings: null };

describe('buildPushBatches', () => {
  it('returns no batch when nothing is pending', () => {
    expect(buildPushBatches([], null)).toEqual([]);
  });

  it('orders deletions, then babies, then the rest', () => {
    const [trial, baby] = [createTrialRecord(), createBabyRecord()];
    const deletions = Array.from({ length: 499 }, () => createTrialRecord({ deleted: true }));
    expect(buildPushBatches([trial, baby, ...deletions], null)).toEqual([
      { ...emptyBatch, trials: deletions, babies: [baby] },
      { ...emptyBatch, trials: [trial] },
    ]);
  });

  it('counts the settings toward the limit of 500 records', () => {
    const trials = Array.from({ length: 500 }, () => createTrialRecord());
    const settings = { themeId: 'plum', updatedAt: EPOCH_TIMESTAMP };
    expect(buildPushBatches(trials, settings)).toEqual([
      { ...emptyBatch, trials },
      { ...emptyBatch, settings },
    ]);
  });
});
