// The changes that a write to an order makes to its vehicle.

import { calculateVehicleMileage, findLastVisitTime, listDeclinedLines } from '@hoistbook/domain';

import { listRecordsByField } from '../recordTable';

function changeVehicle(editor, order, getChanges) {
  const vehicle = editor.getRecord('vehicles', order.vehicleId);
  if (vehicle) {
    const cachedOrders = listRecordsByField(editor.tables.orders, 'vehicleId', vehicle.id);
    const vehicleOrders = cachedOrders.map((cachedOrder) => (cachedOrder.id === order.id ? order : cachedOrder));
    editor.putRecord('vehicles', { ...vehicle, ...getChanges({ vehicle, vehicleOrders }) });
  }
}

export function updateVehicleMileage(editor, order, intakeMileage) {
  changeVehicle(editor, order, (records) => ({
    mileage: calculateVehicleMileage({ ...records, order, intakeMileage }),
  }));
}

/** Updates the last visit and the declined work. Work that was declined on an order that is not cached stays. */
export function updateVehicleHistory(editor, order) {
  changeVehicle(editor, order, ({ vehicle, vehicleOrders }) => {
    const cachedIds = [order.id, ...vehicleOrders.map(({ id }) => id)];
    // Staff get no quote's lines.
    const readableOrders = vehicleOrders.filter(({ quotes }) => quotes.every((quote) => quote.lines));
    const olderLines = vehicle.declinedLines.filter((line) => !cachedIds.includes(line.orderId));
    return {
      lastVisitAt: findLastVisitTime(vehicleOrders),
      declinedLines: [...listDeclinedLines(readableOrders), ...olderLines],
    };
  });
}
