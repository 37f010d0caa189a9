import { formatShortScope } from '../Utils/ActionDescriptions';
import useReport from './useReport';

/**
 * Returns the `label` of the report, table or node that the target names, and
 * `hasSeveralTables`, which tells whether it spans more than one table.
 */
const useScopeLabel = ({ reportId, tableId, hierarchyValues = [] }) => {
  const { report } = useReport(reportId);
  const table = report?.tables.find(({ id }) => id === tableId);
  return {
    label: table ? formatShortScope(table, hierarchyValues) : report?.name,
    hasSeveralTables: !tableId && report?.tables.length > 1,
  };
};

export default useScopeLabel;
