import { getHierarchyColumns } from './Columns';
import { getCellValue } from './Rows';
import { toComparisonKey } from './Text';

// A node's path is its ancestors' and its own comparison keys, each followed
// by the separator. The rows under a node are therefore one index range.
export const PATH_SEPARATOR = '\u001f';
export const ROOT_PATH = PATH_SEPARATOR;

const CHARACTER_AFTER_SEPARATOR = '\u0020';
// eslint-disable-next-line no-control-regex
const RESERVED_CHARACTERS = /[\u0000\u001f]+/g;

export const toPathSegment = value =>
  toComparisonKey(value).replace(RESERVED_CHARACTERS, match =>
    '\ufffd'.repeat(match.length),
  ) + PATH_SEPARATOR;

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
