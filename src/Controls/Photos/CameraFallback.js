import useDevice from '../../Hooks/useDevice';
import { showErrorToast } from '../../Utils/Toasts';
import Button from '../Button';
import EmptyState from '../EmptyState';
import ErrorState from '../ErrorState';
import Screen from '../Screen';

/** Explains a camera `error` or, without one, the denied permission. */
const CameraFallback = ({ error, onRetry, onOpenGallery, ...screenProps }) => {
  const { openSettings } = useDevice();
  const galleryButton = (
    <Button
      label="Choose from gallery"
      icon="image-multiple-outline"
      variant="outlined"
      onPress={onOpenGallery}
    />
  );

  return (
    <Screen {...screenProps}>
      {error ? (
        <ErrorState error={error} onRetry={onRetry}>
          {galleryButton}
        </ErrorState>
      ) : (
        <EmptyState
          icon="camera-off-outline"
          title="Camera access is off"
          hint="Splicebook needs the camera to photograph your work for this report. Photos stay on this phone until you share them."
        >
          <Button
            label="Open Settings"
            icon="cog-outline"
            onPress={() => openSettings().catch(showErrorToast)}
          />
          {galleryButton}
        </EmptyState>
      )}
    </Screen>
  );
};

export default CameraFallback;
