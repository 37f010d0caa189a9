import { FlashList } from '@shopify/flash-list';
import { useCallback } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import Screen from '../../Controls/Screen';
import SectionTitle from '../../Controls/SectionTitle';
import useOpenRoute from '../../Hooks/useOpenRoute';
import useScopeLabel from '../../Hooks/useScopeLabel';
import { SIZES, SPACING } from '../../Themes/Metrics';
import { formatCount } from '../../Utils/Format';
import PhotoTile from './Items/PhotoTile';
import PhotosPlaceholder from './Sections/PhotosPlaceholder';
import usePhotoList from './usePhotoList';

const PHONE_COLUMN_COUNT = 3;
const TABLET_COLUMN_COUNT = 5;

const getPhotoKey = photo => photo.fileName;

/** The params are `{ reportId, tableId, hierarchyValues }`; only `reportId` is required. */
const PhotosScreen = ({ route: { params: target } }) => {
  const { width } = useWindowDimensions();
  const openRoute = useOpenRoute();
  const { label } = useScopeLabel(target);
  const photoList = usePhotoList(target);
  const { photos } = photoList;

  const handleOpen = useCallback(
    ({ fileName }) => openRoute('PhotoReview', { ...target, fileName }),
    [openRoute, target],
  );

  return (
    <Screen title="Photos" subtitle={label}>
      {photos?.length > 0 ? (
        <FlashList
          testID="photo-grid"
          data={photos}
          numColumns={
            width < SIZES.maxContentWidth
              ? PHONE_COLUMN_COUNT
              : TABLET_COLUMN_COUNT
          }
          keyExtractor={getPhotoKey}
          renderItem={({ item }) => (
            <PhotoTile photo={item} onOpen={handleOpen} />
          )}
          contentContainerStyle={styles.content}
          ListHeaderComponent={
            <SectionTitle
              title={formatCount(photos.length, 'photo')}
              style={styles.title}
            />
          }
        />
      ) : (
        <PhotosPlaceholder {...photoList} />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: { padding: SPACING.sm },
  title: { marginTop: 0, padding: SPACING.xs },
});

export default PhotosScreen;
