import { isNumber } from './Cells';
import {
  findColumn,
  getCountedColumns,
  getHierarchyColumns,
  hasSameDefinition,
} from './Columns';
import { getDecimalMark } from './Csv/NumberStatistics';
import { convertValue } from './DateConversion';
import { REVIEW_FIELD, serializeReview } from './Fields';
import { getCellValue, setCellValue } from './Rows';

// What a change of columns means for a stored table's rows.

/** A stored `value` with the decimal mark that its column is exported with. */
export const restoreDecimalMark = (column, value) =>
  column.type === 'number' && isNumber(value)
    ? value.replace(/[.,]/, column.decimalMark)
    : value;

const convertsDates = draft =>
  draft.type === 'date' && Boolean(draft.dateOrder);

export const hasColumnChanges = ({ columns }, drafts) =>
  drafts.length !== columns.length ||
  drafts.some(
    (draft, index) =>
      draft !== columns[index] &&
      (draft.id !== columns[index].id ||
        convertsDates(draft) ||
        !hasSameDefinition(draft, columns[index])),
  );

/** The columns of `table` that `drafts` no longer has. */
export const getRemovedColumns = (table, drafts) => {
  const draftIds = new Set(drafts.map(draft => draft.id));
  return table.columns.filter(column => !draftIds.has(column.id));
};

/** The columns of `table` whose type `drafts` changes to number. */
export const getColumnsBecomingNumbers = (table, drafts) =>
  drafts
    .filter(draft => draft.type === 'number')
    .map(draft => findColumn(table, draft.id))
    .filter(column => column !== undefined && column.type !== 'number');

/** Finds the more frequent decimal mark of each of `columns`, page by page. */
export const createDecimalMarkCounter = columns => {
  const countsById = new Map(
    columns.map(column => [column.id, { commaCount: 0, dotCount: 0 }]),
  );

  return {
    addValues: (column, values) => {
      const counts = countsById.get(column.id);
      for (const value of values.filter(isNumber)) {
        counts.commaCount += value.includes(',') ? 1 : 0;
        counts.dotCount += value.includes('.') ? 1 : 0;
      }
    },

    /** A draft keeps its mark on a tie, as when no value has decimals. */
    applyDecimalMark: draft => {
      const counts = countsById.get(draft.id);
      const decimalMark = counts && getDecimalMark(counts);
      return decimalMark ? { ...draft, decimalMark } : draft;
    },
  };
};

const findConversion = (column, draft) => {
  const changesMark = (column.type === 'number') !== (draft.type === 'number');
  if (!changesMark && !convertsDates(draft)) {
    return null;
  }
  const convertCell = value =>
    convertValue(draft, restoreDecimalMark(column, value));
  return { column, changesMark, convertCell };
};

/** `{ column, changesMark, convertCell }` for each column whose values may change. */
export const getConversions = (table, drafts) => {
  const draftsById = new Map(drafts.map(draft => [draft.id, draft]));
  return table.columns
    .filter(column => draftsById.has(column.id))
    .map(column => findConversion(column, draftsById.get(column.id)))
    .filter(conversion => conversion !== null);
};

/** The edit repeats the review, because a new spelling must not clear it. */
export const createConversionEdit = (row, conversions) => {
  const valuesByField = { [REVIEW_FIELD]: serializeReview(row.review) };
  for (const { column, convertCell } of conversions) {
    valuesByField[column.id] = convertCell(getCellValue(row, column));
  }
  return { row, valuesByField };
};

export const isPhotoInColumns = (photo, columns) =>
  columns.some(column => column.id === photo.columnId);

/** Returns `row` without the values and photos of `columns`. */
export const clearColumns = (row, columns) => ({
  ...columns
    .filter(column => getCellValue(row, column) !== '')
    .reduce((clearedRow, column) => setCellValue(clearedRow, column, ''), row),
  photos: row.photos.filter(photo => !isPhotoInColumns(photo, columns)),
});

/** Everything that the index of a row depends on, besides its cells. */
const getIndexSignature = (table, columnIds) => {
  const countedColumns = new Set(getCountedColumns(table));
  const cellRules = table.columns
    .filter(column => columnIds.has(column.id))
    .sort((first, second) => first.slot - second.slot)
    .map(column => [
      column.slot,
      countedColumns.has(column),
      column.type,
      column.choices,
      column.rangeMin,
      column.rangeMax,
      column.allowsNotApplicable,
    ]);
  const hierarchySlots = getHierarchyColumns(table).map(({ slot }) => slot);
  return JSON.stringify([hierarchySlots, cellRules]);
};

/** An added column is empty, so its own rules alter no stored count. */
export const requiresIndexRebuild = (table, changedTable) => {
  const storedIds = new Set(table.columns.map(column => column.id));
  return (
    getIndexSignature(table, storedIds) !==
    getIndexSignature(changedTable, storedIds)
  );
};
