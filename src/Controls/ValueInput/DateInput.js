import { useState } from 'react';
import { isBlank } from '../../Core/Text';
import { getTodayValue, toLocalDate } from '../../Core/ValueEntry';
import useDoubleTapGuard from '../../Hooks/useDoubleTapGuard';
import useStyles from '../../Hooks/useStyles';
import AppText from '../AppText';
import Button from '../Button';
import Icon from '../Icon';
import { createInputStyles } from '../InputStyles';
import Touchable from '../Touchable';
import DateSheet from './DateSheet';
import InputButton from './InputButton';
import InputRow from './InputRow';

const DateInput = ({
  value,
  label,
  error,
  isLabelHidden,
  isDisabled = false,
  onChange,
}) => {
  const styles = useStyles(createInputStyles);
  const [draftDate, setDraftDate] = useState(null);
  const isEmpty = isBlank(value);
  const text = isEmpty ? 'Choose…' : value;

  // Today and Clear replace each other, so they share one guard.
  const handleShortcut = useDoubleTapGuard(() =>
    onChange(isEmpty ? getTodayValue() : ''),
  );

  const shortcutButton = isEmpty ? (
    <Button label="Today" variant="outlined" onPress={handleShortcut} />
  ) : (
    <InputButton
      icon="close"
      label={`Clear ${label}`}
      onPress={handleShortcut}
    />
  );

  return (
    <InputRow
      label={label}
      error={error}
      isLabelHidden={isLabelHidden}
      button={isDisabled ? null : shortcutButton}
    >
      <Touchable
        aria-label={`${label}: ${text}`}
        // `isDisabled` would dim a locked value below the minimum contrast.
        disabled={isDisabled}
        style={styles.box}
        onPress={() => setDraftDate(toLocalDate(value))}
      >
        <AppText style={[styles.text, (isEmpty || isDisabled) && styles.muted]}>
          {text}
        </AppText>
        {isDisabled ? null : (
          <Icon name="calendar" tone="neutral" style={styles.trailing} />
        )}
      </Touchable>
      <DateSheet
        title={label}
        draftDate={draftDate}
        setDraftDate={setDraftDate}
        onConfirm={onChange}
      />
    </InputRow>
  );
};

export default DateInput;
