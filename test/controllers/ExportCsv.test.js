import { readStoredFile, seedTable } from '../support/Exports';
import { launchTestApp, seedReport } from '../support/TestApp';

const BOM = '\ufeff';
const TWO_COLUMNS = [{ name: 'A' }, { name: 'B' }];

let app;

beforeEach(async () => {
  app = await launchTestApp();
});

const exportTexts = async request => {
  const { files } = await app.controllers.exports.exportCsv(request, {
    conflictResolution: 'replace',
  });
  return files.map(file => readStoredFile(app, file.path).toString());
};

const exportText = async request => (await exportTexts(request))[0];

const exportLines = async (columns, rows, format) => {
  const { report } = await seedReport(app, { columns, rows });
  const text = await exportText({ reportId: report.id, ...format });
  return text.slice(BOM.length).split('\r\n').slice(0, -1);
};

describe('content', () => {
  test('is UTF-8 with exactly one BOM and CRLF line endings', async () => {
    const { report } = await seedReport(app, {
      columns: TWO_COLUMNS,
      rows: [['Écully', '光纤']],
    });
    expect(await exportText({ reportId: report.id })).toBe(
      `${BOM}A,B\r\nÉcully,光纤\r\n`,
    );
  });

  test.each([
    ['a,b', '"a,b"'],
    ['2" duct', '"2"" duct"'],
    ['one\ntwo', '"one\ntwo"'],
    ['a;b', 'a;b'],
    [' padded ', ' padded '],
  ])('writes the text %j as %j', async (value, expected) => {
    const lines = await exportLines(TWO_COLUMNS, [[value, 'x']]);
    expect(lines[1]).toBe(`${expected},x`);
  });

  test.each(['007', '0.10', '-21.5', '+1e-3', '1.2.3'])(
    'leaves %s in a number column unchanged',
    async value => {
      const columns = [{ name: 'Level', type: 'number' }];
      expect(await exportLines(columns, [[value]])).toEqual(['Level', value]);
    },
  );

  test('keeps a row without values as a line of delimiters', async () => {
    expect(await exportLines(TWO_COLUMNS, [[]])).toEqual(['A,B', ',']);
  });

  test('quotes the empty row of a one-column table', async () => {
    expect(await exportLines([{ name: 'A' }], [['']])).toEqual(['A', '""']);
  });

  test('quotes every possible delimiter in a one-column table', async () => {
    const lines = await exportLines([{ name: 'A;B' }], [['1;2'], ['3\t4']]);
    expect(lines).toEqual(['"A;B"', '"1;2"', '"3\t4"']);
  });

  test('writes only the header of a table without rows', async () => {
    expect(await exportLines(TWO_COLUMNS, [])).toEqual(['A,B']);
  });

  test('keeps file order across pages of short and long rows', async () => {
    const rows = Array.from({ length: 600 }, (_, index) => [
      `area ${index % 7}`,
      String(index).repeat(index % 100 === 99 ? 60000 : 1),
    ]);
    const columns = [{ name: 'A', hierarchyLevel: 0 }, { name: 'B' }];
    const lines = await exportLines(columns, rows);
    expect(lines.slice(1)).toEqual(rows.map(row => row.join(',')));
  });

  test('omits a deleted row', async () => {
    const { report, table, rows } = await seedReport(app, {
      columns: [{ name: 'A' }],
      rows: [['deleted'], ['kept']],
    });
    await app.controllers.edits.deleteRow({
      tableId: table.id,
      rowId: rows[0].id,
    });
    expect(await exportText({ reportId: report.id })).toBe(
      `${BOM}A\r\nkept\r\n`,
    );
  });

  test('counts the cells and column names that get an apostrophe', async () => {
    const { report } = await seedReport(app, {
      columns: [{ name: '=A' }, { name: 'B' }],
      rows: [['@SUM(1)', '-19.4']],
    });
    const { files, guardedCellCount } = await app.controllers.exports.exportCsv(
      { reportId: report.id },
    );
    expect(readStoredFile(app, files[0].path).toString()).toBe(
      `${BOM}'=A,B\r\n'@SUM(1),-19.4\r\n`,
    );
    expect(guardedCellCount).toBe(2);
  });
});

describe('decimal marks', () => {
  const columns = [
    { name: 'Comma', type: 'number', decimalMark: ',' },
    { name: 'Dot', type: 'number' },
    { name: 'Text' },
  ];

  test.each([
    [{ delimiter: ';' }, '0,5;1.5;2.5'],
    [{ delimiter: ',' }, '"0,5",1.5,2.5'],
    [{ delimiter: ';', decimalMark: '.' }, '0.5;1.5;2.5'],
    [{ delimiter: ';', decimalMark: ',' }, '0,5;1,5;2.5'],
  ])('%j gives %s', async (format, expected) => {
    const lines = await exportLines(columns, [['0.5', '1.5', '2.5']], format);
    expect(lines[1]).toBe(expected);
  });
});

describe('a report with a new and an imported table', () => {
  let reportId;
  let importedTable;

  beforeEach(async () => {
    const { report } = await seedReport(app, { columns: TWO_COLUMNS });
    reportId = report.id;
    importedTable = await seedTable(app, reportId, {
      name: 'Cables: west',
      sourceFileName: 'cables.csv',
      delimiter: ';',
      columns: [{ name: 'Area', hierarchyLevel: 0 }, { name: 'Id' }],
      rows: [
        ['North', '1'],
        ['North 2', '2'],
        ['north', '3'],
      ],
    });
  });

  const exportHeaders = async request =>
    (await exportTexts(request)).map(
      text => text.slice(BOM.length).split('\r\n')[0],
    );

  test('gives one legally named file for each table', async () => {
    const { files } = await app.controllers.exports.exportCsv({ reportId });
    expect(files.map(file => file.path)).toEqual([
      'Reports/Job/Job_Splices.csv',
      'Reports/Job/Job_Cables- west.csv',
    ]);
  });

  test('applies a chosen delimiter to both', async () => {
    expect(await exportHeaders({ reportId, delimiter: '\t' })).toEqual([
      'A\tB',
      'Area\tId',
    ]);
  });

  test('defaults to the last delimiter only for the new table', async () => {
    await exportTexts({ reportId, delimiter: '\t' });
    expect(await exportHeaders({ reportId })).toEqual(['A\tB', 'Area;Id']);
  });

  test('exports only the rows under a node', async () => {
    const texts = await exportTexts({
      reportId,
      tableId: importedTable.id,
      hierarchyValues: ['North'],
    });
    expect(texts).toEqual([`${BOM}Area;Id\r\nNorth;1\r\nnorth;3\r\n`]);
  });

  test('names a part after its table and node', async () => {
    const { name } = await app.controllers.exports.describeExport({
      reportId,
      tableId: importedTable.id,
      hierarchyValues: ['North'],
    });
    expect(name).toBe('Job_Cables: west_North');
  });

  test('defaults to the last name of the whole report, not of a part', async () => {
    await exportTexts({ reportId, name: 'Friday' });
    await exportTexts({ reportId, tableId: importedTable.id, name: 'Part' });
    const { name } = await app.controllers.exports.describeExport({ reportId });
    expect(name).toBe('Friday');
  });
});
