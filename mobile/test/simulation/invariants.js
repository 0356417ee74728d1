import { OPERATIONS } from '../../src/store/operations';
import { fetchServerState, getParentId, listAllRecords, selectPhoneState } from './shopRecords';
import { listValues, listWrittenValues } from './typedValues';

/** The timeline event that each applied write adds, and the field that identifies the write in it. */
const EVENTS_BY_WRITE_TYPE = {
  updateOrder: { eventType: 'order_updated', fieldName: 'complaint' },
  createLine: { eventType: 'line_added', fieldName: 'description' },
  updateLine: { eventType: 'line_updated', fieldName: 'description' },
  createPayment: { eventType: 'payment_recorded', fieldName: 'amount' },
};

const indexById = (records) => Object.fromEntries(records.map((record) => [record.id, record]));
const getOrderId = ({ payload }) => payload.orderId ?? payload.id;

/** An order's summaries of its customer and vehicle are not synced when those records change. */
function indexState({ customers, vehicles, orders }) {
  return indexById([...customers, ...vehicles, ...orders.map(({ customer, vehicle, ...order }) => order)]);
}

export async function expectPhoneToEqualServer({ store, member }) {
  const phoneState = selectPhoneState(store.getState());
  expect(indexState(phoneState)).toEqual(indexState(await fetchServerState(member)));
}

/** Returns the phone's writes, each with its `outcome`. Acceptance is read from the network, not from the phone. */
export function classifyWrites(
  { writes, discardedEntries, reappliedEntries, services, store },
  { serverState, phones },
) {
  const serverRecordsById = indexById(listAllRecords(serverState));
  const restorations = phones
    .flatMap((phone) => phone.reappliedEntries)
    .filter(({ type }) => OPERATIONS[type].kind === 'create');
  const wasDeleted = (id) => !serverRecordsById[id] || restorations.some(({ payload }) => payload.id === id);
  const replacedValues = writes.flatMap((write) => write.replacedValues);

  function getOutcome({ id, type, payload }) {
    const isListed = store.getState().outbox.some((entry) => entry.id === id && entry.rejection);
    if (services.network.acceptedKeys.has(id)) {
      return isListed ? 'acceptedAndListed' : 'accepted';
    }
    if (isListed) {
      return 'rejected';
    }
    if (discardedEntries.some((entry) => entry.id === id)) {
      return 'discarded';
    }
    if (reappliedEntries.some((entry) => entry.id === id)) {
      return 'reapplied';
    }
    if (OPERATIONS[type].kind === 'update' && listValues(payload).some((value) => replacedValues.includes(value))) {
      return 'replaced';
    }
    return OPERATIONS[type].kind === 'delete' && wasDeleted(payload.id) ? 'alreadyDeleted' : 'lost';
  }
  return writes.map((write) => ({ ...write, outcome: getOutcome(write) }));
}

export function isAccepted({ outcome }) {
  return outcome === 'accepted';
}

/** The server can apply one field of an edit and refuse the other. */
export function mayBeApplied(write) {
  return isAccepted(write) || (OPERATIONS[write.type].kind === 'update' && listValues(write.payload).length > 1);
}

/** The server has the records that accepted writes created, or restored, and did not delete. */
export function expectRecordsToMatchWrites(serverState, acceptedWrites) {
  const listPayloads = (prefix) =>
    acceptedWrites.filter(({ type }) => type.startsWith(prefix)).map(({ payload }) => payload);
  const countWrites = (prefix, id) => listPayloads(prefix).filter((payload) => payload.id === id).length;
  const expectedIds = listPayloads('create')
    .filter((payload) => countWrites('delete', getParentId(payload)) === 0)
    .map(({ id }) => id)
    .filter((id) => countWrites('create', id) > countWrites('delete', id));

  expect(new Set(listAllRecords(serverState).map(({ id }) => id))).toEqual(new Set(expectedIds));
}

export function expectNoRefusedValueStored(serverState, appliedWrites) {
  const appliedValues = new Set(listWrittenValues(appliedWrites));
  const storedValues = listAllRecords(serverState).flatMap(listValues);
  expect(storedValues.filter((value) => !appliedValues.has(value))).toEqual([]);
}

/** An order's timeline has one event for each accepted write, at most one for a partly applied edit, and no others. */
export function expectOneEventPerWrite({ orders }, appliedWrites) {
  for (const order of orders) {
    for (const [type, { eventType, fieldName }] of Object.entries(EVENTS_BY_WRITE_TYPE)) {
      const writes = appliedWrites.filter((write) => write.type === type && getOrderId(write) === order.id);
      const events = order.events.filter((event) => event.eventType === eventType);
      const acceptedValues = writes.filter(isAccepted).flatMap(({ payload }) => payload[fieldName] ?? []);
      expect(events.map(({ eventPayload }) => eventPayload[fieldName])).toEqual(expect.arrayContaining(acceptedValues));
      expect(events.length).toBeLessThanOrEqual(writes.length);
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
