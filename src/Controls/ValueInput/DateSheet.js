import { getTodayValue, toDateValue } from '../../Core/ValueEntry';
import useDevice from '../../Hooks/useDevice';
import useTheme from '../../Hooks/useTheme';
import Button from '../Button';
import ButtonRow from '../ButtonRow';
import Sheet from '../Sheet';

/** `draftDate` and `setDraftDate` are a state pair; null closes the sheet. */
const DateSheet = ({ title, draftDate, setDraftDate, onConfirm }) => {
  const { isDark } = useTheme();
  const { DatePicker } = useDevice();

  const handleClose = () => setDraftDate(null);

  const handleConfirm = dateValue => {
    handleClose();
    onConfirm(dateValue);
  };

  return (
    <Sheet
      visible={draftDate !== null}
      title={title}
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
  );
};

export default DateSheet;
