import { useState } from 'react';
import DateSheet from '../../../Controls/ValueInput/DateSheet';
import { getCellValue } from '../../../Core/Rows';
import { getTodayValue, toLocalDate } from '../../../Core/ValueEntry';
import useRunState from '../useRunState';
import KeyRow from './KeyRow';
import PadKey from './PadKey';

const DatePad = ({ column, keyHeight, session }) => {
  const row = useRunState(session, state => state.row);
  const [draftDate, setDraftDate] = useState(null);
  const value = row ? getCellValue(row, column) : '';

  return (
    <>
      <KeyRow>
        <PadKey
          label="Pick a date"
          icon="calendar"
          height={keyHeight}
          onPress={() => setDraftDate(toLocalDate(value))}
        />
        <PadKey
          label="Today"
          caption={getTodayValue()}
          variant="value"
          textVariant="heading"
          height={keyHeight}
          onPress={() => session.enterValue(getTodayValue())}
        />
      </KeyRow>
      <DateSheet
        title={column.name}
        draftDate={draftDate}
        setDraftDate={setDraftDate}
        onConfirm={session.enterValue}
      />
    </>
  );
};

export default DatePad;
