import { useSelector } from 'react-redux';

import { selectMatchingCustomers, selectMatchingVehicles } from '../store/recordSearch';

export function useCustomerSearch(query) {
  return useSelector((state) => selectMatchingCustomers(state, query));
}

export function useVehicleSearch(query) {
  return useSelector((state) => selectMatchingVehicles(state, query));
}
