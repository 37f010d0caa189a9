// The entry file of the bundle that checkEmptyContext.js runs.
import { createControllers } from '../../src/Controllers';
import { AppError } from '../../src/Core/AppError';

// Values cross as JSON, so that no object with Node's prototypes reaches the app.
const connectDevice = (callDevice, deviceId) => {
  const createMethod =
    (group, name) =>
    async (...args) => {
      const request = JSON.stringify({ deviceId, group, name, args });
      const { result, error } = JSON.parse(await callDevice(request));
      if (error) {
        throw new AppError(error.kind, error.details);
      }
      return result;
    };
  const createGroup = (group, constants = {}) =>
    new Proxy(constants, {
      get: (target, name) => target[name] ?? createMethod(group, name),
    });

  return {
    archives: createGroup('archives'),
    documents: createGroup('documents'),
    files: createGroup('files', { documentsDirectory: '/documents' }),
    images: createGroup('images'),
    settings: createGroup('settings'),
    sql: createGroup('sql'),
  };
};

const launchPhone = async (callDevice, deviceId) => {
  const device = connectDevice(callDevice, deviceId);
  const controllers = createControllers(device);
  await controllers.launchApp();
  return { ...controllers, device };
};

/** Stores `{ name, base64 }` as a picker or the camera would. */
const receiveFile = async ({ device }, { name, base64 }) => {
  const uri = `/cache/${name}`;
  await device.files.write(uri, base64);
  return { uri, name, size: null };
};

const readOutput = async ({ device }, { files: [{ name, path, size }] }) => ({
  name,
  base64: await device.files.read(`/documents/${path}`, 0, size),
});

const importCsv = async (phone, file, { encoding, columnsByName = {} }) => {
  const stagedFile = await phone.imports.stageFile(
    await receiveFile(phone, file),
  );
  const preview = await phone.imports.previewFile(stagedFile, { encoding });
  if (preview.error) {
    throw preview.error;
  }
  const columns = preview.columns.map(column => ({
    ...column,
    ...columnsByName[column.name],
  }));
  const report = await phone.imports.importFiles({
    reportName: preview.reportName,
    sources: [{ ...preview, columns }],
  });
  return phone.summaries.loadReportSummary(report.id);
};

const searchRows = async (phone, table, query) => {
  const reader = phone.tree.createListReader(table, { query });
  const { items } = await reader.loadWindow({ limit: 10 });
  return items.map(item => item.row);
};

const getCellIds = (table, row, columnName) => ({
  tableId: table.id,
  rowId: row.id,
  columnId: table.columns.find(column => column.name === columnName).id,
});

/** Resolves the directory into which `receiver` extracted the hand-over. */
const sendHandOver = async (sender, receiver, request) => {
  const output = await sender.handOvers.exportHandOver(request, {
    conflictResolution: 'keepBoth',
  });
  const file = await receiveFile(receiver, await readOutput(sender, output));
  return (await receiver.archives.openArchive(file)).contentDirectory;
};

const mergeHandOver = async ({ merges }, directory) => {
  const preview = await merges.previewMerge({ directory });
  await merges.applyPreview(preview.id);
};

/** Takes the input files as JSON, and resolves the outputs as JSON. */
global.runScenario = async (callDevice, inputsJson) => {
  const inputs = JSON.parse(inputsJson);
  const phone = await launchPhone(callDevice, 'crew');

  const latin1Report = await importCsv(phone, inputs.latin1Csv, {
    encoding: 'latin1',
  });
  const report = await importCsv(phone, inputs.utf8Csv, {
    encoding: 'utf8',
    columnsByName: {
      Area: { type: 'text', hierarchyLevel: 0 },
      Loss: { type: 'number', required: true, rangeMax: 0.3, unit: 'dB' },
      Photo: { type: 'photo' },
    },
  });
  const [table] = report.tables;
  const searchHits = await searchRows(phone, table, 'epissure');
  await phone.edits.saveCell({
    ...getCellIds(table, searchHits[0], 'Loss'),
    value: '0,12',
  });
  await phone.photos.keepCameraImage(
    getCellIds(table, searchHits[0], 'Photo'),
    (await receiveFile(phone, inputs.photo)).uri,
  );

  const writeOutput = async (write, { id }) =>
    readOutput(
      phone,
      await write({ reportId: id }, { conflictResolution: 'keepBoth' }),
    );
  const outputs = {
    searchHits: searchHits.map(row => row.values),
    latin1Csv: await writeOutput(phone.exports.exportCsv, latin1Report),
    csv: await writeOutput(phone.exports.exportCsv, report),
    zip: await writeOutput(phone.exports.exportZip, report),
    pdf: await writeOutput(phone.pdf.exportProgressReport, report),
  };

  const request = { reportId: report.id };
  const officePhone = await launchPhone(callDevice, 'office');
  await officePhone.handOvers.restoreHandOver({
    directory: await sendHandOver(phone, officePhone, request),
  });
  await officePhone.edits.saveCell({
    ...getCellIds(table, searchHits[0], 'Note'),
    value: 'Vérifiée',
  });
  await mergeHandOver(phone, await sendHandOver(officePhone, phone, request));
  const mergedCsv = await writeOutput(phone.exports.exportCsv, report);
  return JSON.stringify({ ...outputs, mergedCsv });
};
