import { createColumn, getColumnDefinition } from '../../src/Core/Columns';
import {
  editColumns,
  exportCsvText,
  importCsv,
  importSource,
  previewCsv,
} from '../support/CsvImport';
import { launchTestApp } from '../support/TestApp';

let app;
beforeEach(async () => {
  app = await launchTestApp();
});

const importCustomizedTable = async () => {
  const source = editColumns(
    await previewCsv(app, 'Id;Loss;State\nA;1.250;Done\n'),
    {
      Loss: { type: 'number', required: true, unit: 'dB', rangeMax: 2 },
      State: { name: 'Status', type: 'choice', choices: ['Done', 'Open'] },
    },
  );
  const columns = [
    createColumn({ name: 'Proof', type: 'photo' }),
    ...source.columns,
  ];
  return importSource(app, { ...source, columns });
};

test('a known header gets its settings and added columns after a relaunch', async () => {
  const { table } = await importCustomizedTable();
  app = await launchTestApp(app.device);

  const source = await previewCsv(app, 'ID,loss,State\nB,1.375,Open\n');
  expect(source.isRemembered).toBe(true);
  expect(source.columns.map(getColumnDefinition)).toEqual(
    table.columns.map(getColumnDefinition),
  );
  expect((await importSource(app, source)).rows).toEqual([
    ['', 'B', '1.375', 'Open'],
  ]);
});

test('the export of an imported table is a known header', async () => {
  const { report, table } = await importCustomizedTable();
  const { columns } = await previewCsv(
    app,
    await exportCsvText(app, { reportId: report.id }),
  );
  expect(columns.map(getColumnDefinition)).toEqual(
    table.columns.map(getColumnDefinition),
  );
});

test('remembered settings can be ignored', async () => {
  await importCustomizedTable();
  const { columns, isRemembered } = await previewCsv(app, 'Id;Loss;State\n', {
    ignoresRemembered: true,
  });
  expect(isRemembered).toBe(false);
  expect(columns.map(column => column.name)).toEqual(['Id', 'Loss', 'State']);
});

test('a remembered number column is text when the file mixes marks', async () => {
  await importCustomizedTable();
  const { rows } = await importCsv(app, 'Id;Loss;State\nA;0,3;\nB;0.4;\n');
  expect(rows.map(values => values[2])).toEqual(['0,3', '0.4']);
});

test('a number type that was only suggested does not claim thousands marks later', async () => {
  await importCsv(app, 'Span;Metres\nS1;980\n');
  expect((await importCsv(app, 'Span;Metres\nS2;1,250\n')).rows).toEqual([
    ['S2', '1,250'],
  ]);
});

test('a column that was left out once is imported the next time', async () => {
  const source = await previewCsv(app, 'Id,Note\nA,\n');
  await importSource(app, { ...source, columns: source.columns.slice(0, 1) });
  expect((await importCsv(app, 'Id,Note\nB,keep\n')).rows).toEqual([
    ['B', 'keep'],
  ]);
});

describe('settings that change after the import', () => {
  const importAndChangeColumns = async () => {
    const { table } = await importCsv(app, 'Id,State,Metres\nA,Done,980\n');
    const [id, state, metres] = table.columns;
    return app.controllers.tables.changeColumns({
      tableId: table.id,
      columns: [
        { ...state, name: 'Status', type: 'choice', choices: ['Done'] },
        { ...id, hierarchyLevel: 0 },
        metres,
        createColumn({ name: 'Proof', type: 'photo', required: true }),
      ],
    });
  };

  test.each([
    ['the imported header', 'Id,State,Metres\nB,Done,12\n'],
    ['the exported header', 'Status,Id,Metres,Proof\nDone,B,12,\n'],
  ])('are remembered for %s', async (_, csv) => {
    const changedTable = await importAndChangeColumns();
    const { table, rows } = await importCsv(app, csv);
    expect(table.columns.map(getColumnDefinition)).toEqual(
      changedTable.columns.map(getColumnDefinition),
    );
    expect(rows).toEqual([['Done', 'B', '12', '']]);
  });

  test('do not confirm a number type that was only suggested', async () => {
    await importAndChangeColumns();
    const { rows } = await importCsv(app, 'Id;State;Metres\nB;Done;1,250\n');
    expect(rows).toEqual([['Done', 'B', '1,250', '']]);
  });
});
