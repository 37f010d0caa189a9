import { AppError } from './AppError';
import { MAX_OUTPUT_NAME_LENGTH } from './OutputNames';
import { getScope } from './Scopes';
import { normalizeName } from './Text';

const BLANK_NAME_PART = 'blank';

/**
 * Returns what an export covers: the rows under `path` in each of `tables`.
 * Without `tableId` that is the whole report.
 */
export const getExportScope = (report, { tableId, hierarchyValues = [] }) => {
  const { tables, path } = getScope(report, { tableId, hierarchyValues });
  if (tables.length === 0) {
    throw new AppError('nothingToExport');
  }
  return {
    report,
    tables,
    hierarchyValues,
    path,
    isWholeReport:
      tables.length === report.tables.length && hierarchyValues.length === 0,
  };
};

/** A part's name includes its table and node, so it never replaces the whole. */
export const getDefaultExportName = (scope, lastName) => {
  const { report, tables, hierarchyValues } = scope;
  const parts = [
    lastName ?? report.name,
    ...(tables.length < report.tables.length ? [tables[0].name] : []),
    ...hierarchyValues.map(value => value.trim() || BLANK_NAME_PART),
  ];
  return normalizeName(parts.join('_'), MAX_OUTPUT_NAME_LENGTH);
};

export const getDefaultDelimiter = (table, lastDelimiter) =>
  table.sourceFileName === null ? lastDelimiter : table.delimiter;

export const getNumberColumns = tables =>
  tables
    .flatMap(table => table.columns)
    .filter(column => column.type === 'number');

const getCommonValue = values =>
  new Set(values).size === 1 ? values[0] : null;

/** A null member means that each table or column keeps its own. */
export const getDefaultFormat = (tables, lastDelimiter) => ({
  delimiter: getCommonValue(
    tables.map(table => getDefaultDelimiter(table, lastDelimiter)),
  ),
  decimalMark: getCommonValue(
    getNumberColumns(tables).map(column => column.decimalMark),
  ),
});

/** The output suffixes of a "CSV only" export, one for each of `tables`. */
export const getCsvSuffixes = tables =>
  tables.length === 1
    ? ['.csv']
    : tables.map(table => `_${table.exportFileName}`);

export const ZIP_SUFFIXES = ['.zip'];
