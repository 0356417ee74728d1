import { buildRepeatedLine } from '@hoistbook/domain';
import { useSelector } from 'react-redux';

import { useCompany } from '../../hooks/useCompany';
import { selectOrder } from '../../store/recordSelectors';

/** Returns the `complaint` and `lines` that a new order takes from order `orderId`. Without an id, both are empty. */
export function useRepeatedJob(orderId) {
  const company = useCompany();
  const { complaint = '', lines = [] } = useSelector((state) => selectOrder(state, orderId)) ?? {};
  return { complaint, lines: lines.map((line) => buildRepeatedLine(company, line)) };
}
