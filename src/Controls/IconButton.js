import { memo } from 'react';
import useStyles from '../Hooks/useStyles';
import useTheme from '../Hooks/useTheme';
import Icon from './Icon';
import Touchable from './Touchable';

/** `variant` is 'plain', 'tonal', 'filled' or 'media' (over a photo). */
const IconButton = ({
  icon,
  label,
  variant = 'plain',
  tone,
  color,
  style,
  ...touchableProps
}) => {
  const styles = useStyles(createStyles);
  const { colors, tones } = useTheme();
  const variantColors = {
    plain: colors.mutedText,
    tonal: colors.primaryText,
    filled: colors.onPrimary,
    media: colors.onMedia,
  };

  return (
    <Touchable
      aria-label={label}
      style={[styles.button, styles[variant], style]}
      {...touchableProps}
    >
      <Icon
        name={icon}
        size={26}
        color={color ?? tones[tone]?.text ?? variantColors[variant]}
      />
    </Touchable>
  );
};

const createStyles = ({ colors, sizes }) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: sizes.touchTarget / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  tonal: { backgroundColor: colors.primaryTint },
  filled: { backgroundColor: colors.primary },
  media: { backgroundColor: colors.scrim },
});

export default memo(IconButton);
