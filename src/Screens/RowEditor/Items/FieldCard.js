import Card from '../../../Controls/Card';
import { getCellColorHex } from '../../../Core/FiberColors';
import useTheme from '../../../Hooks/useTheme';
import FieldHeader from './FieldHeader';

const STATUS_ICONS = {
  missing: { label: 'Required', name: 'circle-outline', tone: 'danger' },
  invalid: { label: 'Invalid', name: 'alert-circle', tone: 'danger' },
  outOfRange: { label: 'Flagged', name: 'alert', tone: 'warning' },
  filled: { label: 'Filled', name: 'check-circle', tone: 'success' },
};

/** `status` is the result of `getCellStatus`. */
const FieldCard = ({ column, value, status, isHighlighted, children }) => {
  const { tones } = useTheme();
  const isMissing = column.required && status === 'empty';
  const statusIcon = STATUS_ICONS[isMissing ? 'missing' : status];
  const tone = status === 'filled' ? undefined : statusIcon?.tone;
  const rings = [
    tone && `0 0 0 1px ${tones[tone].text}`,
    isHighlighted && `0 0 0 7px ${tones[tone ?? 'primary'].tint}`,
  ].filter(Boolean);

  return (
    <Card
      testID={`field-${column.name}`}
      tone={tone}
      style={rings.length > 0 && { boxShadow: rings.join(', ') }}
    >
      <FieldHeader
        column={column}
        colorHex={getCellColorHex(column, value)}
        statusIcon={statusIcon}
      />
      {children}
    </Card>
  );
};

export default FieldCard;
