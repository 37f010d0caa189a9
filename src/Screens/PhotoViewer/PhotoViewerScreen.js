import EmptyState from '../../Controls/EmptyState';
import ErrorState from '../../Controls/ErrorState';
import LoadingState from '../../Controls/LoadingState';
import PhotoPager from '../../Controls/Photos/PhotoPager';
import Screen from '../../Controls/Screen';
import { getRowLabel } from '../../Core/Labels';
import { REMOVED_PHOTO_RETENTION_DAYS } from '../../Core/Limits';
import { listCellPhotos } from '../../Core/Photos';
import useCell from '../../Hooks/useCell';
import useControllers from '../../Hooks/useControllers';
import useDialogs from '../../Hooks/useDialogs';
import useExclusiveAction from '../../Hooks/useExclusiveAction';
import useUndo from '../../Hooks/useUndo';
import { goBackIfFocused } from '../../Utils/Navigation';
import { showToast } from '../../Utils/Toasts';

const PhotoViewerScreen = ({ navigation, route }) => {
  const { reportId, fileName: initialFileName, ...cellIds } = route.params;
  const controllers = useControllers();
  const { confirmAction } = useDialogs();
  const { undoAction } = useUndo(reportId);
  const { cell, error, reload } = useCell(route.params);
  const photos = cell ? listCellPhotos(cell.row, cell.column) : [];

  const handleClose = () => goBackIfFocused(navigation);

  const [handleRemove] = useExclusiveAction(async ({ fileName }) => {
    const isConfirmed = await confirmAction({
      title: 'Remove this photo?',
      message: `Undo can bring it back for ${REMOVED_PHOTO_RETENTION_DAYS} days.`,
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    const actionId = await controllers.photos.removePhoto(cellIds, fileName);
    showToast({
      title: 'Photo removed',
      action: { label: 'Undo', onPress: () => undoAction(actionId) },
    });
    if (photos.length === 1) {
      handleClose();
    }
  });

  const getActions = photo =>
    cell.column.isLocked
      ? []
      : [
          {
            label: 'Remove photo',
            icon: 'delete-outline',
            onPress: () => handleRemove(photo),
          },
        ];

  if (photos.length === 0) {
    return (
      <Screen title="Photos">
        {error ? <ErrorState error={error} onRetry={reload} /> : null}
        {cell ? <EmptyState icon="image-outline" title="No photos" /> : null}
        {!cell && !error ? <LoadingState /> : null}
      </Screen>
    );
  }
  return (
    <PhotoPager
      photos={photos}
      initialIndex={Math.max(
        0,
        photos.findIndex(photo => photo.fileName === initialFileName),
      )}
      renderSubtitle={() => getRowLabel(cell.table, cell.row)}
      getActions={getActions}
      onClose={handleClose}
    />
  );
};

export default PhotoViewerScreen;
