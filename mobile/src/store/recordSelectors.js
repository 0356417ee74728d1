// These selectors return the server's records with the waiting writes applied. Changed records have `isPending`.

import { compareStrings, isOrderBooked, isOrderInShop, isOrderOpen } from '@hoistbook/domain';
import { createSelector } from '@reduxjs/toolkit';

import { createIncrementalSort } from './createIncrementalSort';
import { createOutboxFilter } from './createOutboxFilter';
import { createPendingTablesBuilder } from './pendingTables';
import { getRecord, listRecords } from './recordTable';
import { selectCompany, selectUserId } from './sessionSelectors';

export const selectWaitingEntries = createOutboxFilter(
  (entry, companyId) => entry.companyId === companyId && !entry.rejection,
);

export const selectTables = createSelector(
  [(state) => state.cache.tables, selectWaitingEntries, selectCompany, selectUserId, (state) => state.outboxRevision],
  createPendingTablesBuilder(),
);

export const selectCustomerTable = (state) => selectTables(state).customers;
export const selectVehicleTable = (state) => selectTables(state).vehicles;
const selectOrderTable = (state) => selectTables(state).orders;

export const selectCustomer = (state, customerId) => getRecord(selectCustomerTable(state), customerId);
export const selectVehicle = (state, vehicleId) => getRecord(selectVehicleTable(state), vehicleId);
export const selectOrder = (state, orderId) => getRecord(selectOrderTable(state), orderId);

export const selectCustomers = createSelector([selectCustomerTable], listRecords);
export const selectVehicles = createSelector([selectVehicleTable], listRecords);
export const selectOrders = createSelector([selectOrderTable], listRecords);

/** Oldest first. */
export const selectOpenOrders = createSelector([selectOrders], (orders) =>
  orders
    .filter(isOrderOpen)
    .sort((left, right) => compareStrings(left.openedAt, right.openedAt) || left.number - right.number),
);

/** For a deleted customer, returns the order's own summary, which has only `id` and `name`. */
export const selectOrderCustomer = (state, order) => selectCustomer(state, order.customerId) ?? order.customer;

/** For a deleted vehicle, returns the order's own summary: `id`, `plate`, `make`, `model` and `year`. */
export const selectOrderVehicle = (state, order) => selectVehicle(state, order.vehicleId) ?? order.vehicle;

export const selectVehicleByPlate = (state, plate) => selectVehicles(state).find((vehicle) => vehicle.plate === plate);

/** Prefers an order that is in the shop to a booked one, and both to one that is being corrected. */
export function selectVehicleOpenOrder(state, vehicleId) {
  const orders = selectOpenOrders(state).filter((order) => order.vehicleId === vehicleId);
  return orders.find(isOrderInShop) ?? orders.find(isOrderBooked) ?? orders[0];
}

/**
 * Returns another open order for the same visit, which two phones can create without knowing of each other. A vehicle in
 * the shop can have a booking for a later visit, and a vehicle can have bookings for several times.
 */
export function selectOtherOpenOrder(state, order) {
  const isSameVisit = (other) =>
    isOrderBooked(order)
      ? isOrderBooked(other) && other.bookedFor === order.bookedFor
      : isOrderInShop(order) && isOrderInShop(other);
  return selectOpenOrders(state).find(
    (other) => other.vehicleId === order.vehicleId && other.id !== order.id && isSameVisit(other),
  );
}

/** A search text starts with the normalized name, and comparing it is far cheaper than `localeCompare`. */
export const selectSortedCustomers = createSelector(
  [selectCustomers],
  createIncrementalSort((left, right) => compareStrings(left.searchText, right.searchText)),
);

const NO_VEHICLES = [];

/** Returns `getVehicles(customerId)`. */
export const selectVehicleLookup = createSelector([selectVehicles], (vehicles) => {
  const vehiclesByCustomerId = new Map();
  for (const vehicle of vehicles) {
    const customerVehicles = vehiclesByCustomerId.get(vehicle.customerId);
    if (customerVehicles) {
      customerVehicles.push(vehicle);
    } else {
      vehiclesByCustomerId.set(vehicle.customerId, [vehicle]);
    }
  }
  return (customerId) => vehiclesByCustomerId.get(customerId) ?? NO_VEHICLES;
});

export const selectCustomerVehicles = (state, customerId) => selectVehicleLookup(state)(customerId);
