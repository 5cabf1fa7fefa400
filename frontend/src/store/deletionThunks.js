import {clearDeviceStorage} from '../services/cache/deviceStorage';
import {
  markDeletionPending,
  unmarkDeletionPending,
} from '../services/cache/sessionStorage';
import retryRequest from '../services/retryRequest';
import {deleteProfile} from '../services/sessionService';
import {allDataDeleted} from './actions';
import {attemptStorageWrite} from './storageThunks';

const RETRY_DELAYS_MS = [300, 1000];

/**
 * Deletes the profile on the server and, once it has confirmed, everything on
 * the device. The caller holds the request queue.
 */
export const completeDeletion =
  () =>
  async (dispatch, getState, {deviceServices}) => {
    await retryRequest(deleteProfile, RETRY_DELAYS_MS);
    for (const fileName of await deviceServices.backupFiles.list()) {
      await deviceServices.backupFiles.remove(fileName);
    }
    await deviceServices.deleteTemporaryFiles();
    // Last, because it also removes `isDeletionPending`.
    await clearDeviceStorage();
    dispatch(allDataDeleted());
  };

/**
 * "Delete all my data". If the process exits, the next sync completes the
 * deletion. A failure that was reported to the user is not resumed, because
 * they may continue to work.
 */
export const deleteAllData =
  () =>
  async (dispatch, getState, {requestQueue}) => {
    await dispatch(attemptStorageWrite(markDeletionPending));
    try {
      await requestQueue.runExclusive(() => dispatch(completeDeletion()));
    } catch (error) {
      await unmarkDeletionPending();
      throw error;
    }
  };
