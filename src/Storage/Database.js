import { AppError } from '../Core/AppError';

// In KiB. A write to every row of a large table updates indexes at random.
const USE_LARGE_CACHE = 'PRAGMA cache_size = -8192';
const USE_SMALL_CACHE = 'PRAGMA cache_size = -128';

const NEW_DATABASE_PRAGMAS = [
  'PRAGMA page_size = 8192',
  // Deleting a report returns its space to the phone.
  'PRAGMA auto_vacuum = FULL',
];
const CONNECTION_PRAGMAS = [
  'PRAGMA journal_mode = WAL',
  'PRAGMA journal_size_limit = 8388608',
  // WAL lowers this default, which could lose a commit on power loss.
  'PRAGMA synchronous = FULL',
  'PRAGMA foreign_keys = ON',
  USE_LARGE_CACHE,
  // Android 12 and older give SQLite no writable temporary directory.
  'PRAGMA temp_store = MEMORY',
];

const rethrowSqlError = error => {
  throw /database or disk is full/i.test(error.message)
    ? new AppError('storageFull', {}, error)
    : error;
};

/** Wraps the device's SQL `driver` with versioning and error kinds. */
export const createDatabase = (driver, migrations) => {
  const query = (sql, params = []) =>
    driver.query(sql, params).catch(rethrowSqlError);
  const batch = statements => driver.batch(statements).catch(rethrowSqlError);

  /**
   * A `query` that reads each page of a large table once. With a small page
   * cache, SQLite reads into buffers that are still in the CPU's cache.
   */
  const runScan = async (sql, params) => {
    await query(USE_SMALL_CACHE);
    try {
      return await query(sql, params);
    } finally {
      await query(USE_LARGE_CACHE);
    }
  };

  const open = async () => {
    await driver.open();
    const [{ user_version: storedVersion }] = await query(
      'PRAGMA user_version',
    );
    if (storedVersion > migrations.length) {
      throw new AppError('databaseTooNew', { storedVersion });
    }
    const pragmas =
      storedVersion === 0
        ? [...NEW_DATABASE_PRAGMAS, ...CONNECTION_PRAGMAS]
        : CONNECTION_PRAGMAS;
    for (const pragma of pragmas) {
      await query(pragma);
    }
    for (let version = storedVersion; version < migrations.length; version++) {
      const statements = [
        ...migrations[version],
        `PRAGMA user_version = ${version + 1}`,
      ];
      await batch(statements.map(sql => ({ sql })));
    }
  };

  return { open, query, runScan, batch };
};
