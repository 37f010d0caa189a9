import { StyleSheet, View } from 'react-native';
import { SPACING } from '../Themes/Metrics';
import AppText from './AppText';

const SectionTitle = ({ title, hint, trailing, style }) => (
  <View style={[styles.row, style]}>
    <View style={styles.texts}>
      <AppText role="heading" variant="title">
        {title}
      </AppText>
      {hint ? <AppText variant="caption">{hint}</AppText> : null}
    </View>
    {trailing}
  </View>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginTop: SPACING.sm,
  },
  texts: { flex: 1, gap: 2 },
});

export default SectionTitle;
