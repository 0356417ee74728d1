// Searches the cache by the rule of the API's `search` parameter.

import {
  hasRecordNumber,
  matchesSearchTerms,
  parseRecordNumber,
  parseSearchTerms,
  putRecordFirst,
  sortLongestFirst,
} from '@hoistbook/domain';
import { createSelectorCreator, lruMemoize } from '@reduxjs/toolkit';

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

/** Returns the `records` whose own search text contains every one of `terms`. */
function filterByTerms(records, terms) {
  return terms.reduce((matches, term) => matches.filter(({ searchText }) => searchText.includes(term)), records);
}

/** For a typed name or phone, which must not match vehicles: "Ford" is then a person. */
export const selectCustomersByNameOrPhone = createSearchSelector([selectSortedCustomers], (customers, query) =>
  filterByTerms(customers, parseSearchTerms(query)),
);

/** The customers that match only together with their vehicles. */
const selectCustomersByVehicle = createSearchSelector(
  [selectSortedCustomers, selectVehicles, selectVehicleLookup],
  (customers, vehicles, getVehicles, query) => {
    const [longestTerm, ...otherTerms] = sortLongestFirst(parseSearchTerms(query));
    if (!longestTerm) {
      return [];
    }
    const ownerIds = new Set(filterByTerms(vehicles, [longestTerm]).map((vehicle) => vehicle.customerId));
    let matches = customers.filter(({ id, searchText }) => searchText.includes(longestTerm) || ownerIds.has(id));
    for (const term of otherTerms) {
      const hasTerm = ({ searchText }) => searchText.includes(term);
      matches = matches.filter((customer) => hasTerm(customer) || getVehicles(customer.id).some(hasTerm));
    }
    const terms = [longestTerm, ...otherTerms];
    return matches.filter(({ searchText }) => !matchesSearchTerms(searchText, terms));
  },
);

/** The customer of an exact number, then matches of the name or phone, then matches of a vehicle, each by name. */
export const selectMatchingCustomers = createSearchSelector(
  [selectNumberedCustomer, selectCustomersByNameOrPhone, selectCustomersByVehicle],
  (numberedCustomer, ownMatches, vehicleMatches) => putRecordFirst(numberedCustomer, ownMatches.concat(vehicleMatches)),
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
  return [...new Set([...listPlateMatches(vehicles, terms), ...filterByTerms(vehicles, terms)])];
}

/** The vehicle of an exact number, then matches of the plate, then the first others in the order of their customers. */
export const selectMatchingVehicles = createSearchSelector(
  [selectNumberedVehicle, selectMatchingCustomers, selectVehicles, selectVehicleLookup],
  (numberedVehicle, customers, vehicles, getVehicles, query) => {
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
    const matches = [...new Set([...listPlateMatches(vehicles, terms), ...otherMatches])];
    return putRecordFirst(numberedVehicle, matches.slice(0, MAX_VEHICLE_COUNT));
  },
);
