import iconv from 'iconv-lite';
import { describeError } from '../../src/Utils/ErrorMessages';
import { importCsv, previewCsv } from '../support/CsvImport';
import { expectNoLeftovers } from '../support/Snapshot';
import { launchTestApp } from '../support/TestApp';

let app;
beforeEach(async () => {
  app = await launchTestApp();
});

/** Resolves the stored column names and rows, each joined by " | ". */
const importLines = async (content, choices) => {
  const { table, rows } = await importCsv(app, content, choices);
  return [table.columns.map(column => column.name), ...rows].map(values =>
    values.join(' | '),
  );
};

describe('delimiter', () => {
  test.each([
    [
      'semicolons',
      'Area;Cabinet;Status\nNorth;C1;Done\nNorth;C2;\n',
      ';',
      ['Area | Cabinet | Status', 'North | C1 | Done', 'North | C2 | '],
    ],
    [
      'two columns with decimal commas',
      'Fiber;Loss\n1;0,35\n2;0,41\n',
      ';',
      ['Fiber | Loss', '1 | 0.35', '2 | 0.41'],
    ],
    [
      'commas in both names and values',
      'Loss, A;Loss, B\n0,3;0,4\n',
      ';',
      ['Loss, A | Loss, B', '0.3 | 0.4'],
    ],
    [
      'tabs with commas in values',
      'Cabinet\tAddress\nC1\t4 Mill Lane, rear, left\nC2\t9 Dock Road, unit 2, roof\n',
      '\t',
      [
        'Cabinet | Address',
        'C1 | 4 Mill Lane, rear, left',
        'C2 | 9 Dock Road, unit 2, roof',
      ],
    ],
    [
      'semicolons in every value',
      'Area,Note\nNorth,a;b;c\nSouth,d;e;f\n',
      ',',
      ['Area | Note', 'North | a;b;c', 'South | d;e;f'],
    ],
    [
      'commas inside quotes',
      '"a,b,c";"d,e"\n"x,y,z";"v,w"\n',
      ';',
      ['a,b,c | d,e', 'x,y,z | v,w'],
    ],
    [
      'photo lists',
      'Id,Photo\r\n1,a.jpg|b.jpg|c.jpg\r\n',
      ',',
      ['Id | Photo', '1 | a.jpg|b.jpg|c.jpg'],
    ],
    [
      'a header without rows',
      'Area;Cabinet;Status\r\n',
      ';',
      ['Area | Cabinet | Status'],
    ],
    [
      'short rows',
      'Area;Cabinet\nNorth\nSouth\n',
      ';',
      ['Area | Cabinet', 'North | ', 'South | '],
    ],
    ['one column', 'Cabinet\nC1\nC2\n', ',', ['Cabinet', 'C1', 'C2']],
    [
      'one column with decimal commas',
      'Loss\n0,35\n0,41\n',
      ';',
      ['Loss', '0.35', '0.41'],
    ],
    [
      'one column with a padded empty row',
      'Cabinet\nC1\n;;\nC2\n',
      ';',
      ['Cabinet', 'C1', 'C2'],
    ],
    [
      'one column of addresses',
      'Address\n4 Mill Lane, rear\n9 Dock Road, roof\n',
      ';',
      ['Address', '4 Mill Lane, rear', '9 Dock Road, roof'],
    ],
    [
      'a sep= line',
      'sep=;\na,b,c;d\nx,y,z;w\n',
      ';',
      ['a,b,c | d', 'x,y,z | w'],
    ],
  ])('is detected for %s', async (_, text, delimiter, expectedLines) => {
    expect((await previewCsv(app, text)).options.delimiter).toBe(delimiter);
    expect(await importLines(text)).toEqual(expectedLines);
  });
});

