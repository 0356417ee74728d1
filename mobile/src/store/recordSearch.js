// Searches the cache by the rule of the API's `search` parameter.

import {
  hasRecordNumber,
  matchesSearchTerms,
  parseRecordNumber,
  parseSearchTerms,
  putRecordFirst,
} from '@hoistbook/domain';
import { createSelector, createSelectorCreator, lruMemoize } from '@reduxjs/toolkit';

import { createNarrowingSearch } from './createNarrowingSearch';
import {
  selectCustomer,
  selectOrders,
  selectSortedCustomers,
  selectVehicle,
  selectVehicleLookup,
  selectVehicles,
} from './recordSelectors';
import { selectRole } from './sessionSelectors';

const MAX_VEHICLE_COUNT = 100;

// The default memoizer would keep the result of every query that was ever typed.
const createBoundedSelector = createSelectorCreator({
  memoize: lruMemoize,
  memoizeOptions: { maxSize: 5 },
  argsMemoize: lruMemoize,
});

/** Creates a selector of `(state, query)`. `findMatches` gets the results of `inputSelectors`, and then the query. */
export function createSearchSelector(inputSelectors, findMatches) {
  return createBoundedSelector([...inputSelectors, (state, query) => query], findMatches);
}

/** The cached order, open or closed, whose own number or whose document's number is the whole query. */
export const selectNumberedOrder = createSearchSelector([selectOrders, selectRole], (orders, role, query) => {
  const recordNumber = parseRecordNumber(query, role);
  return recordNumber ? orders.find((order) => hasRecordNumber(order, recordNumber)) : undefined;
});

const selectNumberedCustomer = (state, query) => selectCustomer(state, selectNumberedOrder(state, query)?.customerId);
const selectNumberedVehicle = (state, query) => selectVehicle(state, selectNumberedOrder(state, query)?.vehicleId);

/** Returns `findVehicles(term)`. */
const selectVehicleSearch = createSelector([selectVehicles], (vehicles) => {
  const findMatches = createNarrowingSearch(vehicles, (terms) => (vehicle) => vehicle.searchText.includes(terms[0]));
  return (term) => findMatches([term]);
});

/** A term can match the customer or any of their vehicles. */
const selectCustomerSearch = createSelector(
  [selectSortedCustomers, selectVehicleSearch, selectVehicleLookup],
  (customers, findVehicles, getVehicles) =>
    createNarrowingSearch(customers, ([firstTerm, ...otherTerms]) => {
      // One pass over the vehicles is faster than a lookup for each customer.
      const ownerIds = new Set(findVehicles(firstTerm).map((vehicle) => vehicle.customerId));
      return ({ id, searchText }) =>
        (searchText.includes(firstTerm) || ownerIds.has(id)) &&
        otherTerms.every(
          (term) => searchText.includes(term) || getVehicles(id).some((vehicle) => vehicle.searchText.includes(term)),
        );
    }),
);

/** `ownMatches` match by name or phone, and `vehicleMatches` only together with their vehicles. Both are sorted by name. */
const selectCustomerMatches = createSearchSelector([selectCustomerSearch], (findCustomers, query) => {
  const terms = parseSearchTerms(query);
  const customers = findCustomers(terms);
  if (terms.length === 0) {
    return { ownMatches: customers, vehicleMatches: [] };
  }
  const matches = { ownMatches: [], vehicleMatches: [] };
  for (const customer of customers) {
    if (matchesSearchTerms(customer.searchText, terms)) {
      matches.ownMatches.push(customer);
    } else {
      matches.vehicleMatches.push(customer);
    }
  }
  return matches;
});

/** For a typed name or phone, which must not match vehicles: "Ford" is then a person. */
export const selectCustomersByNameOrPhone = (state, query) => selectCustomerMatches(state, query).ownMatches;

/** The customer of an exact number, then matches of the name or phone, then matches of a vehicle. */
export const selectMatchingCustomers = createSearchSelector(
  [selectNumberedCustomer, selectCustomerMatches],
  (numberedCustomer, { ownMatches, vehicleMatches }) =>
    putRecordFirst(numberedCustomer, ownMatches.concat(vehicleMatches)),
);

/** Returns the `vehicles` whose plate equals the joined `terms`, then starts with them, then contains them. */
function listPlateMatches(vehicles, terms) {
  const typedPlate = terms.join('');
  const matches = vehicles.filter(({ hasPlate, searchText }) => {
    const index = searchText.indexOf(typedPlate);
    return index >= 0 && hasPlate && index < searchText.indexOf(' ');
  });
  const prefixMatches = matches.filter(({ searchText }) => searchText.startsWith(typedPlate));
  const exactMatches = prefixMatches.filter(({ searchText }) => searchText.startsWith(`${typedPlate} `));
  return [...new Set([...exactMatches, ...prefixMatches, ...matches.slice(0, MAX_VEHICLE_COUNT)])];
}

/** Returns the `vehicles` that match `query` without their customer, matches of the plate first. */
export function filterVehicles(vehicles, query) {
  const terms = parseSearchTerms(query);
  const matches = vehicles.filter(({ searchText }) => matchesSearchTerms(searchText, terms));
  return [...new Set([...listPlateMatches(matches, terms), ...matches])];
}

/** The vehicle of an exact number, then matches of the plate, then the first others in the order of their customers. */
export const selectMatchingVehicles = createSearchSelector(
  [selectNumberedVehicle, selectMatchingCustomers, selectVehicleSearch, selectVehicleLookup],
  (numberedVehicle, customers, findVehicles, getVehicles, query) => {
    const terms = parseSearchTerms(query);
    if (terms.length === 0) {
      return [];
    }
    const otherMatches = customers
      .slice(0, MAX_VEHICLE_COUNT)
      .flatMap((customer) =>
        getVehicles(customer.id).filter((vehicle) =>
          matchesSearchTerms(`${vehicle.searchText} ${customer.searchText}`, terms),
        ),
      );
    const matches = [...new Set([...listPlateMatches(findVehicles(terms[0]), terms), ...otherMatches])];
    return putRecordFirst(numberedVehicle, matches.slice(0, MAX_VEHICLE_COUNT));
  },
);
