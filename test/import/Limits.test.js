import { execFileSync } from 'child_process';
import fs from 'fs';
import os from 'os';
import path from 'path';

const MEGABYTE = 1024 ** 2;
const HEAP_LIMIT_MEGABYTES = 64;

let directory;
beforeAll(() => {
  directory = fs.mkdtempSync(path.join(os.tmpdir(), 'splicebook-'));
});
afterAll(() => fs.rmSync(directory, { recursive: true }));

const importWithHeapLimit = (text, fileCount = 1) => {
  const filePath = path.join(directory, 'input.csv');
  fs.writeFileSync(filePath, text);
  return execFileSync(
    process.execPath,
    [
      `--max-old-space-size=${HEAP_LIMIT_MEGABYTES}`,
      '--require=esbuild-register',
      require.resolve('../support/ImportProcess'),
      ...Array(fileCount).fill(filePath),
    ],
    { encoding: 'utf8' },
  );
};

/** 20 columns, and 512 bytes in each line. */
const createLargestCsv = () => {
  const createLine = prefix =>
    `${Array(20).fill(prefix.repeat(24)).join(',')}`.padEnd(511) + '\n';
  return createLine('h') + createLine('v').repeat((20 * MEGABYTE) / 512 - 1);
};

const createWideCsv = columnCount =>
  `${Array.from({ length: columnCount }, (_, index) => `C${index}`)}\n`.repeat(
    101,
  );

const createLongRecordCsv = recordBytes =>
  `Id,Note\nA,"${'x'.repeat(recordBytes - 4)}"\r\nB,y\n`;

test.each([
  ['20 MB', createLargestCsv, 'columns=20 rows=40959'],
  ['50,000 rows', () => `Id\n${'A\n\n'.repeat(50000)}`, 'columns=1 rows=50000'],
  ['500 columns', () => createWideCsv(500), 'columns=500 rows=100'],
  ['a 1 MB record', () => createLongRecordCsv(MEGABYTE), 'columns=2 rows=2'],
])('a file with exactly %s is imported', (_, createText, expectedSize) => {
  expect(importWithHeapLimit(createText())).toBe(`tables=1 ${expectedSize}`);
});

test.each([
  ['one byte over 20 MB', () => `${createLargestCsv()}\n`, 'up to 20 MB'],
  ['50,001 rows', () => `Id\n${'A\n'.repeat(50001)}`, 'up to 50,000 rows'],
  ['501 columns', () => createWideCsv(501), 'up to 500 columns'],
  [
    'a record one byte over 1 MB',
    () => createLongRecordCsv(MEGABYTE + 1),
    'up to 1 MB',
  ],
  [
    'one 20 MB line of delimiters',
    () => ','.repeat(20 * MEGABYTE),
    'up to 1 MB',
  ],
])('a file with %s is refused', (_, createText, expectedMessage) => {
  expect(importWithHeapLimit(createText())).toContain(expectedMessage);
});

test('20 files are imported', () => {
  expect(importWithHeapLimit('Id\nA\n', 20)).toBe(
    'tables=20 columns=1 rows=20',
  );
});

test('21 files are refused', () => {
  expect(importWithHeapLimit('Id\nA\n', 21)).toContain('up to 20 tables');
});
