const { getDocumentProxy } = require('unpdf');

const readPage = async page => {
  const { items } = await page.getTextContent({ disableNormalization: true });
  const texts = items
    .filter(item => item.str.trim() !== '')
    .map(({ str, width, transform: [, , , , left, baseline] }) => ({
      text: str,
      left,
      right: left + width,
      baseline: Math.round(baseline),
    }));
  const lines = [...new Set(texts.map(text => text.baseline))]
    .sort((first, second) => second - first)
    .map(baseline =>
      texts
        .filter(text => text.baseline === baseline)
        .sort((first, second) => first.left - second.left)
        .map(({ text }) => text)
        .join(' '),
    );
  return { texts, lines };
};

/**
 * Extracts text with PDF.js. Resolves all `lines` in reading order, and `pages`,
 * each with its own `lines` and its positioned `texts`.
 */
exports.readPdf = async bytes => {
  const document = await getDocumentProxy(new Uint8Array(bytes));
  const pages = [];
  for (let pageNumber = 1; pageNumber <= document.numPages; pageNumber++) {
    pages.push(await readPage(await document.getPage(pageNumber)));
  }
  await document.destroy();
  return { pages, lines: pages.flatMap(page => page.lines) };
};
