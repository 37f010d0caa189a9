import { sumBy } from './Sums';

// An outline maps a partly expanded tree to one list, without its items. It is
// an array of spans, `{ parentValues, offset, count }`: `count` consecutive
// children of the node that `parentValues` names, from its child `offset`.

export const countOutlineItems = spans => sumBy(spans, span => span.count);

/** `{ index, parentValues, childIndex }` for the list indexes in the half-open range. */
export const locateOutlineItems = (spans, startIndex, endIndex) => {
  const locations = [];
  let spanStart = 0;
  for (const { parentValues, offset, count } of spans) {
    const end = Math.min(endIndex, spanStart + count);
    for (let index = Math.max(startIndex, spanStart); index < end; index++) {
      locations.push({
        index,
        parentValues,
        childIndex: offset + index - spanStart,
      });
    }
    spanStart += count;
  }
  return locations;
};
