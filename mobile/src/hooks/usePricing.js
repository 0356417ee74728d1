import { useMemo } from 'react';
import { useSelector } from 'react-redux';

import { selectCustomer } from '../store/recordSelectors';
import { useCompany } from './useCompany';

/** Returns the `pricing` that the line rules of `domain` take. `customerId` is optional. */
export function usePricing(customerId) {
  const company = useCompany();
  const customer = useSelector((state) => selectCustomer(state, customerId));
  return useMemo(() => ({ company, customer }), [company, customer]);
}
