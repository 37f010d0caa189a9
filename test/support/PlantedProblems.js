import { seedTable } from './Exports';
import { seedReport } from './TestApp';
import { takePhoto } from './TestPhotos';

const COLUMNS = [
  { name: 'Area', hierarchyLevel: 0 },
  { name: 'Fiber' },
  { name: 'Loss', type: 'number', required: true, rangeMax: 0.3, unit: 'dB' },
  { name: 'Date', type: 'date' },
  { name: 'Photo', type: 'photo', required: true, allowsNotApplicable: true },
];

const ROWS = [
  ['North', 'F1', '0.3', '2027-01-04', ''],
  ['North', 'F2', ' ', '', ''],
  ['North', 'F3', 'high', '2027-02-30', 'N/A'],
  ['South', 'F4', '0.31', '', 'a.jpg|b.jpg'],
  ['South', 'F5', '0.1', '', ''],
  ['South', 'F6', '0.1', '', 'N/A'],
  ['South', 'F7', 'deleted', '', 'deleted.jpg'],
];

/** The planted problems of each kind, as `[row name, column name, value]`. */
export const PLANTED_PROBLEMS = {
  redo: [['F6', undefined, 'Clean and splice again']],
  missing: [
    ['F2', 'Loss', ' '],
    ['F2', 'Photo', ''],
    ['C2', 'Length', ''],
  ],
  invalid: [
    ['F3', 'Loss', 'high'],
    ['F3', 'Date', '2027-02-30'],
  ],
  outOfRange: [['F4', 'Loss', '0.31']],
  missingPhoto: [
    ['F4', 'Photo', 'a.jpg'],
    ['F4', 'Photo', 'b.jpg'],
    ['F5', 'Photo', 'Splices_South_Photo_01.jpg'],
  ],
};

/** Stores a report of two tables whose only problems are PLANTED_PROBLEMS. */
export const seedPlantedProblems = async app => {
  const { storage, controllers } = app;
  const { report, table, rows } = await seedReport(app, {
    columns: COLUMNS,
    rows: ROWS,
  });
  const cableTable = await seedTable(app, report.id, {
    name: 'Cables',
    columns: [{ name: 'Cable' }, { name: 'Length' }],
    rows: [
      ['C1', '120'],
      ['C2', ''],
    ],
  });
  const getRowIds = index => ({ tableId: table.id, rowId: rows[index].id });
  const columnId = table.columns[4].id;

  await takePhoto(app, { ...getRowIds(0), columnId });
  const lostName = await takePhoto(app, { ...getRowIds(4), columnId });
  await storage.removePath(`${report.directory}/photos/${lostName}`);
  await controllers.reviews.reviewRow({
    ...getRowIds(5),
    review: { status: 'redo', note: 'Clean and splice again' },
  });
  await controllers.edits.deleteRow(getRowIds(6));
  return { report, table, cableTable, rows };
};
