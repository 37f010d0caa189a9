import { StyleSheet, View } from 'react-native';
import { SPACING } from '../Themes/Metrics';
import FieldFrame from './FieldFrame';

/** Wrapping chips in a FieldFrame. */
const ChipGroup = ({ role = 'group', children, ...frameProps }) => (
  <FieldFrame {...frameProps}>
    <View role={role} aria-label={frameProps.label} style={styles.chips}>
      {children}
    </View>
  </FieldFrame>
);

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});

export default ChipGroup;
