import omit from 'lodash/omit';
import {useCallback} from 'react';
import {shallowEqual, useDispatch, useSelector} from 'react-redux';
import {syncRecords} from '../store/syncThunks';

const selectSyncStatus = state => omit(state.sync, ['cursor', 'failureCount']);

/**
 * @returns {{
 *   hasSyncError: boolean,
 *   isFirstSyncPending: boolean,
 *   isOffline: boolean,
 *   isStorageFull: boolean,
 *   lastSyncedAt: string | null,
 *   receivedRecordCount: number,
 *   refresh: () => Promise<void>,
 * }}
 */
const useSyncStatus = () => {
  const dispatch = useDispatch();
  const syncStatus = useSelector(selectSyncStatus, shallowEqual);
  const refresh = useCallback(() => dispatch(syncRecords()), [dispatch]);
  return {...syncStatus, refresh};
};

export default useSyncStatus;
