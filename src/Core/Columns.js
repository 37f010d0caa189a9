import { AppError } from './AppError';
import { createId, deriveId } from './Ids';
import { toComparisonKey } from './Text';

export const COLUMN_TYPES = ['text', 'number', 'date', 'choice', 'photo'];

/** The properties of a column that a user can set, with their defaults. */
const DEFAULT_DEFINITION = {
  name: '',
  type: 'text',
  required: false,
  hierarchyLevel: null,
  choices: [],
  // The mark that numbers are exported with by default.
  decimalMark: '.',
  unit: '',
  rangeMin: null,
  rangeMax: null,
  isLocked: false,
  allowsNotApplicable: false,
};

const DEFINITION_KEYS = Object.keys(DEFAULT_DEFINITION);

export const getColumnDefinition = column => {
  const definition = {};
  for (const key of DEFINITION_KEYS) {
    definition[key] = column[key];
  }
  return definition;
};

/** Returns a draft column. `setColumns` gives it a slot in a table. */
export const createColumn = definition => ({
  id: createId(),
  ...DEFAULT_DEFINITION,
  ...definition,
});

/** The id that every phone gives a column `name` that the app adds to `table`. */
export const deriveColumnId = ({ columns, deletedColumns }, name) => {
  const usedIds = [...columns, ...deletedColumns].map(column => column.id);
  let id = deriveId(toComparisonKey(name));
  while (usedIds.includes(id)) {
    id = deriveId(id);
  }
  return id;
};

export const hasSameDefinition = (first, second) =>
  first === second ||
  JSON.stringify(getColumnDefinition(first)) ===
    JSON.stringify(getColumnDefinition(second));

const addRevision = column => ({
  ...column,
  revisionIds: [...column.revisionIds, createId()],
});

/**
 * Returns `table` with `drafts` as its columns, in that order.
 *
 * A column's `slot` is its index in `row.values`, and never changes.
 * `revisionIds` gains an id at each change or deletion, which lets a merge
 * tell which side has seen which definition.
 */
export const setColumns = (table, drafts) => {
  const storedColumns = new Map(
    table.columns.map(column => [column.id, column]),
  );
  const usedSlots = [...table.columns, ...table.deletedColumns].map(
    column => column.slot,
  );
  let nextSlot = Math.max(-1, ...usedSlots) + 1;

  const columns = drafts.map((draft, order) => {
    const definition = getColumnDefinition(draft);
    const stored = storedColumns.get(draft.id);
    if (stored === undefined) {
      const slot = nextSlot++;
      return { id: draft.id, ...definition, order, slot, revisionIds: [] };
    }
    const column = { ...stored, ...definition, order };
    return hasSameDefinition(stored, draft) ? column : addRevision(column);
  });

  const keptIds = new Set(drafts.map(draft => draft.id));
  const removedColumns = table.columns.filter(({ id }) => !keptIds.has(id));
  return {
    ...table,
    columns,
    deletedColumns: [
      ...table.deletedColumns,
      ...removedColumns.map(addRevision),
    ],
  };
};

// Bulk edits look up a column for each changed cell.
const columnMapsByColumns = new WeakMap();

export const findColumn = ({ columns }, columnId) => {
  let columnsById = columnMapsByColumns.get(columns);
  if (columnsById === undefined) {
    columnsById = new Map(columns.map(column => [column.id, column]));
    columnMapsByColumns.set(columns, columnsById);
  }
  return columnsById.get(columnId);
};

export const requireEditableColumn = (table, columnId) => {
  const column = findColumn(table, columnId);
  if (column === undefined) {
    throw new AppError('recordMissing', { columnId });
  }
  if (column.isLocked) {
    throw new AppError('columnLocked', { columnName: column.name });
  }
  return column;
};

/** The required columns, or all columns when none is required. */
export const getCountedColumns = table => {
  const requiredColumns = table.columns.filter(column => column.required);
  return requiredColumns.length > 0 ? requiredColumns : table.columns;
};

export const getPhotoColumns = table =>
  table.columns.filter(column => column.type === 'photo');

/** Top level first. */
export const getHierarchyColumns = table =>
  table.columns
    .filter(column => column.hierarchyLevel !== null)
    .sort((first, second) => first.hierarchyLevel - second.hierarchyLevel);
