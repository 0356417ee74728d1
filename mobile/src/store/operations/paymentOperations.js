import { buildNewCredit, buildNewPayment, canKeepFee, findRefundCredit, getOrderWriteTime } from '@hoistbook/domain';

import { addOrderItem, changeOrderItem, defineOrderOperation } from './orderChildOperations';

function voidOrderItem(order, arrayName, id, { updatedAt }) {
  return changeOrderItem(order, arrayName, id, (item) => ({
    ...item,
    voidedAt: item.voidedAt ?? getOrderWriteTime(order, updatedAt),
  }));
}

/** Voiding a refund also voids its credit. */
function voidPayment(order, { id }, write) {
  const changedOrder = voidOrderItem(order, 'payments', id, write);
  const refundCredit = findRefundCredit(order, { id });
  return refundCredit ? voidOrderItem(changedOrder, 'credits', refundCredit.id, write) : changedOrder;
}

export const paymentOperations = {
  createPayment: defineOrderOperation({
    kind: 'create',
    recordType: 'payment',
    buildRequest: (data) => ({ method: 'POST', url: '/payments', data }),
    changeOrder: (order, payload, { updatedAt }) =>
      addOrderItem(order, 'payments', buildNewPayment(order, payload, updatedAt), 'paidAt'),
  }),
  voidPayment: defineOrderOperation({
    buildRequest: ({ id }) => ({ method: 'POST', url: `/payments/${id}/void` }),
    changeOrder: voidPayment,
  }),
  createCredit: defineOrderOperation({
    kind: 'create',
    recordType: 'credit',
    buildRequest: (data) => ({ method: 'POST', url: '/credits', data }),
    changeOrder: (order, payload, { updatedAt }) =>
      addOrderItem(order, 'credits', buildNewCredit(order, payload, updatedAt), 'issuedAt'),
  }),
  voidCredit: defineOrderOperation({
    buildRequest: ({ id }) => ({ method: 'POST', url: `/credits/${id}/void` }),
    changeOrder: (order, { id }, write) => voidOrderItem(order, 'credits', id, write),
  }),
  setCancellationFee: defineOrderOperation({
    buildRequest: ({ orderId, ...data }) => ({ method: 'POST', url: `/orders/${orderId}/cancellation-fee`, data }),
    changeOrder: (order, { amount }) => (canKeepFee(order, amount) ? { ...order, cancellationFee: amount } : order),
  }),
};
