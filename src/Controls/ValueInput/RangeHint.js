import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../Themes/Metrics';
import { formatRange } from '../../Utils/Format';
import AppText from '../AppText';

/** `column` must have a range. */
const RangeHint = ({ column, isOutOfRange }) => (
  <View aria-live="polite" style={styles.hint}>
    {isOutOfRange ? (
      <AppText variant="label" tone="warning">
        Out of range
      </AppText>
    ) : null}
    <AppText variant="caption">Pass range: {formatRange(column)}</AppText>
  </View>
);

const styles = StyleSheet.create({
  hint: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});

export default RangeHint;
