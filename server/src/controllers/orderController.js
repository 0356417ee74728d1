import { randomUUID } from 'node:crypto';

import {
  buildMileageEventPayload,
  buildNewOrder,
  canBookOrder,
  canChangeOrderCustomer,
  canDeleteOrder,
  canEditOrderFields,
  canHoldOrder,
  EMPTY_ORDER_CHILDREN,
  getOrderMileage,
  listChangedFieldNames,
  listOrderChildren,
  ORDER_SUMMARY_FIELDS,
  pickEditableFields,
  pickFields,
} from '@hoistbook/domain';

import * as companyModel from '../models/companyModel.js';
import * as lineSuggestionModel from '../models/lineSuggestionModel.js';
import * as membershipModel from '../models/membershipModel.js';
import * as orderModel from '../models/orderModel.js';
import * as reminderModel from '../models/reminderModel.js';
import * as syncModel from '../models/syncModel.js';
import { ConflictError, ForbiddenError, ValidationError } from '../utils/errors.js';
import { assertDeletionIsCurrent, editRecord } from './conflicts.js';
import { requireCustomer } from './customerController.js';
import { requireOrder } from './orderAccess.js';
import { recalculateOrder, recordEvent } from './orderChanges.js';
import { assertMileageConfirmed, findVisibleVehicle, requireVehicle } from './vehicleController.js';
import { updateVehicleHistory, updateVehicleMileage } from './vehicleEffects.js';

async function assertAssigneeIsMember({ db, companyId }, assignedTo) {
  if (assignedTo && !(await membershipModel.isActiveMember(db, { companyId, userId: assignedTo }))) {
    throw new ValidationError({ assignedTo: 'This person is not on the team.' });
  }
}

async function requireOwnedVehicle(context, { vehicleId, customerId }) {
  const [vehicle, customer] = await Promise.all([
    requireVehicle(context, vehicleId),
    requireCustomer(context, customerId),
  ]);
  if (vehicle.customerId !== customerId) {
    throw new ValidationError({ customerId: 'This vehicle belongs to another customer.' });
  }
  return { vehicle, customer };
}

function assertRoleCanEdit({ role, userId, body }, order) {
  const fieldNames = Object.keys(pickEditableFields('order', body));
  if (!canEditOrderFields({ role, userId }, order, fieldNames)) {
    throw new ForbiddenError(`role ${role} cannot edit ${fieldNames} of order ${order.id}`);
  }
}

async function moveOrderToCustomer(context, order, customerId) {
  const { db, companyId, syncVersion } = context;
  if (!canChangeOrderCustomer(order)) {
    throw new ConflictError('order_locked', `order ${order.id} is closed or has a receipt, so customerId is fixed`);
  }
  await requireOwnedVehicle(context, { vehicleId: order.vehicleId, customerId });
  await reminderModel.moveOrderReminders(db, { companyId, orderId: order.id, customerId, syncVersion });
}

/** Gives the vehicle the mileage of `changedOrder`. Resolves to the fields to add to the edit's event. */
async function saveOrderMileage(context, order, changedOrder) {
  const mileage = getOrderMileage(changedOrder);
  const vehicle = mileage !== getOrderMileage(order) && (await findVisibleVehicle(context, order.vehicleId));
  if (!vehicle) {
    return {};
  }
  assertMileageConfirmed({ ...context.body, vehicle, mileage });
  await updateVehicleMileage(context, { vehicle, order, changedOrder });
  return buildMileageEventPayload(vehicle, order);
}

export function getOrder(context) {
  return requireOrder(context, context.params.id);
}

export async function createOrder(context) {
  const { db, companyId, body, writtenAt, syncVersion } = context;
  const [{ vehicle, customer }, number] = await Promise.all([
    requireOwnedVehicle(context, body),
    companyModel.takeNextNumber(db, { companyId, counter: 'order' }),
  ]);
  assertMileageConfirmed({ ...body, vehicle, mileage: body.intakeMileage });
  await assertAssigneeIsMember(context, body.assignedTo);

  const order = buildNewOrder({ id: randomUUID(), ...body, number }, writtenAt);
  const [, storedFields, event] = await Promise.all([
    getOrderMileage(order) !== null && updateVehicleMileage(context, { vehicle, changedOrder: order }),
    orderModel.insertOrder(db, { ...order, companyId, syncVersion }),
    // The event refers to the order, and so must follow it.
    recordEvent(context, order.id, 'order_created', { assignedTo: order.assignedTo, previousMileage: vehicle.mileage }),
  ]);
  return {
    ...storedFields,
    ...EMPTY_ORDER_CHILDREN,
    customer: pickFields(customer, ORDER_SUMMARY_FIELDS.customer),
    vehicle: pickFields(vehicle, ORDER_SUMMARY_FIELDS.vehicle),
    events: [event],
  };
}

export async function updateOrder(context) {
  const order = await requireOrder(context, context.params.id);
  assertRoleCanEdit(context, order);
  return editRecord(context, { recordType: 'order', record: order }, async (changes) => {
    const newValues = pickFields(changes, listChangedFieldNames('order', order, changes));
    if (newValues.arrivedAt === null && !canBookOrder(order)) {
      throw new ValidationError({ arrivedAt: 'Work on this order has started, so the vehicle has arrived.' });
    }
    if (newValues.holdReason && !canHoldOrder(order)) {
      throw new ConflictError('conflict', `order ${order.id} cannot be on hold in status ${order.status}`, {
        record: order,
      });
    }
    await assertAssigneeIsMember(context, newValues.assignedTo);
    if (newValues.customerId) {
      await moveOrderToCustomer(context, order, newValues.customerId);
    }
    const mileagePayload = await saveOrderMileage(context, order, { ...order, ...changes });
    await recalculateOrder(context, order.id, changes);
    if (Object.keys(newValues).length > 0) {
      await recordEvent(context, order.id, 'order_updated', { ...newValues, ...mileagePayload });
    }
  });
}

export async function deleteOrder(context) {
  const { db, companyId, params, syncVersion } = context;
  const order = await requireOrder(context, params.id);
  if (!canDeleteOrder(order)) {
    throw new ConflictError('has_documents', `order ${order.id} has a numbered document or a payment`);
  }
  const reminders = await reminderModel.listLinkedReminders(db, { companyId, orderId: order.id });
  assertDeletionIsCurrent(context, {
    recordType: 'order',
    record: order,
    children: listOrderChildren(order, reminders),
  });

  await reminderModel.deleteReminders(db, { companyId, orderId: order.id, syncVersion });
  await lineSuggestionModel.countLineUses(db, { companyId, removedLines: order.lines, syncVersion });
  await orderModel.deleteOrder(db, { companyId, orderId: order.id });
  const vehicle = await findVisibleVehicle(context, order.vehicleId);
  if (vehicle) {
    await updateVehicleMileage(context, { vehicle, order });
    await updateVehicleHistory(context, vehicle.id);
  }
  await syncModel.insertTombstones(db, { companyId, recordType: 'order', recordIds: [order.id], syncVersion });
}
