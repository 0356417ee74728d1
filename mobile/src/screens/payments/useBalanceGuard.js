import { useState } from 'react';
import { useSelector, useStore } from 'react-redux';

import { refreshBalances } from '../../actions/paymentActions';
import { selectOrder } from '../../store/recordSelectors';

/**
 * Follows a balance that another phone can change while a sheet is open. Call `checkBalance()` before saving: it syncs,
 * and resolves to false when the balance is no longer the one on screen.
 */
export function useBalanceGuard(selectBalance) {
  const store = useStore();
  const balance = useSelector(selectBalance);
  const [initialBalance] = useState(balance);

  async function checkBalance() {
    await store.dispatch(refreshBalances());
    return selectBalance(store.getState()) === balance;
  }

  return { hasBalanceChanged: balance !== initialBalance, checkBalance };
}

/** Like `useBalanceGuard`, for the order that a sheet was opened with. The result also has the current `order`. */
export function useOrderBalanceGuard(initialOrder) {
  function selectCurrentOrder(state) {
    const order = selectOrder(state, initialOrder.id);
    // The order can be deleted, or lose its balance when the user's role changes.
    return order?.balanceDue ? order : initialOrder;
  }

  return {
    order: useSelector(selectCurrentOrder),
    ...useBalanceGuard((state) => selectCurrentOrder(state).balanceDue),
  };
}
