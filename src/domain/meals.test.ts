import * as fc from 'fast-check';

import { PROPERTY_PARAMETERS } from '@test/propertyParameters';
import { BABY_ID, createTrialRecord } from '@test/recordBuilders';

import { getRecentMeals, groupMeals } from './meals';
import { applyTrialChanges, getBabyHistories } from './trialIndex';
import { compareTrialsNewestFirst } from './trials';

describe('groupMeals', () => {
  it.each([
    ['Porridge', 'Porridge'],
    [null, 'Banana, Pear'],
  ])('names a meal with dishName=%s %j', (dishName, name) => {
    const trials = ['pear', 'banana'].map((foodId) => createTrialRecord({ foodId, dishName }));
    expect(groupMeals(trials)).toMatchObject([{ name, trials: [trials[1], trials[0]] }]);
  });

  it.each([
    { babyId: 'other' },
    { date: '2026-03-02' },
    { dishName: 'Soup' },
    { createdAt: '2026-03-01T10:00:00.001Z' },
  ])('separates a trial with %j', (fields) => {
    expect(groupMeals([createTrialRecord(), createTrialRecord(fields)])).toHaveLength(2);
  });
});

describe('getRecentMeals', () => {
  it('equals the first meals of a full sort', () => {
    const trialArbitrary = fc
      .record({
        id: fc.uuid(),
        foodId: fc.constantFrom('egg', 'oat', 'pear', 'beef', 'rice', 'kale'),
        date: fc.integer({ min: 1, max: 6 }).map((day) => `2026-03-0${day}`),
        createdAt: fc.nat(1).map((hour) => `2026-03-09T0${hour}:00:00.000Z`),
        dishName: fc.constantFrom(null, 'Soup'),
      })
      .map(createTrialRecord);
    const trialsArbitrary = fc.uniqueArray(trialArbitrary, {
      selector: ({ id }) => id,
      maxLength: 40,
      size: 'max',
    });
    const property = fc.property(
      trialsArbitrary,
      fc.integer({ min: 1, max: 8 }),
      (trials, mealCount) => {
        const histories = getBabyHistories(applyTrialChanges({}, trials), BABY_ID);
        const allMeals = groupMeals([...trials].sort(compareTrialsNewestFirst));
        expect(getRecentMeals(histories, mealCount)).toEqual(allMeals.slice(0, mealCount));
      },
    );
    fc.assert(property, PROPERTY_PARAMETERS);
  });
});
