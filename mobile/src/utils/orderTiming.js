import { isOrderOpen } from '@hoistbook/domain';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isSameDay } from 'date-fns/isSameDay';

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

export function countDaysInShop(order, now) {
  return Math.max(differenceInCalendarDays(order.closedAt ?? now, order.openedAt), 0);
}
