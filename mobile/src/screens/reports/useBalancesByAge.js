import { groupBalancesByAge } from '@hoistbook/domain';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';

import { useCompany, useCompanyToday } from '../../hooks/useCompany';
import { selectOrders } from '../../store/recordSelectors';

/** Returns today's `groupBalancesByAge`. It is complete offline too, because the cache has every order with a balance. */
export function useBalancesByAge() {
  const orders = useSelector(selectOrders);
  const today = useCompanyToday();
  const { timeZone } = useCompany();
  return useMemo(() => groupBalancesByAge(orders, today, timeZone), [orders, today, timeZone]);
}
