/**
 * Trims `text` and removes unpaired surrogates, which result from truncation at a UTF-16 length and
 * which UTF-8 cannot encode.
 */
export function normalizeText(text: string): string {
  return text.replace(/\p{Surrogate}/gu, '').trim();
}

/** Keeps at most `maxLength` code points, and never splits a grapheme cluster. */
export function truncateText(text: string, maxLength: number): string {
  const endIndex = Array.from(text).slice(0, maxLength).join('').length;
  if (endIndex === text.length) {
    return text;
  }
  return text.slice(0, new Intl.Segmenter().segment(text).containing(endIndex)?.index);
}
