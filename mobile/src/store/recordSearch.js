import { matchesSearchTerms, parseSearchTerms } from '@hoistbook/domain';
import { createSelectorCreator, lruMemoize } from '@reduxjs/toolkit';

import { selectSortedCustomers, selectVehicleLookup, selectVehicles } from './recordSelectors';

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

/** The customers whose name, phone or plates contain every term, sorted by name. */
export const selectMatchingCustomers = createSearchSelector(
  [selectSortedCustomers, selectVehicles, selectVehicleLookup],
  (customers, vehicles, getVehicles, query) => {
    // The longest term leaves the fewest customers to check against the others.
    const [longestTerm, ...otherTerms] = parseSearchTerms(query).sort((left, right) => right.length - left.length);
    if (!longestTerm) {
      return customers;
    }
    const matchingVehicles = vehicles.filter(({ searchText }) => searchText.includes(longestTerm));
    const ownerIds = new Set(matchingVehicles.map((vehicle) => vehicle.customerId));
    let matches = customers.filter(({ id, searchText }) => searchText.includes(longestTerm) || ownerIds.has(id));
    for (const term of otherTerms) {
      const hasTerm = ({ searchText }) => searchText.includes(term);
      matches = matches.filter((customer) => hasTerm(customer) || getVehicles(customer.id).some(hasTerm));
    }
    return matches;
  },
);

/** The first vehicles whose plate or customer contain every term. Plates that start with the query come first. */
export const selectMatchingVehicles = createSearchSelector(
  [selectMatchingCustomers, selectVehicles, selectVehicleLookup],
  (customers, vehicles, getVehicles, query) => {
    const terms = parseSearchTerms(query);
    if (terms.length === 0) {
      return [];
    }
    const typedPlate = terms.join('');
    const prefixMatches = vehicles.filter(({ searchText }) => searchText.startsWith(typedPlate));
    const exactMatches = prefixMatches.filter(({ searchText }) => searchText === typedPlate);
    const otherMatches = customers
      .slice(0, MAX_VEHICLE_COUNT)
      .flatMap((customer) =>
        getVehicles(customer.id).filter((vehicle) =>
          matchesSearchTerms(`${vehicle.searchText} ${customer.searchText}`, terms),
        ),
      );
    return [...new Set([...exactMatches, ...prefixMatches, ...otherMatches])].slice(0, MAX_VEHICLE_COUNT);
  },
);
