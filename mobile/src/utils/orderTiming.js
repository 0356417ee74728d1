import { DAY_MS, isOrderInShop } from '@hoistbook/domain';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isSameDay } from 'date-fns/isSameDay';

import { formatTime, formatUpcomingDay } from './dateFormat';

const RECENT_DELIVERY_MS = 30 * DAY_MS;

/** The promised time applies from the vehicle's arrival until it is ready. */
export function hasOpenDeadline(order) {
  return Boolean(order.promisedAt) && isOrderInShop(order) && order.status !== 'ready';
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

/** "Booked for Thu, 9 AM" */
export function describeBooking({ bookedFor }) {
  return bookedFor ? `Booked for ${formatUpcomingDay(bookedFor)}, ${formatTime(bookedFor)}` : 'Booked, no date yet';
}

/** Returns the time that the history of a vehicle or customer shows for `order`, and sorts it by. */
export function getOrderDate({ closedAt, arrivedAt, bookedFor, openedAt }) {
  return closedAt ?? arrivedAt ?? bookedFor ?? openedAt;
}
