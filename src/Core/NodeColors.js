import { getHierarchyColumns } from './Columns';
import { findColorColumnOf } from './FiberColumns';

// Every row label needs these, and finding them matches each column's name.
const nodeColorColumnsByColumns = new WeakMap();

/** The columns that hold the color of a hierarchy level, such as the tube's. */
export const getNodeColorColumns = table => {
  if (!nodeColorColumnsByColumns.has(table.columns)) {
    nodeColorColumnsByColumns.set(
      table.columns,
      getHierarchyColumns(table)
        .map(column => findColorColumnOf(table, column))
        .filter(Boolean),
    );
  }
  return nodeColorColumnsByColumns.get(table.columns);
};
