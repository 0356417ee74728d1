// An order carries a summary of its customer and vehicle, which screens show once those records are deleted.

import { ORDER_SUMMARY_FIELDS, pickFields } from '@hoistbook/domain';

import { listRecords } from '../recordTable';

export function buildOrderSummaries(order, editor) {
  const customer = editor.getRecord('customers', order.customerId) ?? order.customer;
  const vehicle = editor.getRecord('vehicles', order.vehicleId) ?? order.vehicle;
  return {
    customer: pickFields(customer, ORDER_SUMMARY_FIELDS.customer),
    vehicle: pickFields(vehicle, ORDER_SUMMARY_FIELDS.vehicle),
  };
}

/** Call it before deleting `customerId` or `vehicleIds`, so that their orders keep the latest name and plate. */
export function updateOrderSummaries(editor, { customerId, vehicleIds }) {
  for (const order of listRecords(editor.tables.orders)) {
    if (order.customerId === customerId || vehicleIds.includes(order.vehicleId)) {
      editor.putRecord('orders', { ...order, ...buildOrderSummaries(order, editor) });
    }
  }
}
