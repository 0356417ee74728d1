import { compareAmounts } from '@hoistbook/domain';
import { randomUUID } from 'expo-crypto';

import { selectOrder } from '../store/recordSelectors';
import { requestOrder, requireSync, requireSyncedOrder } from '../sync/directRequests';
import { AppError } from '../utils/AppError';
import { requireUploadedPhotos } from './mediaActions';
import { queuePayment } from './paymentActions';

/**
 * Issues the receipt `id` for the amounts of `order` that the user saw, and resolves to it. The id is also the
 * idempotency key, so a repeat after a lost response takes no second number.
 *
 * When no response says whether the receipt was issued, its payment is queued under the same id. The balance then shows
 * it, and the server records it once in either case. The action rejects with the code "receipt_unconfirmed".
 */
export function issueReceipt(order, { id, paymentMethod, amountPaid }) {
  return async (dispatch, getState) => {
    const findReceipt = ({ receipts }) => receipts.find((receipt) => receipt.id === id);
    await dispatch(requireSyncedOrder(order.id));
    const issuedReceipt = findReceipt(selectOrder(getState(), order.id) ?? order);
    if (issuedReceipt) {
      return issuedReceipt;
    }
    await dispatch(requireUploadedPhotos(order.id));

    const paymentId = randomUUID();
    const expectedAmounts = { expectedTotal: order.total, expectedBalanceDue: order.balanceDue };
    const data = { id, orderId: order.id, paymentId, paymentMethod, amountPaid, ...expectedAmounts };
    try {
      return findReceipt(await dispatch(requestOrder({ method: 'POST', url: '/receipts', data, idempotencyKey: id })));
    } catch (error) {
      const isOutcomeUnknown = error.code === 'offline' || error.details?.status >= 500;
      if (!isOutcomeUnknown || compareAmounts(amountPaid, 0) === 0) {
        throw error;
      }
      await dispatch(queuePayment(order, { id: paymentId, paymentMethod, amount: amountPaid }));
      throw new AppError('receipt_unconfirmed', `receipt ${id} is unconfirmed: ${error.message}`);
    }
  };
}

export function voidReceipt(receiptId, reason) {
  return async (dispatch) => {
    // A queued delivery needs the receipt, so it must reach the server first.
    await dispatch(requireSync());
    await dispatch(requestOrder({ method: 'POST', url: `/receipts/${receiptId}/void`, data: { reason } }));
  };
}
