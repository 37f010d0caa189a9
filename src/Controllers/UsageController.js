import {
  getParentPath,
  getPhotosDirectory,
  REPORTS_DIRECTORY,
  TRASH_DIRECTORY,
} from '../Core/Paths';
import { sumBy } from '../Core/Sums';
import { expandEntries, listEntries } from './Shared/Directories';

const sumSizes = entries => sumBy(entries, entry => entry.size);

export const createUsageController = ({ storage }) => {
  const listDescendants = async directory =>
    expandEntries(storage, await listEntries(storage, directory));

  return {
    loadStorageUsage: async () => {
      const reports = await storage.listReports();
      const photoDirectories = new Set(
        reports.map(report => getPhotosDirectory(report.directory)),
      );
      const entries = await listDescendants(REPORTS_DIRECTORY);
      const photoBytes = sumSizes(
        entries.filter(({ path }) => photoDirectories.has(getParentPath(path))),
      );
      const exportBytes = sumSizes(entries) - photoBytes;
      const trashBytes = sumSizes(await listDescendants(TRASH_DIRECTORY));
      const databaseBytes = await storage.getDatabaseSize();
      return {
        databaseBytes,
        photoBytes,
        trashBytes,
        exportBytes,
        totalBytes: databaseBytes + photoBytes + trashBytes + exportBytes,
      };
    },
  };
};
