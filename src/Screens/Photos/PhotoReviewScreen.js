import { useCallback, useState } from 'react';
import PhotoPager from '../../Controls/Photos/PhotoPager';
import RowReviewSheet from '../../Controls/RowReviewSheet';
import Screen from '../../Controls/Screen';
import { getRowLocation } from '../../Core/Labels';
import { appendRedoNote } from '../../Core/Reviews';
import useControllers from '../../Hooks/useControllers';
import useExclusiveAction from '../../Hooks/useExclusiveAction';
import useOpenRoute from '../../Hooks/useOpenRoute';
import useStoredData from '../../Hooks/useStoredData';
import useUndo from '../../Hooks/useUndo';
import { formatRowLocation } from '../../Utils/ActionDescriptions';
import { ellipsizeStart } from '../../Utils/Format';
import { goBackIfFocused } from '../../Utils/Navigation';
import PhotosPlaceholder from './Sections/PhotosPlaceholder';
import usePhotoList from './usePhotoList';

const MAX_LOCATION_LENGTH = 56;

/** Renders the path and label of the photo's row, inside a Text. */
const RowLocation = ({ photo }) => {
  const { photoLists } = useControllers();
  const { data } = useStoredData(
    useCallback(() => photoLists.loadPhotoRow(photo), [photoLists, photo]),
    { keepsPreviousData: true },
  );
  if (data === undefined) {
    return null;
  }
  const { table, row } = data;
  return ellipsizeStart(
    formatRowLocation(getRowLocation(table, row), { includesTable: false }),
    MAX_LOCATION_LENGTH,
  );
};

/** The viewer of the Photos grid. Its params are the grid's, with `fileName`. */
const PhotoReviewScreen = ({ navigation, route }) => {
  const { reportId, fileName: initialFileName } = route.params;
  const { photoLists } = useControllers();
  const openRoute = useOpenRoute();
  const { undoAction } = useUndo(reportId);
  const photoList = usePhotoList(route.params);
  const [redoProps, setRedoProps] = useState(null);
  const { photos = [] } = photoList;

  const [handleRedo] = useExclusiveAction(async photo => {
    const { table, row } = await photoLists.loadPhotoRow(photo);
    const initialReview = appendRedoNote(
      row.review,
      `Retake ${photo.fileName}`,
    );
    setRedoProps({ table, row, initialReview });
  });

  const getActions = photo => [
    {
      label: 'Go to row',
      icon: 'table-row',
      onPress: () =>
        openRoute('RowEditor', {
          reportId,
          tableId: photo.tableId,
          rowId: photo.rowId,
          columnId: photo.columnId,
        }),
    },
    {
      label: photo.reviewStatus === 'redo' ? 'Edit Redo' : 'Redo',
      icon: 'replay',
      onPress: () => handleRedo(photo),
    },
  ];

  if (photos.length === 0) {
    return (
      <Screen title="Photos">
        <PhotosPlaceholder {...photoList} />
      </Screen>
    );
  }
  return (
    <>
      <PhotoPager
        photos={photos}
        initialIndex={Math.max(
          0,
          photos.findIndex(photo => photo.fileName === initialFileName),
        )}
        renderSubtitle={photo => <RowLocation photo={photo} />}
        getActions={getActions}
        onClose={() => goBackIfFocused(navigation)}
      />
      {redoProps ? (
        <RowReviewSheet
          {...redoProps}
          initialStatus="redo"
          onUndo={undoAction}
          onClosed={() => setRedoProps(null)}
        />
      ) : null}
    </>
  );
};

export default PhotoReviewScreen;
