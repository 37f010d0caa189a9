import { StyleSheet, View } from 'react-native';
import { BACKSPACE_KEY } from '../../../Core/Keypad';
import { KEY_GAP } from '../usePadLayout';
import ActionKeys from './ActionKeys';
import DigitGrid from './DigitGrid';
import KeyRow from './KeyRow';
import PadKey from './PadKey';
import QuickKeyGrid from './QuickKeyGrid';

const NumberPad = ({ column, layout, session }) => {
  const { keyHeight } = layout;

  return (
    <>
      {layout.isShortWindow ? null : (
        <QuickKeyGrid column={column} layout={layout} session={session} />
      )}
      <KeyRow>
        <DigitGrid keyHeight={keyHeight} onPress={session.pressKey} />
        <View style={styles.actions}>
          <PadKey
            aria-label="Backspace"
            icon="backspace-outline"
            value={BACKSPACE_KEY}
            height={keyHeight}
            onPress={session.pressKey}
          />
          <ActionKeys
            column={column}
            session={session}
            height={keyHeight}
            nextHeight={
              column.allowsNotApplicable ? keyHeight : 2 * keyHeight + KEY_GAP
            }
          />
        </View>
      </KeyRow>
    </>
  );
};

const styles = StyleSheet.create({
  actions: { flex: 1, gap: KEY_GAP },
});

export default NumberPad;
