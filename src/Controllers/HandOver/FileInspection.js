import { getPhotosDirectory } from '../../Core/Paths';
import { sumBy } from '../../Core/Sums';
import { toComparisonKey } from '../../Core/Text';
import { isContentEntry, isCsvName } from '../../Core/Zip/ArchiveEntries';
import { listEntries } from '../Shared/Directories';
import { splitProgress } from '../Shared/ProgressTracker';
import { computeFileChecksum } from '../Shared/Checksums';

const listContentFiles = async (storage, directory) =>
  (await listEntries(storage, directory)).filter(isContentEntry);

/** Adds `crc32` to each of `files` that has the size of an exported CSV. */
const addChecksums = async (storage, files, tables, task) => {
  const tasks = splitProgress(task, files.length);
  const checkedFiles = [];
  for (const [index, file] of files.entries()) {
    const crc32 = tables.some(table => table.csvBytes === file.size)
      ? await computeFileChecksum(storage, file.path, tasks[index])
      : null;
    checkedFiles.push({ ...file, crc32 });
  }
  return checkedFiles;
};

/**
 * The CSV of each of `tables`, or undefined. A person can rename one, and Windows
 * can garble its accents, so content and elimination identify it too.
 */
const matchCsvFiles = (tables, files) => {
  const matchedFiles = tables.map(
    ({ exportFileName, csvCrc32 }) =>
      files.find(
        ({ name }) => toComparisonKey(name) === toComparisonKey(exportFileName),
      ) ?? files.find(({ crc32 }) => crc32 === csvCrc32),
  );
  const otherFiles = files.filter(
    file => isCsvName(file.name) && !matchedFiles.includes(file),
  );
  const unmatchedCount = matchedFiles.filter(file => file === undefined).length;
  return otherFiles.length === 1 && unmatchedCount === 1
    ? matchedFiles.map(file => file ?? otherFiles[0])
    : matchedFiles;
};

/** Resolves how the files in `directory` differ from those that were exported. */
export const inspectFiles = async (storage, directory, { tables }, task) => {
  const files = await addChecksums(
    storage,
    await listContentFiles(storage, directory),
    tables,
    task,
  );
  const csvFiles = matchCsvFiles(tables, files);
  const photoFiles = await listContentFiles(
    storage,
    getPhotosDirectory(directory),
  );
  const photoCount = sumBy(tables, table => table.photoCount);
  return {
    editedTables: csvFiles.flatMap((file, tableIndex) =>
      file === undefined || file.crc32 === tables[tableIndex].csvCrc32
        ? []
        : {
            tableIndex,
            tableName: tables[tableIndex].name,
            file: { storedPath: file.path, name: file.name },
          },
    ),
    addedFileNames: files
      .filter(file => !csvFiles.includes(file))
      .map(file => file.name),
    missingPhotoCount: Math.max(0, photoCount - photoFiles.length),
  };
};
