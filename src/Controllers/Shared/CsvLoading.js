import { throwIfCancelled } from '../../Core/AppError';
import { requireValidColumns } from '../../Core/ColumnValidation';
import {
  createLateColumns,
  createRowConverter,
} from '../../Core/Csv/RowConverter';
import { createIdSequence } from '../../Core/Ids';
import { createTable } from '../../Core/Reports';
import { createRow, ROW_ORDER_GAP } from '../../Core/Rows';
import { createTimestamp } from '../../Core/Timestamps';
import { getPageSize } from '../../Storage/Stores/RowStore';
import { readCsvFile } from './CsvReading';
import { runSilentTransaction } from './SilentTransaction';

/** Never rejects: the next launch deletes any unfinished table that is left. */
export const discardUnfinishedTables = (storage, tables) =>
  storage.purgeTables(tables.map(table => table.id));

const createSourceTable = ({ file, options, tableName }, columns) =>
  createTable({
    name: tableName,
    sourceFileName: file.name,
    delimiter: options.delimiter,
    encoding: options.encoding,
    columns,
  });

/** Returns `appendRows(table, fieldLists, toValues)`, which inserts them in pages. */
const createRowAppender = (insertRows, signal) => {
  const createRowId = createIdSequence();
  const createdAt = createTimestamp();
  let rowCount = 0;

  return async (table, fieldLists, toValues) => {
    const pageSize = getPageSize(table);
    for (let start = 0; start < fieldLists.length; start += pageSize) {
      throwIfCancelled(signal);
      const rows = fieldLists.slice(start, start + pageSize).map(fields =>
        createRow({
          id: createRowId(),
          order: ++rowCount * ROW_ORDER_GAP,
          values: toValues(fields),
          createdAt,
        }),
      );
      await insertRows(table, rows);
    }
  };
};

/**
 * Loads `source`, a `{ file: { path, name }, options, tableName, columnNames,
 * columns }` as a preview has them, and resolves the unfinished table. The caller
 * reveals or discards it. `task` is `{ signal, onProgress }`.
 *
 * The file is read a second time only when a late value turns a preselected
 * number column into text, and rows were already stored as numbers.
 */
export const loadUnfinishedTable = async (storage, source, task = {}) => {
  const sourceColumnCount = source.columnNames.length;
  const columns = requireValidColumns(source.columns);
  const converter = createRowConverter(columns, sourceColumnCount);
  let table = createSourceTable(source, columns);
  let lateColumns = [];

  const addLateColumns = headerFields => {
    if (headerFields.length > sourceColumnCount + lateColumns.length) {
      lateColumns = createLateColumns(columns, sourceColumnCount, headerFields);
      table = createTable({ ...table, columns: [...columns, ...lateColumns] });
    }
  };

  const toValues = fields =>
    converter.convertFields(fields, sourceColumnCount + lateColumns.length);

  const insertFileRows = insertRows => {
    const appendRows = createRowAppender(insertRows, task.signal);
    return readCsvFile(
      storage,
      { ...task, path: source.file.path, options: source.options },
      (fieldLists, { headerFields }) => {
        addLateColumns(headerFields);
        return appendRows(table, fieldLists, toValues);
      },
    );
  };

  try {
    await runSilentTransaction(storage, transaction =>
      transaction.saveTable(table),
    );
    await storage.runBulkInsert(insertFileRows);
    if (!converter.hasStaleRows()) {
      const finalColumns = [...converter.getRevisedColumns(), ...lateColumns];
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
