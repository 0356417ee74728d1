import { isReadyForQuote } from '@hoistbook/domain';

import { ConflictError } from '../utils/errors.js';
import { requireOrder } from './orderAccess.js';
import { recordEvent, recalculateOrder } from './orderChanges.js';

/** A queued request can arrive after the order has left diagnosing. It then succeeds and changes nothing. */
export async function markReadyForQuote(context) {
  const order = await requireOrder(context, context.params.id);
  if (order.status === 'received') {
    throw new ConflictError('invalid_transition', `order ${order.id} has status received, expected diagnosing`);
  }
  if (order.status !== 'diagnosing' || isReadyForQuote(order)) {
    return order.id;
  }
  await recordEvent(context, order.id, 'ready_for_quote', {});
  return recalculateOrder(context, order.id);
}
