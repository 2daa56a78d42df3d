/** Letters that Unicode does not split into a plain letter and an accent. */
const plainSpelling: Record<string, string> = {
  ł: 'l',
  ø: 'o',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  ı: 'i',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  þ: 'th',
  ς: 'σ',
  ʼ: '',
  ʻ: '',
};

/** Drops what a search ignores: case, accents, spaces and punctuation. */
export const foldForSearch = (text: string): string =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '')
    .replace(/[^a-z\d]/g, (letter) => plainSpelling[letter] ?? letter);

export const normalizeRegistration = (plate: string): string => foldForSearch(plate).toUpperCase();

/** On a plate, O and 0 look alike, and so do I and 1. */
export const foldRegistration = (plate: string): string =>
  normalizeRegistration(plate).replace(/O/g, '0').replace(/I/g, '1');

/** Whether search text that found nobody is more likely a new plate than a new name. */
export const looksLikeRegistration = (text: string): boolean =>
  /\d/.test(text) && normalizeRegistration(text).length <= 8;
