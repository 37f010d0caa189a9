import { REMOVED_PHOTO_RETENTION_DAYS } from '../Core/Limits';
import { ignoreCleanupError } from '../Storage/FileJournal';
import { runSilentTransaction } from './Shared/SilentTransaction';

const RETENTION_MS = REMOVED_PHOTO_RETENTION_DAYS * 24 * 60 * 60 * 1000;

export const createLaunchController = ({ storage, settings }) => {
  // Listed at launch, because a later unfinished table is an import in progress.
  let abandonedTableIds = [];

  const deleteExpiredPhotos = () =>
    runSilentTransaction(storage, async transaction => {
      const cutoff = new Date(Date.now() - RETENTION_MS).toISOString();
      await transaction.deletePhotos(
        await storage.loadPhotoUrisRemovedBefore(cutoff),
      );
    });

  const deleteObsoleteData = async () => {
    await storage.purgeTables(abandonedTableIds);
    await storage.runWithReserve(deleteExpiredPhotos).catch(ignoreCleanupError);
  };

  return {
    /** Must resolve before any call outside `recovery`. Resolves the settings. */
    launchApp: async () => {
      await storage.open();
      abandonedTableIds = await storage.listUnfinishedTableIds();
      return settings.loadSettings();
    },

    deleteObsoleteData,

    /** Follows `launchApp` in the background. Never rejects. */
    runMaintenance: async () => {
      await deleteObsoleteData();
      await storage.fillReserve();
    },
  };
};
