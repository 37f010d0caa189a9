import { StyleSheet, View } from 'react-native';
import FieldFrame from '../../../Controls/FieldFrame';
import RadioCard from '../../../Controls/RadioCard';
import { COLOR_SCHEMES } from '../../../Core/FiberColors';
import { SPACING } from '../../../Themes/Metrics';

const LABEL = 'Colour scheme';
const HINT_COLOR_COUNT = 4;

const SchemeField = ({ schemeId, onChange }) => (
  <FieldFrame label={LABEL}>
    <View role="radiogroup" aria-label={LABEL} style={styles.options}>
      {COLOR_SCHEMES.map(({ id, name, colorNames }) => (
        <RadioCard
          key={id}
          title={name}
          hint={`${colorNames.slice(0, HINT_COLOR_COUNT).join(', ')}…`}
          isSelected={id === schemeId}
          onPress={() => onChange(id)}
        />
      ))}
    </View>
  </FieldFrame>
);

const styles = StyleSheet.create({ options: { gap: SPACING.sm } });

export default SchemeField;
