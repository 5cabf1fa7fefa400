import {useSyncExternalStore} from 'react';
import {getElapsedMs} from '../../utilities/schedule/gameClock';

const POLL_INTERVAL_MS = 250;

const subscribeToTime = onChange => {
  const intervalId = setInterval(onChange, POLL_INTERVAL_MS);
  return () => clearInterval(intervalId);
};

/**
 * Returns the game time of `clock`, rounded down to a multiple of `stepMs`. The
 * caller renders again only when that value changes.
 */
const useElapsedMs = (clock, stepMs) =>
  useSyncExternalStore(
    subscribeToTime,
    () => Math.floor(getElapsedMs(clock, Date.now()) / stepMs) * stepMs,
  );

export default useElapsedMs;
