// The changes that a write to an order makes to its vehicle.

import {
  buildVehicleSearchText,
  calculateVehicleMileage,
  findLastVisitTime,
  findMileageEvent,
  listCorrectedMileageEvents,
  listDeclinedLines,
  listDocumentNames,
} from '@hoistbook/domain';

import { listRecordsByField } from '../recordTable';

function listVehicleOrders(editor, order) {
  const cachedOrders = listRecordsByField(editor.tables.orders, 'vehicleId', order.vehicleId);
  return cachedOrders.map((cachedOrder) => (cachedOrder.id === order.id ? order : cachedOrder));
}

function replaceMileageEvent(editor, newEvent) {
  const order = editor.getRecord('orders', newEvent.orderId);
  const oldEvent = findMileageEvent(order);
  editor.putRecord('orders', {
    ...order,
    events: order.events.map((event) => (event === oldEvent ? newEvent : event)),
  });
}

function changeVehicle(editor, order, getChanges) {
  const vehicle = editor.getRecord('vehicles', order.vehicleId);
  if (vehicle) {
    const vehicleOrders = listVehicleOrders(editor, order);
    editor.putRecord('vehicles', { ...vehicle, ...getChanges({ vehicle, vehicleOrders }) });
  }
}

/** `order` is undefined for a create, and `changedOrder` for a delete. */
export function updateVehicleMileage(editor, { order, changedOrder }) {
  changeVehicle(editor, order ?? changedOrder, (records) => ({
    mileage: calculateVehicleMileage({ ...records, order, changedOrder }),
  }));
  const vehicleOrders = listVehicleOrders(editor, order ?? changedOrder);
  for (const event of listCorrectedMileageEvents({ vehicleOrders, order, changedOrder })) {
    replaceMileageEvent(editor, event);
  }
}

/** The vehicle's last visit can be an order that is not cached. It stays, unless it is the delivery of `order`. */
function listRecordedVisit(editor, { lastVisitAt }, order) {
  const { closedAt } = editor.getRecord('orders', order.id) ?? order;
  return lastVisitAt && lastVisitAt !== closedAt ? [{ status: 'delivered', closedAt: lastVisitAt }] : [];
}

/** Updates the last visit, declined work and document names. Those of an order that is not cached stay. */
export function updateVehicleHistory(editor, order) {
  changeVehicle(editor, order, ({ vehicle, vehicleOrders }) => {
    const cachedIds = [order.id, ...vehicleOrders.map(({ id }) => id)];
    // Staff get no declined work, and their quotes have no `orderId`.
    const readableOrders = vehicleOrders.filter(({ quotes }) => quotes.every((quote) => quote.orderId));
    const olderLines = vehicle.declinedLines.filter((line) => !cachedIds.includes(line.orderId));
    return {
      lastVisitAt: findLastVisitTime([...vehicleOrders, ...listRecordedVisit(editor, vehicle, order)]),
      declinedLines: [...listDeclinedLines(readableOrders), ...olderLines],
      searchText: buildVehicleSearchText(vehicle, readableOrders.flatMap(listDocumentNames)),
    };
  });
}
