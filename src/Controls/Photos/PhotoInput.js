import { useNavigation } from '@react-navigation/native';
import { Keyboard, StyleSheet, View } from 'react-native';
import { MAX_PHOTOS_PER_CELL } from '../../Core/Limits';
import { getPhotoCapacity, listCellPhotos } from '../../Core/Photos';
import useAutosave from '../../Hooks/useAutosave';
import { SPACING } from '../../Themes/Metrics';
import AppText from '../AppText';
import Button from '../Button';
import ButtonRow from '../ButtonRow';
import PhotoThumbnail from './PhotoThumbnail';
import useGalleryPicker from './useGalleryPicker';

// A longer name would take over three lines below a thumbnail.
const MAX_GRID_NAME_LENGTH = 32;

/** A photo cell's thumbnails. The buttons come first, so that they never move. */
const PhotoInput = ({ table, row, column, isDisabled = false }) => {
  const navigation = useNavigation();
  const { flushEdits } = useAutosave();
  const cellIds = { tableId: table.id, rowId: row.id, columnId: column.id };
  const pickFromGallery = useGalleryPicker(cellIds);
  const photos = listCellPhotos(row, column);
  const isFull = getPhotoCapacity(row, column) === 0;
  const hasLongName = photos.some(
    photo => photo.fileName.length > MAX_GRID_NAME_LENGTH,
  );

  const openRoute = (routeName, params) => {
    Keyboard.dismiss();
    flushEdits();
    navigation.navigate(routeName, {
      reportId: table.reportId,
      ...cellIds,
      ...params,
    });
  };

  return (
    <View style={styles.input}>
      {isDisabled && photos.length === 0 ? (
        <AppText variant="caption">No photos</AppText>
      ) : null}
      {isDisabled ? null : (
        <ButtonRow>
          <Button
            label="Camera"
            icon="camera"
            isDisabled={isFull}
            onPress={() => openRoute('Camera')}
          />
          <Button
            label="Gallery"
            icon="image-multiple-outline"
            variant="outlined"
            isDisabled={isFull}
            onPress={pickFromGallery}
          />
        </ButtonRow>
      )}
      {isFull && !isDisabled ? (
        <AppText variant="caption">
          A field holds up to {MAX_PHOTOS_PER_CELL} photos. Remove one to add
          another.
        </AppText>
      ) : null}
      {photos.length > 0 ? (
        <View style={styles.grid}>
          {photos.map(photo => (
            <PhotoThumbnail
              key={photo.fileName}
              photo={photo}
              isNameBeside={hasLongName}
              style={hasLongName ? styles.listItem : styles.gridItem}
              onPress={() =>
                openRoute('PhotoViewer', { fileName: photo.fileName })
              }
            />
          ))}
        </View>
      ) : null}
    </View>
  );
};

const styles = StyleSheet.create({
  input: { gap: SPACING.sm },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs },
  gridItem: { width: '33.3%', padding: SPACING.xs },
  listItem: { width: '100%', padding: SPACING.xs },
});

export default PhotoInput;
