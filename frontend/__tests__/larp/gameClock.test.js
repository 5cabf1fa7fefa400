import {
  getClockStatus,
  getElapsedMs,
  INITIAL_CLOCK,
  pauseClock,
  setClockOffset,
  startClock,
} from '../../src/utilities/schedule/gameClock';
import {formatElapsedTime} from '../../src/utilities/schedule/gameTime';

const runningClock = startClock(INITIAL_CLOCK, 1000);
const pausedClock = pauseClock(runningClock, 6000);

it('counts the time since the start', () => {
  expect(getElapsedMs(runningClock, 4000)).toBe(3000);
});

it('does not count while paused', () => {
  expect(getElapsedMs(pausedClock, 90000)).toBe(5000);
});

it('resumes from the paused time', () => {
  expect(getElapsedMs(startClock(pausedClock, 90000), 91000)).toBe(6000);
});

it('does not become negative when the device time is set back', () => {
  expect(getElapsedMs(runningClock, 0)).toBe(0);
});

it('keeps running from a new offset', () => {
  expect(getElapsedMs(setClockOffset(runningClock, 2, 5000), 6000)).toBe(
    121000,
  );
});

it('stays paused at a new offset', () => {
  expect(getClockStatus(setClockOffset(pausedClock, 2, 9000))).toBe('paused');
});

it.each([
  [0, '0:00:00'],
  [4360999, '1:12:40'],
  [90061000, '25:01:01'],
])('formats %i ms as %s', (elapsedMs, expected) => {
  expect(formatElapsedTime(elapsedMs)).toBe(expected);
});
