import { useImperativeHandle, useRef, useState } from 'react';
import { isNotApplicable } from '../../Core/Cells';
import { hasLineBreak } from '../../Core/Text';
import { isNumberPrefix, toggleSign } from '../../Core/ValueEntry';
import useDoubleTapGuard from '../../Hooks/useDoubleTapGuard';
import TextField from '../TextField';
import InputButton from './InputButton';
import InputRow from './InputRow';

/** Has a sign key, because the number pads of iOS and Samsung have no minus. */
const NumberInput = ({
  ref,
  column,
  value,
  label,
  error,
  isLabelHidden,
  isDisabled = false,
  onChange,
  onFocus,
  onBlur,
  ...inputProps
}) => {
  const inputRef = useRef(null);
  const [isFocused, setIsFocused] = useState(false);

  const handleFocus = event => {
    setIsFocused(true);
    onFocus?.(event);
  };

  const handleBlur = event => {
    setIsFocused(false);
    onBlur?.(event);
  };

  const toggleSignOnce = useDoubleTapGuard(() =>
    onChange(toggleSign(column, value)),
  );

  const handleSignPress = event => {
    toggleSignOnce(event);
    inputRef.current.focus();
  };

  useImperativeHandle(ref, () => inputRef.current);

  return (
    <InputRow
      label={label}
      isLabelHidden={isLabelHidden}
      error={isFocused && isNumberPrefix(value) ? undefined : error}
      button={
        isDisabled ? null : (
          <InputButton
            icon="plus-minus-variant"
            label={`Change sign of ${label}`}
            onPress={handleSignPress}
          />
        )
      }
    >
      <TextField
        ref={inputRef}
        isLabelHidden
        label={label}
        value={value}
        suffix={isNotApplicable(column, value) ? '' : column.unit}
        inputMode="decimal"
        multiline={hasLineBreak(value)}
        isDisabled={isDisabled}
        onChangeText={onChange}
        onFocus={handleFocus}
        onBlur={handleBlur}
        {...inputProps}
      />
    </InputRow>
  );
};

export default NumberInput;
