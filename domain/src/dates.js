import { memoizeByKey } from './memoize.js';

export const DAY_MS = 24 * 60 * 60 * 1000;

// Constructing an Intl.DateTimeFormat costs far more than calling it.
const getDateFormat = memoizeByKey(
  (timeZone) =>
    new Intl.DateTimeFormat('en-US', {
      timeZone: getSupportedTimeZone(timeZone),
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
    }),
);

/** Returns the `YYYY-MM-DD` date of `instant` (a Date, ISO string or epoch milliseconds) in `timeZone`. */
export function getLocalDate(instant, timeZone) {
  const [month, day, year] = getDateFormat(timeZone).format(new Date(instant)).split('/');
  return `${year}-${month}-${day}`;
}

/** Adds `dayCount` days to a `YYYY-MM-DD` date. */
export function addDaysToLocalDate(localDate, dayCount) {
  return new Date(Date.parse(localDate) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

export function isValidTimeZone(timeZone) {
  try {
    new Intl.DateTimeFormat('en-US', { timeZone });
    return true;
  } catch {
    return false;
  }
}

/** An older phone can lack a recently named zone. The result is then undefined, which selects the phone's own zone. */
export function getSupportedTimeZone(timeZone) {
  return isValidTimeZone(timeZone) ? timeZone : undefined;
}
