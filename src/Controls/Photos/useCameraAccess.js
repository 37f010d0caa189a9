import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import useDevice from '../../Hooks/useDevice';

/**
 * Requests the camera permission, and checks it again on each return to the
 * foreground. `isGranted` is null until the user has answered.
 */
const useCameraAccess = () => {
  const { camera } = useDevice();
  const [isGranted, setIsGranted] = useState(null);
  const [isForeground, setIsForeground] = useState(true);

  useEffect(() => {
    camera.requestPermission().then(setIsGranted, () => setIsGranted(false));

    const subscription = AppState.addEventListener('change', async appState => {
      setIsForeground(appState === 'active');
      if (appState === 'active' && (await camera.hasPermission())) {
        setIsGranted(true);
      }
    });
    return () => subscription.remove();
  }, [camera]);

  return { isGranted, isForeground };
};

export default useCameraAccess;
