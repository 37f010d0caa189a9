import { useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import useDevice from '../../Hooks/useDevice';
import useDialogs from '../../Hooks/useDialogs';
import useExclusiveAction from '../../Hooks/useExclusiveAction';
import useHardwareBack from '../../Hooks/useHardwareBack';
import useTheme from '../../Hooks/useTheme';
import IconButton from '../IconButton';
import CameraFallback from './CameraFallback';
import CaptureBar from './CaptureBar';
import MediaFrame from './MediaFrame';
import useCameraAccess from './useCameraAccess';
import useCapturedImage from './useCapturedImage';
import useGalleryPicker from './useGalleryPicker';

/**
 * A full-screen camera that adds photos to the cell at `cellIds`, which is
 * `{ tableId, rowId, columnId }`. After `onKept` it is ready for another photo.
 */
const PhotoCapture = ({
  cellIds,
  title,
  subtitle,
  isActive = true,
  onKept,
  onClose,
}) => {
  const { colors } = useTheme();
  const { camera, images } = useDevice();
  const { confirmAction } = useDialogs();
  const { isGranted, isForeground } = useCameraAccess();
  const { image, isCapturing, captureImage, discardImage, keepImage } =
    useCapturedImage(cellIds, onKept);
  const pickFromGallery = useGalleryPicker(cellIds, onKept);
  const previewRef = useRef(null);
  const [status, setStatus] = useState({ isReady: false, hasFlash: false });
  const [cameraError, setCameraError] = useState(null);
  const [isFlashOn, setIsFlashOn] = useState(false);

  const handleCapture = () =>
    captureImage(() =>
      previewRef.current.capturePhoto({ useFlash: isFlashOn }),
    );

  const [handleBack] = useExclusiveAction(async () => {
    const canClose =
      image === null ||
      (await confirmAction({
        title: 'Discard this photo?',
        message: 'It has not been kept yet.',
        confirmLabel: 'Discard',
        isDestructive: true,
      }));
    if (canClose) {
      onClose();
    }
  });

  useHardwareBack(handleBack, isActive);

  if (image === null && (isGranted === false || cameraError)) {
    return (
      <CameraFallback
        title={title}
        subtitle={subtitle}
        error={cameraError}
        onRetry={() => setCameraError(null)}
        onOpenGallery={pickFromGallery}
        onBack={handleBack}
      />
    );
  }
  return (
    <MediaFrame
      title={title}
      subtitle={subtitle}
      action={
        status.hasFlash && image === null ? (
          <IconButton
            role="switch"
            aria-checked={isFlashOn}
            icon={isFlashOn ? 'flash' : 'flash-off'}
            label="Flash"
            variant="media"
            color={isFlashOn ? colors.warningFill : undefined}
            onPress={() => setIsFlashOn(!isFlashOn)}
          />
        ) : null
      }
      footer={
        <CaptureBar
          fileName={image?.fileName}
          isReady={status.isReady}
          isCapturing={isCapturing}
          onCapture={handleCapture}
          onRetake={discardImage}
          onKeep={keepImage}
        />
      }
      onBack={handleBack}
    >
      {isGranted ? (
        <camera.Preview
          ref={previewRef}
          style={StyleSheet.absoluteFill}
          isActive={isActive && isForeground}
          onStatusChange={setStatus}
          onError={setCameraError}
        />
      ) : null}
      {image ? (
        <images.FileImage
          path={image.path}
          resizeMode="contain"
          style={[StyleSheet.absoluteFill, { backgroundColor: colors.media }]}
        />
      ) : null}
    </MediaFrame>
  );
};

export default PhotoCapture;
