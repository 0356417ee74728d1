import { randomUUID } from 'node:crypto';

import { canChangeAuthoredItem } from '@hoistbook/domain';

import * as noteModel from '../models/noteModel.js';
import { assertWriteIsNewest } from '../utils/assertions.js';
import { ForbiddenError } from '../utils/errors.js';
import { requireOrder, requireOrderChild, requireOrderForAttachment } from './orderAccess.js';
import { restampOrder } from './orderChanges.js';

async function requireEditableNote(context) {
  const { order, child: note } = await requireOrderChild(context, 'notes', context.params.id);
  if (!canChangeAuthoredItem(context, note.authorId)) {
    throw new ForbiddenError(`user ${context.userId} is not the author of note ${note.id}`);
  }
  assertWriteIsNewest(context.writtenAt, note, order);
  return note;
}

export async function listNotes(context) {
  const order = await requireOrder(context, context.query.orderId);
  return { items: order.notes, nextCursor: null };
}

export async function createNote(context) {
  const { db, companyId, userId, body, writtenAt } = context;
  const order = await requireOrderForAttachment(context, body.orderId);
  await noteModel.insertNote(db, { companyId, note: { id: randomUUID(), ...body, authorId: userId }, writtenAt });
  return restampOrder(context, order.id);
}

export async function updateNote(context) {
  const { db, companyId, body, writtenAt } = context;
  const note = await requireEditableNote(context);
  await noteModel.updateNote(db, { companyId, noteId: note.id, text: body.text, writtenAt });
  return restampOrder(context, note.orderId);
}

export async function deleteNote(context) {
  const note = await requireEditableNote(context);
  await noteModel.deleteNote(context.db, { companyId: context.companyId, noteId: note.id });
  return restampOrder(context, note.orderId);
}
