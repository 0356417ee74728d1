import {
  buildStatusChanges,
  canReopenOrder,
  findStatusBlocker,
  getLocalDate,
  getOrderWriteTime,
  isOrderOpen,
} from '@hoistbook/domain';

import * as membershipModel from '../models/membershipModel.js';
import { ConflictError, ForbiddenError } from '../utils/errors.js';
import { keepReplacedValues } from './conflicts.js';
import { findVisibleCustomer } from './customerController.js';
import { requireOrder } from './orderAccess.js';
import { recalculateOrder, recordEvent } from './orderChanges.js';
import { findVisibleVehicle } from './vehicleController.js';
import { updateVehicleHistory } from './vehicleEffects.js';

function assertStepIsAllowed({ company, role, body, writtenAt }, order) {
  const hasLeftStatusSince = order.events.some(
    ({ eventPayload, createdAt }) => eventPayload.fromStatus === body.status && createdAt > writtenAt,
  );
  if (order.status !== body.fromStatus || hasLeftStatusSince) {
    const message = `order ${order.id} moved to ${order.status} before the step from ${body.fromStatus} arrived`;
    throw new ConflictError('conflict', message, { record: order });
  }
  const today = getLocalDate(getOrderWriteTime(order, writtenAt), company.timeZone);
  const blocker = findStatusBlocker({ ...body, order, role, today });
  if (blocker) {
    const message = `role ${role} cannot move order ${order.id} from ${order.status} to ${body.status}: ${blocker}`;
    throw blocker === 'forbidden' ? new ForbiddenError(message) : new ConflictError(blocker, message);
  }
}

async function assertOrderCanReopen(context, order) {
  const customer = await findVisibleCustomer(context, order.customerId);
  const vehicle = await findVisibleVehicle(context, order.vehicleId);
  if (!canReopenOrder({ customer, vehicle })) {
    throw new ConflictError('parent_deleted', `the customer or vehicle of order ${order.id} is deleted`);
  }
}

/** A closed order keeps an assignee who has left the team, and loses that assignee when it reopens. */
async function findNextAssignee({ db, companyId }, order) {
  const userId = order.assignedTo;
  const keepsAssignee = isOrderOpen(order) || (await membershipModel.isActiveMember(db, { companyId, userId }));
  return keepsAssignee ? userId : null;
}

export async function changeStatus(context) {
  const { params, body, writtenAt } = context;
  const { fromStatus, status, overrideReason } = body;
  const order = await requireOrder(context, params.id);
  if (order.status === status) {
    return order.id;
  }
  assertStepIsAllowed(context, order);
  if (!isOrderOpen(order)) {
    await assertOrderCanReopen(context, order);
  }

  const changes = buildStatusChanges(order, status, writtenAt, body);
  await keepReplacedValues(context, {
    recordType: 'order',
    record: order,
    nextRecord: { ...order, ...changes },
    baseValues: body.baseValues,
    seenAt: writtenAt,
  });
  await recordEvent(context, order.id, 'status_changed', { fromStatus, status, overrideReason });
  const assignedTo = await findNextAssignee(context, order);
  const storedOrder = await recalculateOrder(context, order.id, { ...changes, assignedTo });
  if (isOrderOpen(order) !== isOrderOpen({ status })) {
    await updateVehicleHistory(context, order.vehicleId);
  }
  return storedOrder;
}
