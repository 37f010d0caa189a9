import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';
import useLatestCallback from './useLatestCallback';

/** Consumes Android's back button while `isEnabled`, and calls `onBack`. */
const useHardwareBack = (onBack, isEnabled = true) => {
  const handleBack = useLatestCallback(onBack);

  useEffect(() => {
    if (Platform.OS !== 'android' || !isEnabled) {
      return undefined;
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        handleBack();
        return true;
      },
    );
    return () => subscription.remove();
  }, [handleBack, isEnabled]);
};

export default useHardwareBack;
