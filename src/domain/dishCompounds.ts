import { createTermPredicate, expandPhrases, type Term } from './dishParsing';
import vocabulary from './matchingVocabulary.json';
import { isMisspelling } from './tokenization';

/** Describes compounds of a base and a form, as in "oat milk". */
interface CompoundRule {
  readonly forms: readonly string[];
  /** Foods whose name and every alias are forms. */
  readonly formFoodIds?: readonly string[];
  readonly bases: readonly string[];
  readonly baseCategories?: readonly string[];
  /** Phrases that make a base an ingredient when "and" joins them: "tomato and lentil pasta". */
  readonly coIngredients?: readonly string[];
}

/** Lower than the limit for foods, because a misspelled base ("almnd milk") only removes a match. */
const MIN_MISSPELLED_BASE_LENGTH = 6;

function compileRule(rule: CompoundRule): CompoundRule {
  return {
    ...rule,
    forms: expandPhrases(rule.forms),
    bases: expandPhrases(rule.bases),
    coIngredients: expandPhrases(rule.coIngredients ?? []),
  };
}

const BASE_RULES = vocabulary.baseRules.map(compileRule);
const DISTANT_BASE_RULES = vocabulary.distantBaseRules.map(compileRule);
const QUALIFIER_RULES = vocabulary.qualifierRules.map(compileRule);

const isFormModifier = createTermPredicate(vocabulary.formModifiers);
const isNonBase = createTermPredicate(vocabulary.nonBasePhrases);
const isSourcePhrase = createTermPredicate(vocabulary.sourcePhrases);
const isStandaloneAlias = createTermPredicate(vocabulary.standaloneAliases);
const isSeparator = createTermPredicate([...vocabulary.separators, ...vocabulary.clauseSeparators]);

function isWord(term: Term | undefined): boolean {
  return term !== undefined && !isSeparator(term);
}

function isForm(rule: CompoundRule, { key, food }: Term): boolean {
  return rule.forms.includes(key) || (!!food && !!rule.formFoodIds?.includes(food.id));
}

function isBase(rule: CompoundRule, term: Term): boolean {
  const precedingText = ` ${term.precedingKey}`;
  const isIngredient = rule.coIngredients?.some((key) => precedingText.endsWith(` ${key} and`));
  if (isIngredient || isNonBase(term)) return false;
  if (term.food && rule.baseCategories?.includes(term.food.category)) return true;
  return rule.bases.some(
    (baseKey) =>
      `${precedingText} ${term.key}`.endsWith(` ${baseKey}`) ||
      isMisspelling(term.key, baseKey, MIN_MISSPELLED_BASE_LENGTH),
  );
}

function isCompound(rules: readonly CompoundRule[], base?: Term, form?: Term): boolean {
  return !!base && !!form && rules.some((rule) => isForm(rule, form) && isBase(rule, base));
}

/** Returns the terms between the term at `index` and the last separator before it. */
function getPrecedingWords(terms: readonly Term[], index: number): Term[] {
  let startIndex = index;
  while (isWord(terms[startIndex - 1])) startIndex -= 1;
  return terms.slice(startIndex, index);
}

/**
 * Returns the terms that another term overrides: a form with a named base ("oat milk", "milk made
 * from oats", "ragi methi roti"), a qualifier before a form ("duck" in "duck liver"), and an alias
 * that holds only on its own ("mash" in "banana mash").
 */
export function findOverriddenTerms(terms: readonly Term[]): Term[] {
  return terms.filter((term, index) => {
    const previousTerm = terms[index - 1];
    const nextTerm = terms[index + 1];
    const precedingWords = getPrecedingWords(terms, index);
    const precedingNoun = precedingWords.filter((word) => !isFormModifier(word)).pop();
    return (
      [previousTerm, precedingNoun].some((base) => isCompound(BASE_RULES, base, term)) ||
      (isSourcePhrase(nextTerm) && isCompound(BASE_RULES, terms[index + 2], term)) ||
      precedingWords.some((base) => isCompound(DISTANT_BASE_RULES, base, term)) ||
      isCompound(QUALIFIER_RULES, term, nextTerm) ||
      (isStandaloneAlias(term) && (isWord(previousTerm) || isWord(nextTerm)))
    );
  });
}
