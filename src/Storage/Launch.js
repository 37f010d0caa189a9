import { ignoreStorageFull } from '../Core/AppError';
import {
  REPORTS_DIRECTORY,
  TEMP_DIRECTORY,
  TRASH_DIRECTORY,
} from '../Core/Paths';
import { DELETE_STAGED_PAYLOADS } from './StatementBatch';
import { DELETE_PREVIEWS } from './Stores/PreviewStore';

const revertInterruptedWork = async ({
  database,
  journal,
  fileStore,
  reserve,
}) => {
  await reserve.runWithReserve(journal.completeRollback);
  await fileStore.removePath(TEMP_DIRECTORY);
  for (const path of [REPORTS_DIRECTORY, TEMP_DIRECTORY, TRASH_DIRECTORY]) {
    await fileStore.makeDirectory(path);
  }
  await database.batch([DELETE_STAGED_PAYLOADS, ...DELETE_PREVIEWS]);
};

/** Resolves on a full disk too, so that reports stay readable. */
export const recoverAtLaunch = context =>
  revertInterruptedWork(context).catch(ignoreStorageFull);
