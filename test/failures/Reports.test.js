import { createColumn } from '../../src/Core/Columns';
import { createTableDraft, TEMPLATES } from '../../src/Core/Templates';
import { seedPhotoReport } from '../support/Exports';
import { testEveryWriteFailure } from '../support/FailEveryWrite';

const createDrafts = () =>
  TEMPLATES.slice(0, 2).map(template => createTableDraft(template));

/** A report with an attached photo, a photo in the trash and an export. */
const arrange = async app => {
  const fixture = await seedPhotoReport(app, [
    ['1,5', 'first.jpg'],
    ['2,5', 'second.jpg'],
  ]);
  await app.controllers.edits.deleteRow({
    tableId: fixture.table.id,
    rowId: fixture.rows[0].id,
  });
  await app.storage.writeFile(`${fixture.report.directory}/day1.csv`, 'a,b');
  return fixture;
};

testEveryWriteFailure('a new report', {
  arrange,
  act: ({ controllers }) =>
    controllers.reports.createReport({ name: 'Job', tables: createDrafts() }),
});

testEveryWriteFailure('adding tables', {
  arrange,
  act: ({ controllers }, { report }) =>
    controllers.reports.addTables({
      reportId: report.id,
      tables: createDrafts(),
    }),
});

testEveryWriteFailure('renaming a report', {
  arrange,
  act: ({ controllers }, { report }) =>
    controllers.reports.renameReport({ reportId: report.id, name: 'Phase 2' }),
});

testEveryWriteFailure('duplicating a report', {
  arrange,
  act: ({ controllers }, { report }) =>
    controllers.reports.duplicateReport(report.id),
});

testEveryWriteFailure('deleting a report', {
  arrange,
  act: ({ controllers }, { report }) =>
    controllers.reports.deleteReport(report.id),
});

testEveryWriteFailure('renaming a table', {
  arrange,
  act: ({ controllers }, { table }) =>
    controllers.tables.renameTable({ tableId: table.id, name: 'Joints' }),
});

testEveryWriteFailure('deleting a table', {
  arrange,
  act: ({ controllers }, { table }) => controllers.tables.deleteTable(table.id),
});

testEveryWriteFailure('converting, adding and deleting columns', {
  arrange,
  act: ({ controllers }, { table }) =>
    controllers.tables.changeColumns({
      tableId: table.id,
      columns: [
        { ...table.columns[0], type: 'number' },
        createColumn({ name: 'Note', required: true }),
      ],
    }),
});
