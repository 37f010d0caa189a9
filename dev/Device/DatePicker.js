import moment from 'moment';
import { useEffect, useRef } from 'react';

const INPUT_FORMAT = 'YYYY-MM-DD';

const DatePicker = ({ date, onDateChange, colorScheme }) => {
  const inputRef = useRef(null);
  const value = moment(date).format(INPUT_FORMAT);

  const handleChange = ({ target }) => {
    // The value is empty while the typed date is incomplete.
    if (target.value) {
      onDateChange(moment(target.value, INPUT_FORMAT).hour(12).toDate());
    }
  };

  // The input is uncontrolled, because assigning `value` interrupts typing.
  useEffect(() => {
    if (inputRef.current.value !== value) {
      inputRef.current.value = value;
    }
  }, [value]);

  return (
    <input
      ref={inputRef}
      type="date"
      aria-label="Date picker"
      className="date-picker"
      style={{ colorScheme }}
      max="9999-12-31"
      required
      onChange={handleChange}
    />
  );
};

export default DatePicker;
