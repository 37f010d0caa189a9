import { memo } from 'react';
import { getCellStatus } from '../../Core/Cells';
import ChoiceInput from './ChoiceInput';
import DateInput from './DateInput';
import FreeTextInput from './FreeTextInput';
import NumberInput from './NumberInput';

const INPUTS_BY_TYPE = {
  text: FreeTextInput,
  number: NumberInput,
  date: DateInput,
  choice: ChoiceInput,
};

const ERRORS_BY_TYPE = {
  number: 'Not a number. Enter one like 12.5 or -0.02.',
  date: 'Not a date in the form YYYY-MM-DD. Choose the date.',
  choice: 'Not one of the choices. Choose from the list.',
};

/**
 * The input for a text, number, date or choice `column`, with its error. It
 * takes `value`, `onChange(value)`, `label`, `isLabelHidden` and `isDisabled`.
 * For text and numbers, other props (`ref`, `onFocus`, …) go to the TextInput.
 */
const ValueInput = ({ column, value, label = column.name, ...inputProps }) => {
  const Input = INPUTS_BY_TYPE[column.type];
  const isInvalid = getCellStatus(column, value, []) === 'invalid';

  return (
    <Input
      column={column}
      value={value}
      label={label}
      error={isInvalid ? ERRORS_BY_TYPE[column.type] : undefined}
      {...inputProps}
    />
  );
};

export default memo(ValueInput);
