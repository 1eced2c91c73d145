/**
 * Trims `text` and removes unpaired surrogates, which a cut at a UTF-16 length leaves behind and
 * UTF-8 cannot encode.
 */
export function normalizeText(text: string): string {
  return text.replace(/\p{Surrogate}/gu, '').trim();
}
