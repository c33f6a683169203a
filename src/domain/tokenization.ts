/** Below this length, collapsing repeated letters merges distinct words ("till" and "til"). */
const MIN_COLLAPSED_LENGTH = 5;

/** Below this length, one edit often gives another real word ("pear" and "peas"). */
const MIN_MISSPELLING_LENGTH = 7;

/**
 * Splits `text` into lowercase, unaccented words. "&" and "+" become "and", "/" becomes "or",
 * and punctuation that ends a phrase becomes the token ",". Other characters only delimit words.
 */
export function tokenizeText(text: string): string[] {
  const normalizedText = text
    .replace(/['‘’ʼ`´]/g, '')
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/\bw\/o(ut)?\b/g, ' without ')
    .replace(/\bw\//g, ' with ')
    .replace(/[&+]/g, ' and ')
    .replace(/\//g, ' or ')
    .replace(/[;:.!?|•·、。—\n]|\s[-–]\s/g, ',');
  return normalizedText.match(/[a-z]+|,/g) ?? [];
}

/**
 * Returns a comparison key shared by the singular and plural of `token`, and by spellings that
 * differ only in doubled letters ("brocolli"). The key is not always a word.
 */
export function stemToken(token: string): string {
  const singular = token
    .replace(/([a-z][^s])s$/, '$1')
    .replace(/ie$/, 'y')
    .replace(/rri$/, 'rry')
    .replace(/(ch|sh|o)e$/, '$1')
    .replace(/^leave$/, 'leaf');
  const collapsed = singular.replace(/(.)\1+/g, '$1');
  return collapsed.length >= MIN_COLLAPSED_LENGTH ? collapsed : singular;
}

/**
 * Returns whether `stem` is `knownStem`, a single word of at least `minLength` letters, with one
 * inner letter added, removed or replaced, or two adjacent inner letters transposed. "Thicken" does
 * not misspell "chicken".
 */
export function isMisspelling(
  stem: string,
  knownStem: string,
  minLength = MIN_MISSPELLING_LENGTH,
): boolean {
  if (knownStem.length < minLength || stem[0] !== knownStem[0]) return false;
  if (stem.slice(-1) !== knownStem.slice(-1) || knownStem.includes(' ')) return false;

  const editIndex = [...stem].findIndex((letter, index) => letter !== knownStem[index]);
  if (editIndex === -1) return false;
  const actual = stem.slice(editIndex);
  const expected = knownStem.slice(editIndex);
  return (
    actual.slice(1) === expected ||
    actual === expected.slice(1) ||
    actual.slice(1) === expected.slice(1) ||
    actual.replace(/^(.)(.)/, '$2$1') === expected
  );
}
