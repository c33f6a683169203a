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
const BRACKETED_TEXT = /\(([^()]*)\)/;
/** A last word after a dash or colon is read as bracketed: "milk - oat". */
const TRAILING_WORD = /(?:\s[-–]|:)\s([a-z]+)\s*$/i;
/** A quoted word denotes an imitation, as in: chickpea "tuna". */
const QUOTED_WORD = /(^|\s)["“'‘][a-z]{3,}["”'’](?![a-z])/gi;
const PHRASE_LISTS: Readonly<Record<string, readonly string[]>> = vocabulary.phraseLists;
const UNSTEMMED_TOKENS = new Set(vocabulary.unstemmedWords.flatMap(tokenizeText));
const FILLER_STEMS = new Set(vocabulary.fillers.map(stemToken));
const NON_FOOD_PHRASES = [
  ...vocabulary.clauseSeparators,
  ...vocabulary.leadingNegations,
  ...vocabulary.sourcePhrases,
  ...vocabulary.dietLabels.flatMap((label) => label.phrases),
  ...vocabulary.negatableGroups.flatMap((group) => group.phrases),
  ...vocabulary.qualifierRules.flatMap((rule) => rule.forms),
  ...vocabulary.nonAtlasPhrases,
];

const phraseIndexCache = new WeakMap<readonly Food[], PhraseIndex>();

function getStems(text: string): string[] {
  return tokenizeText(text)
    .map((token) => (UNSTEMMED_TOKENS.has(token) ? token : stemToken(token)))
    .filter((stem) => !FILLER_STEMS.has(stem));
}

/** Returns the normalized form under which `phrase` is compared with a `Term`. */
export function getPhraseKey(phrase: string): string {
  return getStems(phrase).join(' ');
}

/** Converts `phrases` to keys, replacing each "@name" with the phrase list of that name. */
export function expandPhrases(phrases: readonly string[]): string[] {
  return phrases.flatMap((phrase) => PHRASE_LISTS[phrase] ?? phrase).map(getPhraseKey);
}

/** Returns a predicate that tests whether a term is one of `phrases`. */
export function createTermPredicate(phrases: readonly string[]): (term?: Term) => boolean {
  const keys = new Set(expandPhrases(phrases));
  return (term) => term !== undefined && keys.has(term.key);
}

const isSeparator = createTermPredicate(vocabulary.separators);
const isNonModifier = createTermPredicate([
  ...vocabulary.nonModifiers,
  ...vocabulary.trailingNegations,
]);
const isDietLabel = createTermPredicate(vocabulary.dietLabels.flatMap((label) => label.phrases));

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

/** Splits `stems` into terms from left to right, taking the longest known phrase each time. */
function splitTerms(stems: readonly string[], phraseIndex: PhraseIndex): Term[] {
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

/**
 * Returns whether `terms` is one modifier or a choice of them ("oat or almond"). A diet label that
 * is not a food is no modifier, because its position sets its scope.
 */
function isModifier(terms: readonly Term[]): boolean {
  return terms.every((term, index) =>
    index % 2 === 1
      ? term.key === 'or'
      : !isNonModifier(term) && (!!term.food || !isDietLabel(term)),
  );
}

/**
 * Appends `bracketedStems` to `stems`. They replace a food that they repeat ("milk (breast milk)"),
 * and go before a food that they modify ("milk (oat)").
 */
function appendBracketedStems(
  stems: readonly string[],
  bracketedStems: readonly string[],
  phraseIndex: PhraseIndex,
): string[] {
  const noun = splitTerms(stems, phraseIndex).pop();
  if (!noun?.food) return [...stems, ...bracketedStems];

  const nounStems = noun.key.split(' ');
  const leadingStems = stems.slice(0, -nounStems.length);
  if (bracketedStems.join(' ').endsWith(` ${noun.key}`))
    return [...leadingStems, ...bracketedStems];
  return isModifier(splitTerms(bracketedStems, phraseIndex))
    ? [...leadingStems, ...bracketedStems, ...nounStems]
    : [...stems, ...bracketedStems];
}

function getDishStems(dishName: string, phraseIndex: PhraseIndex): string[] {
  const segments = dishName
    .replace(QUOTED_WORD, ',')
    .replace(TRAILING_WORD, '($1)')
    .split(BRACKETED_TEXT);
  return segments
    .map(getStems)
    .reduce((stems, segmentStems, index) =>
      index % 2 === 1
        ? appendBracketedStems(stems, segmentStems, phraseIndex)
        : [...stems, ...segmentStems],
    );
}

/**
 * Returns the food that `item` names with the noun of `nextItem`: pumpkin seed in "pumpkin and
 * sunflower seeds". The noun is not shared if both items are foods without it ("pumpkin and chia seeds").
 */
function findSharedNounFood(
  item: Term,
  nextItem: Term | undefined,
  phraseIndex: PhraseIndex,
): Food | undefined {
  const [modifier = '', noun = ''] = nextItem?.key.split(' ') ?? [];
  if (!vocabulary.sharedNouns.includes(noun) || (item.food && phraseIndex.get(modifier)))
    return undefined;
  return phraseIndex.get(`${item.key} ${noun}`);
}

/** Splits `dishName` into terms, each with the one of `foods` that it names, if any. */
export function parseDishName(dishName: string, foods: readonly Food[]): Term[] {
  const phraseIndex = phraseIndexCache.get(foods) ?? buildPhraseIndex(foods);
  phraseIndexCache.set(foods, phraseIndex);

  const stems = getDishStems(dishName, phraseIndex);
  return splitTerms(stems, phraseIndex).map((term, index, terms) => {
    if (!isSeparator(terms[index + 1])) return term;
    return { ...term, food: findSharedNounFood(term, terms[index + 2], phraseIndex) ?? term.food };
  });
}
