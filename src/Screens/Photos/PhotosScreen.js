import { useCallback } from 'react';
import Screen from '../../Controls/Screen';
import useOpenRoute from '../../Hooks/useOpenRoute';
import useScopeLabel from '../../Hooks/useScopeLabel';
import PhotoGrid from './Sections/PhotoGrid';
import PhotosPlaceholder from './Sections/PhotosPlaceholder';
import usePhotoList from './usePhotoList';

/** The params are `{ reportId, tableId, hierarchyValues }`; only `reportId` is required. */
const PhotosScreen = ({ route: { params: target } }) => {
  const openRoute = useOpenRoute();
  const { label, hasSeveralTables } = useScopeLabel(target);
  const photoList = usePhotoList(target);

  const handleOpen = useCallback(
    ({ fileName }) => openRoute('PhotoReview', { ...target, fileName }),
    [openRoute, target],
  );

  return (
    <Screen title="Photos" subtitle={label}>
      {photoList.groups?.length > 0 ? (
        <PhotoGrid
          groups={photoList.groups}
          showsTable={hasSeveralTables}
          onOpen={handleOpen}
        />
      ) : (
        <PhotosPlaceholder {...photoList} />
      )}
    </Screen>
  );
};

export default PhotosScreen;
