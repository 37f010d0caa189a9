import { isNotApplicable } from './Cells';
import { findColumn } from './Columns';
import { getPhotosDirectory, getTrashDirectory } from './Paths';
import { getCellValue } from './Rows';
import { createTimestamp } from './Timestamps';

const NAME_SEPARATOR = '|';

/** The file names that a photo cell lists, with or without a file. */
export const splitPhotoNames = (column, value) =>
  isNotApplicable(column, value)
    ? []
    : value
        .split(NAME_SEPARATOR)
        .map(name => name.trim())
        .filter(name => name !== '');

export const joinPhotoNames = names => names.join(NAME_SEPARATOR);

const isListedInCell = (table, row, photo) => {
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
