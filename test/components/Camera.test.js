import '../support/ComponentSetup';
import { fireEvent, screen } from '@testing-library/react-native';
import { useEffect, useImperativeHandle } from 'react';
import { View } from 'react-native';
import { AppError } from '../../src/Core/AppError';
import CameraScreen from '../../src/Screens/Camera/CameraScreen';
import { CACHE_DIRECTORY } from '../support/MemoryFiles';
import { finishAnimations, pressButton } from '../support/Overlays';
import { renderScreen } from '../support/RenderScreen';
import { launchTestApp, seedReport } from '../support/TestApp';
import { createImage } from '../support/TestPhotos';

const PHOTO_PATH = 'Reports/Job/photos/Splices_Photo_01.jpg';

let app;
let capturePhoto;

beforeEach(() => jest.useFakeTimers());

const ReadyPreview = ({ ref, onStatusChange }) => {
  useImperativeHandle(ref, () => ({ capturePhoto }));
  useEffect(() => {
    onStatusChange({ isReady: true, hasFlash: true });
  }, [onStatusChange]);
  return null;
};

const FailingPreview = ({ onError }) => {
  useEffect(() => {
    onError(new AppError('cameraUnavailable'));
  }, [onError]);
  return null;
};

const openCamera = async (Preview = ReadyPreview) => {
  app = await launchTestApp();
  capturePhoto = jest.fn(async () => ({ path: await createImage(app) }));
  app.device.camera = { Preview, requestPermission: async () => true };
  app.device.images.FileImage = View;
  const { report, table, rows } = await seedReport(app, {
    columns: [{ name: 'Photo', type: 'photo' }],
    rows: [[]],
  });
  return renderScreen(app.device, CameraScreen, {
    reportId: report.id,
    tableId: table.id,
    rowId: rows[0].id,
    columnId: table.columns[0].id,
  });
};

const doubleTapButton = async name => {
  const button = screen.getByRole('button', { name });
  fireEvent.press(button);
  fireEvent.press(button);
  await finishAnimations();
};

test('a double tap on the shutter captures once', async () => {
  await openCamera();
  await doubleTapButton('Take photo');
  expect(capturePhoto).toHaveBeenCalledTimes(1);
});

test('a double tap on Keep stores one photo', async () => {
  await openCamera();
  await pressButton('Take photo');
  await doubleTapButton('Keep');
  expect(app.device.files.listFiles()).toEqual([PHOTO_PATH]);
});

test('the flash toggle applies to the capture', async () => {
  await openCamera();
  fireEvent.press(screen.getByRole('switch', { name: 'Flash' }));
  await pressButton('Take photo');
  expect(capturePhoto).toHaveBeenCalledWith({ useFlash: true });
});

test('a retaken photo gets the name of the discarded capture', async () => {
  await openCamera();
  for (const name of ['Take photo', 'Retake', 'Take photo', 'Keep']) {
    await pressButton(name);
  }
  expect(app.device.files.listFiles()).toEqual([PHOTO_PATH]);
});

test('Retake removes the temporary file', async () => {
  await openCamera();
  await pressButton('Take photo');
  await pressButton('Retake');
  expect(app.device.files.listFiles(CACHE_DIRECTORY)).toEqual([]);
});

test('a capture that finishes after the screen closed is removed', async () => {
  const { closeScreen } = await openCamera();
  let finishCapture;
  capturePhoto.mockReturnValue(
    new Promise(resolve => {
      finishCapture = resolve;
    }),
  );
  await pressButton('Take photo');
  await closeScreen();
  await finishAnimations();
  finishCapture({ path: await createImage(app) });
  await finishAnimations();
  expect(app.device.files.listFiles(CACHE_DIRECTORY)).toEqual([]);
});

test('a failed Keep leaves the capture on screen to try again', async () => {
  await openCamera();
  await pressButton('Take photo');
  app.device.files.setFreeSpace(0);
  await pressButton('Keep');
  expect(screen.getByText('Not enough storage')).toBeOnTheScreen();

  app.device.files.setFreeSpace();
  await pressButton('Keep');
  expect(app.device.files.listFiles()).toEqual([PHOTO_PATH]);
});

test('going back asks before it discards a capture', async () => {
  await openCamera();
  await pressButton('Take photo');
  await pressButton('Back');
  expect(screen.getByText('Discard this photo?')).toBeOnTheScreen();
});

test('a phone without a camera offers the gallery', async () => {
  await openCamera(FailingPreview);
  expect(screen.getByText('Camera not available')).toBeOnTheScreen();
  expect(screen.getByText('Choose from gallery')).toBeOnTheScreen();
});
