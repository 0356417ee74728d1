import { randomUUID } from 'node:crypto';

import { buildNewOrder, canDeleteOrder, listChangedFieldNames, listOrderChildren, pickFields } from '@hoistbook/domain';

import * as companyModel from '../models/companyModel.js';
import * as membershipModel from '../models/membershipModel.js';
import * as orderModel from '../models/orderModel.js';
import * as reminderModel from '../models/reminderModel.js';
import * as syncModel from '../models/syncModel.js';
import { ConflictError, ValidationError } from '../utils/errors.js';
import { assertDeletionIsCurrent, editRecord } from './conflicts.js';
import { requireCustomer } from './customerController.js';
import { requireOrder } from './orderAccess.js';
import { recordEvent } from './orderChanges.js';
import { assertMileageConfirmed, findVisibleVehicle, requireVehicle } from './vehicleController.js';
import { updateVehicleHistory, updateVehicleMileage } from './vehicleEffects.js';

async function assertAssigneeIsMember({ db, companyId }, assignedTo) {
  if (assignedTo && !(await membershipModel.isActiveMember(db, { companyId, userId: assignedTo }))) {
    throw new ValidationError({ assignedTo: 'This person is not on the team.' });
  }
}

export function getOrder(context) {
  return requireOrder(context, context.params.id);
}

export async function createOrder(context) {
  const { db, companyId, body, writtenAt, syncVersion } = context;
  const vehicle = await requireVehicle(context, body.vehicleId);
  if (vehicle.customerId !== body.customerId) {
    await requireCustomer(context, body.customerId);
    throw new ValidationError({ customerId: 'This vehicle belongs to another customer.' });
  }
  assertMileageConfirmed({ ...body, vehicle, mileage: body.intakeMileage });
  await assertAssigneeIsMember(context, body.assignedTo);

  const number = await companyModel.takeNextNumber(db, { companyId, counter: 'order' });
  const order = buildNewOrder({ id: randomUUID(), ...body, number }, writtenAt);
  await orderModel.insertOrder(db, { ...order, companyId, syncVersion });
  if (order.intakeMileage !== null) {
    await updateVehicleMileage(context, { vehicle, order, intakeMileage: order.intakeMileage });
  }
  await recordEvent(context, order.id, 'order_created', {
    assignedTo: order.assignedTo,
    previousMileage: vehicle.mileage,
  });
  return order.id;
}

export async function updateOrder(context) {
  const { db, params, body, syncVersion } = context;
  const order = await requireOrder(context, params.id);
  return editRecord(context, { recordType: 'order', record: order }, async (changes) => {
    const newValues = pickFields(changes, listChangedFieldNames('order', order, changes));
    await assertAssigneeIsMember(context, newValues.assignedTo);
    if ('intakeMileage' in newValues) {
      const vehicle = await requireVehicle(context, order.vehicleId);
      assertMileageConfirmed({ ...body, vehicle, mileage: newValues.intakeMileage });
      await updateVehicleMileage(context, { vehicle, order, intakeMileage: newValues.intakeMileage });
    }
    await orderModel.updateOrder(db, { ...order, ...changes, syncVersion });
    if (Object.keys(newValues).length > 0) {
      await recordEvent(context, order.id, 'order_updated', newValues);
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
  await orderModel.deleteOrder(db, { companyId, orderId: order.id });
  const vehicle = await findVisibleVehicle(context, order.vehicleId);
  if (vehicle) {
    await updateVehicleMileage(context, { vehicle, order, intakeMileage: null });
    await updateVehicleHistory(context, vehicle.id);
  }
  await syncModel.insertTombstones(db, { companyId, recordType: 'order', recordIds: [order.id], syncVersion });
}
