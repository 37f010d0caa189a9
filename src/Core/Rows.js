/**
 * The distance between the `order` of consecutive imported rows. It leaves
 * room to insert rows, so that a row's `order` never changes.
 */
export const ROW_ORDER_GAP = 2 ** 24;
const INSERTED_ROW_ORDER_GAP = 2 ** 10;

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

/**
 * Returns `count` ascending orders after `previousOrder` and before
 * `nextOrder`, which is null at the end of the table. Where no room is left
 * they equal `previousOrder`, and rows then sort by id.
 */
export const allocateRowOrders = ({ previousOrder, nextOrder }, count) => {
  const step = getRowOrderStep({ previousOrder, nextOrder }, count);
  return Array.from(
    { length: count },
    (_, index) => previousOrder + step * (index + 1),
  );
};
