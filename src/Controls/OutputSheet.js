import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import useShareEntries from '../Hooks/useShareEntries';
import { SPACING } from '../Themes/Metrics';
import { formatBytes, formatCount } from '../Utils/Format';
import Banner from './Banner';
import Button from './Button';
import ButtonRow from './ButtonRow';
import FileIcon from './FileIcon';
import ListItem from './ListItem';
import Sheet from './Sheet';

const describeContents = ({ rowCount, photoCount, changeCount, fileCount }) =>
  [
    [rowCount, 'row'],
    [photoCount, 'photo'],
    [changeCount, 'change'],
    [fileCount, 'file'],
  ]
    .filter(([count]) => count !== undefined)
    .map(([count, noun]) => formatCount(count, noun))
    .join(' · ');

const OutputDetails = ({ files, missingPhotoCount, guardedCellCount }) => (
  <>
    <View style={styles.files}>
      {files.map(file => (
        <ListItem
          key={file.name}
          title={file.name}
          subtitle={formatBytes(file.size)}
          numberOfLines={0}
          leading={<FileIcon entry={file} />}
        />
      ))}
    </View>
    {missingPhotoCount > 0 ? (
      <Banner
        tone="warning"
        message={`Written without ${formatCount(missingPhotoCount, 'missing photo')}.`}
      />
    ) : null}
    {guardedCellCount > 0 ? (
      <Banner
        message={`${formatCount(guardedCellCount, 'cell')} got an apostrophe in front, so that a spreadsheet shows text instead of running a formula. Splicebook takes it off on import.`}
      />
    ) : null}
  </>
);

/**
 * The success sheet of `useFileOutput`, open while `output` is set. `children`
 * follow the file list. "Open folder" is omitted in `currentDirectory`.
 */
const OutputSheet = ({
  output,
  onClose,
  title = 'Export saved',
  currentDirectory,
  children,
}) => {
  const navigation = useNavigation();
  const shareEntries = useShareEntries();

  const handleOpenDirectory = () => {
    onClose();
    navigation.push('Files', { directory: output.directory });
  };

  const handleShare = () =>
    shareEntries({
      directory: output.directory,
      names: output.files.map(file => file.name),
    });

  return (
    <Sheet
      visible={output !== null}
      title={title}
      subtitle={output && describeContents(output)}
      onClose={onClose}
      footer={
        <ButtonRow>
          {output?.directory === currentDirectory ? null : (
            <Button
              label="Open folder"
              icon="folder-outline"
              variant="outlined"
              onPress={handleOpenDirectory}
            />
          )}
          <Button label="Share" icon="share-variant" onPress={handleShare} />
        </ButtonRow>
      }
    >
      {output ? <OutputDetails {...output} /> : null}
      {children}
    </Sheet>
  );
};

const styles = StyleSheet.create({
  // Offsets ListItem's own padding, to align the icons with the title.
  files: { marginHorizontal: -SPACING.md },
});

export default OutputSheet;
