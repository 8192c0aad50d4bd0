const ACCENT_PATTERN = /[\u0300-\u036f]/g;
const APOSTROPHE_PATTERN = /['’‘ʻʼ`]/g;
const SEPARATOR_PATTERN = /[^\p{L}\p{M}\p{N}]+/gu;

/**
 * The form in which place names are compared: lower-case words without accents or punctuation,
 * so it never holds a LIKE wildcard. It runs here because SQL would triple the time of the load.
 */
export function toSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENT_PATTERN, '')
    .replace(APOSTROPHE_PATTERN, '')
    .replaceAll('\ufe0f', '')
    .replace(SEPARATOR_PATTERN, ' ')
    .trim()
    .normalize('NFC');
}
