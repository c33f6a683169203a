import type { Food } from './atlas';
import { findOverriddenTerms } from './dishCompounds';
import { findNegatedTerms } from './dishNegation';
import { parseDishName } from './dishParsing';

/**
 * Returns the `foods` that `dishName` names, in order of appearance and without duplicates.
 * A false match records a food that was never eaten, so ambiguous wording matches less, not more.
 */
export function matchFoods(dishName: string, foods: readonly Food[]): Food[] {
  const terms = parseDishName(dishName, foods);
  const excludedTerms = new Set([...findOverriddenTerms(terms), ...findNegatedTerms(terms)]);
  const matchedFoods = terms
    .filter((term) => !excludedTerms.has(term))
    .flatMap((term) => term.food ?? []);
  return [...new Set(matchedFoods)];
}
