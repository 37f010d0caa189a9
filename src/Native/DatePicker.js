import { StyleSheet } from 'react-native';
import NativeDatePicker from 'react-native-date-picker';

// The picker keeps the time of day. Noon exists on every date, whereas a
// daylight saving change can skip midnight.
const getLocalNoon = date =>
  new Date(date.getFullYear(), date.getMonth(), date.getDate(), 12);

const DatePicker = ({ date, onDateChange, colorScheme }) => (
  <NativeDatePicker
    mode="date"
    date={getLocalNoon(date)}
    onDateChange={onDateChange}
    theme={colorScheme}
    style={styles.picker}
  />
);

const styles = StyleSheet.create({
  picker: { alignSelf: 'center', maxWidth: '100%' },
});

export default DatePicker;
