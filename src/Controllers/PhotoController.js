import { AppError } from '../Core/AppError';
import { requireEditableColumn } from '../Core/Columns';
import { createId } from '../Core/Ids';
import { MAX_PHOTOS_PER_CELL } from '../Core/Limits';
import { buildPhotoNameStem, findFreePhotoNames } from '../Core/PhotoNames';
import {
  getPhotoCapacity,
  joinPhotoNames,
  splitPhotoNames,
} from '../Core/Photos';
import { getCellValue } from '../Core/Rows';
import { createTimestamp } from '../Core/Timestamps';
import { ignoreCleanupError } from '../Storage/FileJournal';
import { createProgressTracker } from './Shared/ProgressTracker';
import { createActionRecorder } from './Shared/ActionRecorder';
import { describePhotoFile, loadTakenPhotoNames } from './Shared/PhotoFiles';

const RESIZE_OPTIONS = { maxSide: 2048, quality: 0.8 };

const rethrowResizeError = error => {
  throw error instanceof AppError
    ? error
    : new AppError('photoUnreadable', {}, error);
};

const requirePhotoCapacity = ({ row, column }, photoCount) => {
  if (photoCount > getPhotoCapacity(row, column)) {
    throw new AppError('tooManyPhotos', { limit: MAX_PHOTOS_PER_CELL });
  }
};

/**
 * `cellIds` is `{ tableId, rowId, columnId }`. An image is a temporary file
 * from the camera or the gallery; it becomes a photo when it is kept.
 */
export const createPhotoController = ({ device, storage, settings }) => {
  const loadCell = async ({ tableId, rowId, columnId }) => {
    const table = await storage.loadTable(tableId);
    const column = requireEditableColumn(table, columnId);
    const row = await storage.loadRow(table, rowId);
    if (row.isDeleted) {
      throw new AppError('recordMissing', { rowId });
    }
    const names = splitPhotoNames(column, getCellValue(row, column));
    return { table, column, row, names };
  };

  const allocateNames = async ({ table, column, row, names }, count) => {
    const stem = buildPhotoNameStem(table, row, column);
    const takenNames = await loadTakenPhotoNames(storage, table.reportId, stem);
    return findFreePhotoNames(stem, takenNames, {
      count,
      firstSequence: names.length + 1,
    });
  };

  const saveCell = async (transaction, { table, column, row, names }, kind) => {
    const recorder = createActionRecorder(transaction, {
      reportId: table.reportId,
      kind,
      changeKind: 'typed',
      crew: settings.getSettings().crewName,
    });
    const valuesByField = { [column.id]: joinPhotoNames(names) };
    await recorder.editRows(table, [{ row, valuesByField }]);
    return recorder.actionId;
  };

  const discardImage = path =>
    device.files.remove(path).catch(ignoreCleanupError);

  /** Writes the resized image to `uri`, and resolves the file's photo fields. */
  const writePhotoFile = async (imagePath, uri) => {
    const resized = await device.images
      .resizeImage(imagePath, RESIZE_OPTIONS)
      .catch(rethrowResizeError);
    try {
      await device.files.move(resized.path, storage.getAbsolutePath(uri));
    } catch (error) {
      await discardImage(resized.path);
      throw error;
    }
    const { isCompleteJpeg, ...file } = await describePhotoFile(storage, uri);
    // On a full disk, the encoder can leave a truncated file without an error.
    if (!isCompleteJpeg) {
      throw new AppError('storageFull');
    }
    return { ...file, uri, widthPx: resized.width, heightPx: resized.height };
  };

  const attachPhotoFiles = (cellIds, files, source) =>
    storage.runTransaction(async transaction => {
      const cell = await loadCell(cellIds);
      requirePhotoCapacity(cell, files.length);
      const newNames = await allocateNames(cell, files.length);
      const newPhotos = files.map((file, index) => ({
        ...file,
        id: createId(),
        rowId: cell.row.id,
        columnId: cell.column.id,
        fileName: newNames[index],
        source,
        takenAt: createTimestamp(),
        removedAt: null,
      }));
      const row = { ...cell.row, photos: [...cell.row.photos, ...newPhotos] };
      const names = [...cell.names, ...newNames];
      await saveCell(transaction, { ...cell, row, names }, 'addPhotos');
      return newNames;
    });

  const keepImages = (cellIds, imagePaths, { source, ...task }) =>
    storage.withTempDirectory(async directory => {
      await storage.requireFreeSpace(0);
      const addProgress = createProgressTracker(task, imagePaths.length);
      const files = [];
      for (const imagePath of imagePaths) {
        const uri = `${directory}/${files.length}.jpg`;
        files.push(await writePhotoFile(imagePath, uri));
        addProgress(1);
      }
      return attachPhotoFiles(cellIds, files, source);
    });

  return {
    discardImage,

    /** Synchronous. The absolute path that `FileImage` takes. */
    getPhotoPath: photo => storage.getAbsolutePath(photo.uri),

    /** The name that the cell's next photo would get. */
    loadNextPhotoName: async cellIds => {
      const [name] = await allocateNames(await loadCell(cellIds), 1);
      return name;
    },

    /** Resolves the photo's name. After a failure the image can be kept again. */
    keepCameraImage: async (cellIds, imagePath) => {
      const [name] = await keepImages(cellIds, [imagePath], {
        source: 'camera',
      });
      await discardImage(imagePath);
      return name;
    },

    /** Opens the gallery, and resolves at most as many paths as the cell takes. */
    pickGalleryImages: async cellIds => {
      const cell = await loadCell(cellIds);
      requirePhotoCapacity(cell, 1);
      const images = await device.gallery.pickImages({
        limit: getPhotoCapacity(cell.row, cell.column),
      });
      return images.map(image => image.path);
    },

    /** Keeps every image or none, and resolves the photos' names. */
    keepGalleryImages: async (cellIds, imagePaths, task = {}) => {
      try {
        return await keepImages(cellIds, imagePaths, {
          ...task,
          source: 'gallery',
        });
      } finally {
        await Promise.all(imagePaths.map(discardImage));
      }
    },

    /** Moves the file to the trash, for undo. Resolves the action's id. */
    removePhoto: (cellIds, fileName) =>
      storage.runTransaction(async transaction => {
        const cell = await loadCell(cellIds);
        const names = cell.names.filter(name => name !== fileName);
        return saveCell(transaction, { ...cell, names }, 'removePhoto');
      }),
  };
};
