import { getAttachedPhotos, getCellStatus } from './Cells';
import { getCountedColumns, getHierarchyColumns } from './Columns';
import { ROOT_PATH, toPathSegment } from './Hierarchy';
import { splitPhotoNames } from './Photos';
import { getCellValue } from './Rows';
import { mapTextsInBlocks } from './Scheduling';
import { foldForSearch, isBlank } from './Text';

// What is stored beside a row so that SQL can group, count and search. All of
// it can be rebuilt from the cells. These functions run once for each imported
// cell on an interpreter, so they use indexed loops.

const MAX_CACHED_STATUSES_PER_COLUMN = 500;
// A longer substring can keep the whole text that it was cut from in memory.
const MAX_CACHED_VALUE_LENGTH = 12;
const statusCachesByColumn = new WeakMap();

/** Returns `getStatus(value, rowPhotos)`. Readings repeat, so it caches them. */
const createStatusGetter = column => {
  if (column.type === 'photo') {
    return getCellStatus.bind(null, column);
  }
  const statusesByValue = statusCachesByColumn.get(column) ?? new Map();
  statusCachesByColumn.set(column, statusesByValue);
  return value => {
    let status = statusesByValue.get(value);
    if (status === undefined) {
      status = getCellStatus(column, value);
      if (
        statusesByValue.size < MAX_CACHED_STATUSES_PER_COLUMN &&
        value.length <= MAX_CACHED_VALUE_LENGTH
      ) {
        statusesByValue.set(value, status);
      }
    }
    return status;
  };
};

/** A text cell is never invalid, so it needs no status. */
const countFilledTexts = (values, slots) => {
  let count = 0;
  for (let index = 0; index < slots.length; index++) {
    const value = values[slots[index]];
    if (value && !isBlank(value)) {
      count++;
    }
  }
  return count;
};

const countUnattachedNames = (row, column) => {
  const names = new Set(splitPhotoNames(column, getCellValue(row, column)));
  for (const photo of getAttachedPhotos(column, row.photos)) {
    names.delete(photo.fileName);
  }
  return names.size;
};

/**
 * Returns a function from a row of `table` to its totals, with two more counts:
 * `rejectedCount`, the counted cells that hold a value but are not filled, and
 * `unattachedNameCount`, the listed photo names that have no photo record.
 */
export const createRowCounter = table => {
  const countedColumns = new Set(getCountedColumns(table));
  const countedTextSlots = [...countedColumns]
    .filter(column => column.type === 'text')
    .map(column => column.slot);
  const columns = table.columns.filter(column => column.type !== 'text');
  const weights = columns.map(column => (countedColumns.has(column) ? 1 : 0));
  const statusGetters = columns.map(createStatusGetter);

  return row => {
    let filledCount = countFilledTexts(row.values, countedTextSlots);
    let invalidCount = 0;
    let outOfRangeCount = 0;
    let rejectedCount = 0;
    let unattachedNameCount = 0;
    for (let index = 0; index < columns.length; index++) {
      const column = columns[index];
      const value = row.values[column.slot];
      if (!value) {
        continue;
      }
      const status = statusGetters[index](value, row.photos);
      if (status === 'filled') {
        filledCount += weights[index];
      } else if (status === 'outOfRange') {
        filledCount += weights[index];
        outOfRangeCount++;
      } else if (status === 'invalid') {
        invalidCount++;
        rejectedCount += weights[index];
      }
      if (column.type === 'photo') {
        const nameCount = countUnattachedNames(row, column);
        unattachedNameCount += nameCount;
        if (status === 'empty' && nameCount > 0) {
          rejectedCount += weights[index];
        }
      }
    }
    return {
      rowCount: 1,
      filledCount,
      countedCount: countedColumns.size,
      invalidCount,
      outOfRangeCount,
      rejectedCount,
      unattachedNameCount,
      approvedCount: row.review?.status === 'approved' ? 1 : 0,
      redoCount: row.review?.status === 'redo' ? 1 : 0,
    };
  };
};

export const getRowTotals = (table, row) => createRowCounter(table)(row);

/** A `getRowPath` for many rows of `table`, which caches path segments. */
export const createPathBuilder = table => {
  const columns = getHierarchyColumns(table);
  const segmentsByValue = new Map();

  return row => {
    let path = ROOT_PATH;
    for (let index = 0; index < columns.length; index++) {
      const value = getCellValue(row, columns[index]);
      let segment = segmentsByValue.get(value);
      if (segment === undefined) {
        segment = toPathSegment(value);
        segmentsByValue.set(value, segment);
      }
      path += segment;
    }
    return path;
  };
};

const toSearchText = text => foldForSearch(text).replaceAll('\0', ' ');

/** Resolves the search text of each of `rows`. */
export const buildSearchTexts = (rows, yieldToEventLoop) =>
  mapTextsInBlocks(
    rows.map(row => row.values.join('\n')),
    toSearchText,
    yieldToEventLoop,
  );
