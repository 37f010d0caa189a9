import { StyleSheet } from 'react-native';
import CompletionCard from '../../../Controls/CompletionCard';
import useRelativeTime from '../../../Hooks/useRelativeTime';
import { SPACING } from '../../../Themes/Metrics';
import { formatCount } from '../../../Utils/Format';

const SOURCES = {
  imported: { label: 'Imported', icon: 'file-import-outline' },
  new: { label: 'New', icon: 'clipboard-text-outline' },
};

const ReportItem = ({ report, onPress, onOpenMenu }) => {
  const source = SOURCES[report.source];
  const relativeTime = useRelativeTime(report.updatedAt);

  return (
    <CompletionCard
      title={report.name}
      subtitle={`${source.label} · ${formatCount(report.totals.rowCount, 'row')}`}
      caption={`Edited ${relativeTime}`}
      icon={source.icon}
      totals={report.totals}
      style={styles.card}
      onPress={onPress}
      onOpenMenu={onOpenMenu}
    />
  );
};

const styles = StyleSheet.create({ card: { marginBottom: SPACING.md } });

export default ReportItem;
