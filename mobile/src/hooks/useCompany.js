import { getLocalDate, hasPermission } from '@hoistbook/domain';
import { useCallback } from 'react';
import { useSelector } from 'react-redux';

import { selectCompany, selectRole } from '../store/sessionSelectors';
import { formatMoney } from '../utils/numberFormat';
import { useNow } from './useNow';

export function useCompany() {
  return useSelector(selectCompany);
}

export function usePermission(permission) {
  return useSelector((state) => hasPermission(selectRole(state), permission));
}

/** Returns `formatAmount(amount)` for the company's currency. */
export function useAmountFormat() {
  const currency = useSelector((state) => selectCompany(state)?.currency);
  return useCallback((amount) => formatMoney(amount, currency), [currency]);
}

/** Returns today's `YYYY-MM-DD` date in the company's time zone. */
export function useCompanyToday() {
  return getLocalDate(useNow(), useCompany().timeZone);
}
