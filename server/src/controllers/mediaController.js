import { randomUUID } from 'node:crypto';

import {
  canAttachToOrder,
  canChangeAuthoredItem,
  findMediaPlanLimit,
  getEffectivePlan,
  getOrderWriteTime,
  hasPermission,
  hasSnapshotPhoto,
  isPhotoInDocument,
  removeSnapshotPhoto,
} from '@hoistbook/domain';

import * as mediaModel from '../models/mediaModel.js';
import * as orderModel from '../models/orderModel.js';
import * as quoteModel from '../models/quoteModel.js';
import { requireRecord } from '../utils/assertions.js';
import { ConflictError, ForbiddenError, NotFoundError, PlanLimitError } from '../utils/errors.js';
import { createMediaKey } from '../utils/mediaKeys.js';
import { editRecord, resolveItemDeletion } from './conflicts.js';
import { signDownloadUrls, signUploadUrls } from './mediaUrls.js';
import { findVisibleOrder, requireOrder, requireOrderChild, requireOrderForAttachment } from './orderAccess.js';
import { recalculateOrder } from './orderChanges.js';

function assertWithinPlan(company, order, kind) {
  const plan = getEffectivePlan(company, Date.now());
  const mediaCount = order.media.length;
  const limit = findMediaPlanLimit({ plan, kind, mediaCount });
  if (limit) {
    throw new PlanLimitError(limit, `plan ${plan} allows no ${kind} on an order with ${mediaCount} media items`);
  }
}

function assertCanChangeMedia(context, media) {
  if (!canChangeAuthoredItem(context, media.createdBy)) {
    throw new ForbiddenError(`user ${context.userId} is not the author of media ${media.id}`);
  }
}

/** Reserves one of the order's slots. When the author repeats an `id`, the item keeps the slot that it has. */
export async function reserveUpload(context) {
  const { db, companyId, company, userId, params, body, writtenAt } = context;
  const order = await requireOrderForAttachment(context, params.id);
  if (order.media.some((media) => media.id === body.id && media.createdBy === userId)) {
    await mediaModel.renewReservation(db, { companyId, mediaId: body.id });
    return body.id;
  }
  assertWithinPlan(company, order, body.kind);
  const storageKey = createMediaKey(companyId);
  const media = { id: randomUUID(), ...body, orderId: order.id, storageKey, createdBy: userId };
  const createdAt = getOrderWriteTime(order, writtenAt);
  await mediaModel.insertMedia(db, { ...media, companyId, createdAt, updatedAt: createdAt });
  await recalculateOrder(context, order.id);
  return media.id;
}

/** `order` is null for a technician whose order was reassigned, who can still finish the upload. */
export async function findUploadTarget(context, mediaId) {
  const media = await mediaModel.findMedia(context.db, { companyId: context.companyId, mediaId });
  if (!media) {
    return undefined;
  }
  const order = (await findVisibleOrder(context, media.orderId)) ?? null;
  return { order, media, storageKey: media.storageKey, ...signUploadUrls(context, media) };
}

export async function confirmUpload(context) {
  const { db, companyId, params } = context;
  const media = requireRecord(await mediaModel.findMedia(db, { companyId, mediaId: params.id }), 'media', params.id);
  assertCanChangeMedia(context, media);
  if (!(await mediaModel.markUploadDone(db, { companyId, mediaId: media.id }))) {
    throw new ConflictError('upload_incomplete', `media ${media.id} has no stored file`);
  }
  return recalculateOrder(context, media.orderId);
}

export async function getDownloadUrls(context) {
  const { db, companyId, role, params } = context;
  const documentPhoto = await mediaModel.findDocumentPhoto(db, { companyId, mediaId: params.id });
  if (documentPhoto && hasPermission(role, 'manageDocuments')) {
    return signDownloadUrls(context, documentPhoto);
  }
  const { child: media } = await requireOrderChild(context, 'media', params.id);
  if (media.uploadState !== 'done') {
    throw new ConflictError('upload_incomplete', `media ${media.id} has uploadState ${media.uploadState}`);
  }
  return signDownloadUrls(context, media);
}

/** An author can still change an item after the order was reassigned. */
async function requireEditableMedia(context) {
  const { db, companyId, userId, params } = context;
  const media = await mediaModel.findMedia(db, { companyId, mediaId: params.id });
  if (!media) {
    throw new NotFoundError('media', params.id, { mayBeHidden: false });
  }
  if (media.createdBy !== userId) {
    await requireOrder(context, media.orderId);
  }
  assertCanChangeMedia(context, media);
  return media;
}

export async function updateMedia(context) {
  const { db, companyId } = context;
  const media = await requireEditableMedia(context);
  return editRecord(context, { recordType: 'media', record: media, responseId: media.orderId }, async (changes) => {
    await mediaModel.updateMedia(db, { ...changes, companyId, id: media.id });
    return recalculateOrder(context, media.orderId);
  });
}

/** A quote that is approved in person lists photos before their upload. This removes one whose file will never arrive. */
async function removeQueuedPhoto({ db, companyId }, order, mediaId) {
  for (const { id, snapshot } of order.quotes.filter((quote) => hasSnapshotPhoto(quote.snapshot, mediaId))) {
    await quoteModel.updateQuote(db, { companyId, id, snapshot: removeSnapshotPhoto(snapshot, mediaId) });
  }
}

/** For an item that has no slot yet, and so is known only to the quotes of the order `body.orderId`. */
async function deleteUnreservedMedia(context) {
  const { db, companyId, params, body } = context;
  const order = await orderModel.findOrder(db, { companyId, orderId: body.orderId });
  if (!order || !canAttachToOrder(context, order) || !isPhotoInDocument(order, params.id)) {
    throw new NotFoundError('media', params.id, { mayBeHidden: false });
  }
  await removeQueuedPhoto(context, order, params.id);
  return recalculateOrder(context, order.id);
}

async function hasMediaRow({ db, companyId }, mediaId) {
  const ids = { companyId, mediaId };
  return Boolean((await mediaModel.findMedia(db, ids)) ?? (await mediaModel.findDocumentPhoto(db, ids)));
}

/** The cleanup job removes the files, except an uploaded photo that a document prints. */
export async function deleteMedia(context) {
  const { db, companyId, params, body } = context;
  if (body.orderId && !(await hasMediaRow(context, params.id))) {
    return deleteUnreservedMedia(context);
  }
  const media = await requireEditableMedia(context);
  const { id: mediaId, orderId } = media;
  await resolveItemDeletion(context, { recordType: 'media', record: media, baseValues: body.baseValues });
  const order = await orderModel.findOrder(db, { companyId, orderId });
  if (media.uploadState !== 'done') {
    await removeQueuedPhoto(context, order, mediaId);
  } else if (isPhotoInDocument(order, mediaId)) {
    await mediaModel.insertDocumentPhoto(db, { companyId, mediaId });
  }
  await mediaModel.deleteMedia(db, { companyId, mediaId });
  return recalculateOrder(context, orderId);
}
