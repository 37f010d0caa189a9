import SummaryCard from '../../../Controls/SummaryCard';
import { getPercentage } from '../../../Core/Completion';
import { formatInteger, formatRelativeTime } from '../../../Utils/Format';

const createCountTile = (count, singular) => ({
  value: formatInteger(count),
  label: count === 1 ? singular : `${singular}s`,
});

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
