import { createColumn } from '../../src/Core/Columns';
import { COLOR_SCHEMES } from '../../src/Core/FiberColors';
import { matchFiberColumns } from '../../src/Core/Fibers';
import { toTableRecord } from '../../src/Core/HandOver/Format';
import { listCellPhotos } from '../../src/Core/Photos';
import { getCellValue } from '../../src/Core/Rows';
import { readStoredFile } from './Exports';
import { takePhoto } from './TestPhotos';

/** Every row with its history, deleted ones too, and its `cells` by column name. */
export const loadRows = async ({ storage, tableId }) => {
  const table = await storage.loadTable(tableId);
  const allRows = [];
  await storage.forEachRowHistoryPage(table, { includeDeleted: true }, rows =>
    allRows.push(...rows),
  );
  return allRows.map(row => ({
    ...row,
    cells: Object.fromEntries(
      table.columns.map(column => [column.name, getCellValue(row, column)]),
    ),
  }));
};

export const loadRow = async (phone, fiber) =>
  (await loadRows(phone)).find(row => row.cells.Fiber === String(fiber));

export const loadColumns = async ({ storage, tableId }) =>
  (await storage.loadTable(tableId)).columns;

export const loadColumn = async (phone, name) =>
  (await loadColumns(phone)).find(column => column.name === name);

export const readColumn = async (phone, name) =>
  (await loadRows(phone))
    .filter(row => !row.isDeleted)
    .map(row => row.cells[name]);

const locateRow = async (phone, fiber) => ({
  tableId: phone.tableId,
  rowId: (await loadRow(phone, fiber)).id,
});

const locateCell = async (phone, fiber, name) => ({
  ...(await locateRow(phone, fiber)),
  columnId: (await loadColumn(phone, name)).id,
});

export const typeValue = async (phone, fiber, name, value) =>
  phone.controllers.edits.saveCell({
    ...(await locateCell(phone, fiber, name)),
    value,
  });

export const addRow = async (phone, area, fiber) => {
  const { tableId, controllers } = phone;
  const row = await controllers.edits.addRow({
    tableId,
    hierarchyValues: [area],
  });
  const { id: columnId } = await loadColumn(phone, 'Fiber');
  await controllers.edits.saveCell({
    tableId,
    rowId: row.id,
    columnId,
    value: String(fiber),
  });
};

/** Adds a cable of three fibers under the top-level node `nodeValue`. */
export const addFibers = async (
  { storage, controllers, tableId },
  nodeValue,
) => {
  const table = await storage.loadTable(tableId);
  const schemeId = COLOR_SCHEMES[0].id;
  await controllers.fibers.addFibers({
    tableId,
    cable: { fiberCount: 3, fibersPerTube: 12, schemeId },
    columnIdsByRole: matchFiberColumns(table, schemeId),
    locationValues: { [table.columns[0].id]: nodeValue },
  });
};

export const deleteRow = async (phone, fiber) =>
  phone.controllers.edits.deleteRow(await locateRow(phone, fiber));

export const reviewRow = async (phone, fiber, status, note = '') =>
  phone.controllers.reviews.reviewRow({
    ...(await locateRow(phone, fiber)),
    review: { status, note },
  });

export const addPhoto = async (phone, fiber, content) =>
  takePhoto(phone, await locateCell(phone, fiber, 'Photo'), content);

/** Maps the names in a row's photo cell to their content, null without a file. */
export const readPhotos = async (phone, fiber) => {
  const photos = listCellPhotos(
    await loadRow(phone, fiber),
    await loadColumn(phone, 'Photo'),
  );
  return Object.fromEntries(
    photos.map(({ fileName, uri }) => [
      fileName,
      uri && readStoredFile(phone, uri).subarray(2, -2).toString(),
    ]),
  );
};

export const readPhotoContents = async (phone, fiber) =>
  Object.values(await readPhotos(phone, fiber)).sort();

export const removePhoto = async (phone, fiber, content) => {
  const photos = await readPhotos(phone, fiber);
  await phone.controllers.photos.removePhoto(
    await locateCell(phone, fiber, 'Photo'),
    Object.keys(photos).find(name => photos[name] === content),
  );
};

const changeColumns = async (phone, editColumns) =>
  phone.controllers.tables.changeColumns({
    tableId: phone.tableId,
    columns: editColumns(await loadColumns(phone)),
  });

export const addColumn = (phone, definition) =>
  changeColumns(phone, columns => [...columns, createColumn(definition)]);

export const changeColumn = (phone, name, settings) =>
  changeColumns(phone, columns =>
    columns.map(column =>
      column.name === name ? { ...column, ...settings } : column,
    ),
  );

export const deleteColumn = (phone, name) =>
  changeColumns(phone, columns =>
    columns.filter(column => column.name !== name),
  );

export const undoAction = ({ controllers, reportId }, actionId) =>
  controllers.undo.undoAction({ reportId, actionId });

export const undoLastAction = async phone =>
  undoAction(
    phone,
    (await phone.controllers.undo.loadLastAction(phone.reportId)).id,
  );

/** Everything about a report that a hand-over carries, with its ids. */
export const dumpReport = async phone => {
  const { id, name, createdAt, tables } = await phone.storage.loadReport(
    phone.reportId,
  );
  const dumpTable = async table => ({
    ...toTableRecord(table, 'everything'),
    totals: await phone.storage.loadTotals(table),
    rows: (await loadRows({ ...phone, tableId: table.id })).map(row => ({
      id: row.id,
      cells: row.cells,
      review: row.review,
      isDeleted: row.isDeleted,
      isGoneFromDesign: row.isGoneFromDesign,
      changes: row.changes.map(change => ({
        ...change,
        sequence: 0,
        actionId: null,
      })),
      photos: row.photos
        .filter(photo => photo.removedAt === null)
        .map(({ uri, ...photo }) => ({
          ...photo,
          content: readStoredFile(phone, uri).toString('hex'),
        })),
    })),
  });
  return {
    id,
    name,
    createdAt,
    tables: await Promise.all(tables.map(dumpTable)),
  };
};
