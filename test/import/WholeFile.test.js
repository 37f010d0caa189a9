import {
  editColumns,
  exportCsvText,
  importCsv,
  importSource,
  previewCsv,
} from '../support/CsvImport';
import {
  expectNoLeftovers,
  expectTotalsToMatchCells,
} from '../support/Snapshot';
import { launchTestApp } from '../support/TestApp';

const NOTE = 'x'.repeat(2000);

/** A 2 MB file whose last row lies beyond the preview's sample. */
const createLongCsv = (header, earlyFields, lastFields) =>
  `\ufeffNote;${header}\r\n${`${NOTE};${earlyFields}\r\n`.repeat(1000)}last;${lastFields}\r\n`;

let app;
beforeEach(async () => {
  app = await launchTestApp();
});

const countBytesRead = async work => {
  const readSpy = jest.spyOn(app.device.files, 'read');
  await work();
  return readSpy.mock.calls.reduce((sum, [, , length]) => sum + length, 0);
};

test.each([
  ['a dot after commas', '0,35', '0.41'],
  ['a comma after dots', '0.35', '0,41'],
  ['a possible thousands mark after integers', '980', '1,250'],
  ['a leading zero', '7', '007'],
])(
  '%s turns a suggested number column into text, and changes no value',
  async (_, earlyValue, lastValue) => {
    const text = createLongCsv('Reading', earlyValue, lastValue);
    const source = await previewCsv(app, text);
    expect(source.columns[1].type).toBe('number');

    const { report, table } = await importSource(app, source);
    expect(table.columns[1].type).toBe('text');
    expect(await exportCsvText(app, { reportId: report.id })).toBe(text);
    await expectTotalsToMatchCells(app);
    await expectNoLeftovers(app);
  },
);

test('a decimal comma that first appears late is exported as it came in', async () => {
  const text = createLongCsv('Reading', '12', '12,5');
  const { report, rows } = await importCsv(app, text);
  expect(rows.at(-1)).toEqual(['last', '12.5']);
  expect(await exportCsvText(app, { reportId: report.id })).toBe(text);
});

test('a late word in a number column is kept and counted as invalid', async () => {
  const { table, rows } = await importCsv(
    app,
    createLongCsv('Reading', '0,35', 'no light'),
  );
  expect(rows.at(-1)).toEqual(['last', 'no light']);
  expect((await app.storage.loadTotals(table)).invalidCount).toBe(1);
});

test('a column that the user makes a number stays one despite mixed marks', async () => {
  const source = await previewCsv(app, 'Id;Loss\nA;0,35\nB;0,36\nC;0.41\n');
  const { table, rows } = await importSource(
    app,
    editColumns(source, { Loss: { type: 'number' } }),
  );
  expect(table.columns[1]).toMatchObject({ type: 'number', decimalMark: ',' });
  expect(rows.map(values => values[1])).toEqual(['0.35', '0.36', '0.41']);
});

test('an empty number column takes the decimal mark of the others', async () => {
  const { table } = await importCsv(app, 'Span;Loss (dB)\n12,5;\n');
  expect(table.columns[1]).toMatchObject({ type: 'number', decimalMark: ',' });
});

test('an unnamed last column with one late value is kept', async () => {
  const { table, rows } = await importCsv(
    app,
    createLongCsv('Id;;', 'A;;', 'B;late;'),
  );
  expect(table.columns.map(column => column.name)).toEqual([
    'Note',
    'Id',
    'Column 3',
  ]);
  expect(rows.at(-1)).toEqual(['last', 'B', 'late']);
  await expectTotalsToMatchCells(app);
});

test('a late column follows the columns that the user kept', async () => {
  const source = await previewCsv(app, createLongCsv('Id;', 'A;', 'B;late'));
  const { rows } = await importSource(app, {
    ...source,
    columns: source.columns.slice(1),
  });
  expect(rows.at(-1)).toEqual(['B', 'late']);
});

test('distinct values come from the whole file', async () => {
  const source = await previewCsv(app, createLongCsv('Status', 'Done', 'Open'));
  expect(
    await app.controllers.imports.loadDistinctValues(source, source.columns[1]),
  ).toEqual(['Done', 'Open']);
});

test('the preview reads only the start of a long file', async () => {
  const text = createLongCsv('Id', 'A', 'B');
  expect(await countBytesRead(() => previewCsv(app, text))).toBeLessThan(
    text.length / 5,
  );
});

test('the import reads the file once while no stored row needs revising', async () => {
  const text = createLongCsv('Reading;', '0.35;', '007;late');
  const source = await previewCsv(app, text);
  expect(await countBytesRead(() => importSource(app, source))).toBe(
    Buffer.byteLength(text),
  );
});
