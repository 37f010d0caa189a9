import TextField from '../../../Controls/TextField';
import {
  MAX_REPORT_NAME_LENGTH,
  MAX_TABLE_NAME_LENGTH,
} from '../../../Core/Limits';
import { isBlank } from '../../../Core/Text';

const getNameError = name => (isBlank(name) ? 'Type a name.' : undefined);

/** `reportName` is null when the table joins an existing report. */
const NameFields = ({
  reportName,
  tableName,
  onChangeReportName,
  onChangeTableName,
}) => (
  <>
    {reportName === null ? null : (
      <TextField
        label="Report name"
        value={reportName}
        maxLength={MAX_REPORT_NAME_LENGTH}
        error={getNameError(reportName)}
        onChangeText={onChangeReportName}
      />
    )}
    <TextField
      label="Table name"
      value={tableName}
      maxLength={MAX_TABLE_NAME_LENGTH}
      error={getNameError(tableName)}
      onChangeText={onChangeTableName}
    />
  </>
);

export default NameFields;
