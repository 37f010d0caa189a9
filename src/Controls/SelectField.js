import { Platform, View } from 'react-native';
import useStyles from '../Hooks/useStyles';
import AppText from './AppText';
import FieldFrame from './FieldFrame';
import Icon from './Icon';
import { createInputStyles } from './InputStyles';
import ListPicker from './Pickers/ListPicker';
import WheelPicker from './Pickers/WheelPicker';

const PlatformPicker = Platform.OS === 'ios' ? WheelPicker : ListPicker;

/**
 * `options` is an array of `{ value, label }`. `placeholder` is shown while
 * `value` matches no option.
 */
const SelectField = ({
  options,
  value,
  onChange,
  placeholder = 'Choose…',
  isDisabled = false,
  ...frameProps
}) => {
  const styles = useStyles(createInputStyles);
  const hasMatch = options.some(option => option.value === value);
  const pickerOptions = hasMatch
    ? options
    : [{ value, label: placeholder }, ...options];
  const selectedIndex = pickerOptions.findIndex(
    option => option.value === value,
  );
  const isMuted = isDisabled || !hasMatch || value === '';

  const handleSelect = index => {
    if (index !== selectedIndex) {
      onChange(pickerOptions[index].value);
    }
  };

  return (
    <FieldFrame {...frameProps}>
      <View style={[styles.box, Boolean(frameProps.error) && styles.invalid]}>
        <AppText
          aria-hidden={!isDisabled}
          style={[styles.text, isMuted && styles.muted]}
        >
          {pickerOptions[selectedIndex].label}
        </AppText>
        {isDisabled ? null : (
          <>
            <Icon name="chevron-down" tone="neutral" style={styles.trailing} />
            <PlatformPicker
              label={frameProps.label}
              options={pickerOptions}
              selectedIndex={selectedIndex}
              onSelect={handleSelect}
            />
          </>
        )}
      </View>
    </FieldFrame>
  );
};

export default SelectField;
