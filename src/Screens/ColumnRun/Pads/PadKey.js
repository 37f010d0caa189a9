import { createContext, memo, useCallback, useContext } from 'react';
import AppText from '../../../Controls/AppText';
import Icon from '../../../Controls/Icon';
import Touchable from '../../../Controls/Touchable';
import useStyles from '../../../Hooks/useStyles';
import useTheme from '../../../Hooks/useTheme';
import { useMultiTouchKey } from './MultiTouchPad';

const MAX_FONT_SCALE = 1.15;

/** True disables every key below the provider. */
export const PadDisabledContext = createContext(false);

/**
 * Calls `onPress(value)`. It has no double-tap guard: two taps are two inputs.
 * `variant` is 'plain', 'value' (enters a value), 'warning' or 'filled'.
 */
const PadKey = ({
  value,
  label,
  caption,
  icon,
  leading,
  variant = 'plain',
  textVariant = 'title',
  height,
  isDisabled = false,
  style,
  onPress,
  ...touchableProps
}) => {
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const isPadDisabled = useContext(PadDisabledContext);
  const pressProps = {
    isDisabled: isDisabled || isPadDisabled,
    onPress: useCallback(() => onPress(value), [onPress, value]),
  };
  const viewRef = useMultiTouchKey(pressProps);
  const color = {
    plain: colors.text,
    value: colors.primaryText,
    warning: colors.warning,
    filled: colors.onPrimary,
  }[variant];
  const textProps = {
    color,
    maxFontSizeMultiplier: MAX_FONT_SCALE,
    style: styles.text,
  };

  return (
    <Touchable
      ref={viewRef}
      aria-label={label}
      style={[
        styles.key,
        styles[variant],
        caption ? styles.captioned : styles.inline,
        { minHeight: height },
        style,
      ]}
      {...pressProps}
      {...touchableProps}
    >
      {leading}
      {icon ? <Icon name={icon} size={26} color={color} /> : null}
      {label ? (
        <AppText variant={textVariant} numberOfLines={2} {...textProps}>
          {label}
        </AppText>
      ) : null}
      {caption ? (
        <AppText variant="caption" numberOfLines={1} {...textProps}>
          {caption}
        </AppText>
      ) : null}
    </Touchable>
  );
};

const createStyles = ({ colors, radius, spacing }) => ({
  key: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    borderWidth: 1,
  },
  captioned: { paddingHorizontal: spacing.xs },
  inline: { flexDirection: 'row', gap: spacing.sm },
  plain: { backgroundColor: colors.surface, borderColor: colors.border },
  value: {
    backgroundColor: colors.primaryTint,
    borderColor: colors.primaryText,
  },
  warning: {
    backgroundColor: colors.warningTint,
    borderColor: colors.warning,
    borderStyle: 'dashed',
  },
  filled: { backgroundColor: colors.primary, borderColor: colors.primary },
  text: { maxWidth: '100%', flexShrink: 1, textAlign: 'center' },
});

export default memo(PadKey);
