import { getHierarchyColumns } from './Columns';
import { findColorColumnOf } from './FiberColumns';
import { getLabelColumns } from './Hierarchy';

/** The columns that hold the color of a hierarchy level, such as the tube's. */
export const getNodeColorColumns = table =>
  getHierarchyColumns(table)
    .map(column => findColorColumnOf(table, column))
    .filter(Boolean);

/** The label's columns without the tube's color, which the row's node shows. */
export const getTitleColumns = (table, row) => {
  const nodeColorColumns = getNodeColorColumns(table);
  return getLabelColumns(table, row).filter(
    column => !nodeColorColumns.includes(column),
  );
};
