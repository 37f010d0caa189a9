import { createHash } from 'crypto';
import { getColumnDefinition } from '../../src/Core/Columns';
import { sumTotals } from '../../src/Core/Completion';
import { REPORTS_DIRECTORY } from '../../src/Core/Paths';
import { getRowTotals } from '../../src/Core/RowIndex';
import { getCellValue } from '../../src/Core/Rows';

// These formats embed ids and times, so two equal runs give different bytes.
const UNREPEATABLE_FILE = /\.(zip|pdf)$/;

const loadAllRows = async (storage, table, options) => {
  const allRows = [];
  await storage.forEachRowPage(table, options, rows => allRows.push(...rows));
  return allRows;
};

const describeTable = async (storage, table) => {
  const rows = await loadAllRows(storage, table, { includeDeleted: true });
  return {
    name: table.name,
    columns: table.columns.map(getColumnDefinition),
    totals: await storage.loadTotals(table),
    rows: rows.map(row => ({
      values: table.columns.map(column => getCellValue(row, column)),
      review: row.review,
      isDeleted: row.isDeleted,
      isGoneFromDesign: row.isGoneFromDesign,
      photos: row.photos
        .map(photo => `${photo.fileName} ${photo.removedAt ? 'removed' : ''}`)
        .sort(),
    })),
  };
};

const countRecords = async sql => {
  const counts = {};
  for (const { name } of await sql.query(
    "SELECT name FROM sqlite_schema WHERE type = 'table' AND name NOT LIKE 'sqlite%'",
  )) {
    [{ count: counts[name] }] = await sql.query(
      `SELECT count(*) AS count FROM ${name}`,
    );
  }
  return counts;
};

/** The SHA-1 of every stored file, by relative path. */
export const hashFiles = ({ files }) =>
  Object.fromEntries(
    files.listFiles().map(path => [
      path,
      createHash('sha1')
        .update(files.getContent(`${files.documentsDirectory}/${path}`))
        .digest('hex'),
    ]),
  );

/** Everything stored, without the ids and times that differ between runs. */
export const takeSnapshot = async ({ device, storage }) => {
  const reports = {};
  for (const { id } of await storage.listReports()) {
    const { name, directory, tables } = await storage.loadReport(id);
    reports[directory] = {
      name,
      tables: await Promise.all(
        tables.map(table => describeTable(storage, table)),
      ),
    };
  }
  const files = Object.entries(hashFiles(device)).map(([path, hash]) =>
    [
      path.replace(/^Trash\/[^/]+/, 'Trash'),
      UNREPEATABLE_FILE.test(path) ? '' : hash,
    ].join(' '),
  );
  const entries = await storage.listDir(REPORTS_DIRECTORY);
  return {
    reports,
    files: files.sort(),
    topLevelEntries: entries.map(entry => entry.name).sort(),
    recordCounts: await countRecords(device.sql),
  };
};

/** Asserts that each table's stored totals equal a recount from its cells. */
export const expectTotalsToMatchCells = async ({ storage }) => {
  for (const { id } of await storage.listReports()) {
    for (const table of (await storage.loadReport(id)).tables) {
      const rows = await loadAllRows(storage, table, {});
      expect(await storage.loadTotals(table)).toEqual(
        sumTotals(rows.map(row => getRowTotals(table, row))),
      );
    }
  }
};

/** Asserts that no temporary file, unfinished table or orphan photo exists. */
export const expectNoLeftovers = async ({ device: { sql, files } }) => {
  const paths = files.listFiles();
  const photos = await sql.query('SELECT uri FROM photos');
  expect(paths.filter(path => path.startsWith('Temp/'))).toEqual([]);
  expect(
    await sql.query('SELECT id FROM report_tables WHERE report_key IS NULL'),
  ).toEqual([]);
  expect(
    paths.filter(path => /^(Trash|Reports\/[^/]+\/photos)\//.test(path)),
  ).toEqual(photos.map(photo => photo.uri).sort());
};
