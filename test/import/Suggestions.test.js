import fs from 'fs';
import { getHierarchyColumns } from '../../src/Core/Columns';
import { previewCsv } from '../support/CsvImport';
import { launchTestApp } from '../support/TestApp';

const SAMPLE = fs.readFileSync(
  `${__dirname}/../../dev/samples/millbrook-fiber-build.csv`,
  'utf8',
);

let app;
beforeAll(async () => {
  app = await launchTestApp();
});

test.each([
  ['Reading', ['0,35', '-19', '\u22121,5'], 'number'],
  ['Reading', ['1.250', '0.125'], 'number'],
  ['Reading', ['1,250', '980'], 'text'],
  ['Reading', ['95.317'], 'text'],
  ['Reading', ['0.35', '0,41'], 'text'],
  ['Reading', [...'123456789', 'n/a'], 'number'],
  ['Reading', ['1', 'n/a'], 'text'],
  ['Date', ['46342'], 'text'],
  ['Port', ['7', '007'], 'text'],
  ['Port', ['7', '7A'], 'text'],
  ['Serial', ['12345678901234567890'], 'text'],
  ['Visited', ['2026-05-28'], 'date'],
  ['Visited', ['2026-02-30'], 'text'],
  ['Date', ['03/04/2026'], 'text'],
  ['Proof', ['a.jpg|b.JPG'], 'photo'],
  ['Photo', ['https://example.invalid/a.jpg'], 'text'],
  ['Photo', ['yes'], 'text'],
  ['Closure photo', [], 'photo'],
  ['Photo date', [], 'date'],
  ['Level (dBm)', [], 'number'],
  ['Status', ['Done', 'Done', 'Open'], 'text'],
])('a column %s with %j is suggested as %s', async (name, values, type) => {
  const text = [`Id;${name}`, ...values.map(value => `A;${value}`)].join('\n');
  const { columns } = await previewCsv(app, text);
  expect(columns[1]).toMatchObject({ type, required: false });
});

describe('the suggested hierarchy', () => {
  const previewHierarchy = async text =>
    getHierarchyColumns(await previewCsv(app, text)).map(column => column.name);

  const createFiberCsv = (header, createLine) =>
    [
      header,
      ...Array.from({ length: 48 }, (_, index) => createLine(index)),
    ].join('\n');

  test('of the sample runs from area to splice', async () => {
    expect(await previewHierarchy(SAMPLE)).toEqual([
      'Area',
      'Cabinet',
      'Cable',
      'Splice',
    ]);
  });

  test('comes from the values when no name is known', async () => {
    const text = SAMPLE.replace(
      'Area,Cabinet,Cable,Splice',
      'Район,Шкаф,Кабель,Муфта',
    );
    expect(await previewHierarchy(text)).toEqual([
      'Район',
      'Шкаф',
      'Кабель',
      'Муфта',
    ]);
  });

  test('puts a cable above its tubes, whatever the file order', async () => {
    const text = createFiberCsv(
      'fo_code,fo_numtub,fo_cb_code',
      index => `F${index},${index % 2},CB${index % 3}`,
    );
    expect(await previewHierarchy(text)).toEqual(['fo_cb_code', 'fo_numtub']);
  });

  test('omits a column that differs in every row', async () => {
    const text = createFiberCsv(
      'Zone,Cable ID,Note',
      index => `North,C${index},`,
    );
    expect(await previewHierarchy(text)).toEqual(['Zone']);
  });

  test('omits the attributes of a cable or a tube', async () => {
    expect(
      await previewHierarchy(
        'Type de câble,Câble,Cable length,Fiber in tube,Tube colour\n',
      ),
    ).toEqual(['Câble', 'Tube colour']);
  });

  test('leaves one column to label the rows', async () => {
    expect(await previewHierarchy('Area,Cabinet\nNorth,C1\n')).toEqual([
      'Area',
    ]);
  });
});

test('the preview has the first five rows, padded to the header', async () => {
  const { firstRows } = await previewCsv(app, 'Id,Note\nA,x\nB\nC\nD\nE\nF\n');
  expect(firstRows.map(String)).toEqual(['A,x', 'B,', 'C,', 'D,', 'E,']);
});

test('the preview says how full each column is', async () => {
  const { columns } = await previewCsv(app, 'Id,Note,Photo\nA,x\nB, \nC\nD\n');
  expect(columns.map(column => column.fillRatio)).toEqual([1, 0.25, 0]);
});
