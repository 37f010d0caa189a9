import { StyleSheet } from 'react-native';
import { SIZES, SPACING } from '../Themes/Metrics';
import Icon from './Icon';
import OptionLabel from './OptionLabel';
import Touchable from './Touchable';

const Checkbox = ({
  label,
  hint,
  value,
  onChange,
  isLabelHidden = false,
  isDisabled,
  style,
}) => (
  <Touchable
    role="checkbox"
    aria-label={label}
    aria-checked={Boolean(value)}
    accessibilityHint={hint}
    isDisabled={isDisabled}
    style={[styles.row, style]}
    onPress={() => onChange(!value)}
  >
    <Icon
      name={value ? 'checkbox-marked' : 'checkbox-blank-outline'}
      size={28}
      tone={value ? 'primary' : 'neutral'}
    />
    {isLabelHidden ? null : <OptionLabel label={label} hint={hint} />}
  </Touchable>
);

const styles = StyleSheet.create({
  row: {
    minHeight: SIZES.touchTarget,
    minWidth: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.xs,
  },
});

export default Checkbox;
