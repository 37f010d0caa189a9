let modulePromise;

/** Resolves the sqlite-wasm module, initialized once per process. */
exports.loadSqlite = () => {
  modulePromise ??= import('@sqlite.org/sqlite-wasm').then(
    async ({ default: initializeModule }) => {
      const sqlite3 = await initializeModule();
      // A failed statement throws, so its console warning adds nothing.
      sqlite3.config.warn = () => {};
      return sqlite3;
    },
  );
  return modulePromise;
};
