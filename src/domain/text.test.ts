import { countCodePoints, sanitizeOptionalText, sanitizeText, truncateText } from './text';

describe('countCodePoints', () => {
  it('counts a surrogate pair once', () => {
    expect(countCodePoints('a🥑粥')).toBe(3);
  });
});

describe('truncateText', () => {
  it('does not split a surrogate pair', () => {
    expect(truncateText('🥑🥑🥑', 2)).toBe('🥑🥑');
  });

  it('leaves no trailing space', () => {
    expect(truncateText('oat milk', 4)).toBe('oat');
  });
});

describe('sanitizeText', () => {
  it.each(['小米粥', 'ليلى', 'खिचड़ी', '👨‍👩‍👧', 'rash\nhives'])('keeps %j', (text) => {
    expect(sanitizeText(text)).toBe(text);
  });

  it('removes NUL and unpaired surrogates before it trims', () => {
    expect(sanitizeText('\0 a\uD83Eb \uDD51')).toBe('ab');
  });
});

describe('sanitizeOptionalText', () => {
  it('returns null for blank text', () => {
    expect(sanitizeOptionalText(' \n\0')).toBeNull();
  });
});
