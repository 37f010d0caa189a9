import fc from 'fast-check';
import {
  moveColumn,
  removeColumn,
  setColumnType,
  setHierarchyLevel,
  updateColumn,
} from '../../src/Core/ColumnDrafts';
import { COLUMN_TYPES, createColumn } from '../../src/Core/Columns';
import {
  loadReport,
  selectReport,
  selectSummaryRevision,
} from '../../src/Redux/ReportsSlice';
import { createStore } from '../../src/Redux/Store';
import { seedPhotoReport } from '../support/Exports';
import { launchTestApp, readTableValues } from '../support/TestApp';

// The recount shares no rule with the app: it looks each value up in these lists.
const NUMBERS = ['0.1', '0,1', '12.5', '12,5', '-7'];
const DATES = ['2026-04-03', '2026-03-04'];
const DONE_SPELLINGS = ['Done', ' done '];
const BLANKS = ['', '  '];
const OTHER_VALUES = ['N/A', 'abc', '3/4/2026', '2026-02-30'];
const ALL_VALUES = [
  ...NUMBERS,
  ...DATES,
  ...DONE_SPELLINGS,
  ...BLANKS,
  ...OTHER_VALUES,
];

const isFilled = (column, value, filePaths) =>
  (column.allowsNotApplicable && value === 'N/A') ||
  {
    text: !BLANKS.includes(value),
    number: NUMBERS.includes(value),
    date: DATES.includes(value),
    choice: DONE_SPELLINGS.includes(value),
    photo: filePaths.includes(`Reports/Job/photos/${value}`),
  }[column.type];

const recountCells = async (app, tableId) => {
  const { columns } = await app.storage.loadTable(tableId);
  const filePaths = app.device.files.listFiles();
  const countsAll = columns.every(column => !column.required);
  const cells = (await readTableValues(app, tableId))
    .flatMap(values =>
      columns.map((column, index) => ({ column, value: values[index] })),
    )
    .filter(({ column }) => countsAll || column.required);
  return {
    countedCount: cells.length,
    filledCount: cells.filter(({ column, value }) =>
      isFilled(column, value, filePaths),
    ).length,
  };
};

const COLUMN_EDITS = {
  setType: (columns, { id }, { type, dateOrder }) =>
    updateColumn(setColumnType(columns, id, type), id, {
      choices: ['Done'],
      dateOrder,
    }),
  setRequired: (columns, { id }, { flag }) =>
    updateColumn(columns, id, { required: flag }),
  setNotApplicable: (columns, { id }, { flag }) =>
    updateColumn(columns, id, { allowsNotApplicable: flag }),
  setRange: (columns, { id }, { flag }) =>
    updateColumn(columns, id, { rangeMax: flag ? 0.3 : null }),
  setHierarchy: (columns, { id, type }, { flag }) =>
    setHierarchyLevel(columns, id, flag && type !== 'photo' ? 0 : null),
  moveColumn: (columns, { id }) => moveColumn(columns, id, 0),
  removeColumn: (columns, { id }) =>
    columns.length > 1 ? removeColumn(columns, id) : columns,
  addColumn: (columns, selectedColumn, { type, flag }) => {
    const column = createColumn({ type, required: flag, choices: ['Done'] });
    return [...columns, { ...column, name: column.id }];
  },
};

const stepArbitrary = fc.record({
  kind: fc.oneof(
    { weight: 3, arbitrary: fc.constant('saveCell') },
    { weight: 1, arbitrary: fc.constantFrom('addRow', 'deleteRow', 'undo') },
    {
      weight: 4,
      arbitrary: fc.constantFrom('setType', ...Object.keys(COLUMN_EDITS)),
    },
  ),
  rowIndex: fc.nat(11),
  columnIndex: fc.nat(11),
  value: fc.constantFrom(...ALL_VALUES),
  type: fc.constantFrom(...COLUMN_TYPES),
  dateOrder: fc.constantFrom(null, 'dayFirst', 'monthFirst'),
  flag: fc.boolean(),
});

const runStep = async ({ storage, controllers }, tableId, step) => {
  const table = await storage.loadTable(tableId);
  const { reportId } = table;
  const rows = await storage.loadRows(table);
  const rowId = rows[step.rowIndex % rows.length]?.id;
  const column = table.columns[step.columnIndex % table.columns.length];

  if (step.kind in COLUMN_EDITS) {
    const columns = COLUMN_EDITS[step.kind](table.columns, column, step);
    await controllers.tables.changeColumns({ tableId, columns });
  } else if (step.kind === 'undo') {
    const action = await controllers.undo.loadLastAction(reportId);
    if (action !== null) {
      await controllers.undo.undoAction({ reportId, actionId: action.id });
    }
  } else if (step.kind === 'addRow' || rowId === undefined) {
    await controllers.edits.addRow({ tableId });
  } else if (step.kind === 'deleteRow') {
    await controllers.edits.deleteRow({ tableId, rowId });
  } else {
    await controllers.edits.saveCell({
      tableId,
      rowId,
      columnId: column.id,
      value: step.value,
    });
  }
};

test(
  'after any sequence of edits and column changes, the completion shown equals a recount from the cells',
  () =>
    fc.assert(
      fc.asyncProperty(
        fc.array(stepArbitrary, { maxLength: 60, size: 'max' }),
        async steps => {
          const app = await launchTestApp();
          const { report, table } = await seedPhotoReport(app);
          const store = createStore(app.controllers);
          await store.dispatch(loadReport(report.id));

          for (const step of steps) {
            const revision = selectSummaryRevision(store.getState());
            await runStep(app, table.id, step);
            // A screen reloads its summary only when this revision changes.
            if (selectSummaryRevision(store.getState()) !== revision) {
              await store.dispatch(loadReport(report.id));
            }
            expect(
              selectReport(store.getState(), report.id).totals,
            ).toMatchObject(await recountCells(app, table.id));
          }
          app.device.sql.close();
        },
      ),
      { seed: 1550, numRuns: 40 },
    ),
  60000,
);
