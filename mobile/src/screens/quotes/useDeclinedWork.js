import { buildRepeatedLines, calculateTotals, listOfferedLines } from '@hoistbook/domain';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';

import { dismissDeclinedLinesWithUndo } from '../../actions/quoteActions';
import { useOverlay } from '../../context/OverlayContext';
import { useAmountFormat } from '../../hooks/useCompany';
import { usePricing } from '../../hooks/usePricing';
import { useWriteAction } from '../../hooks/useWriteAction';
import { selectOpenOrders } from '../../store/recordSelectors';
import DeclinedWorkSheet from './DeclinedWorkSheet';

/**
 * Returns the vehicle's declined `lines` that can be added to an order, with functions that take some of them.
 * `newLines` are those of an order that is being created.
 */
export function useDeclinedWork(vehicle, newLines = []) {
  const dispatch = useDispatch();
  const openOverlay = useOverlay();
  const pricing = usePricing(vehicle.customerId);
  const formatAmount = useAmountFormat();
  const openOrders = useSelector(
    (state) => selectOpenOrders(state).filter((order) => order.vehicleId === vehicle.id),
    shallowEqual,
  );
  const repeatLines = (lines) => buildRepeatedLines(pricing, lines);
  // The one price of declined work: at today's rates, and before tax like a job's subtotal on the order.
  const formatLines = (lines) => formatAmount(calculateTotals(repeatLines(lines)).subtotal);
  const [dismissLines] = useWriteAction((lines) => dispatch(dismissDeclinedLinesWithUndo(vehicle.id, lines)));

  return {
    lines: listOfferedLines(vehicle.declinedLines, { openOrders, newLines }),
    openOrders,
    repeatLines,
    formatLines,
    dismissLines,
    /** Lets the user add or dismiss by job or line. Resolves to the lines to add, or to undefined. */
    chooseLines: (lines) => openOverlay(DeclinedWorkSheet, { lines, formatLines, onDismiss: dismissLines }),
  };
}
