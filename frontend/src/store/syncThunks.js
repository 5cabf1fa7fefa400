import isEqual from 'lodash/isEqual';
import {writeChanges} from '../services/cache/localCache';
import {removeSession, saveSession} from '../services/cache/sessionStorage';
import {updateProfileLanguage} from '../services/sessionService';
import {fetchSyncPage} from '../services/syncService';
import {syncPageReceived} from './actions';
import {moveCacheToBackupFile} from './backupThunks';
import {completeDeletion} from './deletionThunks';
import {selectPreference} from './preferencesSlice';
import {profileChanged, selectIsSignedIn, signedOut} from './sessionSlice';
import {attemptStorageWrite} from './storageThunks';
import {
  connectionLost,
  cursorStored,
  syncFailed,
  syncSucceeded,
} from './syncSlice';

// The language can change offline, so the sync is what sends it to the server.
const syncProfile = serverProfile => async (dispatch, getState) => {
  const language = selectPreference(getState(), 'language');
  const profile =
    language && language !== serverProfile.language
      ? await updateProfileLanguage(language)
      : serverProfile;
  const {token, profile: storedProfile} = getState().session;
  if (!isEqual(profile, storedProfile)) {
    dispatch(profileChanged(profile));
    await dispatch(attemptStorageWrite(() => saveSession({token, profile})));
  }
};

const cachePage = page => async dispatch => {
  if (await dispatch(attemptStorageWrite(() => writeChanges(page)))) {
    dispatch(cursorStored(page.cursor));
  }
};

const downloadChanges = () => async (dispatch, getState) => {
  let {cursor} = getState().sync;
  let page;
  do {
    page = await fetchSyncPage(cursor);
    dispatch(syncPageReceived(page));
    // The cached cursor must not move past a page that could not be stored.
    if (cursor === getState().sync.cursor) {
      await dispatch(cachePage(page));
    }
    cursor = page.cursor;
  } while (page.hasNextPage);
  await dispatch(syncProfile(page.profile));
  dispatch(syncSucceeded(new Date().toISOString()));
};

const endSession = () => async dispatch => {
  await dispatch(moveCacheToBackupFile());
  await dispatch(attemptStorageWrite(removeSession));
  dispatch(signedOut());
};

const restartSync = () => async dispatch => {
  const isCacheDropped = await dispatch(moveCacheToBackupFile());
  await dispatch(isCacheDropped ? runSync() : syncFailed());
};

/** The caller holds the request queue. The outcome goes to `state.sync`. */
const runSync = () => async (dispatch, getState) => {
  if (!selectIsSignedIn(getState())) {
    return;
  }
  const {session, sync} = getState();
  try {
    await dispatch(
      session.isDeletionPending ? completeDeletion() : downloadChanges(),
    );
  } catch (error) {
    if (error.code === 'not_authenticated') {
      await dispatch(endSession());
    } else if (error.code === 'cursor_expired' && sync.cursor) {
      await dispatch(restartSync());
    } else if (error.isConnectionFailure) {
      dispatch(connectionLost());
    } else {
      dispatch(syncFailed(error.message));
    }
  }
};

/** Queues a sync. It never rejects: failures show in `state.sync`. */
export const syncRecords =
  () =>
  (dispatch, getState, {requestQueue}) =>
    requestQueue.runExclusive(() => dispatch(runSync()));

/**
 * Queues a request that changes data on the server, and syncs its effects.
 * Resolves to the result of `sendRequest`, or rejects with its error.
 */
export const runWrite =
  sendRequest =>
  async (dispatch, getState, {requestQueue}) => {
    try {
      return await requestQueue.runExclusive(async () => {
        const result = await sendRequest();
        await dispatch(runSync());
        return result;
      });
    } catch (error) {
      // Not awaited. It detects an unreachable server or an outdated store.
      dispatch(syncRecords());
      throw error;
    }
  };
