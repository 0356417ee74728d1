import { randomUUID } from 'node:crypto';

import { canDeleteOrder } from '@hoistbook/domain';

import * as companyModel from '../models/companyModel.js';
import * as membershipModel from '../models/membershipModel.js';
import * as orderModel from '../models/orderModel.js';
import * as reminderModel from '../models/reminderModel.js';
import * as syncModel from '../models/syncModel.js';
import * as vehicleModel from '../models/vehicleModel.js';
import { assertWriteIsNewest } from '../utils/assertions.js';
import { ConflictError, ValidationError } from '../utils/errors.js';
import { requireCustomer } from './customerController.js';
import { requireOrder } from './orderAccess.js';
import { recordEvent } from './orderChanges.js';
import { assertMileageConfirmed, requireVehicle } from './vehicleController.js';

const INTAKE_FIELD_NAMES = ['complaint', 'intakeMileage', 'assignedTo', 'promisedAt'];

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
  const order = { id: randomUUID(), ...body, number };
  await orderModel.insertOrder(db, { companyId, order, writtenAt, syncVersion });
  await vehicleModel.copyIntakeMileage(db, { companyId, orderId: order.id, syncVersion });
  await recordEvent(context, order.id, 'order_created', {
    assignedTo: order.assignedTo,
    previousMileage: vehicle.mileage,
  });
  return order.id;
}

export async function updateOrder(context) {
  const { db, companyId, params, body, writtenAt, syncVersion } = context;
  const order = await requireOrder(context, params.id);
  assertWriteIsNewest(writtenAt, order);
  const changes = Object.fromEntries(
    Object.entries(body).filter(([name, value]) => INTAKE_FIELD_NAMES.includes(name) && value !== order[name]),
  );
  await assertAssigneeIsMember(context, changes.assignedTo);

  await orderModel.updateIntake(db, { companyId, order: { ...order, ...changes }, writtenAt, syncVersion });
  if ('intakeMileage' in changes) {
    const vehicle = await requireVehicle(context, order.vehicleId);
    assertMileageConfirmed({ ...body, vehicle, mileage: changes.intakeMileage });
    await vehicleModel.copyIntakeMileage(db, { companyId, orderId: order.id, syncVersion });
  }
  if (Object.keys(changes).length > 0) {
    await recordEvent(context, order.id, 'order_updated', changes);
  }
  return order.id;
}

/** Returns the time of the latest change to the order or one of its children. */
function getLastChangeTime({ updatedAt, events, notes, media }) {
  const childTimes = [...events, ...notes, ...media].map((child) => child.updatedAt ?? child.createdAt);
  return [updatedAt, ...childTimes].sort().at(-1);
}

export async function deleteOrder(context) {
  const { db, companyId, params, writtenAt, syncVersion } = context;
  const order = await requireOrder(context, params.id);
  assertWriteIsNewest(writtenAt, { updatedAt: getLastChangeTime(order) }, order);
  if (!canDeleteOrder(order)) {
    throw new ConflictError('has_documents', `order ${order.id} has a numbered document or a payment`);
  }
  await reminderModel.deleteReminders(db, { companyId, orderId: order.id, syncVersion });
  await orderModel.deleteOrder(db, { companyId, orderId: order.id });
  const { previousMileage } = order.events.find((event) => event.eventType === 'order_created').eventPayload;
  await vehicleModel.revertIntakeMileage(db, { companyId, order, previousMileage, syncVersion });
  await vehicleModel.refreshLastVisit(db, { companyId, vehicleId: order.vehicleId, syncVersion });
  await syncModel.insertTombstones(db, { companyId, recordType: 'order', recordIds: [order.id], syncVersion });
}
