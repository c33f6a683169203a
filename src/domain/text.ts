export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

export function truncateText(text: string, maxCodePoints: number): string {
  return Array.from(text).slice(0, maxCodePoints).join('').trimEnd();
}

function isStorableCodePoint(codePoint: string): boolean {
  return codePoint !== '\0' && !/^[\uD800-\uDFFF]$/.test(codePoint);
}

/** Trims `text` and removes NUL and unpaired surrogates, which PostgreSQL cannot store. */
export function sanitizeText(text: string): string {
  return Array.from(text).filter(isStorableCodePoint).join('').trim();
}

/** Like `sanitizeText`, but returns null for blank text. */
export function sanitizeOptionalText(text: string): string | null {
  return sanitizeText(text) || null;
}
