import type { Food } from './atlas';
import { matchFoods } from './foodMatching';
import searchKeywords from './searchKeywords.json';
import { stemToken, tokenizeText } from './tokenization';

interface Word {
  readonly text: string;
  readonly stem: string;
}

type Phrase = readonly Word[];

interface SearchEntry {
  readonly food: Food;
  readonly name: Phrase;
  readonly aliases: readonly Phrase[];
}

/** Dishes that usually hold the food. Search offers the food for them; the matcher never ticks it. */
const KEYWORDS_BY_FOOD_ID: Readonly<Record<string, readonly string[]>> = searchKeywords;

const searchIndexCache = new WeakMap<readonly Food[], readonly SearchEntry[]>();

function parsePhrase(text: string): Phrase {
  return tokenizeText(text)
    .filter((token) => token !== ',')
    .map((token) => ({ text: token, stem: stemToken(token) }));
}

function buildSearchIndex(foods: readonly Food[]): SearchEntry[] {
  return [...foods]
    .sort((foodA, foodB) => foodA.name.localeCompare(foodB.name, 'en'))
    .map((food) => ({
      food,
      name: parsePhrase(food.name),
      aliases: [...food.aliases, ...(KEYWORDS_BY_FOOD_ID[food.id] ?? [])].map(parsePhrase),
    }));
}

function matchesWord(word: Word | undefined, queryWord: Word): boolean {
  if (!word) return false;
  return word.text.startsWith(queryWord.text) || word.stem === queryWord.stem;
}

function equalsQuery(phrase: Phrase, query: Phrase): boolean {
  return (
    phrase.length === query.length && query.every(({ stem }, index) => phrase[index]?.stem === stem)
  );
}

function startsWithQuery(phrase: Phrase, query: Phrase): boolean {
  return query.every((queryWord, index) => matchesWord(phrase[index], queryWord));
}

function containsQuery(phrase: Phrase, query: Phrase): boolean {
  return query.every((queryWord) => phrase.some((word) => matchesWord(word, queryWord)));
}

const PREDICATES_BY_RANK = [equalsQuery, startsWithQuery, containsQuery];

/**
 * Returns the `foods` whose name or alias has a word starting with each word of `query`. Names rank
 * before aliases, closer matches first, and ties are alphabetical. A query with no such match is
 * read as a dish name ("scrambled eggs"). A blank query returns every food alphabetically.
 */
export function searchFoods(query: string, foods: readonly Food[]): Food[] {
  const entries = searchIndexCache.get(foods) ?? buildSearchIndex(foods);
  searchIndexCache.set(foods, entries);
  if (query.trim() === '') return entries.map(({ food }) => food);

  const queryPhrase = parsePhrase(query);
  if (queryPhrase.length === 0) return [];

  const nameMatches = PREDICATES_BY_RANK.flatMap((matchesQuery) =>
    entries.filter(({ name }) => matchesQuery(name, queryPhrase)),
  );
  const aliasMatches = PREDICATES_BY_RANK.flatMap((matchesQuery) =>
    entries.filter(({ aliases }) => aliases.some((alias) => matchesQuery(alias, queryPhrase))),
  );
  const rankedFoods = [...new Set([...nameMatches, ...aliasMatches])].map(({ food }) => food);
  return rankedFoods.length > 0 ? rankedFoods : matchFoods(query, foods);
}
