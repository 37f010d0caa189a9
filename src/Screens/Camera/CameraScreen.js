import { useIsFocused } from '@react-navigation/native';
import LoadingScreen from '../../Controls/LoadingScreen';
import PhotoCapture from '../../Controls/Photos/PhotoCapture';
import { getRowLabel } from '../../Core/Labels';
import useCell from '../../Hooks/useCell';
import { goBackIfFocused } from '../../Utils/Navigation';

const CameraScreen = ({ navigation, route }) => {
  const { tableId, rowId, columnId } = route.params;
  const { cell, error, reload } = useCell(route.params);
  const isFocused = useIsFocused();

  const handleClose = () => goBackIfFocused(navigation);

  if (cell === undefined) {
    return <LoadingScreen title="Camera" error={error} onRetry={reload} />;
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
