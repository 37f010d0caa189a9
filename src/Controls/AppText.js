import { memo } from 'react';
import { Text } from 'react-native';
import useStyles from '../Hooks/useStyles';
import { MAX_FONT_SCALE } from '../Themes/Metrics';

const MUTED_VARIANTS = ['caption', 'small'];

/** `variant` is a key of the type scale. `color` overrides `tone`. */
const AppText = ({ variant = 'body', tone, color, style, ...textProps }) => {
  const variantStyles = useStyles(createVariantStyles);
  const toneStyles = useStyles(createToneStyles);

  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        variantStyles[variant],
        color ? { color } : toneStyles[tone],
        style,
      ]}
      {...textProps}
    />
  );
};

const createVariantStyles = ({ colors, typography }) =>
  Object.fromEntries(
    Object.entries(typography).map(([variant, font]) => [
      variant,
      {
        ...font,
        color: MUTED_VARIANTS.includes(variant)
          ? colors.mutedText
          : colors.text,
      },
    ]),
  );

const createToneStyles = ({ tones }) =>
  Object.fromEntries(
    Object.entries(tones).map(([tone, { text }]) => [tone, { color: text }]),
  );

export default memo(AppText);
