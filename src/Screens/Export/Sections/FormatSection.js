import SegmentedControl from '../../../Controls/SegmentedControl';
import SelectField from '../../../Controls/SelectField';
import { getNumberColumns } from '../../../Core/ExportOptions';
import { DELIMITER_OPTIONS } from '../../../Utils/DelimiterOptions';

const DECIMAL_MARK_OPTIONS = [
  { value: '.', label: 'Dot (1.5)' },
  { value: ',', label: 'Comma (1,5)' },
];

/** A null `defaultValue` means that the tables or columns differ. */
const addDefaultOption = (options, defaultValue) =>
  defaultValue === null
    ? [{ value: null, label: 'As imported' }, ...options]
    : options;

const FormatSection = ({ description, delimiter, decimalMark, onChange }) => (
  <>
    <SelectField
      label="Delimiter"
      options={addDefaultOption(DELIMITER_OPTIONS, description.delimiter)}
      value={delimiter ?? description.delimiter}
      onChange={value => onChange({ delimiter: value })}
    />
    {getNumberColumns(description.scope.tables).length > 0 ? (
      <SegmentedControl
        label="Decimal mark"
        options={addDefaultOption(
          DECIMAL_MARK_OPTIONS,
          description.decimalMark,
        )}
        value={decimalMark ?? description.decimalMark}
        onChange={value => onChange({ decimalMark: value })}
      />
    ) : null}
  </>
);

export default FormatSection;
