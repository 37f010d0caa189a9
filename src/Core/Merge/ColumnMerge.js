import { AppError } from '../AppError';
import { toStoredValue } from '../Cells';
import { restoreDecimalMark } from '../ColumnChanges';
import { hasSameDefinition } from '../Columns';
import { createId } from '../Ids';
import { MAX_COLUMN_NAME_LENGTH, MAX_COLUMNS_PER_TABLE } from '../Limits';
import { findUniqueName, toComparisonKey } from '../Text';
import { INCOMING } from './Histories';

/** The live and deleted columns of `table` by id, each with `isDeleted`. */
export const indexColumns = ({ columns, deletedColumns }) =>
  new Map([
    ...columns.map(column => [column.id, { ...column, isDeleted: false }]),
    ...deletedColumns.map(column => [
      column.id,
      { ...column, isDeleted: true },
    ]),
  ]);

const getLiveColumn = column => (column?.isDeleted ? undefined : column);

/** A column that already has its name in `table` keeps it. */
const deduplicateNames = (table, columns) => {
  const storedNames = new Map(table.columns.map(({ id, name }) => [id, name]));
  const keepsName = column => storedNames.get(column.id) === column.name;
  const takenKeys = new Set(
    columns.filter(keepsName).map(column => toComparisonKey(column.name)),
  );
  return columns.map(column => {
    const isTaken =
      !keepsName(column) && takenKeys.has(toComparisonKey(column.name));
    const name = isTaken
      ? findUniqueName(column.name, [...takenKeys], MAX_COLUMN_NAME_LENGTH)
      : column.name;
    takenKeys.add(toComparisonKey(name));
    return { ...column, name };
  });
};

/** Returns `table` with `columns`, which are as `indexColumns` gives them. */
export const replaceColumns = (table, columns) => {
  const liveColumns = columns.filter(column => !column.isDeleted);
  if (liveColumns.length === 0) {
    throw new AppError('columnsRequired');
  }
  if (liveColumns.length > MAX_COLUMNS_PER_TABLE) {
    throw new AppError('columnLimitReached', { limit: MAX_COLUMNS_PER_TABLE });
  }
  return {
    ...table,
    columns: deduplicateNames(table, liveColumns).map((column, order) => ({
      ...column,
      order,
    })),
    deletedColumns: columns.filter(column => column.isDeleted),
  };
};

/** Converts a `value` of column `source` as a change of its type would. */
export const convertCellValue = (value, source, target) =>
  (source.type === 'number') === (target.type === 'number')
    ? value
    : toStoredValue(target, restoreDecimalMark(source, value));

const hasUnseenRevision = (column, other) =>
  column.revisionIds.some(id => !other.revisionIds.includes(id));

// Each phone derives the decimal mark from its own values.
const isEquivalent = (local, incoming) =>
  local.isDeleted || incoming.isDeleted
    ? local.isDeleted === incoming.isDeleted
    : hasSameDefinition(local, { ...incoming, decimalMark: local.decimalMark });

const isConflicting = (local, incoming) =>
  hasUnseenRevision(local, incoming) &&
  hasUnseenRevision(incoming, local) &&
  !isEquivalent(local, incoming);

const mergeColumn = (local, incoming, choice) => {
  const takesIncoming = choice
    ? choice === INCOMING
    : hasUnseenRevision(incoming, local) && !hasUnseenRevision(local, incoming);
  const revisionIds = new Set([...local.revisionIds, ...incoming.revisionIds]);
  return {
    ...(takesIncoming ? incoming : local),
    slot: local.slot,
    revisionIds: choice ? [...revisionIds, createId()] : [...revisionIds],
  };
};

/**
 * Merges the columns of two versions of a table. `choices` maps a column id to
 * the chosen side. Returns the merged `table`, the `conflictingIds`, and for
 * each column a mapping `{ id, local, incoming, merged }`, whose members are
 * undefined where the column is absent or deleted. With `isAligned`, the rows
 * of both sides already have the merged slots and types.
 */
export const mergeColumns = (localTable, incomingTable, choices) => {
  const localColumns = indexColumns(localTable);
  const incomingColumns = indexColumns(incomingTable);
  const mergedColumns = new Map(localColumns);
  const conflictingIds = [];
  let nextSlot =
    Math.max(-1, ...[...localColumns.values()].map(({ slot }) => slot)) + 1;

  for (const [id, incoming] of incomingColumns) {
    const local = localColumns.get(id);
    mergedColumns.set(
      id,
      local
        ? mergeColumn(local, incoming, choices.get(id))
        : { ...incoming, slot: nextSlot++ },
    );
    if (local && isConflicting(local, incoming)) {
      conflictingIds.push(id);
    }
  }

  const table = replaceColumns(localTable, [...mergedColumns.values()]);
  const mappings = [...indexColumns(table)].map(([id, column]) => ({
    id,
    local: getLiveColumn(localColumns.get(id)),
    incoming: getLiveColumn(incomingColumns.get(id)),
    merged: getLiveColumn(column),
  }));
  const isAligned = mappings.every(({ local, incoming, merged }) =>
    [local, incoming].every(
      column => column?.slot === merged?.slot && column?.type === merged?.type,
    ),
  );
  return { table, mappings, conflictingIds, isAligned };
};
