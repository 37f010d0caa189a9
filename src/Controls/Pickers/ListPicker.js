import { Picker } from '@react-native-picker/picker';
import { Platform, StyleSheet } from 'react-native';
import { renderPickerItems } from './PickerItems';

// Android truncates each option to one line by default.
const PLATFORM_PROPS = Platform.select({ android: { numberOfLines: 3 } });

/** A transparent picker over the field; a tap opens the system's list. */
const ListPicker = ({ label, options, selectedIndex, onSelect }) => (
  <Picker
    accessibilityLabel={label}
    prompt={label}
    selectedValue={String(options[selectedIndex].value)}
    onValueChange={(_value, index) => onSelect(index)}
    style={styles.picker}
    {...PLATFORM_PROPS}
  >
    {renderPickerItems(options)}
  </Picker>
);

const styles = StyleSheet.create({
  picker: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    // TalkBack skips a view whose opacity is 0.
    opacity: Platform.OS === 'android' ? 0.01 : 0,
  },
});

export default ListPicker;
