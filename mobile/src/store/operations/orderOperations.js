import { buildStatusChanges, calculateOrderAmounts, isReadyForQuote, listStatusSteps } from '@hoistbook/domain';

import { getRecord, putRecord } from '../../store/recordTable';
import { defineOrderOperation } from './orderChildOperations';
import { defineRecordOperations } from './recordOperations';

const operations = defineRecordOperations({ tableName: 'orders' });

function buildNewOrder({ payload, customer, vehicle, updatedAt }) {
  const order = {
    intakeMileage: null,
    assignedTo: null,
    promisedAt: null,
    ...payload,
    number: null,
    status: 'received',
    customer: { id: customer.id, name: customer.name },
    vehicle: { id: vehicle.id, plate: vehicle.plate, make: vehicle.make, model: vehicle.model, year: vehicle.year },
    lines: [],
    notes: [],
    media: [],
    quotes: [],
    receipts: [],
    payments: [],
    events: [],
    openedAt: updatedAt,
    closedAt: null,
    updatedAt,
    isPending: true,
  };
  return { ...order, ...calculateOrderAmounts(order) };
}

export const orderOperations = {
  createOrder: {
    ...operations.create,
    apply(tables, payload, { updatedAt }) {
      const customer = getRecord(tables.customers, payload.customerId);
      const vehicle = getRecord(tables.vehicles, payload.vehicleId);
      if (customer && vehicle && !getRecord(tables.orders, payload.id)) {
        putRecord(tables.orders, buildNewOrder({ payload, customer, vehicle, updatedAt }));
        vehicle.mileage = payload.intakeMileage ?? vehicle.mileage;
      }
    },
  },
  updateOrder: operations.update,
  deleteOrder: operations.delete,
  changeStatus: defineOrderOperation({
    buildRequest: ({ orderId, ...data }) => ({ method: 'POST', url: `/orders/${orderId}/status`, data }),
    applyToOrder(order, { fromStatus, status }, { updatedAt }) {
      if (order.status === fromStatus) {
        Object.assign(order, buildStatusChanges(order, status, updatedAt));
      }
    },
  }),
  markReadyForQuote: defineOrderOperation({
    buildRequest: ({ orderId }) => ({ method: 'POST', url: `/orders/${orderId}/ready-for-quote` }),
    applyToOrder(order, payload, { updatedAt, userId }) {
      if (order.status === 'diagnosing' && !isReadyForQuote(order)) {
        const event = { eventType: 'ready_for_quote', eventPayload: {}, actorId: userId, createdAt: updatedAt };
        order.events.push(event);
      }
    },
  }),
};

/** Returns a write for each step from the order's status to `targetStatus`. The last one also gets `lastStepFields`. */
export function buildStatusWrites(order, targetStatus, lastStepFields) {
  return listStatusSteps(order, targetStatus).map((step) => ({
    type: 'changeStatus',
    payload: { orderId: order.id, ...step, ...(step.status === targetStatus && lastStepFields) },
  }));
}
