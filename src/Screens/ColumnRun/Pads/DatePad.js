import { useState } from 'react';
import DateSheet from '../../../Controls/ValueInput/DateSheet';
import { getTodayValue, toLocalDate } from '../../../Core/ValueEntry';
import KeyRow from './KeyRow';
import PadKey from './PadKey';

const DatePad = ({ column, value, keyHeight, onEnter }) => {
  const [draftDate, setDraftDate] = useState(null);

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
          onPress={() => onEnter(getTodayValue())}
        />
      </KeyRow>
      <DateSheet
        title={column.name}
        draftDate={draftDate}
        setDraftDate={setDraftDate}
        onConfirm={onEnter}
      />
    </>
  );
};

export default DatePad;
