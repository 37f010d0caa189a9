import { AppError } from '../../Core/AppError';
import { createId } from '../../Core/Ids';
import { PHOTOS_DIRECTORY_NAME } from '../../Core/Paths';
import { measureArchive } from '../../Core/Zip/ZipLimits';
import { planTableFiles } from './CsvWriter';
import { collectPhotoEntries } from './PhotoEntries';
import { scaleProgress } from '../Shared/ProgressTracker';
import { writeZip } from './ZipWriter';

const MAX_REPORTED_MISSING_NAMES = 100;
// For progress: the time to format a CSV byte, relative to zipping a photo's.
const CSV_COST = 8;

/** Resolves the ZIP entry `name` for the newly written file at `path`. */
export const createFileEntry = async (storage, name, path) => ({
  name,
  path,
  size: await storage.getFileSize(path),
  modifiedAt: Date.now(),
});

export const createPhotosEntry = () => ({
  name: `${PHOTOS_DIRECTORY_NAME}/`,
  size: 0,
  modifiedAt: Date.now(),
});

export const requirePhotoFiles = (missingNames, { allowsMissingPhotos }) => {
  if (missingNames.length > 0 && !allowsMissingPhotos) {
    throw new AppError('photosMissing', {
      missingPhotoCount: missingNames.length,
      fileNames: missingNames.slice(0, MAX_REPORTED_MISSING_NAMES),
    });
  }
};

/**
 * Writes the CSV files and `photos/` of `scope` to `zipPath`. Unless
 * `options.allowsMissingPhotos`, a photo without a file throws kind
 * `photosMissing` before anything is written.
 */
export const writeReportZip = async (
  context,
  { scope, format, zipPath, tempDirectory },
  options,
) => {
  const { storage } = context;
  const photos = await collectPhotoEntries(storage, scope, options);
  const otherEntries = [createPhotosEntry(), ...photos.entries];
  const csvNames = scope.tables.map(table => table.exportFileName);
  // `writeZip` repeats both checks once the CSV files' exact sizes are known.
  const otherBytes = measureArchive([
    ...csvNames.map(name => ({ name, size: 0 })),
    ...otherEntries,
  ]);
  const csvPlan = await planTableFiles(context, scope, format);
  // Each CSV file exists twice until the archive is complete.
  await storage.requireFreeSpace(otherBytes + 2 * csvPlan.estimatedBytes);

  requirePhotoFiles(photos.missingNames, options);

  // Zipping a CSV file takes about as long as formatting it.
  const csvCost = csvPlan.estimatedBytes * CSV_COST;
  const csvFraction = csvCost / (2 * csvCost + otherBytes);
  const csvPaths = csvNames.map(() => `${tempDirectory}/${createId()}`);
  const csvSummary = await csvPlan.writeFiles(
    csvPaths,
    scaleProgress(options, 0, csvFraction),
  );
  const csvEntries = [];
  for (const [index, name] of csvNames.entries()) {
    csvEntries.push(await createFileEntry(storage, name, csvPaths[index]));
  }
  await writeZip(
    storage,
    zipPath,
    [...csvEntries, ...otherEntries],
    scaleProgress(options, csvFraction, 1),
  );
  return {
    ...csvSummary,
    photoCount: photos.entries.length,
    missingPhotoCount: photos.missingNames.length,
  };
};
