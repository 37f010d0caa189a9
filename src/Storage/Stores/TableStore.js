import { AppError } from '../../Core/AppError';
import { getColumnDefinition } from '../../Core/Columns';
import { REPORT_KEY, TABLE_KEY } from './SqlFragments';

const SELECT_TABLES = `
  SELECT t.id, r.id AS reportId, r.directory AS reportDirectory, t.name,
    t.position AS "order", t.export_file_name AS exportFileName,
    t.source_file_name AS sourceFileName, t.delimiter, t.encoding,
    (SELECT json_group_array(json_object(
       'id', c.id, 'slot', c.slot, 'order', c.position,
       'isDeleted', c.is_deleted, 'definition', json(c.definition),
       'revisionIds', json(c.revision_ids)))
     FROM table_columns c WHERE c.table_key = t.table_key) AS columnsJson
  FROM report_tables t JOIN reports r USING (report_key)`;

const toColumn = ({ id, definition, order, slot, revisionIds }) => ({
  id,
  ...definition,
  order,
  slot,
  revisionIds,
});

const toTable = ({ columnsJson, ...fields }) => {
  const records = JSON.parse(columnsJson).sort(
    (first, second) => first.order - second.order,
  );
  return {
    ...fields,
    columns: records.filter(record => !record.isDeleted).map(toColumn),
    deletedColumns: records.filter(record => record.isDeleted).map(toColumn),
  };
};

const toColumnItem = (column, isDeleted) => [
  column.id,
  column.slot,
  column.order,
  isDeleted,
  getColumnDefinition(column),
  column.revisionIds,
];

export const loadTablesOfReport = async (database, reportId) => {
  const records = await database.query(
    `${SELECT_TABLES} WHERE r.id = ? ORDER BY t.position`,
    [reportId],
  );
  return records.map(toTable);
};

export const createReader = database => ({
  loadTable: async tableId => {
    const [record] = await database.query(`${SELECT_TABLES} WHERE t.id = ?`, [
      tableId,
    ]);
    if (record === undefined) {
      throw new AppError('recordMissing', { tableId });
    }
    return toTable(record);
  },

  listUnfinishedTableIds: async () => {
    const records = await database.query(
      'SELECT id FROM report_tables WHERE report_key IS NULL',
    );
    return records.map(record => record.id);
  },
});

export const createWriter = batch => ({
  /**
   * Saves `table` and its columns. When a column change affects completion or
   * the hierarchy, the caller saves every row again in the same transaction.
   */
  saveTable: async table => {
    batch.addStatement(
      `INSERT INTO report_tables (id, report_key, name, position,
         export_file_name, source_file_name, delimiter, encoding)
       VALUES (?, ${REPORT_KEY}, ?, ?, ?, ?, ?, ?)
       ON CONFLICT (id) DO UPDATE SET report_key = excluded.report_key,
         name = excluded.name, position = excluded.position,
         export_file_name = excluded.export_file_name`,
      [
        table.id,
        table.reportId,
        table.name,
        table.order,
        table.exportFileName,
        table.sourceFileName,
        table.delimiter,
        table.encoding,
      ],
    );
    batch.addStatement(
      `DELETE FROM table_columns WHERE table_key = ${TABLE_KEY}`,
      [table.id],
    );
    await batch.addBulkStatement(
      `INSERT INTO table_columns (table_key, id, slot, position, is_deleted,
         definition, revision_ids)
       SELECT ${TABLE_KEY}, value ->> 0, value ->> 1, value ->> 2, value ->> 3,
         value -> 4, value -> 5
       FROM json_each(?)`,
      [table.id],
      [
        ...table.columns.map(column => toColumnItem(column, false)),
        ...table.deletedColumns.map(column => toColumnItem(column, true)),
      ],
    );
  },

  /** Hides the table until `storage.purgeTables` deletes it. */
  detachTable: tableId => {
    batch.addStatement(
      'UPDATE report_tables SET report_key = NULL WHERE id = ?',
      [tableId],
    );
  },

  /** Deletes the table's records. The caller deletes its photo files. */
  deleteTable: tableId => {
    batch.addStatement('DELETE FROM report_tables WHERE id = ?', [tableId]);
  },
});
