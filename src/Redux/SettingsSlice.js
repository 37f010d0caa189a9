import { createSlice } from '@reduxjs/toolkit';
import { DEFAULT_SETTINGS } from '../Controllers/SettingsController';

const slice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    settingsChanged: (state, { payload }) => ({ ...state, ...payload }),
  },
});

export const { settingsChanged } = slice.actions;
export const selectSettings = state => state.settings;

export const updateSettings =
  changes =>
  (dispatch, getState, { controllers }) => {
    dispatch(settingsChanged(changes));
    return controllers.settings.updateSettings(changes);
  };

export default slice.reducer;
