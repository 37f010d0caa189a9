import { getPhotoColumns } from '../../Core/Columns';
import { REMOVED_PHOTOS_PATH } from '../../Core/HandOver/Format';
import { getRowSelection, wasPhotoOmitted } from '../../Core/HandOver/Parts';
import { getPhotosDirectory, getTrashDirectory } from '../../Core/Paths';
import { isListedInCell, listCellPhotos } from '../../Core/Photos';
import { toZipEntry } from '../Output/PhotoEntries';
import { createFileFinder } from './HandOverReader';

/**
 * Resolves `addRow(row)`, which gathers the ZIP `entries` of the photos that
 * `output` carries for `table`, and the `missingNames` that have no file.
 */
export const createPhotoCollector = async (storage, output, table) => {
  const { path, lastKeys } = getRowSelection(output, table);
  const newPhotos = await storage.listNewPhotos(table, path, lastKeys);
  const newIds = new Set(newPhotos.map(photo => photo.id));
  const findFile = await createFileFinder(
    storage,
    getPhotosDirectory(table.reportDirectory),
  );
  const findRemovedFile = await createFileFinder(
    storage,
    getTrashDirectory(table.reportId),
  );
  const photoColumns = getPhotoColumns(table);
  const entries = [];
  const missingNames = [];

  const addLiveRow = row => {
    const photos = row.photos.filter(
      photo =>
        photo.removedAt === null &&
        (newIds.has(photo.id) || wasPhotoOmitted(output.baseline, row, photo)),
    );
    for (const photo of photos) {
      const file = findFile(photo.fileName);
      if (file === undefined) {
        missingNames.push(photo.fileName);
      } else {
        entries.push(toZipEntry(photo, file));
      }
    }
    photoColumns
      .filter(column => row.values[column.slot])
      .flatMap(column => listCellPhotos(row, column))
      .filter(photo => photo.uri === null)
      .forEach(photo => missingNames.push(photo.fileName));
  };

  // The receiver can overrule the deletion, and then needs the row's photos.
  const addDeletedRow = row => {
    for (const photo of row.photos) {
      const file = findRemovedFile(photo.fileName);
      if (file && newIds.has(photo.id) && isListedInCell(table, row, photo)) {
        entries.push({
          ...toZipEntry(photo, file),
          name: `${REMOVED_PHOTOS_PATH}/${photo.fileName}`,
        });
      }
    }
  };

  const addRow = row => (row.isDeleted ? addDeletedRow(row) : addLiveRow(row));
  return { entries, missingNames, addRow };
};
