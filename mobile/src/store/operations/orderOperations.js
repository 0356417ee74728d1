import {
  buildMileageEventPayload,
  buildNewOrder,
  getOrderMileage,
  linkReminder,
  listOrderChildren,
} from '@hoistbook/domain';

import { listRecordsByField } from '../recordTable';
import { buildOrderSummaries } from './orderSummaries';
import { defineRecordOperations, deleteChildRecords, listCustomerAndVehicle } from './recordOperations';
import { updateVehicleHistory, updateVehicleMileage } from './vehicleEffects';

const operations = defineRecordOperations({
  recordType: 'order',
  tableName: 'orders',
  deriveFields: buildOrderSummaries,
});

/** The phone adds only the events that a rule reads. */
function addEvent(order, eventType, eventPayload, { updatedAt, userId }) {
  const event = { orderId: order.id, eventType, eventPayload, actorId: userId, createdAt: updatedAt };
  return { ...order, events: [...order.events, event] };
}

function createOrder(editor, payload, write) {
  const customer = editor.getRecord('customers', payload.customerId);
  const vehicle = editor.getRecord('vehicles', payload.vehicleId);
  if (!customer || !vehicle || editor.getRecord('orders', payload.id)) {
    return;
  }
  const order = {
    ...buildNewOrder(payload, write.updatedAt),
    ...buildOrderSummaries(payload, editor),
    isPending: true,
  };
  const eventPayload = { assignedTo: order.assignedTo, previousMileage: vehicle.mileage };
  editor.putRecord('orders', addEvent(order, 'order_created', eventPayload, write));
  if (getOrderMileage(order) !== null) {
    updateVehicleMileage(editor, { changedOrder: order });
  }
}

function moveOrderReminders(editor, order) {
  for (const reminder of listRecordsByField(editor.tables.reminders, 'orderId', order.id)) {
    editor.putRecord('reminders', linkReminder(reminder, order));
  }
}

function updateOrder(editor, payload, write) {
  const order = editor.getRecord('orders', payload.id);
  if (!order) {
    return;
  }
  operations.update.applyWrite(editor, payload, write);
  const changedOrder = editor.getRecord('orders', order.id);
  const vehicle = editor.getRecord('vehicles', order.vehicleId);
  if (changedOrder.customerId !== order.customerId) {
    moveOrderReminders(editor, changedOrder);
  }
  if (vehicle && getOrderMileage(changedOrder) !== getOrderMileage(order)) {
    editor.putRecord(
      'orders',
      addEvent(changedOrder, 'order_updated', buildMileageEventPayload(vehicle, order), write),
    );
    updateVehicleMileage(editor, { order, changedOrder });
  }
}

function deleteOrder(editor, { id }) {
  const order = editor.getRecord('orders', id);
  if (order) {
    editor.deleteRecord('orders', id);
    deleteChildRecords(editor, 'reminders', 'orderId', id);
    updateVehicleMileage(editor, { order });
    updateVehicleHistory(editor, order);
  }
}

export const orderOperations = {
  createOrder: { ...operations.create, listParents: listCustomerAndVehicle, applyWrite: createOrder },
  updateOrder: { ...operations.update, applyWrite: updateOrder },
  deleteOrder: {
    ...operations.delete,
    listChildren: ({ reminders }, order) =>
      listOrderChildren(order, listRecordsByField(reminders, 'orderId', order.id)),
    applyWrite: deleteOrder,
  },
};
