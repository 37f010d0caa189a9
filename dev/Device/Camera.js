import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import { View } from 'react-native';
import { AppError } from '../../src/Core/AppError';
import { chooseFiles } from './BrowserDialogs';

// A webcam has no flash, so `useFlash` brightens the captured frame.
const FLASH_FILTER = 'brightness(1.3)';

const hasWebcam = async () => {
  const devices = await navigator.mediaDevices.enumerateDevices();
  return devices.some(({ kind }) => kind === 'videoinput');
};

/** Resolves the webcam's stream, or `null` when there is no webcam. */
const openStream = async () =>
  (await hasWebcam())
    ? navigator.mediaDevices.getUserMedia({
        video: { facingMode: 'environment', width: 1280, frameRate: 15 },
      })
    : null;

const closeStream = stream =>
  stream?.getTracks().forEach(track => track.stop());

const hasPermission = async () => {
  const { state } = await navigator.permissions.query({ name: 'camera' });
  return state === 'granted' || !(await hasWebcam());
};

const requestPermission = async () => {
  if (await hasPermission()) {
    return true;
  }
  try {
    closeStream(await openStream());
    return true;
  } catch (error) {
    // Preview reports any other failure as `cameraUnavailable`.
    return error.name !== 'NotAllowedError';
  }
};

const captureFrame = (video, useFlash) => {
  const canvas = new OffscreenCanvas(video.videoWidth, video.videoHeight);
  const context = canvas.getContext('2d');
  context.filter = useFlash ? FLASH_FILTER : 'none';
  context.drawImage(video, 0, 0);
  return canvas.convertToBlob({ type: 'image/jpeg', quality: 0.9 });
};

const chooseImage = async () => {
  const [file] = await chooseFiles({ accept: 'image/*' });
  if (!file) {
    throw new AppError('cancelled');
  }
  return file;
};

export const createCamera = blobs => {
  const Preview = ({ ref, style, isActive, onStatusChange, onError }) => {
    // 'webcam', 'chooser', or null while the camera is not ready.
    const [source, setSource] = useState(null);
    const videoRef = useRef(null);

    const reportStatus = useEffectEvent(status => onStatusChange?.(status));
    const reportError = useEffectEvent(error => onError?.(error));

    useImperativeHandle(ref, () => ({
      capturePhoto: async ({ useFlash = false } = {}) => {
        if (!source) {
          throw new Error('capturePhoto was called while isReady is false.');
        }
        const blob = await (source === 'webcam'
          ? captureFrame(videoRef.current, useFlash)
          : chooseImage());
        return { path: await blobs.createTemporaryImage(blob) };
      },
    }));

    useEffect(() => {
      reportStatus({ isReady: source !== null, hasFlash: source === 'webcam' });
    }, [source]);

    useEffect(() => {
      if (!isActive) {
        return undefined;
      }
      let isCurrent = true;
      let stream = null;

      const startPreview = async () => {
        stream = await openStream();
        if (stream && isCurrent) {
          videoRef.current.srcObject = stream;
          await videoRef.current.play();
        }
        if (isCurrent) {
          setSource(stream ? 'webcam' : 'chooser');
        } else {
          closeStream(stream);
        }
      };
      startPreview().catch(error => {
        if (isCurrent) {
          reportError(new AppError('cameraUnavailable', {}, error));
        }
      });

      return () => {
        isCurrent = false;
        closeStream(stream);
        setSource(null);
      };
    }, [isActive]);

    return (
      <View style={style}>
        <video
          ref={videoRef}
          className="camera-video"
          aria-hidden
          muted
          playsInline
        />
        {source === 'chooser' && (
          <p className="camera-note">
            No webcam found. Press the shutter to choose an image instead.
          </p>
        )}
      </View>
    );
  };

  return { requestPermission, hasPermission, Preview };
};