describe('header', () => {
  const TABLE =
    'Area;Cabinet;Status;Loss\nNorth;C1;Done;0,3\nSouth;C2;Open;0,4\n';

  test.each([
    ['a title and an empty line', 'Splice report week 2\n\n', 3],
    ['a title with a comma', 'Splice report, week 2\n', 2],
    ['titles padded by a spreadsheet', 'Splices;;;\n;Week 2;;\n;;;\n', 4],
    ['labelled notes', 'Project:;Millbrook\nCrew:;A\n', 3],
    ['a title that starts with a quoted word', '"Phase 2" splices\n', 2],
    ['empty lines', '\r\n\r\n', 3],
  ])('is found below %s', async (_, preamble, headerLine) => {
    expect(await previewCsv(app, preamble + TABLE)).toMatchObject({
      options: { delimiter: ';', headerLine },
      columnNames: ['Area', 'Cabinet', 'Status', 'Loss'],
    });
  });

  test.each([
    ['its first column is unnamed', ',State\nA,ok\nB,wet\n'],
    ['its last column is unnamed', 'Area,\nNorth,done\nSouth,open\n'],
    ['most columns are unnamed', 'Area,,,\nNorth,C1,x,y\nSouth,C2,x,y\n'],
    ['its one column holds prose', 'Note\nlid open, resealed\nwet, dried\n'],
    [
      'one row has remarks beside its codes',
      'Cabinet,Status,,\nC1,Done,,\nC2,Open,call first,tray 2\nC3,Done,,\nC4,Done,,\n',
    ],
    [
      'one row has a remark beside its numbers',
      'Fiber,Loss,\n1,0.1,\n,,\n2,0.2,redo\n3,0.3,\n4,0.3,\n',
    ],
    ['a totals row ends its one column', 'Cabinet,\nC1,\nC2,\n,\nTotal,2\n'],
    [
      'a wider legend follows the rows',
      'Cabinet,Status,\nC1,Done,\nC2,Open,\n,,\nCode,Meaning,Owner\nOpen,not started,crew\n',
    ],
    [
      'wider rows repeat a value',
      'Area,Street,,\nNorth,Mill Lane,done,ok\nNorth,Dock Road,open,ok\n',
    ],
    ['its first name is #', '#,Cabinet,\n1,C1,tray 2\n2,C2,\n3,C3,\n'],
    [
      'every line ends in CR CR LF',
      'Area,Cabinet,\r\r\nNorth,C1,wet\r\r\nSouth,C2,\r\r\n',
    ],
  ])('stays on the first line when %s', async (_, text) => {
    expect(await previewCsv(app, text)).toMatchObject({
      options: { headerLine: 1 },
      error: null,
    });
  });

  test.each([
    ['its names hold digits', 'Report 2027\nLoss 1310,Loss 1550\n0.3,0.2\n', 2],
    [
      'its names are wavelengths',
      'Loss table\nColour;1310;1550\nBlue;0,35;0,21\n',
      2,
    ],
    [
      'the title holds the delimiter',
      'Splice report, week 2\nArea,Cabinet,Status\nNorth,C1,Done\n',
      2,
    ],
    [
      'every row is short',
      'Splice report\n\nArea;Cabinet;Status\nNorth\nSouth\n',
      3,
    ],
    [
      'most columns are still empty',
      'Project:,Millbrook,,\nCabinet,Fiber,Loss 1310,Photo\nC1,1,,\nC1,2,,\n',
      2,
    ],
    ['it has no rows', 'Splice report\nCabinet,Loss 1310,Photo\n', 2],
  ])('is found below a title when %s', async (_, text, headerLine) => {
    expect((await previewCsv(app, text)).options.headerLine).toBe(headerLine);
  });

  test('is the chosen line, whatever quotes the lines above it hold', async () => {
    expect(
      await importLines('"open\nx,y\nArea;Cabinet\nNorth;C1\n', {
        headerLine: 3,
      }),
    ).toEqual(['Area | Cabinet', 'North | C1']);
  });

  test.each([
    [
      'loses the BOM before its quotes are read',
      '\ufeff"Area",Cabinet\r\n',
      'Area | Cabinet',
    ],
    [
      'drops unnamed empty columns at the end, and names the others',
      'Area,,Status,,\nNorth,C1,Done,,\n',
      'Area | Column 2 | Status',
    ],
    [
      'gives a duplicate the first free suffix',
      'Port,Port,Port_2,port\n',
      'Port | Port_3 | Port_2 | port_4',
    ],
    [
      'keeps numeric and reserved names, and tidies white space',
      'Fiber,1550,1310,__proto__,"Loss\n(dB)", Tray \n',
      'Fiber | 1550 | 1310 | __proto__ | Loss (dB) | Tray',
    ],
    [
      'keeps a name that is SQL',
      "id,x'); DROP TABLE reports --\n1,2\n",
      "id | x'); DROP TABLE reports --",
    ],
    [
      'cuts names to 60 characters and keeps them unique',
      `${'n'.repeat(61)},${'n'.repeat(62)}\n`,
      `${'n'.repeat(60)} | ${'n'.repeat(58)}_2`,
    ],
  ])('%s', async (_, text, expectedNames) => {
    expect((await importLines(text))[0]).toBe(expectedNames);
  });
});

