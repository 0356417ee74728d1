// A shop state is `{ customers, vehicles, orders }`, as a phone shows it or as the server returns it.

import { selectCustomers, selectOrders, selectVehicles } from '../../src/store/recordSelectors';
import { listServerRecords } from '../support/syncedStore';

export function selectPhoneState(state) {
  return { customers: selectCustomers(state), vehicles: selectVehicles(state), orders: selectOrders(state) };
}

export async function fetchServerState(member) {
  return {
    customers: await listServerRecords(member, '/customers'),
    vehicles: await listServerRecords(member, '/vehicles'),
    orders: await listServerRecords(member, '/orders'),
  };
}

export function listAllRecords({ customers, vehicles, orders }) {
  const orderItems = orders.flatMap(({ lines, notes, payments }) => [...lines, ...notes, ...payments]);
  return [...customers, ...vehicles, ...orders, ...orderItems];
}

/** Returns the id of the record whose deletion also deletes this one. An order outlives its customer. */
export function getParentId({ plate, customerId, orderId }) {
  return plate ? customerId : orderId;
}
