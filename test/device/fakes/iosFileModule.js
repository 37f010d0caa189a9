import fs from 'fs';
import { dirname } from 'path';
import { createNativeError } from './disk';

const COCOA_CODES = { missing: 260, forbidden: 513, exists: 516, full: 640 };

// The real message is localized, so an adapter cannot depend on it.
const createCocoaError = code =>
  createNativeError(`ENSCOCOAERRORDOMAIN${code}`, 'Opération impossible.');

const createOpenError = path =>
  createNativeError(
    'ENOENT',
    `ENOENT: no such file or directory, open '${path}'`,
  );

const assertExists = (path, error = createCocoaError(COCOA_CODES.missing)) => {
  if (!fs.existsSync(path)) {
    throw error;
  }
};

const assertTransferable = (source, destination) => {
  assertExists(source);
  assertExists(dirname(destination));
  if (fs.existsSync(destination)) {
    throw createCocoaError(COCOA_CODES.exists);
  }
};

const describePath = path => {
  assertExists(path);
  const stats = fs.statSync(path);
  return {
    mtime: stats.mtimeMs / 1000,
    size: stats.isDirectory() ? 96 : stats.size,
    type: stats.isDirectory() ? 'NSFileTypeDirectory' : 'NSFileTypeRegular',
  };
};

/** Models react-native-fs's RNFSManager.m. */
export const createIosFileModule = disk => {
  const writeFile = async (path, base64) => {
    const bytes = Buffer.from(base64, 'base64');
    if (!fs.existsSync(dirname(path)) || bytes.length > disk.freeBytes) {
      throw createOpenError(path);
    }
    disk.writeBytes(path, bytes);
  };

  return {
    RNFSCachesDirectoryPath: disk.cacheDirectory,
    RNFSTemporaryDirectoryPath: `${disk.cacheDirectory}/`,
    RNFSDocumentDirectoryPath: disk.documentsDirectory,
    RNFSLibraryDirectoryPath: disk.libraryDirectory,
    RNFSFileTypeRegular: 'NSFileTypeRegular',
    RNFSFileTypeDirectory: 'NSFileTypeDirectory',
    exists: async path => fs.existsSync(path),
    getFSInfo: async () => ({ freeSpace: disk.freeBytes }),
    stat: async path => describePath(path),
    readDir: async path => {
      assertExists(path);
      return fs
        .readdirSync(path)
        .map(name => ({ name, ...describePath(`${path}/${name}`) }));
    },
    mkdir: async (path, options) => {
      if (disk.freeBytes === 0) {
        assertExists(path, createCocoaError(COCOA_CODES.full));
      }
      fs.mkdirSync(path, { recursive: true });
      if (options.NSURLIsExcludedFromBackupKey) {
        disk.backupExclusions.add(path);
      }
    },
    read: async (path, length, position) => {
      assertExists(path, createOpenError(path));
      return fs
        .readFileSync(path)
        .toString('base64', position, position + length);
    },
    writeFile,
    appendFile: async (path, base64) => {
      if (!fs.existsSync(path)) {
        await writeFile(path, base64);
      } else if (!disk.writeBytes(path, Buffer.from(base64, 'base64'), 'a')) {
        throw createNativeError('ERNFS0', '(RNFS error 0.)');
      }
    },
    copyFile: async (source, destination) => {
      assertTransferable(source, destination);
      if (!disk.writeBytes(destination, fs.readFileSync(source))) {
        throw createCocoaError(COCOA_CODES.full);
      }
    },
    moveFile: async (source, destination) => {
      assertTransferable(source, destination);
      fs.renameSync(source, destination);
    },
    unlink: async path => {
      assertExists(path, createOpenError(path));
      if (disk.undeletablePaths.has(path)) {
        throw createCocoaError(COCOA_CODES.forbidden);
      }
      fs.rmSync(path, { recursive: true });
    },
  };
};
