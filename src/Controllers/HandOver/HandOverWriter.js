import { encodeUtf8 } from '../../Core/Bytes';
import { getDefaultDelimiter } from '../../Core/ExportOptions';
import {
  createTemplateFilter,
  getRowsPath,
  isTemplateContent,
  MANIFEST_PATH,
  REMOVED_PHOTOS_PATH,
  toRowRecord,
  toTableRecord,
} from '../../Core/HandOver/Format';
import { getRowSelection } from '../../Core/HandOver/Parts';
import { createId } from '../../Core/Ids';
import { isAddedRow } from '../../Core/Merge/RowKeys';
import { sumBy } from '../../Core/Sums';
import { splitIntoSlices } from '../../Core/Text';
import { createCsvFile } from '../Output/CsvWriter';
import {
  createProgressTracker,
  scaleProgress,
  splitProgress,
} from '../Shared/ProgressTracker';
import {
  createFileEntry,
  createPhotosEntry,
  requirePhotoFiles,
} from '../Output/ReportZip';
import { appendTextParts } from '../Output/TextFiles';
import { writeZip } from '../Output/ZipWriter';
import { createChecksumWriter } from '../Shared/Checksums';
import { createPhotoCollector } from './PhotoCollector';

// The share of the progress that writing the tables' files takes.
const TABLES_FRACTION = 0.7;

/** Writes the CSV and the rows of `table`, and collects its photos. */
const writeTableFiles = async ({ storage, settings }, output, table, task) => {
  const { content, format, tempDirectory } = output;
  const csvPath = `${tempDirectory}/${createId()}`;
  const rowsPath = `${tempDirectory}/${createId()}`;
  const selection = getRowSelection(output, table);
  const photos = await createPhotoCollector(storage, output, table);
  const filterRow = isTemplateContent(content)
    ? createTemplateFilter(table)
    : row => row;
  const counts = {
    recordCount: 0,
    rowCount: 0,
    addedRowCount: 0,
    changeCount: 0,
  };
  const addProgress = createProgressTracker(
    task,
    await storage.countRowHistories(table, selection),
  );
  const csvWriter = createChecksumWriter(storage);
  const rowsWriter = createChecksumWriter(storage);
  const csvFile = await createCsvFile(csvWriter, csvPath, table.columns, {
    delimiter:
      format.delimiter ??
      getDefaultDelimiter(table, settings.getSettings().lastDelimiter),
    decimalMark: format.decimalMark,
  });

  const appendPage = async storedRows => {
    const rows = storedRows.map(filterRow);
    const liveRows = rows.filter(row => !row.isDeleted);
    await csvFile.appendRows(liveRows.map(row => row.values));
    const lines = rows.map(
      row => `${JSON.stringify(toRowRecord(table, row))}\n`,
    );
    await appendTextParts(rowsWriter, rowsPath, lines.flatMap(splitIntoSlices));
    rows.forEach(photos.addRow);
    counts.recordCount += rows.length;
    counts.rowCount += liveRows.length;
    counts.addedRowCount += rows.filter(isAddedRow).length;
    counts.changeCount += sumBy(rows, row => row.changes.length);
    addProgress(rows.length);
  };
  await rowsWriter.writeFile(rowsPath, '');
  if (content !== 'emptyTemplate') {
    await storage.forEachRowHistoryPage(table, selection, appendPage);
  }

  const csvEntry = {
    ...(await createFileEntry(storage, table.exportFileName, csvPath)),
    crc32: csvWriter.getChecksum(),
  };
  const record = {
    ...toTableRecord(table, content),
    ...counts,
    photoCount: photos.entries.filter(
      ({ name }) => !name.startsWith(REMOVED_PHOTOS_PATH),
    ).length,
    csvBytes: csvEntry.size,
    csvCrc32: csvEntry.crc32,
  };
  const guardedCellCount = csvFile.getGuardedCellCount();
  const rowsCrc32 = rowsWriter.getChecksum();
  return { record, csvEntry, rowsPath, rowsCrc32, photos, guardedCellCount };
};

/**
 * Writes the ZIP of `output`, which is `{ scope, content, baseline, format,
 * manifest, zipPath, tempDirectory }`. This adds the manifest's `tables`.
 * Takes the options of `writeReportZip`, and resolves the same summary.
 */
export const writeHandOverZip = async (context, output, options) => {
  const { storage } = context;
  const { scope, manifest, zipPath, tempDirectory } = output;
  const tasks = splitProgress(
    scaleProgress(options, 0, TABLES_FRACTION),
    scope.tables.length,
  );
  const results = [];
  const rowEntries = [];
  for (const [index, table] of scope.tables.entries()) {
    const result = await writeTableFiles(context, output, table, tasks[index]);
    results.push(result);
    rowEntries.push({
      ...(await createFileEntry(storage, getRowsPath(index), result.rowsPath)),
      crc32: result.rowsCrc32,
    });
  }
  const missingNames = results.flatMap(result => result.photos.missingNames);
  requirePhotoFiles(missingNames, options);

  const tables = results.map(result => result.record);
  const manifestPath = `${tempDirectory}/${createId()}`;
  await storage.writeFile(
    manifestPath,
    encodeUtf8(JSON.stringify({ ...manifest, tables })),
  );
  const entries = [
    ...results.map(result => result.csvEntry),
    createPhotosEntry(),
    ...results.flatMap(result => result.photos.entries),
    await createFileEntry(storage, MANIFEST_PATH, manifestPath),
    ...rowEntries,
  ];
  await writeZip(
    storage,
    zipPath,
    entries,
    scaleProgress(options, TABLES_FRACTION, 1),
  );
  return {
    rowCount: sumBy(tables, table => table.rowCount),
    photoCount: sumBy(tables, table => table.photoCount),
    guardedCellCount: sumBy(results, result => result.guardedCellCount),
    missingPhotoCount: missingNames.length,
  };
};
