import { randomUUID } from 'node:crypto';

import { applyReminderChanges, buildNewRecord, DAY_MS, hasPermission, linkReminder } from '@hoistbook/domain';

import * as membershipModel from '../models/membershipModel.js';
import * as reminderModel from '../models/reminderModel.js';
import { requireRecord } from '../utils/assertions.js';
import { ValidationError } from '../utils/errors.js';
import { buildPage } from '../utils/pagination.js';
import { assertDeletionIsCurrent, editRecord } from './conflicts.js';
import { requireCustomer } from './customerController.js';
import { requireOrder } from './orderAccess.js';

const MAX_OWN_REMINDER_COUNT = 200;

/** Checks that the linked records exist. Returns the linked order, if there is one. */
async function requireLinkedRecords(context, { orderId, customerId }) {
  if (orderId) {
    const order = await requireOrder(context, orderId);
    if (customerId && customerId !== order.customerId) {
      throw new ValidationError({ customerId: 'This order belongs to another customer.' });
    }
    return order;
  }
  if (customerId) {
    await requireCustomer(context, customerId);
  }
  return undefined;
}

export async function findVisibleReminder({ db, companyId, role }, reminderId) {
  return hasPermission(role, 'manageReminders') ? reminderModel.findReminder(db, { companyId, reminderId }) : undefined;
}

export async function getReminder(context) {
  return requireRecord(await findVisibleReminder(context, context.params.id), 'reminder', context.params.id);
}

export async function listReminders({ db, companyId, query: { cursor, pageSize } }) {
  const reminders = await reminderModel.listReminders(db, { companyId, cursor, rowCount: pageSize + 1 });
  return buildPage(reminders, pageSize, ({ done, dueAt, id }) => [done, dueAt, id]);
}

/**
 * Lists the nearest pending reminders that the user created in any company, for a phone to schedule. Those of the past
 * day are included, because Android can still hold their notifications.
 */
export async function listOwnReminders({ db, userId }) {
  const memberships = await membershipModel.listUserMemberships(db, userId);
  const permittedMemberships = memberships.filter(({ role }) => hasPermission(role, 'manageReminders'));
  const items = await reminderModel.listPendingRemindersByCreator(db, {
    userId,
    companyIds: permittedMemberships.map(({ companyId }) => companyId),
    dueAfter: new Date(Date.now() - DAY_MS),
    rowCount: MAX_OWN_REMINDER_COUNT,
  });
  return { items, nextCursor: null };
}

export async function createReminder(context) {
  const { db, companyId, userId, body, writtenAt, syncVersion } = context;
  const order = await requireLinkedRecords(context, body);
  const reminder = buildNewRecord('reminder', { id: randomUUID(), ...body, createdBy: userId }, writtenAt);
  await reminderModel.insertReminder(db, { ...linkReminder(reminder, order), companyId, syncVersion });
  return reminder.id;
}

export async function updateReminder(context) {
  const { db, writtenAt, syncVersion } = context;
  const reminder = await getReminder(context);
  return editRecord(context, { recordType: 'reminder', record: reminder }, async (changes) => {
    const order = await requireLinkedRecords(context, { orderId: reminder.orderId, ...changes });
    const changedReminder = linkReminder(applyReminderChanges(reminder, changes, writtenAt), order);
    await reminderModel.updateReminder(db, { ...changedReminder, syncVersion });
  });
}

export async function deleteReminder(context) {
  const { db, companyId, params, syncVersion } = context;
  assertDeletionIsCurrent(context, { recordType: 'reminder', record: await getReminder(context) });
  await reminderModel.deleteReminders(db, { companyId, reminderId: params.id, syncVersion });
}
