// Each builder returns the payload of a write to a record that the phone shows, or undefined when it shows none.
// `pickItem(items)` chooses the record, and `uniqueNumber` makes the write's effect recognizable on the server.

import { randomUUID } from 'node:crypto';

import { getPreviousStatus } from '@hoistbook/domain';

import { buildLine, buildVehicle } from '../../../dev/testing/factories';
import { selectCustomers, selectOrders, selectVehicles } from '../../src/store/recordSelectors';

const PLATES = Array.from({ length: 30 }, (unused, index) => `AB-${index}`);

function defineWrite(selectTargets, buildPayload) {
  return ({ state, pickItem, uniqueNumber }) => {
    const target = pickItem(selectTargets(state));
    return target && buildPayload(target, { pickItem, uniqueNumber, uniqueText: `Text ${uniqueNumber}` });
  };
}

function createItemSelector(arrayName) {
  return (state) =>
    selectOrders(state).flatMap((order) => order[arrayName].map(({ id }) => ({ orderId: order.id, id })));
}

const selectLines = createItemSelector('lines');
const selectNotes = createItemSelector('notes');
const buildDeletion = ({ id }) => ({ id });

function buildStatusStep(order, { pickItem }) {
  const status =
    order.status === 'received' ? pickItem(['diagnosing', 'diagnosing', 'cancelled']) : getPreviousStatus(order);
  return { orderId: order.id, fromStatus: order.status, status };
}

export const WRITE_BUILDERS = {
  createCustomer: ({ uniqueNumber }) => ({ id: randomUUID(), name: `Customer ${uniqueNumber}` }),
  updateCustomer: defineWrite(selectCustomers, ({ id }, { uniqueText }) => ({ id, name: uniqueText })),
  deleteCustomer: defineWrite(selectCustomers, buildDeletion),
  createVehicle: defineWrite(selectCustomers, (customer, { pickItem, uniqueText }) =>
    buildVehicle({ id: randomUUID(), customerId: customer.id, plate: pickItem(PLATES), model: uniqueText }),
  ),
  updateVehicle: defineWrite(selectVehicles, ({ id }, { uniqueText }) => ({ id, model: uniqueText })),
  deleteVehicle: defineWrite(selectVehicles, buildDeletion),
  createOrder: defineWrite(selectVehicles, (vehicle, { uniqueText }) => ({
    id: randomUUID(),
    vehicleId: vehicle.id,
    customerId: vehicle.customerId,
    complaint: uniqueText,
  })),
  updateOrder: defineWrite(selectOrders, ({ id }, { uniqueText }) => ({ id, complaint: uniqueText })),
  deleteOrder: defineWrite(selectOrders, buildDeletion),
  changeStatus: defineWrite(selectOrders, buildStatusStep),
  createLine: defineWrite(selectOrders, (order, { uniqueText }) =>
    buildLine({ orderId: order.id, id: randomUUID(), description: uniqueText }),
  ),
  updateLine: defineWrite(selectLines, (ids, { uniqueText }) => ({ ...ids, description: uniqueText })),
  deleteLine: defineWrite(selectLines, (ids) => ids),
  createNote: defineWrite(selectOrders, (order, { uniqueText }) => ({
    orderId: order.id,
    id: randomUUID(),
    text: uniqueText,
  })),
  updateNote: defineWrite(selectNotes, (ids, { uniqueText }) => ({ ...ids, text: uniqueText })),
  deleteNote: defineWrite(selectNotes, (ids) => ids),
  createPayment: defineWrite(selectOrders, (order, { uniqueNumber }) => ({
    orderId: order.id,
    id: randomUUID(),
    paymentMethod: 'cash',
    amount: `${uniqueNumber}.00`,
  })),
};
