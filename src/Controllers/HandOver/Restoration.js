import { AppError } from '../../Core/AppError';
import { getExportScope } from '../../Core/ExportOptions';
import {
  fromChangeRecord,
  isTemplateContent,
  toReportRecord,
} from '../../Core/HandOver/Format';
import { getCoverage, listParts } from '../../Core/HandOver/Parts';
import { requireValid } from '../../Core/HandOver/Schema';
import { createId } from '../../Core/Ids';
import { MAX_REPORT_NAME_LENGTH } from '../../Core/Limits';
import { getCopyName } from '../../Core/Reports';
import { findUniqueName, toComparisonKey } from '../../Core/Text';
import { createTimestamp } from '../../Core/Timestamps';
import { splitProgress } from '../Shared/ProgressTracker';
import { prepareReport, saveReportWithTables } from '../Shared/ReportCreation';
import { openHandOver, requireFreeTableIds } from './HandOverReader';

const getReportFields = ({ report, content }, reports, asNewJob) => {
  const takenNames = reports.map(({ name }) => name);
  const name =
    asNewJob && !isTemplateContent(content)
      ? getCopyName(report.name, takenNames)
      : findUniqueName(report.name, takenNames, MAX_REPORT_NAME_LENGTH);
  const identity = asNewJob
    ? { id: createId(), createdAt: createTimestamp() }
    : {};
  return { ...toReportRecord(report), ...identity, name };
};

/** Returns `savePage(table, rows)`. A photo without a file is only a name. */
const createPageSaver = transaction => {
  const photoNameKeys = new Set();

  const attachPhotos = row => {
    const photos = row.photos.filter(photo => photo.uri);
    for (const { fileName } of photos) {
      requireValid(
        !photoNameKeys.has(toComparisonKey(fileName)),
        'photo.fileName',
      );
      photoNameKeys.add(toComparisonKey(fileName));
    }
    return {
      ...row,
      photos: photos.map(photo => ({ ...photo, rowId: row.id })),
    };
  };

  return async (table, rows) => {
    await transaction.saveRows(table, rows.map(attachPhotos));
    await transaction.saveChanges(
      table,
      rows.flatMap(row =>
        row.changes.map(change =>
          fromChangeRecord(change, {
            rowId: row.id,
            isMerged: change.isMerged,
            actionId: null,
          }),
        ),
      ),
    );
  };
};

/** The report's later changes are those since the hand-over it started from. */
const recordOrigin = async (transaction, report, manifest) => {
  const isDesignOnly = manifest.tables.every(table => table.changeCount === 0);
  transaction.saveCheckpoint(report.id, {
    ...getCoverage(getExportScope(report, {})),
    parts: listParts(manifest, { isDesignOnly }),
  });
  await transaction.saveReceipts(report.id, [
    manifest.id,
    ...manifest.supersededIds,
  ]);
};

/** Stores the hand-over in `directory` as a new report, and resolves that. */
export const restoreHandOver = (
  storage,
  { directory, asNewJob = false, name },
  task,
) =>
  storage.runTransaction(async transaction => {
    const handOver = await openHandOver(storage, directory);
    const reports = await storage.listReports();
    const fields = getReportFields(handOver.manifest, reports, asNewJob);
    if (reports.some(({ id }) => id === fields.id)) {
      throw new AppError('reportExists');
    }
    const tables = handOver.tables.map(table =>
      asNewJob ? { ...table, id: createId() } : table,
    );
    await requireFreeTableIds(storage, tables);
    const report = await saveReportWithTables(
      transaction,
      await prepareReport(storage, { ...fields, name: name ?? fields.name }),
      tables,
    );

    const savePage = createPageSaver(transaction);
    const tasks = splitProgress(task, tables.length);
    for (const [index, table] of report.tables.entries()) {
      await handOver.forEachRowPage({ tableIndex: index }, tasks[index], rows =>
        savePage(table, rows),
      );
    }
    if (!asNewJob) {
      await recordOrigin(transaction, report, handOver.manifest);
    }
    return report;
  });
