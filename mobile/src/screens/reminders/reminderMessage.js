import { isOrderOpen, isOrderUnpaid } from '@hoistbook/domain';

import { selectCustomerVehicles, selectOrder, selectOrderVehicle } from '../../store/recordSelectors';
import { selectCompany } from '../../store/sessionSelectors';
import { formatGreeting } from '../../utils/textFormat';
import { buildCustomerMessage } from '../orders/customerMessage';

/** The order of an old reminder may not be cached. Its vehicle is then known only if the customer has no other. */
function selectReminderVehicle(state, { orderId, customerId }) {
  const order = selectOrder(state, orderId);
  if (order) {
    return selectOrderVehicle(state, order);
  }
  const vehicles = selectCustomerVehicles(state, customerId);
  return vehicles.length === 1 ? vehicles[0] : undefined;
}

/** Returns the prefilled text message to the customer of `reminder`. It never quotes the title, which is for the team. */
export function selectReminderMessage(state, reminder) {
  const company = selectCompany(state);
  const order = selectOrder(state, reminder.orderId);
  const vehicle = selectReminderVehicle(state, reminder);
  const vehicleName = vehicle ? `${vehicle.make} ${vehicle.model}` : 'vehicle';
  if (reminder.kind === 'nextService') {
    return `${formatGreeting(company)} Your ${vehicleName} is due for its next service. When would you like to bring it in?`;
  }
  if (order && (isOrderOpen(order) || isOrderUnpaid(order))) {
    return buildCustomerMessage({ order, vehicle, company });
  }
  return `${formatGreeting(company)} We’re following up about your ${vehicleName}. When is a good time to talk?`;
}
