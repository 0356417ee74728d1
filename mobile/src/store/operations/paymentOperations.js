import { buildNewCredit, buildNewPayment, canKeepFee, getOrderWriteTime } from '@hoistbook/domain';

import { addOrderItem, changeOrderItem, defineOrderOperation } from './orderChildOperations';

function defineVoidOperation(arrayName) {
  return defineOrderOperation({
    buildRequest: ({ id }) => ({ method: 'POST', url: `/${arrayName}/${id}/void` }),
    changeOrder: (order, { id }, { updatedAt }) =>
      changeOrderItem(order, arrayName, id, (item) => ({
        ...item,
        voidedAt: item.voidedAt ?? getOrderWriteTime(order, updatedAt),
      })),
  });
}

export const paymentOperations = {
  createPayment: defineOrderOperation({
    kind: 'create',
    recordType: 'payment',
    buildRequest: (data) => ({ method: 'POST', url: '/payments', data }),
    changeOrder: (order, payload, { updatedAt }) =>
      addOrderItem(order, 'payments', buildNewPayment(order, payload, updatedAt), 'paidAt'),
  }),
  voidPayment: defineVoidOperation('payments'),
  createCredit: defineOrderOperation({
    kind: 'create',
    recordType: 'credit',
    buildRequest: (data) => ({ method: 'POST', url: '/credits', data }),
    changeOrder: (order, payload, { updatedAt }) =>
      addOrderItem(order, 'credits', buildNewCredit(order, payload, updatedAt), 'issuedAt'),
  }),
  voidCredit: defineVoidOperation('credits'),
  setCancellationFee: defineOrderOperation({
    buildRequest: ({ orderId, ...data }) => ({ method: 'POST', url: `/orders/${orderId}/cancellation-fee`, data }),
    changeOrder: (order, { amount }) => (canKeepFee(order, amount) ? { ...order, cancellationFee: amount } : order),
  }),
};
