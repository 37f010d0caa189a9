import { AppError, throwIfCancelled } from '../../Core/AppError';
import {
  fromTableRecord,
  getRowsPath,
  MANIFEST_PATH,
  REMOVED_PHOTOS_PATH,
} from '../../Core/HandOver/Format';
import { requireValid } from '../../Core/HandOver/Schema';
import {
  createRowParser,
  MAX_JSON_BYTES,
  parseManifest,
} from '../../Core/HandOver/Validation';
import { getPhotosDirectory } from '../../Core/Paths';
import { toComparisonKey } from '../../Core/Text';
import { getHistoryPageSize } from '../../Storage/Stores/RowHistoryStore';
import { listEntries } from '../Shared/Directories';

const MAX_PAGE_BYTES = 64 * 1024;

const requireFile = async (storage, directory, path) => {
  const stats = await storage.statFile(`${directory}/${path}`);
  requireValid(stats !== null && !stats.isDirectory, path);
  return stats;
};

/** Resolves a lookup by name, because iOS may list a name in another form. */
export const createFileFinder = async (storage, directory) => {
  const filesByKey = new Map(
    (await listEntries(storage, directory))
      .filter(entry => !entry.isDirectory)
      .map(file => [toComparisonKey(file.name), file]),
  );
  return name => filesByKey.get(toComparisonKey(name));
};

/** Resolves the valid hand-over that is extracted in `directory`. */
export const openHandOver = async (storage, directory) => {
  const { size } = await requireFile(storage, directory, MANIFEST_PATH);
  requireValid(size <= MAX_JSON_BYTES, MANIFEST_PATH);
  const manifest = parseManifest(
    await storage.readFile(`${directory}/${MANIFEST_PATH}`),
  );
  const tables = manifest.tables.map(fromTableRecord);
  const findPhotoFile = await createFileFinder(
    storage,
    getPhotosDirectory(directory),
  );
  const findRemovedFile = await createFileFinder(
    storage,
    `${directory}/${REMOVED_PHOTOS_PATH}`,
  );

  const locatePhoto = photo => {
    const findFile = photo.removedAt === null ? findPhotoFile : findRemovedFile;
    return { ...photo, uri: findFile(photo.fileName)?.path };
  };

  const locatePhotos = row =>
    row.photos.length === 0
      ? row
      : { ...row, photos: row.photos.map(locatePhoto) };

  /**
   * Awaits `onPage(rows)` for the validated rows of a table, or for those whose
   * index is true in `selection`. A photo has a `uri` only when the hand-over
   * carries its file.
   */
  const forEachRowPage = async (
    { tableIndex, selection },
    { signal, onProgress },
    onPage,
  ) => {
    const path = getRowsPath(tableIndex);
    const parseRow = createRowParser(tables[tableIndex]);
    const pageSize = getHistoryPageSize(tables[tableIndex]);
    let pageLines = [];
    let pageBytes = 0;
    let partialLine = '';
    let recordCount = 0;

    const flushPage = () => {
      const rows = pageLines.map(line => locatePhotos(parseRow(line)));
      pageLines = [];
      pageBytes = 0;
      return onPage(rows);
    };

    const readChunk = async (binary, fractionRead) => {
      throwIfCancelled(signal);
      const lines = binary.split('\n');
      lines[0] = partialLine + lines[0];
      partialLine = lines.pop();
      requireValid(partialLine.length <= MAX_JSON_BYTES, path);
      for (const line of lines) {
        if (selection?.[recordCount] ?? true) {
          pageLines.push(line);
          pageBytes += line.length;
        }
        recordCount++;
        if (pageLines.length === pageSize || pageBytes > MAX_PAGE_BYTES) {
          await flushPage();
        }
      }
      onProgress?.(fractionRead);
    };
    await requireFile(storage, directory, path);
    await storage.readFileInChunks(`${directory}/${path}`, readChunk);
    requireValid(
      partialLine === '' &&
        recordCount === manifest.tables[tableIndex].recordCount,
      path,
    );
    await flushPage();
    throwIfCancelled(signal);
  };

  return { manifest, tables, forEachRowPage };
};

/** Throws unless `tables`, which are new to a report, can be stored by their ids. */
export const requireFreeTableIds = async (storage, tables) => {
  const tableIds = tables.map(table => table.id);
  const storedTables = await storage.findStoredTables(tableIds);
  requireValid(
    storedTables.every(table => table.isDetached),
    'table.id',
  );
  if (storedTables.length > 0) {
    // A deletion left these behind when the phone was full.
    await storage.purgeTables(tableIds);
    if ((await storage.findStoredTables(tableIds)).length > 0) {
      throw new AppError('storageFull');
    }
  }
};
