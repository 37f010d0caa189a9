import { getAttachedPhotos, isNotApplicable } from './Cells';
import { findColumn } from './Columns';
import { MAX_PHOTOS_PER_CELL } from './Limits';
import { getPhotosDirectory, getTrashDirectory } from './Paths';
import { getCellValue } from './Rows';
import { createTimestamp } from './Timestamps';

const NAME_SEPARATOR = '|';

export const splitNameList = value =>
  value
    .split(NAME_SEPARATOR)
    .map(name => name.trim())
    .filter(name => name !== '');

/** The file names that a photo cell lists, with or without a file. */
export const splitPhotoNames = (column, value) =>
  isNotApplicable(column, value) ? [] : splitNameList(value);

export const joinPhotoNames = names => names.join(NAME_SEPARATOR);

/** A cell's photos in its order. A name without a file has a null `uri`. */
export const listCellPhotos = (row, column) => {
  const photos = getAttachedPhotos(column, row.photos);
  const names = new Set(splitPhotoNames(column, getCellValue(row, column)));
  return [...names].map(
    fileName =>
      photos.find(photo => photo.fileName === fileName) ?? {
        fileName,
        uri: null,
      },
  );
};

/** The number of photos that can still be attached to a cell. */
export const getPhotoCapacity = (row, column) =>
  Math.max(
    0,
    MAX_PHOTOS_PER_CELL - getAttachedPhotos(column, row.photos).length,
  );

export const isListedInCell = (table, row, photo) => {
  const column = findColumn(table, photo.columnId);
  return (
    column !== undefined &&
    splitPhotoNames(column, getCellValue(row, column)).includes(photo.fileName)
  );
};

/**
 * Returns `row` with each photo's `uri` and `removedAt` derived from the cells:
 * a photo is attached exactly while a live row's cell lists its name.
 */
export const reconcilePhotos = (table, row) => {
  if (row.photos.length === 0) {
    return row;
  }
  const photos = row.photos.map(photo => {
    const isAttached = !row.isDeleted && isListedInCell(table, row, photo);
    const directory = isAttached
      ? getPhotosDirectory(table.reportDirectory)
      : getTrashDirectory(table.reportId);
    return {
      ...photo,
      uri: `${directory}/${photo.fileName}`,
      removedAt: isAttached ? null : (photo.removedAt ?? createTimestamp()),
    };
  });
  return { ...row, photos };
};
