import SummaryCard, { createCountTile } from '../../../Controls/SummaryCard';
import { getPercentage } from '../../../Core/Completion';
import { formatRelativeTime } from '../../../Utils/Format';

const SummarySection = ({ report: { name, tables, totals, updatedAt } }) => (
  <SummaryCard
    title={name}
    subtitle={`Edited ${formatRelativeTime(updatedAt)}`}
    tiles={[
      {
        value: totals.rowCount === 0 ? '–' : `${getPercentage(totals)}%`,
        label: 'complete',
      },
      createCountTile(tables.length, 'table'),
      createCountTile(totals.rowCount, 'row'),
    ]}
  />
);

export default SummarySection;
