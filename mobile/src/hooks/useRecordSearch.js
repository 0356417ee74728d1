import { useMemo } from 'react';
import { useSelector } from 'react-redux';

import {
  filterVehicles,
  selectCustomersByNameOrPhone,
  selectMatchingCustomers,
  selectMatchingVehicles,
} from '../store/recordSearch';
import { selectCustomerVehicles } from '../store/recordSelectors';

export function useCustomerSearch(query) {
  return useSelector((state) => selectMatchingCustomers(state, query));
}

export function useCustomersByNameOrPhone(query) {
  return useSelector((state) => selectCustomersByNameOrPhone(state, query));
}

export function useVehicleSearch(query) {
  return useSelector((state) => selectMatchingVehicles(state, query));
}

export function useCustomerVehicleSearch(customerId, query) {
  const vehicles = useSelector((state) => selectCustomerVehicles(state, customerId));
  return useMemo(() => filterVehicles(vehicles, query), [vehicles, query]);
}
