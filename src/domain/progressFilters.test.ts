import { createTrialRecord } from '@test/recordBuilders';

import { FOODS } from './atlas';
import { getFoodStatus } from './foodStatus';
import {
  EMPTY_FILTERS,
  filterProgress,
  READY_TO_TRY_FILTERS,
  searchProgress,
  type ProgressFilters,
} from './progressFilters';

const trials = [
  ...[1, 2, 3].map((trialNumber) => createTrialRecord({ foodId: 'carrot', trialNumber })),
  createTrialRecord({ foodId: 'egg', possibleReaction: true, preference: 'liked' }),
  createTrialRecord({ foodId: 'pear', preference: 'liked' }),
  createTrialRecord({ foodId: 'pear', preference: 'disliked', date: '2026-03-02' }),
];
const atlasProgress = FOODS.map((food) => ({
  food,
  ...getFoodStatus(trials.filter(({ foodId }) => foodId === food.id)),
}));

function getFilteredIds(filters: Partial<ProgressFilters>, babyAgeMonths = 6): string[] {
  return filterProgress(atlasProgress, { ...EMPTY_FILTERS, ...filters }, babyAgeMonths).map(
    ({ food }) => food.id,
  );
}

describe('filterProgress', () => {
  it('accepts every food with no filter, whatever the age', () => {
    expect(getFilteredIds({}, 0)).toHaveLength(140);
  });

  it.each<[Partial<ProgressFilters>, string[]]>([
    [{ statuses: ['checked', 'reaction'] }, ['carrot', 'egg']],
    [{ statuses: ['checked', 'reaction'], allergenLevels: ['high'] }, ['egg']],
    [{ statuses: ['checked', 'inProgress'], categories: ['fruits'] }, ['pear']],
    [{ preferences: ['liked'] }, ['egg']],
    [{ maxAge: 5 }, []],
  ])('with %j returns %j', (filters, expected) => {
    expect(getFilteredIds(filters)).toEqual(expected);
  });
});

describe('READY_TO_TRY_FILTERS', () => {
  it('omit checked foods, foods with a reaction and foods for older babies', () => {
    const expected = FOODS.filter(
      ({ id, minAgeMonths }) => minAgeMonths <= 6 && id !== 'carrot' && id !== 'egg',
    );
    expect(getFilteredIds(READY_TO_TRY_FILTERS, 6)).toEqual(expected.map(({ id }) => id));
  });

  it('accept no food at 4 months', () => {
    expect(getFilteredIds(READY_TO_TRY_FILTERS, 4)).toEqual([]);
  });
});

describe('searchProgress', () => {
  it.each([
    [null, 'egg'],
    ['vegetables', 'eggplant'],
  ] as const)('for "egg" in the category %s starts with %s', (category, expected) => {
    expect(searchProgress(atlasProgress, 'egg', category)[0]?.food.id).toBe(expected);
  });
});
