import {createSlice} from '@reduxjs/toolkit';
import {savePreference} from '../services/cache/preferenceStorage';
import {allDataDeleted, deviceStateLoaded} from './actions';
import {attemptStorageWrite} from './storageThunks';

const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: {},
  reducers: {
    preferenceChanged: (state, {payload: {key, value}}) => {
      state[key] = value;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(deviceStateLoaded, (state, {payload}) => payload.preferences)
      .addCase(allDataDeleted, () => ({})),
  selectors: {
    selectPreference: (preferences, key) => preferences[key],
  },
});

export const setPreference = (key, value) => dispatch => {
  dispatch(preferencesSlice.actions.preferenceChanged({key, value}));
  return dispatch(attemptStorageWrite(() => savePreference(key, value)));
};

export const {selectPreference} = preferencesSlice.selectors;
export default preferencesSlice.reducer;
