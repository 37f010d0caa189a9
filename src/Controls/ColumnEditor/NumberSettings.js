import { StyleSheet, View } from 'react-native';
import { isNumber, parseNumber } from '../../Core/Cells';
import { isBlank } from '../../Core/Text';
import { SPACING } from '../../Themes/Metrics';
import FieldFrame from '../FieldFrame';
import TextField from '../TextField';
import NumberInput from '../ValueInput/NumberInput';

const MAX_UNIT_LENGTH = 12;
// The draft keeps each bound's typed text under `textKey`, so that partial
// input such as "-" survives.
const BOUNDS = [
  { key: 'rangeMin', textKey: 'rangeMinText', label: 'Lowest pass' },
  { key: 'rangeMax', textKey: 'rangeMaxText', label: 'Highest pass' },
];

/** NaN marks invalid text, which column validation rejects. */
const parseBound = text => {
  if (isBlank(text)) {
    return null;
  }
  return isNumber(text) ? parseNumber(text) : NaN;
};

const NumberSettings = ({ column, error, onChange }) => {
  const renderBound = ({ key, textKey, label }) => (
    <NumberInput
      key={key}
      column={column}
      label={label}
      placeholder="No limit"
      value={column[textKey] ?? String(column[key] ?? '')}
      onChange={text => onChange({ [textKey]: text, [key]: parseBound(text) })}
    />
  );

  return (
    <>
      <TextField
        label="Unit"
        value={column.unit}
        placeholder="dB, dBm, m"
        autoCapitalize="none"
        maxLength={MAX_UNIT_LENGTH}
        onChangeText={unit => onChange({ unit })}
      />
      <FieldFrame
        error={error}
        hint="A value outside this range is kept and flagged."
      >
        <View style={styles.bounds}>{BOUNDS.map(renderBound)}</View>
      </FieldFrame>
    </>
  );
};

const styles = StyleSheet.create({
  bounds: { gap: SPACING.md },
});

export default NumberSettings;
