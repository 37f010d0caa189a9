import { AppError } from './AppError';
import { setColumns } from './Columns';
import { removeExtension, toSafeFileName } from './FileNames';
import { createId } from './Ids';
import {
  MAX_REPORT_NAME_LENGTH,
  MAX_TABLE_NAME_LENGTH,
  MAX_TABLES_PER_REPORT,
} from './Limits';
import { RECOVERY_ARCHIVE_NAME, REPORTS_DIRECTORY } from './Paths';
import { findUniqueName, normalizeName } from './Text';
import { createTimestamp } from './Timestamps';

const DEFAULT_SOURCE = {
  sourceFileName: null,
  delimiter: ',',
  encoding: 'utf8',
};

/** Normalizes `name`, and throws kind `nameRequired` when nothing is left. */
export const requireName = (name, maxLength) => {
  const normalizedName = normalizeName(name, maxLength);
  if (normalizedName === '') {
    throw new AppError('nameRequired');
  }
  return normalizedName;
};

export const createReport = (fields, takenDirectoryNames) => {
  const name = requireName(fields.name, MAX_REPORT_NAME_LENGTH);
  const directoryName = findUniqueName(toSafeFileName(name), [
    ...takenDirectoryNames,
    RECOVERY_ARCHIVE_NAME,
  ]);
  const createdAt = createTimestamp();
  return {
    id: createId(),
    source: 'new',
    ...DEFAULT_SOURCE,
    createdAt,
    updatedAt: createdAt,
    ...fields,
    name,
    directory: `${REPORTS_DIRECTORY}/${directoryName}`,
    tables: [],
  };
};

const COPY_SUFFIX = ' (copy)';

export const getCopyName = (name, takenNames) =>
  findUniqueName(
    normalizeName(name, MAX_REPORT_NAME_LENGTH - COPY_SUFFIX.length) +
      COPY_SUFFIX,
    takenNames,
    MAX_REPORT_NAME_LENGTH,
  );

/** Returns an unfinished table: one that belongs to no report yet. */
export const createTable = ({ columns, ...fields }) =>
  setColumns(
    {
      id: createId(),
      reportId: null,
      reportDirectory: null,
      order: 0,
      exportFileName: '',
      ...DEFAULT_SOURCE,
      ...fields,
      columns: [],
      deletedColumns: [],
    },
    columns,
  );

export const requireTableCapacity = tableCount => {
  if (tableCount > MAX_TABLES_PER_REPORT) {
    throw new AppError('tooManyTables', { limit: MAX_TABLES_PER_REPORT });
  }
};

/** Returns `table` with a name and an export name unique among `otherTables`. */
export const setTableName = (table, requestedName, otherTables) => {
  const name = findUniqueName(
    requireName(requestedName, MAX_TABLE_NAME_LENGTH),
    otherTables.map(other => other.name),
    MAX_TABLE_NAME_LENGTH,
  );
  const exportBaseName = findUniqueName(
    toSafeFileName(name),
    otherTables.map(other => removeExtension(other.exportFileName)),
  );
  return { ...table, name, exportFileName: `${exportBaseName}.csv` };
};

/** Returns `report` with `newTables` after its own. */
export const appendTables = (report, newTables) => {
  requireTableCapacity(report.tables.length + newTables.length);
  const tables = [...report.tables];
  for (const table of newTables) {
    tables.push({
      ...setTableName(table, table.name, tables),
      reportId: report.id,
      reportDirectory: report.directory,
      order: Math.max(-1, ...tables.map(other => other.order)) + 1,
    });
  }
  return { ...report, tables };
};
