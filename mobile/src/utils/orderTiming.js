import { DAY_MS, isOrderOpen } from '@hoistbook/domain';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isSameDay } from 'date-fns/isSameDay';

const RECENT_DELIVERY_MS = 30 * DAY_MS;

/** The promised time no longer applies once the vehicle is ready. */
function hasOpenDeadline(order) {
  return Boolean(order.promisedAt) && isOrderOpen(order) && order.status !== 'ready';
}

export function isOrderLate(order, now) {
  return hasOpenDeadline(order) && Date.parse(order.promisedAt) < now;
}

export function isOrderDueToday(order, now) {
  return hasOpenDeadline(order) && isSameDay(order.promisedAt, now);
}

export function isRecentlyDelivered(order, now) {
  return order.status === 'delivered' && now - Date.parse(order.closedAt) < RECENT_DELIVERY_MS;
}

/** Returns 0 until the vehicle has arrived. */
export function countDaysInShop({ arrivedAt, closedAt }, now) {
  return arrivedAt ? Math.max(differenceInCalendarDays(closedAt ?? now, arrivedAt), 0) : 0;
}
