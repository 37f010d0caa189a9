import { Button as BaseButton } from '@rneui/base';
import { ActivityIndicator } from 'react-native';
import useStyles from '../Hooks/useStyles';
import useTheme from '../Hooks/useTheme';
import AppText from './AppText';
import Icon from './Icon';

const WHITE_LABEL_VARIANTS = ['filled', 'danger', 'media'];

/**
 * `variant` is 'filled', 'outlined', 'text', 'danger' or 'media' (over a photo).
 * `tone` sets the color of the outlined and text variants.
 */
const Button = ({
  label,
  icon,
  variant = 'filled',
  tone = 'primary',
  isLoading = false,
  isDisabled = false,
  style,
  ...pressableProps
}) => {
  const styles = useStyles(createStyles);
  const { colors, radius, tones } = useTheme();
  const color = WHITE_LABEL_VARIANTS.includes(variant)
    ? colors.onPrimary
    : tones[tone].text;

  return (
    <BaseButton
      type="clear"
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      radius={radius.control}
      containerStyle={style}
      buttonStyle={[styles.button, styles[variant], { borderColor: color }]}
      disabledStyle={!isLoading && styles.disabled}
      titleStyle={{ color }}
      {...pressableProps}
    >
      {isLoading ? <ActivityIndicator aria-hidden color={color} /> : null}
      {icon && !isLoading ? <Icon name={icon} size={22} color={color} /> : null}
      <AppText color={color} style={styles.label}>
        {label}
      </AppText>
    </BaseButton>
  );
};

const createStyles = ({ colors, radius, sizes, spacing }) => ({
  button: {
    minHeight: sizes.control,
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  filled: { backgroundColor: colors.primary },
  danger: { backgroundColor: colors.dangerFill },
  outlined: { borderWidth: 1.5 },
  media: { borderWidth: 1.5 },
  text: { minHeight: sizes.touchTarget },
  disabled: { opacity: 0.4 },
  label: { flexShrink: 1, fontWeight: '700', textAlign: 'center' },
});

export default Button;
