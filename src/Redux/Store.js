import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { Mutex } from 'async-mutex';
import autosave, { startAutosaveTimers } from './AutosaveSlice';
import reports, { dataCommitted } from './ReportsSlice';
import settings from './SettingsSlice';

export const createStore = controllers => {
  const listenerMiddleware = createListenerMiddleware();
  startAutosaveTimers(listenerMiddleware);

  const store = configureStore({
    reducer: { autosave, reports, settings },
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: { controllers, autosaveMutex: new Mutex() } },
      }).prepend(listenerMiddleware.middleware),
  });
  controllers.subscribeToCommits(event => store.dispatch(dataCommitted(event)));
  return store;
};
