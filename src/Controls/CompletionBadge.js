import { getCompletionStatus, getPercentage } from '../Core/Completion';
import { COMPLETION_TONES } from '../Themes';
import StatusTag from './StatusTag';

const STATUS_ICONS = {
  complete: 'check-circle',
  partial: 'circle-half-full',
  empty: 'circle-outline',
};

const CompletionBadge = ({ totals }) => {
  if (totals.rowCount === 0) {
    return <StatusTag label="No rows" />;
  }
  const status = getCompletionStatus(totals);
  const label = `${getPercentage(totals)}%`;

  return (
    <StatusTag
      label={label}
      description={`${label}, ${status}`}
      icon={STATUS_ICONS[status]}
      tone={COMPLETION_TONES[status]}
    />
  );
};

export default CompletionBadge;
