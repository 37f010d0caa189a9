import { useIsFocused } from '@react-navigation/native';
import ErrorState from '../../Controls/ErrorState';
import LoadingState from '../../Controls/LoadingState';
import PhotoCapture from '../../Controls/Photos/PhotoCapture';
import Screen from '../../Controls/Screen';
import { getRowLabel } from '../../Core/Hierarchy';
import useCell from '../../Hooks/useCell';

const CameraScreen = ({ navigation, route }) => {
  const { tableId, rowId, columnId } = route.params;
  const { cell, error, reload } = useCell(route.params);
  const isFocused = useIsFocused();

  const handleClose = () => navigation.isFocused() && navigation.goBack();

  if (cell === undefined) {
    return (
      <Screen title="Camera">
        {error ? (
          <ErrorState error={error} onRetry={reload} />
        ) : (
          <LoadingState />
        )}
      </Screen>
    );
  }
  return (
    <PhotoCapture
      cellIds={{ tableId, rowId, columnId }}
      title={cell.column.name}
      subtitle={getRowLabel(cell.table, cell.row)}
      isActive={isFocused}
      onKept={handleClose}
      onClose={handleClose}
    />
  );
};

export default CameraScreen;
