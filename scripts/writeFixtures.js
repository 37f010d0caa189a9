// Writes this version's fixtures, which every later version must still open.
// Run it when a release changes the schema or the hand-over format.
import fs from 'fs';
import path from 'path';
import { FORMAT_VERSION } from '../src/Core/HandOver/Format';
import { MIGRATIONS } from '../src/Storage/Migrations';
import { readStoredFile, seedTable } from '../test/support/Exports';
import {
  exportHandOver,
  mergeFrom,
  startJob,
  updateFromCsv,
} from '../test/support/HandOvers';
import {
  addColumn,
  addPhoto,
  addRow,
  changeColumn,
  deleteColumn,
  deleteRow,
  dumpReport,
  reviewRow,
  typeValue,
} from '../test/support/JobActions';
import { loadSqlite } from '../test/support/loadSqlite';

const OUTPUT_DIRECTORY = path.join(
  __dirname,
  `../test/fixtures/versions/schema-${MIGRATIONS.length}-format-${FORMAT_VERSION}`,
);

/** Resolves a phone whose report uses every kind of record. */
const createFixturePhone = async () => {
  const [office, crew] = await startJob(['Crew Ø']);
  await changeColumn(office, 'Loss', {
    required: true,
    unit: 'dB',
    rangeMax: 0.1,
  });
  await typeValue(office, 1, 'Loss', '0.05');
  await addPhoto(office, 1, 'office');
  await deleteColumn(office, 'Note');
  await updateFromCsv(office, 'Area,Fiber,Tray\nNorth,1,T1\nNorth,2,"T2, é"');
  await reviewRow(office, 3, 'redo', 'Measure again');

  await typeValue(crew, 1, 'Loss', '0,25');
  await addPhoto(crew, 1, 'crew');
  await addPhoto(crew, 2, 'deleted row');
  await deleteRow(crew, 2);
  await addRow(crew, 'South', 4);
  await addColumn(crew, {
    name: 'Status',
    type: 'choice',
    choices: ['Spliced'],
  });
  await typeValue(crew, 4, 'Status', 'Spliced');
  await seedTable(crew, crew.reportId, {
    name: 'Poles',
    columns: [
      { name: 'Pole', isLocked: true },
      { name: 'Climbed', type: 'date' },
    ],
    rows: [['007', '2026-11-16']],
  });
  const reportBeforeMerge = await dumpReport(office);
  await mergeFrom(office, crew, { choice: 'incoming' });
  return { phone: office, reportBeforeMerge };
};

const writeFile = (name, content) => {
  const filePath = path.join(OUTPUT_DIRECTORY, name);
  fs.mkdirSync(path.dirname(filePath), { recursive: true });
  fs.writeFileSync(filePath, content);
};

const writeFixtures = async () => {
  if (fs.existsSync(OUTPUT_DIRECTORY)) {
    throw new Error(`${OUTPUT_DIRECTORY} exists, and is never overwritten`);
  }
  global.sqlite3 = await loadSqlite();
  const { phone, reportBeforeMerge } = await createFixturePhone();
  const { files, sql } = phone.device;
  for (const name of files.listFiles()) {
    writeFile(`documents/${name}`, readStoredFile(phone, name));
  }
  writeFile('hand-over.zip', await exportHandOver(phone));
  writeFile('database.sqlite', sql.exportBytes());
  const expected = { report: await dumpReport(phone), reportBeforeMerge };
  writeFile('expected.json', `${JSON.stringify(expected, null, 2)}\n`);
};

writeFixtures().catch(error => {
  console.error(error.message);
  process.exitCode = 1;
});
