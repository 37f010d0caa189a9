import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { BACKSPACE_KEY, DECIMAL_KEY, MINUS_KEY } from '../../../Core/Keypad';
import { KEY_GAP } from '../usePadLayout';
import ActionKeys from './ActionKeys';
import KeyRow from './KeyRow';
import PadKey from './PadKey';
import QuickKeyGrid from './QuickKeyGrid';

const KEY_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
  [MINUS_KEY, '0', DECIMAL_KEY],
];
const SYMBOL_PROPS = {
  [MINUS_KEY]: { label: '\u2212', 'aria-label': 'Minus' },
  [DECIMAL_KEY]: { 'aria-label': 'Decimal mark' },
};

const NumberPad = ({ column, previousRow, quickKeys, layout, session }) => {
  const { keyHeight } = layout;

  return (
    <>
      <QuickKeyGrid
        column={column}
        keys={quickKeys.keys}
        layout={layout}
        onEnter={session.enterValue}
      />
      <KeyRow>
        <View style={styles.digits}>
          {KEY_ROWS.map(keys => (
            <KeyRow key={keys[0]}>
              {keys.map(key => (
                <PadKey
                  key={key}
                  label={key}
                  value={key}
                  textVariant="figure"
                  height={keyHeight}
                  onPress={session.pressKey}
                  {...SYMBOL_PROPS[key]}
                />
              ))}
            </KeyRow>
          ))}
        </View>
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
            previousRow={previousRow}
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
  // The basis is the two inner gaps, which makes all four columns equally wide.
  digits: { flexGrow: 3, flexBasis: 2 * KEY_GAP, gap: KEY_GAP },
  actions: { flex: 1, gap: KEY_GAP },
});

export default memo(NumberPad);
