import { PDFDocument } from '@cantoo/pdf-lib';
import { throwIfCancelled } from '../Core/AppError';
import { sumBy } from '../Core/Sums';
import { addPage, drawShapes } from './Drawing';
import { embedFonts } from './Fonts';
import { paginateBlocks } from './Layout/Pagination';
import { createTypesetter } from './Layout/Typesetter';
import {
  layOutNodeCompletion,
  layOutTableCompletion,
} from './Sections/Completion';
import { layOutFooter, layOutSubstituteNote } from './Sections/Footer';
import { layOutMeasurements } from './Sections/Measurements';
import { layOutProblems } from './Sections/Problems';
import { layOutSummary } from './Sections/Summary';

const APP_NAME = 'Splicebook';
// For progress only: the page count is unknown until the last page is laid out.
const ESTIMATED_NODES_PER_PAGE = 30;
const ESTIMATED_OTHER_PAGE_COUNT = 8;

// Blocks and pages are generated lazily, so only one page's shapes are retained.
function* layOutReport(typesetter, figures) {
  yield* layOutSummary(typesetter, figures);
  yield* layOutTableCompletion(typesetter, figures);
  yield* layOutNodeCompletion(typesetter, figures);
  yield* layOutMeasurements(typesetter, figures);
  yield* layOutProblems(typesetter, figures);
  yield* layOutSubstituteNote(typesetter);
}

const estimatePageCount = ({ tables }) =>
  ESTIMATED_OTHER_PAGE_COUNT +
  sumBy(tables, table => table.nodes.length) / ESTIMATED_NODES_PER_PAGE;

const yieldToEventLoop = () => new Promise(resolve => setTimeout(resolve, 0));

const createDocument = async ({ name, generatedAt }) => {
  const pdfDocument = await PDFDocument.create({ updateMetadata: false });
  pdfDocument.setTitle(`${name} – Progress report`, {
    showInWindowTitleBar: true,
  });
  pdfDocument.setCreator(APP_NAME);
  pdfDocument.setCreationDate(new Date(generatedAt));
  pdfDocument.setLanguage('en');
  return pdfDocument;
};

/**
 * Renders the result of `loadProgressFigures`. Resolves the file as `base64`, and
 * the `missingCharacters` that a substitute replaced. Load this with `import()`.
 */
export const renderProgressReport = async (figures, { signal, onProgress }) => {
  const pdfDocument = await createDocument(figures);
  const fonts = await embedFonts(pdfDocument);
  const typesetter = createTypesetter(fonts);
  const estimatedPageCount = estimatePageCount(figures);

  const pages = [];
  for (const shapes of paginateBlocks(layOutReport(typesetter, figures))) {
    const page = addPage(pdfDocument, fonts);
    drawShapes(page, fonts, shapes);
    pages.push(page);
    onProgress(pages.length / Math.max(estimatedPageCount, pages.length + 1));
    await yieldToEventLoop();
    throwIfCancelled(signal);
  }
  for (const [index, page] of pages.entries()) {
    const shapes = layOutFooter(typesetter, figures, index + 1, pages.length);
    drawShapes(page, fonts, shapes);
  }

  const base64 = await pdfDocument.saveAsBase64();
  onProgress(1);
  return { base64, missingCharacters: typesetter.listMissingCharacters() };
};
