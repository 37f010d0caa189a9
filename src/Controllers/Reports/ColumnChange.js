import {
  clearColumns,
  createConversionEdit,
  createDecimalMarkCounter,
  getColumnsBecomingNumbers,
  getConversions,
  getRemovedColumns,
  isPhotoInColumns,
  requiresIndexRebuild,
} from '../../Core/ColumnChanges';
import { setColumns } from '../../Core/Columns';
import {
  createProgressTracker,
  scaleProgress,
} from '../Shared/ProgressTracker';
import { createActionRecorder } from '../Shared/ActionRecorder';
import { rememberTableColumns } from '../Shared/RememberedColumns';

// The share of the progress that reading the decimal marks takes.
const MARK_SCAN_FRACTION = 0.1;

// Undo can restore a deleted row, so it is converted too.
const ALL_ROWS = { includeDeleted: true };

const scanRows = async (storage, table, task, onPage) => {
  const rowCount = await storage.countRows(table, ALL_ROWS);
  const addProgress = createProgressTracker(task, rowCount);
  await storage.forEachRowPage(table, ALL_ROWS, async rows => {
    await onPage(rows);
    addProgress(rows.length);
  });
};

const countDecimalMarks = async (storage, table, columns, task) => {
  const markCounter = createDecimalMarkCounter(columns);
  const rowCount = await storage.countRows(table, ALL_ROWS);
  const addProgress = createProgressTracker(task, rowCount * columns.length);
  for (const column of columns) {
    await storage.forEachColumnPage(table, { ...ALL_ROWS, column }, values => {
      markCounter.addValues(column, values);
      addProgress(values.length);
    });
  }
  return markCounter;
};

/** Adds to `transaction` everything that gives `table` the valid `drafts`. */
export const applyColumnChange = async (
  { storage, transaction, table, drafts, crew },
  task,
) => {
  const numberColumns = getColumnsBecomingNumbers(table, drafts);
  const rewriteStart = numberColumns.length > 0 ? MARK_SCAN_FRACTION : 0;
  const markCounter = await countDecimalMarks(
    storage,
    table,
    numberColumns,
    scaleProgress(task, 0, rewriteStart),
  );

  const changedTable = setColumns(
    table,
    drafts.map(markCounter.applyDecimalMark),
  );
  await transaction.saveTable(changedTable);
  await rememberTableColumns(storage, transaction, changedTable);
  transaction.markReportUpdated(table.reportId);

  const conversions = getConversions(table, drafts);
  const removedColumns = getRemovedColumns(table, drafts);
  const rebuildsIndex = requiresIndexRebuild(table, changedTable);
  const recorder = createActionRecorder(transaction, {
    reportId: table.reportId,
    kind: 'convert',
    changeKind: 'converted',
    crew,
  });

  const rewriteRows = async storedRows => {
    const removedPhotos = storedRows
      .flatMap(row => row.photos)
      .filter(photo => isPhotoInColumns(photo, removedColumns));
    await transaction.deletePhotos(removedPhotos.map(photo => photo.uri));
    const rows = storedRows.map(row => clearColumns(row, removedColumns));
    const convertedRows = await recorder.editRows(
      changedTable,
      rows.map(row => createConversionEdit(row, conversions)),
    );
    const savedIds = new Set(convertedRows.map(row => row.id));
    const unsavedRows = rows.filter(row => !savedIds.has(row.id));
    if (removedColumns.length > 0) {
      await transaction.saveRows(changedTable, unsavedRows);
    } else if (rebuildsIndex) {
      await transaction.saveRowIndexes(changedTable, unsavedRows);
    }
  };

  if (rebuildsIndex || conversions.length > 0) {
    const subtask = scaleProgress(task, rewriteStart, 1);
    await scanRows(storage, table, subtask, rewriteRows);
  }
  // Undo restores values but not types, so it would leave the wrong decimal
  // mark. Changing the type back is what reverses such a conversion.
  if (conversions.some(conversion => conversion.changesMark)) {
    transaction.markActionUndone(recorder.actionId);
  }
  return changedTable;
};
