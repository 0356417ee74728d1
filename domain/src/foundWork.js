// "Found more work" flags an order until a manager quotes or clears it. Each report is an event of the order, whose
// payload has the `noteId` and `mediaIds` that describe the work.

import { isOrderOpen } from './orderStatus.js';
import { areValuesEqual } from './records.js';
import { getOrderWriteTime } from './writeTimes.js';

export const FOUND_WORK_EVENT_TYPE = 'ready_for_quote';

export function hasFoundWork(order) {
  return isOrderOpen(order) && order.foundWorkAt !== null;
}

/** Returns the events of the reports that no manager has quoted or cleared. */
export function listFoundWorkReports(order) {
  const isOpenReport = (event) => event.eventType === FOUND_WORK_EVENT_TYPE && event.createdAt >= order.foundWorkAt;
  return hasFoundWork(order) ? order.events.filter(isOpenReport) : [];
}

/** Returns the fields of `order` that a report changes, or null when `order` is closed or already has the report. */
export function buildFoundWorkChanges(order, { noteId, mediaIds, userId, writtenAt }) {
  const isSameReport = ({ eventPayload }) =>
    eventPayload.noteId === noteId && areValuesEqual(eventPayload.mediaIds, mediaIds);
  if (!isOrderOpen(order) || listFoundWorkReports(order).some(isSameReport)) {
    return null;
  }
  const reportedAt = getOrderWriteTime(order, writtenAt);
  const isEarliest = !hasFoundWork(order) || reportedAt < order.foundWorkAt;
  return { foundWorkAt: isEarliest ? reportedAt : order.foundWorkAt, foundWorkBy: userId };
}

/** Returns the fields that clear the flag, or null when `order` has none, or more reports than `seenReportCount`. */
export function buildClearedFoundWork(order, seenReportCount = Infinity) {
  const canClear = hasFoundWork(order) && listFoundWorkReports(order).length <= seenReportCount;
  return canClear ? { foundWorkAt: null, foundWorkBy: null } : null;
}
