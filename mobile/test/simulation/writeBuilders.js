// Each builder returns the payload of a write to a record that the phone shows, or undefined when it shows none.
// `pickItem(items)` chooses the record, and `uniqueNumber` makes the write's effect recognizable on the server.

import { randomUUID } from 'node:crypto';

import { getPreviousStatus, hasPermission } from '@hoistbook/domain';

import { buildLine, buildVehicle } from '../../../dev/testing/factories';
import { selectCustomers, selectOrders, selectVehicles } from '../../src/store/recordSelectors';
import { selectRole } from '../../src/store/sessionSelectors';

const PLATES = Array.from({ length: 30 }, (unused, index) => `AB-${index}`);

function defineWrite(selectTargets, buildPayload) {
  return ({ state, pickItem, uniqueNumber }) => {
    // Half of the writes go to the first record, so that phones often change the same field.
    const targets = selectTargets(state);
    const target = uniqueNumber % 2 === 0 ? targets[0] : pickItem(targets);
    return target && buildPayload(target, { pickItem, uniqueNumber, uniqueText: `Text ${uniqueNumber}` });
  };
}

/** `buildFields` returns two fields. An edit changes the first, the second or both. */
function defineEdit(selectTargets, buildFields) {
  return defineWrite(selectTargets, ({ id, orderId }, choices) => {
    const [firstField, secondField] = Object.entries(buildFields(choices));
    const fieldSets = [[firstField], [secondField], [firstField, secondField]];
    const fields = Object.fromEntries(fieldSets[choices.uniqueNumber % fieldSets.length]);
    return { ...(orderId && { orderId }), id, ...fields };
  });
}

function createItemSelector(arrayName) {
  return (state) =>
    selectOrders(state).flatMap((order) => order[arrayName].map(({ id }) => ({ orderId: order.id, id })));
}

const selectLines = createItemSelector('lines');
const selectNotes = createItemSelector('notes');
const buildDeletion = ({ id }) => ({ id });

/** Staff get no contact details and no Delete button. After a promotion, their delete would erase unseen values. */
function selectDeletableCustomers(state) {
  return hasPermission(selectRole(state), 'manageCustomers') ? selectCustomers(state) : [];
}

function buildStatusStep(order, { pickItem }) {
  const status =
    order.status === 'received' ? pickItem(['diagnosing', 'diagnosing', 'cancelled']) : getPreviousStatus(order);
  return { orderId: order.id, fromStatus: order.status, status };
}

export const WRITE_BUILDERS = {
  createCustomer: ({ uniqueNumber }) => ({ id: randomUUID(), name: `Customer ${uniqueNumber}` }),
  updateCustomer: defineEdit(selectCustomers, ({ uniqueText }) => ({ name: uniqueText, address: uniqueText })),
  deleteCustomer: defineWrite(selectDeletableCustomers, buildDeletion),
  createVehicle: defineWrite(selectCustomers, (customer, { pickItem, uniqueText }) =>
    buildVehicle({ id: randomUUID(), customerId: customer.id, plate: pickItem(PLATES), model: uniqueText }),
  ),
  updateVehicle: defineEdit(selectVehicles, ({ uniqueText }) => ({ model: uniqueText, color: uniqueText })),
  deleteVehicle: defineWrite(selectVehicles, buildDeletion),
  createOrder: defineWrite(selectVehicles, (vehicle, { uniqueText }) => ({
    id: randomUUID(),
    vehicleId: vehicle.id,
    customerId: vehicle.customerId,
    complaint: uniqueText,
  })),
  updateOrder: defineEdit(selectOrders, ({ uniqueText, uniqueNumber }) => ({
    complaint: uniqueText,
    promisedAt: new Date(Date.UTC(2090, 0, uniqueNumber)).toISOString(),
  })),
  deleteOrder: defineWrite(selectOrders, buildDeletion),
  changeStatus: defineWrite(selectOrders, buildStatusStep),
  createLine: defineWrite(selectOrders, (order, { uniqueText }) =>
    buildLine({ orderId: order.id, id: randomUUID(), description: uniqueText }),
  ),
  updateLine: defineEdit(selectLines, ({ uniqueText, uniqueNumber }) => ({
    description: uniqueText,
    unitPrice: `${uniqueNumber}.50`,
  })),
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
