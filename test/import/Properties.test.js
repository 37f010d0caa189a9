import fc from 'fast-check';
import { createColumnNames } from '../../src/Core/Csv/ColumnNames';
import { createCsvReader } from '../../src/Core/Csv/CsvReader';
import { describeError } from '../../src/Utils/ErrorMessages';
import { exportCsvText, importCsv } from '../support/CsvImport';
import { launchTestApp, seedReport } from '../support/TestApp';

const SEED = 20270108;
const TOKENS = [
  ...',,;\t""\r\n\n \'=-.01aBé€𝄞\ufeff',
  '\r\n',
  '","',
  '2026-05-28',
];

const delimiterArbitrary = fc.constantFrom(',', ';', '\t');
const createTextArbitrary = maxLength =>
  fc.string({ unit: fc.constantFrom(...TOKENS), maxLength, size: 'max' });

/** CSV-like UTF-8, sometimes with arbitrary bytes in the middle. */
const csvBytesArbitrary = fc
  .tuple(
    createTextArbitrary(40),
    fc.uint8Array({ maxLength: 1 }),
    createTextArbitrary(20),
  )
  .map(parts => Buffer.concat(parts.map(part => Buffer.from(part))));

const tableArbitrary = fc.integer({ min: 1, max: 4 }).chain(columnCount => {
  const createRecordArbitrary = value =>
    fc.array(value, { minLength: columnCount, maxLength: columnCount });
  const value = fc.oneof(
    createTextArbitrary(4),
    fc.string({ unit: 'binary' }),
    fc.constantFrom('0,35', '0.35', '1,250', '-7'),
  );
  return fc.record({
    names: createRecordArbitrary(value).map(createColumnNames),
    rows: fc.array(
      createRecordArbitrary(value).filter(
        values => values.join('').trim() !== '',
      ),
    ),
  });
});

const SMALL_LIMITS = {
  maxRecordBytes: 40,
  maxPendingBytes: 4,
  maxRowCount: 8,
  maxColumnCount: 5,
};

const readInChunks = (bytes, options, chunkBytes, limits = SMALL_LIMITS) => {
  const reader = createCsvReader(options, limits);
  const rows = [];
  try {
    for (let start = 0; start <= bytes.length; start += chunkBytes) {
      const end = start + chunkBytes;
      reader.appendChunk(
        bytes.toString('latin1', start, end),
        end > bytes.length,
      );
      for (let batch = reader.readRows(); batch; batch = reader.readRows()) {
        rows.push(...batch);
      }
    }
    return { headerFields: reader.getHeaderFields(), rows };
  } catch (error) {
    return { errorMessage: error.message };
  }
};

test('any table survives export, import with the defaults, and export', async () => {
  const property = fc.asyncProperty(
    tableArbitrary,
    delimiterArbitrary,
    async ({ names, rows }, delimiter) => {
      const app = await launchTestApp();
      const seeded = await seedReport(app, {
        columns: names.map(name => ({ name })),
        rows,
      });
      const text = await exportCsvText(app, {
        reportId: seeded.report.id,
        delimiter,
      });

      const { report, table } = await importCsv(app, text);
      expect(table.columns.map(column => column.name)).toEqual(names);
      expect(await exportCsvText(app, { reportId: report.id, delimiter })).toBe(
        text,
      );
      app.device.sql.close();
    },
  );
  await fc.assert(property, {
    seed: SEED,
    numRuns: 100,
    examples: [[{ names: ['Note'], rows: [['a,b,c'], ['d,e,f']] }, ';']],
  });
});

test('any chunk size gives the same rows, or the same error and line', () => {
  const optionsArbitrary = fc.record({
    delimiter: delimiterArbitrary,
    encoding: fc.constantFrom('utf8', 'latin1'),
    headerLine: fc.integer({ min: 1, max: 3 }),
  });
  const property = fc.property(
    csvBytesArbitrary,
    optionsArbitrary,
    fc.integer({ min: 1, max: 20 }),
    (bytes, options, chunkBytes) => {
      expect(readInChunks(bytes, options, chunkBytes)).toEqual(
        readInChunks(bytes, options, bytes.length + 1),
      );
    },
  );
  fc.assert(property, { seed: SEED, numRuns: 2000 });
});

test('valid records that are cut into fragments give the fields of the whole records', () => {
  const limits = { ...SMALL_LIMITS, maxRecordBytes: Infinity };
  const textArbitrary = createTextArbitrary(12);
  const fieldArbitrary = fc.oneof(
    textArbitrary.map(text => text.replace(/[,\r\n]/g, '').replace(/^"+/, '')),
    fc
      .tuple(textArbitrary, fc.constantFrom('', ' ', '   '))
      .map(([text, spaces]) => `"${text.replaceAll('"', '""')}"${spaces}`),
  );
  const recordArbitrary = fc.array(fieldArbitrary, { maxLength: 3 });
  const property = fc.property(
    fc.array(recordArbitrary, { maxLength: 4 }),
    fc.constantFrom('utf8', 'latin1'),
    fc.integer({ min: 1, max: 12 }),
    (records, encoding, chunkBytes) => {
      const bytes = Buffer.from(['A,B,C', ...records].join('\r\n'));
      const options = { delimiter: ',', encoding, headerLine: 1 };
      const { rows } = readInChunks(bytes, options, bytes.length + 1, limits);
      expect(readInChunks(bytes, options, chunkBytes, limits)).toEqual({
        headerFields: ['A', 'B', 'C'],
        rows,
      });
    },
  );
  fc.assert(property, { seed: SEED, numRuns: 1000 });
});

test('random bytes give rows or a refusal that names a cause', async () => {
  const app = await launchTestApp();
  const property = fc.asyncProperty(
    fc.oneof(csvBytesArbitrary, fc.uint8Array({ maxLength: 200, size: 'max' })),
    fc.constantFrom('utf8', 'latin1'),
    async (bytes, encoding) => {
      const outcome = await importCsv(app, bytes, { encoding }).then(
        () => 'imported',
        error => `${error.kind}: ${describeError(error).title}`,
      );
      expect(outcome).toMatch(/^(imported|csv\w+: (?!Something went wrong))/);
    },
  );
  await fc.assert(property, { seed: SEED, numRuns: 200 });
});
