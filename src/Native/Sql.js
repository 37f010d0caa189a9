import { Mutex } from 'async-mutex';
import { Platform } from 'react-native';
import RNFS from 'react-native-fs';
import { NitroSQLite, open } from 'react-native-nitro-sqlite';
import { files } from './Files';

const DATABASE = { name: 'splicebook.sqlite', location: 'Database' };

// nitro-sqlite resolves `location` against this directory. On iOS it is set by
// RNNitroSQLite_DatabaseLocation in Info.plist.
const getBaseDirectory = () =>
  Platform.OS === 'ios'
    ? `${RNFS.LibraryDirectoryPath}/Application Support`
    : RNFS.DocumentDirectoryPath;

const openConnection = () => {
  try {
    return open(DATABASE);
  } catch (error) {
    if (!error.message.includes('already open')) {
      throw error;
    }
    // The native handle outlives a reload of the JavaScript runtime.
    NitroSQLite.native.close(DATABASE.name);
    return open(DATABASE);
  }
};

// nitro-sqlite reads `params: []` as zero rows and skips the statement.
const createCommand = ({ sql, params }) =>
  params?.length > 0 ? { query: sql, params } : { query: sql };

export const createSql = () => {
  // `close` throws while a statement is queued, so `open` must wait its turn.
  const mutex = new Mutex();
  let connection = null;

  return {
    open: () =>
      mutex.runExclusive(async () => {
        connection?.close();
        connection = null;
        // Creating the directory here excludes it from backups.
        await files.makeDirectory(`${getBaseDirectory()}/${DATABASE.location}`);
        connection = openConnection();
        // Keeps the write-ahead log's index in memory. Otherwise the first read
        // writes it to a file, which fails on a full disk.
        await connection.executeAsync('PRAGMA locking_mode = EXCLUSIVE');
      }),

    query: (sql, params = []) =>
      mutex.runExclusive(async () => {
        const result = await connection.executeAsync(sql, params);
        return result.rows._array;
      }),

    batch: statements =>
      mutex.runExclusive(async () => {
        // executeBatchAsync rejects an empty list.
        if (statements.length > 0) {
          await connection.executeBatchAsync(statements.map(createCommand));
        }
      }),
  };
};
