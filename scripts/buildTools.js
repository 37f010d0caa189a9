const { execFileSync } = require('child_process');
const fs = require('fs');
const os = require('os');
const path = require('path');

const PROJECT_DIRECTORY = path.join(__dirname, '..');
const MODULES_DIRECTORY = path.join(PROJECT_DIRECTORY, 'node_modules');

const runCommand = (command, args) =>
  execFileSync(command, args, {
    cwd: PROJECT_DIRECTORY,
    encoding: 'utf8',
    maxBuffer: Infinity,
  });

const runReactNative = (...args) =>
  runCommand(process.execPath, [
    path.join(MODULES_DIRECTORY, 'react-native/cli.js'),
    ...args,
  ]);

/** Bundles as a release build does, with a source map beside `bundlePath`. */
const writeReleaseBundle = ({ platform, entryFile, bundlePath }) =>
  runReactNative(
    'bundle',
    `--platform=${platform}`,
    `--entry-file=${entryFile}`,
    '--dev=false',
    '--minify=false',
    '--max-workers=2',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${path.dirname(bundlePath)}`,
  );

/** Runs the synchronous `work(directory)`, then removes the directory. */
const withTempDirectory = work => {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'splicebook-'));
  try {
    return work(directory);
  } finally {
    fs.rmSync(directory, { recursive: true });
  }
};

module.exports = {
  MODULES_DIRECTORY,
  PROJECT_DIRECTORY,
  runCommand,
  runReactNative,
  withTempDirectory,
  writeReleaseBundle,
};
