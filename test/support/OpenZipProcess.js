// Imports the plain ZIP on standard input, and prints the report's size.
// A separate process, so that its heap can be capped.
import fs from 'fs';
import { importZip } from './ArchiveImport';
import { loadSqlite } from './loadSqlite';
import { launchTestApp } from './TestApp';
import { createTestDevice } from './TestDevice';

const STANDARD_INPUT = 0;

const importInput = async () => {
  const app = await launchTestApp(createTestDevice(await loadSqlite()));
  const { report, summary } = await importZip(
    app,
    fs.readFileSync(STANDARD_INPUT),
  );
  const { rowCount } = await app.storage.loadTotals(report.tables[0]);
  return `rows=${rowCount} photos=${summary.attachedCount}`;
};

importInput().then(outcome => process.stdout.write(outcome));
