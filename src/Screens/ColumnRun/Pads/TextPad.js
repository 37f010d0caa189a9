import { memo, useState } from 'react';
import TextField from '../../../Controls/TextField';
import { getCellValue } from '../../../Core/Rows';
import { hasLineBreak } from '../../../Core/Text';
import { SIZES } from '../../../Themes/Metrics';
import ActionKeys from './ActionKeys';
import KeyRow from './KeyRow';
import useRunState from '../useRunState';

/** One input for the whole run, so that the keyboard stays open between rows. */
const TextPad = ({ column, session }) => {
  const { row, isLoading, isAdvancing } = useRunState(session);
  // Text whose command is still queued behind a load.
  const [queuedText, setQueuedText] = useState(null);
  const value = queuedText ?? (isAdvancing ? '' : getCellValue(row, column));

  const handleChangeText = text => {
    setQueuedText(text);
    session.typeText(text);
  };

  const handleSubmit = () => {
    setQueuedText('');
    session.advanceRow();
  };

  if (queuedText !== null && !isLoading) {
    setQueuedText(null);
  }

  return (
    <>
      <TextField
        autoFocus
        autoCapitalize="none"
        isLabelHidden
        label={column.name}
        placeholder={column.name}
        value={value}
        // A single-line input drops stored line breaks.
        multiline={hasLineBreak(value)}
        returnKeyType="next"
        submitBehavior="submit"
        blurOnSubmit={false}
        onChangeText={handleChangeText}
        onSubmitEditing={handleSubmit}
      />
      <KeyRow>
        <ActionKeys
          column={column}
          session={session}
          height={SIZES.touchTarget}
        />
      </KeyRow>
    </>
  );
};

export default memo(TextPad);
