import { getHierarchyColumns } from './Columns';
import { getNodeColorColumns } from './NodeColors';
import { getCellValue } from './Rows';
import { isBlank, normalizeName, toComparisonKey } from './Text';

// A node's path is its ancestors' and its own comparison keys, each followed
// by the separator. The rows under a node are therefore one index range.
export const PATH_SEPARATOR = '\u001f';
export const ROOT_PATH = PATH_SEPARATOR;
const BLANK_LABEL = '(blank)';

const CHARACTER_AFTER_SEPARATOR = '\u0020';
// eslint-disable-next-line no-control-regex
const RESERVED_CHARACTERS = /[\u0000\u001f]/g;
const INTEGER = /^\d+$/;
const LABEL_VALUE_COUNT = 3;
const MAX_LABEL_VALUE_LENGTH = 60;

export const toPathSegment = value =>
  toComparisonKey(value).replace(RESERVED_CHARACTERS, '\ufffd') +
  PATH_SEPARATOR;

export const buildPath = hierarchyValues =>
  ROOT_PATH + hierarchyValues.map(toPathSegment).join('');

/** 0 for the root. */
export const getPathDepth = path => path.split(PATH_SEPARATOR).length - 2;

/** The path of the ancestor of `path` at `depth`. */
export const truncatePath = (path, depth) =>
  path.split(PATH_SEPARATOR, depth + 1).join(PATH_SEPARATOR) + PATH_SEPARATOR;

/** The depth of the deepest node that holds both paths. */
export const getCommonDepth = (firstPath, secondPath) => {
  let depth = getPathDepth(firstPath);
  while (!secondPath.startsWith(truncatePath(firstPath, depth))) {
    depth--;
  }
  return depth;
};

/** The half-open range that holds `path` and all its descendants. */
export const getPathRange = path => [
  path,
  path.slice(0, -1) + CHARACTER_AFTER_SEPARATOR,
];

/** Whether the children of the node at `path` are rows. */
export const isLeafPath = (table, path) =>
  getPathDepth(path) >= getHierarchyColumns(table).length;

export const getHierarchyValues = (table, row) =>
  getHierarchyColumns(table).map(column => getCellValue(row, column).trim());

export const getRowPath = (table, row) =>
  buildPath(getHierarchyValues(table, row));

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

/**
 * The columns of a row's first non-blank values outside the hierarchy, without
 * the tube's color, which the row's node shows.
 */
export const getLabelColumns = (table, row) => {
  const nodeColorColumns = getNodeColorColumns(table);
  return table.columns
    .filter(
      column =>
        column.hierarchyLevel === null &&
        column.type !== 'photo' &&
        !isBlank(getCellValue(row, column)),
    )
    .slice(0, LABEL_VALUE_COUNT)
    .filter(column => !nodeColorColumns.includes(column));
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

/** What identifies `row` in a list that spans nodes and tables. */
export const getRowLocation = (table, row) => ({
  tableName: table.name,
  nodeLabels: getNodeLabels(table, getHierarchyValues(table, row)),
  rowLabel: getRowLabel(table, row),
});
