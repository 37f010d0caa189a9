import fs from 'fs';
import os from 'os';

/** Builds the rejection that React Native gives JavaScript for a native error. */
export const createNativeError = (code, message) =>
  Object.assign(new Error(message), { code });

/** A phone's storage: a temporary directory with a settable `freeBytes`. */
export const createDisk = () => {
  const root = fs.mkdtempSync(`${os.tmpdir()}/splicebook-`);
  const disk = {
    documentsDirectory: `${root}/Documents`,
    libraryDirectory: `${root}/Library`,
    cacheDirectory: `${root}/Cache`,
    freeBytes: 1024 ** 3,
    backupExclusions: new Set(),
    undeletablePaths: new Set(),
    contentByUri: new Map(),

    /** Writes as many of `bytes` as fit, and returns whether all of them did. */
    writeBytes: (path, bytes, flag = 'w') => {
      const writtenBytes = bytes.subarray(0, disk.freeBytes);
      fs.writeFileSync(path, writtenBytes, { flag });
      disk.freeBytes -= writtenBytes.length;
      return writtenBytes.length === bytes.length;
    },

    createCacheFile: (name, content) => {
      const path = `${disk.cacheDirectory}/${name}`;
      fs.writeFileSync(path, content);
      return path;
    },

    dispose: () => fs.rmSync(root, { recursive: true }),
  };
  fs.mkdirSync(disk.documentsDirectory);
  fs.mkdirSync(disk.cacheDirectory);
  return disk;
};
