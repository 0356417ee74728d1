import assert from 'node:assert/strict';
import { once } from 'node:events';
import { stat } from 'node:fs/promises';
import http from 'node:http';
import path from 'node:path';
import { test } from 'node:test';

import { readBody } from '../../dev/testing/apiClient.js';
import {
  addMedia,
  MEDIA_FIXTURES,
  putFile,
  requestSignedUrl,
  reserveUpload,
} from '../../dev/testing/mediaFactories.js';
import { createProOrder } from './support/mediaOrder.js';
import { setUpTestServer } from './support/testServer.js';
import { waitUntil } from './support/waitUntil.js';

const { services } = await setUpTestServer();
const { photo, thumbnail, video20s, silentMov3s, silentVideo61s, silentVideo62s } = MEDIA_FIXTURES;

async function createDownload(options) {
  const { client, order } = await createProOrder(services);
  const media = await addMedia(client, order, options);
  return { client, order, media, ...(await readBody(client.get(`/media/${media.id}`))) };
}

function download(url) {
  return requestSignedUrl('get', url).responseType('blob');
}

/** Sends the first 1,000 bytes of a video, and resolves to the open request once they are in a file. */
async function startPartialUpload({ directory, listFileNames }, uploadUrl) {
  const request = http.request(uploadUrl, { method: 'PUT', headers: { 'Content-Length': video20s.content.length } });
  request.on('error', () => {}).write(video20s.content.subarray(0, 1000));
  await waitUntil(async () => {
    const [fileName] = await listFileNames();
    return fileName && (await stat(path.join(directory, fileName))).size === 1000;
  });
  return request;
}

for (const [description, file, expectedDuration] of [
  ['an MP4 with audio', video20s, 20],
  ['an MP4 without audio, within the tolerance', silentVideo61s, 61],
  ['a MOV without audio', silentMov3s, 3],
]) {
  test(`the real duration replaces the declared one for ${description}`, async () => {
    const { media } = await createDownload({ file: { ...file, durationSec: 1 } });

    assert.equal(media.durationSec, expectedDuration);
  });
}

for (const [description, file, expectedErrors] of [
  [
    'a video that is longer than declared',
    { ...silentVideo62s, durationSec: 10 },
    { durationSec: 'A video can be at most 60 seconds long.' },
  ],
  [
    'a video without its index',
    { ...video20s, content: video20s.content.subarray(0, 2000) },
    { durationSec: 'This video is damaged and can’t be played.' },
  ],
  [
    'a video declared as a photo',
    { ...photo, content: video20s.content },
    { contentType: 'A photo must be a JPEG or PNG file.' },
  ],
  [
    'HTML declared as a photo',
    { ...photo, content: Buffer.from('<html></html>') },
    { contentType: 'A photo must be a JPEG or PNG file.' },
  ],
]) {
  test(`PUT returns 422 and stores nothing for ${description}`, async () => {
    const { client, order, listFileNames } = await createProOrder(services);
    const { uploadUrl } = await reserveUpload(client, order, file);

    const { status, body } = await putFile(uploadUrl, file.content);

    assert.deepEqual([status, body.fieldErrors], [422, expectedErrors]);
    assert.deepEqual(await listFileNames(), []);
  });
}

for (const [description, createBody, expectedStatus] of [
  ['a shorter body than declared', () => photo.content.subarray(0, -1), 422],
  ['a longer body than declared', () => Buffer.concat([photo.content, Buffer.alloc(1)]), 413],
  ['a longer body without Content-Length', () => new Blob([photo.content, 'x']).stream(), 413],
]) {
  test(`PUT returns ${expectedStatus} and stores nothing for ${description}`, async () => {
    const { client, order, listFileNames } = await createProOrder(services);
    const { uploadUrl } = await reserveUpload(client, order, photo);

    const response = await fetch(uploadUrl, { method: 'PUT', body: createBody(), duplex: 'half' });

    assert.equal(response.status, expectedStatus);
    assert.deepEqual(await listFileNames(), []);
  });
}

test('an interrupted upload leaves no file and cannot be confirmed', async () => {
  const shop = await createProOrder(services);
  const { media, uploadUrl } = await reserveUpload(shop.client, shop.order, video20s);
  const request = await startPartialUpload(shop, uploadUrl);

  request.destroy();

  await waitUntil(async () => (await shop.listFileNames()).length === 0);
  assert.equal((await shop.client.post(`/media/${media.id}/done`)).status, 409);
});

