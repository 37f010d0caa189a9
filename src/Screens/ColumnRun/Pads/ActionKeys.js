import { isCellMissing } from '../../../Core/MissingCells';
import { describeCell } from '../RunTexts';
import useRunState from '../useRunState';
import NotApplicableKey from './NotApplicableKey';
import PadKey from './PadKey';

const SameAsPreviousKey = ({ column, session, height }) => {
  const previousText = useRunState(session, ({ previousRow }) =>
    previousRow === undefined || isCellMissing(previousRow, column)
      ? null
      : describeCell(column, previousRow).text,
  );
  const canCopy = previousText !== null;

  return (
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
  );
};

/** Same as previous, N/A where the column allows it, and Next. */
const ActionKeys = ({ column, session, height, nextHeight = height }) => (
  <>
    <SameAsPreviousKey column={column} session={session} height={height} />
    <NotApplicableKey column={column} session={session} height={height} />
    <PadKey
      label="Next"
      variant="filled"
      textVariant="heading"
      height={nextHeight}
      onPress={session.advanceRow}
    />
  </>
);

export default ActionKeys;
