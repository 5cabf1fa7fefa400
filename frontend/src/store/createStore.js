import {configureStore} from '@reduxjs/toolkit';
import {Mutex} from 'async-mutex';
import {configureHttpClient} from '../services/httpClient';
import preferencesReducer from './preferencesSlice';
import recordsReducer from './recordsReducer';
import sessionReducer from './sessionSlice';
import syncReducer from './syncSlice';
import {syncRecords} from './syncThunks';

const createStore = ({deviceServices, apiBaseUrl}) => {
  // Writes and syncs run serially, so a slow response cannot replace a newer one.
  const requestQueue = new Mutex();

  const store = configureStore({
    reducer: {
      preferences: preferencesReducer,
      records: recordsReducer,
      session: sessionReducer,
      sync: syncReducer,
    },
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument: {deviceServices, requestQueue}},
        // These development checks would traverse every record on each action.
        immutableCheck: {ignoredPaths: ['records'], warnAfter: 500},
        serializableCheck: {ignoredPaths: ['records'], ignoreActions: true},
      }),
  });

  configureHttpClient({
    baseUrl: apiBaseUrl,
    getToken: () => store.getState().session.token,
    // The sync gets the same 401, backs the cache up and ends the session.
    onUnauthorized: () => store.dispatch(syncRecords()),
  });
  return store;
};

export default createStore;
