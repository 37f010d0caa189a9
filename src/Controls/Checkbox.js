import { StyleSheet } from 'react-native';
import { SIZES } from '../Themes/Metrics';
import Icon from './Icon';
import Touchable from './Touchable';

/** `label` is for screen readers only. */
const Checkbox = ({ label, value, onChange, style }) => (
  <Touchable
    role="checkbox"
    aria-label={label}
    aria-checked={Boolean(value)}
    style={[styles.checkbox, style]}
    onPress={() => onChange(!value)}
  >
    <Icon
      name={value ? 'checkbox-marked' : 'checkbox-blank-outline'}
      size={28}
      tone={value ? 'primary' : 'neutral'}
    />
  </Touchable>
);

const styles = StyleSheet.create({
  checkbox: {
    minHeight: SIZES.touchTarget,
    minWidth: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

export default Checkbox;
