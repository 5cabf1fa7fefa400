import {createSlice} from '@reduxjs/toolkit';
import {countRecords} from '../utilities/entityTypes';
import {
  allDataDeleted,
  cacheDropped,
  deviceStateLoaded,
  syncPageReceived,
} from './actions';

const initialState = {
  // Always the cursor of LocalCache, so a page that was not stored is repeated.
  cursor: null,
  failureCount: 0,
  hasSyncError: false,
  isFirstSyncPending: true,
  isOffline: false,
  isStorageFull: false,
  lastSyncedAt: null,
  receivedRecordCount: 0,
};

const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    connectionLost: state => {
      state.isOffline = true;
      state.failureCount += 1;
    },
    cursorStored: (state, {payload: cursor}) => {
      state.cursor = cursor;
      state.isStorageFull = false;
    },
    storageWriteFailed: state => {
      state.isStorageFull = true;
    },
    syncFailed: state => {
      state.isOffline = false;
      state.hasSyncError = true;
      state.failureCount += 1;
    },
    syncSucceeded: (state, {payload: syncedAt}) => {
      state.failureCount = 0;
      state.hasSyncError = false;
      state.isFirstSyncPending = false;
      state.isOffline = false;
      state.lastSyncedAt = syncedAt;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(deviceStateLoaded, (state, {payload: {cache}}) => {
        state.cursor = cache.cursor;
        state.lastSyncedAt = cache.syncedAt;
        state.isFirstSyncPending =
          !cache.syncedAt && countRecords(cache.recordMaps) === 0;
      })
      .addCase(syncPageReceived, (state, {payload: page}) => {
        if (state.isFirstSyncPending) {
          state.receivedRecordCount += countRecords(page.records);
        }
      })
      .addCase(cacheDropped, () => initialState)
      .addCase(allDataDeleted, () => initialState),
  selectors: {
    selectIsOffline: sync => sync.isOffline,
  },
});

export const {
  connectionLost,
  cursorStored,
  storageWriteFailed,
  syncFailed,
  syncSucceeded,
} = syncSlice.actions;
export const {selectIsOffline} = syncSlice.selectors;
export default syncSlice.reducer;
