import { FOOD_CATEGORIES, FOODS, getFood } from './atlas';
import { matchFoods } from './foodMatching';
import vocabulary from './matchingVocabulary.json';

const compoundRules = [...vocabulary.baseRules, ...vocabulary.qualifierRules];

describe('matchingVocabulary', () => {
  it('references only atlas food ids', () => {
    const foodIds = [
      ...vocabulary.negatableGroups.flatMap((group) => group.foodIds),
      ...compoundRules.flatMap((rule) => rule.formFoodIds ?? []),
      ...Object.keys(vocabulary.freeFromGroups),
    ];
    expect(foodIds.filter((foodId) => !getFood(foodId))).toEqual([]);
  });

  it('references only atlas categories', () => {
    const categories = compoundRules.flatMap((rule) => rule.baseCategories ?? []);
    expect(FOOD_CATEGORIES).toEqual(expect.arrayContaining(categories));
  });

  it('references only declared groups from diet labels', () => {
    const declaredGroups = vocabulary.negatableGroups.flatMap((group) => group.phrases);
    const referencedGroups = vocabulary.dietLabels.flatMap((label) => label.groups);
    expect(declaredGroups).toEqual(expect.arrayContaining(referencedGroups));
  });

  it('references exactly the declared phrase lists', () => {
    const references = [...compoundRules, ...vocabulary.distantBaseRules]
      .flatMap((rule) => [...rule.forms, ...rule.bases])
      .concat(vocabulary.nonModifiers)
      .filter((phrase) => phrase.startsWith('@'));
    expect(new Set(references)).toEqual(new Set(Object.keys(vocabulary.phraseLists)));
  });

  it('matches no food for a non-atlas phrase', () => {
    const matchedPhrases = vocabulary.nonAtlasPhrases.filter(
      (phrase) => matchFoods(phrase, FOODS).length > 0,
    );
    expect(matchedPhrases).toEqual([]);
  });
});
