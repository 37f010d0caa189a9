import AppList from '../../../Controls/AppList';
import Divider from '../../../Controls/Divider';
import EmptyState from '../../../Controls/EmptyState';
import LoadingState from '../../../Controls/LoadingState';
import EntryItem from '../Items/EntryItem';

const getEntryKey = entry => entry.name;
const getItemType = entry => (entry.isDirectory ? 'directory' : 'file');

const EntryList = ({ entries, selectedNames, onPress, onToggle }) => {
  if (entries === undefined) {
    return <LoadingState />;
  }
  if (entries.length === 0) {
    return (
      <EmptyState
        icon="folder-open-outline"
        title="Folder is empty"
        hint="Export a report or take a photo, and the file appears in that report’s folder."
      />
    );
  }
  return (
    <AppList
      data={entries}
      extraData={selectedNames}
      keyExtractor={getEntryKey}
      getItemType={getItemType}
      ItemSeparatorComponent={Divider}
      renderItem={({ item }) => (
        <EntryItem
          entry={item}
          isSelected={selectedNames.has(item.name)}
          onPress={onPress}
          onToggle={onToggle}
        />
      )}
    />
  );
};

export default EntryList;
