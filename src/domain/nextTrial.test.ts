import { createTrialRecord } from '@test/recordBuilders';

import { previewNextTrial } from './nextTrial';

const nextTrial = { date: '2026-03-09', possibleReaction: false };

describe('previewNextTrial', () => {
  it.each([
    [[false], false, false],
    [[false, false], false, true],
    [[false, false], true, false],
    [[false, true], false, false],
    [[false, false, false], false, false],
  ])('with the flags %j and then %s has willBeChecked=%s', (flags, possibleReaction, expected) => {
    const history = flags.map((flag) => createTrialRecord({ possibleReaction: flag }));
    expect(previewNextTrial(history, { ...nextTrial, possibleReaction }).willBeChecked).toBe(
      expected,
    );
  });

  it('reports the latest reaction and a trial on the same date', () => {
    const history = [
      createTrialRecord({ date: '2026-03-09' }),
      createTrialRecord({ date: '2026-03-05', possibleReaction: true }),
      createTrialRecord({ date: '2026-03-01', possibleReaction: true }),
    ];
    expect(previewNextTrial(history, nextTrial)).toMatchObject({
      trialNumber: 4,
      isDateAlreadyLogged: true,
      lastReactionDate: '2026-03-05',
    });
  });
});
