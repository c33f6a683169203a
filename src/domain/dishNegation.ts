import { createTermPredicate, getPhraseKey, type Term } from './dishParsing';
import vocabulary from './matchingVocabulary.json';

const isDescriptor = createTermPredicate(vocabulary.descriptors);
const isSeparator = createTermPredicate(vocabulary.separators);
const isClauseSeparator = createTermPredicate(vocabulary.clauseSeparators);
const isLeadingNegation = createTermPredicate(vocabulary.leadingNegations);
const isTrailingNegation = createTermPredicate(vocabulary.trailingNegations);

const GROUP_BY_FREE_FROM_FOOD_ID: Readonly<Record<string, string>> = vocabulary.freeFromGroups;

const FOOD_IDS_BY_GROUP = new Map<string, readonly string[]>(
  vocabulary.negatableGroups.flatMap(({ phrases, foodIds }) =>
    phrases.map((phrase) => [getPhraseKey(phrase), foodIds] as const),
  ),
);

const FOOD_IDS_BY_DIET_LABEL = new Map<string, readonly string[]>(
  vocabulary.dietLabels.flatMap(({ phrases, groups }) => {
    const foodIds = groups.flatMap((group) => FOOD_IDS_BY_GROUP.get(getPhraseKey(group)) ?? []);
    return phrases.map((phrase) => [getPhraseKey(phrase), foodIds] as const);
  }),
);

function isGroup(term: Term): boolean {
  return FOOD_IDS_BY_GROUP.has(term.key);
}

function isFoodGroup(term: Term): boolean {
  return !!FOOD_IDS_BY_GROUP.get(term.key)?.length;
}

/**
 * A negation always extends to a listed allergen ("no sauce or cheese"). It extends to another
 * food only from a food, and not across a comma: "no onion or garlic", but not "no egg, apple".
 */
function extendsNegation(term: Term, separator: Term, previousItems: readonly Term[]): boolean {
  if (isGroup(term) || term.food?.allergenLevel === 'high') return true;
  return !!term.food && separator.key !== ',' && previousItems.some((item) => item.food);
}

/**
 * Returns the first of `terms`, and each later term that separators join to it as a list item.
 * A list of food groups needs no separators: "egg dairy free".
 */
function readList(terms: readonly Term[], isListItem: typeof extendsNegation): Term[] {
  const items = terms.slice(0, 1);
  let separator: Term | undefined;
  for (const term of terms.slice(1)) {
    if (isSeparator(term)) {
      separator = term;
    } else if (
      separator ? isListItem(term, separator, items) : [...items, term].every(isFoodGroup)
    ) {
      items.push(term);
      separator = undefined;
    } else {
      break;
    }
  }
  return items;
}

/**
 * Returns the terms that a label ending at `endIndex` describes: the rest of its clause
 * ("vegan mac and cheese"), or the whole name if no noun follows it ("pasta, gluten-free").
 */
function getLabelScope(terms: readonly Term[], endIndex: number): readonly Term[] {
  const followingTerms = terms.slice(endIndex + 1);
  const [nextTerm] = followingTerms;
  const precedesNoun =
    nextTerm !== undefined &&
    !FOOD_IDS_BY_DIET_LABEL.has(nextTerm.key) &&
    !isTrailingNegation(followingTerms[1]) &&
    ![isSeparator, isClauseSeparator, isLeadingNegation].some((isKind) => isKind(nextTerm));
  const clauseLength = followingTerms.findIndex(isClauseSeparator);
  const clauseEndIndex = clauseLength === -1 ? terms.length : endIndex + 1 + clauseLength;
  return terms.slice(precedesNoun ? endIndex + 1 : 0, clauseEndIndex);
}

/** Returns the terms for `foodIds` in the label's scope, or else directly before it: "toast gf avocado". */
function findLabelledTerms(
  terms: readonly Term[],
  startIndex: number,
  endIndex: number,
  foodIds: readonly string[],
): Term[] {
  const isLabelled = ({ food }: Term): boolean => food !== undefined && foodIds.includes(food.id);
  const scopedTerms = getLabelScope(terms, endIndex).filter(isLabelled);
  return scopedTerms.length > 0
    ? scopedTerms
    : terms.slice(0, startIndex).slice(-1).filter(isLabelled);
}

function getNegatedFoodIds(item: Term): readonly string[] {
  return FOOD_IDS_BY_GROUP.get(item.key) ?? (item.food ? [item.food.id] : []);
}

/** "Milk-free" excludes all dairy, whereas "no milk" excludes only milk. */
function getFreeFromFoodIds(item: Term): readonly string[] {
  return getNegatedFoodIds({
    ...item,
    key: GROUP_BY_FREE_FROM_FOOD_ID[item.food?.id ?? ''] ?? item.key,
  });
}

/** Returns the terms that a negation ("no egg", "egg-free") or a diet label ("vegan") excludes. */
export function findNegatedTerms(dishTerms: readonly Term[]): Term[] {
  const terms = dishTerms.filter((term) => !isDescriptor(term));
  return terms.flatMap((term, index) => {
    if (isLeadingNegation(term)) {
      const items = readList(terms.slice(index + 1), extendsNegation);
      const endIndex = terms.indexOf(items[items.length - 1] ?? term);
      return [
        ...items,
        ...findLabelledTerms(terms, index, endIndex, items.flatMap(getNegatedFoodIds)),
      ];
    }
    if (isTrailingNegation(term)) {
      const items = readList(terms.slice(0, index).reverse(), isGroup);
      const startIndex = terms.indexOf(items[items.length - 1] ?? term);
      return [
        ...items,
        ...findLabelledTerms(terms, startIndex, index, items.flatMap(getFreeFromFoodIds)),
      ];
    }
    const dietFoodIds = FOOD_IDS_BY_DIET_LABEL.get(term.key);
    return dietFoodIds ? findLabelledTerms(terms, index, index, dietFoodIds) : [];
  });
}
