import { VisionCamera } from 'react-native-vision-camera';

export const hasPermission = async () =>
  VisionCamera.cameraPermissionStatus === 'authorized';

export const requestPermission = async () =>
  (await hasPermission()) || VisionCamera.requestCameraPermission();
