import { readFileSync } from 'node:fs';
import path from 'node:path';

import supertest from 'supertest';

import { readBody } from './apiClient.js';
import fixtureDirectory from './mediaFixtures/directory.cjs';

function loadFixture(fileName, fields) {
  const filePath = path.join(fixtureDirectory, fileName);
  return { ...fields, filePath, content: readFileSync(filePath) };
}

const JPEG = { kind: 'photo', contentType: 'image/jpeg' };
const MP4 = { kind: 'video', contentType: 'video/mp4' };

export const MEDIA_FIXTURES = {
  photo: loadFixture('photo.jpg', JPEG),
  thumbnail: loadFixture('thumbnail.jpg', JPEG),
  video20s: loadFixture('video-20s.mp4', { ...MP4, durationSec: 20 }),
  silentMov3s: loadFixture('silent-3s.mov', { kind: 'video', contentType: 'video/quicktime', durationSec: 3 }),
  silentVideo61s: loadFixture('silent-61s.mp4', { ...MP4, durationSec: 61 }),
  silentVideo62s: loadFixture('silent-62s.mp4', { ...MP4, durationSec: 62 }),
};

/** Returns the body of `POST /orders/:id/media` for `file`, which has the shape of a fixture. */
export function buildMedia({ kind, contentType, content, durationSec } = MEDIA_FIXTURES.photo) {
  return { kind, contentType, sizeBytes: content.length, durationSec };
}

/** Returns a supertest request to a signed URL, without an Authorization header. */
export function requestSignedUrl(method, url) {
  const { origin, pathname, search } = new URL(url);
  return supertest(origin)[method](pathname + search);
}

export function putFile(uploadUrl, content) {
  return requestSignedUrl('put', uploadUrl).type('application/octet-stream').send(content);
}

/** Resolves to `{ order, media, storageKey, uploadUrl, thumbnailUploadUrl }`. */
export function reserveUpload(client, order, file) {
  return readBody(client.post(`/orders/${order.id}/media`, buildMedia(file)));
}

/** Uploads and confirms `file`, with an optional `thumbnail` fixture. Resolves to the media item. */
export async function addMedia(client, order, { file = MEDIA_FIXTURES.photo, thumbnail } = {}) {
  const { media, uploadUrl, thumbnailUploadUrl } = await reserveUpload(client, order, file);
  await readBody(putFile(uploadUrl, file.content));
  if (thumbnail) {
    await readBody(putFile(thumbnailUploadUrl, thumbnail.content));
  }
  const updatedOrder = await readBody(client.post(`/media/${media.id}/done`));
  return updatedOrder.media.find(({ id }) => id === media.id);
}

export function addPhotos(client, order, photoCount) {
  return Promise.all(Array.from({ length: photoCount }, () => addMedia(client, order)));
}
