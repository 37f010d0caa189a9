import { useCallback, useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';
import { settingsChanged } from '../Redux/SettingsSlice';
import useControllers from './useControllers';

const LOADING = { status: 'loading', error: null };

/** Opens the storage. `status` is 'loading', 'ready' or 'failed'. */
const useLaunch = () => {
  const controllers = useControllers();
  const dispatch = useDispatch();
  const [launch, setLaunch] = useState(LOADING);

  const launchApp = useCallback(async () => {
    setLaunch(LOADING);
    try {
      dispatch(settingsChanged(await controllers.launchApp()));
      setLaunch({ status: 'ready', error: null });
      controllers.runMaintenance();
    } catch (error) {
      setLaunch({ status: 'failed', error });
    }
  }, [controllers, dispatch]);

  useEffect(() => {
    launchApp();
  }, [launchApp]);

  return { ...launch, retryLaunch: launchApp };
};

export default useLaunch;
