/**
 * The distance between the `order` of consecutive imported rows. It leaves
 * room to insert rows, so that a row's `order` never changes.
 */
export const ROW_ORDER_GAP = 2 ** 24;
const INSERTED_ROW_ORDER_GAP = 2 ** 10;
const MAX_NODE_ORDER = 2 ** 52;
const NODE_OFFSET_FRACTION = 2 ** -11;

/** `values` holds one string for each column slot, and may be shorter. */
export const createRow = ({ id, order, values, createdAt }) => ({
  id,
  order,
  values,
  photos: [],
  review: null,
  isDeleted: false,
  isGoneFromDesign: false,
  createdAt,
  updatedAt: createdAt,
});

export const getCellValue = (row, column) => row.values[column.slot] ?? '';

/** Writes `value` to the slot of `column` in the array `values` itself. */
export const assignSlot = (values, column, value) => {
  while (values.length < column.slot) {
    values.push('');
  }
  values[column.slot] = value;
};

export const setCellValue = (row, column, value) => {
  const values = [...row.values];
  assignSlot(values, column, value);
  return { ...row, values };
};

/** The distance between the orders that `allocateRowOrders` returns. */
export const getRowOrderStep = ({ previousOrder, nextOrder }, count) =>
  nextOrder === null
    ? ROW_ORDER_GAP
    : Math.min(
        INSERTED_ROW_ORDER_GAP,
        Math.floor((nextOrder - previousOrder) / (count + 1)),
      );

const drawNodeOffset = previousOrder =>
  Math.floor(
    Math.random() *
      Math.max(0, MAX_NODE_ORDER - previousOrder) *
      NODE_OFFSET_FRACTION,
  );

/**
 * Returns `count` ascending orders after `previousOrder` and before
 * `nextOrder`, which is null at the end of the table. Where no room is left
 * they equal `previousOrder`, and rows then sort by id. A new node starts at a
 * random distance, so that nodes added on two phones don't interleave in a merge.
 */
export const allocateRowOrders = (gap, count) => {
  const { previousOrder, isNewNode } = gap;
  const start = previousOrder + (isNewNode ? drawNodeOffset(previousOrder) : 0);
  const step = getRowOrderStep(gap, count);
  return Array.from(
    { length: count },
    (_, index) => start + step * (index + 1),
  );
};
