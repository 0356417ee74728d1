// Some queued values follow from another entry: a line's tax from its order's customer, and a credit from its refund.

import { buildRepeatedLine, calculateRefundCredit, deriveOrderFields, negateAmount } from '@hoistbook/domain';

import { isCreate } from '../store/entryLinks';
import { selectCustomer, selectOrder } from '../store/recordSelectors';
import { selectCompany } from '../store/sessionSelectors';

export function changePayload(entry, changes) {
  return { ...entry, payload: { ...entry.payload, ...changes } };
}

function indexCreatePayloads(entries) {
  return new Map(entries.filter(isCreate).map(({ payload }) => [payload.id, payload]));
}

function recalculateLineTax(state, entry, order) {
  const pricing = { company: selectCompany(state), customer: selectCustomer(state, order.customerId) };
  const { taxRate, hasOwnTaxRate } = buildRepeatedLine(pricing, entry.payload);
  return changePayload(entry, { taxRate, hasOwnTaxRate });
}

/** Returns null when `refund` no longer lowers the price. */
function recalculateRefundCredit(state, entry, refund) {
  const order = selectOrder(state, refund.orderId);
  if (!order) {
    return null;
  }
  const credits = order.credits.filter((credit) => credit.id !== entry.payload.id);
  const amount = calculateRefundCredit(deriveOrderFields({ ...order, credits }), negateAmount(refund.amount));
  return amount && changePayload(entry, { orderId: order.id, amount });
}

/** `entries` are about to replace the outbox of `state`. Returns them with the values that follow from their changes. */
export function recalculateEntries(state, entries) {
  const previousPayloads = indexCreatePayloads(state.outbox);
  const payloads = indexCreatePayloads(entries);
  const isChanged = (id, fieldName) => payloads.get(id)?.[fieldName] !== previousPayloads.get(id)?.[fieldName];

  function recalculateEntry(entry) {
    const { id, orderId, refundId } = entry.payload;
    if (entry.type === 'createLine' && (isChanged(id, 'orderId') || isChanged(orderId, 'customerId'))) {
      return recalculateLineTax(state, entry, payloads.get(orderId) ?? selectOrder(state, orderId));
    }
    if (entry.type === 'createCredit' && (isChanged(refundId, 'amount') || isChanged(refundId, 'orderId'))) {
      return recalculateRefundCredit(state, entry, payloads.get(refundId));
    }
    return entry;
  }

  return entries.map(recalculateEntry).filter(Boolean);
}
