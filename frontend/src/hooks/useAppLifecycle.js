import NetInfo from '@react-native-community/netinfo';
import {useEffect, useState} from 'react';
import {AppState} from 'react-native';
import {useDispatch, useSelector, useStore} from 'react-redux';
import {selectIsSignedIn} from '../store/sessionSlice';
import {loadDeviceState} from '../store/sessionThunks';
import {deleteTemporaryFiles} from '../store/storageThunks';
import {connectionLost, selectIsOffline} from '../store/syncSlice';
import {syncRecords} from '../store/syncThunks';
import getRetryDelay from '../utilities/getRetryDelay';

const subscribeToSyncTriggers = ({dispatch, getState}) => {
  const appStateSubscription = AppState.addEventListener('change', appState => {
    if (appState === 'active') {
      dispatch(syncRecords());
    }
  });
  const unsubscribeFromNetInfo = NetInfo.addEventListener(({isConnected}) => {
    // `isConnected` is null while the state is unknown.
    if (isConnected === false) {
      dispatch(connectionLost());
    } else if (selectIsOffline(getState())) {
      dispatch(syncRecords());
    }
  });
  return () => {
    appStateSubscription.remove();
    unsubscribeFromNetInfo();
  };
};

/**
 * Loads the device's state, then syncs at sign-in, on foreground, on reconnect,
 * and with backoff after a failure. Call it once, at the root.
 */
const useAppLifecycle = () => {
  const store = useStore();
  const dispatch = useDispatch();
  const isLoading = useSelector(state => state.session.status === 'loading');
  const isSignedIn = useSelector(selectIsSignedIn);
  const failureCount = useSelector(state => state.sync.failureCount);
  const [loadError, setLoadError] = useState(null);

  // Unreadable storage goes to the error boundary, which offers a restart.
  if (loadError) {
    throw loadError;
  }

  useEffect(() => {
    if (isLoading) {
      dispatch(loadDeviceState()).catch(setLoadError);
      dispatch(deleteTemporaryFiles());
    }
  }, [dispatch, isLoading]);

  useEffect(() => {
    if (isSignedIn) {
      dispatch(syncRecords());
      return subscribeToSyncTriggers(store);
    }
  }, [dispatch, isSignedIn, store]);

  useEffect(() => {
    if (isSignedIn && failureCount > 0) {
      const timer = setTimeout(
        () => dispatch(syncRecords()),
        getRetryDelay(failureCount),
      );
      return () => clearTimeout(timer);
    }
  }, [dispatch, failureCount, isSignedIn]);
};

export default useAppLifecycle;
