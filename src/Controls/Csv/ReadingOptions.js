import { StyleSheet, View } from 'react-native';
import useDialogs from '../../Hooks/useDialogs';
import { SPACING } from '../../Themes/Metrics';
import { DELIMITER_OPTIONS } from '../../Utils/DelimiterOptions';
import { ellipsizeEnd } from '../../Utils/Format';
import SelectField from '../SelectField';

const ENCODING_OPTIONS = [
  { value: 'utf8', label: 'UTF-8' },
  { value: 'latin1', label: 'Latin-1' },
];
const MAX_LINE_TEXT_LENGTH = 40;
const OTHER_LINE_OPTION = { value: 'other', label: 'Another line…' };

// A space after each delimiter lets the label wrap between fields.
const addBreakPoints = text => text.replace(/([,;]+) ?/g, '$1 ');

const toLineOption = ({ line, text }) => ({
  value: line,
  label:
    text === ''
      ? `Line ${line}`
      : `Line ${line}: ${ellipsizeEnd(addBreakPoints(text), MAX_LINE_TEXT_LENGTH)}`,
});

/**
 * The pickers for a CSV's `options`. `firstLines` comes from its preview, and
 * `onChange` gets an object with the one option that changed.
 */
const ReadingOptions = ({ options, firstLines, onChange }) => {
  const { promptText } = useDialogs();

  const promptForLine = () =>
    promptText({
      title: 'Header line',
      label: 'Line number',
      inputMode: 'numeric',
      maxLength: 6,
      confirmLabel: 'Use this line',
      validate: text =>
        /^[1-9]\d*$/.test(text) ? undefined : 'Type a whole number from 1.',
    });

  const handleLineChange = async value => {
    const line =
      value === OTHER_LINE_OPTION.value ? await promptForLine() : value;
    if (line !== null) {
      onChange({ headerLine: Number(line) });
    }
  };

  return (
    <View style={styles.fields}>
      <SelectField
        label="Delimiter"
        options={DELIMITER_OPTIONS}
        value={options.delimiter}
        style={styles.halfWidth}
        onChange={delimiter => onChange({ delimiter })}
      />
      <SelectField
        label="Encoding"
        options={ENCODING_OPTIONS}
        value={options.encoding}
        style={styles.halfWidth}
        onChange={encoding => onChange({ encoding })}
      />
      <SelectField
        label="Header line"
        options={[...firstLines.map(toLineOption), OTHER_LINE_OPTION]}
        value={options.headerLine}
        placeholder={`Line ${options.headerLine}`}
        style={styles.fullWidth}
        onChange={handleLineChange}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  halfWidth: { flexGrow: 1, flexBasis: 150 },
  fullWidth: { width: '100%' },
});

export default ReadingOptions;
