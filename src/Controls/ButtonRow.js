import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../Themes/Metrics';

/** Lays buttons side by side, and stacks them when their labels do not fit. */
const ButtonRow = ({ children }) => (
  <View style={styles.row}>
    {Children.map(children, child =>
      child ? <View style={styles.cell}>{child}</View> : null,
    )}
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  cell: { flexGrow: 1, minWidth: '45%', maxWidth: '100%' },
});

export default ButtonRow;
