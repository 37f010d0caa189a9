import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../Themes/Metrics';
import FieldFrame from '../FieldFrame';

/** A FieldFrame around an input and the `button` beside it. */
const InputRow = ({ button, children, ...frameProps }) => (
  <FieldFrame {...frameProps}>
    <View style={styles.row}>
      <View style={styles.input}>{children}</View>
      {button}
    </View>
  </FieldFrame>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  input: { flex: 1 },
});

export default InputRow;
