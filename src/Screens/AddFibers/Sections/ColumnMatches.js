import SectionTitle from '../../../Controls/SectionTitle';
import SelectField from '../../../Controls/SelectField';
import { FIBER_ROLES } from '../../../Core/FiberColumns';
import { canHoldRole } from '../../../Core/Fibers';

const NEW_COLUMN_OPTION = { value: null, label: 'Add a new column' };

const ColumnMatches = ({ table, schemeId, columnIdsByRole, onChange }) => {
  const matchedIds = Object.values(columnIdsByRole);

  const getOptions = roleKey =>
    table.columns
      .filter(
        ({ id }) => id === columnIdsByRole[roleKey] || !matchedIds.includes(id),
      )
      .filter(column => canHoldRole(column, roleKey, schemeId))
      .map(({ id, name }) => ({ value: id, label: name }));

  return (
    <>
      <SectionTitle title="Columns" hint="Where each fiber’s values go." />
      {FIBER_ROLES.map(({ key, name }) => (
        <SelectField
          key={key}
          label={`Column for ${name.toLowerCase()}`}
          options={[NEW_COLUMN_OPTION, ...getOptions(key)]}
          value={columnIdsByRole[key]}
          onChange={columnId =>
            onChange({ ...columnIdsByRole, [key]: columnId })
          }
        />
      ))}
    </>
  );
};

export default ColumnMatches;
