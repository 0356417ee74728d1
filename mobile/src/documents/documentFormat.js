// A document shows instants in the shop's time zone, so that it reads the same from every phone.

import { getLocalDate, getSupportedTimeZone } from '@hoistbook/domain';

import { APPROVAL_METHOD_LABELS } from '../constants/labels';
import { formatDate, parseLocalDate } from '../utils/dateFormat';
import { joinDetails } from '../utils/textFormat';

/** Formats `YYYY-MM-DD` as "Jan 8, 2027". */
export function formatLocalDate(localDate) {
  return formatDate(parseLocalDate(localDate));
}

export function formatZonedDate(instant, timeZone) {
  return formatLocalDate(getLocalDate(instant, timeZone));
}

/** "Jan 8, 2027, 5:00 PM" */
export function formatZonedDateTime(instant, timeZone) {
  const timeFormat = new Intl.DateTimeFormat(undefined, {
    timeZone: getSupportedTimeZone(timeZone),
    hour: 'numeric',
    minute: '2-digit',
  });
  return `${formatZonedDate(instant, timeZone)}, ${timeFormat.format(new Date(instant))}`;
}

/** "By phone · Jan 8, 2027, 9:41 AM" */
export function formatApprovalDetails({ approvalMethod, approvedAt }, timeZone) {
  return joinDetails(APPROVAL_METHOD_LABELS[approvalMethod], formatZonedDateTime(approvedAt, timeZone));
}
