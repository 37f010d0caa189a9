import {
  EXISTS_FIELD,
  getFieldValue,
  GONE_FROM_DESIGN_FIELD,
  REVIEW_FIELD,
  setFieldValue,
} from '../Fields';
import { assignSlot, getCellValue } from '../Rows';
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
  findAffectedMappings,
  hasSameRowFields,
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
    changes: changesByField.get(field) ?? EMPTY_STATE.changes,
    photos:
      row.photos.length === 0
        ? EMPTY_STATE.photos
        : row.photos.filter(photo => photo.columnId === field),
  });
};

const resolveFields = ({ plan, registry }, rows, mappings, choices) => {
  const { localRow, incomingRow } = rows;
  const readLocalState = createStateReader(plan.table, localRow);
  const readIncomingState = createStateReader(plan.table, incomingRow);
  const compareField = (field, column) => ({
    field,
    column,
    local: readLocalState(field, column),
    incoming: readIncomingState(field, column),
    choice: choices?.get(field) ?? LOCAL,
  });

  const cells = mappings.map(mapping =>
    resolveCell(compareField(mapping.id, mapping.merged), mapping, registry),
  );
  if (localRow.review === null && hasSameRowFields(localRow, incomingRow)) {
    return cells;
  }
  const review = resolveReview(compareField(REVIEW_FIELD), cells);
  return [
    resolveExistence(compareField(EXISTS_FIELD), [...cells, review]),
    ...cells,
    review,
    resolveMark(compareField(GONE_FROM_DESIGN_FIELD)),
  ];
};

const changesValue = ({ value, local }) => value !== local.value;

/** Returns `baseRow` with `outcomes`, and the records that must be stored. */
const applyOutcomes = (table, baseRow, unseenChanges, outcomes) => {
  const values = [...baseRow.values];
  const photos = [...baseRow.photos];
  const translatedChanges = new Map();
  const decisions = [];
  let row = { ...baseRow, values, photos };

  outcomes.forEach(outcome => {
    const { field, column, incoming, value, rejectedValue } = outcome;
    if (column) {
      assignSlot(values, column, value);
    } else if (changesValue(outcome)) {
      row = setFieldValue(table, row, field, value);
    }
    outcome.newPhotos?.forEach(photo =>
      photos.push({ ...photo, rowId: row.id }),
    );
    incoming.changes.forEach(change =>
      translatedChanges.set(change.id, change),
    );
    if (rejectedValue !== undefined) {
      decisions.push({ field, oldValue: rejectedValue, newValue: value });
    }
  });
  return {
    row,
    newPhotos: photos.slice(baseRow.photos.length),
    newChanges: unseenChanges.map(
      change => translatedChanges.get(change.id) ?? change,
    ),
    decisions,
    outcomes,
  };
};

const addRow = ({ plan, registry }, row) => {
  const readState = createStateReader(plan.table, row);
  const outcomes = [...new Set(row.photos.map(photo => photo.columnId))]
    .map(columnId => plan.mappings.find(({ id }) => id === columnId))
    .filter(mapping => mapping.merged)
    .map(mapping => {
      const { id: field, merged: column } = mapping;
      const incoming = readState(field, column);
      const comparison = { field, column, local: EMPTY_STATE, incoming };
      return resolveCell(comparison, mapping, registry);
    });
  return applyOutcomes(
    plan.table,
    { ...row, photos: [] },
    row.changes,
    outcomes,
  );
};

/**
 * Merges a hand-over's row into `storedRow`, which is undefined for a new row.
 * `choices` maps a conflicting field to a side. Returns null when nothing
 * changes, or `{ storedRow, row, newChanges, newPhotos, decisions, outcomes }`.
 */
export const mergeRow = (context, storedRow, handOverRow, choices) => {
  const { plan } = context;
  const incomingRow = alignIncomingRow(plan, handOverRow);
  if (storedRow === undefined) {
    return { storedRow: null, ...addRow(context, incomingRow) };
  }
  const localRow = alignLocalRow(plan, storedRow);
  const unseenChanges = getUnseenChanges(incomingRow.changes, localRow.changes);
  const rows = { localRow, incomingRow, unseenChanges };
  const mappings = findAffectedMappings(plan, rows);
  if (
    unseenChanges.length + mappings.length === 0 &&
    hasSameRowFields(localRow, incomingRow)
  ) {
    return null;
  }

  const outcomes = resolveFields(context, rows, mappings, choices);
  const result = applyOutcomes(plan.table, localRow, unseenChanges, outcomes);
  const recordCount =
    unseenChanges.length + result.newPhotos.length + result.decisions.length;
  return recordCount > 0 || outcomes.some(changesValue)
    ? { storedRow, ...result }
    : null;
};

/** The preview's items for a result of `mergeRow`. */
export const listRowItems = ({ storedRow, row, outcomes }) => {
  if (storedRow === null) {
    return row.isDeleted ? [] : [ADDED_ROW_ITEM];
  }
  const isVisible = outcome =>
    outcome.isConflict ||
    (changesValue(outcome) &&
      (!row.isDeleted || outcome.field === EXISTS_FIELD));
  return outcomes
    .filter(isVisible)
    .map(outcome =>
      outcome.isConflict
        ? createFieldItem('conflict', { ...outcome, ...outcome.previewStates })
        : createFieldItem('changed', outcome, outcome.value),
    );
};

/**
 * Whether `row` has an edit in `column` that `otherRow`, if any, lacks. A value
 * that a row was added with has no change of its own, so the addition counts.
 */
export const hasUnseenCellEdit = (row, otherRow, column) => {
  const hasUnseenEdit = field =>
    hasEdit(
      getUnseenChanges(
        row.changes.filter(change => change.field === field),
        otherRow?.changes ?? [],
      ),
    );
  const hasValue = !row.isDeleted && getCellValue(row, column) !== '';
  return hasUnseenEdit(column.id) || (hasValue && hasUnseenEdit(EXISTS_FIELD));
};
