import { StyleSheet, View } from 'react-native';
import AppText from './AppText';

/** The text block of a switch, checkbox or radio option. */
const OptionLabel = ({ label, hint, tone }) => (
  <View style={styles.texts}>
    <AppText tone={tone} style={styles.label}>
      {label}
    </AppText>
    {hint ? <AppText variant="caption">{hint}</AppText> : null}
  </View>
);

const styles = StyleSheet.create({
  texts: { flexGrow: 1, flexShrink: 1, gap: 2 },
  label: { fontWeight: '600' },
});

export default OptionLabel;
