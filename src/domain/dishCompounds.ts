import { createTermPredicate, getPhraseKey, type Term } from './dishParsing';
import vocabulary from './matchingVocabulary.json';

/** Describes compounds in which one of `forms` directly follows a base, as in "oat milk". */
interface CompoundRule {
  readonly forms: readonly string[];
  readonly bases: readonly string[];
  readonly baseCategories?: readonly string[];
}

const PHRASE_LISTS: Readonly<Record<string, readonly string[]>> = vocabulary.phraseLists;

/** Converts `phrases` to keys, replacing each "@name" with the phrase list of that name. */
function expandPhrases(phrases: readonly string[]): string[] {
  return phrases.flatMap((phrase) => PHRASE_LISTS[phrase] ?? phrase).map(getPhraseKey);
}

function compileRule(rule: CompoundRule): CompoundRule {
  return { ...rule, forms: expandPhrases(rule.forms), bases: expandPhrases(rule.bases) };
}

const BASE_RULES = vocabulary.baseRules.map(compileRule);
const QUALIFIER_RULES = vocabulary.qualifierRules.map(compileRule);

const isNonBase = createTermPredicate(vocabulary.nonBasePhrases);
const isStandaloneAlias = createTermPredicate(vocabulary.standaloneAliases);
const isSeparator = createTermPredicate([...vocabulary.separators, ...vocabulary.clauseSeparators]);

function isWord(term: Term | undefined): boolean {
  return term !== undefined && !isSeparator(term);
}

function matchesRule(rule: CompoundRule, base: Term | undefined, form: Term | undefined): boolean {
  if (!base || !form || isNonBase(base) || !rule.forms.includes(form.key)) return false;
  if (base.food && rule.baseCategories?.includes(base.food.category)) return true;
  return rule.bases.some((baseKey) => ` ${form.precedingKey}`.endsWith(` ${baseKey}`));
}

/**
 * Returns the terms that an adjacent term overrides: a form after a named base ("milk" in
 * "oat milk"), a qualifier before a form ("duck" in "duck liver"), and an alias that holds only
 * on its own ("mash" in "banana mash").
 */
export function findOverriddenTerms(terms: readonly Term[]): Term[] {
  return terms.filter((term, index) => {
    const previousTerm = terms[index - 1];
    const nextTerm = terms[index + 1];
    return (
      BASE_RULES.some((rule) => matchesRule(rule, previousTerm, term)) ||
      QUALIFIER_RULES.some((rule) => matchesRule(rule, term, nextTerm)) ||
      (isStandaloneAlias(term) && (isWord(previousTerm) || isWord(nextTerm)))
    );
  });
}
