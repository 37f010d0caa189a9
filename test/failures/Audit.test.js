import { seedPhotoReport } from '../support/Exports';
import { testEveryWriteFailure } from '../support/FailEveryWrite';
import { seedReport } from '../support/TestApp';

// More than one page.
const ROW_COUNT = 260;
const review = { status: 'redo', note: 'Splice again' };

const seedRemovedPhoto = async app => {
  const { report, table, rows } = await seedPhotoReport(app);
  const cellIds = {
    tableId: table.id,
    rowId: rows[0].id,
    columnId: table.columns[1].id,
  };
  await app.controllers.photos.removePhoto(cellIds, 'north.jpg');
  return { reportId: report.id, ...cellIds };
};

testEveryWriteFailure('a review of a row', {
  arrange: app => seedPhotoReport(app),
  act: ({ controllers }, { table, rows }) =>
    controllers.reviews.reviewRow({
      tableId: table.id,
      rowId: rows[0].id,
      review,
    }),
});

testEveryWriteFailure('a review of a node', {
  arrange: app =>
    seedReport(app, {
      columns: [{ name: 'Fiber' }],
      rows: Array.from({ length: ROW_COUNT }, (_, index) => [String(index)]),
    }),
  act: ({ controllers }, { table }) =>
    controllers.reviews.reviewNode({ tableId: table.id, review }),
});

testEveryWriteFailure('restoring a photo from the history', {
  arrange: seedRemovedPhoto,
  act: ({ controllers }, { tableId, rowId, columnId }) =>
    controllers.history.restoreValue({
      tableId,
      rowId,
      field: columnId,
      value: 'north.jpg',
    }),
});

describe('at a fixed time, which the CSV contains', () => {
  beforeAll(() =>
    jest.useFakeTimers({
      doNotFake: ['nextTick', 'setImmediate', 'setTimeout'],
    }),
  );
  afterAll(() => jest.useRealTimers());

  testEveryWriteFailure('a history export', {
    arrange: seedRemovedPhoto,
    act: ({ controllers }, { reportId }) =>
      controllers.history.exportHistory({ reportId }),
  });
});
