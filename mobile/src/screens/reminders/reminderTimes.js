import { addDays } from 'date-fns/addDays';
import { addHours } from 'date-fns/addHours';
import { addMonths } from 'date-fns/addMonths';
import { roundToNearestMinutes } from 'date-fns/roundToNearestMinutes';

import { formatDayAndTime } from '../../utils/dateFormat';
import { capitalizeText } from '../../utils/textFormat';

const MORNING_HOUR = 9;

/** Returns 9 AM on the local day of `date`, as an ISO string. */
export function getMorningTime(date) {
  return new Date(new Date(date).setHours(MORNING_HOUR, 0, 0, 0)).toISOString();
}

/** Returns the quick choices that follow `startTime` (epoch milliseconds), as presets for DateTimeChips. */
export function buildDuePresets(startTime) {
  return [
    { label: 'In an hour', value: roundToNearestMinutes(addHours(startTime, 1), { nearestTo: 5 }).toISOString() },
    { label: 'Tomorrow', value: getMorningTime(addDays(startTime, 1)) },
    { label: 'In a week', value: getMorningTime(addDays(startTime, 7)) },
    { label: 'In a month', value: getMorningTime(addMonths(startTime, 1)) },
  ];
}

export function isReminderDue({ done, dueAt }, now) {
  return !done && Date.parse(dueAt) <= now;
}

/** "Tomorrow, 9 AM" */
export function formatDueTime(dueAt) {
  return capitalizeText(formatDayAndTime(dueAt));
}
