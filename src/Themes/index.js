import { RADIUS, SIZES, SPACING, TYPOGRAPHY } from './Metrics';
import { DARK_COLORS, LIGHT_COLORS } from './Palettes';

const createTone = (text, tint, fill = text) => ({ text, tint, fill });

const createTheme = (colors, isDark) => ({
  isDark,
  colors,
  tones: {
    neutral: createTone(colors.mutedText, colors.surface),
    primary: createTone(colors.primaryText, colors.primaryTint),
    success: createTone(colors.success, colors.successTint),
    warning: createTone(colors.warning, colors.warningTint, colors.warningFill),
    danger: createTone(colors.danger, colors.dangerTint),
  },
  shadows: {
    card: '0 1px 3px rgba(18, 24, 32, 0.08)',
    floating: '0 4px 14px rgba(0, 0, 0, 0.28)',
  },
  spacing: SPACING,
  radius: RADIUS,
  sizes: SIZES,
  typography: TYPOGRAPHY,
});

export const LIGHT_THEME = createTheme(LIGHT_COLORS, false);
export const DARK_THEME = createTheme(DARK_COLORS, true);

/** The tone for each result of `getCompletionStatus`. */
export const COMPLETION_TONES = {
  complete: 'success',
  partial: 'warning',
  empty: 'danger',
};

export const TONE_ICONS = {
  neutral: 'information-outline',
  primary: 'information',
  success: 'check-circle',
  warning: 'alert',
  danger: 'alert-circle',
};
