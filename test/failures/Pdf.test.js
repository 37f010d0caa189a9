import { testEveryWriteFailure } from '../support/FailEveryWrite';
import { createNodeRows, LOSS_COLUMNS } from '../support/ProgressReports';
import { seedReport } from '../support/TestApp';

testEveryWriteFailure('a progress report', {
  arrange: app =>
    seedReport(app, { columns: LOSS_COLUMNS, rows: createNodeRows(2, '0.5') }),
  act: ({ controllers }, { report }) =>
    controllers.pdf.exportProgressReport({ reportId: report.id }),
});
