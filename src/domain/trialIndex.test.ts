import * as fc from 'fast-check';

import { PROPERTY_PARAMETERS } from '@test/propertyParameters';
import { BABY_ID, createTrialRecord } from '@test/recordBuilders';

import type { Trial } from './records';
import { applyTrialChanges, getTrialHistory } from './trialIndex';
import { compareTrialsNewestFirst } from './trials';

const BABY_IDS = ['babyA', 'babyB'];
const FOOD_IDS = ['egg', 'oat', '__proto__'];

const trialArbitrary = fc
  .record({
    id: fc.nat(9).map(String),
    babyId: fc.constantFrom(...BABY_IDS),
    foodId: fc.constantFrom(...FOOD_IDS),
    date: fc.constantFrom('2026-03-01', '2026-03-02', '2026-03-03'),
    deleted: fc.boolean(),
  })
  .map(createTrialRecord);

describe('applyTrialChanges', () => {
  it('agrees with a flat list after any upserts, moves and deletions', () => {
    const batchesArbitrary = fc.array(fc.uniqueArray(trialArbitrary, { selector: ({ id }) => id }));
    const property = fc.property(batchesArbitrary, (batches) => {
      const index = batches.reduce(applyTrialChanges, {});
      const trialsById = new Map<string, Trial>(batches.flat().map((trial) => [trial.id, trial]));
      const liveTrials = [...trialsById.values()]
        .filter((trial) => !trial.deleted)
        .sort(compareTrialsNewestFirst);

      for (const babyId of BABY_IDS) {
        for (const foodId of FOOD_IDS) {
          const expected = liveTrials.filter(
            (trial) => trial.babyId === babyId && trial.foodId === foodId,
          );
          expect(getTrialHistory(index, babyId, foodId)).toEqual(expected);
        }
      }
      expect(Object.values(index)).not.toContainEqual([]);
    });
    fc.assert(property, PROPERTY_PARAMETERS);
  });

  it('keeps the identity of an unaffected history', () => {
    const index = applyTrialChanges({}, [createTrialRecord({ foodId: 'egg' })]);
    const nextIndex = applyTrialChanges(index, [createTrialRecord({ foodId: 'oat' })]);
    expect(getTrialHistory(nextIndex, BABY_ID, 'egg')).toBe(getTrialHistory(index, BABY_ID, 'egg'));
  });
});
