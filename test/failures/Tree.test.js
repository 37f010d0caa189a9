import { matchFiberColumns } from '../../src/Core/Fibers';
import { testEveryWriteFailure } from '../support/FailEveryWrite';
import { seedReport } from '../support/TestApp';

// More than one page.
const ROW_COUNT = 260;

const seedRows = app =>
  seedReport(app, {
    columns: [{ name: 'Status' }, { name: 'Fiber' }],
    rows: Array.from({ length: ROW_COUNT }, (_, index) => ['', String(index)]),
  });

const fillStatus = ({ controllers }, { table }) =>
  controllers.fills.fillColumn({
    tableId: table.id,
    columnId: table.columns[0].id,
    value: 'Spliced',
  });

testEveryWriteFailure('a fill', { arrange: seedRows, act: fillStatus });

testEveryWriteFailure('undoing a fill', {
  arrange: async app => {
    const fixture = await seedRows(app);
    const { actionId } = await fillStatus(app, fixture);
    return { reportId: fixture.report.id, actionId };
  },
  act: ({ controllers }, request) => controllers.undo.undoAction(request),
});

testEveryWriteFailure('adding fibers and their columns', {
  arrange: app => seedReport(app, { columns: [{ name: 'Fiber' }] }),
  act: ({ controllers }, { table }) =>
    controllers.fibers.addFibers({
      tableId: table.id,
      cable: { fiberCount: ROW_COUNT, fibersPerTube: 12, schemeId: 'tia598' },
      columnIdsByRole: matchFiberColumns(table, 'tia598'),
      locationValues: {},
    }),
});
