import {
  buildMovedPayments,
  buildNewCredit,
  buildNewPayment,
  canKeepFee,
  canMoveOverpayment,
  findRefundCredit,
  getOrderWriteTime,
} from '@hoistbook/domain';

import {
  addOrderItem,
  changeOrderItem,
  changePendingOrder,
  defineOrderOperation,
  findOrderItem,
} from './orderChildOperations';

function voidOrderItem(order, arrayName, id, { updatedAt }) {
  return changeOrderItem(order, arrayName, id, (item) => ({
    ...item,
    voidedAt: item.voidedAt ?? getOrderWriteTime(order, updatedAt),
  }));
}

/** Voiding a refund also voids its credit. */
function voidPayment(order, id, write) {
  const changedOrder = voidOrderItem(order, 'payments', id, write);
  const refundCredit = findRefundCredit(order, { id });
  return refundCredit ? voidOrderItem(changedOrder, 'credits', refundCredit.id, write) : changedOrder;
}

/** Voiding a moved overpayment also voids its counterpart. */
function applyPaymentVoid(editor, payload, write) {
  const payment = findOrderItem(editor.getRecord('orders', payload.orderId), 'payments', payload.id);
  for (const { orderId, id } of [payment, payment?.counterpart].filter(Boolean)) {
    changePendingOrder(editor, orderId, (order) => voidPayment(order, id, write));
  }
}

function applyOverpaymentMove(editor, payload, { updatedAt }) {
  const sourceOrder = editor.getRecord('orders', payload.sourceOrderId);
  const targetOrder = editor.getRecord('orders', payload.orderId);
  if (sourceOrder && targetOrder && canMoveOverpayment(sourceOrder, targetOrder, payload.amount)) {
    for (const payment of Object.values(buildMovedPayments(sourceOrder, targetOrder, payload, updatedAt))) {
      changePendingOrder(editor, payment.orderId, (order) => addOrderItem(order, 'payments', payment, 'paidAt'));
    }
  }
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
    applyWrite: applyPaymentVoid,
  }),
  moveOverpayment: defineOrderOperation({
    buildRequest: (data) => ({ method: 'POST', url: '/overpayment-moves', data }),
    applyWrite: applyOverpaymentMove,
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
