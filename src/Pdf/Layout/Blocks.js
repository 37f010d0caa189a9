import { getCompletionStatus } from '../../Core/Completion';
import { COLORS, CONTENT_WIDTH, MARGIN, TEXT_STYLES } from '../Styles';

// A block is `{ height, shapes }` and is never split between pages. A shape's
// `x` is measured from the page's left edge, and its `y` down from the block's
// top. Pagination.js lists a block's optional members.

const CAP_HEIGHT_EMS = 0.7;
const CONTENT_FRAME = { x: MARGIN, width: CONTENT_WIDTH };
const TILE_GAP = 8;
const TILE_PADDING = 9;
const TILE_RADIUS = 5;

const createRectangle = ({ x, y, width, height, color, radius = 0 }) => ({
  type: 'rectangle',
  x,
  y,
  width,
  height,
  color,
  radius,
});

export const createRule = y =>
  createRectangle({ ...CONTENT_FRAME, y, height: 0.5, color: COLORS.border });

export const createSpacer = height => ({ height, shapes: [] });

export const offsetShapes = (shapes, offset) =>
  shapes.map(shape => ({ ...shape, y: shape.y + offset }));

/** Joins `blocks` from top to bottom. */
export const stackBlocks = blocks =>
  blocks.reduce((stack, block) => ({
    height: stack.height + block.height,
    shapes: [...stack.shapes, ...offsetShapes(block.shapes, stack.height)],
  }));

/** Joins `blocks` at their top edges. Later blocks are drawn above. */
export const overlayBlocks = blocks => ({
  height: Math.max(...blocks.map(block => block.height)),
  shapes: blocks.flatMap(block => block.shapes),
});

export const padBlock = (block, top, bottom = top) => ({
  height: top + block.height + bottom,
  shapes: offsetShapes(block.shapes, top),
});

/** `rectangle` has the `color`, and optionally an `x`, `width` and `radius`. */
export const addBackground = ({ height, shapes }, rectangle) => ({
  height,
  shapes: [
    createRectangle({ ...CONTENT_FRAME, y: 0, height, ...rectangle }),
    ...shapes,
  ],
});

/** `frame` is `{ x, width, align, maxLines }`. A text shape's `y` is its baseline. */
export const layOutText = (typesetter, text, style, frame) => {
  const { x, width, align, maxLines } = { ...CONTENT_FRAME, ...frame };
  const lines = typesetter.wrapText(text, style, width, maxLines);
  const baseline = (style.lineHeight + style.size * CAP_HEIGHT_EMS) / 2;
  return {
    height: lines.length * style.lineHeight,
    shapes: lines.map((line, index) => ({
      type: 'text',
      x: align === 'right' ? x + width - line.width : x,
      y: baseline + index * style.lineHeight,
      text: line.text,
      style,
    })),
  };
};

/** `frame` is `{ x, width, height }`. */
export const layOutCompletionBar = (totals, frame) => {
  const track = { ...CONTENT_FRAME, ...frame, y: 0, radius: frame.height / 2 };
  const shapes = [createRectangle({ ...track, color: COLORS.track })];
  const status = getCompletionStatus(totals);
  if (status !== 'empty') {
    const width = (track.width * totals.filledCount) / totals.countedCount;
    shapes.push(
      createRectangle({
        ...track,
        width: Math.max(width, track.height),
        color: status === 'complete' ? COLORS.success : COLORS.primary,
      }),
    );
  }
  return { height: track.height, shapes };
};

export const layOutHeading = (typesetter, title, description) => ({
  ...stackBlocks([
    layOutText(typesetter, title, TEXT_STYLES.heading),
    createSpacer(2),
    layOutText(typesetter, description, TEXT_STYLES.note),
  ]),
  marginTop: 28,
  keepsWithNext: true,
});

/** One row of `tiles`, each `{ value, label, tone }`. */
export const layOutTiles = (typesetter, tiles) => {
  const width = (CONTENT_WIDTH + TILE_GAP) / tiles.length - TILE_GAP;
  const getTileX = index => MARGIN + index * (width + TILE_GAP);
  const texts = tiles.map(({ value, label, tone }, index) => {
    const frame = {
      x: getTileX(index) + TILE_PADDING,
      width: width - 2 * TILE_PADDING,
    };
    const style = { ...TEXT_STYLES.figure, color: tone?.text ?? COLORS.text };
    return stackBlocks([
      layOutText(typesetter, label, TEXT_STYLES.caption, frame),
      layOutText(typesetter, value, style, frame),
    ]);
  });
  return tiles.reduce(
    (block, { tone }, index) =>
      addBackground(block, {
        x: getTileX(index),
        width,
        radius: TILE_RADIUS,
        color: tone?.tint ?? COLORS.surface,
      }),
    padBlock(overlayBlocks(texts), TILE_PADDING),
  );
};
