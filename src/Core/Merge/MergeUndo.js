import { clearColumns } from '../ColumnChanges';
import { findColumn } from '../Columns';
import {
  EXISTS_FIELD,
  isCellField,
  parseReview,
  REVIEW_FIELD,
  setFieldValue,
} from '../Fields';
import { getCellValue, setCellValue } from '../Rows';
import { convertCellValue, indexColumns, replaceColumns } from './ColumnMerge';
import { groupChangesByField, hasEdit } from './Histories';

// Undoing a merge removes its changes instead of recording their inverse. This
// phone has then never seen them: the hand-over can be merged again, and no
// later hand-over from here supersedes the crew's work.

/** `revisionCounts` maps each column id to its count just after the merge. */
export const isRevisedSince = (column, revisionCounts) =>
  column.revisionIds.length !== revisionCounts.get(column.id);

/**
 * Returns the `table` as it was before the merge that `record` describes, and
 * its `removedColumns`. A column that was revised since stays as it is, and so
 * does an added one that is in `editedFields`.
 */
export const revertColumns = (table, record, editedFields) => {
  const previousColumns = indexColumns(record.previous);
  const revisionCounts = new Map(record.revisionCounts);
  const columns = [...indexColumns(table).values()].flatMap(column => {
    const previous = previousColumns.get(column.id);
    const isRevised = isRevisedSince(column, revisionCounts);
    const wasAdded =
      revisionCounts.has(column.id) && (previous?.isDeleted ?? true);
    const isRetained = wasAdded
      ? !column.isDeleted && (isRevised || editedFields.includes(column.id))
      : isRevised;
    return isRetained ? column : (previous ?? []);
  });

  const isRestored = ({ id, isDeleted }) =>
    !isDeleted && !findColumn(table, id);
  const orderedColumns = columns.filter(column => !isRestored(column));
  columns
    .filter(isRestored)
    .sort((first, second) => first.order - second.order)
    .forEach(column => orderedColumns.splice(column.order, 0, column));

  const revertedTable = replaceColumns(table, orderedColumns);
  return {
    table: revertedTable,
    removedColumns: table.columns.filter(
      ({ id }) => !findColumn(revertedTable, id),
    ),
    retypedColumns: table.columns
      .map(source => ({ source, target: findColumn(revertedTable, source.id) }))
      .filter(({ source, target }) => target && target.type !== source.type),
  };
};

/** Returns `row` under the columns of `plan`, a result of `revertColumns`. */
export const revertRowColumns = ({ removedColumns, retypedColumns }, row) =>
  retypedColumns.reduce(
    (convertedRow, { source, target }) =>
      setCellValue(
        convertedRow,
        target,
        convertCellValue(getCellValue(row, source), source, target),
      ),
    clearColumns(row, removedColumns),
  );

const findRetainedFields = (laterChanges, previousValues) => {
  const fields = [...groupChangesByField(laterChanges)]
    .filter(([, changes]) => hasEdit(changes))
    .map(([field]) => field);
  if (!fields.some(isCellField)) {
    return fields;
  }
  // An edited row is neither deleted again nor approved again.
  const previousReview = parseReview(previousValues.get(REVIEW_FIELD) ?? '');
  return previousReview?.status === 'approved'
    ? [...fields, EXISTS_FIELD, REVIEW_FIELD]
    : [...fields, EXISTS_FIELD];
};

const restoreField = ({ table, previousTable }, row, [field, value]) => {
  if (!isCellField(field)) {
    return setFieldValue(table, row, field, value);
  }
  const column = findColumn(table, field);
  const previousColumn = findColumn(previousTable, field) ?? column;
  return column
    ? setCellValue(row, column, convertCellValue(value, previousColumn, column))
    : row;
};

/**
 * Reverts what `merge` did to `row`, except in fields that were edited since.
 * `previous` is `{ values, addedPhotoIds }`, or null when the merge added the
 * row. The result's `row` is null when it must be erased.
 */
export const revertMergedRow = (context, row, previous) => {
  const { actionId, lastChangeKey } = context.merge;
  const recentChanges = row.changes.filter(
    ({ sequence }) => sequence > lastChangeKey,
  );
  const retainedFields = findRetainedFields(
    recentChanges.filter(change => change.actionId !== actionId),
    new Map(previous?.values),
  );
  if (previous === null) {
    const isRetained = retainedFields.length > 0;
    return { row: isRetained ? row : null, removedChanges: [], isRetained };
  }

  const isReverted = field => !retainedFields.includes(field);
  const entries = previous.values.filter(([field]) => isReverted(field));
  const photos = row.photos.filter(
    ({ id, columnId }) =>
      !(previous.addedPhotoIds.includes(id) && isReverted(columnId)),
  );
  const mergedFields = new Set([
    ...previous.values.map(([field]) => field),
    ...recentChanges
      .filter(change => change.actionId === actionId)
      .map(change => change.field),
  ]);
  return {
    row: entries.reduce(
      (revertedRow, entry) => restoreField(context, revertedRow, entry),
      { ...row, photos },
    ),
    removedChanges: recentChanges.filter(
      ({ field }) => mergedFields.has(field) && isReverted(field),
    ),
    isRetained: entries.length < previous.values.length,
    hasStaleApproval:
      row.review?.status === 'approved' &&
      !isReverted(REVIEW_FIELD) &&
      entries.some(([field]) => isCellField(field)),
  };
};
