import { hasRange } from '../Cells';
import { createColumn, getColumnDefinition } from '../Columns';
import { MAX_COLUMN_NAME_LENGTH } from '../Limits';
import { findUniqueName, isBlank, toComparisonKey } from '../Text';
import { suggestHierarchy } from './HierarchySuggestion';
import {
  getDecimalMark,
  getNumberStatistics,
  hasAmbiguousNumbers,
  hasMixedMarks,
} from './NumberStatistics';
import { suggestType } from './TypeSuggestion';

// An import column is a draft column with these extra keys, all absent from a
// column that the user adds:
//   sourceIndex      its index among a record's fields
//   fillRatio        the share of the sampled rows that have a value
//   defaultType      the type that the preview preselected
//   isTypeConfirmed  whether the user chose that type in an earlier import

export const hasSource = column => column.sourceIndex !== undefined;

const isTypeConfirmed = column =>
  Boolean(column.isTypeConfirmed) ||
  column.type !== column.defaultType ||
  column.unit !== '' ||
  hasRange(column);

/**
 * Returns the number `column` with the decimal mark in `statistics`, or as text
 * where a preselected number type would change or misread a value.
 */
export const applyNumberStatistics = (column, statistics) => {
  const isUnsafe =
    hasMixedMarks(statistics) ||
    (hasAmbiguousNumbers(statistics) && !isTypeConfirmed(column));
  return column.defaultType === 'number' && isUnsafe
    ? { ...column, type: 'text', defaultType: 'text' }
    : {
        ...column,
        decimalMark: getDecimalMark(statistics) ?? column.decimalMark,
      };
};

const createImportColumn = (settings, rows) => {
  const filledValues = rows
    .map(fields => fields[settings.sourceIndex] ?? '')
    .filter(value => !isBlank(value));
  const distinctValues = [...new Set(filledValues)];
  const type = settings.type ?? suggestType(settings.name, filledValues);
  const column = createColumn({
    ...settings,
    type,
    defaultType: type,
    fillRatio: filledValues.length / Math.max(1, rows.length),
  });
  return type === 'number'
    ? applyNumberStatistics(column, getNumberStatistics(distinctValues))
    : column;
};

/** Returns import columns with types and a hierarchy that suit the sample `rows`. */
export const suggestColumns = (columnNames, rows) => {
  const columns = columnNames.map((name, sourceIndex) =>
    createImportColumn({ name, sourceIndex }, rows),
  );
  const levels = suggestHierarchy(columns, rows);
  return columns.map(column =>
    levels.includes(column)
      ? { ...column, hierarchyLevel: levels.indexOf(column) }
      : column,
  );
};

/** Identifies a header, ignoring case. */
export const getHeaderKey = columnNames =>
  JSON.stringify(columnNames.map(toComparisonKey));

/** What is remembered of an import column. */
export const toColumnSettings = column => ({
  ...getColumnDefinition(column),
  columnId: column.id,
  sourceIndex: column.sourceIndex,
  isTypeConfirmed: isTypeConfirmed(column),
});

/** Returns `settingsList` with the present settings of its stored `columns`. */
export const updateColumnSettings = (settingsList, columns) => {
  const settingsByColumnId = new Map(
    settingsList.map(settings => [settings.columnId, settings]),
  );
  return columns.map(column => {
    const previous = settingsByColumnId.get(column.id);
    return toColumnSettings({
      ...previous,
      ...column,
      defaultType: previous?.type,
    });
  });
};

/**
 * Returns import columns from remembered `settingsList`. A column that was left
 * out before is offered again, because no default may discard values.
 */
export const restoreColumns = (settingsList, columnNames, rows) => {
  const columns = settingsList.map(settings =>
    hasSource(settings)
      ? createImportColumn(settings, rows)
      : createColumn(settings),
  );
  const restoredIndexes = new Set(columns.map(column => column.sourceIndex));
  columnNames.forEach((name, sourceIndex) => {
    if (!restoredIndexes.has(sourceIndex)) {
      const settings = { name: findFreeName(name, columns), sourceIndex };
      columns.splice(sourceIndex, 0, createImportColumn(settings, rows));
    }
  });
  return columns;
};

export const findFreeName = (name, columns) =>
  findUniqueName(
    name,
    columns.map(column => column.name),
    MAX_COLUMN_NAME_LENGTH,
  );

/** Returns edited `columns` for the same header read in another encoding. */
export const updateSourceNames = (columns, oldNames, newNames) =>
  columns.map(column =>
    column.name === oldNames[column.sourceIndex]
      ? { ...column, name: newNames[column.sourceIndex] }
      : column,
  );
