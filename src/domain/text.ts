import { groupThousands } from './decimal';
import { Refusal } from './refusal';

const controls = /\p{Cc}/gu;

/** Counts an emoji or a rare letter as one, where `length` counts two. */
export const fitsLength = (text: string, max: number): boolean =>
  text.length <= max || (text.length <= 2 * max && Array.from(text).length <= max);

function withinLength(text: string, max: number): string {
  if (!fitsLength(text, max)) throw new Refusal('tooLong', { max: groupThousands(String(max)) });
  return text;
}

/** One line of text, or null if blank. Line breaks and tabs that were pasted in become spaces. */
export const readLine = (typed: string, max: number): string | null =>
  withinLength(typed.replace(controls, ' ').trim(), max) || null;

export const readLines = (typed: string, max: number): string | null =>
  withinLength(
    typed
      .split(/\r\n?|\n/)
      .map((line) => line.replace(controls, ' '))
      .join('\n')
      .trim(),
    max,
  ) || null;

/** Text that is kept to the letter, spaces and case included, or else refused. */
export function readVerbatim(typed: string, max: number): string | null {
  if (typed.search(controls) >= 0) throw new Refusal('hiddenCharacters');
  return withinLength(typed, max) || null;
}

export function required<T>(value: T | null): T {
  if (value === null) throw new Refusal('required');
  return value;
}

export const joinPresent = (
  parts: (string | null | undefined | false)[],
  between: string,
): string => parts.filter(Boolean).join(between);
