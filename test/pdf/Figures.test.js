/** @jest-environment ./test/support/PdfEnvironment.js */
import { seedPlantedProblems } from '../support/PlantedProblems';
import {
  createNodeRows,
  exportPdf,
  exportSeededPdf,
  LOSS_COLUMNS,
} from '../support/ProgressReports';
import { launchTestApp, seedReport } from '../support/TestApp';

const toRows = values => values.map(value => ['North', value]);

describe('a report with planted problems', () => {
  let lines;

  beforeAll(async () => {
    const app = await launchTestApp();
    const { report } = await seedPlantedProblems(app);
    ({ lines } = await exportPdf(app, report));
  });

  test('starts with its name and the date', () => {
    expect(lines.slice(0, 2)).toEqual([
      'Job',
      expect.stringMatching(/^Progress report · \d+ \w{3} \d{4}, \d\d:\d\d$/),
    ]);
  });

  test.each([
    ['overall completion', ['68% complete', '11 of 16 fields filled']],
    ['table completion', ['Splices 6 8 of 12 66%', 'Cables 2 3 of 4 75%']],
    ['node completion', ['North 3 3 of 6 50%', 'South 3 5 of 6 83%']],
    ['statistics', ['Loss at most 0.3 dB 4 0.10 0.20 0.31 1']],
    [
      'problem counts',
      [
        'Rows sent back: 1',
        'Invalid values: 2',
        'Out of range: 1',
        'Missing photo files: 3',
        'Missing fields: 3',
      ],
    ],
  ])('shows its %s', (_, expectedLines) => {
    expect(lines).toEqual(expect.arrayContaining(expectedLines));
  });

  test('lists each problem and nothing else', () => {
    expect(lines.filter(line => /^[FC]\d/.test(line))).toEqual([
      'F6 · 0.1 Clean and splice again',
      'F3 · high · 2027-02-30 Loss “high” is not a number',
      'F3 · high · 2027-02-30 Date “2027-02-30” is not a date',
      'F4 · 0.31 Loss 0.31 dB, should be at most 0.3 dB',
      'F4 · 0.31 Photo a.jpg',
      'F4 · 0.31 Photo b.jpg',
      'F5 · 0.1 Photo Splices_South_Photo_01.jpg',
      'F2 Loss, Photo',
      'C2 Length',
    ]);
  });
});

describe('measurements', () => {
  test.each([
    [
      'leave out empty, N/A and invalid values',
      ['0.1', '0.5', '', 'N/A', 'high'],
      '2 0.10 0.30 0.50 1',
    ],
    ['accept a reading on the limit', ['0.3'], '1 0.30 0.30 0.30 0'],
    ['read both minus signs', ['-2', '\u22121'], '2 −2.00 −1.50 −1.00 0'],
    [
      'keep the decimals of the extremes',
      ['0.3001', '0.3003'],
      '2 0.3001 0.3002 0.3003 2',
    ],
    ['show tiny readings', ['1e-9', '3e-9'], '2 1e-9 2e-9 3e-9 0'],
    ['show no negative zero', ['-0.01', '0', '0'], '3 −0.01 0.00 0.00 0'],
    ['show dashes without a reading', ['N/A'], '0 – – – 0'],
    [
      'cover every page of rows',
      [...Array(999).fill('0'), '1000'],
      '1,000 0.00 1.00 1000.00 1',
    ],
  ])('%s', async (_, values, expectedFigures) => {
    const { lines } = await exportSeededPdf({ rows: toRows(values) });
    expect(lines).toContain(`Loss at most 0.3 dB ${expectedFigures}`);
  });

  test('leave out a deleted row', async () => {
    const app = await launchTestApp();
    const { report, table, rows } = await seedReport(app, {
      columns: LOSS_COLUMNS,
      rows: toRows(['0.1', '9']),
    });
    await app.controllers.edits.deleteRow({
      tableId: table.id,
      rowId: rows[1].id,
    });

    const { lines } = await exportPdf(app, report);
    expect(lines).toContain('Loss at most 0.3 dB 1 0.10 0.10 0.10 0');
  });

  test('are absent when no column has a range', async () => {
    const { lines } = await exportSeededPdf({
      columns: [{ name: 'Length', type: 'number' }],
      rows: [['120']],
    });
    expect(lines).not.toContain('Measurements');
  });
});

test('problems past the first 50 of a kind are counted', async () => {
  const { lines } = await exportSeededPdf({ rows: createNodeRows(57, '') });
  expect(lines.filter(line => /^Row in .* Loss$/.test(line))).toHaveLength(50);
  expect(lines).toContain('7 more not listed');
});

test('the limit never lists only some of a row’s missing fields', async () => {
  const { lines } = await exportSeededPdf({
    columns: ['Fiber', 'Loss', 'Status', 'Date'].map(name => ({ name })),
    rows: Array.from({ length: 20 }, (_, index) => [`F${index + 1}`]),
  });
  expect(lines.filter(line => /^F\d/.test(line)).pop()).toBe(
    'F16 Loss, Status, Date',
  );
  expect(lines).toContain('12 more not listed');
});

test('nodes past the first 1,000 are summed', async () => {
  const { lines } = await exportSeededPdf({ rows: createNodeRows(1003, '0') });
  expect(lines).toContain('3 more, together 3 3 of 3 100%');
});

test('an empty report is one page that says so', async () => {
  const { pages, lines } = await exportSeededPdf({ rows: [] });
  expect(pages).toHaveLength(1);
  expect(lines).toContain('No rows yet');
});
