const { TestEnvironment } = require('jest-environment-node');
const { loadSqlite } = require('./loadSqlite');

/** Exposes sqlite-wasm as `global.sqlite3`; it cannot load inside Jest's sandbox. */
module.exports = class SqliteEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    this.global.sqlite3 = await loadSqlite();
  }
};
