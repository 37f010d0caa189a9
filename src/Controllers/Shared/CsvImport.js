import { AppError, throwIfCancelled } from '../../Core/AppError';
import { requireValidColumns } from '../../Core/ColumnValidation';
import {
  MAX_REPORT_NAME_LENGTH,
  MAX_TABLE_NAME_LENGTH,
} from '../../Core/Limits';
import { requireName, requireTableCapacity } from '../../Core/Reports';
import { splitProgress } from './ProgressTracker';
import { discardUnfinishedTables, loadUnfinishedTable } from './CsvLoading';
import { rememberSourceColumns } from './RememberedColumns';
import { prepareReport, saveReportWithTables } from './ReportCreation';

/** Runs `work` for each source. An AppError gains `details.tableIndex`. */
const forEachSource = async (sources, work) => {
  for (const [tableIndex, source] of sources.entries()) {
    try {
      await work(source, tableIndex);
    } catch (error) {
      throw error instanceof AppError
        ? new AppError(error.kind, { ...error.details, tableIndex }, error)
        : error;
    }
  }
};

/** Throws unless `fileCount` more tables fit the report, or a new one. */
export const requireCapacity = async (storage, { reportId, fileCount }) => {
  const report = reportId ? await storage.loadReport(reportId) : null;
  requireTableCapacity((report?.tables.length ?? 0) + fileCount);
};

const requireValidRequest = async (
  storage,
  { reportId, reportName, sources },
) => {
  await requireCapacity(storage, { reportId, fileCount: sources.length });
  if (!reportId) {
    requireName(reportName, MAX_REPORT_NAME_LENGTH);
  }
  await forEachSource(sources, source => {
    if (source.error) {
      throw source.error;
    }
    requireName(source.tableName, MAX_TABLE_NAME_LENGTH);
    requireValidColumns(source.columns);
  });
};

const loadTargetReport = (storage, { reportId, reportName }, [firstTable]) =>
  reportId
    ? storage.loadReport(reportId)
    : prepareReport(storage, {
        name: reportName,
        source: 'imported',
        sourceFileName: firstTable.sourceFileName,
        delimiter: firstTable.delimiter,
        encoding: firstTable.encoding,
      });

const revealTables = (storage, request, tables) =>
  storage.runTransaction(async transaction => {
    const report = await saveReportWithTables(
      transaction,
      await loadTargetReport(storage, request, tables),
      tables,
    );
    request.sources.forEach(source =>
      rememberSourceColumns(transaction, source),
    );
    await request.beforeCommit?.(transaction, report);
    return report;
  });

/**
 * Stores `request.sources` page by page, then reveals them in one transaction,
 * to which `request.beforeCommit(transaction, report)` may add. Resolves the
 * report.
 */
export const importSources = async (storage, request, task) => {
  await requireValidRequest(storage, request);
  const { sources } = request;
  const tasks = splitProgress(task, sources.length);
  const tables = [];
  try {
    await forEachSource(sources, async (source, index) => {
      tables.push(await loadUnfinishedTable(storage, source, tasks[index]));
    });
    throwIfCancelled(task.signal);
    return await revealTables(storage, request, tables);
  } catch (error) {
    await discardUnfinishedTables(storage, tables);
    throw error;
  }
};