test('an upload in progress does not block the company’s other writes', async (context) => {
  const shop = await createProOrder(services);
  const { uploadUrl } = await reserveUpload(shop.client, shop.order, video20s);
  const request = await startPartialUpload(shop, uploadUrl);
  context.after(() => request.destroy());

  const response = await shop.client.post('/notes', { orderId: shop.order.id, text: 'Pads at 2 mm' });

  assert.equal(response.status, 201);
});

test('PUT cannot replace the file of an item that is done', async () => {
  const { client, order } = await createProOrder(services);
  const { media, uploadUrl } = await reserveUpload(client, order);
  await putFile(uploadUrl, photo.content);
  await client.post(`/media/${media.id}/done`);

  assert.equal((await putFile(uploadUrl, photo.content)).status, 409);
});

test('a thumbnail must be a JPEG', async () => {
  const { client, order } = await createProOrder(services);
  const { thumbnailUploadUrl } = await reserveUpload(client, order);

  assert.equal((await putFile(thumbnailUploadUrl, silentMov3s.content)).status, 422);
});

test('thumbnailUrl serves the uploaded thumbnail', async () => {
  const { thumbnailUrl } = await createDownload({ file: video20s, thumbnail });

  assert.deepEqual((await download(thumbnailUrl)).body, thumbnail.content);
});

test('an item without a thumbnail is done and has no thumbnailUrl', async () => {
  const { media, thumbnailUrl } = await createDownload();

  assert.deepEqual([media.uploadState, thumbnailUrl], ['done', null]);
});

test('the signed URL serves the uploaded bytes and forbids shared caching', async () => {
  const { url } = await createDownload();

  const { body, headers } = await download(url);

  assert.deepEqual(body, photo.content);
  assert.equal(headers['cache-control'], 'no-store');
});

test('a MOV that was declared as MP4 is served with its real type and extension', async () => {
  const { url } = await createDownload({ file: { ...silentMov3s, contentType: 'video/mp4' } });

  assert.equal(path.extname(new URL(url).pathname), '.mov');
  assert.equal((await download(url)).headers['content-type'], 'video/quicktime');
});

test('a Range request gets exactly its bytes', async () => {
  const { url } = await createDownload({ file: video20s });

  const { status, headers, body } = await download(url).set('Range', 'bytes=4-7');

  assert.deepEqual([status, body.toString()], [206, 'ftyp']);
  assert.equal(headers['content-range'], `bytes 4-7/${video20s.content.length}`);
});

test('a Range past the end of the file returns 416', async () => {
  const { url } = await createDownload({ file: video20s });

  assert.equal((await download(url).set('Range', 'bytes=9999999-')).status, 416);
});

test('a download returns 401 without a token', async () => {
  const { url } = await createDownload();

  assert.equal((await download(url.split('?')[0])).status, 401);
});

test('a token does not open another item', async () => {
  const { client, order, media, url } = await createDownload();
  const otherMedia = await addMedia(client, order);

  assert.equal((await download(url.replace(media.id, otherMedia.id))).status, 401);
});

test('a download token does not authorize an upload', async () => {
  const { url } = await createDownload();

  assert.equal((await putFile(url.replace('file.jpg', 'file'), photo.content)).status, 401);
});

test('a signed URL expires after an hour', async (context) => {
  const { url } = await createDownload();

  context.mock.timers.enable({ apis: ['Date'], now: Date.now() + 61 * 60 * 1000 });

  assert.equal((await download(url)).status, 401);
});

test('a signed URL stops working when its item is deleted', async () => {
  const { client, media, url } = await createDownload();

  await client.delete(`/media/${media.id}`);

  assert.equal((await download(url)).status, 404);
});

test('a second PUT to an upload URL ends the first and deletes its partial file', async () => {
  const shop = await createProOrder(services);
  const { uploadUrl } = await reserveUpload(shop.client, shop.order, video20s);
  const firstResponse = once(await startPartialUpload(shop, uploadUrl), 'response');

  await readBody(putFile(uploadUrl, video20s.content));

  assert.equal((await firstResponse)[0].statusCode, 409);
  assert.equal((await shop.listFileNames()).length, 1);
});

for (const [code, expectedState] of [
  ['ENOSPC', 'full'],
  ['EROFS', 'read_only'],
  ['EIO', 'unavailable'],
]) {
  test(`${code} while saving a file has status 503 and the state ${expectedState}`, async () => {
    const throwSystemError = () => Promise.reject(Object.assign(new Error(code), { code, syscall: 'write' }));

    const result = services.mediaStorage.saveFile('company/media/photo', Buffer.alloc(1), throwSystemError);

    await assert.rejects(result, { status: 503, details: { media: expectedState } });
  });
}
