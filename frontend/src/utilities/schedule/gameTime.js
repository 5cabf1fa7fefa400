const MINUTES_PER_HOUR = 60;
const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;
const SECONDS_PER_MINUTE = 60;

const padTwoDigits = value => String(value).padStart(2, '0');

export const splitOffset = offsetMinutes => ({
  hours: Math.floor(offsetMinutes / MINUTES_PER_HOUR),
  minutes: offsetMinutes % MINUTES_PER_HOUR,
});

/** Returns the 1-based day of `offsetMinutes`, in 24-hour steps from the start. */
export const getDayNumber = offsetMinutes =>
  Math.floor(offsetMinutes / MINUTES_PER_DAY) + 1;

/** Formats as h:mm. The hours continue past 24. */
export const formatOffset = offsetMinutes => {
  const {hours, minutes} = splitOffset(offsetMinutes);
  return `${hours}:${padTwoDigits(minutes)}`;
};

/** Formats as h:mm:ss. */
export const formatElapsedTime = elapsedMs => {
  const seconds = Math.floor(elapsedMs / 1000);
  const offsetMinutes = Math.floor(seconds / SECONDS_PER_MINUTE);
  return `${formatOffset(offsetMinutes)}:${padTwoDigits(seconds % SECONDS_PER_MINUTE)}`;
};

/** Parses two texts of up to 3 digits each, or returns null. Empty text is 0. */
export const parseOffset = ({hours, minutes}) =>
  [hours, minutes].every(text => /^\d{0,3}$/.test(text))
    ? Number(hours) * MINUTES_PER_HOUR + Number(minutes)
    : null;
