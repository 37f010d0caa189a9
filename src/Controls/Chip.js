import useStyles from '../Hooks/useStyles';
import useTheme from '../Hooks/useTheme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

/**
 * A button, or a checkbox when `isSelected` is defined. Pass `role="radio"`
 * when chips exclude each other.
 */
const Chip = ({
  label,
  icon,
  leading,
  isSelected,
  style,
  ...touchableProps
}) => {
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const color = isSelected ? colors.onPrimary : colors.text;

  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-label={label}
      aria-checked={isSelected}
      style={[styles.chip, isSelected && styles.selected, style]}
      {...touchableProps}
    >
      {leading}
      {icon ? <Icon name={icon} size={20} color={color} /> : null}
      <AppText
        variant="label"
        color={color}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
};

const createStyles = ({ colors, radius, sizes, spacing }) => ({
  chip: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: {
    backgroundColor: colors.primary,
    borderColor: colors.primaryText,
  },
  label: { flexShrink: 1 },
});

export default Chip;
