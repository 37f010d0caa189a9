import { memo } from 'react';
import SummaryCard, { createCountTile } from '../../../Controls/SummaryCard';
import { getPercentage } from '../../../Core/Completion';
import useRelativeTime from '../../../Hooks/useRelativeTime';

const SummarySection = ({ report: { name, tables, totals, updatedAt } }) => {
  const editTime = useRelativeTime(updatedAt);

  return (
    <SummaryCard
      title={name}
      subtitle={`Edited ${editTime}`}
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
};

export default memo(SummarySection);
