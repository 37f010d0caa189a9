import { useState } from 'react';
import { isBlank } from '../../Core/Text';
import { getTodayValue, toDateValue, toLocalDate } from '../../Core/ValueEntry';
import useDevice from '../../Hooks/useDevice';
import useDoubleTapGuard from '../../Hooks/useDoubleTapGuard';
import useStyles from '../../Hooks/useStyles';
import useTheme from '../../Hooks/useTheme';
import AppText from '../AppText';
import Button from '../Button';
import ButtonRow from '../ButtonRow';
import Icon from '../Icon';
import { createInputStyles } from '../InputStyles';
import Sheet from '../Sheet';
import Touchable from '../Touchable';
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
  const { isDark } = useTheme();
  const { DatePicker } = useDevice();
  // null while the sheet is closed.
  const [draftDate, setDraftDate] = useState(null);
  const isEmpty = isBlank(value);
  const text = isEmpty ? 'Choose…' : value;

  const handleClose = () => setDraftDate(null);

  const handleConfirm = dateValue => {
    handleClose();
    onChange(dateValue);
  };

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
      <Sheet
        visible={draftDate !== null}
        title={label}
        isDraggable={false}
        footer={
          <ButtonRow>
            <Button label="Cancel" variant="outlined" onPress={handleClose} />
            <Button
              label="Set date"
              onPress={() => handleConfirm(toDateValue(draftDate))}
            />
          </ButtonRow>
        }
        onClose={handleClose}
      >
        <DatePicker
          date={draftDate}
          colorScheme={isDark ? 'dark' : 'light'}
          // A wheel that stops after Cancel must not reopen the sheet.
          onDateChange={date => setDraftDate(current => current && date)}
        />
        <Button
          label="Today"
          icon="calendar-today"
          variant="text"
          onPress={() => handleConfirm(getTodayValue())}
        />
      </Sheet>
    </InputRow>
  );
};

export default DateInput;
