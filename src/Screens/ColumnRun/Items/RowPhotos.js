import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import PhotoThumbnail from '../../../Controls/Photos/PhotoThumbnail';
import { listCellPhotos } from '../../../Core/Photos';
import { SPACING } from '../../../Themes/Metrics';

const RowPhotos = ({ table, column, row }) => {
  const navigation = useNavigation();

  const handleOpen = ({ fileName }) =>
    navigation.navigate('PhotoViewer', {
      reportId: table.reportId,
      tableId: table.id,
      rowId: row.id,
      columnId: column.id,
      fileName,
    });

  return (
    <View style={styles.grid}>
      {listCellPhotos(row, column).map(photo => (
        <PhotoThumbnail
          key={photo.fileName}
          isNameHidden
          photo={photo}
          style={styles.thumbnail}
          onPress={() => handleOpen(photo)}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  thumbnail: { width: 88 },
});

export default RowPhotos;
