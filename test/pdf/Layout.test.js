/** @jest-environment ./test/support/PdfEnvironment.js */
import fc from 'fast-check';
import { MAX_REVIEW_NOTE_LENGTH } from '../../src/Core/Limits';
import { paginateBlocks } from '../../src/Pdf/Layout/Pagination';
import { CONTENT_BOTTOM, MARGIN, PAGE_WIDTH } from '../../src/Pdf/Styles';
import {
  createNodeRows,
  exportPdf,
  exportSeededPdf,
  LOSS_COLUMNS,
} from '../support/ProgressReports';
import { launchTestApp, seedReport } from '../support/TestApp';

describe('a table longer than a page', () => {
  const rows = createNodeRows(70, '0.1');
  let pdf;

  beforeAll(async () => {
    pdf = await exportSeededPdf({ rows });
  });

  test('has each row once, in order', () => {
    expect(pdf.lines.filter(line => /^N\d/.test(line))).toEqual(
      rows.map(([name]) => `${name} 1 1 of 1 100%`),
    );
  });

  test('repeats its title and header', () => {
    expect(pdf.pages[1].lines.slice(0, 2)).toEqual([
      'Splices (continued)',
      'Area Rows Fields filled Complete',
    ]);
  });

  test('has numbered pages', () => {
    expect(pdf.pages.map(page => page.lines.at(-1).split(' · ')[1])).toEqual(
      [1, 2, 3, 4].map(pageNumber => `Page ${pageNumber} of 4`),
    );
  });
});

describe('long text', () => {
  test('a name wraps between words', async () => {
    const name =
      'Northern distribution network extension and repair, second phase';
    const { lines } = await exportSeededPdf({ name });
    expect(`${lines[0]} ${lines[1]}`).toBe(name);
  });

  test('a name without spaces stays inside the margins', async () => {
    const { pages } = await exportSeededPdf({
      name: 'W'.repeat(80),
      tableName: 'W'.repeat(60),
      rows: [['W'.repeat(200), '']],
    });
    const rightEdges = pages.flatMap(page =>
      page.texts.map(text => text.right),
    );
    expect(Math.max(...rightEdges)).toBeCloseTo(PAGE_WIDTH - MARGIN, 0);
  });

  test('a name of more than 12 lines ends in an ellipsis', async () => {
    const { lines } = await exportSeededPdf({
      rows: [['x'.repeat(100000), '0']],
    });
    const nameLines = lines.filter(line => line.startsWith('xxx'));
    expect(nameLines).toHaveLength(12);
    expect(nameLines.at(-1)).toMatch(/x…$/);
  });

  test('the longest Redo note is shown to its end', async () => {
    const app = await launchTestApp();
    const { report, table, rows } = await seedReport(app, {
      columns: LOSS_COLUMNS,
      rows: [['North', '0']],
    });
    const note = ' END'.padStart(MAX_REVIEW_NOTE_LENGTH, 'WRONG COLOUR. ');
    await app.controllers.reviews.reviewRow({
      tableId: table.id,
      rowId: rows[0].id,
      review: { status: 'redo', note },
    });

    const { lines } = await exportPdf(app, report);
    expect(lines).toContainEqual(expect.stringMatching(/END$/));
  });
});

describe('paginateBlocks', () => {
  const createBlock = (fields, id) => ({
    ...fields,
    shapes: [{ id, y: 0, height: fields.height }],
  });

  test('moves a heading to the page of the block that follows it', () => {
    const blocks = [
      { height: 700 },
      { height: 30, keepsWithNext: true },
      { height: 100 },
    ].map(createBlock);
    const pages = [...paginateBlocks(blocks)];
    expect(pages.map(shapes => shapes.map(({ id }) => id))).toEqual([
      [0],
      [1, 2],
    ]);
  });

  test('places every block above the footer', () => {
    const blockFields = fc.record({
      height: fc.integer({ min: 1, max: 500 }),
      marginTop: fc.nat(30),
      keepsWithNext: fc.boolean(),
    });
    fc.assert(
      fc.property(fc.array(blockFields), fieldList => {
        const shapes = [...paginateBlocks(fieldList.map(createBlock))].flat();
        expect(
          shapes.filter(({ y, height }) => y + height <= CONTENT_BOTTOM),
        ).toHaveLength(fieldList.length);
      }),
      { seed: 1 },
    );
  });
});
