import { sum } from '../domain/money';

/** A piece of the sheet that knows its height before it is drawn, and is never split across pages. */
export interface Block {
  height: number;
  /** How much taller it may grow on a page that has room to spare. */
  stretch?: number;
  draw(x: number, y: number): void;
}

export const gap = (height: number, stretch: number = 0): Block => ({
  height,
  stretch,
  draw: () => undefined,
});

export const stack = (blocks: Block[]): Block => ({
  height: sum(blocks.map(({ height }) => height)),
  draw(x, y) {
    blocks.reduce((top, block) => {
      block.draw(x, top);
      return top + block.height;
    }, y);
  },
});

/** Side by side from one top edge, each at its own distance from the left. */
export function columns(...parts: [left: number, blocks: Block[]][]): Block {
  const stacks = parts.map(([left, blocks]) => ({ left, block: stack(blocks) }));
  return {
    height: Math.max(...stacks.map(({ block }) => block.height)),
    draw: (x, y) => stacks.forEach(({ left, block }) => block.draw(x + left, y)),
  };
}

/** Joins a heading to the first block under it, so that it never ends a page alone. */
export const headed = (heading: Block[], [first, ...rest]: Block[]): Block[] =>
  first ? [stack([...heading, first]), ...rest] : [];

/** A part of the sheet, set off from the one above. Nothing if it is empty. */
export const section = (blocks: Block[]): Block[] =>
  blocks.length > 0 ? [gap(6, 14), ...blocks] : [];
