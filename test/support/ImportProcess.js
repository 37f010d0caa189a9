// Imports the files named on the command line as one report, and prints its
// size or the refusal. A separate process, so that its heap can be capped.
import fs from 'fs';
import { describeError } from '../../src/Utils/ErrorMessages';
import { loadSqlite } from './loadSqlite';
import { launchTestApp } from './TestApp';
import { createTestDevice } from './TestDevice';

const importPaths = async paths => {
  const { device, controllers } = await launchTestApp(
    createTestDevice(await loadSqlite()),
  );
  const { imports, summaries } = controllers;
  const sources = [];
  for (const path of paths) {
    const { uri } = await device.createExternalFile(
      null,
      fs.readFileSync(path),
    );
    // A picker may report neither a name nor a size.
    const file = await imports.stageFile({ uri, name: null, size: null });
    sources.push(await imports.previewFile(file));
  }
  const { id } = await imports.importFiles({ reportName: 'Job', sources });
  const { tables, totals } = await summaries.loadReportSummary(id);
  return `tables=${tables.length} columns=${tables[0].columns.length} rows=${totals.rowCount}`;
};

importPaths(process.argv.slice(2))
  .catch(error => describeError(error).message)
  .then(outcome => process.stdout.write(outcome));
