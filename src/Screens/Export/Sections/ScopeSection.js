import SelectField from '../../../Controls/SelectField';
import { formatScope } from '../../../Utils/ActionDescriptions';
import { formatCount } from '../../../Utils/Format';

const getOptionValue = ({ tableId, hierarchyValues }, tableCount) => {
  if (hierarchyValues.length > 0) {
    return 'node';
  }
  return tableId && tableCount > 1 ? `table:${tableId}` : 'report';
};

/** The report, each of its tables, and the node that opened the screen. */
const buildOptions = ({ id: reportId, tables }, initialTarget) => {
  const createOption = (label, target) => ({
    label,
    target,
    value: getOptionValue(target, tables.length),
  });
  const reportTarget = { reportId, hierarchyValues: [] };
  const options = [createOption('Whole report', reportTarget)];
  if (tables.length > 1) {
    options.push(
      ...tables.map(({ id, name }) =>
        createOption(`Only ${name}`, { ...reportTarget, tableId: id }),
      ),
    );
  }
  if (initialTarget.hierarchyValues.length > 0) {
    const table = tables.find(({ id }) => id === initialTarget.tableId);
    const scope = formatScope(table, initialTarget.hierarchyValues);
    options.push(createOption(`Only ${scope}`, initialTarget));
  }
  return options;
};

const ScopeSection = ({ description, initialTarget, target, onChange }) => {
  const { report } = description.scope;
  const options = buildOptions(report, initialTarget);

  const handleChange = value =>
    onChange(options.find(option => option.value === value).target);

  return options.length > 1 ? (
    <SelectField
      label="What to export"
      hint={formatCount(description.rowCount, 'row')}
      options={options}
      value={getOptionValue(target, report.tables.length)}
      onChange={handleChange}
    />
  ) : null;
};

export default ScopeSection;
