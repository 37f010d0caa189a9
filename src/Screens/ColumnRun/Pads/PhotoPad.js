import { getPhotoCapacity, listCellPhotos } from '../../../Core/Photos';
import useRunState from '../useRunState';
import KeyRow from './KeyRow';
import NotApplicableKey from './NotApplicableKey';
import PadKey from './PadKey';

const PhotoPad = ({ column, keyHeight, session, onOpenCamera }) => {
  // Undefined at the end of the run.
  const row = useRunState(session, state => state.row);

  return (
    <>
      <KeyRow>
        <PadKey
          label="Camera"
          icon="camera"
          variant="filled"
          textVariant="heading"
          height={keyHeight}
          isDisabled={row && getPhotoCapacity(row, column) === 0}
          onPress={onOpenCamera}
        />
      </KeyRow>
      <KeyRow>
        <NotApplicableKey
          column={column}
          session={session}
          height={keyHeight}
          // N/A replaces the cell's value, so it would remove the listed photos.
          isDisabled={row && listCellPhotos(row, column).length > 0}
        />
        <PadKey label="Next" height={keyHeight} onPress={session.advanceRow} />
      </KeyRow>
    </>
  );
};

export default PhotoPad;
