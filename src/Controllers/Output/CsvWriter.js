import { encodeUtf8 } from '../../Core/Bytes';
import { createCsvFormatter } from '../../Core/Csv/CsvFormatter';
import { getDefaultDelimiter } from '../../Core/ExportOptions';
import { sumBy } from '../../Core/Sums';
import { createProgressTracker } from '../Shared/ProgressTracker';
import { appendTextParts } from './TextFiles';

/**
 * Creates the CSV file at `path` with its header, and resolves its writer.
 * `columns` and `format` are those of `createCsvFormatter`.
 */
export const createCsvFile = async (storage, path, columns, format) => {
  const formatter = createCsvFormatter(columns, format);
  await storage.writeFile(path, encodeUtf8(formatter.formatHeader()));
  return {
    appendRows: valueLists =>
      appendTextParts(storage, path, formatter.formatRows(valueLists)),
    getGuardedCellCount: formatter.getGuardedCellCount,
  };
};

/**
 * Measures the CSV files of `scope`, one for each table. A null `delimiter` or
 * `decimalMark` selects each table's or column's default.
 *
 * Resolves `estimatedBytes` and `writeFiles(paths, { signal, onProgress })`,
 * which resolves `{ rowCount, guardedCellCount }`.
 */
export const planTableFiles = async (
  { storage, settings },
  { tables, path },
  { delimiter, decimalMark },
) => {
  const { lastDelimiter } = settings.getSettings();
  const sizes = [];
  for (const table of tables) {
    sizes.push(await storage.measureRows(table, path));
  }
  const rowCount = sumBy(sizes, size => size.rowCount);

  const writeFiles = async (paths, options) => {
    const addProgress = createProgressTracker(options, rowCount);
    let guardedCellCount = 0;
    for (const [index, table] of tables.entries()) {
      const file = await createCsvFile(storage, paths[index], table.columns, {
        delimiter: delimiter ?? getDefaultDelimiter(table, lastDelimiter),
        decimalMark,
      });
      await storage.forEachValuePage(table, path, async valueLists => {
        await file.appendRows(valueLists);
        addProgress(valueLists.length);
      });
      guardedCellCount += file.getGuardedCellCount();
    }
    return { rowCount, guardedCellCount };
  };

  return { estimatedBytes: sumBy(sizes, size => size.byteCount), writeFiles };
};
