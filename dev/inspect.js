// Imports a CSV with the preview's defaults into an in-memory database, and
// prints the stored table as JSON.
import fs from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { AppError } from '../src/Core/AppError';
import { describeError } from '../src/Utils/ErrorMessages';
import { loadSqlite } from '../test/support/loadSqlite';
import { launchTestApp, readTableValues } from '../test/support/TestApp';
import { createTestDevice } from '../test/support/TestDevice';

const USAGE =
  'Usage: npm run -s inspect -- FILE [--encoding latin1] [--header-line N] [--export OUT.csv]';

// npm runs a script in the project's root, not in the caller's directory.
const resolvePath = filePath =>
  path.resolve(process.env.INIT_CWD ?? '.', filePath);

const parseCommandLine = () => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      encoding: { type: 'string', default: 'utf8' },
      'header-line': { type: 'string' },
      export: { type: 'string' },
    },
  });
  const { encoding, 'header-line': headerLine } = values;
  if (
    positionals.length !== 1 ||
    !['utf8', 'latin1'].includes(encoding) ||
    (headerLine !== undefined && !/^[1-9]\d*$/.test(headerLine))
  ) {
    throw new Error(USAGE);
  }
  return {
    inputPath: resolvePath(positionals[0]),
    outputPath: values.export && resolvePath(values.export),
    choices: { encoding, headerLine: headerLine && Number(headerLine) },
  };
};

/** Launches the app on a device whose picked `uri` is a path on this computer. */
const launchApp = async () => {
  const device = createTestDevice(await loadSqlite());
  const copyFile = async (uri, destination) =>
    device.files.write(destination, await fs.readFile(uri, 'base64'));
  return launchTestApp({
    ...device,
    documents: { copyFile, discardFile: async () => {} },
  });
};

const importFile = async ({ imports }, inputPath, choices) => {
  const file = await imports.stageFile({
    uri: inputPath,
    name: path.basename(inputPath),
    size: (await fs.stat(inputPath)).size,
  });
  const preview = await imports.previewFile(file, choices);
  return imports.importFiles({
    reportName: preview.reportName,
    sources: [preview],
  });
};

const exportReport = async ({ controllers, device, storage }, report) => {
  const { files } = await controllers.exports.exportCsv({
    reportId: report.id,
  });
  return device.files.getContent(storage.getAbsolutePath(files[0].path));
};

const inspectFile = async () => {
  const { inputPath, outputPath, choices } = parseCommandLine();
  const app = await launchApp();
  const report = await importFile(app.controllers, inputPath, choices);
  if (outputPath) {
    await fs.writeFile(outputPath, await exportReport(app, report));
  }
  const table = await app.storage.loadTable(report.tables[0].id);
  console.log(
    JSON.stringify({
      delimiter: table.delimiter,
      columns: table.columns.map(({ name, type }) => ({ name, type })),
      rows: await readTableValues(app, table.id),
    }),
  );
};

inspectFile().catch(error => {
  const { title, message } = describeError(error);
  console.error(
    error instanceof AppError ? `${title}. ${message}` : error.message,
  );
  process.exitCode = 1;
});
