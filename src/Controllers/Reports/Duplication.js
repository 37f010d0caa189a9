import { createId } from '../../Core/Ids';
import { getPhotosDirectory } from '../../Core/Paths';
import { getCopyName } from '../../Core/Reports';
import { createProgressTracker } from '../Shared/ProgressTracker';
import { prepareReport, saveReportWithTables } from '../Shared/ReportCreation';

/** A photo that has lost its file is "File missing" in the copy too. */
const copyPhotoFile = async (storage, photo, directory) => {
  if ((await storage.statFile(photo.uri)) !== null) {
    await storage.copyFile(photo.uri, `${directory}/${photo.fileName}`);
  }
};

/**
 * Returns the `steps`, async functions that fill the unfinished `targets` and
 * `photosDirectory`, and the `photoBytes` that they write.
 */
const planCopy = async (storage, sources, targets, photosDirectory) => {
  const steps = [];
  let photoBytes = 0;
  const addCommitStep = work =>
    steps.push(() => storage.commitUnfinishedPage(work));

  for (const [index, source] of sources.entries()) {
    const target = targets[index];
    addCommitStep(writer => writer.saveTable(target));
    for (const range of await storage.loadRowOrderRanges(source)) {
      addCommitStep(writer => writer.copyRows(source, target, range));
    }
    const photos = await storage.listPhotoFiles(source);
    for (const photo of photos.filter(({ removedAt }) => removedAt === null)) {
      photoBytes += photo.sizeBytes;
      steps.push(() => copyPhotoFile(storage, photo, photosDirectory));
    }
  }
  return { steps, photoBytes };
};

const saveCopy = async (storage, transaction, source, targets) => {
  const takenNames = (await storage.listReports()).map(({ name }) => name);
  const report = await prepareReport(storage, {
    name: getCopyName(source.name, takenNames),
    source: source.source,
    sourceFileName: source.sourceFileName,
    delimiter: source.delimiter,
    encoding: source.encoding,
  });
  const copy = await saveReportWithTables(transaction, report, targets);
  source.tables.forEach((table, index) =>
    transaction.copyPhotoRecords(table, copy.tables[index]),
  );
  transaction.copyChanges(source.tables, copy.tables);
  return copy;
};

const writeCopy = async (
  { storage, transaction, tempDirectory },
  { source, targets },
  task,
) => {
  const photosDirectory = getPhotosDirectory(tempDirectory);
  const { steps, photoBytes } = await planCopy(
    storage,
    source.tables,
    targets,
    photosDirectory,
  );
  await storage.requireFreeSpace(photoBytes);
  await storage.makeDirectory(photosDirectory);

  const addProgress = createProgressTracker(task, steps.length);
  for (const runStep of steps) {
    await runStep();
    addProgress(1);
  }

  const copy = await saveCopy(storage, transaction, source, targets);
  if (photoBytes > 0) {
    transaction.moveFile(photosDirectory, getPhotosDirectory(copy.directory));
  }
  return copy;
};

const toUnfinishedCopy = table => ({
  ...table,
  id: createId(),
  reportId: null,
  reportDirectory: null,
});

/**
 * Copies rows into unfinished tables and photos into a temporary directory, and
 * resolves the new report that gets both. One transaction spans all of it, so
 * other writes wait and the copy shows a single state.
 */
export const duplicateReport = (storage, reportId, task) =>
  storage.withTempDirectory(async tempDirectory => {
    let targets = [];
    try {
      return await storage.runTransaction(async transaction => {
        const source = await storage.loadReport(reportId);
        targets = source.tables.map(toUnfinishedCopy);
        return writeCopy(
          { storage, transaction, tempDirectory },
          { source, targets },
          task,
        );
      });
    } catch (error) {
      await storage.purgeTables(targets.map(table => table.id));
      throw error;
    }
  });
