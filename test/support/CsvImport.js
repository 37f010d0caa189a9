import { readTableValues } from './TestApp';

/** Picks `content` (text or a Buffer) as a file, and resolves its preview. */
export const previewCsv = async (
  { device, controllers: { imports } },
  content,
  { fileName = 'Splices.csv', ...choices } = {},
) => {
  const pickedFile = await device.createExternalFile(fileName, content);
  return imports.previewFile(await imports.stageFile(pickedFile), choices);
};

/** Returns `source` with `changesByName[column.name]` applied to each column. */
export const editColumns = (source, changesByName) => ({
  ...source,
  columns: source.columns.map(column => ({
    ...column,
    ...changesByName[column.name],
  })),
});

/** Imports `source` as a new report. Resolves `{ report, table, rows }`. */
export const importSource = async (app, source, task) => {
  const { imports } = app.controllers;
  const report = await imports
    .importFiles({ reportName: source.reportName, sources: [source] }, task)
    .finally(() => imports.releaseFile(source.file));
  const table = await app.storage.loadTable(report.tables[0].id);
  return { report, table, rows: await readTableValues(app, table.id) };
};

/** Imports `content` with the preview's defaults. */
export const importCsv = async (app, content, choices) =>
  importSource(app, await previewCsv(app, content, choices));

/** Resolves the text of a one-table report's default CSV export. */
export const exportCsvText = async (
  { controllers, device, storage },
  request,
) => {
  const { files } = await controllers.exports.exportCsv(request);
  return device.files
    .getContent(storage.getAbsolutePath(files[0].path))
    .toString();
};
