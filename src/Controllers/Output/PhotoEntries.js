import { throwIfCancelled } from '../../Core/AppError';
import { getPhotosDirectory, PHOTOS_DIRECTORY_NAME } from '../../Core/Paths';
import { splitPhotoNames } from '../../Core/Photos';
import { toComparisonKey } from '../../Core/Text';
import { listEntries } from '../Shared/Directories';

/** The recorded checksum of `photo`, unless its file's size has changed. */
export const getRecordedChecksum = (photo, fileSize) =>
  photo?.sizeBytes === fileSize ? photo.crc32 : undefined;

export const toZipEntry = (photo, file) => ({
  name: `${PHOTOS_DIRECTORY_NAME}/${photo.fileName}`,
  path: file.path,
  size: file.size,
  modifiedAt: Date.parse(photo.takenAt),
  crc32: getRecordedChecksum(photo, file.size),
});

/**
 * Resolves the ZIP `entries` of the photos attached within `scope`, and the
 * `missingNames` that its rows list without a file.
 */
export const collectPhotoEntries = async (storage, scope, { signal }) => {
  const directory = getPhotosDirectory(scope.report.directory);
  const filesByKey = new Map();
  for (const file of await listEntries(storage, directory)) {
    filesByKey.set(toComparisonKey(file.name), file);
  }

  const entries = [];
  const includedNames = new Set();
  const listedNames = new Set();
  for (const table of scope.tables) {
    await storage.forEachPhotoCell(table, scope.path, (column, value) => {
      throwIfCancelled(signal);
      splitPhotoNames(column, value).forEach(name => listedNames.add(name));
    });
    for (const photo of await storage.loadPhotoFiles(table, scope.path)) {
      const file = filesByKey.get(toComparisonKey(photo.fileName));
      listedNames.add(photo.fileName);
      if (file !== undefined) {
        entries.push(toZipEntry(photo, file));
        includedNames.add(photo.fileName);
      }
    }
  }
  includedNames.forEach(name => listedNames.delete(name));
  return { entries, missingNames: Array.from(listedNames) };
};
