import { useSelector } from 'react-redux';

import { useAmountFormat } from '../../hooks/useCompany';
import { useDeleteRecord } from '../../hooks/useDeleteRecord';
import { selectOpenOrders, selectVehicle } from '../../store/recordSelectors';
import { selectCustomerBalanceDue } from '../payments/balanceSelectors';

/** Includes an order for a vehicle that was moved to the customer after its check-in. */
function selectCustomerOpenOrder(state, customerId) {
  return selectOpenOrders(state).find(
    (order) => order.customerId === customerId || selectVehicle(state, order.vehicleId)?.customerId === customerId,
  );
}

export function useDeleteCustomer(customer) {
  const openOrder = useSelector((state) => selectCustomerOpenOrder(state, customer.id));
  const balanceDue = useSelector((state) => selectCustomerBalanceDue(state, customer.id));
  const formatAmount = useAmountFormat();
  const debtWarning = balanceDue
    ? `They still owe ${formatAmount(balanceDue)}, and you’ll lose their contact details. `
    : '';
  return useDeleteRecord({
    write: { type: 'deleteCustomer', payload: { id: customer.id } },
    name: customer.name,
    consequence: `${debtWarning}Their contact details, vehicles and reminders are deleted too. Past orders, quotes and receipts stay in History.`,
    openOrder,
  });
}
