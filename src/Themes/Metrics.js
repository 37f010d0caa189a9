export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const RADIUS = {
  card: 8,
  control: 8,
  pill: 24,
  summary: 22,
  sheet: 24,
};

export const SIZES = {
  touchTarget: 48,
  control: 52,
  topBar: 52,
  icon: 24,
  maxContentWidth: 720,
  maxSheetWidth: 560,
};

// iOS scales text by up to 3.6, at which a footer alone fills a small screen.
export const MAX_FONT_SCALE = 2;

export const TYPOGRAPHY = {
  figure: {
    fontSize: 28,
    lineHeight: 34,
    fontWeight: '800',
    fontVariant: ['tabular-nums'],
  },
  heading: { fontSize: 20, lineHeight: 26, fontWeight: '700' },
  title: { fontSize: 17, lineHeight: 22, fontWeight: '700' },
  body: { fontSize: 16, lineHeight: 22, fontWeight: '400' },
  label: { fontSize: 15, lineHeight: 20, fontWeight: '700' },
  caption: { fontSize: 15, lineHeight: 20, fontWeight: '400' },
  small: { fontSize: 13, lineHeight: 17, fontWeight: '600' },
};
