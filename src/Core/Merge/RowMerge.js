import {
  EXISTS_FIELD,
  getFieldValue,
  GONE_FROM_DESIGN_FIELD,
  REVIEW_FIELD,
  setFieldValue,
} from '../Fields';
import { getCellValue } from '../Rows';
import {
  resolveCell,
  resolveExistence,
  resolveMark,
  resolveReview,
} from './FieldOutcomes';
import {
  getUnseenChanges,
  groupChangesByField,
  hasEdit,
  LOCAL,
} from './Histories';
import { ADDED_ROW_ITEM, createFieldItem } from './PreviewItems';
import {
  alignIncomingRow,
  alignLocalRow,
  getReplacedValues,
} from './RowAlignment';

// Rows here carry their whole history as `changes`. A context is `{ plan,
// registry }`: the result of `mergeColumns`, and the report's photo registry.

const EMPTY_STATE = { value: '', changes: [], photos: [] };

const createStateReader = (table, row) => {
  const changesByField = groupChangesByField(row.changes);
  return (field, column) => ({
    value: column
      ? getCellValue(row, column)
      : getFieldValue(table, row, field),
    changes: changesByField.get(field) ?? [],
    photos: row.photos.filter(photo => photo.columnId === field),
  });
};

const resolveFields = ({ plan, registry }, rows, choices) => {
  const { localRow, incomingRow, unseenChanges } = rows;
  const readLocalState = createStateReader(plan.table, localRow);
  const readIncomingState = createStateReader(plan.table, incomingRow);
  const compareField = (field, column) => ({
    field,
    column,
    local: readLocalState(field, column),
    incoming: readIncomingState(field, column),
    choice: choices?.get(field) ?? LOCAL,
  });
  const affectedFields = new Set([
    ...unseenChanges.map(change => change.field),
    ...incomingRow.photos.map(photo => photo.columnId),
  ]);

  const cells = plan.mappings
    .filter(
      ({ id, merged }) =>
        merged &&
        (affectedFields.has(id) ||
          getCellValue(localRow, merged) !== getCellValue(incomingRow, merged)),
    )
    .map(mapping =>
      resolveCell(compareField(mapping.id, mapping.merged), mapping, registry),
    );
  const review = resolveReview(compareField(REVIEW_FIELD), cells);
  return [
    resolveExistence(compareField(EXISTS_FIELD), [...cells, review]),
    ...cells,
    review,
    resolveMark(compareField(GONE_FROM_DESIGN_FIELD)),
  ];
};

/** Returns `baseRow` with `outcomes`, and the records that must be stored. */
const applyOutcomes = (table, baseRow, unseenChanges, outcomes) => {
  const newPhotos = outcomes
    .flatMap(outcome => outcome.newPhotos ?? [])
    .map(photo => ({ ...photo, rowId: baseRow.id }));
  const translatedChanges = new Map(
    outcomes
      .flatMap(outcome => outcome.incoming.changes)
      .map(change => [change.id, change]),
  );
  return {
    row: outcomes
      .filter(({ value, local }) => value !== local.value)
      .reduce(
        (row, { field, value }) => setFieldValue(table, row, field, value),
        { ...baseRow, photos: [...baseRow.photos, ...newPhotos] },
      ),
    newPhotos,
    newChanges: unseenChanges.map(
      change => translatedChanges.get(change.id) ?? change,
    ),
    decisions: outcomes
      .filter(outcome => outcome.rejectedValue !== undefined)
      .map(({ field, rejectedValue, value }) => ({
        field,
        oldValue: rejectedValue,
        newValue: value,
      })),
  };
};

const createItems = (row, outcomes) =>
  outcomes.flatMap(outcome => {
    const { field, local, incoming, value, previewStates } = outcome;
    if (outcome.isConflict) {
      return createFieldItem('conflict', { ...outcome, ...previewStates });
    }
    const isVisible = !row.isDeleted || field === EXISTS_FIELD;
    return isVisible && value !== local.value
      ? createFieldItem('changed', {
          ...outcome,
          incoming: { ...incoming, value },
        })
      : [];
  });

const addRow = ({ plan, registry }, row) => {
  const readState = createStateReader(plan.table, row);
  const outcomes = plan.mappings
    .filter(
      ({ id, merged }) =>
        merged && row.photos.some(photo => photo.columnId === id),
    )
    .map(mapping => {
      const { id: field, merged: column } = mapping;
      const incoming = readState(field, column);
      const comparison = { field, column, local: EMPTY_STATE, incoming };
      return resolveCell(comparison, mapping, registry);
    });
  return {
    ...applyOutcomes(plan.table, { ...row, photos: [] }, row.changes, outcomes),
    storedRow: null,
    items: row.isDeleted ? [] : [ADDED_ROW_ITEM],
  };
};

/**
 * Merges a hand-over's row into `storedRow`, which is undefined for a new row.
 * `choices` maps a conflicting field to a side. Returns null when nothing
 * changes, or `{ storedRow, row, newChanges, newPhotos, decisions, items }`.
 */
export const mergeRow = (context, storedRow, handOverRow, choices) => {
  const { plan } = context;
  const incomingRow = alignIncomingRow(plan, handOverRow);
  if (storedRow === undefined) {
    return addRow(context, incomingRow);
  }
  const localRow = alignLocalRow(plan, storedRow);
  const unseenChanges = getUnseenChanges(incomingRow.changes, localRow.changes);
  const addsNothing = (row, photos) =>
    unseenChanges.length === 0 &&
    photos.length === 0 &&
    getReplacedValues(plan, localRow, row).length === 0;
  if (addsNothing(incomingRow, incomingRow.photos)) {
    return null;
  }

  const rows = { localRow, incomingRow, unseenChanges };
  const outcomes = resolveFields(context, rows, choices);
  const result = applyOutcomes(plan.table, localRow, unseenChanges, outcomes);
  return result.decisions.length === 0 &&
    addsNothing(result.row, result.newPhotos)
    ? null
    : { ...result, storedRow, items: createItems(result.row, outcomes) };
};

/** Whether `row` has an edit of `columnId` that `otherRow`, if any, lacks. */
export const hasUnseenCellEdit = (row, otherRow, columnId) =>
  hasEdit(
    getUnseenChanges(
      row.changes.filter(change => change.field === columnId),
      otherRow?.changes ?? [],
    ),
  );
