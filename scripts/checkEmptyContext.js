// Runs Metro's release bundle of the non-UI code with only the built-ins that
// the phone has, and verifies its outputs here, outside that context.
const assert = require('assert/strict');
const { execFileSync } = require('child_process');
const fs = require('fs');
const path = require('path');
const vm = require('vm');
const { createMemoryArchives } = require('../test/support/MemoryArchives');
const { createTestDevice } = require('../test/support/TestDevice');
const { createJpegBytes } = require('../test/support/TestPhotos');
const { loadSqlite } = require('../test/support/loadSqlite');
const { readPdf } = require('../test/support/readPdf');
const { createHermesContext } = require('./emptyContext/createHermesContext');
const { withTempDirectory, writeReleaseBundle } = require('./buildTools');

const joinRecords = (...records) => `${records.join('\r\n')}\r\n`;

const BOM = '\ufeff';
const PHOTO_BYTES = createJpegBytes();
const PHOTO_NAME = 'Job_Шкаф_Photo_01.jpg';
const LATIN1_CSV = joinRecords('Câble;État', 'Bâtiment Ø;Réservé');
const UTF8_CSV = joinRecords(
  'Area,Note,Loss,Photo',
  'Шкаф,Épissure,,',
  'Αθήνα,"光纤, 🧵",0.5,',
);
const EDITED_CSV = UTF8_CSV.replace(
  'Épissure,,',
  `Épissure,0.12,${PHOTO_NAME}`,
);
const MERGED_CSV = EDITED_CSV.replace('Épissure', 'Vérifiée');

const createInput = (name, bytes) => ({
  name,
  base64: bytes.toString('base64'),
});

const getBytes = output => Buffer.from(output.base64, 'base64');

/** Returns the `callDevice` of scenario.js, with one device for each id. */
const createDeviceHost = sqlite3 => {
  const devicesById = {};
  const createDevice = () => {
    const device = createTestDevice(sqlite3);
    return { ...device, archives: createMemoryArchives(device.files) };
  };

  return async request => {
    const { deviceId, group, name, args } = JSON.parse(request);
    devicesById[deviceId] ??= createDevice();
    try {
      const result = await devicesById[deviceId][group][name](...args);
      return JSON.stringify({ result });
    } catch (error) {
      if (error.name !== 'AppError') {
        throw error;
      }
      return JSON.stringify({ error });
    }
  };
};

const bundleScenario = () =>
  withTempDirectory(directory => {
    const bundlePath = path.join(directory, 'scenario.bundle');
    writeReleaseBundle({
      platform: 'android',
      entryFile: 'scripts/emptyContext/scenario.js',
      bundlePath,
    });
    return fs.readFileSync(bundlePath, 'utf8');
  });

const runScenario = async bundle => {
  const context = createHermesContext();
  vm.runInContext(bundle, context, { filename: 'scenario.bundle' });
  const inputs = {
    latin1Csv: createInput('Réseau.csv', Buffer.from(LATIN1_CSV, 'latin1')),
    utf8Csv: createInput('Job.csv', Buffer.from(UTF8_CSV)),
    photo: createInput('camera.jpg', PHOTO_BYTES),
  };
  const callDevice = createDeviceHost(await loadSqlite());
  return JSON.parse(
    await context.runScenario(callDevice, JSON.stringify(inputs)),
  );
};

// The app encodes its headers with JSZip, so another program must read them.
const verifyZip = bytes =>
  withTempDirectory(directory => {
    const zipPath = path.join(directory, 'export.zip');
    fs.writeFileSync(zipPath, bytes);
    const readEntry = pattern =>
      execFileSync('unzip', ['-p', zipPath, pattern]);
    execFileSync('unzip', ['-t', zipPath]);
    assert.equal(String(readEntry('Job.csv')), BOM + EDITED_CSV);
    assert.deepEqual(readEntry('photos/*.jpg'), PHOTO_BYTES);
  });

const verifyPdf = async bytes => {
  const { lines } = await readPdf(bytes);
  for (const expectedLine of [
    'Шкаф 1 1 of 1 100%',
    'Αθήνα 1 1 of 1 100%',
    'Loss at most 0.3 dB 2 0.12 0.31 0.50 1',
  ]) {
    assert.ok(
      lines.includes(expectedLine),
      `The PDF has no line "${expectedLine}":\n${lines.join('\n')}`,
    );
  }
};

const checkEmptyContext = async () => {
  // A promise that never settles would otherwise end the process with code 0.
  process.exitCode = 1;
  const outputs = await runScenario(bundleScenario());

  assert.deepEqual(outputs.searchHits, [['Шкаф', 'Épissure', '', '']]);
  assert.equal(String(getBytes(outputs.latin1Csv)), BOM + LATIN1_CSV);
  assert.equal(String(getBytes(outputs.csv)), BOM + EDITED_CSV);
  assert.equal(String(getBytes(outputs.mergedCsv)), BOM + MERGED_CSV);
  verifyZip(getBytes(outputs.zip));
  await verifyPdf(getBytes(outputs.pdf));
  console.log(`Empty context: verified ${Object.keys(outputs).join(', ')}`);
  process.exitCode = 0;
};

checkEmptyContext();
