import initializeSqlite from '@sqlite.org/sqlite-wasm';
import { AppError } from '../../../src/Core/AppError';
import { createBufferedAccessHandle } from './BufferedAccessHandle';
import { serveMethods } from './Rpc';

const POOL_DIRECTORY = 'sqlite';
const UNLOCK_TIMEOUT_MS = 30000;
const UNLOCK_POLL_INTERVAL_MS = 50;

let capi;
let pool;
let database;

const assertUnlocked = async directory => {
  for await (const handle of directory.values()) {
    if (handle.kind === 'directory') {
      await assertUnlocked(handle);
    } else {
      (await handle.createSyncAccessHandle()).close();
    }
  }
};

// The previous page's worker can outlive a reload. Installing the pool while
// it holds a file fails, and a failed install deletes the pool's directory.
const waitUntilPoolUnlocked = async () => {
  const root = await navigator.storage.getDirectory();
  const directory = await root.getDirectoryHandle(POOL_DIRECTORY, {
    create: true,
  });
  const deadline = Date.now() + UNLOCK_TIMEOUT_MS;
  for (;;) {
    try {
      return await assertUnlocked(directory);
    } catch (error) {
      if (
        error.name !== 'NoModificationAllowedError' ||
        Date.now() > deadline
      ) {
        throw error;
      }
      await new Promise(resolve =>
        setTimeout(resolve, UNLOCK_POLL_INTERVAL_MS),
      );
    }
  }
};

// In a private window, each call to an access handle is a round trip to the
// browser's main process, and SQLite makes up to four for each changed page.
// The pool opens its own handles, so the wrapper applies to this whole worker.
const bufferAccessHandles = () => {
  const { prototype } = self.FileSystemFileHandle;
  const { createSyncAccessHandle } = prototype;
  prototype.createSyncAccessHandle = async function () {
    return createBufferedAccessHandle(await createSyncAccessHandle.call(this));
  };
};

const assertParams = (statement, params, sql) => {
  if (params.length !== statement.parameterCount) {
    throw new Error(
      `Expected ${statement.parameterCount} params, received ${params.length}: ${sql}`,
    );
  }
  params.forEach((value, index) => {
    if (value !== null && !['string', 'number'].includes(typeof value)) {
      throw new Error(
        `Cannot bind ${typeof value} at params[${index}]: ${sql}`,
      );
    }
  });
};

// The native driver reads integers as doubles and truncates text at a NUL.
const toNativeValue = value => {
  if (typeof value === 'bigint') {
    return Number(value);
  }
  return typeof value === 'string' ? value.split('\0', 1)[0] : value;
};

const runStatement = (sql, params = []) => {
  if (!database) {
    throw new Error('The database is not open. Call sql.open() first.');
  }
  // Like the native driver, `prepare` compiles only the first statement.
  const statement = database.prepare(sql);
  try {
    assertParams(statement, params, sql);
    if (params.length > 0) {
      statement.bind(params);
    }
    const rows = [];
    while (statement.step()) {
      const row = statement.get({});
      for (const name of Object.keys(row)) {
        row[name] = toNativeValue(row[name]);
      }
      rows.push(row);
    }
    return rows;
  } catch (error) {
    // The pool reports an exceeded storage quota as SQLITE_IOERR.
    const isFull = /disk is full|disk I\/O error/.test(error.message);
    throw isFull ? new AppError('storageFull') : error;
  } finally {
    statement.finalize();
  }
};

const runBatch = statements => {
  runStatement('BEGIN EXCLUSIVE');
  try {
    statements.forEach(({ sql, params }) => runStatement(sql, params));
    runStatement('COMMIT');
  } catch (error) {
    // SQLite has already rolled back after some errors, such as SQLITE_FULL.
    if (!capi.sqlite3_get_autocommit(database)) {
      runStatement('ROLLBACK');
    }
    throw error;
  }
};

serveMethods({
  initialize: async () => {
    const [sqlite] = await Promise.all([
      initializeSqlite(),
      waitUntilPoolUnlocked(),
    ]);
    capi = sqlite.capi;
    bufferAccessHandles();
    pool = await sqlite.installOpfsSAHPoolVfs({ directory: POOL_DIRECTORY });
  },
  open: () => {
    database?.close();
    database = new pool.OpfsSAHPoolDb('/splicebook.sqlite');
    // Without exclusive locking, the pool ignores the app's request for WAL.
    // It never replays a rollback journal, so a reload could keep half a batch.
    runStatement('PRAGMA locking_mode = EXCLUSIVE');
    // A batch that outgrows the cache (in KiB) rewrites its whole log at commit.
    runStatement('PRAGMA cache_size = -200000');
  },
  query: runStatement,
  batch: runBatch,
});
