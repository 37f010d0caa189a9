import { findChoice } from '../../Core/Cells';
import { isBlank } from '../../Core/Text';
import SelectField from '../SelectField';
import InputButton from './InputButton';
import InputRow from './InputRow';

const ChoiceInput = ({
  column,
  value,
  label,
  error,
  isLabelHidden,
  isDisabled = false,
  onChange,
}) => {
  const matchingChoice = findChoice(column, value);
  // N/A or an invalid stored value is listed, so that it stays visible.
  const isUnlisted = matchingChoice === undefined && !isBlank(value);
  const choices = isUnlisted ? [value, ...column.choices] : column.choices;

  return (
    <InputRow
      label={label}
      error={error}
      isLabelHidden={isLabelHidden}
      button={
        isDisabled || isBlank(value) ? null : (
          <InputButton
            icon="close"
            label={`Clear ${label}`}
            onPress={() => onChange('')}
          />
        )
      }
    >
      <SelectField
        isLabelHidden
        label={label}
        options={choices.map(choice => ({ value: choice, label: choice }))}
        value={matchingChoice ?? value}
        isDisabled={isDisabled}
        onChange={onChange}
      />
    </InputRow>
  );
};

export default ChoiceInput;
