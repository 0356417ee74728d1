import { useSelector } from 'react-redux';

import { useDeleteRecord } from '../../hooks/useDeleteRecord';
import { selectOpenOrders, selectVehicle } from '../../store/recordSelectors';

/** Includes an order for a vehicle that was moved to the customer after its check-in. */
function selectCustomerOpenOrder(state, customerId) {
  return selectOpenOrders(state).find(
    (order) => order.customerId === customerId || selectVehicle(state, order.vehicleId)?.customerId === customerId,
  );
}

export function useDeleteCustomer(customer) {
  const openOrder = useSelector((state) => selectCustomerOpenOrder(state, customer.id));
  return useDeleteRecord({
    write: { type: 'deleteCustomer', payload: { id: customer.id } },
    name: customer.name,
    consequence: 'Their vehicles and reminders are deleted too. Past orders, quotes and receipts stay in History.',
    openOrder,
  });
}
