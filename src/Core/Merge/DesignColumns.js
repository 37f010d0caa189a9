import { AppError } from '../AppError';
import {
  createColumn,
  deriveColumnId,
  getColumnDefinition,
  setColumns,
} from '../Columns';
import { requireValidColumns } from '../ColumnValidation';
import { findFreeName } from '../Csv/ImportColumns';
import { toComparisonKey } from '../Text';
import { indexColumns } from './ColumnMerge';
import { canBeKeyColumn } from './RowKeys';

// A file column is a table's column with the `sourceIndex` of its field in the
// file's records. A `source` is the result of `previewCsvFile`.

const findImportColumn = (source, sourceIndex) =>
  source.columns.find(column => column.sourceIndex === sourceIndex);

/**
 * Matches the header of `source` with `table` by name, or else by the name that
 * an import gave the same header. `namedColumns` are the columns as the file's
 * author knew them. Returns the `fileColumns` and the `newFields`.
 */
export const matchFileColumns = (
  table,
  source,
  namedColumns = table.columns,
) => {
  const storedColumns = indexColumns(table);
  const idsByKey = new Map(
    [...table.columns, ...namedColumns].map(({ id, name }) => [
      toComparisonKey(name),
      id,
    ]),
  );
  const headerIds = source.columnNames.map(name =>
    idsByKey.get(toComparisonKey(name)),
  );
  const matchedIds = new Set();
  const fileColumns = [];
  const newFields = [];

  source.columnNames.forEach((name, sourceIndex) => {
    const importColumn = findImportColumn(source, sourceIndex);
    const renamedId = idsByKey.get(toComparisonKey(importColumn?.name ?? name));
    const id =
      headerIds[sourceIndex] ??
      (headerIds.includes(renamedId) ? undefined : renamedId);
    const column = matchedIds.has(id) ? undefined : storedColumns.get(id);
    matchedIds.add(id);
    if (column === undefined) {
      newFields.push({ name, sourceIndex });
    } else if (!column.isDeleted) {
      fileColumns.push({ ...column, sourceIndex });
    }
  });
  if (!fileColumns.some(canBeKeyColumn)) {
    throw new AppError('noSharedColumns', { tableName: table.name });
  }
  return { fileColumns, newFields };
};

/**
 * Returns `table` with a column for each of `newFields`, and those
 * `addedColumns` as file columns. Their ids derive from their names, so phones
 * that apply the same design add the same columns.
 */
export const addFileColumns = (table, source, newFields) => {
  const drafts = [...table.columns];
  for (const { name, sourceIndex } of newFields) {
    drafts.push({
      ...getColumnDefinition(
        createColumn(findImportColumn(source, sourceIndex)),
      ),
      id: deriveColumnId(table, name),
      name: findFreeName(name, drafts),
      required: false,
      hierarchyLevel: null,
    });
  }
  const storedCount = table.columns.length;
  const updatedTable = setColumns(table, [
    ...table.columns,
    ...requireValidColumns(drafts).slice(storedCount),
  ]);
  const addedColumns = updatedTable.columns
    .slice(storedCount)
    .map((column, index) => ({
      ...column,
      sourceIndex: newFields[index].sourceIndex,
    }));
  return { table: updatedTable, addedColumns };
};
