import { addOrderItem, changeOrderItem, defineOrderOperation } from './orderChildOperations';

export const paymentOperations = {
  createPayment: defineOrderOperation({
    kind: 'create',
    recordType: 'payment',
    buildRequest: (data) => ({ method: 'POST', url: '/payments', data }),
    changeOrder: (order, payload, { updatedAt }) =>
      addOrderItem(order, 'payments', { reference: null, ...payload, paidAt: updatedAt, voidedAt: null }, 'paidAt'),
  }),
  voidPayment: defineOrderOperation({
    buildRequest: ({ id }) => ({ method: 'POST', url: `/payments/${id}/void` }),
    changeOrder: (order, { id }, { updatedAt }) =>
      changeOrderItem(order, 'payments', id, (payment) => ({ ...payment, voidedAt: payment.voidedAt ?? updatedAt })),
  }),
};
