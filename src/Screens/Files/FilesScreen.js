import { useIsFocused } from '@react-navigation/native';
import { useCallback } from 'react';
import Breadcrumb from '../../Controls/Breadcrumb';
import Divider from '../../Controls/Divider';
import ErrorState from '../../Controls/ErrorState';
import OutputSheet from '../../Controls/OutputSheet';
import Screen from '../../Controls/Screen';
import useControllers from '../../Hooks/useControllers';
import useHardwareBack from '../../Hooks/useHardwareBack';
import useLatestCallback from '../../Hooks/useLatestCallback';
import useStoredData from '../../Hooks/useStoredData';
import { formatCount, formatInteger } from '../../Utils/Format';
import EntryList from './Sections/EntryList';
import SelectionActions from './Sections/SelectionActions';
import useDirectoryNavigation from './useDirectoryNavigation';
import useFileActions from './useFileActions';
import useSelection from './useSelection';

const FilesScreen = () => {
  const { files } = useControllers();
  const isFocused = useIsFocused();
  const { directory, openDirectory, openAncestor } = useDirectoryNavigation();
  const loadEntries = useCallback(
    () => files.listDirectory(directory),
    [files, directory],
  );
  const { data: entries, error, reload } = useStoredData(loadEntries);
  const { selectedNames, toggleEntry, selectAll, clearSelection } =
    useSelection(entries);
  const actions = useFileActions({
    directory,
    entries,
    onCompleted: clearSelection,
  });
  const isSelecting = selectedNames.size > 0;

  const handleEntryPress = useLatestCallback(entry => {
    if (isSelecting) {
      toggleEntry(entry);
    } else if (entry.isDirectory) {
      openDirectory(entry.path);
    } else {
      actions.showFileMenu(entry);
    }
  });

  useHardwareBack(clearSelection, isSelecting && isFocused);

  const topBarProps = isSelecting
    ? {
        title: `${formatInteger(selectedNames.size)} selected`,
        backIcon: 'close',
        backLabel: 'Clear selection',
        onBack: clearSelection,
      }
    : {
        title: 'File browser',
        subtitle: entries && formatCount(entries.length, 'item'),
      };
  const selectAllAction = {
    icon: 'checkbox-multiple-marked-outline',
    label: 'Select all',
    onPress: selectAll,
  };

  return (
    <Screen
      {...topBarProps}
      actions={entries?.length > 0 ? [selectAllAction] : []}
      footer={
        isSelecting ? (
          <SelectionActions
            names={Array.from(selectedNames)}
            onCreateZip={actions.createZip}
            onShare={actions.shareEntries}
            onDelete={actions.deleteEntries}
          />
        ) : null
      }
    >
      <Breadcrumb labels={directory.split('/')} onSelect={openAncestor} />
      <Divider />
      {error ? (
        <ErrorState error={error} onRetry={reload} />
      ) : (
        <EntryList
          entries={entries}
          selectedNames={selectedNames}
          onPress={handleEntryPress}
          onToggle={toggleEntry}
        />
      )}
      <OutputSheet
        {...actions.outputSheetProps}
        title="ZIP created"
        currentDirectory={directory}
      />
    </Screen>
  );
};

export default FilesScreen;
