import { selectCustomers, selectOrders, selectVehicles } from '../../src/store/recordSelectors';
import { listServerRecords } from '../support/syncedStore';

/** The timeline event that each applied write adds, and the field that identifies the write in it. */
const EVENTS_BY_WRITE_TYPE = {
  updateOrder: { eventType: 'order_updated', fieldName: 'complaint' },
  createLine: { eventType: 'line_added', fieldName: 'description' },
  updateLine: { eventType: 'line_updated', fieldName: 'description' },
  createPayment: { eventType: 'payment_recorded', fieldName: 'amount' },
};

const indexById = (records) => Object.fromEntries(records.map((record) => [record.id, record]));
const getOrderId = ({ payload }) => payload.orderId ?? payload.id;
const getUniqueValue = ({ name, model, complaint, description, text, amount }) =>
  name ?? model ?? complaint ?? description ?? text ?? amount;

export async function fetchServerState(member) {
  return {
    customers: await listServerRecords(member, '/customers'),
    vehicles: await listServerRecords(member, '/vehicles'),
    orders: await listServerRecords(member, '/orders'),
  };
}

/** An order's summaries of its customer and vehicle are not synced when those records change. */
function indexState({ customers, vehicles, orders }) {
  return indexById([...customers, ...vehicles, ...orders.map(({ customer, vehicle, ...order }) => order)]);
}

export async function expectPhoneToEqualServer({ store, member }) {
  const state = store.getState();
  const phoneState = {
    customers: selectCustomers(state),
    vehicles: selectVehicles(state),
    orders: selectOrders(state),
  };
  expect(indexState(phoneState)).toEqual(indexState(await fetchServerState(member)));
}

function listAllRecords({ customers, vehicles, orders }) {
  const orderItems = orders.flatMap(({ lines, notes, payments }) => [...lines, ...notes, ...payments]);
  return [...customers, ...vehicles, ...orders, ...orderItems];
}

/** Returns the phone's writes, each with its `outcome`. Acceptance is read from the network, not from the phone. */
export function classifyWrites({ writes, discardedIds, services, store }, serverState) {
  const serverRecordsById = indexById(listAllRecords(serverState));

  function getOutcome({ id, type, payload }) {
    const isListed = store.getState().outbox.some((entry) => entry.id === id && entry.rejection);
    if (services.network.acceptedKeys.has(id)) {
      return isListed ? 'acceptedAndListed' : 'accepted';
    }
    if (isListed) {
      return 'rejected';
    }
    if (discardedIds.has(id)) {
      return 'discarded';
    }
    return type.startsWith('delete') && !serverRecordsById[payload.id] ? 'alreadyDeleted' : 'lost';
  }
  return writes.map((write) => ({ ...write, outcome: getOutcome(write) }));
}

/** The server has the records that accepted writes created and did not delete, each with an accepted value. */
export function expectRecordsToMatchWrites(serverState, acceptedWrites) {
  const listPayloads = (prefix) =>
    acceptedWrites.filter(({ type }) => type.startsWith(prefix)).map(({ payload }) => payload);
  const deletedIds = new Set(listPayloads('delete').map(({ id }) => id));
  const getParentId = ({ plate, customerId, orderId }) => (plate ? customerId : orderId);
  const expectedIds = listPayloads('create')
    .filter((payload) => !deletedIds.has(payload.id) && !deletedIds.has(getParentId(payload)))
    .map(({ id }) => id);
  const records = listAllRecords(serverState);

  expect(records.map(({ id }) => id).sort()).toEqual(expectedIds.sort());
  expect(listPayloads('').map(getUniqueValue)).toEqual(expect.arrayContaining(records.map(getUniqueValue)));
}

/** An order's timeline has one event for each accepted write, and none for any other. */
export function expectOneEventPerWrite({ orders }, acceptedWrites) {
  for (const order of orders) {
    for (const [type, { eventType, fieldName }] of Object.entries(EVENTS_BY_WRITE_TYPE)) {
      const writes = acceptedWrites.filter((write) => write.type === type && getOrderId(write) === order.id);
      const events = order.events.filter((event) => event.eventType === eventType);
      expect(events.map(({ eventPayload }) => eventPayload[fieldName]).sort()).toEqual(
        writes.map(({ payload }) => payload[fieldName]).sort(),
      );
    }
  }
}

/** A step to the status that an order already has is accepted without an event, so steps can outnumber events. */
export function expectNoRepeatedStatusStep({ orders }, acceptedWrites) {
  for (const order of orders) {
    const steps = acceptedWrites.filter((write) => write.type === 'changeStatus' && getOrderId(write) === order.id);
    const events = order.events.filter((event) => event.eventType === 'status_changed');
    expect(events.length).toBeLessThanOrEqual(steps.length);
  }
}
