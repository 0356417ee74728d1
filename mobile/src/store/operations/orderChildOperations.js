import { buildNewRecord, deriveOrderFields, getOrderWriteTime, pickEditableFields } from '@hoistbook/domain';

import { getRecord } from '../recordTable';

/** Replaces a cached order with `changeOrder(order)`, and recalculates its amounts. */
export function changePendingOrder(editor, orderId, changeOrder) {
  const order = editor.getRecord('orders', orderId);
  if (order) {
    const changedOrder = deriveOrderFields(changeOrder(order));
    // Staff get no payments, and so no balance.
    const balanceDue = order.balanceDue && changedOrder.balanceDue;
    editor.putRecord('orders', { ...changedOrder, balanceDue, isPending: true });
  }
}

/**
 * Defines a write that changes an existing order. Its payload has `orderId`. `changeOrder(order, payload, write, editor)`
 * returns the changed order, whose amounts are then recalculated.
 */
export function defineOrderOperation({ changeOrder, ...operation }) {
  return {
    kind: 'action',
    tableName: 'orders',
    getRecordId: ({ orderId }) => orderId,
    applyWrite: (editor, payload, write) =>
      changePendingOrder(editor, payload.orderId, (order) => changeOrder(order, payload, write, editor)),
    ...operation,
  };
}

export function findOrderItem(order, arrayName, id) {
  return order?.[arrayName].find((item) => item.id === id);
}

/** Returns `order` with the new `item` in `order[arrayName]`, which is sorted by `timeName`. */
export function addOrderItem(order, arrayName, item, timeName = 'createdAt') {
  if (findOrderItem(order, arrayName, item.id)) {
    return order;
  }
  const items = [...order[arrayName]];
  items.splice(items.findLastIndex((other) => other[timeName] <= item[timeName]) + 1, 0, { ...item, isPending: true });
  return { ...order, [arrayName]: items };
}

/** Returns `order` in which `changeItem(item)` replaces the item `id` of `order[arrayName]`. */
export function changeOrderItem(order, arrayName, id, changeItem) {
  const items = order[arrayName].map((item) => (item.id === id ? { ...changeItem(item), isPending: true } : item));
  return { ...order, [arrayName]: items };
}

/**
 * Defines the operations of the items of `order[arrayName]`. A payload has `orderId`, the item's `id` and its fields.
 * The optional `applyChanges(item, changes, write)` returns the item after an edit.
 */
export function defineOrderChildOperations({
  recordType,
  arrayName,
  getUrl,
  applyChanges = (item, changes) => ({ ...item, ...changes }),
}) {
  const findEditedRecord = (tables, { orderId, id }) => findOrderItem(getRecord(tables.orders, orderId), arrayName, id);

  return {
    create: defineOrderOperation({
      kind: 'create',
      recordType,
      buildRequest: (data) => ({ method: 'POST', url: getUrl(data.orderId), data }),
      changeOrder(order, payload, { updatedAt, userId }) {
        const item = buildNewRecord(recordType, { ...payload, authorId: userId }, getOrderWriteTime(order, updatedAt));
        return addOrderItem(order, arrayName, item);
      },
    }),
    update: defineOrderOperation({
      kind: 'update',
      recordType,
      findEditedRecord,
      buildRequest: ({ orderId, id, ...data }) => ({ method: 'PATCH', url: `${getUrl(orderId)}/${id}`, data }),
      changeOrder(order, payload, write) {
        const changes = { ...pickEditableFields(recordType, payload), updatedAt: write.updatedAt };
        return changeOrderItem(order, arrayName, payload.id, (item) => applyChanges(item, changes, write));
      },
    }),
    delete: defineOrderOperation({
      kind: 'delete',
      recordType,
      findEditedRecord,
      buildRequest: ({ orderId, id }) => ({ method: 'DELETE', url: `${getUrl(orderId)}/${id}` }),
      changeOrder: (order, { id }) => ({ ...order, [arrayName]: order[arrayName].filter((item) => item.id !== id) }),
    }),
  };
}
