import { hasRange } from '../Cells';
import { createColumn } from '../Columns';
import { convertValue } from '../DateConversion';
import { createColumnNames } from './ColumnNames';
import {
  applyNumberStatistics,
  findFreeName,
  hasSource,
} from './ImportColumns';
import {
  addNumberValue,
  createNumberStatistics,
  getDecimalMark,
} from './NumberStatistics';

const MAX_CACHED_VALUES_PER_COLUMN = 500;

const needsConversion = column =>
  hasSource(column) &&
  (column.type === 'number' || (column.type === 'date' && column.dateOrder));

/** Readings repeat, so a cached value is neither converted nor counted again. */
const createValueConverter = (column, statistics) => {
  const storedValues = new Map();
  return value => {
    let storedValue = storedValues.get(value);
    if (storedValue === undefined) {
      storedValue = convertValue(column, value);
      if (column.type === 'number') {
        addNumberValue(statistics, value);
      }
      if (storedValues.size < MAX_CACHED_VALUES_PER_COLUMN) {
        storedValues.set(value, storedValue);
      }
    }
    return storedValue;
  };
};

/**
 * Converts records to the values of import `columns`, and gathers what only the
 * whole file shows. The preview saw `sourceColumnCount` of the file's columns.
 */
export const createRowConverter = (columns, sourceColumnCount) => {
  const sourceIndexes = columns.map(column => column.sourceIndex);
  const hasFileOrder =
    columns.length === sourceColumnCount &&
    sourceIndexes.every((sourceIndex, slot) => sourceIndex === slot);
  const convertedSlots = [...columns.keys()].filter(slot =>
    needsConversion(columns[slot]),
  );
  const statisticsBySlot = columns.map(createNumberStatistics);
  const convertersBySlot = columns.map((column, slot) =>
    createValueConverter(column, statisticsBySlot[slot]),
  );

  const arrangeFields = (fields, fieldCount) =>
    hasFileOrder
      ? fields.slice(0, fieldCount)
      : sourceIndexes
          .map(sourceIndex => fields[sourceIndex] ?? '')
          .concat(fields.slice(sourceColumnCount, fieldCount));

  // For the number columns that have no mark of their own.
  const getSharedDecimalMark = () => {
    const marks = new Set(statisticsBySlot.map(getDecimalMark).filter(Boolean));
    return marks.size === 1 ? [...marks][0] : null;
  };

  const getRevisedColumns = () => {
    const sharedMark = getSharedDecimalMark();
    return columns.map((column, slot) =>
      column.type === 'number'
        ? applyNumberStatistics(
            { ...column, decimalMark: sharedMark ?? column.decimalMark },
            statisticsBySlot[slot],
          )
        : column,
    );
  };

  return {
    /** Returns a row's `values` from the first `fieldCount` of its `fields`. */
    convertFields: (fields, fieldCount) => {
      const values = arrangeFields(fields, fieldCount);
      for (let index = 0; index < convertedSlots.length; index++) {
        const slot = convertedSlots[index];
        if (values[slot]) {
          values[slot] = convertersBySlot[slot](values[slot]);
        }
      }
      return values;
    },

    /** `columns` with the types and decimal marks that suit every row so far. */
    getRevisedColumns,

    /** Whether the revised columns would store or count some value differently. */
    hasStaleRows: () =>
      getRevisedColumns().some((revisedColumn, slot) => {
        const { commaCount, invalidCount } = statisticsBySlot[slot];
        return (
          revisedColumn.type !== columns[slot].type &&
          (commaCount > 0 || invalidCount > 0 || hasRange(columns[slot]))
        );
      }),
  };
};

/** The unnamed columns whose first value came after the preview's rows. */
export const createLateColumns = (columns, sourceColumnCount, headerFields) => {
  const allColumns = [...columns];
  createColumnNames(headerFields)
    .slice(sourceColumnCount)
    .forEach(name =>
      allColumns.push(createColumn({ name: findFreeName(name, allColumns) })),
    );
  return allColumns.slice(columns.length);
};
