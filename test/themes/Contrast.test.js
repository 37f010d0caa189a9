import { DARK_THEME, LIGHT_THEME } from '../../src/Themes';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_GRAPHIC_CONTRAST = 3;
const TEXT_COLORS = [
  'text',
  'mutedText',
  'primaryText',
  'success',
  'warning',
  'danger',
];
const BACKGROUNDS = [
  'page',
  'card',
  'surface',
  'primaryTint',
  'successTint',
  'warningTint',
  'dangerTint',
];
const TEXT_PAIRS = [
  ...TEXT_COLORS.flatMap(text =>
    BACKGROUNDS.map(background => [text, background]),
  ),
  ['onPrimary', 'primary'],
  ['onPrimary', 'gradientEnd'],
  ['onPrimary', 'dangerFill'],
  ['onPrimaryMuted', 'primary'],
  ['onPrimaryMuted', 'gradientEnd'],
  ['onMedia', 'media'],
];

const parseHex = hex => hex.match(/\w\w/g).map(pair => parseInt(pair, 16));

const blendColors = (rgba, backgroundHex) => {
  const channels = rgba.match(/[\d.]+/g).map(Number);
  const alpha = channels[3];
  return parseHex(backgroundHex).map(
    (background, index) => channels[index] * alpha + background * (1 - alpha),
  );
};

/** Relative luminance as WCAG 2 defines it. */
const getLuminance = channels => {
  const [red, green, blue] = channels
    .map(channel => channel / 255)
    .map(value =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
};

const getContrast = (foreground, background) => {
  const ratio =
    (getLuminance(foreground) + 0.05) / (getLuminance(background) + 0.05);
  return Math.max(ratio, 1 / ratio);
};

describe.each([
  ['light', LIGHT_THEME],
  ['dark', DARK_THEME],
])('%s theme', (_name, { colors }) => {
  test.each(TEXT_PAIRS)('%s on %s meets 4.5:1', (text, background) => {
    const contrast = getContrast(
      parseHex(colors[text]),
      parseHex(colors[background]),
    );

    expect(contrast).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  test.each(['primary', 'gradientEnd'])(
    'summary tile text over %s meets 4.5:1',
    background => {
      const tile = blendColors(colors.gradientTile, colors[background]);

      expect(
        getContrast(parseHex(colors.onPrimary), tile),
      ).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    },
  );

  test.each(['page', 'card', 'surface'])(
    'outline on %s meets 3:1',
    background => {
      const contrast = getContrast(
        parseHex(colors.outline),
        parseHex(colors[background]),
      );

      expect(contrast).toBeGreaterThanOrEqual(MIN_GRAPHIC_CONTRAST);
    },
  );
});
