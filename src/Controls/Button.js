import { ActivityIndicator } from 'react-native';
import useStyles from '../Hooks/useStyles';
import useTheme from '../Hooks/useTheme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

const SOLID_VARIANTS = ['filled', 'danger'];

/**
 * `variant` is 'filled', 'outlined', 'text' or 'danger'. `tone` sets the color
 * of the outlined and text variants.
 */
const Button = ({
  label,
  icon,
  variant = 'filled',
  tone = 'primary',
  isLoading = false,
  isDisabled = false,
  style,
  ...touchableProps
}) => {
  const styles = useStyles(createStyles);
  const { colors, tones } = useTheme();
  const color = SOLID_VARIANTS.includes(variant)
    ? colors.onPrimary
    : tones[tone].text;

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      isDisabled={isDisabled || isLoading}
      style={[styles.button, styles[variant], { borderColor: color }, style]}
      {...touchableProps}
    >
      {isLoading ? <ActivityIndicator aria-hidden color={color} /> : null}
      {icon && !isLoading ? <Icon name={icon} size={22} color={color} /> : null}
      <AppText color={color} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
};

const createStyles = ({ colors, radius, sizes, spacing }) => ({
  button: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
  },
  filled: { backgroundColor: colors.primary },
  danger: { backgroundColor: colors.dangerFill },
  outlined: { borderWidth: 1.5 },
  text: { minHeight: sizes.touchTarget },
  label: { flexShrink: 1, fontWeight: '700', textAlign: 'center' },
});

export default Button;
