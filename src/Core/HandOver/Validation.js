import { AppError } from '../AppError';
import { decodeUtf8 } from '../Bytes';
import { COLUMN_TYPES } from '../Columns';
import { findColumnErrors } from '../ColumnValidation';
import { ROW_FIELDS } from '../Fields';
import { MAX_COLUMNS_PER_TABLE, MAX_TABLES_PER_REPORT } from '../Limits';
import { toComparisonKey } from '../Text';
import { CONTENTS, FORMAT_VERSION } from './Format';
import {
  allowListOf,
  allowNull,
  allowOnly,
  allowRecord,
  isBoolean,
  isCount,
  isFileName,
  isId,
  isName,
  isString,
  isTimestamp,
  requireValid,
} from './Schema';

/** Of the manifest, and of one row with its history. */
export const MAX_JSON_BYTES = 32 * 1024 * 1024;

const SOURCE_SCHEMA = {
  sourceFileName: allowNull(isString),
  delimiter: allowOnly([',', ';', '\t']),
  encoding: allowOnly(['utf8', 'latin1']),
};

const validateColumn = allowRecord('column', {
  id: isId,
  name: isName,
  type: allowOnly(COLUMN_TYPES),
  required: isBoolean,
  hierarchyLevel: allowNull(isCount),
  choices: allowListOf(isString),
  decimalMark: allowOnly(['.', ',']),
  unit: isString,
  rangeMin: allowNull(Number.isFinite),
  rangeMax: allowNull(Number.isFinite),
  isLocked: isBoolean,
  allowsNotApplicable: isBoolean,
  revisionIds: allowListOf(isId),
});

const validateTable = allowRecord('table', {
  id: isId,
  name: isName,
  exportFileName: isFileName,
  ...SOURCE_SCHEMA,
  columns: allowListOf(validateColumn),
  deletedColumns: allowListOf(validateColumn),
  recordCount: isCount,
  rowCount: isCount,
  addedRowCount: isCount,
  changeCount: isCount,
  photoCount: isCount,
  csvBytes: isCount,
  csvCrc32: Number.isInteger,
});

const PART_SCHEMA = {
  id: isId,
  number: isCount,
  name: isString,
  crew: isString,
  createdAt: isTimestamp,
};

const validateManifest = allowRecord('manifest', {
  formatVersion: allowOnly([FORMAT_VERSION]),
  ...PART_SCHEMA,
  content: allowOnly(CONTENTS),
  isWholeReport: isBoolean,
  hierarchyValues: allowListOf(isString),
  earlierParts: allowListOf(
    allowRecord('part', { ...PART_SCHEMA, isDesignOnly: isBoolean }),
  ),
  supersededIds: allowListOf(isId),
  report: allowRecord('report', {
    id: isId,
    name: isName,
    source: allowOnly(['imported', 'new']),
    ...SOURCE_SCHEMA,
    createdAt: isTimestamp,
  }),
  tables: allowListOf(validateTable),
});

const validatePhoto = allowRecord('photo', {
  id: isId,
  columnId: isId,
  fileName: isFileName,
  source: isId,
  takenAt: isTimestamp,
  widthPx: isCount,
  heightPx: isCount,
  sizeBytes: isCount,
  crc32: Number.isInteger,
  removedAt: allowNull(isTimestamp),
});

const validateChange = allowRecord('change', {
  id: isId,
  oldValue: isString,
  newValue: isString,
  kind: isId,
  crew: isString,
  createdAt: isTimestamp,
  isMerged: isBoolean,
});

const validateRow = allowRecord('row', {
  id: isId,
  order: isCount,
  values: allowListOf(isString),
  review: allowNull(
    allowRecord('review', {
      status: allowOnly(['approved', 'redo']),
      note: isString,
    }),
  ),
  isDeleted: isBoolean,
  isGoneFromDesign: isBoolean,
  createdAt: isTimestamp,
  updatedAt: isTimestamp,
  photos: allowListOf(validatePhoto),
  changes: allowListOf(validateChange),
});

const parseJson = (binary, member) => {
  try {
    return JSON.parse(decodeUtf8(binary));
  } catch (error) {
    throw new AppError('handOverInvalid', { member }, error);
  }
};

const hasUniqueIds = records =>
  records.length < 2 ||
  new Set(records.map(record => record.id)).size === records.length;

const hasValidLength = (records, limit) =>
  records.length > 0 && records.length <= limit;

/** Throws kind `handOverTooNew`, `handOverInvalid` or `handOverUnsafe`. */
export const parseManifest = binary => {
  const manifest = parseJson(binary, 'manifest');
  if (
    isCount(manifest?.formatVersion) &&
    manifest.formatVersion > FORMAT_VERSION
  ) {
    throw new AppError('handOverTooNew');
  }
  validateManifest(manifest);
  const { tables } = manifest;
  requireValid(
    hasValidLength(tables, MAX_TABLES_PER_REPORT) && hasUniqueIds(tables),
    'manifest.tables',
  );
  for (const { columns, deletedColumns } of tables) {
    requireValid(
      hasValidLength(columns, MAX_COLUMNS_PER_TABLE) &&
        hasUniqueIds([...columns, ...deletedColumns]) &&
        findColumnErrors(columns).size === 0,
      'table.columns',
    );
  }
  return manifest;
};

/** Returns a function that parses and validates each line of a table in turn. */
export const createRowParser = ({ columns, deletedColumns }) => {
  const columnIds = [...columns, ...deletedColumns].map(column => column.id);
  const fields = new Set([...columnIds, ...ROW_FIELDS]);
  const photoIds = new Set();
  const photoNameKeys = new Set();
  let previousRow = { order: -1 };

  const requireNewPhoto = ({ id, columnId, fileName }) => {
    const nameKey = toComparisonKey(fileName);
    requireValid(columnIds.includes(columnId), 'photo.columnId');
    requireValid(!photoIds.has(id), 'photo.id');
    requireValid(!photoNameKeys.has(nameKey), 'photo.fileName');
    photoIds.add(id);
    photoNameKeys.add(nameKey);
  };

  return line => {
    const row = parseJson(line, 'row');
    validateRow(row);
    requireValid(
      row.order > previousRow.order ||
        (row.order === previousRow.order && row.id > previousRow.id),
      'row.order',
    );
    requireValid(row.values.length === columns.length, 'row.values');
    requireValid(
      hasUniqueIds(row.changes) &&
        row.changes.every(change => fields.has(change.field)),
      'row.changes',
    );
    row.photos.forEach(requireNewPhoto);
    previousRow = row;
    return row;
  };
};
