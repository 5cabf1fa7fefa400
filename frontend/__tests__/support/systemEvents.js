import {setImmediate, setTimeout} from 'node:timers/promises';
import NetInfo from '@react-native-community/netinfo';
import {act, screen} from '@testing-library/react-native';
import {AppState, BackHandler, Modal} from 'react-native';

/** Runs `action`, then waits for the promise chains, renders and zero-delay timers that it starts. */
export const runAndFlush = async action => {
  await act(async () => {
    action?.();
    await setImmediate();
  });
  await act(() => setTimeout(0));
};

const addListener = (listeners, listener) => {
  listeners.add(listener);
  return {remove: () => listeners.delete(listener)};
};

/** Records the app's NetInfo, AppState and BackHandler listeners, and returns their triggers. */
export const mockSystemEvents = server => {
  const networkListeners = new Set();
  const appStateListeners = new Set();
  const backListeners = new Set();

  NetInfo.addEventListener.mockImplementation(listener => {
    listener({isConnected: server.isReachable});
    return addListener(networkListeners, listener).remove;
  });
  jest
    .spyOn(AppState, 'addEventListener')
    .mockImplementation((type, listener) =>
      addListener(appStateListeners, listener),
    );
  jest
    .spyOn(BackHandler, 'addEventListener')
    .mockImplementation((type, listener) =>
      addListener(backListeners, listener),
    );

  const setConnected = isConnected =>
    runAndFlush(() => {
      server.isReachable = isConnected;
      networkListeners.forEach(listener => listener({isConnected}));
    });

  const setAppState = appState =>
    runAndFlush(() =>
      appStateListeners.forEach(listener => listener(appState)),
    );

  /** As on Android: the top modal gets the press, or else the listeners do, newest first. */
  const pressBackButton = () =>
    runAndFlush(() => {
      const topModal = screen
        .UNSAFE_queryAllByType(Modal)
        .findLast(modal => modal.props.visible);
      if (topModal) {
        topModal.props.onRequestClose();
      } else {
        [...backListeners].reverse().some(listener => listener());
      }
    });

  return {
    goOffline: () => setConnected(false),
    goOnline: () => setConnected(true),
    moveToBackground: () => setAppState('background'),
    returnToForeground: () => setAppState('active'),
    pressBackButton,
  };
};
