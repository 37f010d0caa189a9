import { getColumnDefinition } from '../Columns';
import { getCellValue } from '../Rows';

// docs/hand-over.md describes these records.

export const FORMAT_VERSION = 1;
export const MANIFEST_PATH = 'splicebook/manifest.json';
export const REMOVED_PHOTOS_PATH = 'splicebook/removed-photos';

export const NAME_SUFFIXES_BY_CONTENT = {
  everything: 'hand-over',
  changes: 'changes',
  template: 'template',
  emptyTemplate: 'template',
};
export const CONTENTS = Object.keys(NAME_SUFFIXES_BY_CONTENT);

export const isTemplateContent = content =>
  content === 'template' || content === 'emptyTemplate';

export const getRowsPath = tableIndex =>
  `splicebook/rows-${tableIndex + 1}.jsonl`;

const pickMembers = keys => source =>
  Object.fromEntries(keys.map(key => [key, source[key]]));

const SOURCE_KEYS = ['sourceFileName', 'delimiter', 'encoding'];

export const toReportRecord = pickMembers([
  'id',
  'name',
  'source',
  ...SOURCE_KEYS,
  'createdAt',
]);

const toTableFields = pickMembers([
  'id',
  'name',
  'exportFileName',
  ...SOURCE_KEYS,
]);

const toColumnRecord = column => ({
  id: column.id,
  ...getColumnDefinition(column),
  revisionIds: column.revisionIds,
});

export const toTableRecord = (table, content) => ({
  ...toTableFields(table),
  columns: table.columns.map(toColumnRecord),
  deletedColumns: isTemplateContent(content)
    ? []
    : table.deletedColumns.map(toColumnRecord),
});

/** A column's slot is its index in the record, which is how rows list values. */
export const fromTableRecord = record => {
  const columns = [...record.columns, ...record.deletedColumns].map(
    (column, index) => ({
      ...toColumnRecord(column),
      order: index,
      slot: index,
    }),
  );
  return {
    ...toTableFields(record),
    columns: columns.slice(0, record.columns.length),
    deletedColumns: columns.slice(record.columns.length),
  };
};

const toPhotoRecord = pickMembers([
  'id',
  'columnId',
  'fileName',
  'source',
  'takenAt',
  'widthPx',
  'heightPx',
  'sizeBytes',
  'crc32',
  'removedAt',
]);

const toChangeRecord = change => ({
  id: change.id,
  field: change.field,
  oldValue: change.oldValue,
  newValue: change.newValue,
  kind: change.kind,
  crew: change.crew,
  createdAt: change.createdAt,
  isMerged: Boolean(change.isMerged),
});

/** The change to store for `record`, with the members that are local to a phone. */
export const fromChangeRecord = (record, { rowId, isMerged, actionId }) => ({
  id: record.id,
  rowId,
  field: record.field,
  oldValue: record.oldValue,
  newValue: record.newValue,
  kind: record.kind,
  crew: record.crew,
  createdAt: record.createdAt,
  isMerged,
  actionId,
});

export const toRowRecord = (table, row) => ({
  id: row.id,
  order: row.order,
  values: table.columns.map(column => getCellValue(row, column)),
  review: row.review,
  isDeleted: row.isDeleted,
  isGoneFromDesign: row.isGoneFromDesign,
  createdAt: row.createdAt,
  updatedAt: row.updatedAt,
  photos: row.photos.map(toPhotoRecord),
  changes: row.changes.map(toChangeRecord),
});

/** The columns whose values a template's rows keep. */
export const getTemplateColumns = table =>
  table.columns
    .filter(column => column.hierarchyLevel !== null || column.isLocked)
    .filter(column => column.type !== 'photo');

/** Returns a function that strips a row of `table` to what a template carries. */
export const createTemplateFilter = table => {
  const retainedSlots = new Set(
    getTemplateColumns(table).map(column => column.slot),
  );
  return row => ({
    ...row,
    values: row.values.map((value, slot) =>
      retainedSlots.has(slot) ? value : '',
    ),
    review: null,
    updatedAt: row.createdAt,
    photos: [],
    changes: [],
  });
};
