import { describeHistoryEntry } from '../../src/Utils/HistoryTexts';
import { mergeFrom, startJob } from '../support/HandOvers';
import {
  deleteRow,
  loadColumn,
  readColumn,
  reviewRow,
  typeValue,
} from '../support/JobActions';

const loadPunchList = ({ controllers, reportId }) =>
  controllers.problems.loadProblems({ reportId }, { kind: 'redo', limit: 60 });

const loadEntries = ({ controllers, reportId }) =>
  controllers.history.loadEntries({ reportId }, { limit: 60 });

// Two days, so that a run across midnight gives the same sum.
const countRecentFills = async ({ controllers, reportId }) => {
  const { days } = await controllers.progress.loadDailyFills(reportId, {
    lastDay: new Date(),
    dayCount: 2,
  });
  return days[0].filledCount + days[1].filledCount;
};

let office;
let crew;

beforeEach(async () => {
  [office, crew] = await startJob(['Crew A']);
});

describe('a row that the office sent back', () => {
  beforeEach(async () => {
    await reviewRow(office, 2, 'redo', 'Splice again');
    await mergeFrom(crew, office);
  });

  test('reaches the crew with its note', async () => {
    expect(await loadPunchList(crew)).toMatchObject([
      { value: 'Splice again' },
    ]);
  });

  test('leaves the office’s list once the crew has cleared the mark', async () => {
    const [{ tableId, rowId }] = await loadPunchList(crew);
    await crew.controllers.reviews.reviewRow({ tableId, rowId, review: null });
    await mergeFrom(office, crew);
    expect(await loadPunchList(office)).toEqual([]);
  });
});

describe('a value that the crew typed', () => {
  beforeEach(() => typeValue(crew, 1, 'Loss', '0.1'));

  test('is in the office’s history under the crew’s name', async () => {
    await mergeFrom(office, crew);
    const entries = await loadEntries(office);
    expect(
      entries.map(entry => [entry.crew, describeHistoryEntry(entry).method]),
    ).toEqual([['Crew A', 'Typed, merged']]);
  });

  test('can be restored after it lost a conflict', async () => {
    await typeValue(office, 1, 'Loss', '0.2');
    await mergeFrom(office, crew, { choice: 'local' });
    const crewEntry = (await loadEntries(office)).find(
      entry => entry.crew === 'Crew A',
    );
    await office.controllers.history.restoreValue({
      ...crewEntry,
      value: crewEntry.newValue,
    });
    expect(await readColumn(office, 'Loss')).toEqual(['0.1', '', '']);
  });

  test('is one fill when the office filled the field too', async () => {
    await typeValue(office, 1, 'Loss', '0.1');
    await mergeFrom(office, crew);
    expect(await countRecentFills(office)).toBe(1);
  });

  test('is not a fill after its merge is undone', async () => {
    const { actionId } = await mergeFrom(office, crew);
    await office.controllers.undo.undoAction({
      reportId: office.reportId,
      actionId,
    });
    expect(await countRecentFills(office)).toBe(0);
  });
});

test('a crew’s fill is one entry in the office’s history', async () => {
  await crew.controllers.fills.fillColumn({
    tableId: crew.tableId,
    columnId: (await loadColumn(crew, 'Loss')).id,
    value: '0.1',
  });
  await mergeFrom(office, crew);
  expect(
    await office.controllers.history.loadGroups(office.reportId, { limit: 60 }),
  ).toMatchObject([{ crew: 'Crew A', newValue: '0.1', rowCount: 3 }]);
});

test('a row kept over its deletion is not listed as added', async () => {
  await deleteRow(office, 1);
  await typeValue(crew, 1, 'Loss', '0.1');
  await mergeFrom(office, crew, { choice: 'incoming' });
  const decision = (await loadEntries(office)).find(
    entry => entry.kind === 'merged',
  );
  expect(describeHistoryEntry(decision).title).toBe('Row kept');
});
