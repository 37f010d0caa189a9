import { StyleSheet, View } from 'react-native';
import { isNumber, parseNumber } from '../../Core/Cells';
import { isBlank } from '../../Core/Text';
import { SPACING } from '../../Themes/Metrics';
import FieldFrame from '../FieldFrame';
import IconButton from '../IconButton';
import TextField from '../TextField';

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

const toggleSign = text =>
  /^[-\u2212]/.test(text) ? text.slice(1) : `-${text}`;

const NumberSettings = ({ column, error, onChange }) => {
  const renderBound = ({ key, textKey, label }) => {
    const text = column[textKey] ?? String(column[key] ?? '');
    const handleChange = newText =>
      onChange({ [textKey]: newText, [key]: parseBound(newText) });
    return (
      <TextField
        key={key}
        label={label}
        value={text}
        inputMode="decimal"
        style={styles.bound}
        onChangeText={handleChange}
        trailing={
          <IconButton
            icon="plus-minus-variant"
            label={`Change sign of ${label}`}
            tone="primary"
            onPress={() => handleChange(toggleSign(text))}
          />
        }
      />
    );
  };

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
  bounds: { flexDirection: 'row', gap: SPACING.sm },
  bound: { flex: 1 },
});

export default NumberSettings;
