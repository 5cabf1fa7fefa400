/**
 * The game clock stores timestamps rather than counting ticks, so it keeps time
 * while the app is closed.
 *
 * @typedef {object} GameClock
 * @property {number} elapsedMs The game time at `runningSince`, or at the pause.
 * @property {?number} runningSince Epoch milliseconds; null while paused.
 */

export const MS_PER_MINUTE = 60000;

/** @type {GameClock} */
export const INITIAL_CLOCK = {elapsedMs: 0, runningSince: null};

/** @returns {'running' | 'paused' | 'notStarted'} */
export const getClockStatus = clock => {
  if (clock.runningSince !== null) {
    return 'running';
  }
  return clock.elapsedMs > 0 ? 'paused' : 'notStarted';
};

export const getElapsedMs = (clock, now) =>
  clock.elapsedMs + Math.max(0, now - (clock.runningSince ?? now));

export const startClock = (clock, now) => ({
  elapsedMs: getElapsedMs(clock, now),
  runningSince: now,
});

export const pauseClock = (clock, now) => ({
  elapsedMs: getElapsedMs(clock, now),
  runningSince: null,
});

/** Sets the game time to `offsetMinutes`. A running clock keeps running. */
export const setClockOffset = (clock, offsetMinutes, now) => ({
  elapsedMs: offsetMinutes * MS_PER_MINUTE,
  runningSince: clock.runningSince === null ? null : now,
});
