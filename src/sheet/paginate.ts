import { gap, type Block } from './blocks';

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
  pages.at(-1)?.push(gap(room - foot.height), foot);
  return pages;
}
