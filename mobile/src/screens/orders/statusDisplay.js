import { isOrderBooked } from '@hoistbook/domain';

import { ORDER_STATUS_DISPLAY } from '../../constants/labels';

const BOOKED_DISPLAY = { label: 'Booked', tone: 'neutral' };

/** Returns the Pill props of the order's status. A vehicle that has not arrived is not called received. */
export function getStatusDisplay(order) {
  return isOrderBooked(order) && order.status === 'received' ? BOOKED_DISPLAY : ORDER_STATUS_DISPLAY[order.status];
}
