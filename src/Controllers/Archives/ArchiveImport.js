import { removeExtension, toSafeFileName } from '../../Core/FileNames';
import { getBaseName } from '../../Core/Paths';
import { toComparisonKey } from '../../Core/Text';
import { isPhotoFile } from '../../Core/Zip/ArchivePhotos';
import { scaleProgress } from '../Shared/ProgressTracker';
import { importSources } from '../Shared/CsvImport';
import { attachArchivePhotos } from './PhotoAttachment';

const OTHER_FILES_DIRECTORY_NAME = 'Other files';
const MAX_REPORTED_ABSENT_NAMES = 3;
// The share of the progress that storing the rows takes, beside photos.
const ROW_PROGRESS_FRACTION = 0.3;

/** Moves `files` into `directory`, under legal and distinct names. */
const keepFiles = (transaction, files, directory) => {
  const takenKeys = new Set();
  for (const file of files) {
    const baseName = getBaseName(file.name);
    const stem = toSafeFileName(removeExtension(baseName));
    const extension = baseName.slice(removeExtension(baseName).length);
    let name = stem + extension;
    for (let number = 2; takenKeys.has(toComparisonKey(name)); number++) {
      name = `${stem}_${number}${extension}`;
    }
    takenKeys.add(toComparisonKey(name));
    transaction.moveFile(file.path, `${directory}/${name}`);
  }
};

const saveArchiveFiles = async (
  context,
  { archive, sources, report },
  task,
) => {
  const csvFiles = sources.map(source =>
    archive.files.find(file => file.path === source.file.path),
  );
  const files = archive.files.filter(file => !csvFiles.includes(file));
  const targets = report.tables.map((table, index) => ({
    table,
    csvName: csvFiles[index].name,
  }));
  const { absentNames, namedFiles, attachedFiles, ...counts } =
    await attachArchivePhotos(context, { files, targets }, task);

  const keptDirectory = `${report.directory}/${OTHER_FILES_DIRECTORY_NAME}`;
  const keptFiles = files.filter(file => !attachedFiles.has(file));
  keepFiles(context.transaction, keptFiles, keptDirectory);

  const keptPhotos = keptFiles.filter(isPhotoFile);
  const skippedCount = keptPhotos.filter(file => namedFiles.has(file)).length;
  return {
    ...counts,
    absentCount: absentNames.length,
    absentNames: absentNames.slice(0, MAX_REPORTED_ABSENT_NAMES),
    unnamedCount: keptPhotos.length - skippedCount,
    skippedCount,
    otherFileCount: keptFiles.length - keptPhotos.length,
    keptDirectory: keptFiles.length > 0 ? keptDirectory : null,
  };
};

/**
 * Imports `sources`, previews of the plain `archive`'s CSV files, as the new
 * report `reportName`. Resolves `{ report, summary }`, where `summary` has:
 * - `attachedCount` photos, of which `renamedCount` got a name of the app's
 * - `absentCount` named photos without a file, and the first `absentNames`
 * - `keptDirectory`, or null: it holds the `unnamedCount` photos that no cell
 *   names, the `skippedCount` whose name is ambiguous or whose cell is full,
 *   and `otherFileCount` files of any other kind.
 */
export const importArchive = (
  storage,
  { archive, reportName, sources },
  task,
) =>
  storage.withTempDirectory(async tempDirectory => {
    const rowFraction = archive.files.some(isPhotoFile)
      ? ROW_PROGRESS_FRACTION
      : 1;
    let summary;
    const beforeCommit = async (transaction, report) => {
      summary = await saveArchiveFiles(
        { storage, transaction, tempDirectory },
        { archive, sources, report },
        scaleProgress(task, rowFraction, 1),
      );
    };
    const report = await importSources(
      storage,
      { reportName, sources, beforeCommit },
      scaleProgress(task, 0, rowFraction),
    );
    return { report, summary };
  });
