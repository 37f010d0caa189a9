import fs from 'fs';
import { dirname } from 'path';
import { createNativeError } from './disk';

const createGenericError = message =>
  createNativeError('EUNSPECIFIED', message);
const createOpenError = path =>
  createNativeError('ENOENT', `ENOENT: open '${path}'`);

// getFileUri: a `:` starts a scheme, `#` and `?` end the path, `%` is decoded.
const parseStreamPath = path => {
  if (path.includes(':')) {
    throw createOpenError(path);
  }
  return decodeURIComponent(path.split(/[#?]/)[0]);
};

const describePath = path => {
  const stats = fs.statSync(path);
  return {
    mtime: Math.floor(stats.mtimeMs / 1000),
    size: stats.isDirectory() ? 3452 : stats.size,
    type: stats.isDirectory() ? 1 : 0,
  };
};

const assertExists = (path, message) => {
  if (!fs.existsSync(path)) {
    throw createGenericError(message);
  }
};

/** Models react-native-fs's RNFSManager.java. */
export const createAndroidFileModule = disk => {
  const readStream = path => {
    if (disk.contentByUri.has(path)) {
      return Buffer.from(disk.contentByUri.get(path));
    }
    if (!fs.existsSync(parseStreamPath(path))) {
      throw createOpenError(path);
    }
    return fs.readFileSync(parseStreamPath(path));
  };

  const writeStream = (path, bytes, flag) => {
    if (!fs.existsSync(dirname(parseStreamPath(path)))) {
      throw createOpenError(path);
    }
    if (!disk.writeBytes(parseStreamPath(path), bytes, flag)) {
      throw createGenericError(
        'write failed: ENOSPC (No space left on device)',
      );
    }
  };

  return {
    RNFSCachesDirectoryPath: disk.cacheDirectory,
    RNFSTemporaryDirectoryPath: disk.cacheDirectory,
    RNFSDocumentDirectoryPath: disk.documentsDirectory,
    RNFSFileTypeRegular: 0,
    RNFSFileTypeDirectory: 1,
    exists: async path => fs.existsSync(path),
    getFSInfo: async () => ({ freeSpace: disk.freeBytes }),
    stat: async path => {
      assertExists(path, 'File does not exist');
      return describePath(path);
    },
    readDir: async path => {
      assertExists(path, 'Folder does not exist');
      return fs
        .readdirSync(path)
        .map(name => ({ name, ...describePath(`${path}/${name}`) }));
    },
    mkdir: async path => {
      if (disk.freeBytes > 0) {
        fs.mkdirSync(path, { recursive: true });
      }
      assertExists(path, 'Directory could not be created');
    },
    read: async (path, length, position) =>
      readStream(path).toString('base64', position, position + length),
    writeFile: async (path, base64) =>
      writeStream(path, Buffer.from(base64, 'base64')),
    appendFile: async (path, base64) =>
      writeStream(path, Buffer.from(base64, 'base64'), 'a'),
    copyFile: async (source, destination) =>
      writeStream(destination, readStream(source)),
    moveFile: async (source, destination) => {
      try {
        fs.renameSync(source, destination);
      } catch {
        writeStream(destination, readStream(source));
        fs.rmSync(source);
      }
    },
    unlink: async path => {
      assertExists(path, 'File does not exist');
      if (!disk.undeletablePaths.has(path)) {
        fs.rmSync(path, { recursive: true });
      }
    },
  };
};
