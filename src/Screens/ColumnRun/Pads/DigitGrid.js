import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { DECIMAL_KEY, MINUS_KEY } from '../../../Core/Keypad';
import { KEY_GAP } from '../usePadLayout';
import KeyRow from './KeyRow';
import PadKey from './PadKey';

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

const DigitGrid = ({ keyHeight, onPress }) => (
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
            onPress={onPress}
            {...SYMBOL_PROPS[key]}
          />
        ))}
      </KeyRow>
    ))}
  </View>
);

const styles = StyleSheet.create({
  // The basis is the two inner gaps, which makes all four columns equally wide.
  digits: { flexGrow: 3, flexBasis: 2 * KEY_GAP, gap: KEY_GAP },
});

export default memo(DigitGrid);
