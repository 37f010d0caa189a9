import { StyleSheet, View } from 'react-native';
import RadioCard from '../../../Controls/RadioCard';
import { SPACING } from '../../../Themes/Metrics';
import { EXPORT_KINDS } from '../ExportKinds';

const KindSection = ({ description, kind, onChange }) => (
  <View role="radiogroup" aria-label="Format" style={styles.group}>
    {Object.entries(EXPORT_KINDS).map(([value, { title, icon, getHint }]) => (
      <RadioCard
        key={value}
        title={title}
        hint={getHint(description)}
        icon={icon}
        isSelected={value === kind}
        onPress={() => onChange(value)}
      />
    ))}
  </View>
);

const styles = StyleSheet.create({ group: { gap: SPACING.sm } });

export default KindSection;
