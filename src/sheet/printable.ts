import { coverage } from './coverage.generated';

const covered = new Set(coverage);

/** Joiners, direction marks and emoji selectors come along with pasted text, and have no shape. */
const shapeless = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]|\ufe0e|\ufe0f/g;

const lettersOf = (text: string): string[] =>
  Array.from(text.normalize('NFC').replace(shapeless, ''));

const isBeyondFont = (letter: string): boolean => !covered.has(letter) && !/\s/.test(letter);

/** One line of text, with a visible mark for each character that the sheet's font lacks. */
export function printable(line: string): string {
  if (/^[ -~]*$/.test(line)) return line;
  return lettersOf(line)
    .map((letter) => (isBeyondFont(letter) ? '\ufffd' : letter.replace(/\s/, ' ')))
    .join('');
}

/** The characters that would print as that mark, in any text held anywhere inside `content`. */
export function unprintableIn(content: unknown): string[] {
  const texts = (value: unknown): string[] => {
    if (typeof value === 'string') return [value];
    return typeof value === 'object' && value !== null ? Object.values(value).flatMap(texts) : [];
  };
  return Array.from(new Set(lettersOf(texts(content).join(' ')).filter(isBeyondFont)));
}
