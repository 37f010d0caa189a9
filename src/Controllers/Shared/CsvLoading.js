import { throwIfCancelled } from '../../Core/AppError';
import { requireValidColumns } from '../../Core/ColumnValidation';
import {
  appendLateColumns,
  createRowConverter,
} from '../../Core/Csv/RowConverter';
import { createIdSequence } from '../../Core/Ids';
import { createTable } from '../../Core/Reports';
import { createRow, ROW_ORDER_GAP } from '../../Core/Rows';
import { createTimestamp } from '../../Core/Timestamps';
import { ignoreCleanupError } from '../../Storage/FileJournal';
import { getPageSize } from '../../Storage/Stores/RowStore';
import { readCsvFile } from './CsvReading';

const runSilentTransaction = (storage, work) =>
  storage.runTransaction(transaction => {
    transaction.setCommitEvent(null);
    return work(transaction);
  });

/** Never rejects: the next launch deletes any unfinished table that is left. */
export const discardUnfinishedTables = (storage, tables) =>
  runSilentTransaction(storage, transaction =>
    tables.forEach(table => transaction.deleteTable(table.id)),
  ).catch(ignoreCleanupError);

/** Commits the file's rows to `table` page by page. Resolves the header's fields. */
const loadRows = (storage, table, converter, readingParameters) => {
  const createRowId = createIdSequence();
  const createdAt = createTimestamp();
  const pageSize = getPageSize(table);
  let rowCount = 0;

  const saveBatch = async (batch, { headerFields }) => {
    for (let start = 0; start < batch.length; start += pageSize) {
      throwIfCancelled(readingParameters.signal);
      const rows = batch.slice(start, start + pageSize).map(fields =>
        createRow({
          id: createRowId(),
          order: ++rowCount * ROW_ORDER_GAP,
          values: converter.convertFields(fields, headerFields.length),
          createdAt,
        }),
      );
      await runSilentTransaction(storage, transaction =>
        transaction.saveRows(table, rows),
      );
    }
  };
  return readCsvFile(storage, readingParameters, saveBatch);
};

/**
 * Loads `source`, a `{ file: { path, name }, options, tableName, columnNames,
 * columns }` as a preview has them, and resolves the unfinished table. The caller
 * reveals or discards it. `task` is `{ signal, onProgress, limits }`.
 *
 * The file is read a second time only when a late value turns a preselected
 * number column into text, and rows were already stored as numbers.
 */
export const loadUnfinishedTable = async (storage, source, task = {}) => {
  const { file, options, tableName, columnNames } = source;
  const columns = requireValidColumns(source.columns);
  const converter = createRowConverter(columns, columnNames.length);
  const table = createTable({
    name: tableName,
    sourceFileName: file.name,
    delimiter: options.delimiter,
    encoding: options.encoding,
    columns,
  });

  try {
    await runSilentTransaction(storage, transaction =>
      transaction.saveTable(table),
    );
    const headerFields = await loadRows(storage, table, converter, {
      ...task,
      path: file.path,
      options,
    });
    if (!converter.hasStaleRows()) {
      const finalColumns = appendLateColumns(
        converter.getRevisedColumns(),
        columnNames.length,
        headerFields,
      );
      return createTable({
        ...table,
        columns: requireValidColumns(finalColumns),
      });
    }
  } catch (error) {
    await discardUnfinishedTables(storage, [table]);
    throw error;
  }

  await discardUnfinishedTables(storage, [table]);
  const revisedSource = { ...source, columns: converter.getRevisedColumns() };
  return loadUnfinishedTable(storage, revisedSource, task);
};
