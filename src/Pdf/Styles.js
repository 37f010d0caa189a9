import { LIGHT_THEME } from '../Themes';

// Lengths are in points. The page is A4.
export const PAGE_WIDTH = 595.28;
export const PAGE_HEIGHT = 841.89;
export const MARGIN = 48;
export const CONTENT_WIDTH = PAGE_WIDTH - 2 * MARGIN;
export const CONTENT_BOTTOM = PAGE_HEIGHT - 64;

export const { colors: COLORS, tones: TONES } = LIGHT_THEME;

const createTextStyle = (weight, size, lineHeight, color) => ({
  weight,
  size,
  lineHeight,
  color,
});

export const TEXT_STYLES = {
  title: createTextStyle('bold', 24, 29, COLORS.onPrimary),
  titleCaption: createTextStyle('regular', 11, 16, COLORS.onPrimaryMuted),
  headline: createTextStyle('bold', 28, 34, COLORS.primaryText),
  figure: createTextStyle('bold', 15, 20, COLORS.text),
  heading: createTextStyle('bold', 14, 18, COLORS.primaryText),
  subheading: createTextStyle('bold', 10.5, 14, COLORS.text),
  body: createTextStyle('regular', 9.5, 13, COLORS.text),
  strong: createTextStyle('bold', 9.5, 13, COLORS.text),
  failure: createTextStyle('bold', 9.5, 13, COLORS.danger),
  note: createTextStyle('regular', 9.5, 13, COLORS.mutedText),
  columnTitle: createTextStyle('bold', 8.5, 11, COLORS.primaryText),
  caption: createTextStyle('regular', 8.5, 11.5, COLORS.mutedText),
};
