import { compareStrings } from '@hoistbook/domain';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';

import { useCustomerVehicleSearch } from '../../hooks/useRecordSearch';
import { selectCustomerVehicles, selectOpenOrders } from '../../store/recordSelectors';

/** Vehicles with an open order come first, and then the most recently seen. */
function sortByActivity(vehicles, openOrders) {
  const activeIds = new Set(openOrders.map((order) => order.vehicleId));
  const getTime = ({ lastVisitAt, createdAt }) => lastVisitAt ?? createdAt;
  return [...vehicles].sort(
    (left, right) => activeIds.has(right.id) - activeIds.has(left.id) || compareStrings(getTime(right), getTime(left)),
  );
}

/** Returns the customer's vehicles, or those that match a non-empty `query`. */
export function useCustomerVehicles(customerId, query = '') {
  const vehicles = useSelector((state) => selectCustomerVehicles(state, customerId));
  const openOrders = useSelector(selectOpenOrders);
  const sortedVehicles = useMemo(() => sortByActivity(vehicles, openOrders), [vehicles, openOrders]);
  const matches = useCustomerVehicleSearch(customerId, query);
  return query.trim() === '' ? sortedVehicles : matches;
}