describe('rows', () => {
  test.each([
    [
      'end at CR, LF or CRLF',
      'Area,Cabinet\r\nNorth,C1\nSouth,C2\rEast,C3',
      ['North | C1', 'South | C2', 'East | C3'],
    ],
    [
      'keep line breaks and doubled quotes inside quotes',
      'Id,Note\nA,"x\r\ny\r""z"""\n',
      ['A | x\r\ny\r"z"'],
    ],
    ['may have spaces after a closing quote', 'Id,Note\n"A" ,"x" ', ['A | x']],
    [
      'are skipped when all their cells are empty',
      'Area;Cabinet\nNorth;C1\n\n   \nSouth;C2\n;\n"";;;\n',
      ['North | C1', 'South | C2'],
    ],
    [
      'lose empty surplus fields',
      'Area;Cabinet\nNorth;C1;\nSouth;C2;;\n',
      ['North | C1', 'South | C2'],
    ],
    [
      'keep an inch mark as text',
      'Duct,Note\nD1,2" duct\nD2,4" duct\n',
      ['D1 | 2" duct', 'D2 | 4" duct'],
    ],
    [
      'keep codes as typed',
      'Port,Colour,Serial\n01,1.1,12345678901234567890\n007,1.10,9\n',
      ['01 | 1.1 | 12345678901234567890', '007 | 1.10 | 9'],
    ],
    [
      'keep mixed marks as typed',
      'Span;Metres\nS1;1.250\nS2;12,5\n',
      ['S1 | 1.250', 'S2 | 12,5'],
    ],
    [
      'keep dates as typed',
      'Cabinet,Visited\nC1,03/04/2026\nC2,2026-05-28 00:00:00\n',
      ['C1 | 03/04/2026', 'C2 | 2026-05-28 00:00:00'],
    ],
    [
      'lose only the apostrophe that guards a formula',
      "Level,Note\n-19.4,=1+1\n+1.5,'tis\n-8,--\n-9,'=guarded\n",
      ['-19.4 | =1+1', "+1.5 | 'tis", '-8 | --', '-9 | =guarded'],
    ],
    [
      'keep a U+FEFF that does not start the file',
      'Id,Note\n\ufeffA,x\n',
      ['\ufeffA | x'],
    ],
  ])('%s', async (_, text, expectedRows) => {
    expect((await importLines(text)).slice(1)).toEqual(expectedRows);
  });

  test('are read as Windows-1252 when Latin-1 is chosen', async () => {
    const bytes = iconv.encode('Ville;Note\nOrléans;cœur 5 €\n', 'windows1252');
    expect(await importLines(bytes, { encoding: 'latin1' })).toEqual([
      'Ville | Note',
      'Orléans | cœur 5 €',
    ]);
  });
});

