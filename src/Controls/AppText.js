import { Text } from 'react-native';
import useTheme from '../Hooks/useTheme';
import { MAX_FONT_SCALE } from '../Themes/Metrics';

const MUTED_VARIANTS = ['caption', 'small'];

/** `variant` is a key of the type scale. `color` overrides `tone`. */
const AppText = ({ variant = 'body', tone, color, style, ...textProps }) => {
  const { colors, tones, typography } = useTheme();
  const defaultColor = MUTED_VARIANTS.includes(variant)
    ? colors.mutedText
    : colors.text;

  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        typography[variant],
        { color: color ?? tones[tone]?.text ?? defaultColor },
        style,
      ]}
      {...textProps}
    />
  );
};

export default AppText;
