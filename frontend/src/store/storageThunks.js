import {storageWriteFailed} from './syncSlice';

/**
 * Runs a write to device storage that the app can continue without. A failure
 * sets `isStorageFull`. Resolves to whether the write succeeded.
 */
export const attemptStorageWrite = writeToStorage => async dispatch => {
  try {
    await writeToStorage();
    return true;
  } catch (error) {
    dispatch(storageWriteFailed(error.message));
    return false;
  }
};

/** Deletes the shared and picked files that earlier runs of the app left. */
export const deleteTemporaryFiles =
  () =>
  (dispatch, getState, {deviceServices}) =>
    deviceServices.deleteTemporaryFiles();
