import { throwIfCancelled } from '../../Core/AppError';
import { getPhotoColumns } from '../../Core/Columns';
import { ROOT_PATH } from '../../Core/Hierarchy';
import { createIdSequence } from '../../Core/Ids';
import { MAX_PHOTOS_PER_CELL } from '../../Core/Limits';
import { buildPhotoNameStem } from '../../Core/PhotoNames';
import { joinPhotoNames } from '../../Core/Photos';
import { getCellValue, setCellValue } from '../../Core/Rows';
import { toComparisonKey } from '../../Core/Text';
import { createTimestamp } from '../../Core/Timestamps';
import {
  createPhotoFinder,
  createPhotoNameAllocator,
  isImageName,
  splitPhotoReferences,
} from '../../Core/Zip/ArchivePhotos';
import { createProgressTracker } from '../Shared/ProgressTracker';
import { describePhotoFile } from '../Shared/PhotoFiles';

/**
 * Reads every photo cell of `targets`. Resolves the `absentNames` that no file
 * has, the `namedFiles`, and `matchCount`, the references with one file.
 */
const collectReferences = async (storage, targets, findPhotoFiles) => {
  const absentNames = new Set();
  const namedFiles = new Set();
  let matchCount = 0;
  for (const { table, csvName } of targets) {
    await storage.forEachPhotoCell(table, ROOT_PATH, (column, value) => {
      for (const reference of splitPhotoReferences(column, value)) {
        const matches = findPhotoFiles(reference, csvName);
        matches.forEach(file => namedFiles.add(file));
        if (matches.length === 1) {
          matchCount++;
        } else if (matches.length === 0 && isImageName(reference)) {
          absentNames.add(reference);
        }
      }
    });
  }
  return { absentNames: [...absentNames], namedFiles, matchCount };
};

/**
 * Adds to `transaction` the photos among `files` that the stored rows of
 * `targets`, each `{ table, csvName }`, name. A photo belongs to one cell, so a
 * file that several cells name is copied into `tempDirectory`.
 *
 * Resolves `{ attachedCount, renamedCount, absentNames }`, and the sets
 * `namedFiles` and `attachedFiles`.
 */
export const attachArchivePhotos = async (
  { storage, transaction, tempDirectory },
  { files, targets },
  task,
) => {
  const findPhotoFiles = createPhotoFinder(files);
  const { absentNames, namedFiles, matchCount } = await collectReferences(
    storage,
    targets,
    findPhotoFiles,
  );
  const allocateName = createPhotoNameAllocator([
    ...files.map(file => file.name),
    ...absentNames,
  ]);
  const addProgress = createProgressTracker(task, matchCount);
  const createPhotoId = createIdSequence();
  const takenAt = createTimestamp();
  const descriptionsByFile = new Map();
  const counts = { attachedCount: 0, renamedCount: 0 };

  const preparePhoto = async file => {
    const id = createPhotoId();
    let uri = file.path;
    if (descriptionsByFile.has(file)) {
      uri = `${tempDirectory}/${id}`;
      await storage.requireFreeSpace(file.size);
      await storage.copyFile(file.path, uri);
    } else {
      descriptionsByFile.set(file, await describePhotoFile(storage, file.path));
    }
    addProgress(1);
    const { sizeBytes, crc32 } = descriptionsByFile.get(file);
    return {
      id,
      uri,
      sizeBytes,
      crc32,
      takenAt,
      source: 'imported',
      // The image is not decoded, so its dimensions are unknown.
      widthPx: 0,
      heightPx: 0,
      removedAt: null,
    };
  };

  /** Resolves `row` with the photos that its cell in `column` names. */
  const attachCell = async ({ table, csvName }, row, column) => {
    const photosByFile = new Map();
    const names = [];
    for (const reference of splitPhotoReferences(
      column,
      getCellValue(row, column),
    )) {
      const matches = findPhotoFiles(reference, csvName);
      if (matches.length !== 1 || photosByFile.size === MAX_PHOTOS_PER_CELL) {
        names.push(reference);
      } else if (!photosByFile.has(matches[0])) {
        const fileName = allocateName(reference, () =>
          buildPhotoNameStem(table, row, column),
        );
        const keepsName = toComparisonKey(reference).endsWith(
          toComparisonKey(fileName),
        );
        photosByFile.set(matches[0], {
          ...(await preparePhoto(matches[0])),
          rowId: row.id,
          columnId: column.id,
          fileName,
        });
        names.push(fileName);
        counts.attachedCount++;
        counts.renamedCount += keepsName ? 0 : 1;
      }
    }
    return photosByFile.size === 0
      ? row
      : {
          ...setCellValue(row, column, joinPhotoNames(names)),
          photos: [...row.photos, ...photosByFile.values()],
        };
  };

  const attachRows = async (target, columns, rows) => {
    const rowsWithPhotos = [];
    for (let row of rows) {
      for (const column of columns) {
        if (getCellValue(row, column) !== '') {
          row = await attachCell(target, row, column);
        }
      }
      if (row.photos.length > 0) {
        rowsWithPhotos.push(row);
      }
    }
    await transaction.saveRows(target.table, rowsWithPhotos);
    throwIfCancelled(task.signal);
  };

  for (const target of targets) {
    const columns = getPhotoColumns(target.table);
    if (columns.length > 0 && matchCount > 0) {
      await storage.forEachRowPage(target.table, {}, rows =>
        attachRows(target, columns, rows),
      );
    }
  }
  const attachedFiles = new Set(descriptionsByFile.keys());
  return { ...counts, absentNames, namedFiles, attachedFiles };
};
