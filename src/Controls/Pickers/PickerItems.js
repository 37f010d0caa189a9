import { Picker } from '@react-native-picker/picker';

export const renderPickerItems = options =>
  options.map(({ value, label }) => (
    <Picker.Item key={String(value)} value={String(value)} label={label} />
  ));
