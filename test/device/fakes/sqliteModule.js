import { truncateTextAtNul } from '../../support/MemorySql';

const createException = message =>
  new Error(`[NativeNitroSQLiteException] ${message}`);

const assertBindable = value => {
  if (
    value !== null &&
    !['string', 'number', 'boolean'].includes(typeof value)
  ) {
    throw new Error(`Cannot convert "${value}" to any type in variant`);
  }
};

// batchParamsToCommands reads an empty array as a list of zero rows.
const expandCommand = ({ query, params }) =>
  params?.every(Array.isArray)
    ? params.map(row => ({ query, params: row }))
    : [{ query, params }];

/** Models react-native-nitro-sqlite's C++ layer on sqlite-wasm. */
export const createSqliteModule = baseDirectory => {
  const database = new global.sqlite3.oo1.DB(':memory:');

  const execute = (query, params = []) => {
    if (!sqliteModule.openDirectory) {
      throw createException('Database is not open');
    }
    params.forEach(assertBindable);
    try {
      return database
        .selectObjects(query, params.length ? params : undefined)
        .map(truncateTextAtNul);
    } catch (error) {
      throw createException(`[SqlExecutionError] ${error.message}`);
    }
  };

  const rollBack = () => {
    if (!global.sqlite3.capi.sqlite3_get_autocommit(database)) {
      database.exec('ROLLBACK');
    }
  };

  const sqliteModule = {
    /** The directory of the open database, or null. */
    openDirectory: null,

    open: (name, location = '') => {
      if (sqliteModule.openDirectory) {
        throw createException(`Database ${name} is already open.`);
      }
      sqliteModule.openDirectory = `${baseDirectory}/${location}`;
    },
    close: name => {
      if (!sqliteModule.openDirectory) {
        throw createException(`${name} is not open`);
      }
      rollBack();
      sqliteModule.openDirectory = null;
    },
    executeAsync: async (name, query, params) => ({
      results: execute(query, params),
    }),
    executeBatchAsync: async (name, batchCommands) => {
      const commands = batchCommands.flatMap(expandCommand);
      if (commands.length === 0) {
        throw createException('No SQL batch commands provided');
      }
      try {
        execute('BEGIN EXCLUSIVE TRANSACTION');
        commands.forEach(({ query, params }) => execute(query, params));
        execute('COMMIT');
      } catch (error) {
        rollBack();
        throw error;
      }
    },
    dispose: () => database.close(),
  };
  return sqliteModule;
};
