import { useMemo } from 'react';
import { useSelector } from 'react-redux';

import { searchCustomers, searchVehicles } from '../store/recordSearch';
import { selectCustomerTable, selectSortedCustomers, selectVehicles } from '../store/recordSelectors';

export function useCustomerSearch(query) {
  const customers = useSelector(selectSortedCustomers);
  const vehicles = useSelector(selectVehicles);
  return useMemo(() => searchCustomers({ customers, vehicles, query }), [customers, vehicles, query]);
}

export function useVehicleSearch(query) {
  const vehicles = useSelector(selectVehicles);
  const customerTable = useSelector(selectCustomerTable);
  return useMemo(() => searchVehicles({ vehicles, customerTable, query }), [vehicles, customerTable, query]);
}
