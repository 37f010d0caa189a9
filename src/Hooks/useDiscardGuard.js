import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import useDialogs from './useDialogs';

/**
 * Asks for confirmation before the screen is removed while `isDirty`. Returns
 * `allowLeave`: call it after a successful save, before navigating away.
 */
const useDiscardGuard = isDirty => {
  const navigation = useNavigation();
  const { confirmDiscard } = useDialogs();
  const isLeaveAllowedRef = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    if (isLeaveAllowedRef.current || (await confirmDiscard())) {
      navigation.dispatch(data.action);
    }
  });

  return useCallback(() => {
    isLeaveAllowedRef.current = true;
  }, []);
};

export default useDiscardGuard;
