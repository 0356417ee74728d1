import { buildClearedFoundWork, buildFoundWorkChanges, FOUND_WORK_EVENT_TYPE } from '@hoistbook/domain';

import { requireOrder, requireOrderForAttachment } from './orderAccess.js';
import { recalculateOrder, recordEvent } from './orderChanges.js';

/** A queued report can arrive after the order was reassigned, and still flags it. A closed order is left unchanged. */
export async function reportFoundWork(context) {
  const { params, body, userId, writtenAt } = context;
  const { noteId, mediaIds } = body;
  const order = await requireOrderForAttachment(context, params.id);
  const changes = buildFoundWorkChanges(order, { noteId, mediaIds, userId, writtenAt });
  if (!changes) {
    return order.id;
  }
  await recordEvent(context, order.id, FOUND_WORK_EVENT_TYPE, { noteId, mediaIds });
  return recalculateOrder(context, order.id, changes);
}

export async function clearFoundWork(context) {
  const order = await requireOrder(context, context.params.id);
  const changes = buildClearedFoundWork(order, context.body.seenReportCount);
  if (!changes) {
    return order.id;
  }
  await recordEvent(context, order.id, 'found_work_cleared', {});
  return recalculateOrder(context, order.id, changes);
}
