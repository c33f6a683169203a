export function countCodePoints(text: string): number {
  return text.replace(/[\uD800-\uDBFF][\uDC00-\uDFFF]/g, '_').length;
}

export function truncateText(text: string, maxCodePoints: number): string {
  return Array.from(text).slice(0, maxCodePoints).join('').trimEnd();
}

/** Matches a surrogate pair, which it captures, or else NUL or an unpaired surrogate. */
const SURROGATE_OR_NUL_PATTERN = /([\uD800-\uDBFF][\uDC00-\uDFFF])|[\0\uD800-\uDFFF]/g;

/** Trims `text` and removes NUL and unpaired surrogates, which PostgreSQL cannot store. */
export function sanitizeText(text: string): string {
  return text.replace(SURROGATE_OR_NUL_PATTERN, '$1').trim();
}

/** Like `sanitizeText`, but returns null for blank text. */
export function sanitizeOptionalText(text: string): string | null {
  return sanitizeText(text) || null;
}
