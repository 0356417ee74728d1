// An `instant` is a Date, an ISO string or epoch milliseconds. It is shown in the device's locale and time zone.

import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { isSameYear } from 'date-fns/isSameYear';
import { parseISO } from 'date-fns/parseISO';

const dateFormat = new Intl.DateTimeFormat(undefined, { year: 'numeric', month: 'short', day: 'numeric' });
const shortDateFormat = new Intl.DateTimeFormat(undefined, { month: 'short', day: 'numeric' });
const monthFormat = new Intl.DateTimeFormat(undefined, { year: 'numeric', month: 'long' });
const weekdayFormat = new Intl.DateTimeFormat(undefined, { weekday: 'short' });
const weekdayDateFormat = new Intl.DateTimeFormat(undefined, { weekday: 'long', month: 'short', day: 'numeric' });
const timeFormat = new Intl.DateTimeFormat(undefined, { hour: 'numeric', minute: '2-digit' });

const RELATIVE_DAY_NAMES = { '-1': 'yesterday', 0: 'today', 1: 'tomorrow' };

/** "Aug 14, 2026" */
export function formatDate(instant) {
  return dateFormat.format(new Date(instant));
}

/** "Aug 14" in the current year, and "Aug 14, 2026" in any other. */
export function formatShortDate(instant) {
  return isSameYear(instant, Date.now()) ? shortDateFormat.format(new Date(instant)) : formatDate(instant);
}

/** "August 2026" */
export function formatMonth(instant) {
  return monthFormat.format(new Date(instant));
}

/** Converts `YYYY-MM-DD` to an instant that the other functions show as that date in every time zone. */
export function parseLocalDate(localDate) {
  return parseISO(localDate);
}

/** The inverse of `parseLocalDate`. */
export function convertToLocalDate(date) {
  return formatISO(date, { representation: 'date' });
}

/** "9:41 AM" or "5 PM" */
export function formatTime(instant) {
  return timeFormat.format(new Date(instant)).replace(/:00(?=\s[AP]M)/i, '');
}

/** "today" or "Jan 12" */
export function formatDay(instant) {
  return RELATIVE_DAY_NAMES[differenceInCalendarDays(instant, Date.now())] ?? formatShortDate(instant);
}

/** "today, 5 PM" or "Jan 12, 9:30 AM" */
export function formatDayAndTime(instant) {
  return `${formatDay(instant)}, ${formatTime(instant)}`;
}

/** Like `formatDay`, but "Thu" for the rest of the coming week. */
export function formatUpcomingDay(instant) {
  const dayCount = differenceInCalendarDays(instant, Date.now());
  return dayCount > 1 && dayCount < 7 ? weekdayFormat.format(new Date(instant)) : formatDay(instant);
}

/** "today" or "Thursday, Jan 14" */
export function formatDayWithWeekday(instant) {
  return (
    RELATIVE_DAY_NAMES[differenceInCalendarDays(instant, Date.now())] ?? weekdayDateFormat.format(new Date(instant))
  );
}
