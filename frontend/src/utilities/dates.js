import memoize from 'lodash/memoize';

const DAY_MS = 24 * 60 * 60 * 1000;

// Creating an Intl formatter takes milliseconds on Hermes.
const getFormatters = memoize(language => ({
  time: new Intl.DateTimeFormat(language, {hour: 'numeric', minute: '2-digit'}),
  day: new Intl.DateTimeFormat(language, {day: 'numeric', month: 'short'}),
  dayWithYear: new Intl.DateTimeFormat(language, {
    day: 'numeric',
    month: 'short',
    year: 'numeric',
  }),
}));

const getStartOfDay = timestamp => new Date(timestamp).setHours(0, 0, 0, 0);

/** Returns the number of local calendar days from `timestamp` to today. */
export const getAgeInDays = timestamp =>
  Math.round((getStartOfDay(Date.now()) - getStartOfDay(timestamp)) / DAY_MS);

export const formatTime = (timestamp, language) =>
  getFormatters(language).time.format(new Date(timestamp));

/** Formats day and month, and the year if it is not the current one. */
export const formatDate = (timestamp, language) => {
  const date = new Date(timestamp);
  const {day, dayWithYear} = getFormatters(language);
  const isCurrentYear = date.getFullYear() === new Date().getFullYear();
  return (isCurrentYear ? day : dayWithYear).format(date);
};
