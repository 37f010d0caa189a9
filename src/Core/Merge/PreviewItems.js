import { getColumnDefinition } from '../Columns';
import {
  EXISTS_FIELD,
  FLAG_SET,
  GONE_FROM_DESIGN_FIELD,
  REVIEW_FIELD,
} from '../Fields';

// An item is one entry of a preview's 'added', 'changed' or 'conflict' list.

/** The row id under which the conflicts of a table's columns are stored. */
export const COLUMNS_ROW_ID = '';

export const ADDED_ROW_ITEM = {
  list: 'added',
  type: 'row',
  field: EXISTS_FIELD,
  columnName: null,
  local: null,
  incoming: null,
};

const TYPES_BY_FIELD = new Map([
  [EXISTS_FIELD, 'deletion'],
  [REVIEW_FIELD, 'review'],
  [GONE_FROM_DESIGN_FIELD, 'gone'],
]);

/** The change that entered `value`, rather than one that only confirmed it. */
const findAuthoringChange = (changes, value) =>
  changes.findLast(
    ({ kind, newValue }) =>
      newValue === value && kind !== 'merged' && kind !== 'kept',
  ) ?? changes[changes.length - 1];

const describeState = (field, value, changes) => {
  const change =
    changes.length > 0 ? findAuthoringChange(changes, value) : null;
  const existence = value === FLAG_SET ? 'kept' : 'deleted';
  return {
    value: field === EXISTS_FIELD ? existence : value,
    crew: change?.crew ?? null,
    createdAt: change?.createdAt ?? null,
  };
};

/** `local` and `incoming` are field states. Only a cell has a `column`. */
export const createFieldItem = (
  list,
  { field, column, local, incoming },
  newValue = incoming.value,
) => {
  const cellType = column?.type === 'photo' ? 'photos' : 'cell';
  return {
    list,
    type: column ? cellType : TYPES_BY_FIELD.get(field),
    field,
    columnName: column?.name ?? null,
    local: describeState(field, local.value, local.changes),
    incoming: describeState(field, newValue, incoming.changes),
  };
};

const describeColumn = column => ({
  value: column ? getColumnDefinition(column) : null,
  crew: null,
  createdAt: null,
});

export const createColumnConflictItem = ({ id, local, incoming }) => ({
  list: 'conflict',
  type: 'column',
  field: id,
  columnName: (local ?? incoming).name,
  local: describeColumn(local),
  incoming: describeColumn(incoming),
});

export const createPreviewCounts = () => ({
  addedRows: 0,
  changedRows: 0,
  changedCells: 0,
  deletedRows: 0,
  goneRows: 0,
  addedPhotos: 0,
  renamedPhotos: 0,
  restoredPhotos: 0,
  matchedRows: 0,
  conflicts: 0,
});

/** Adds the `items` of one row to `counts`. */
export const countRowItems = (counts, items) => {
  let isRowChanged = false;
  for (const { list, type, columnName, incoming } of items) {
    if (list === 'added') {
      counts.addedRows++;
    } else if (list === 'conflict') {
      counts.conflicts++;
    } else if (type === 'deletion' && incoming.value === 'deleted') {
      counts.deletedRows++;
    } else if (type === 'gone' && incoming.value === FLAG_SET) {
      counts.goneRows++;
    } else {
      isRowChanged = true;
      counts.changedCells += columnName === null ? 0 : 1;
    }
  }
  counts.changedRows += isRowChanged ? 1 : 0;
};
