/** Below this length, collapsing repeated letters merges distinct words ("till" and "til"). */
const MIN_COLLAPSED_LENGTH = 5;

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
    .replace(/(ch|sh|o)e$/, '$1')
    .replace(/^leave$/, 'leaf');
  const collapsed = singular.replace(/(.)\1+/g, '$1');
  return collapsed.length >= MIN_COLLAPSED_LENGTH ? collapsed : singular;
}
