import { View } from 'react-native';
import useStyles from '../Hooks/useStyles';
import useTheme from '../Hooks/useTheme';
import AppText from './AppText';
import FieldFrame from './FieldFrame';
import Touchable from './Touchable';

/** `options` is two to four `{ value, label }`. */
const SegmentedControl = ({ options, value, onChange, ...frameProps }) => {
  const styles = useStyles(createStyles);
  const { colors } = useTheme();

  return (
    <FieldFrame {...frameProps}>
      <View
        role="radiogroup"
        aria-label={frameProps.label}
        style={styles.track}
      >
        {options.map(option => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.label}
              role="radio"
              aria-label={option.label}
              aria-checked={isSelected}
              style={[styles.segment, isSelected && styles.selected]}
              onPress={() => onChange(option.value)}
            >
              <AppText
                variant="label"
                color={isSelected ? colors.onPrimary : colors.text}
                style={styles.label}
              >
                {option.label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </FieldFrame>
  );
};

const createStyles = ({ colors, radius, sizes, spacing }) => ({
  track: {
    flexDirection: 'row',
    padding: 2,
    borderRadius: radius.control + 2,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  selected: {
    backgroundColor: colors.primary,
    borderColor: colors.primaryText,
  },
  label: { textAlign: 'center' },
});

export default SegmentedControl;
