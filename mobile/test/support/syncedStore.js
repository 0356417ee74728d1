// For tests of the store and sync code without screens.

import { randomUUID } from 'node:crypto';

import { readBody } from '../../../dev/testing/apiClient';
import { buildLine, buildVehicle } from '../../../dev/testing/factories';
import { queueWrites } from '../../src/sync/queueWrites';
import { synchronizeRecords } from '../../src/sync/synchronizeRecords';
import { createSignedInPhone, launchStore } from './phone';

/** Resolves to `{ phone, store }` for the user of `shop`, after a first sync. */
export async function openStore(shop, serviceOverrides) {
  const phone = await createSignedInPhone(shop, serviceOverrides);
  return { phone, store: await launchStore(phone) };
}

/** Disconnects the phone and queues `writes`. */
export async function queueOffline({ phone, store }, ...writes) {
  phone.network.setOnline(false);
  await store.dispatch(queueWrites(writes));
  await store.dispatch(synchronizeRecords());
}

export function reconnectAndSync({ phone, store }) {
  phone.network.setOnline(true);
  return store.dispatch(synchronizeRecords());
}

/** Returns the rejection code of each outbox entry, or "waiting". */
export function listEntryStates(store) {
  return store.getState().outbox.map((entry) => entry.rejection?.code ?? 'waiting');
}

/** Resolves to the items of every page of the list at `path`. */
export async function listServerRecords({ client }, path) {
  const records = [];
  let page;
  do {
    page = await readBody(client.get(path).query({ pageSize: 200, cursor: page?.nextCursor }));
    records.push(...page.items);
  } while (page.nextCursor);
  return records;
}

function buildCreateWrite(type, fields) {
  return { type, payload: { id: randomUUID(), ...fields } };
}

export function buildCustomerWrite(name = 'Priya Nair') {
  return buildCreateWrite('createCustomer', { name });
}

export function buildVehicleWrite(fields) {
  return buildCreateWrite('createVehicle', buildVehicle(fields));
}

export function buildOrderWrite({ id: vehicleId, customerId }, fields) {
  return buildCreateWrite('createOrder', { vehicleId, customerId, complaint: 'Oil change', ...fields });
}

export function buildLineWrite(order, fields) {
  return buildCreateWrite('createLine', buildLine({ orderId: order.id, ...fields }));
}

/** Returns the writes that create a customer, a vehicle and an order. */
export function buildCheckInWrites(vehicleFields) {
  const customerWrite = buildCustomerWrite();
  const vehicleWrite = buildVehicleWrite({ customerId: customerWrite.payload.id, ...vehicleFields });
  return [customerWrite, vehicleWrite, buildOrderWrite(vehicleWrite.payload)];
}
