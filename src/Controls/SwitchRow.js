import { View } from 'react-native';
import useStyles from '../Hooks/useStyles';
import useTheme from '../Hooks/useTheme';
import Icon from './Icon';
import OptionLabel from './OptionLabel';
import Touchable from './Touchable';

/** The whole row is the switch: the system's own is below 48 points high. */
const SwitchRow = ({ label, hint, value, onChange }) => {
  const styles = useStyles(createStyles);
  const { colors } = useTheme();

  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={Boolean(value)}
      accessibilityHint={hint}
      style={styles.row}
      onPress={() => onChange(!value)}
    >
      <OptionLabel label={label} hint={hint} />
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={[styles.thumb, value && styles.thumbOn]}>
          {value ? (
            <Icon name="check-bold" size={16} color={colors.primary} />
          ) : null}
        </View>
      </View>
    </Touchable>
  );
};

const createStyles = ({ colors, sizes, spacing }) => ({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.xs,
  },
  track: {
    width: 54,
    padding: 2,
    borderRadius: 16,
    borderWidth: 2,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  trackOn: {
    alignItems: 'flex-end',
    borderColor: colors.primaryText,
    backgroundColor: colors.primary,
  },
  thumb: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 12,
    backgroundColor: colors.outline,
  },
  thumbOn: { backgroundColor: colors.onPrimary },
});

export default SwitchRow;
