import { createControllers } from '../../src/Controllers';
import {
  prepareReport,
  saveReportWithTables,
} from '../../src/Controllers/Shared/ReportCreation';
import { createColumn } from '../../src/Core/Columns';
import { createIdSequence } from '../../src/Core/Ids';
import { createTable } from '../../src/Core/Reports';
import { createRow, getCellValue, ROW_ORDER_GAP } from '../../src/Core/Rows';
import { createTimestamp } from '../../src/Core/Timestamps';
import { createStorage } from '../../src/Storage';
import { createTestDevice } from './TestDevice';

/**
 * Launches the app without screens and without the space reserve. Pass an
 * earlier `device` to relaunch.
 */
export const launchTestApp = async (device = createTestDevice()) => {
  const storage = createStorage(device);
  const controllers = createControllers(device, storage);
  await controllers.launchApp();
  await controllers.deleteObsoleteData();
  return { device, storage, controllers };
};

export const createRows = valueLists => {
  const createRowId = createIdSequence();
  const createdAt = createTimestamp();
  return valueLists.map((values, index) =>
    createRow({
      id: createRowId(),
      order: (index + 1) * ROW_ORDER_GAP,
      values,
      createdAt,
    }),
  );
};

/**
 * Stores a report with one table. `columns` are partial column definitions and
 * `rows` are arrays of values. Resolves `{ report, table, rows }`.
 */
export const seedReport = (
  { storage },
  { name = 'Job', tableName = 'Splices', columns, rows: valueLists = [] },
) =>
  storage.runTransaction(async transaction => {
    const report = await saveReportWithTables(
      transaction,
      await prepareReport(storage, { name }),
      [createTable({ name: tableName, columns: columns.map(createColumn) })],
    );
    const [table] = report.tables;
    const rows = createRows(valueLists);
    await transaction.saveRows(table, rows);
    return { report, table, rows };
  });

/** The values of every live row, in file and column order. */
export const readTableValues = async ({ storage }, tableId) => {
  const table = await storage.loadTable(tableId);
  const valueLists = [];
  await storage.forEachRowPage(table, {}, rows => {
    for (const row of rows) {
      valueLists.push(table.columns.map(column => getCellValue(row, column)));
    }
  });
  return valueLists;
};
