import {clearCache} from '../services/cache/localCache';
import {createBackupFileName} from '../utilities/backupFileName';
import {countRecords} from '../utilities/entityTypes';
import {buildExportDocument} from '../utilities/exportDocument';
import {cacheDropped} from './actions';
import {attemptStorageWrite} from './storageThunks';

/**
 * Moves the cached records, which may be the last copy, into a backup file.
 * Resolves to false, and keeps the cache, if the file cannot be written.
 */
export const moveCacheToBackupFile =
  () =>
  (dispatch, getState, {deviceServices}) =>
    dispatch(
      attemptStorageWrite(async () => {
        const {records} = getState();
        if (countRecords(records) > 0) {
          await deviceServices.backupFiles.write(
            createBackupFileName(new Date()),
            JSON.stringify(buildExportDocument(records)),
          );
        }
        await clearCache();
        dispatch(cacheDropped());
      }),
    );
