import { AppError } from './AppError';
import { getCellStatus, isFilledStatus } from './Cells';
import {
  createColumn,
  deriveColumnId,
  findColumn,
  getHierarchyColumns,
  setColumns,
} from './Columns';
import { COLOR_SCHEMES } from './FiberColors';
import { FIBER_ROLES, guessRoleKey } from './FiberColumns';
import { MAX_COLUMNS_PER_TABLE, MAX_FIBERS_PER_CABLE } from './Limits';
import { findUniqueName } from './Text';

// A cable is `{ fiberCount, fibersPerTube, schemeId }`. `columnIdsByRole` maps
// each key of FIBER_ROLES to a column id, or to null for a column to be added.

/** Returns NaN unless `text` is a plain whole number. */
export const parseFiberCount = text =>
  /^\s*\d+\s*$/.test(text) ? Number(text) : NaN;

/** Returns the AppError that refuses `count`, or null. */
export const findFiberCountError = count =>
  Number.isInteger(count) && count >= 1 && count <= MAX_FIBERS_PER_CABLE
    ? null
    : new AppError('fiberCountInvalid', { limit: MAX_FIBERS_PER_CABLE });

export const countTubes = ({ fiberCount, fibersPerTube }) =>
  Math.ceil(fiberCount / fibersPerTube);

export const getColorNames = ({ schemeId }) =>
  COLOR_SCHEMES.find(scheme => scheme.id === schemeId).colorNames;

/** The values, by role, of the fiber at the zero-based `index`. Colors repeat. */
export const getFiber = (cable, index) => {
  const colorNames = getColorNames(cable);
  const tubeIndex = Math.floor(index / cable.fibersPerTube);
  return {
    tube: String(tubeIndex + 1),
    tubeColor: colorNames[tubeIndex % colorNames.length],
    fiber: String(index + 1),
    fiberColor: colorNames[(index % cable.fibersPerTube) % colorNames.length],
  };
};

/** Whether every value that `roleKey` can take in the scheme is valid in `column`. */
export const canHoldRole = (column, roleKey, schemeId) =>
  roleKey === 'tube' || roleKey === 'fiber'
    ? column.type === 'text' || column.type === 'number'
    : getColorNames({ schemeId }).every(name =>
        isFilledStatus(getCellStatus(column, name, [])),
      );

/** The `columnIdsByRole` that the names of the table's columns suggest. */
export const matchFiberColumns = (table, schemeId) =>
  Object.fromEntries(
    FIBER_ROLES.map(({ key }) => [
      key,
      table.columns.find(
        column =>
          guessRoleKey(column) === key && canHoldRole(column, key, schemeId),
      )?.id ?? null,
    ]),
  );

/** The hierarchy columns that no role fills, whose values the user supplies. */
export const getLocationColumns = (table, columnIdsByRole) => {
  const roleColumnIds = Object.values(columnIdsByRole);
  return getHierarchyColumns(table).filter(
    column => !roleColumnIds.includes(column.id),
  );
};

/** The hierarchy values of the deepest node that will hold the whole cable. */
export const getCableNodeValues = (
  table,
  { columnIdsByRole, locationValues },
) => {
  const locationColumns = getLocationColumns(table, columnIdsByRole);
  return getHierarchyColumns(table)
    .filter((column, level) => column === locationColumns[level])
    .map(column => (locationValues[column.id] ?? '').trim());
};

const createRoleColumn = (table, role) =>
  createColumn({
    id: deriveColumnId(table, role.name),
    name: findUniqueName(
      role.name,
      table.columns.map(column => column.name),
    ),
  });

/** Resolves the roles' columns, adding to `table` those that it lacks. */
export const resolveFiberColumns = (table, columnIdsByRole, schemeId) => {
  const drafts = FIBER_ROLES.map(
    role =>
      findColumn(table, columnIdsByRole[role.key]) ??
      createRoleColumn(table, role),
  );
  drafts.forEach((draft, index) => {
    const isShared = drafts.indexOf(draft) !== index;
    if (isShared || !canHoldRole(draft, FIBER_ROLES[index].key, schemeId)) {
      throw new AppError('fiberColumnUnsuitable', { columnName: draft.name });
    }
  });
  const allDrafts = [...new Set([...table.columns, ...drafts])];
  if (allDrafts.length > MAX_COLUMNS_PER_TABLE) {
    throw new AppError('fiberColumnLimit', { limit: MAX_COLUMNS_PER_TABLE });
  }
  const extendedTable = setColumns(table, allDrafts);
  return {
    table: extendedTable,
    roleColumns: drafts.map(draft => findColumn(extendedTable, draft.id)),
  };
};

/** The cells of a fiber's row. `roleColumns` is in the order of FIBER_ROLES. */
export const buildFiberCells = (
  { table, roleColumns },
  locationValues,
  fiber,
) => {
  const cells = [];
  getHierarchyColumns(table).forEach(column => {
    cells[column.slot] = locationValues[column.id]?.trim();
  });
  roleColumns.forEach((column, index) => {
    cells[column.slot] = fiber[FIBER_ROLES[index].key];
  });
  return Array.from(cells, value => value ?? '');
};
