const SqliteEnvironment = require('./SqliteEnvironment');
const { readPdf } = require('./readPdf');

/** Adds `global.readPdf`; PDF.js is an ES module, which Jest's sandbox cannot load. */
module.exports = class PdfEnvironment extends SqliteEnvironment {
  async setup() {
    await super.setup();
    this.global.readPdf = readPdf;
  }
};
