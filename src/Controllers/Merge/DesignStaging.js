import { AppError } from '../../Core/AppError';
import { findColumn } from '../../Core/Columns';
import { createColumnNames } from '../../Core/Csv/ColumnNames';
import { createRowConverter } from '../../Core/Csv/RowConverter';
import { getNodeLabel } from '../../Core/Labels';
import { buildKey } from '../../Core/Merge/RowKeys';
import {
  findDateOrders,
  readFileValue,
  removeNodeSpelling,
} from '../../Core/Merge/Spellings';
import { getCellValue } from '../../Core/Rows';
import { isBlank } from '../../Core/Text';
import { splitProgress } from '../Shared/ProgressTracker';
import { readCsvFile, SCAN_CHUNK_BYTES } from '../Shared/CsvReading';
import { stageTable } from './TableStaging';

// A `design` is `{ storage, staging, table, source, fileColumns, newFields,
// keyColumns, origin }`. `origin` is `{ handOver, tableIndex }` when the file
// is a hand-over's edited CSV, and otherwise null. `stageDesign` adds a preview
// `writer`.

const stageRecords = ({ writer, staging }, side, records) =>
  writer.stageRowKeys(staging, side, records);

/** Resolves the source with the column names and types that suit the whole file. */
const stageFile = async (design, spellingsById, task) => {
  const { storage, source, keyColumns, newFields } = design;
  const newColumns = source.columns.filter(column =>
    newFields.some(field => field.sourceIndex === column.sourceIndex),
  );
  const converter = createRowConverter(newColumns, source.columnNames.length);
  const hierarchyColumns = design.fileColumns.filter(({ id }) =>
    spellingsById.has(id),
  );
  const toRecord = fields => {
    hierarchyColumns.forEach(({ id, sourceIndex }) =>
      removeNodeSpelling(spellingsById.get(id), fields[sourceIndex] ?? ''),
    );
    // The converter gathers the statistics that decide a new column's type.
    converter.convertFields(fields, source.columnNames.length);
    return {
      key: buildKey(keyColumns, column => readFileValue(column, fields)),
      fields,
    };
  };
  const headerFields = await readCsvFile(
    storage,
    { ...task, path: source.file.path, options: source.options },
    fieldLists => stageRecords(design, 'file', fieldLists.map(toRecord)),
  );
  return {
    ...source,
    columnNames: createColumnNames(headerFields),
    columns: [
      ...source.columns.filter(column => !newColumns.includes(column)),
      ...converter.getRevisedColumns(),
    ],
  };
};

/** Reads the file until a date in one of the table's date columns settles its order. */
const detectDateOrders = async (
  { storage, source, fileColumns },
  { signal },
) => {
  const dateColumns = fileColumns.filter(column => column.type === 'date');
  const { file, options } = source;
  let dateOrders = null;
  if (dateColumns.length > 0) {
    await readCsvFile(
      storage,
      { path: file.path, options, signal, chunkBytes: SCAN_CHUNK_BYTES },
      (fieldLists, { stopReading }) => {
        const texts = dateColumns.flatMap(({ sourceIndex }) =>
          fieldLists.map(fields => fields[sourceIndex] ?? ''),
        );
        dateOrders ??= findDateOrders([...new Set(texts)]);
        if (dateOrders !== null) {
          stopReading();
        }
      },
    );
  }
  return dateOrders;
};

const stageExportedRows = (design, task) => {
  const { handOver, tableIndex } = design.origin;
  const columnPairs = design.fileColumns.map(({ id, sourceIndex }) => [
    sourceIndex,
    findColumn(handOver.tables[tableIndex], id),
  ]);
  const toRecord = row => {
    const fields = [];
    for (const [sourceIndex, column] of columnPairs) {
      fields[sourceIndex] = column ? getCellValue(row, column) : '';
    }
    const key = buildKey(design.keyColumns, column =>
      readFileValue(column, fields),
    );
    return { key, rowId: row.id, fields };
  };
  // A CSV reader skips a record without any value.
  const isInFile = row => !row.isDeleted && !row.values.every(isBlank);
  return handOver.forEachRowPage({ tableIndex }, task, rows =>
    stageRecords(design, 'exported', rows.filter(isInFile).map(toRecord)),
  );
};

const requireUniqueKeys = async ({ storage, staging, keyColumns }, side) => {
  const { keyCount, fieldLists } = await storage.findDuplicateKeys(
    staging,
    side,
  );
  if (keyCount > 0) {
    const columns = [...keyColumns].sort(
      (first, second) => first.order - second.order,
    );
    const keys = fieldLists.map(fields =>
      columns
        .map(column => getNodeLabel(fields[column.sourceIndex] ?? ''))
        .join(' · '),
    );
    throw new AppError('duplicateKeys', {
      side: side === 'file' ? 'file' : 'table',
      keys,
      keyCount,
    });
  }
};

/**
 * Stages and matches the records of `baseDesign`. Resolves the `source` of
 * `stageFile`, and `addSpellings(fileColumn)`, which `readFileValue` relies on.
 */
export const stageDesign = async (baseDesign, task) => {
  const { storage, staging, origin } = baseDesign;
  const [tableTask, fileTask, originTask] = splitProgress(task, origin ? 3 : 2);
  const dateOrders = await detectDateOrders(baseDesign, task);
  const writer = storage.createPreviewWriter();
  const design = {
    ...baseDesign,
    writer,
    keyColumns: baseDesign.keyColumns.map(column => ({
      ...column,
      dateOrders,
    })),
  };
  const spellingsById = await stageTable(design, tableTask);
  const source = await stageFile(design, spellingsById, fileTask);
  await writer.flushWrites();
  await requireUniqueKeys(design, 'file');
  await requireUniqueKeys(design, 'local');
  if (origin) {
    await stageExportedRows(design, originTask);
  }
  writer.matchFileRecords(staging, { hasExportedRows: origin !== null });
  await writer.flushWrites();
  const addSpellings = column => ({
    ...column,
    dateOrders,
    nodeSpellings: spellingsById.get(column.id),
  });
  return { source, addSpellings };
};
