import { NOT_APPLICABLE } from '../../../Core/Cells';
import { getPhotoCapacity, listCellPhotos } from '../../../Core/Photos';
import useRunState from '../useRunState';
import KeyRow from './KeyRow';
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
        {column.allowsNotApplicable ? (
          <PadKey
            label={NOT_APPLICABLE}
            value={NOT_APPLICABLE}
            variant="value"
            height={keyHeight}
            // N/A replaces the cell's value, so it would remove the listed photos.
            isDisabled={row && listCellPhotos(row, column).length > 0}
            onPress={session.enterValue}
          />
        ) : null}
        <PadKey label="Next" height={keyHeight} onPress={session.advanceRow} />
      </KeyRow>
    </>
  );
};

export default PhotoPad;
