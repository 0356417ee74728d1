import { DAY_MS } from '@hoistbook/domain';

/** Returns the epoch milliseconds of `hour` o'clock, `dayOffset` days from today. */
export function getTimeOnDay(dayOffset, hour) {
  return new Date(Date.now() + dayOffset * DAY_MS).setHours(hour, 0, 0, 0);
}

export function getTimestampOnDay(dayOffset, hour) {
  return new Date(getTimeOnDay(dayOffset, hour)).toISOString();
}
