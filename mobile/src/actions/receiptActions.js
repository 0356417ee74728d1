import { compareAmounts } from '@hoistbook/domain';
import { randomUUID } from 'expo-crypto';

import { selectOrder } from '../store/recordSelectors';
import { requestOrder, requireSync, requireSyncedOrder } from '../sync/directRequests';
import { stageWrites } from '../sync/queueWrites';
import { AppError } from '../utils/AppError';
import { requireUploadedPhotos } from './mediaActions';

/**
 * Sends `POST /receipts`, and resolves to the order. When no response confirms or refuses the receipt, or the app is
 * terminated first, its payment is queued under the same id. The balance then shows it, and the server records it once.
 */
function requestReceipt(data) {
  return async (dispatch) => {
    const { id, orderId, paymentId, paymentMethod, amountPaid } = data;
    const request = requestOrder({ method: 'POST', url: '/receipts', data, idempotencyKey: id });
    if (compareAmounts(amountPaid, 0) === 0) {
      return dispatch(request);
    }
    const payload = { id: paymentId, orderId, paymentMethod, amount: amountPaid };
    const { queueStagedWrites, discardStagedWrites } = await dispatch(
      stageWrites([{ type: 'createPayment', payload }]),
    );
    try {
      const order = await dispatch(request);
      await discardStagedWrites();
      return order;
    } catch (error) {
      if (error.code === 'offline' || error.details?.status >= 500) {
        await queueStagedWrites();
        throw new AppError('receipt_unconfirmed', `receipt ${id} is unconfirmed: ${error.message}`);
      }
      await discardStagedWrites();
      throw error;
    }
  };
}

/**
 * Issues the receipt `id` for the amounts of `order` that the user saw, and resolves to it. The id is also the
 * idempotency key, so a repeat after a lost response takes no second number. Rejects with the code "receipt_unconfirmed"
 * when only its payment is known to be saved.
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

    const expectedAmounts = { expectedTotal: order.total, expectedBalanceDue: order.balanceDue };
    const data = { id, orderId: order.id, paymentId: randomUUID(), paymentMethod, amountPaid, ...expectedAmounts };
    return findReceipt(await dispatch(requestReceipt(data)));
  };
}

export function voidReceipt(receiptId, reason) {
  return async (dispatch) => {
    // A queued delivery needs the receipt, so it must reach the server first.
    await dispatch(requireSync());
    await dispatch(requestOrder({ method: 'POST', url: `/receipts/${receiptId}/void`, data: { reason } }));
  };
}
