import {
  appendBezierCurve,
  beginText,
  endText,
  fill,
  lineTo,
  moveText,
  moveTo,
  PDFName,
  rectangle,
  setFillingRgbColor,
  setFontAndSize,
  showText,
} from '@cantoo/pdf-lib';
import { PAGE_HEIGHT, PAGE_WIDTH } from './Styles';

// The distance from a corner to the control points of its arc, in radii.
const CONTROL_POINT_OFFSET = 1 - (4 * (Math.SQRT2 - 1)) / 3;

// Shorter operands make a smaller file.
const roundOperands = (...values) =>
  values.map(value => Math.round(value * 1000) / 1000);

const setFillColor = hexColor =>
  setFillingRgbColor(
    ...roundOperands(
      ...hexColor.match(/\w\w/g).map(channel => parseInt(channel, 16) / 255),
    ),
  );

const traceRoundedRectangle = ({ x: left, y, width, height, radius }) => {
  const right = left + width;
  const top = PAGE_HEIGHT - y;
  const bottom = top - height;
  const offset = radius * CONTROL_POINT_OFFSET;
  const traceLine = point => lineTo(...roundOperands(...point));
  const traceCurve = (...points) =>
    appendBezierCurve(...roundOperands(...points.flat()));

  return [
    moveTo(...roundOperands(left + radius, top)),
    traceLine([right - radius, top]),
    traceCurve(
      [right - offset, top],
      [right, top - offset],
      [right, top - radius],
    ),
    traceLine([right, bottom + radius]),
    traceCurve(
      [right, bottom + offset],
      [right - offset, bottom],
      [right - radius, bottom],
    ),
    traceLine([left + radius, bottom]),
    traceCurve(
      [left + offset, bottom],
      [left, bottom + offset],
      [left, bottom + radius],
    ),
    traceLine([left, top - radius]),
    traceCurve(
      [left, top - offset],
      [left + offset, top],
      [left + radius, top],
    ),
  ];
};

const traceRectangle = ({ x, y, width, height }) => [
  rectangle(...roundOperands(x, PAGE_HEIGHT - y - height, width, height)),
];

const getRectangleOperators = shape => [
  setFillColor(shape.color),
  ...(shape.radius > 0 ? traceRoundedRectangle(shape) : traceRectangle(shape)),
  fill(),
];

const getTextOperators = ({ x, y, text, style }, fonts) => [
  setFillColor(style.color),
  beginText(),
  setFontAndSize(style.weight, style.size),
  moveText(...roundOperands(x, PAGE_HEIGHT - y)),
  showText(fonts[style.weight].encodeText(text)),
  endText(),
];

/** Adds a page on which each font's resource name is its weight. */
export const addPage = (pdfDocument, fonts) => {
  const page = pdfDocument.addPage([PAGE_WIDTH, PAGE_HEIGHT]);
  for (const [weight, font] of Object.entries(fonts)) {
    page.node.setFontDictionary(PDFName.of(weight), font.ref);
  }
  return page;
};

/** Draws `shapes`, whose `y` is measured down from the top of `page`. */
export const drawShapes = (page, fonts, shapes) => {
  const { context } = page.doc;
  const operators = shapes.flatMap(shape =>
    shape.type === 'text'
      ? getTextOperators(shape, fonts)
      : getRectangleOperators(shape),
  );
  // Unlike `page.pushOperators`, this retains only the compressed bytes.
  const stream = context.flateStream(`${operators.join('\n')}\n`);
  page.node.addContentStream(context.register(stream));
};
