import { REMOVED_PHOTO_RETENTION_DAYS } from '../Core/Limits';
import {
  REPORTS_DIRECTORY,
  TEMP_DIRECTORY,
  TRASH_DIRECTORY,
} from '../Core/Paths';
import { DELETE_STAGED_PAYLOADS } from './StatementBatch';
import { DELETE_PREVIEWS } from './Stores/PreviewStore';
import { purgeUnfinishedTables } from './TablePurge';

const MILLISECONDS_PER_DAY = 24 * 60 * 60 * 1000;

const deleteExpiredPhotos = storage =>
  storage.runTransaction(async transaction => {
    const cutoff = new Date(
      Date.now() - REMOVED_PHOTO_RETENTION_DAYS * MILLISECONDS_PER_DAY,
    );
    const uris = await storage.loadPhotoUrisRemovedBefore(cutoff.toISOString());
    await transaction.deletePhotos(uris);
  });

/** Removes whatever an interrupted operation left behind. */
export const recoverAtLaunch = async ({ database, journal, storage }) => {
  try {
    await journal.completeRollback();
    await storage.removePath(TEMP_DIRECTORY);
    for (const path of [REPORTS_DIRECTORY, TEMP_DIRECTORY, TRASH_DIRECTORY]) {
      await storage.makeDirectory(path);
    }
    await database.batch([DELETE_STAGED_PAYLOADS, ...DELETE_PREVIEWS]);
    await purgeUnfinishedTables(database);
    await deleteExpiredPhotos(storage);
  } catch (error) {
    // Reports must stay readable on a full phone. The next launch retries.
    if (error.kind !== 'storageFull') {
      throw error;
    }
  }
};
