import { render } from '@testing-library/react-native';
import NativeDatePicker from 'react-native-date-picker';
import DatePicker from '../../src/Native/DatePicker';

jest.mock('react-native-date-picker', () => jest.fn(() => null));

const renderPicker = props => {
  render(<DatePicker date={new Date(2026, 2, 29)} {...props} />);
  return NativeDatePicker.mock.lastCall[0];
};

test.each([0, 23])('opens at local noon of a date whose hour is %i', hour => {
  const { date } = renderPicker({ date: new Date(2026, 2, 29, hour) });

  expect(date).toEqual(new Date(2026, 2, 29, 12));
});

test('is an inline date picker in the local time zone', () => {
  const nativeProps = renderPicker();

  expect(nativeProps.mode).toBe('date');
  expect(nativeProps).not.toHaveProperty('modal');
  expect(nativeProps).not.toHaveProperty('timeZoneOffsetInMinutes');
});

test('follows colorScheme', () => {
  expect(renderPicker({ colorScheme: 'dark' }).theme).toBe('dark');
});

test('reports only the date that the user selects', () => {
  const onDateChange = jest.fn();
  const selectedDate = new Date(2026, 2, 30, 12);

  renderPicker({ onDateChange }).onDateChange(selectedDate);

  expect(onDateChange.mock.calls).toEqual([[selectedDate]]);
});
