import { requestOrder, requireSyncedOrder } from '../sync/directRequests';
import { synchronizeRecords } from '../sync/synchronizeRecords';

/**
 * Issues the receipt `id` for the amounts of `order` that the user saw, and resolves to it. The id is also the
 * idempotency key, so a repeat after a lost response takes no second number and records no second payment.
 */
export function issueReceipt(order, { id, paymentMethod, amountPaid }) {
  return async (dispatch) => {
    await dispatch(requireSyncedOrder(order.id));
    const expectedAmounts = { expectedTotal: order.total, expectedBalanceDue: order.balanceDue };
    const data = { id, orderId: order.id, paymentMethod, amountPaid, ...expectedAmounts };
    const { receipts } = await dispatch(requestOrder({ method: 'POST', url: '/receipts', data, idempotencyKey: id }));
    return receipts.find((receipt) => receipt.id === id);
  };
}

export function voidReceipt(receiptId, reason) {
  return async (dispatch) => {
    // A queued delivery needs the receipt, so it must reach the server first.
    const { error } = await dispatch(synchronizeRecords());
    if (error) {
      throw error;
    }
    await dispatch(requestOrder({ method: 'POST', url: `/receipts/${receiptId}/void`, data: { reason } }));
  };
}
