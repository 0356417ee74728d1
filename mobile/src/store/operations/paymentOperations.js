import { defineOrderChildOperations, defineOrderOperation } from './orderChildOperations';

const operations = defineOrderChildOperations({
  arrayName: 'payments',
  getUrl: () => '/payments',
  getDefaults: ({ updatedAt }) => ({ paidAt: updatedAt, voidedAt: null }),
});

export const paymentOperations = {
  createPayment: operations.create,
  voidPayment: defineOrderOperation({
    buildRequest: ({ id }) => ({ method: 'POST', url: `/payments/${id}/void` }),
    applyToOrder(order, { id }, { updatedAt }) {
      const payment = order.payments.find((candidate) => candidate.id === id);
      if (payment && !payment.voidedAt) {
        Object.assign(payment, { voidedAt: updatedAt, isPending: true });
      }
    },
  }),
};
