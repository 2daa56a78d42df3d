import { v7 } from 'uuid';

export interface Random {
  /** From 0 up to 1. */
  next(): number;
  between(least: number, most: number): number;
  pick<T>(items: readonly T[]): T;
  /** Replaces each A with a letter and each 9 with a digit. */
  pattern(template: string): string;
  /** Each sorts after the one before, as the app's own do. */
  id(): string;
}

/** A linear congruential generator: the same seed gives the same data. */
export function seeded(seed: number): Random {
  let state = Math.imul(seed, 2654435761);
  let made = 0;
  const next = (): number => (state = (Math.imul(state, 1664525) + 1013904223) >>> 0) / 2 ** 32;
  const between = (least: number, most: number): number =>
    least + Math.floor(next() * (most - least + 1));
  const pick = <T>(items: ArrayLike<T>): T => items[between(0, items.length - 1)] as T;
  return {
    next,
    between,
    pick,
    pattern: (template) =>
      template.replace(/[A9]/g, (mark) => pick(mark === 'A' ? 'BDEHJKLMNPRVY' : '0123456789')),
    id: () =>
      v7({ msecs: (made += 1), random: Uint8Array.from({ length: 16 }, () => between(0, 255)) }),
  };
}
