import { buildWorkKey } from '@hoistbook/domain';
import { shallowEqual, useSelector } from 'react-redux';

import { selectOpenOrders } from '../../store/recordSelectors';

/** Returns the vehicle's declined lines, without those that have been added to another of its open orders. */
export function useDeclinedLines(vehicle) {
  const openOrders = useSelector(
    (state) => selectOpenOrders(state).filter((order) => order.vehicleId === vehicle.id),
    shallowEqual,
  );
  const hasWork = (order, line) => order.lines.some((orderLine) => buildWorkKey(orderLine) === buildWorkKey(line));
  return vehicle.declinedLines.filter(
    (line) => !openOrders.some((order) => order.id !== line.orderId && hasWork(order, line)),
  );
}
