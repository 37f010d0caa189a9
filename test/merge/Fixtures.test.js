import fs from 'fs';
import path from 'path';
import { launchPhone, restoreZip } from '../support/HandOvers';
import { dumpReport, undoLastAction } from '../support/JobActions';
import { createMemorySql } from '../support/MemorySql';
import { createTestDevice } from '../support/TestDevice';

// `npm run fixtures` writes one directory for each released version.
const FIXTURES_DIRECTORY = path.join(__dirname, '../fixtures/versions');

describe.each(fs.readdirSync(FIXTURES_DIRECTORY))('%s', version => {
  const getPath = name => path.join(FIXTURES_DIRECTORY, version, name);
  const readFixture = name => fs.readFileSync(getPath(name));
  const expected = JSON.parse(readFixture('expected.json'));

  const launchStoredPhone = async () => {
    const device = {
      ...createTestDevice(),
      sql: createMemorySql(global.sqlite3, readFixture('database.sqlite')),
    };
    const names = fs.readdirSync(getPath('documents'), { recursive: true });
    for (const name of names.sort()) {
      const source = `documents/${name}`;
      const destination = [
        device.files.documentsDirectory,
        ...name.split(path.sep),
      ].join('/');
      await (fs.statSync(getPath(source)).isDirectory()
        ? device.files.makeDirectory(destination)
        : device.files.write(
            destination,
            readFixture(source).toString('base64'),
          ));
    }
    return { ...(await launchPhone('', device)), reportId: expected.report.id };
  };

  test('the database opens with the whole report', async () => {
    expect(await dumpReport(await launchStoredPhone())).toMatchObject(
      expected.report,
    );
  });

  test('the database’s last merge can be undone', async () => {
    const phone = await launchStoredPhone();
    await undoLastAction(phone);
    expect(await dumpReport(phone)).toMatchObject(expected.reportBeforeMerge);
  });

  test('the hand-over restores the whole report', async () => {
    const phone = await restoreZip(
      await launchPhone(''),
      readFixture('hand-over.zip'),
    );
    expect(await dumpReport(phone)).toMatchObject(expected.report);
  });
});
