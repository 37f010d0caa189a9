import { sumBy } from '../../Core/Sums';
import { CONTENT_BOTTOM, MARGIN } from '../Styles';
import { offsetShapes } from './Blocks';

// Besides `height` and `shapes`, a block may have:
// - `marginTop`: the space above it, except at the top of a page.
// - `keepsWithNext`: no page break follows it, unless the group exceeds a page.
// - `repeatedHeader`: a block that precedes it at the top of a page.

const getOuterHeight = block => (block.marginTop ?? 0) + block.height;

function* groupBlocks(blocks) {
  let group = [];
  for (const block of blocks) {
    group.push(block);
    if (!block.keepsWithNext) {
      yield group;
      group = [];
    }
  }
  yield group;
}

/** Yields the shapes of each page. The first page has no top margin. */
export function* paginateBlocks(blocks) {
  let shapes = [];
  let y = 0;
  const appendBlock = block => {
    shapes.push(...offsetShapes(block.shapes, y));
    y += block.height;
  };

  for (const group of groupBlocks(blocks)) {
    for (const block of group) {
      const requiredHeight =
        block === group[0]
          ? sumBy(group, getOuterHeight)
          : getOuterHeight(block);
      if (y + requiredHeight <= CONTENT_BOTTOM) {
        y += block.marginTop ?? 0;
      } else {
        yield shapes;
        shapes = [];
        y = MARGIN;
        if (block.repeatedHeader) {
          appendBlock(block.repeatedHeader);
        }
      }
      appendBlock(block);
    }
  }
  yield shapes;
}
