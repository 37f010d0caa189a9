import JSZip from 'jszip';
import { createColumn } from '../../src/Core/Columns';
import { COLOR_SCHEMES } from '../../src/Core/FiberColors';
import { matchFiberColumns } from '../../src/Core/Fibers';
import { toTableRecord } from '../../src/Core/HandOver/Format';
import { listCellPhotos } from '../../src/Core/Photos';
import { getCellValue } from '../../src/Core/Rows';
import { previewCsv } from './CsvImport';
import { readStoredFile } from './Exports';
import { launchTestApp, seedReport } from './TestApp';
import { takePhoto } from './TestPhotos';

// A phone is a test app with the `reportId` and `tableId` of one job. Rows are
// addressed by their Fiber value, and columns by name.

export const JOB_COLUMNS = [
  { name: 'Area', hierarchyLevel: 0 },
  { name: 'Fiber' },
  { name: 'Loss', type: 'number' },
  { name: 'Note' },
  { name: 'Photo', type: 'photo', allowsNotApplicable: true },
];
const JOB_ROWS = [
  ['North', '1'],
  ['North', '2', '', 'planned'],
  ['South', '3'],
];

export const launchPhone = async (crewName, device) => {
  const app = await launchTestApp(device);
  await app.controllers.settings.updateSettings({ crewName });
  return app;
};

const withReport = (app, report) => ({
  ...app,
  reportId: report.id,
  tableId: report.tables[0].id,
});

export const seedJob = async (
  app,
  { columns = JOB_COLUMNS, rows = JOB_ROWS } = {},
) => withReport(app, (await seedReport(app, { columns, rows })).report);

/** Resolves the ZIP as a Buffer. */
export const exportHandOver = async (phone, request) => {
  const { files } = await phone.controllers.handOvers.exportHandOver(
    { reportId: phone.reportId, ...request },
    { conflictResolution: 'replace', allowsMissingPhotos: true },
  );
  return readStoredFile(phone, files[0].path);
};

/** Resolves `zipBytes` after `editZip(zip)` has altered the loaded archive. */
export const rewriteZip = async (zipBytes, editZip) => {
  const zip = await JSZip.loadAsync(zipBytes);
  await editZip(zip);
  return zip.generateAsync({ type: 'nodebuffer' });
};

export const rewriteEntry = (zipBytes, name, editText) =>
  rewriteZip(zipBytes, async zip =>
    zip.file(name, editText(await zip.file(name).async('string'))),
  );

export const withExtractedZip = async (
  { device, controllers },
  zipBytes,
  work,
) => {
  const archive = await controllers.archives.openArchive(
    await device.createExternalFile('Job.zip', zipBytes),
  );
  try {
    return await work(archive.contentDirectory);
  } finally {
    await controllers.archives.releaseArchive(archive);
  }
};

export const inspectZip = (app, zipBytes) =>
  withExtractedZip(app, zipBytes, app.controllers.handOvers.inspectHandOver);

export const restoreZip = (app, zipBytes, request) =>
  withExtractedZip(app, zipBytes, async directory =>
    withReport(
      app,
      await app.controllers.handOvers.restoreHandOver({
        directory,
        ...request,
      }),
    ),
  );

/** Resolves the office's phone, then one that joined its job for each crew. */
export const startJob = async (crewNames, { content, ...job } = {}) => {
  const phones = [await seedJob(await launchPhone('Office'), job)];
  const zipBytes = await exportHandOver(phones[0], { content });
  for (const crewName of crewNames) {
    phones.push(await restoreZip(await launchPhone(crewName), zipBytes));
  }
  return phones;
};

/** Applies `preview`. Resolves it with its `actionId` and its `items` by list. */
export const applyPreview = async (
  { controllers: { merges } },
  preview,
  choice,
) => {
  const previewId = preview.id;
  const items = {};
  try {
    for (const list of ['added', 'changed', 'conflict']) {
      items[list] = await merges.loadItems({
        previewId,
        list,
        offset: 0,
        limit: 100,
      });
    }
    if (choice) {
      await merges.resolveAllConflicts({ previewId, choice });
    }
    return { ...preview, ...(await merges.applyPreview(previewId)), items };
  } finally {
    await merges.releasePreview(previewId);
  }
};

/** Without a `choice`, any conflict rejects with kind `conflictsUnresolved`. */
export const mergeZip = (phone, zipBytes, { choice, ...request } = {}) =>
  withExtractedZip(phone, zipBytes, async directory =>
    applyPreview(
      phone,
      await phone.controllers.merges.previewMerge({ directory, ...request }),
      choice,
    ),
  );

/** Merges with the suggested key of the preview's first match offer. */
export const mergeMatchingRows = async (phone, sender) =>
  withExtractedZip(phone, await exportHandOver(sender), async directory => {
    const { merges } = phone.controllers;
    const { id, matchOffers } = await merges.previewMerge({ directory });
    await merges.releasePreview(id);
    const [{ tableId, keyColumnIds }] = matchOffers;
    const keyColumnIdsByTableId = { [tableId]: keyColumnIds };
    return applyPreview(
      phone,
      await merges.previewMerge({ directory, keyColumnIdsByTableId }),
    );
  });

export const mergeFrom = async (phone, sender, options) =>
  mergeZip(phone, await exportHandOver(sender), options);

/** Applies the CSV `source`, with the suggested key unless `keyNames` is given. */
export const updateFromSource = async (
  phone,
  source,
  { choice, keyNames, handOver } = {},
) => {
  const { updates } = phone.controllers;
  const request = { tableId: phone.tableId, source, handOver };
  const { sharedColumns, suggestedKeyColumnIds } =
    await updates.describeUpdate(request);
  const keyColumnIds = keyNames
    ? sharedColumns
        .filter(({ name }) => keyNames.includes(name))
        .map(({ id }) => id)
    : suggestedKeyColumnIds;
  return applyPreview(
    phone,
    await updates.previewUpdate({ ...request, keyColumnIds }),
    choice,
  );
};

export const updateFromCsv = async (phone, text, options) => {
  const source = await previewCsv(phone, text);
  return updateFromSource(phone, source, options).finally(() =>
    phone.controllers.imports.releaseFile(source.file),
  );
};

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
