import { calculateOrderAmounts } from '@hoistbook/domain';

import { getRecord } from '../../store/recordTable';

/**
 * Defines a write that changes an existing order. Its payload has `orderId`.
 * `applyToOrder(order, payload, write)` changes an Immer draft of the order; its amounts are then recalculated.
 */
export function defineOrderOperation({ applyToOrder, ...operation }) {
  return {
    tableName: 'orders',
    getRecordId: ({ orderId }) => orderId,
    apply(tables, payload, write) {
      const order = getRecord(tables.orders, payload.orderId);
      if (order) {
        applyToOrder(order, payload, write);
        const amounts = calculateOrderAmounts(order);
        // Staff get no payments, and so no balance.
        Object.assign(order, amounts, { isPending: true, balanceDue: order.balanceDue && amounts.balanceDue });
      }
    },
    ...operation,
  };
}

/** Defines the operations of the items of `order[arrayName]`. A payload has `orderId`, the item's `id` and its fields. */
export function defineOrderChildOperations({ arrayName, getUrl, getDefaults }) {
  const findItem = (order, id) => order?.[arrayName].find((item) => item.id === id);
  const findEditedRecord = (tables, { orderId, id }) => findItem(getRecord(tables.orders, orderId), id);

  return {
    create: defineOrderOperation({
      buildRequest: (data) => ({ method: 'POST', url: getUrl(data.orderId), data }),
      applyToOrder(order, payload, write) {
        if (!findItem(order, payload.id)) {
          const { updatedAt } = write;
          const { createdAt = updatedAt } = payload;
          const index = order[arrayName].findLastIndex((item) => item.createdAt <= createdAt) + 1;
          order[arrayName].splice(index, 0, {
            ...getDefaults(write),
            ...payload,
            createdAt,
            updatedAt,
            isPending: true,
          });
        }
      },
    }),
    update: defineOrderOperation({
      findEditedRecord,
      buildRequest: ({ orderId, id, ...data }) => ({ method: 'PATCH', url: `${getUrl(orderId)}/${id}`, data }),
      applyToOrder(order, payload, { updatedAt }) {
        const item = findItem(order, payload.id);
        if (item) {
          Object.assign(item, payload, { updatedAt, isPending: true });
        }
      },
    }),
    delete: defineOrderOperation({
      findEditedRecord,
      buildRequest: ({ orderId, id }) => ({ method: 'DELETE', url: `${getUrl(orderId)}/${id}` }),
      applyToOrder(order, { id }) {
        order[arrayName] = order[arrayName].filter((item) => item.id !== id);
      },
    }),
  };
}
