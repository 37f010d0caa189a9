import { NOT_APPLICABLE } from '../../../Core/Cells';
import { isCellMissing } from '../../../Core/MissingCells';
import { describeCell } from '../RunTexts';
import PadKey from './PadKey';

/** Same as previous, N/A where the column allows it, and Next. */
const ActionKeys = ({
  column,
  previousRow,
  session,
  height,
  nextHeight = height,
}) => {
  const canCopy =
    previousRow !== undefined && !isCellMissing(previousRow, column);
  const previousText = canCopy ? describeCell(column, previousRow).text : '';

  return (
    <>
      <PadKey
        aria-label={
          canCopy ? `Same as previous: ${previousText}` : 'Same as previous'
        }
        label="Same as"
        caption={previousText || 'previous'}
        variant="value"
        textVariant="label"
        height={height}
        isDisabled={!canCopy}
        onPress={session.copyPreviousValue}
      />
      {column.allowsNotApplicable ? (
        <PadKey
          label={NOT_APPLICABLE}
          value={NOT_APPLICABLE}
          variant="value"
          height={height}
          onPress={session.enterValue}
        />
      ) : null}
      <PadKey
        label="Next"
        variant="filled"
        textVariant="heading"
        height={nextHeight}
        onPress={session.advanceRow}
      />
    </>
  );
};

export default ActionKeys;
