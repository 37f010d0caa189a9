import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import AppList from '../../Controls/AppList';
import Button from '../../Controls/Button';
import ButtonRow from '../../Controls/ButtonRow';
import EmptyState from '../../Controls/EmptyState';
import ErrorState from '../../Controls/ErrorState';
import LoadingState from '../../Controls/LoadingState';
import Screen from '../../Controls/Screen';
import SectionTitle from '../../Controls/SectionTitle';
import useControllers from '../../Hooks/useControllers';
import useCsvImport from '../../Hooks/useCsvImport';
import useStoredData from '../../Hooks/useStoredData';
import useZipOpening from '../../Hooks/useZipOpening';
import { SPACING } from '../../Themes/Metrics';
import { formatCount } from '../../Utils/Format';
import { hideActionToast } from '../../Utils/Toasts';
import ReportItem from './Items/ReportItem';
import ContinueCard from './Sections/ContinueCard';
import useReportMenu from './useReportMenu';

const HomeScreen = ({ navigation }) => {
  const { locations, summaries } = useControllers();
  const startImport = useCsvImport();
  const { pickZip } = useZipOpening();
  const openReportMenu = useReportMenu();
  const { data, error, reload } = useStoredData(
    useCallback(async () => {
      await locations.discardReturns();
      return {
        reports: await summaries.listReportSummaries(),
        location: await locations.loadLocation(),
      };
    }, [locations, summaries]),
  );
  const hasReports = data?.reports.length > 0;

  // A report's Undo toast would lie over the Continue card.
  useFocusEffect(hideActionToast);

  const importButton = (
    <Button
      label="Import CSV"
      icon="file-import-outline"
      onPress={() => startImport({})}
    />
  );
  const openZipButton = (
    <Button
      label="Open ZIP"
      icon="folder-zip-outline"
      variant="outlined"
      onPress={() => pickZip()}
    />
  );
  const newReportButton = (
    <Button
      label="New report"
      icon="plus"
      variant="outlined"
      onPress={() => navigation.navigate('NewReport', {})}
    />
  );
  const fileBrowserButton = (
    <Button
      label="File browser"
      icon="folder-outline"
      variant="text"
      onPress={() => navigation.navigate('Files', {})}
    />
  );

  const renderReport = ({ item: report }) => (
    <ReportItem
      report={report}
      onPress={() => navigation.navigate('Report', { reportId: report.id })}
      onOpenMenu={() => openReportMenu(report)}
    />
  );

  const renderContent = () => {
    if (error) {
      return (
        <ErrorState error={error} onRetry={reload}>
          {fileBrowserButton}
        </ErrorState>
      );
    }
    if (data === undefined) {
      return <LoadingState />;
    }
    if (!hasReports) {
      return (
        <EmptyState
          icon="clipboard-text-outline"
          title="No reports yet"
          hint="Import a CSV from the office, open a ZIP from a crew, or start a report of your own."
        >
          {importButton}
          {openZipButton}
          {newReportButton}
          {fileBrowserButton}
        </EmptyState>
      );
    }
    return (
      <AppList
        data={data.reports}
        keyExtractor={report => report.id}
        renderItem={renderReport}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <View style={styles.header}>
            {data.location ? (
              <ContinueCard location={data.location} reports={data.reports} />
            ) : null}
            <SectionTitle
              title={formatCount(data.reports.length, 'report')}
              trailing={fileBrowserButton}
            />
          </View>
        }
      />
    );
  };

  return (
    <Screen
      title="Splicebook"
      actions={[
        {
          icon: 'cog-outline',
          label: 'Settings',
          onPress: () => navigation.navigate('Settings'),
        },
      ]}
      footer={
        hasReports ? (
          <ButtonRow>
            {newReportButton}
            {openZipButton}
            {importButton}
          </ButtonRow>
        ) : null
      }
    >
      {renderContent()}
    </Screen>
  );
};

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACING.md },
  header: { paddingBottom: SPACING.xs },
});

export default HomeScreen;
