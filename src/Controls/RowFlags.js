import { StyleSheet, View } from 'react-native';
import { SPACING } from '../Themes/Metrics';
import { formatInteger } from '../Utils/Format';
import StatusTag from './StatusTag';

const FLAGS = [
  {
    countKey: 'outOfRangeCount',
    label: 'Out of range',
    icon: 'alert',
    tone: 'warning',
  },
  {
    countKey: 'invalidCount',
    label: 'Invalid',
    icon: 'alert-circle',
    tone: 'danger',
  },
  { countKey: 'redoCount', label: 'Redo', icon: 'replay', tone: 'danger' },
  {
    countKey: 'approvedCount',
    label: 'Approved',
    icon: 'check-decagram',
    tone: 'success',
  },
];

const getFlagLabel = ({ countKey, label }, totals) =>
  totals.rowCount === 1 && totals[countKey] === 1
    ? label
    : `${formatInteger(totals[countKey])} ${label.toLowerCase()}`;

/** The flags of a row, node or table, followed by `children` (more tags). */
const RowFlags = ({ totals, children }) => {
  const flags = FLAGS.filter(flag => totals[flag.countKey] > 0);
  if (flags.length === 0 && !children) {
    return null;
  }

  return (
    <View style={styles.flags}>
      {flags.map(flag => (
        <StatusTag
          key={flag.countKey}
          label={getFlagLabel(flag, totals)}
          icon={flag.icon}
          tone={flag.tone}
        />
      ))}
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  flags: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
});

export default RowFlags;
