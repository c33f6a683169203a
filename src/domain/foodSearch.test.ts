import * as fc from 'fast-check';

import { FOODS } from './atlas';
import { searchFoods } from './foodSearch';

function searchFoodIds(query: string): string[] {
  return searchFoods(query, FOODS).map((food) => food.id);
}

describe('searchFoods', () => {
  it.each(['', '  '])('returns every food alphabetically for the blank query %j', (query) => {
    const expectedNames = FOODS.map((food) => food.name).sort(new Intl.Collator('en').compare);
    expect(searchFoods(query, FOODS).map((food) => food.name)).toEqual(expectedNames);
  });

  it('ranks an exact name before a longer name', () => {
    expect(searchFoodIds('egg')).toEqual(['egg', 'eggplant']);
  });

  it('ranks the first word of a name before a later word', () => {
    expect(searchFoodIds('pot').slice(0, 2)).toEqual(['potato', 'sweet-potato']);
  });

  it('offers the usual foods of a composite dish', () => {
    expect(searchFoodIds('hummus')).toEqual(['chickpea', 'sesame']);
  });

  it('ranks names before aliases', () => {
    expect(searchFoodIds('cherry')).toEqual(['cherry', 'tomato']);
  });

  it.each([
    ['courg', 'zucchini'],
    ['ragi', 'finger-millet'],
    ['peanut bu', 'peanut'],
  ])('matches the prefix of an alias: %s', (query, expectedId) => {
    expect(searchFoodIds(query)).toEqual([expectedId]);
  });

  it.each([
    ['STRAWBERRIES', 'strawberry'],
    ['gruyère', 'cheese'],
    ['cow’s m', 'cow-milk'],
  ])('ignores case, plurals, accents and apostrophes: %s', (query, expectedId) => {
    expect(searchFoodIds(query)).toEqual([expectedId]);
  });

  it('matches a partly typed plural', () => {
    expect(searchFoodIds('blueberri')).toEqual(['blueberry']);
  });

  it('does not match inside a word', () => {
    expect(searchFoodIds('heat')).toEqual([]);
  });

  it('reads a query with no prefix match as a dish name', () => {
    expect(searchFoodIds('scrambled eggs')).toEqual(['egg']);
  });

  it.each(['xylophone', '南瓜', '?'])('returns no food for the unknown query %s', (query) => {
    expect(searchFoodIds(query)).toEqual([]);
  });

  it('includes a food for every prefix of its name', () => {
    fc.assert(
      fc.property(fc.constantFrom(...FOODS), fc.integer({ min: 1, max: 17 }), (food, length) => {
        expect(searchFoodIds(food.name.slice(0, length))).toContain(food.id);
      }),
      { seed: 140, numRuns: 200 },
    );
  });
});
