import { useSelector } from 'react-redux';

import { useInitialRecord } from '../../hooks/useInitialRecord';
import { usePricing } from '../../hooks/usePricing';
import { selectOrder } from '../../store/recordSelectors';

/** Returns the current `order` and its `pricing`. An order that another phone deletes stays as the sheet first saw it. */
export function useSheetOrder(orderId) {
  const selectSheetOrder = (state) => selectOrder(state, orderId);
  const initialOrder = useInitialRecord(selectSheetOrder);
  const order = useSelector(selectSheetOrder) ?? initialOrder;
  return { order, pricing: usePricing(order.customerId) };
}
