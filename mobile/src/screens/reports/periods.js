import { add } from 'date-fns/add';
import { getQuarter } from 'date-fns/getQuarter';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfQuarter } from 'date-fns/startOfQuarter';
import { startOfYear } from 'date-fns/startOfYear';

import { convertToLocalDate, formatDate, formatMonth, formatShortDate, parseLocalDate } from '../../utils/dateFormat';

export const PERIOD_LABELS = { day: 'Today', week: 'Week', month: 'Month', quarter: 'Quarter', year: 'Year' };

const PERIOD_UNITS = {
  day: { getStart: startOfDay, days: 1, formatTitle: formatDate },
  week: {
    getStart: startOfISOWeek,
    days: 7,
    formatTitle: (start, end) => `${formatShortDate(start)} – ${formatShortDate(end)}`,
  },
  month: { getStart: startOfMonth, months: 1, formatTitle: formatMonth },
  quarter: {
    getStart: startOfQuarter,
    months: 3,
    formatTitle: (start) => `Q${getQuarter(start)} ${start.getFullYear()}`,
  },
  year: { getStart: startOfYear, months: 12, formatTitle: (start) => String(start.getFullYear()) },
};

/** Returns the calendar period of `unit` that is `offset` periods after the one containing `today`, a `YYYY-MM-DD`. */
export function getPeriod({ unit, offset }, today) {
  const { getStart, days = 0, months = 0, formatTitle } = PERIOD_UNITS[unit];
  const start = add(getStart(parseLocalDate(today)), { months: months * offset, days: days * offset });
  const end = add(start, { months, days: days - 1 });
  return { startDate: convertToLocalDate(start), endDate: convertToLocalDate(end), title: formatTitle(start, end) };
}
