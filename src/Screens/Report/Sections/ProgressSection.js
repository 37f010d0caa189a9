import { memo } from 'react';
import SectionTitle from '../../../Controls/SectionTitle';
import { getHierarchyColumns } from '../../../Core/Columns';
import DailyFillsCard from './DailyFillsCard';
import NodeProgressCard from './NodeProgressCard';

const hasNodes = table =>
  table.totals.rowCount > 0 && getHierarchyColumns(table).length > 0;

const ProgressSection = ({ report }) => {
  const tablesWithNodes = report.tables.filter(hasNodes);

  return (
    <>
      <SectionTitle title="Progress" />
      {tablesWithNodes.length > 0 ? (
        <NodeProgressCard tables={tablesWithNodes} />
      ) : null}
      <DailyFillsCard reportId={report.id} />
    </>
  );
};

export default memo(ProgressSection);
