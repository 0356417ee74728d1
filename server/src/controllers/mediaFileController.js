// The requests to signed URLs. They run outside any transaction, so a slow transfer holds no lock.

import { createMediaSchema, MEDIA_LIMITS } from '@hoistbook/domain';

import * as mediaModel from '../models/mediaModel.js';
import { parseInput } from '../utils/assertions.js';
import { ConflictError, NotFoundError, ValidationError } from '../utils/errors.js';
import { getThumbnailKey } from '../utils/mediaKeys.js';
import { readMediaMetadata } from '../utils/mediaMetadata.js';
import { streamRequestBody } from '../utils/streamRequestBody.js';
import { requireSignedMedia } from './mediaUrls.js';

const THUMBNAIL_TYPE = 'image/jpeg';

async function requireQueuedMedia(context) {
  const { companyId, media } = await requireSignedMedia(context, 'upload');
  if (media.uploadState === 'done') {
    throw new ConflictError('upload_done', `media ${media.id} is done, so its files cannot change`);
  }
  return { companyId, media };
}

function saveRequestBody({ request, services }, storageKey, { minBytes, maxBytes, verifyFile }) {
  return services.uploadTracker.runUpload(storageKey, (signal) =>
    services.mediaStorage.saveFile(storageKey, streamRequestBody(request, { minBytes, maxBytes, signal }), verifyFile),
  );
}

export async function receiveFile(context) {
  const { db } = context;
  const { companyId, media } = await requireQueuedMedia(context);
  const verifyFile = async (filePath) =>
    parseInput(createMediaSchema, { ...media, ...(await readMediaMetadata(filePath)) });
  const checks = { minBytes: media.sizeBytes, maxBytes: media.sizeBytes, verifyFile };
  const { contentType, durationSec } = await saveRequestBody(context, media.storageKey, checks);
  await mediaModel.markFileStored(db, { companyId, mediaId: media.id, contentType, durationSec });
  return { ...media, contentType, durationSec };
}

async function verifyThumbnail(filePath) {
  const { contentType } = await readMediaMetadata(filePath);
  if (contentType !== THUMBNAIL_TYPE) {
    throw new ValidationError({ contentType: 'A thumbnail must be a JPEG file.' });
  }
}

export async function receiveThumbnail(context) {
  const { db } = context;
  const { companyId, media } = await requireQueuedMedia(context);
  const checks = { minBytes: 1, maxBytes: MEDIA_LIMITS.thumbnailBytes, verifyFile: verifyThumbnail };
  await saveRequestBody(context, getThumbnailKey(media.storageKey), checks);
  await mediaModel.markThumbnailStored(db, { companyId, mediaId: media.id });
  return { ...media, hasThumbnail: true };
}

async function sendStoredFile({ response, services }, storageKey, contentType) {
  const options = {
    root: services.mediaStorage.rootDirectory,
    cacheControl: false,
    // The signature authorizes the read, whichever origin embeds the URL.
    headers: { 'Content-Type': contentType, 'Cross-Origin-Resource-Policy': 'cross-origin' },
  };
  const error = await new Promise((resolve) => response.sendFile(storageKey, options, resolve));
  // A player closes the connection whenever it seeks, which is no error of ours.
  if (error && !response.headersSent && error.code !== 'ECONNABORTED') {
    response.removeHeader('Content-Type');
    throw error.status === 404 ? new NotFoundError('file', storageKey) : error;
  }
}

export async function sendFile(context) {
  const { media } = await requireSignedMedia(context, 'download');
  await sendStoredFile(context, media.storageKey, media.contentType);
}

export async function sendThumbnail(context) {
  const { media } = await requireSignedMedia(context, 'download');
  await sendStoredFile(context, getThumbnailKey(media.storageKey), THUMBNAIL_TYPE);
}
