import { buildStatusWrites } from '../store/operations/statusOperations';
import { getServerTimestamp } from '../sync/clockOffset';
import { buildEditWrite, queueEdit, queueWrites } from '../sync/queueWrites';
import { approveInPerson } from './quoteActions';

/** `hold` is `{ holdReason, holdUntil }`. Both are sent, because they are only valid together. */
export function setHold(order, hold) {
  return queueWrites([buildEditWrite('updateOrder', { ids: { id: order.id }, record: order, changes: hold })]);
}

export function endHold(order) {
  return setHold(order, { holdReason: null, holdUntil: null });
}

/** Checks in the vehicle of a booked `order`. `mileageFields` has `intakeMileage` and its confirmation. */
export function recordArrival(order, mileageFields) {
  return (dispatch, getState, { services: { clock } }) => {
    const data = { ...mileageFields, arrivedAt: getServerTimestamp(getState(), clock) };
    return dispatch(queueEdit('updateOrder', { ids: { id: order.id }, record: order, data }));
  };
}

/** Queues the customer's approval and every step to ready. The work does not start if the approval is refused. */
export function approveAndMarkReady(order) {
  return async (dispatch) => {
    await dispatch(approveInPerson(order));
    await dispatch(
      queueWrites([
        ...buildStatusWrites(order, 'in_progress', { requiresApproval: true }),
        ...buildStatusWrites({ ...order, status: 'in_progress' }, 'ready'),
      ]),
    );
  };
}
