import { StyleSheet, View } from 'react-native';
import { KEY_GAP } from '../usePadLayout';

/** Splits `items` into arrays of `rowLength`; the last may be shorter. */
export const splitIntoRows = (items, rowLength) =>
  Array.from({ length: Math.ceil(items.length / rowLength) }, (_, rowIndex) =>
    items.slice(rowIndex * rowLength, (rowIndex + 1) * rowLength),
  );

const KeyRow = ({ children }) => <View style={styles.row}>{children}</View>;

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: KEY_GAP },
});

export default KeyRow;
