import { memo } from 'react';
import useStyles from '../../../Hooks/useStyles';
import usePadLayout, { KEY_GAP } from '../usePadLayout';
import ActionKeys from './ActionKeys';
import ChoicePad, { hasScrollingChoices } from './ChoicePad';
import DatePad from './DatePad';
import KeyRow from './KeyRow';
import MultiTouchPad from './MultiTouchPad';
import NumberPad from './NumberPad';
import { PadDisabledContext } from './PadKey';
import PhotoPad from './PhotoPad';
import useRunState from '../useRunState';

const LARGE_KEY_SCALE = 1.4;

/**
 * The keys of a number, choice, date or photo column. At the end of the run
 * they stay in place, disabled, so that a surplus tap presses nothing else.
 */
const RunPad = ({ column, session, onOpenCamera }) => {
  const styles = useStyles(createStyles);
  const layout = usePadLayout();
  const isAtEnd = useRunState(session, state => state.row === undefined);
  const keyHeight = Math.round(layout.keyHeight * LARGE_KEY_SCALE);

  const renderKeys = () => {
    if (column.type === 'number') {
      return <NumberPad column={column} layout={layout} session={session} />;
    }
    if (column.type === 'photo') {
      return (
        <PhotoPad
          column={column}
          keyHeight={keyHeight}
          session={session}
          onOpenCamera={onOpenCamera}
        />
      );
    }
    return (
      <>
        {column.type === 'choice' ? (
          <ChoicePad
            column={column}
            keyHeight={keyHeight}
            onEnter={session.enterValue}
          />
        ) : (
          <DatePad column={column} keyHeight={keyHeight} session={session} />
        )}
        <KeyRow>
          <ActionKeys
            column={column}
            session={session}
            height={layout.keyHeight}
          />
        </KeyRow>
      </>
    );
  };

  return (
    <MultiTouchPad
      testID="run-pad"
      isScrollable={hasScrollingChoices(column)}
      style={styles.pad}
    >
      <PadDisabledContext value={isAtEnd}>{renderKeys()}</PadDisabledContext>
    </MultiTouchPad>
  );
};

const createStyles = ({ colors }) => ({
  pad: {
    gap: KEY_GAP,
    padding: KEY_GAP,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
});

export default memo(RunPad);
