import { useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';
import Button from '../../Controls/Button';
import EmptyState from '../../Controls/EmptyState';
import OutputSheet from '../../Controls/OutputSheet';
import PagedList from '../../Controls/PagedList';
import Screen from '../../Controls/Screen';
import SegmentedControl from '../../Controls/SegmentedControl';
import useControllers from '../../Hooks/useControllers';
import useFileOutput from '../../Hooks/useFileOutput';
import useOpenRoute from '../../Hooks/useOpenRoute';
import useScopeLabel from '../../Hooks/useScopeLabel';
import useStoredData from '../../Hooks/useStoredData';
import { SPACING } from '../../Themes/Metrics';
import {
  formatNodePath,
  formatRowLocation,
} from '../../Utils/ActionDescriptions';
import HistoryItem from './Items/HistoryItem';
import useEntryMenu from './useEntryMenu';

const ORIGIN_OPTIONS = [
  { value: 'all', label: 'All' },
  { value: 'typed', label: 'Typed' },
  { value: 'filled', label: 'Filled' },
  { value: 'merged', label: 'Merged' },
];

const getEntryKey = entry => String(entry.changeKey);

const getTitle = ({ rowId, groupChangeKey }) => {
  if (rowId) {
    return 'Row history';
  }
  return groupChangeKey ? 'Changed rows' : 'History';
};

const formatGroupLocation = ({ tableName, nodeLabels }, { includesTable }) =>
  formatNodePath(
    includesTable || nodeLabels.length === 0
      ? [tableName, ...nodeLabels]
      : nodeLabels,
  );

/** The params are a `target` of the history controller: a report, row or group. */
const HistoryScreen = ({ route: { params: target } }) => {
  const { history } = useControllers();
  const { label, hasSeveralTables } = useScopeLabel(target);
  const { writeOutput, outputSheetProps } = useFileOutput();
  const openEntryMenu = useEntryMenu(target);
  const openRoute = useOpenRoute();
  const [origin, setOrigin] = useState('all');
  const { reportId } = target;
  const isRowHistory = target.rowId !== undefined;
  const isReportHistory = !isRowHistory && target.groupChangeKey === undefined;
  const { data: [newestEntry] = [] } = useStoredData(
    useCallback(
      () => history.loadEntries(target, { limit: 1 }),
      [history, target],
    ),
  );
  const loadPage = useCallback(
    ({ after, limit }) =>
      isReportHistory
        ? history.loadGroups(target.reportId, { origin, after, limit })
        : history.loadEntries(target, { after, limit }),
    [history, target, isReportHistory, origin],
  );

  const handleExport = () =>
    writeOutput('Exporting the history', options =>
      history.exportHistory(target, options),
    );

  const renderEntry = ({ item: entry }) => {
    const locationOptions = { includesTable: hasSeveralTables };
    return entry.rowCount > 1 ? (
      <HistoryItem
        entry={entry}
        location={formatGroupLocation(entry, locationOptions)}
        onPress={() =>
          openRoute('History', { reportId, groupChangeKey: entry.changeKey })
        }
      />
    ) : (
      <HistoryItem
        entry={entry}
        location={
          isRowHistory ? null : formatRowLocation(entry, locationOptions)
        }
        onPress={() => openEntryMenu(entry)}
      />
    );
  };

  return (
    <Screen
      title={getTitle(target)}
      subtitle={isRowHistory ? newestEntry?.rowLabel : label}
      footer={
        newestEntry &&
        (isReportHistory || isRowHistory) && (
          <Button
            label="Export history"
            icon="export-variant"
            variant="outlined"
            onPress={handleExport}
          />
        )
      }
    >
      {isReportHistory ? (
        <SegmentedControl
          isLabelHidden
          label="How it was changed"
          options={ORIGIN_OPTIONS}
          value={origin}
          style={styles.filter}
          onChange={setOrigin}
        />
      ) : null}
      <PagedList
        key={origin}
        testID="history-list"
        loadPage={loadPage}
        keyExtractor={getEntryKey}
        renderItem={renderEntry}
        emptyState={
          <EmptyState
            icon="history"
            title={origin === 'all' ? 'No changes yet' : `No ${origin} changes`}
            hint="Each value that is typed, filled or merged is listed here, with the one it replaced."
            style={styles.emptyState}
          />
        }
      />
      <OutputSheet {...outputSheetProps} />
    </Screen>
  );
};

const styles = StyleSheet.create({
  filter: { padding: SPACING.md, paddingBottom: SPACING.xs },
  emptyState: { paddingTop: 2 * SPACING.xxl },
});

export default HistoryScreen;
