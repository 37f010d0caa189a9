import { Platform } from 'react-native';
import RNFS from 'react-native-fs';
import { getParentPath } from '../Core/Paths';
import { assertAbsent, assertExists, runRead, runWrite } from './FileErrors';
import { encodePath } from './FileUris';

// On Android, the calls that open a stream parse the path as a URI, so an
// unescaped `#`, `?`, `%` or `:` selects the wrong file.
const getStreamPath = path =>
  Platform.OS === 'android' ? encodePath(path) : path;

const describeEntry = entry => ({
  size: entry.isDirectory() ? 0 : entry.size,
  modifiedAt: entry.mtime?.getTime() ?? 0,
  isDirectory: entry.isDirectory(),
});

const remove = async path => {
  if (!(await RNFS.exists(path))) {
    return;
  }
  await RNFS.unlink(path);
  // Android's unlink resolves even when a deletion fails.
  if (await RNFS.exists(path)) {
    throw new Error(`Failed to remove ${path}`);
  }
};

/**
 * Copies from `streamSource`, a stream path or an Android content URI.
 * A failure leaves no partial `destination`.
 */
export const copyStream = async (streamSource, destination) => {
  await assertAbsent(destination);
  try {
    await runWrite([getParentPath(destination)], () =>
      RNFS.copyFile(streamSource, getStreamPath(destination)),
    );
  } catch (error) {
    await remove(destination);
    throw error;
  }
};

export const files = {
  documentsDirectory: RNFS.DocumentDirectoryPath,

  stat: async path =>
    (await RNFS.exists(path)) ? describeEntry(await RNFS.stat(path)) : null,

  listDirectory: async path => {
    const entries = await runRead(path, () => RNFS.readDir(path));
    return entries.map(entry => ({
      name: entry.name,
      ...describeEntry(entry),
    }));
  },

  makeDirectory: path =>
    runWrite([], () =>
      RNFS.mkdir(path, { NSURLIsExcludedFromBackupKey: true }),
    ),

  read: (path, position, length) =>
    runRead(path, () =>
      RNFS.read(getStreamPath(path), length, position, 'base64'),
    ),

  write: (path, base64) =>
    runWrite([getParentPath(path)], () =>
      RNFS.writeFile(getStreamPath(path), base64, 'base64'),
    ),

  append: async (path, base64) => {
    // appendFile would create a missing file, which hides the loss of its start.
    await assertExists(path);
    await runWrite([], () =>
      RNFS.appendFile(getStreamPath(path), base64, 'base64'),
    );
  },

  move: async (source, destination) => {
    // Android's moveFile would replace an existing destination.
    await assertAbsent(destination);
    try {
      await runWrite([source, getParentPath(destination)], () =>
        RNFS.moveFile(source, destination),
      );
    } catch (error) {
      // After a failed rename, Android tries a copy, and leaves it if partial.
      if (await RNFS.exists(source)) {
        await remove(destination);
      }
      throw error;
    }
  },

  copy: (source, destination) =>
    runRead(source, () => copyStream(getStreamPath(source), destination)),

  remove,

  getFreeSpace: async () => (await RNFS.getFSInfo()).freeSpace,
};
