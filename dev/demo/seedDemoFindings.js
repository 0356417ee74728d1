import { randomUUID } from 'node:crypto';

import { reportFoundWork } from '@hoistbook/server/src/controllers/foundWorkController.js';
import { confirmUpload, reserveUpload } from '@hoistbook/server/src/controllers/mediaController.js';
import { createNote } from '@hoistbook/server/src/controllers/noteController.js';
import { findMedia, markFileStored } from '@hoistbook/server/src/models/mediaModel.js';

import { readDemoImage } from './demoImages.js';

/** Does the work of the three upload requests, because the seed runs before the server listens. */
async function uploadPhoto(context) {
  const { db, services, companyId } = context;
  const { fileName, caption } = context.body;
  const content = await readDemoImage(fileName);
  const contentType = 'image/jpeg';
  const body = { kind: 'photo', contentType, sizeBytes: content.length, caption, isCustomerVisible: true };
  const mediaId = await reserveUpload({ ...context, body });
  const { storageKey } = await findMedia(db, { companyId, mediaId });
  await services.mediaStorage.saveFile(storageKey, content);
  await markFileStored(db, { companyId, mediaId, contentType, durationSec: null });
  await confirmUpload({ ...context, params: { id: mediaId } });
  return mediaId;
}

/** Adds the technician's `note` and `photos`, shown to the customer. Resolves to `{ noteId, mediaIds }`. */
export async function seedFindings({ orderId, technician, writeAs }, { note, photos = [] }) {
  const noteId = randomUUID();
  await writeAs(technician, createNote, null, { id: noteId, orderId, text: note, isCustomerVisible: true });
  const mediaIds = [];
  for (const photo of photos) {
    mediaIds.push(await writeAs(technician, uploadPhoto, orderId, photo));
  }
  return { noteId, mediaIds };
}

export async function seedFoundWork(context, foundWork) {
  const { orderId, technician, writeAs } = context;
  await writeAs(technician, reportFoundWork, orderId, await seedFindings(context, foundWork));
}
