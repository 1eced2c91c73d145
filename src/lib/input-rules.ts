export const PIN_LENGTH = 6;
export const MAX_LABEL_LENGTH = 30;
export const MAX_NOTE_LENGTH = 200;

/** Trims `text` and removes NUL characters, which the server rejects. Blank text becomes null. */
export const normalizeText = (text: string): string | null =>
  text.replaceAll('\0', '').trim() || null;
