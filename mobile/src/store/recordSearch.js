import { normalizeSearchValue, parseSearchTerms } from '@hoistbook/domain';

import { getRecord } from './recordTable';

/** Returns the `customers` whose name, phone or plates contain every term of `query`. */
export function searchCustomers({ customers, vehicles, query }) {
  let matches = customers;
  for (const term of parseSearchTerms(query)) {
    const matchingVehicles = vehicles.filter((vehicle) => vehicle.searchText.includes(term));
    const ownerIds = new Set(matchingVehicles.map((vehicle) => vehicle.customerId));
    matches = matches.filter((customer) => customer.searchText.includes(term) || ownerIds.has(customer.id));
  }
  return matches;
}

/** Returns the `vehicles` whose plate or customer contain every term of `query`. The closest plates come first. */
export function searchVehicles({ vehicles, customerTable, query }) {
  const terms = parseSearchTerms(query);
  let matches = terms.length > 0 ? vehicles : [];
  for (const term of terms) {
    matches = matches.filter(
      ({ searchText, customerId }) =>
        searchText.includes(term) || getRecord(customerTable, customerId)?.searchText.includes(term),
    );
  }
  const typedPlate = normalizeSearchValue(query);
  const prefixMatches = matches.filter(({ searchText }) => searchText.startsWith(typedPlate));
  const exactMatches = prefixMatches.filter(({ searchText }) => searchText === typedPlate);
  return [...new Set([...exactMatches, ...prefixMatches, ...matches])];
}
