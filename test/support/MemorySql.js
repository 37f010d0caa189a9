const requireBindableParams = params => {
  const index = params.findIndex(
    value => value !== null && !['string', 'number'].includes(typeof value),
  );
  if (index >= 0) {
    throw new TypeError(`params[${index}] cannot be bound: ${params[index]}`);
  }
};

/** The device's `sql` on an in-memory database of the `sqlite3` module. */
export const createMemorySql = sqlite3 => {
  const database = new sqlite3.oo1.DB(':memory:');

  const executeStatement = ({ sql, params = [] }) => {
    requireBindableParams(params);
    const bind = params.length > 0 ? params : undefined;
    return database.selectObjects(sql, bind).map(record => ({ ...record }));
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
    close: () => database.close(),
  };
};
