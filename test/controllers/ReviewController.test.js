import { buildPath } from '../../src/Core/Hierarchy';
import { appendRedoNote } from '../../src/Core/Reviews';
import { launchTestApp, seedReport } from '../support/TestApp';

const APPROVED = { status: 'approved', note: '' };
const REDO = { status: 'redo', note: 'Tray 2: splice again' };

let app;
let table;
let rows;

beforeEach(async () => {
  app = await launchTestApp();
  ({ table, rows } = await seedReport(app, {
    columns: [{ name: 'Area', hierarchyLevel: 0 }, { name: 'Loss' }],
    rows: [['North'], ['North'], ['South']],
  }));
});

const loadReviews = async () =>
  (await app.storage.loadRows(table)).map(row => row.review);

const reviewFirstRow = review =>
  app.controllers.reviews.reviewRow({
    tableId: table.id,
    rowId: rows[0].id,
    review,
  });

const reviewNorth = (request, task) =>
  app.controllers.reviews.reviewNode(
    { tableId: table.id, path: buildPath(['North']), ...request },
    task,
  );

const editFirstRow = () =>
  app.controllers.edits.saveCell({
    tableId: table.id,
    rowId: rows[0].id,
    columnId: table.columns[1].id,
    value: '0.1',
  });

test('a node review marks only the rows under the node', async () => {
  expect(await reviewNorth({ review: REDO })).toMatchObject({
    changedRowCount: 2,
  });
  expect(await loadReviews()).toEqual([REDO, REDO, null]);
});

test('keepsRedoMarks skips the rows that were sent back', async () => {
  await reviewFirstRow(REDO);
  await reviewNorth({ review: APPROVED, keepsRedoMarks: true });
  expect(await loadReviews()).toEqual([REDO, APPROVED, null]);
});

test('a null review clears the marks', async () => {
  await reviewNorth({ review: APPROVED });
  await reviewNorth({ review: null });
  expect(await loadReviews()).toEqual([null, null, null]);
});

test('one undo restores each earlier mark with its note', async () => {
  await reviewFirstRow(REDO);
  const { actionId } = await reviewNorth({ review: APPROVED });
  await app.controllers.undo.undoAction({ reportId: table.reportId, actionId });
  expect(await loadReviews()).toEqual([REDO, null, null]);
});

test.each([
  ['clears an approval', APPROVED, null],
  ['keeps a Redo mark', REDO, REDO],
])('an edit %s', async (_title, review, expectedReview) => {
  await reviewFirstRow(review);
  await editFirstRow();
  expect((await loadReviews())[0]).toEqual(expectedReview);
});

test('Redo requires a note', () =>
  expect(reviewFirstRow({ status: 'redo', note: ' ' })).rejects.toMatchObject({
    kind: 'reviewNoteRequired',
  }));

test('a cancelled review marks nothing', async () => {
  const abortController = new AbortController();
  const task = {
    signal: abortController.signal,
    onProgress: () => abortController.abort(),
  };
  await expect(reviewNorth({ review: APPROVED }, task)).rejects.toMatchObject({
    kind: 'cancelled',
  });
  expect(await loadReviews()).toEqual([null, null, null]);
});

test('sending a photo back extends an open Redo note', () => {
  expect(appendRedoNote(REDO, 'Retake a.jpg').note).toBe(
    'Tray 2: splice again\nRetake a.jpg',
  );
});
