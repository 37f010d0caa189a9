import { getAttachedPhotos, getCellStatus } from './Cells';
import { getCountedColumns } from './Columns';
import { getRowLocation } from './Labels';
import { listCellPhotos, splitPhotoNames } from './Photos';
import { getCellValue } from './Rows';

export const PROBLEM_KINDS = [
  'redo',
  'missing',
  'invalid',
  'outOfRange',
  'missingPhoto',
];

const findCellsByStatus = (columns, row, status) =>
  columns
    .map(column => ({ column, value: getCellValue(row, column) }))
    .filter(
      ({ column, value }) =>
        getCellStatus(column, value, row.photos) === status,
    );

const listsPhotoNames = ({ column, value }) =>
  column.type === 'photo' && splitPhotoNames(column, value).length > 0;

// A column keeps its attached photos after its type has changed.
const listColumnPhotos = (row, column) =>
  column.type === 'photo'
    ? listCellPhotos(row, column)
    : getAttachedPhotos(column, row.photos);

// The kinds are disjoint: a required cell that is invalid, or that lists a photo
// without a file, is not also missing.
const FINDERS_BY_KIND = {
  redo: ({ row }) =>
    row.review?.status === 'redo'
      ? [{ column: null, value: row.review.note }]
      : [],
  missing: ({ table, row }) =>
    findCellsByStatus(getCountedColumns(table), row, 'empty').filter(
      cell => !listsPhotoNames(cell),
    ),
  invalid: ({ table, row }) => findCellsByStatus(table.columns, row, 'invalid'),
  outOfRange: ({ table, row }) =>
    findCellsByStatus(table.columns, row, 'outOfRange'),
  missingPhoto: ({ table, row, lostPhotoIds }) =>
    table.columns.flatMap(column =>
      listColumnPhotos(row, column)
        .filter(photo => photo.uri === null || lostPhotoIds.has(photo.id))
        .map(photo => ({ column, value: photo.fileName })),
    ),
};

/**
 * The problems of `kind` in `row`, in column order. `lostPhotoIds` is the Set of
 * photo records whose file is gone. A problem's `value` is the cell's value, the
 * photo's name, or the Redo note, in which case its `column` is null.
 */
export const findRowProblems = (kind, { table, row, lostPhotoIds }) => {
  const location = {
    tableId: table.id,
    rowId: row.id,
    ...getRowLocation(table, row),
  };
  return FINDERS_BY_KIND[kind]({ table, row, lostPhotoIds }).map(
    (finding, indexInRow) => ({ kind, ...location, ...finding, indexInRow }),
  );
};
