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
