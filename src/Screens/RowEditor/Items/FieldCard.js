import { View } from 'react-native';
import AppText from '../../../Controls/AppText';
import Card from '../../../Controls/Card';
import ColorSwatch from '../../../Controls/ColorSwatch';
import { COLUMN_TYPE_OPTIONS } from '../../../Controls/ColumnTypes';
import Icon from '../../../Controls/Icon';
import IconDisc from '../../../Controls/IconDisc';
import useStyles from '../../../Hooks/useStyles';
import useTheme from '../../../Hooks/useTheme';

const STATUS_ICONS = {
  missing: { label: 'Required', name: 'circle-outline', tone: 'danger' },
  invalid: { label: 'Invalid', name: 'alert-circle', tone: 'danger' },
  outOfRange: { label: 'Flagged', name: 'alert', tone: 'warning' },
  filled: { label: 'Filled', name: 'check-circle', tone: 'success' },
};

const StatusIcon = ({ label, ...iconProps }) => (
  <View accessible role="img" aria-label={label}>
    <Icon {...iconProps} />
  </View>
);

/** `status` is the result of `getCellStatus`. */
const FieldCard = ({ column, value, status, isHighlighted, children }) => {
  const styles = useStyles(createStyles);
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
      <View style={styles.header}>
        <IconDisc icon={COLUMN_TYPE_OPTIONS[column.type].icon} size={28} />
        <View style={styles.title}>
          <AppText variant="label" style={styles.name}>
            {column.name}
            {column.required ? (
              <AppText variant="label" tone="danger">
                {'\u00a0*'}
              </AppText>
            ) : null}
          </AppText>
          <ColorSwatch column={column} value={value} size={22} />
        </View>
        {column.isLocked ? (
          <StatusIcon label="Locked" name="lock" tone="neutral" />
        ) : null}
        <View style={styles.status}>
          {statusIcon ? <StatusIcon {...statusIcon} /> : null}
        </View>
      </View>
      {children}
    </Card>
  );
};

const createStyles = ({ sizes, spacing }) => ({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  // A constant width keeps the name from rewrapping during typing.
  status: { minWidth: sizes.icon },
  name: { flexShrink: 1 },
});

export default FieldCard;
