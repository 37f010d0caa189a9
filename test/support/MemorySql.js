const requireBindableParams = params => {
  const index = params.findIndex(
    value => value !== null && !['string', 'number'].includes(typeof value),
  );
  if (index >= 0) {
    throw new TypeError(`params[${index}] cannot be bound: ${params[index]}`);
  }
};

/** The phone's driver reads text as a C string, which ends at the first NUL. */
export const truncateTextAtNul = record =>
  Object.fromEntries(
    Object.entries(record).map(([name, value]) => [
      name,
      typeof value === 'string' ? value.split('\0', 1)[0] : value,
    ]),
  );

const loadBytes = ({ capi, wasm }, database, bytes) => {
  const pointer = wasm.alloc(bytes.length);
  wasm.heap8u().set(bytes, pointer);
  database.checkRc(
    capi.sqlite3_deserialize(
      database.pointer,
      'main',
      pointer,
      bytes.length,
      bytes.length,
      capi.SQLITE_DESERIALIZE_FREEONCLOSE + capi.SQLITE_DESERIALIZE_RESIZEABLE,
    ),
  );
};

/**
 * The device's `sql` on an in-memory database of the `sqlite3` module, which
 * starts empty or as the database file `initialBytes`.
 */
export const createMemorySql = (sqlite3, initialBytes) => {
  const database = new sqlite3.oo1.DB(':memory:');
  if (initialBytes) {
    loadBytes(sqlite3, database, initialBytes);
  }

  const executeStatement = ({ sql, params = [] }) => {
    requireBindableParams(params);
    const bind = params.length > 0 ? params : undefined;
    return database.selectObjects(sql, bind).map(truncateTextAtNul);
  };

  return {
    open: async () => {},
    query: async (sql, params) => executeStatement({ sql, params }),
    batch: async statements => {
      if (statements.length === 0) {
        throw new Error('statements must not be empty');
      }
      database.exec('BEGIN');
      try {
        statements.forEach(executeStatement);
        database.exec('COMMIT');
      } catch (error) {
        // SQLITE_FULL may already have rolled the transaction back.
        if (!sqlite3.capi.sqlite3_get_autocommit(database.pointer)) {
          database.exec('ROLLBACK');
        }
        throw error;
      }
    },
    exportBytes: () => sqlite3.capi.sqlite3_js_db_export(database.pointer),
    close: () => database.close(),
  };
};
