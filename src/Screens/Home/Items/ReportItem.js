import { StyleSheet } from 'react-native';
import CompletionCard from '../../../Controls/CompletionCard';
import { SPACING } from '../../../Themes/Metrics';
import { formatCount, formatRelativeTime } from '../../../Utils/Format';

const SOURCES = {
  imported: { label: 'Imported', icon: 'file-import-outline' },
  new: { label: 'New', icon: 'clipboard-text-outline' },
};

const ReportItem = ({ report, onPress, onOpenMenu }) => {
  const source = SOURCES[report.source];

  return (
    <CompletionCard
      title={report.name}
      subtitle={`${source.label} · ${formatCount(report.totals.rowCount, 'row')}`}
      caption={`Edited ${formatRelativeTime(report.updatedAt)}`}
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
