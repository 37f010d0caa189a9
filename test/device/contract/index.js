import { ARCHIVE_CASES } from './archiveCases';
import { FILE_CASES } from './fileCases';
import { SETTINGS_CASES } from './settingsCases';
import { SQL_CASES } from './sqlCases';
import { TRANSFER_CASES } from './transferCases';

/**
 * The contract of docs/device.md, for any test runner. A case is
 * `{ name, run, expected }`, and passes when `runCase` resolves `expected`.
 */
export const CONTRACT_CASES = Object.entries({
  sql: SQL_CASES,
  files: [...FILE_CASES, ...TRANSFER_CASES],
  settings: SETTINGS_CASES,
  archives: ARCHIVE_CASES,
}).flatMap(([member, cases]) =>
  cases.map(testCase => ({ ...testCase, name: `${member}: ${testCase.name}` })),
);

/** Runs the case called `name` on `device`, which must be unused. */
export const runCase = async (name, device) => {
  const directory = `${device.files.documentsDirectory}/Contract`;
  await device.files.makeDirectory(directory);
  await device.sql.open();
  const { run } = CONTRACT_CASES.find(testCase => testCase.name === name);
  return run(device, directory);
};
