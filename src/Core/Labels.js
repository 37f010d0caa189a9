import { getHierarchyColumns } from './Columns';
import { getNodeColorColumns } from './NodeColors';
import { getCellValue } from './Rows';
import { isBlank, normalizeName } from './Text';

const BLANK_LABEL = '(blank)';
const INTEGER = /^\d+$/;
const LABEL_VALUE_COUNT = 3;
const MAX_LABEL_VALUE_LENGTH = 60;

export const getNodeLabel = value => value.trim() || BLANK_LABEL;

/** A node's label within a path. A bare number takes its column's name: "Tube 2". */
export const getLevelLabel = (column, value) =>
  column && INTEGER.test(value)
    ? `${column.name} ${value}`
    : getNodeLabel(value);

export const getNodeLabels = (table, hierarchyValues) => {
  const columns = getHierarchyColumns(table);
  return hierarchyValues.map((value, level) =>
    getLevelLabel(columns[level], value),
  );
};

const hasLabelValue = (row, column) =>
  column.hierarchyLevel === null &&
  column.type !== 'photo' &&
  !isBlank(getCellValue(row, column));

/**
 * The columns of a row's first non-blank values outside the hierarchy, without
 * the tube's color, which the row's node shows.
 */
export const getLabelColumns = (table, row, excludedColumnId) => {
  const columns = [];
  for (const column of table.columns) {
    if (column.id !== excludedColumnId && hasLabelValue(row, column)) {
      columns.push(column);
    }
    if (columns.length === LABEL_VALUE_COUNT) {
      break;
    }
  }
  const nodeColorColumns = getNodeColorColumns(table);
  return columns.filter(column => !nodeColorColumns.includes(column));
};

export const getLabelValue = (row, column) =>
  normalizeName(getCellValue(row, column), MAX_LABEL_VALUE_LENGTH);

const getFallbackLabel = (table, row) => {
  const hasValue = column => !isBlank(getCellValue(row, column));
  const nodeColumn = getHierarchyColumns(table).filter(hasValue).pop();
  if (nodeColumn !== undefined) {
    return `Row in ${getLevelLabel(nodeColumn, getLabelValue(row, nodeColumn))}`;
  }
  const photoColumn = table.columns.find(hasValue);
  return photoColumn ? getLabelValue(row, photoColumn) : 'New row';
};

export const getRowLabel = (table, row) =>
  getLabelColumns(table, row)
    .map(column => getLabelValue(row, column))
    .join(' · ') || getFallbackLabel(table, row);

/** A `getRowLocation` for many rows of `table`. */
export const createRowLocator = table => {
  const hierarchyColumns = getHierarchyColumns(table);
  return row => ({
    tableName: table.name,
    nodeLabels: hierarchyColumns.map(column =>
      getLevelLabel(column, getCellValue(row, column).trim()),
    ),
    rowLabel: getRowLabel(table, row),
  });
};

/** What identifies `row` in a list that spans nodes and tables. */
export const getRowLocation = (table, row) => createRowLocator(table)(row);
