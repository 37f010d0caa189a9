import { memo, useCallback } from 'react';
import Checkbox from '../../../Controls/Checkbox';
import FileIcon from '../../../Controls/FileIcon';
import ListItem from '../../../Controls/ListItem';
import useControllers from '../../../Hooks/useControllers';
import useStoredData from '../../../Hooks/useStoredData';
import useStyles from '../../../Hooks/useStyles';
import { formatBytes, formatDateTime } from '../../../Utils/Format';

/** Measured once the item is drawn, so that the list does not wait for it. */
const DirectorySize = ({ path }) => {
  const { files } = useControllers();
  const loadSize = useCallback(
    () => files.measureDirectory(path),
    [files, path],
  );
  const { data: size } = useStoredData(loadSize);
  return size === undefined ? '…' : formatBytes(size);
};

const EntryItem = ({ entry, isSelected, onPress, onToggle }) => {
  const styles = useStyles(createStyles);
  const size = entry.isDirectory ? (
    <DirectorySize path={entry.path} />
  ) : (
    formatBytes(entry.size)
  );

  const handleToggle = () => onToggle(entry);

  return (
    <ListItem
      title={entry.name}
      subtitle={
        <>
          {size} · {formatDateTime(entry.modifiedAt)}
        </>
      }
      // Photo names differ only at their end, so none is truncated.
      numberOfLines={0}
      leading={<FileIcon entry={entry} />}
      action={
        <Checkbox
          label={`Select ${entry.name}`}
          value={isSelected}
          style={styles.checkbox}
          onChange={handleToggle}
        />
      }
      style={isSelected && styles.selected}
      onPress={() => onPress(entry)}
      onLongPress={handleToggle}
    />
  );
};

const createStyles = ({ colors }) => ({
  selected: { backgroundColor: colors.primaryTint },
  checkbox: { width: 56, alignSelf: 'stretch' },
});

export default memo(EntryItem);
