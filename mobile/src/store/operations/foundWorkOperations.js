import {
  buildClearedFoundWork,
  buildFoundWorkChanges,
  FOUND_WORK_EVENT_TYPE,
  getOrderWriteTime,
} from '@hoistbook/domain';

import { defineOrderOperation } from './orderChildOperations';

const getUrl = (orderId) => `/orders/${orderId}/ready-for-quote`;

function reportFoundWork(order, { noteId, mediaIds }, { updatedAt, userId }) {
  const changes = buildFoundWorkChanges(order, { noteId, mediaIds, userId, writtenAt: updatedAt });
  const event = {
    orderId: order.id,
    eventType: FOUND_WORK_EVENT_TYPE,
    eventPayload: { noteId, mediaIds },
    actorId: userId,
    createdAt: getOrderWriteTime(order, updatedAt),
  };
  return changes ? { ...order, ...changes, events: [...order.events, event] } : order;
}

export const foundWorkOperations = {
  reportFoundWork: defineOrderOperation({
    buildRequest: ({ orderId, ...data }) => ({ method: 'POST', url: getUrl(orderId), data }),
    changeOrder: reportFoundWork,
  }),
  clearFoundWork: defineOrderOperation({
    buildRequest: ({ orderId, ...data }) => ({ method: 'DELETE', url: getUrl(orderId), data }),
    changeOrder: (order, { seenReportCount }) => ({ ...order, ...buildClearedFoundWork(order, seenReportCount) }),
  }),
};
