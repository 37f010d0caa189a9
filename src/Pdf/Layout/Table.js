import { sumBy } from '../../Core/Sums';
import { COLORS, CONTENT_WIDTH, MARGIN, TEXT_STYLES } from '../Styles';
import {
  addBackground,
  createRule,
  layOutCompletionBar,
  layOutText,
  overlayBlocks,
  padBlock,
  stackBlocks,
} from './Blocks';

const HORIZONTAL_PADDING = 6;
const VERTICAL_PADDING = 4.5;
const BAR_HEIGHT = 6;

/** Columns without a `width` share what the others leave. */
const getColumnFrames = columns => {
  const flexibleWidth =
    (CONTENT_WIDTH - sumBy(columns, column => column.width ?? 0)) /
    columns.filter(column => column.width === undefined).length;
  const getWidth = column => column.width ?? flexibleWidth;
  return columns.map((column, index) => ({
    x: MARGIN + sumBy(columns.slice(0, index), getWidth) + HORIZONTAL_PADDING,
    width: getWidth(column) - 2 * HORIZONTAL_PADDING,
    align: column.align,
  }));
};

const layOutCell = (typesetter, cell, frame) => {
  if (cell.totals) {
    return padBlock(
      layOutCompletionBar(cell.totals, { ...frame, height: BAR_HEIGHT }),
      (TEXT_STYLES.body.lineHeight - BAR_HEIGHT) / 2,
    );
  }
  const { text, style = TEXT_STYLES.body, maxLines, caption } = cell;
  const block = layOutText(typesetter, text, style, { ...frame, maxLines });
  return caption
    ? stackBlocks([
        block,
        layOutText(typesetter, caption, TEXT_STYLES.caption, frame),
      ])
    : block;
};

const layOutRow = (typesetter, cells, frames) =>
  padBlock(
    overlayBlocks(
      cells.map((cell, index) => layOutCell(typesetter, cell, frames[index])),
    ),
    VERTICAL_PADDING,
  );

const addTitle = (typesetter, title, block) =>
  stackBlocks([
    padBlock(layOutText(typesetter, title, TEXT_STYLES.subheading), 4, 5),
    block,
  ]);

/**
 * Yields the blocks of a table. Each further page repeats `title` and the header.
 *
 * - `columns`: `[{ title, width, align }]`.
 * - `rows`: arrays of cells. A cell is `{ text, style, maxLines, caption }`,
 *   or `{ totals }` for a completion bar.
 * - `isTitleHidden`: omits `title` on the first page, under a heading that says it.
 */
export function* layOutTable(typesetter, table) {
  const { title, isTitleHidden, columns, rows } = table;
  const frames = getColumnFrames(columns);
  const headerCells = columns.map(column => ({
    text: column.title,
    style: TEXT_STYLES.columnTitle,
  }));
  const header = addBackground(layOutRow(typesetter, headerCells, frames), {
    color: COLORS.primaryTint,
  });
  const repeatedHeader = addTitle(typesetter, `${title} (continued)`, header);

  yield {
    ...(isTitleHidden ? header : addTitle(typesetter, title, header)),
    marginTop: 10,
    keepsWithNext: true,
  };
  for (const [index, cells] of rows.entries()) {
    const { height, shapes } = layOutRow(typesetter, cells, frames);
    yield {
      height,
      shapes: [...shapes, createRule(height)],
      repeatedHeader,
      // Neither the first row nor the last is alone on its page.
      keepsWithNext: rows.length > 1 && [0, rows.length - 2].includes(index),
    };
  }
}
