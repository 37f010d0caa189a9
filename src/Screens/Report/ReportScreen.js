import { ScrollView, StyleSheet } from 'react-native';
import Button from '../../Controls/Button';
import LoadingScreen from '../../Controls/LoadingScreen';
import Screen from '../../Controls/Screen';
import useNextMissing from '../../Hooks/useNextMissing';
import useRenameReport from '../../Hooks/useRenameReport';
import useReport from '../../Hooks/useReport';
import useUndo from '../../Hooks/useUndo';
import { SPACING } from '../../Themes/Metrics';
import CheckSection from './Sections/CheckSection';
import ExportSection from './Sections/ExportSection';
import ProgressSection from './Sections/ProgressSection';
import SummarySection from './Sections/SummarySection';
import TablesSection from './Sections/TablesSection';

const TITLE = 'Report overview';

const ReportScreen = ({ route }) => {
  const { reportId } = route.params;
  const { report, error, reload } = useReport(reportId);
  const { openNextMissing } = useNextMissing();
  const { canUndo, undoLastAction } = useUndo(reportId);
  const renameReport = useRenameReport();

  if (error || report === undefined) {
    return <LoadingScreen title={TITLE} error={error} onRetry={reload} />;
  }

  return (
    <Screen
      title={TITLE}
      actions={[
        {
          icon: 'undo',
          label: 'Undo',
          isDisabled: !canUndo,
          onPress: undoLastAction,
        },
        {
          icon: 'pencil-outline',
          label: 'Rename',
          onPress: () => renameReport(report),
        },
      ]}
      footer={
        report.totals.rowCount > 0 ? (
          <Button
            label="Next missing"
            icon="skip-next"
            onPress={() => openNextMissing({ reportId })}
          />
        ) : null
      }
    >
      <ScrollView contentContainerStyle={styles.content}>
        <SummarySection report={report} />
        <TablesSection report={report} />
        {report.tables.length > 0 ? <CheckSection reportId={reportId} /> : null}
        {report.tables.length > 0 ? (
          <ExportSection reportId={reportId} />
        ) : null}
        {report.totals.rowCount > 0 ? (
          <ProgressSection report={report} />
        ) : null}
      </ScrollView>
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: { gap: SPACING.md, padding: SPACING.md, paddingBottom: SPACING.xl },
});

export default ReportScreen;
