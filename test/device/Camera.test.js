import { act, renderAsync, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import RNFS from 'react-native-fs';
import {
  Camera,
  usePhotoOutput,
  VisionCamera,
} from 'react-native-vision-camera';
import {
  hasPermission,
  requestPermission,
} from '../../src/Native/CameraPermission';
import CameraPreview from '../../src/Native/CameraPreview';
import { getErrorKind } from './contract/helpers';

jest.mock('react-native-fs', () => ({
  exists: async () => true,
  getFSInfo: jest.fn(),
  stat: jest.fn(),
  unlink: jest.fn(),
}));
jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(() => null),
  usePhotoOutput: jest.fn(),
  VisionCamera: {
    createDeviceFactory: jest.fn(),
    requestCameraPermission: jest.fn(),
  },
}));

const PHOTO_PATH = '/cache/photo.jpg';
const UNAVAILABLE_ERROR = expect.objectContaining({
  kind: 'cameraUnavailable',
});

const capturePhotoToFile = jest.fn();
const previewProps = {
  ref: createRef(),
  onStatusChange: jest.fn(),
  onError: jest.fn(),
};

const setBackCamera = device =>
  VisionCamera.createDeviceFactory.mockResolvedValue({
    getDefaultCamera: position => (position === 'back' ? device : undefined),
  });

const renderPreview = () =>
  renderAsync(<CameraPreview {...previewProps} isActive />);
const emitSessionEvent = (name, event) =>
  act(() => Camera.mock.lastCall[0][name](event));
const getStatus = () => previewProps.onStatusChange.mock.lastCall[0];
const capturePhoto = (useFlash = false) =>
  previewProps.ref.current.capturePhoto({ useFlash });

const startPreview = async () => {
  await renderPreview();
  emitSessionEvent('onStarted');
};

beforeEach(() => {
  jest.clearAllMocks();
  setBackCamera({ hasFlash: true });
  usePhotoOutput.mockReturnValue({ capturePhotoToFile });
  capturePhotoToFile.mockResolvedValue({ filePath: PHOTO_PATH });
  RNFS.stat.mockResolvedValue({ size: 1000 });
  RNFS.getFSInfo.mockResolvedValue({ freeSpace: 1024 ** 3 });
});

describe('permission', () => {
  test.each([
    ['authorized', true],
    ['not-determined', false],
    ['denied', false],
    ['restricted', false],
  ])(
    'hasPermission maps status %s to %s without asking',
    async (status, expected) => {
      VisionCamera.cameraPermissionStatus = status;

      expect(await hasPermission()).toBe(expected);
      expect(VisionCamera.requestCameraPermission).not.toHaveBeenCalled();
    },
  );

  test.each([true, false])(
    'requestPermission resolves the answer %s',
    async isGranted => {
      VisionCamera.cameraPermissionStatus = 'not-determined';
      VisionCamera.requestCameraPermission.mockResolvedValue(isGranted);

      expect(await requestPermission()).toBe(isGranted);
    },
  );
});

describe('status', () => {
  test.each([
    [[], false],
    [['onStarted'], true],
    [['onStarted', 'onStopped'], false],
    [['onStarted', 'onInterruptionStarted'], false],
    [['onStarted', 'onInterruptionStarted', 'onInterruptionEnded'], true],
    [['onStarted', 'onInterruptionStarted', 'onStopped', 'onStarted'], true],
  ])('after events %j, isReady is %s', async (eventNames, isReady) => {
    await renderPreview();

    eventNames.forEach(name => emitSessionEvent(name));

    expect(getStatus()).toEqual({ isReady, hasFlash: true });
  });

  test('is not ready once inactive, before the session stops', async () => {
    await startPreview();

    await screen.rerenderAsync(
      <CameraPreview {...previewProps} isActive={false} />,
    );

    expect(getStatus().isReady).toBe(false);
  });

  test('reports cameraUnavailable without a back camera', async () => {
    setBackCamera(undefined);

    await renderPreview();

    expect(previewProps.onError.mock.calls).toEqual([[UNAVAILABLE_ERROR]]);
  });

  test('reports cameraUnavailable when the session fails', async () => {
    await renderPreview();

    emitSessionEvent('onError', new Error('Camera disabled'));

    expect(previewProps.onError.mock.calls).toEqual([[UNAVAILABLE_ERROR]]);
  });
});

describe('capturePhoto', () => {
  test('resolves the path of a JPEG', async () => {
    await startPreview();

    expect(await capturePhoto()).toEqual({ path: PHOTO_PATH });
    expect(usePhotoOutput).toHaveBeenCalledWith({ containerFormat: 'jpeg' });
  });

  test.each([
    [true, true, 'on'],
    [false, true, 'off'],
    [true, false, 'off'],
  ])(
    'useFlash %s with hasFlash %s sets flashMode %s',
    async (useFlash, hasFlash, flashMode) => {
      setBackCamera({ hasFlash });
      await startPreview();

      await capturePhoto(useFlash);

      expect(capturePhotoToFile).toHaveBeenCalledWith({ flashMode }, {});
    },
  );

  test('makes no native call while the session is not running', async () => {
    await renderPreview();

    expect(await getErrorKind(capturePhoto())).toBe('cameraUnavailable');
    expect(capturePhotoToFile).not.toHaveBeenCalled();
  });

  test('throws storageFull and removes a zero-byte photo on a full disk', async () => {
    RNFS.stat.mockResolvedValue({ size: 0 });
    RNFS.getFSInfo.mockResolvedValue({ freeSpace: 0 });
    await startPreview();

    expect(await getErrorKind(capturePhoto())).toBe('storageFull');
    expect(RNFS.unlink).toHaveBeenCalledWith(PHOTO_PATH);
  });
});
