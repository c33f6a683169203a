import type { Food } from './atlas';
import vocabulary from './matchingVocabulary.json';
import { isMisspelling, stemToken, tokenizeText } from './tokenization';

/** The longest known phrase at one position of a dish name, or a single unknown word. */
export interface Term {
  readonly key: string;
  /** The key of all the text before this term. */
  readonly precedingKey: string;
  readonly food: Food | undefined;
}

/** Maps a phrase key to its food, or to `undefined` for a known phrase that names no food. */
type PhraseIndex = ReadonlyMap<string, Food | undefined>;

const MAX_PHRASE_WORDS = 4;
const FILLER_STEMS = new Set(vocabulary.fillers.map(stemToken));
const NON_FOOD_PHRASES = [
  ...vocabulary.clauseSeparators,
  ...vocabulary.leadingNegations,
  ...vocabulary.negatableGroups.flatMap((group) => group.phrases),
  ...vocabulary.qualifierRules.flatMap((rule) => rule.forms),
  ...vocabulary.nonAtlasPhrases,
];

const phraseIndexCache = new WeakMap<readonly Food[], PhraseIndex>();

function getStems(text: string): string[] {
  return tokenizeText(text)
    .map(stemToken)
    .filter((stem) => !FILLER_STEMS.has(stem));
}

/** Returns the normalized form under which `phrase` is compared with a `Term`. */
export function getPhraseKey(phrase: string): string {
  return getStems(phrase).join(' ');
}

/** Returns a predicate that tests whether a term is one of `phrases`. */
export function createTermPredicate(phrases: readonly string[]): (term?: Term) => boolean {
  const keys = new Set(phrases.map(getPhraseKey));
  return (term) => term !== undefined && keys.has(term.key);
}

function buildPhraseIndex(foods: readonly Food[]): PhraseIndex {
  const phraseIndex = new Map<string, Food | undefined>();
  for (const phrase of NON_FOOD_PHRASES) phraseIndex.set(getPhraseKey(phrase), undefined);
  for (const food of foods) {
    for (const phrase of [food.name, ...food.aliases]) phraseIndex.set(getPhraseKey(phrase), food);
  }
  return phraseIndex;
}

/** Returns the food for `key`, or for the word that it misspells. Never guesses a high allergen. */
function findFood(key: string, phraseIndex: PhraseIndex): Food | undefined {
  if (phraseIndex.has(key)) return phraseIndex.get(key);
  for (const [knownKey, food] of phraseIndex) {
    if (food && food.allergenLevel !== 'high' && isMisspelling(key, knownKey)) return food;
  }
  return undefined;
}

/** Splits `dishName` into terms from left to right, taking the longest known phrase each time. */
export function parseDishName(dishName: string, foods: readonly Food[]): Term[] {
  const phraseIndex = phraseIndexCache.get(foods) ?? buildPhraseIndex(foods);
  phraseIndexCache.set(foods, phraseIndex);

  const stems = getStems(dishName);
  const terms: Term[] = [];
  let startIndex = 0;
  while (startIndex < stems.length) {
    const phraseStems = stems.slice(startIndex, startIndex + MAX_PHRASE_WORDS);
    while (phraseStems.length > 1 && !phraseIndex.has(phraseStems.join(' '))) phraseStems.pop();
    const key = phraseStems.join(' ');
    const precedingKey = stems.slice(0, startIndex).join(' ');
    terms.push({ key, precedingKey, food: findFood(key, phraseIndex) });
    startIndex += phraseStems.length;
  }
  return terms;
}
