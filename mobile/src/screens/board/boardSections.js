import { isBookingMissed, isOrderBooked, isOrderInCorrection, isOrderInShop, OPEN_STATUSES } from '@hoistbook/domain';

import { ORDER_STATUS_DISPLAY } from '../../constants/labels';
import { formatDayWithWeekday } from '../../utils/dateFormat';
import { isOrderDueToday, isOrderLate } from '../../utils/orderTiming';
import { capitalizeText } from '../../utils/textFormat';

export function buildSection(title, data) {
  return { key: title, title, count: data.length, data };
}

function buildStatusSections(orders) {
  const sortedOrders = [...orders].sort((left, right) => Date.parse(left.arrivedAt) - Date.parse(right.arrivedAt));
  return OPEN_STATUSES.map((status) =>
    buildSection(
      ORDER_STATUS_DISPLAY[status].label,
      sortedOrders.filter((order) => order.status === status),
    ),
  );
}

function getBookingTitle(order, now) {
  return isBookingMissed(order, now) ? 'Missed' : capitalizeText(formatDayWithWeekday(order.bookedFor));
}

/** Missed bookings come first, then each day's, and then those without a date. */
function buildBookingSections(orders, now) {
  const undatedOrders = orders.filter((order) => !order.bookedFor);
  const datedOrders = orders
    .filter((order) => order.bookedFor)
    .sort((left, right) => Date.parse(left.bookedFor) - Date.parse(right.bookedFor));
  const titles = datedOrders.map((order) => getBookingTitle(order, now));
  const datedSections = [...new Set(titles)].map((title) =>
    buildSection(
      title,
      datedOrders.filter((order, index) => titles[index] === title),
    ),
  );
  return [...datedSections, buildSection('No date', undatedOrders)];
}

/** The default view also lists the orders that are being corrected, which no tile counts. */
function buildInShopSections(orders, now, openOrders) {
  return [...buildStatusSections(orders), buildSection('Being corrected', openOrders.filter(isOrderInCorrection))];
}

export const BOARD_FILTERS = [
  { label: 'In shop', matchesOrder: isOrderInShop, buildSections: buildInShopSections },
  {
    label: 'Due',
    matchesOrder: (order, now) => isOrderDueToday(order, now) || isOrderLate(order, now),
    buildSections: buildStatusSections,
    emptyState: { icon: 'check', title: 'Nothing is due', message: 'No vehicle is late or promised for today.' },
  },
  {
    label: 'Ready',
    matchesOrder: (order) => isOrderInShop(order) && order.status === 'ready',
    buildSections: buildStatusSections,
    emptyState: {
      icon: 'key-outline',
      title: 'Nothing is ready for pickup',
      message: 'A vehicle shows here once its work is done.',
    },
  },
  {
    label: 'Booked',
    matchesOrder: isOrderBooked,
    buildSections: buildBookingSections,
    emptyState: {
      icon: 'calendar-blank-outline',
      title: 'Nothing is booked',
      message: 'An order marked “Not here yet” waits here until the vehicle arrives.',
    },
  },
];

export const IN_SHOP_FILTER = BOARD_FILTERS.at(0);
export const BOOKED_FILTER = BOARD_FILTERS.at(-1);
