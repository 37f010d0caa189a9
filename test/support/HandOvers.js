import JSZip from 'jszip';
import { previewCsv } from './CsvImport';
import { readStoredFile } from './Exports';
import { launchTestApp, seedReport } from './TestApp';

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
