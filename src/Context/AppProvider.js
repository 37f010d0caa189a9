import React, { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { Provider } from 'react-redux';
import { createControllers } from '../Controllers';
import { flushEdits } from '../Redux/AutosaveSlice';
import { createStore } from '../Redux/Store';
import AppContext from './AppContext';

const AppProvider = ({ device, children }) => {
  const [services] = useState(() => ({
    device,
    controllers: createControllers(device),
  }));
  const [store] = useState(() => createStore(services.controllers));

  useEffect(() => {
    const subscription = AppState.addEventListener('change', appState => {
      if (appState !== 'active') {
        store.dispatch(flushEdits());
      }
    });
    return () => subscription.remove();
  }, [store]);

  return (
    <AppContext.Provider value={services}>
      <Provider store={store}>{children}</Provider>
    </AppContext.Provider>
  );
};

export default AppProvider;
