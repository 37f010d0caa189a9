import { StyleSheet, View } from 'react-native';
import AppText from '../../../Controls/AppText';
import CompletionBadge from '../../../Controls/CompletionBadge';
import CompletionBar from '../../../Controls/CompletionBar';
import Touchable from '../../../Controls/Touchable';
import { SIZES, SPACING } from '../../../Themes/Metrics';

const NodeProgressItem = ({ label, totals, onPress }) => (
  <Touchable testID="node-progress" style={styles.item} onPress={onPress}>
    <View style={styles.heading}>
      <AppText numberOfLines={2} style={styles.label}>
        {label}
      </AppText>
      <CompletionBadge totals={totals} />
    </View>
    <CompletionBar totals={totals} />
  </Touchable>
);

const styles = StyleSheet.create({
  item: {
    minHeight: SIZES.touchTarget,
    gap: SPACING.xs,
    paddingVertical: SPACING.xs,
  },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  label: { flex: 1 },
});

export default NodeProgressItem;
