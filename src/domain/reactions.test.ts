import { createTrialRecord } from '@test/recordBuilders';

import { getReactionRecords } from './reactions';

describe('getReactionRecords', () => {
  it('lists the flagged trials newest first', () => {
    const olderTrial = createTrialRecord({ date: '2026-03-02', possibleReaction: true });
    const newerTrial = createTrialRecord({ date: '2026-03-05', possibleReaction: true });
    const records = getReactionRecords([olderTrial, createTrialRecord(), newerTrial]);
    expect(records.map(({ trial }) => trial)).toEqual([newerTrial, olderTrial]);
  });

  it('names the other foods of the same meal only', () => {
    const trial = createTrialRecord({ foodId: 'egg', dishName: 'Pancake', possibleReaction: true });
    const trials = [
      trial,
      createTrialRecord({ foodId: 'wheat', dishName: 'Pancake' }),
      createTrialRecord({ foodId: 'banana', dishName: 'Pancake' }),
      createTrialRecord({ foodId: 'beef', dishName: 'Stew' }),
    ];
    expect(getReactionRecords(trials)).toEqual([{ trial, otherFoodIds: ['banana', 'wheat'] }]);
  });
});
