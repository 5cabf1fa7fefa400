import ApiError from '../services/ApiError';
import {loadCache} from '../services/cache/localCache';
import {loadPreferences} from '../services/cache/preferenceStorage';
import {
  loadDeletionPending,
  loadSession,
  saveSession,
} from '../services/cache/sessionStorage';
import {createAnonymousSession, fetchProfile} from '../services/sessionService';
import {deviceStateLoaded} from './actions';
import {moveCacheToBackupFile} from './backupThunks';
import {signedIn} from './sessionSlice';
import {attemptStorageWrite} from './storageThunks';

/** Loads the session, the preferences and LocalCache into the store. */
export const loadDeviceState = () => async dispatch => {
  const [session, isDeletionPending, preferences, cache] = await Promise.all([
    loadSession(),
    loadDeletionPending(),
    loadPreferences(),
    loadCache(),
  ]);
  dispatch(deviceStateLoaded({session, isDeletionPending, preferences, cache}));
};

/** Signs in to the profile of `token`, which is also its recovery code. */
export const signInWithToken = token => async dispatch => {
  const session = {token, profile: await fetchProfile(token)};
  // Records of an earlier session must neither be lost nor mix with this one.
  const isStored =
    (await dispatch(moveCacheToBackupFile())) &&
    (await dispatch(attemptStorageWrite(() => saveSession(session))));
  if (!isStored) {
    throw new ApiError({
      code: 'storage_full',
      message: 'the session could not be written to device storage',
    });
  }
  dispatch(signedIn(session));
};

/** Creates an empty anonymous profile and signs in to it. */
export const startSession = language => async dispatch => {
  const {token} = await createAnonymousSession(language);
  await dispatch(signInWithToken(token));
};
