import { ALLERGEN_LEVELS, FOOD_CATEGORIES, FOODS, getFood } from './atlas';
import { getPhraseKey } from './dishParsing';
import { matchFoods } from './foodMatching';

describe('FOODS', () => {
  it('has 140 foods', () => {
    expect(FOODS).toHaveLength(140);
  });

  it('has unique ids', () => {
    expect(new Set(FOODS.map((food) => food.id)).size).toBe(FOODS.length);
  });

  it('uses exactly the 9 declared categories', () => {
    expect(FOOD_CATEGORIES).toHaveLength(9);
    expect(new Set(FOODS.map((food) => food.category))).toEqual(new Set(FOOD_CATEGORIES));
  });

  it('uses exactly the declared allergen levels', () => {
    expect(new Set(FOODS.map((food) => food.allergenLevel))).toEqual(new Set(ALLERGEN_LEVELS));
  });

  it('uses exactly the declared serving forms', () => {
    const servingForms = new Set(FOODS.map((food) => food.servingForm));
    expect(servingForms).toEqual(new Set([null, 'ground', 'cut', 'drink']));
  });

  it('has a minAgeMonths of 6 or 12 for every food', () => {
    expect(new Set(FOODS.map((food) => food.minAgeMonths))).toEqual(new Set([6, 12]));
  });

  it('has at least one alias for every food', () => {
    expect(FOODS.filter((food) => food.aliases.length === 0)).toEqual([]);
  });

  it('shares no normalized name or alias between two foods', () => {
    const keys = FOODS.flatMap((food) => [
      ...new Set([food.name, ...food.aliases].map(getPhraseKey)),
    ]);
    expect(keys.filter((key, index) => keys.indexOf(key) !== index)).toEqual([]);
  });

  it('matches every name and alias to its own food alone', () => {
    const mismatchedPhrases = FOODS.flatMap((food) =>
      [food.name, ...food.aliases].filter((phrase) => {
        const matchedFoods = matchFoods(phrase, FOODS);
        return matchedFoods.length !== 1 || matchedFoods[0] !== food;
      }),
    );
    expect(mismatchedPhrases).toEqual([]);
  });
});

describe('getFood', () => {
  it('returns the food with the given id', () => {
    expect(getFood('cow-milk')?.name).toBe("Cow's milk");
  });

  it('returns undefined for an id outside the atlas', () => {
    expect(getFood('honey')).toBeUndefined();
  });
});
