let modulePromise;

/** Resolves the sqlite-wasm module, initialized once per process. */
exports.loadSqlite = () => {
  modulePromise ??= import('@sqlite.org/sqlite-wasm').then(
    ({ default: initializeModule }) => initializeModule(),
  );
  return modulePromise;
};
