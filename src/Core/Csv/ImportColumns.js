import { hasRange } from '../Cells';
import { createColumn, getColumnDefinition } from '../Columns';
import { MAX_COLUMN_NAME_LENGTH } from '../Limits';
import { createBlockLimiter } from '../Scheduling';
import { sumBy } from '../Sums';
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

const CELLS_PER_BLOCK = 4000;
const CHARACTERS_PER_BLOCK = 128 * 1024;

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

const createImportColumn = (settings, filledValues, rowCount) => {
  const distinctValues = [...new Set(filledValues)];
  const type = settings.type ?? suggestType(settings.name, filledValues);
  const column = createColumn({
    ...settings,
    type,
    defaultType: type,
    fillRatio: filledValues.length / Math.max(1, rowCount),
  });
  return type === 'number'
    ? applyNumberStatistics(column, getNumberStatistics(distinctValues))
    : column;
};

/** Returns the async `buildColumn(settings)` for the sample `rows`. */
const createColumnBuilder = (rows, yieldToEventLoop) => {
  const addWork = createBlockLimiter(yieldToEventLoop);
  return async settings => {
    const filledValues = rows
      .map(fields => fields[settings.sourceIndex] ?? '')
      .filter(value => !isBlank(value));
    const characterCount = sumBy(filledValues, value => value.length);
    await addWork(
      rows.length / CELLS_PER_BLOCK + characterCount / CHARACTERS_PER_BLOCK,
    );
    return createImportColumn(settings, filledValues, rows.length);
  };
};

/** Resolves import columns with types and a hierarchy that suit the sample `rows`. */
export const suggestColumns = async (
  { columnNames, rows },
  yieldToEventLoop,
) => {
  const buildColumn = createColumnBuilder(rows, yieldToEventLoop);
  const columns = [];
  for (const [sourceIndex, name] of columnNames.entries()) {
    columns.push(await buildColumn({ name, sourceIndex }));
  }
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
      sourceIndex: previous?.sourceIndex,
      isTypeConfirmed: previous?.isTypeConfirmed,
      defaultType: previous?.type,
      ...column,
    });
  });
};

/**
 * Resolves import columns from remembered `settingsList`. A column that was left
 * out before is offered again, because no default may discard values.
 */
export const restoreColumns = async (
  settingsList,
  { columnNames, rows },
  yieldToEventLoop,
) => {
  const buildColumn = createColumnBuilder(rows, yieldToEventLoop);
  const columns = [];
  for (const settings of settingsList) {
    columns.push(
      hasSource(settings)
        ? await buildColumn(settings)
        : createColumn(settings),
    );
  }
  const restoredIndexes = new Set(columns.map(column => column.sourceIndex));
  for (const [sourceIndex, name] of columnNames.entries()) {
    if (!restoredIndexes.has(sourceIndex)) {
      const settings = { name: findFreeName(name, columns), sourceIndex };
      columns.splice(sourceIndex, 0, await buildColumn(settings));
    }
  }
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
