import { AppError } from '../Core/AppError';
import { getMimeType } from '../Core/FileEntries';
import {
  RECOVERY_ARCHIVE_NAME,
  REPORTS_DIRECTORY,
  TEMP_DIRECTORY,
} from '../Core/Paths';
import { expandEntries, listEntries, toZipEntry } from './Shared/Directories';
import { writeZip } from './Output/ZipWriter';

const ARCHIVE_PATH = `${REPORTS_DIRECTORY}/${RECOVERY_ARCHIVE_NAME}`;
const TEMP_PATH = `${TEMP_DIRECTORY}/${RECOVERY_ARCHIVE_NAME}`;

/** Operations that work while the database cannot be opened. */
export const createRecoveryController = ({ device, storage }) => ({
  /** Archives every photo and export, replacing the previous such archive. */
  createArchive: async options => {
    const topEntries = await listEntries(storage, REPORTS_DIRECTORY);
    const entries = await expandEntries(
      storage,
      topEntries.filter(entry => entry.path !== ARCHIVE_PATH),
    );
    const zipEntries = entries
      .filter(entry => !entry.isDirectory)
      .map(entry => toZipEntry(entry, REPORTS_DIRECTORY));
    if (zipEntries.length === 0) {
      throw new AppError('nothingToRecover');
    }
    await storage.makeDirectory(TEMP_DIRECTORY);
    try {
      await writeZip(storage, TEMP_PATH, zipEntries, options);
      await storage.removePath(ARCHIVE_PATH);
      await storage.renameFile(TEMP_PATH, ARCHIVE_PATH);
    } finally {
      await storage.removePath(TEMP_PATH);
    }
  },

  shareArchive: () =>
    device.shareFiles([
      {
        path: storage.getAbsolutePath(ARCHIVE_PATH),
        mimeType: getMimeType({ name: RECOVERY_ARCHIVE_NAME }),
      },
    ]),
});
