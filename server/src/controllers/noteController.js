import { randomUUID } from 'node:crypto';

import { buildNewRecord, canChangeAuthoredItem, canViewOrder, getOrderWriteTime } from '@hoistbook/domain';

import * as noteModel from '../models/noteModel.js';
import * as orderModel from '../models/orderModel.js';
import { requireRecord } from '../utils/assertions.js';
import { ForbiddenError } from '../utils/errors.js';
import { editRecord, resolveItemDeletion } from './conflicts.js';
import { requireOrder, requireOrderForAttachment } from './orderAccess.js';
import { recalculateOrder } from './orderChanges.js';

/** An author can still change a note after the order was reassigned, so that a queued correction is not lost. */
async function requireEditableNote(context) {
  const { db, companyId, userId, params } = context;
  const order = await orderModel.findOrderByChild(db, { companyId, childTable: 'notes', childId: params.id });
  const note = requireRecord(order, 'note', params.id).notes.find(({ id }) => id === params.id);
  requireRecord(canViewOrder(context, order) || note.authorId === userId, 'note', params.id);
  if (!canChangeAuthoredItem(context, note.authorId)) {
    throw new ForbiddenError(`user ${userId} is not the author of note ${note.id}`);
  }
  return note;
}

export async function listNotes(context) {
  const order = await requireOrder(context, context.query.orderId);
  return { items: order.notes, nextCursor: null };
}

export async function createNote(context) {
  const { db, companyId, userId, body, writtenAt } = context;
  const order = await requireOrderForAttachment(context, body.orderId);
  const createdAt = getOrderWriteTime(order, writtenAt);
  const note = buildNewRecord('note', { id: randomUUID(), ...body, authorId: userId }, createdAt);
  await noteModel.insertNote(db, { ...note, companyId });
  return recalculateOrder(context, order.id);
}

export async function updateNote(context) {
  const { db, companyId } = context;
  const note = await requireEditableNote(context);
  return editRecord(context, { recordType: 'note', record: note, responseId: note.orderId }, async (changes) => {
    await noteModel.updateNote(db, { ...note, ...changes, companyId });
    return recalculateOrder(context, note.orderId);
  });
}

export async function deleteNote(context) {
  const note = await requireEditableNote(context);
  await resolveItemDeletion(context, { recordType: 'note', record: note, baseValues: context.body.baseValues });
  await noteModel.deleteNote(context.db, { companyId: context.companyId, noteId: note.id });
  return recalculateOrder(context, note.orderId);
}
