import { StyleSheet, View } from 'react-native';
import { SPACING } from '../Themes/Metrics';
import FieldFrame from './FieldFrame';

/** A column of RadioCards in a FieldFrame. */
const RadioGroup = ({ children, ...frameProps }) => (
  <FieldFrame {...frameProps}>
    <View role="radiogroup" aria-label={frameProps.label} style={styles.cards}>
      {children}
    </View>
  </FieldFrame>
);

const styles = StyleSheet.create({ cards: { gap: SPACING.sm } });

export default RadioGroup;
