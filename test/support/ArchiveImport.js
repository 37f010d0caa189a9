import { createZip } from './Zips';

/** Picks `zip`, a Buffer or the argument of `createZip`, and extracts it. */
export const openZip = async ({ device, controllers }, zip) =>
  controllers.archives.openArchive(
    await device.createExternalFile(
      'Week 2.zip',
      Buffer.isBuffer(zip) ? zip : await createZip(zip),
    ),
  );

/** Resolves the preview of each CSV in the plain `archive`. */
export const previewArchive = async (
  { controllers: { archives, imports } },
  archive,
  choices,
) => {
  const sources = [];
  for (const file of archives.listCsvFiles(archive)) {
    sources.push(
      await archives.previewFile(
        archive,
        await imports.stageFile(file),
        choices,
      ),
    );
  }
  return sources;
};

/** Imports a plain `zip` with the defaults. Resolves `{ report, summary }`. */
export const importZip = async (app, zip, { choices, task } = {}) => {
  const { archives } = app.controllers;
  const archive = await openZip(app, zip);
  try {
    const sources = await previewArchive(app, archive, choices);
    const { reportName } = sources[0];
    return await archives.importArchive({ archive, reportName, sources }, task);
  } finally {
    await archives.releaseArchive(archive);
  }
};
