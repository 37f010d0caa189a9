import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useState,
} from 'react';
import { View } from 'react-native';
import {
  Camera,
  usePhotoOutput,
  VisionCamera,
} from 'react-native-vision-camera';
import { AppError } from '../Core/AppError';
import { assertWritten, runWrite } from './FileErrors';

// useCameraDevice returns undefined both while loading and without a camera.
const findBackCamera = async () => {
  const deviceFactory = await VisionCamera.createDeviceFactory();
  return deviceFactory.getDefaultCamera('back');
};

const CameraPreview = ({ ref, style, isActive, onStatusChange, onError }) => {
  const [cameraDevice, setCameraDevice] = useState(null);
  const [isRunning, setIsRunning] = useState(false);
  const [isInterrupted, setIsInterrupted] = useState(false);
  // The default container is HEIC on iOS.
  const photoOutput = usePhotoOutput({ containerFormat: 'jpeg' });
  const isReady = isActive && isRunning && !isInterrupted;
  const hasFlash = cameraDevice?.hasFlash ?? false;

  const handleError = cause =>
    onError(new AppError('cameraUnavailable', {}, cause));

  const handleStarted = () => {
    setIsRunning(true);
    setIsInterrupted(false);
  };

  const capturePhoto = async ({ useFlash }) => {
    // iOS raises a native exception when the session is not running.
    if (!isReady) {
      throw new AppError('cameraUnavailable');
    }
    const flashMode = useFlash && hasFlash ? 'on' : 'off';
    const { filePath } = await runWrite([], () =>
      photoOutput.capturePhotoToFile({ flashMode }, {}),
    );
    await assertWritten(filePath);
    return { path: filePath };
  };

  useImperativeHandle(ref, () => ({ capturePhoto }));

  const reportUnavailable = useEffectEvent(handleError);
  useEffect(() => {
    findBackCamera().then(
      device => (device ? setCameraDevice(device) : reportUnavailable()),
      error => reportUnavailable(error),
    );
  }, []);

  const reportStatus = useEffectEvent(onStatusChange);
  useEffect(() => {
    reportStatus({ isReady, hasFlash });
  }, [isReady, hasFlash]);

  if (!cameraDevice) {
    return <View style={style} />;
  }
  return (
    <Camera
      style={style}
      device={cameraDevice}
      outputs={[photoOutput]}
      isActive={isActive}
      enableNativeTapToFocusGesture
      enableNativeZoomGesture
      onStarted={handleStarted}
      onStopped={() => setIsRunning(false)}
      onInterruptionStarted={() => setIsInterrupted(true)}
      onInterruptionEnded={() => setIsInterrupted(false)}
      onError={handleError}
    />
  );
};

export default CameraPreview;
