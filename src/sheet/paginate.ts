import { sum } from '../domain/money';
import { gap, type Block } from './blocks';

/** Takes up spare height: in the gaps as far as they stretch, and the rest at the end. */
function spread(blocks: Block[], spare: number): Block[] {
  const stretch = sum(blocks.map((block) => block.stretch ?? 0));
  const share = stretch && Math.min(1, spare / stretch);
  const grown = blocks.map((block) => ({
    ...block,
    height: block.height + (block.stretch ?? 0) * share,
  }));
  return [...grown, gap(spare - stretch * share)];
}

/** Deals blocks on to pages in order. `foot` goes at the very bottom of the last page. */
export function paginate(blocks: Block[], pageHeight: number, foot: Block = gap(0)): Block[][] {
  const pages: Block[][] = [];
  let room = 0;
  blocks.forEach((block, index) => {
    // The last block moves with the foot, so that no page holds the foot alone.
    const needed = block.height + (index === blocks.length - 1 ? foot.height : 0);
    if (needed > room) {
      pages.push([]);
      room = pageHeight;
    }
    pages.at(-1)?.push(block);
    room -= block.height;
  });
  const last = pages.pop();
  return last ? [...pages, [...spread(last, room - foot.height), foot]] : [];
}
