import Papa from 'papaparse';
import { exportCsvText, importCsv } from '../support/CsvImport';
import { launchTestApp } from '../support/TestApp';

const REPEAT_COUNT = 40000;
// Its odd length moves each character across the boundaries of slices.
const NOTE = 'É"𝄞,\r\n'.repeat(REPEAT_COUNT);
const CSV_TEXT = `\ufeffId,Note,Loss\r\nA,"'=${NOTE.replaceAll('"', '""')}Façade",0.5\r\nB,,1\r\n`;

afterEach(() => jest.restoreAllMocks());

test('a cell that spans several chunks is stored whole', async () => {
  const app = await launchTestApp();
  const { table } = await importCsv(app, CSV_TEXT);
  const [row] = await app.storage.loadRows(table);
  expect(row.values).toEqual(['A', `=${NOTE}Façade`, '0.5']);
});

test('papaparse never gets a long record in one call', async () => {
  const parse = jest.spyOn(Papa, 'parse');
  await importCsv(await launchTestApp(), CSV_TEXT);
  const inputLengths = parse.mock.calls.map(([input]) => input.length);
  expect(Math.max(...inputLengths)).toBeLessThan(NOTE.length / 3);
});

test('a long row is exported as it was imported', async () => {
  const app = await launchTestApp();
  const { report } = await importCsv(app, CSV_TEXT);
  expect(await exportCsvText(app, { reportId: report.id })).toBe(CSV_TEXT);
});

test('a search finds the end of a long cell, without its accents', async () => {
  const app = await launchTestApp();
  const { table } = await importCsv(app, CSV_TEXT);
  expect(await app.storage.countSearchHits(table, { query: 'facade' })).toBe(1);
});

test('an error after a long record names its own line', async () => {
  const result = importCsv(await launchTestApp(), `${CSV_TEXT}C,"x"y,2`);
  await expect(result).rejects.toMatchObject({
    kind: 'csvTextAfterQuote',
    details: { line: REPEAT_COUNT + 4 },
  });
});
