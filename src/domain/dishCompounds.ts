import { getPhraseKey, type Term } from './dishParsing';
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

function matchesRule(rule: CompoundRule, base: Term | undefined, form: Term | undefined): boolean {
  if (!base || !form || !rule.forms.includes(form.key)) return false;
  if (base.food && rule.baseCategories?.includes(base.food.category)) return true;
  return rule.bases.some((baseKey) => ` ${form.precedingKey}`.endsWith(` ${baseKey}`));
}

/**
 * Returns the terms that an adjacent term overrides: a form after a named base ("milk" in
 * "oat milk"), and a qualifier before a form ("duck" in "duck liver").
 */
export function findOverriddenTerms(terms: readonly Term[]): Term[] {
  return terms.filter(
    (term, index) =>
      BASE_RULES.some((rule) => matchesRule(rule, terms[index - 1], term)) ||
      QUALIFIER_RULES.some((rule) => matchesRule(rule, term, terms[index + 1])),
  );
}
