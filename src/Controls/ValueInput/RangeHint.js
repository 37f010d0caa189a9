import { StyleSheet } from 'react-native';
import { SPACING } from '../../Themes/Metrics';
import { formatRange } from '../../Utils/Format';
import AppText from '../AppText';
import LiveRegion from '../LiveRegion';

/** `column` must have a range. */
const RangeHint = ({ column, isOutOfRange }) => (
  <LiveRegion style={styles.hint}>
    {isOutOfRange ? (
      <AppText variant="label" tone="warning">
        Out of range
      </AppText>
    ) : null}
    <AppText variant="caption">Pass range: {formatRange(column)}</AppText>
  </LiveRegion>
);

const styles = StyleSheet.create({
  hint: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});

export default RangeHint;
