import { seedPhotoReport, seedTable } from '../support/Exports';
import { testEveryWriteFailure } from '../support/FailEveryWrite';

const directory = 'Reports/Job';
const EARLIER_FILE_NAMES = ['Old_Splices.csv', 'OLD_Cables.csv', 'Old.zip'];

const arrange = async app => {
  const { report } = await seedPhotoReport(app);
  await seedTable(app, report.id, {
    name: 'Cables',
    columns: [{ name: 'Id' }],
    rows: [['C1']],
  });
  for (const name of EARLIER_FILE_NAMES) {
    await app.storage.writeFile(`${directory}/${name}`, `earlier ${name}`);
  }
  return report.id;
};

testEveryWriteFailure('a CSV export of two tables', {
  arrange,
  act: ({ controllers }, reportId) =>
    controllers.exports.exportCsv({ reportId }),
});

testEveryWriteFailure('a CSV export that replaces two files', {
  arrange,
  act: ({ controllers }, reportId) =>
    controllers.exports.exportCsv(
      { reportId, name: 'Old' },
      { conflictResolution: 'replace' },
    ),
});

testEveryWriteFailure('a ZIP export that replaces a file', {
  arrange,
  act: ({ controllers }, reportId) =>
    controllers.exports.exportZip(
      { reportId, name: 'Old' },
      { conflictResolution: 'replace' },
    ),
});

testEveryWriteFailure('Create ZIP', {
  arrange,
  act: ({ controllers }) =>
    controllers.files.createZip({
      directory,
      names: ['Old_Splices.csv', 'photos'],
      name: 'day1',
    }),
});

testEveryWriteFailure('deleting files', {
  arrange,
  act: ({ controllers }) =>
    controllers.files.deleteEntries({ directory, names: EARLIER_FILE_NAMES }),
});