describe('refusal', () => {
  const toBytes = binary => Buffer.from(binary, 'latin1');
  const UTF_16 = Buffer.from('\ufeffArea\tCabinet\r\nNorth\tC1\r\n', 'utf16le');
  const NOT_CSV = /not CSV text.*save it as CSV UTF-8/;

  test.each([
    ['an empty file', '', {}, /file is empty/],
    ['a file of semicolons', ';;\r\n;;\r\n', {}, /file is empty/],
    ['a file of empty rows', '\ufeff\r\n,,\r\n', {}, /file is empty/],
    [
      'Latin-1 read as UTF-8',
      toBytes('Ville;Note\nOrléans;boîtier\n'),
      {},
      /isn’t UTF-8.*Line 2\b.*Latin-1/,
    ],
    ['UTF-16', UTF_16, {}, NOT_CSV],
    ['UTF-16 read as Latin-1', UTF_16, { encoding: 'latin1' }, NOT_CSV],
    ['a workbook', toBytes('PK\x03\x04\x14\0\x06\0\xe9'), {}, NOT_CSV],
    ['a PDF', toBytes('%PDF-1.7\n%\xe2\xe3\xcf\xd3\n1 0 obj\n'), {}, NOT_CSV],
    ['a web page', '<!DOCTYPE html>\n<p>Sign in</p>\n', {}, NOT_CSV],
    ['rich text', '{\\rtf1\\ansi\nArea,Cabinet}', {}, NOT_CSV],
    [
      'a sep= line with a pipe',
      'sep=|\nArea|Cabinet\nNorth|C1\n',
      {},
      /delimiter isn’t supported.*save it as CSV UTF-8/,
    ],
    ['a PNG', toBytes('\x89PNG\r\n\x1a\n\0\0\0\rIHDR'), {}, NOT_CSV],
    [
      'more fields than the header',
      'Area,Note\nNorth,"a\nb\nc"\n\nSouth,x,y\nEast,z\n',
      {},
      /Line 6 has too many values.*has 3.*2 columns/,
    ],
    [
      'more fields in every row',
      'Fiber,Loss\n1,0,35\n2,0,41\n',
      {},
      /Line 2 has too many values/,
    ],
    [
      'an unclosed quote',
      'Area,Note\nNorth,"open\nSouth,x\nEast,y\n',
      {},
      /Line 2 has a quote that is never closed/,
    ],
    [
      'an unclosed quote before a quoted value',
      'Area,Note\nNorth,"open\nSouth,"x"\n',
      {},
      /Line 2 has a misplaced quote/,
    ],
    [
      'a header line past the end',
      'Area\nNorth\n',
      { headerLine: 9 },
      /empty from line 9/,
    ],
  ])(
    'of %s names the cause and creates no report',
    async (_, content, choices, expectedMessage) => {
      const { title, message } = await importCsv(app, content, choices).catch(
        describeError,
      );
      expect(`${title}. ${message}`).toMatch(expectedMessage);
      expect(await app.storage.listReports()).toEqual([]);
    },
  );

  test('leaves a preview with the options and lines to choose from', async () => {
    expect(await previewCsv(app, 'a;b\n\nx;y;z\n')).toMatchObject({
      error: { kind: 'csvTooManyFields' },
      options: { delimiter: ';', encoding: 'utf8', headerLine: 1 },
      firstLines: [
        { line: 1, text: 'a;b' },
        { line: 3, text: 'x;y;z' },
      ],
    });
  });

  test('of invalid UTF-8 after the previewed rows names the line and leaves nothing', async () => {
    const bytes = toBytes(
      `Id,Note\n${`A,${'x'.repeat(500)}\n`.repeat(1000)}B,é\n`,
    );
    await expect(importCsv(app, bytes)).rejects.toMatchObject({
      kind: 'csvNotUtf8',
      details: { line: 1002 },
    });
    await expectNoLeftovers(app);
  });
});
