import { AppError } from '../Core/AppError';
import { ZIP_SUFFIXES } from '../Core/ExportOptions';
import {
  findPhotoOwner,
  getMimeType,
  isSamePath,
  isWithinDirectory,
  sortEntries,
} from '../Core/FileEntries';
import { ROOT_PATH } from '../Core/Hierarchy';
import { getParentPath, REPORTS_DIRECTORY } from '../Core/Paths';
import { sumBy } from '../Core/Sums';
import { toComparisonKey } from '../Core/Text';
import { expandEntries, listEntries, toZipEntry } from './Shared/Directories';
import { saveOutputFiles } from './Output/OutputFiles';
import { getRecordedChecksum } from './Output/PhotoEntries';
import { writeZip } from './Output/ZipWriter';

// Android passes every shared URI in one intent, whose size is limited.
const MAX_SHARED_FILES = 100;

const isFile = entry => !entry.isDirectory;

/**
 * The file browser's operations. A selection is `{ directory, names }`: entries
 * of one directory within the reports directory.
 */
export const createFilesController = ({ device, storage }) => {
  const listDirectory = async directory => {
    if (!isWithinDirectory(directory, REPORTS_DIRECTORY)) {
      throw new Error(
        `directory must be within ${REPORTS_DIRECTORY}, got "${directory}"`,
      );
    }
    return sortEntries(await listEntries(storage, directory));
  };

  const loadSelectedEntries = async ({ directory, names }) => {
    const keys = new Set(names.map(name => name.normalize('NFC')));
    const entries = (await listDirectory(directory)).filter(entry =>
      keys.has(entry.name.normalize('NFC')),
    );
    if (entries.length < keys.size) {
      throw new AppError('fileMissing', { directory });
    }
    return entries;
  };

  const expandSelection = async selection =>
    expandEntries(storage, await loadSelectedEntries(selection));

  /** The photo records that `entries` may match, by comparison key of path. */
  const loadPhotoRecords = async (reports, entries) => {
    const directories = new Set(entries.map(({ path }) => getParentPath(path)));
    const photosByKey = new Map();
    for (const directory of directories) {
      const owner = findPhotoOwner(reports, directory);
      const tables = owner ? (await storage.loadReport(owner.id)).tables : [];
      for (const table of tables) {
        for (const photo of await storage.loadPhotoFiles(table, ROOT_PATH)) {
          photosByKey.set(toComparisonKey(photo.uri), photo);
        }
      }
    }
    return photosByKey;
  };

  const collectZipEntries = async (reports, selection) => {
    const entries = await expandSelection(selection);
    const photosByKey = await loadPhotoRecords(reports, entries);
    return entries.map(entry => {
      const photo = photosByKey.get(toComparisonKey(entry.path));
      return {
        ...toZipEntry(entry, selection.directory),
        crc32: getRecordedChecksum(photo, entry.size),
      };
    });
  };

  /** Throws when `selection` includes a live report's directory or photos. */
  const requireDeletable = async ({ directory, names }) => {
    const reports = await storage.listReports();
    for (const name of names) {
      const path = `${directory}/${name}`;
      const photoOwner = findPhotoOwner(reports, path);
      if (photoOwner) {
        throw new AppError('photosInUse', { reportName: photoOwner.name });
      }
      const owner = reports.find(report => isSamePath(report.directory, path));
      if (owner) {
        throw new AppError('directoryInUse', { reportName: owner.name });
      }
    }
  };

  const deleteSelection = async (selection, deletePath) => {
    await requireDeletable(selection);
    for (const { path } of await loadSelectedEntries(selection)) {
      await deletePath(path);
    }
  };

  return {
    /** Resolves sorted `{ name, path, size, modifiedAt, isDirectory }`. */
    listDirectory,

    requireDeletable,

    /** Resolves the total size of the files in `directory`, at any depth. */
    measureDirectory: async directory => {
      const children = await listEntries(storage, directory);
      const entries = await expandEntries(storage, children);
      return sumBy(entries, entry => entry.size);
    },

    /**
     * Archives `selection` as `<name>.zip` beside it, and resolves as
     * `saveOutputFiles` does, with `fileCount`.
     */
    createZip: ({ name, ...selection }, options = {}) =>
      saveOutputFiles(storage, options, async () => {
        const reports = await storage.listReports();
        // An archive inside `photos/` would be deleted with the report.
        const photoOwner = findPhotoOwner(reports, selection.directory);
        return {
          directory: photoOwner?.directory ?? selection.directory,
          name,
          suffixes: ZIP_SUFFIXES,
          writeFiles: async ({ tempPaths: [zipPath] }) => {
            const entries = await collectZipEntries(reports, selection);
            await writeZip(storage, zipPath, entries, options);
            return { fileCount: entries.filter(isFile).length };
          },
        };
      }),

    deleteEntries: async selection => {
      try {
        await storage.runTransaction(transaction =>
          deleteSelection(selection, transaction.deletePath),
        );
      } catch (error) {
        if (error.kind !== 'storageFull') {
          throw error;
        }
        // The journal needs free space, which this deletion is meant to provide.
        await storage.runWithReserve(() =>
          storage.runTransaction(() =>
            deleteSelection(selection, storage.removePath),
          ),
        );
      }
    },

    /** Opens the share sheet with the files of `selection`, at any depth. */
    shareEntries: async selection => {
      const files = (await expandSelection(selection)).filter(isFile);
      if (files.length === 0) {
        throw new AppError('nothingToShare');
      }
      if (files.length > MAX_SHARED_FILES) {
        throw new AppError('tooManySharedFiles', { limit: MAX_SHARED_FILES });
      }
      await device.shareFiles(
        files.map(file => ({
          path: storage.getAbsolutePath(file.path),
          mimeType: getMimeType(file),
        })),
      );
    },
  };
};
