import { buildStatusChanges, isOrderOpen, listStatusSteps, pickFields } from '@hoistbook/domain';

import { defineOrderOperation } from './orderChildOperations';
import { updateVehicleHistory } from './vehicleEffects';

function changeStatus(order, { fromStatus, status, hasCarReturned }, { updatedAt }, editor) {
  if (order.status !== fromStatus) {
    return order;
  }
  const changedOrder = { ...order, ...buildStatusChanges(order, status, updatedAt, { hasCarReturned }) };
  if (isOrderOpen(order) !== isOrderOpen(changedOrder)) {
    updateVehicleHistory(editor, changedOrder);
  }
  return changedOrder;
}

export const statusOperations = {
  changeStatus: defineOrderOperation({
    buildRequest: ({ orderId, ...data }) => ({ method: 'POST', url: `/orders/${orderId}/status`, data }),
    changeOrder: changeStatus,
  }),
};

/**
 * Returns a write for each step from the order's status to `targetStatus`. The step that starts work gets
 * `requiresApproval`, and the last step `lastStepFields`.
 */
export function buildStatusWrites(order, targetStatus, { requiresApproval, ...lastStepFields } = {}) {
  return listStatusSteps(order, targetStatus).map((step) => ({
    type: 'changeStatus',
    payload: {
      orderId: order.id,
      ...step,
      ...(requiresApproval && step.status === 'in_progress' && { requiresApproval }),
      ...(step.status === targetStatus && lastStepFields),
    },
    // A step can end a hold.
    baseValues: pickFields(order, ['holdReason', 'holdUntil']),
  }));
}
