import { previewCsv } from '../support/CsvImport';
import { testEveryWriteFailure } from '../support/FailEveryWrite';
import { seedReport } from '../support/TestApp';

const TWO_PAGE_CSV = `Cable;Loss\n${'C1;0,35\n'.repeat(260)}`;

const importTwoFiles = async (app, target) => {
  const sources = [
    await previewCsv(app, TWO_PAGE_CSV),
    await previewCsv(app, 'Cabinet,Status\nC1,Done\n'),
  ];
  await app.controllers.imports.importFiles({ ...target, sources });
  for (const { file } of sources) {
    await app.controllers.imports.releaseFile(file);
  }
};

const arrange = app =>
  seedReport(app, { columns: [{ name: 'Note' }], rows: [['saved']] });

testEveryWriteFailure('importing a report', {
  arrange,
  act: app => importTwoFiles(app, { reportName: 'Week 2' }),
});

testEveryWriteFailure('importing tables into a report', {
  arrange,
  act: (app, { report }) => importTwoFiles(app, { reportId: report.id }),
});
