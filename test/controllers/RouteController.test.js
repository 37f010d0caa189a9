import fc from 'fast-check';
import { saveReportWithTables } from '../../src/Controllers/Shared/ReportCreation';
import { createColumn } from '../../src/Core/Columns';
import { buildPath } from '../../src/Core/Hierarchy';
import { createTable } from '../../src/Core/Reports';
import { createRows, launchTestApp, seedReport } from '../support/TestApp';

const COLUMNS = [
  { name: 'Area', hierarchyLevel: 0 },
  { name: 'Cabinet', hierarchyLevel: 1 },
  { name: 'Loss', type: 'number', required: true },
  { name: 'Status', required: true },
  { name: 'Note' },
];

let app;

beforeEach(async () => {
  app = await launchTestApp();
});

describe('route order', () => {
  const sortDepthFirst = (rows, level = 0) => {
    if (level === 2) {
      return rows;
    }
    const getKey = row => row.values[level].trim().toLowerCase();
    const keys = [...new Set(rows.map(getKey))].filter(key => key !== '');
    return [...keys, ''].flatMap(key =>
      sortDepthFirst(
        rows.filter(row => getKey(row) === key),
        level + 1,
      ),
    );
  };

  const loadAllPages = async (table, options) => {
    const rows = [];
    let page;
    do {
      page = await app.controllers.route.loadRows(table, {
        ...options,
        cursor: rows.at(-1),
      });
      rows.push(...page);
    } while (page.length > 0);
    return rows;
  };

  const nodeValue = fc.constantFrom(
    '',
    ' ',
    'A',
    'a ',
    'A B',
    'AB',
    'é',
    '10',
    '2',
  );

  test.each([false, true])(
    'pages of a shuffled table follow the tree (isReversed: %s)',
    isReversed =>
      fc.assert(
        fc.asyncProperty(
          fc.array(fc.tuple(nodeValue, nodeValue), {
            maxLength: 40,
            size: 'max',
          }),
          fc.integer({ min: 1, max: 9 }),
          async (valueLists, limit) => {
            const { table, rows } = await seedReport(app, {
              columns: COLUMNS,
              rows: valueLists,
            });
            const expected = sortDepthFirst(rows);
            expect(await loadAllPages(table, { limit, isReversed })).toEqual(
              isReversed ? expected.reverse() : expected,
            );
          },
        ),
        { seed: 598, numRuns: 25 },
      ),
  );

  test('paging continues after a cursor whose node was deleted', async () => {
    const { table, rows } = await seedReport(app, {
      columns: COLUMNS,
      rows: [
        ['N', '1'],
        ['S', '1'],
        ['E', '1'],
      ],
    });
    await app.controllers.edits.deleteRow({
      tableId: table.id,
      rowId: rows[1].id,
    });
    expect(
      await app.controllers.route.loadRows(table, {
        cursor: rows[1],
        limit: 9,
      }),
    ).toEqual([rows[2]]);
  });
});

describe('next missing', () => {
  /** `findNext(start)` resolves `[rowIndex, columnName]`, or null. */
  const seedRoute = async (valueLists, columns = COLUMNS) => {
    const { report, table, rows } = await seedReport(app, {
      columns,
      rows: valueLists,
    });
    const findNext = async start => {
      const cell = await app.controllers.route.findNextMissing({
        reportId: report.id,
        tableId: table.id,
        ...start,
      });
      return (
        cell && [
          rows.findIndex(row => row.id === cell.rowId),
          table.columns.find(column => column.id === cell.columnId).name,
        ]
      );
    };
    const findAfter = (rowIndex, columnIndex) =>
      findNext({
        after: {
          rowId: rows[rowIndex].id,
          columnId: table.columns[columnIndex].id,
        },
      });
    return { report, table, rows, findNext, findAfter };
  };

  test('prefers a later column of the same row', async () => {
    const { findAfter } = await seedRoute([
      ['N', '1'],
      ['N', '1'],
    ]);
    expect(await findAfter(0, 2)).toEqual([0, 'Status']);
  });

  test('follows the tree rather than the file', async () => {
    const { findAfter } = await seedRoute([
      ['N', '1'],
      ['S', '1'],
      ['N', '2'],
    ]);
    expect(await findAfter(0, 3)).toEqual([2, 'Loss']);
  });

  test('counts an invalid value as missing', async () => {
    const { findNext } = await seedRoute([['N', '1', 'abc', 'OK']]);
    expect(await findNext({ tableId: undefined })).toEqual([0, 'Loss']);
  });

  test('continues after a complete node', async () => {
    const { findNext } = await seedRoute([
      ['N', '1'],
      ['S', '1', '0.1', 'OK'],
      ['E', '1'],
    ]);
    expect(await findNext({ path: buildPath(['S']) })).toEqual([2, 'Loss']);
  });

  test('wraps around to the first row', async () => {
    const { findAfter } = await seedRoute([
      ['N', '1'],
      ['S', '1', '0.1', 'OK'],
    ]);
    expect(await findAfter(1, 3)).toEqual([0, 'Loss']);
  });

  test('goes to the next table before it wraps', async () => {
    const { report, table, rows } = await seedRoute([['N', '1']]);
    const nextTable = createTable({
      name: 'Drops',
      columns: [createColumn({ name: 'Light' })],
    });
    await app.storage.runTransaction(async transaction => {
      await saveReportWithTables(transaction, report, [nextTable]);
      await transaction.saveRows(nextTable, createRows([['']]));
    });
    const cell = await app.controllers.route.findNextMissing({
      reportId: report.id,
      tableId: table.id,
      after: { rowId: rows[0].id, columnId: table.columns[3].id },
    });
    expect(cell.tableId).toBe(nextTable.id);
  });

  test.each(['', 'abc'])('skips locked cells that hold %j', async value => {
    const { findNext } = await seedRoute(
      [...Array(45).fill([value, 'OK']), [value, '']],
      [{ name: 'Length', type: 'number', isLocked: true }, { name: 'Status' }],
    );
    expect(await findNext()).toEqual([45, 'Status']);
  });

  test('is null when only uncounted cells are empty', async () => {
    const { findNext } = await seedRoute([['N', '1', '0.1', 'OK', '']]);
    expect(await findNext()).toBeNull();
  });
});
