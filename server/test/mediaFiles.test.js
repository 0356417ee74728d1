import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { readdir, stat, utimes, writeFile } from 'node:fs/promises';
import http from 'node:http';
import path from 'node:path';
import { test } from 'node:test';
import { setTimeout } from 'node:timers/promises';

import { DAY_MS } from '@hoistbook/domain';

import { readBody } from '../../dev/testing/apiClient.js';
import { createOrder, createShop, getOrder } from '../../dev/testing/factories.js';
import {
  addMedia,
  MEDIA_FIXTURES,
  putFile,
  requestSignedUrl,
  reserveUpload,
} from '../../dev/testing/mediaFactories.js';
import { cleanUpMedia } from '../src/jobs/cleanUpMedia.js';
import { setUpTestServer } from './support/testServer.js';

const { services } = await setUpTestServer();
const { photo, thumbnail, video20s, silentMov3s, silentVideo61s, silentVideo62s } = MEDIA_FIXTURES;

async function createProOrder() {
  const { client, company } = await createShop({ plan: 'pro' });
  const directory = services.mediaStorage.getFilePath(`${company.id}/media`);
  const listFileNames = async () => (existsSync(directory) ? readdir(directory) : []);
  return { client, company, order: await createOrder(client), directory, listFileNames };
}

async function createDownload(options) {
  const { client, order } = await createProOrder();
  const media = await addMedia(client, order, options);
  return { client, order, media, ...(await readBody(client.get(`/media/${media.id}`))) };
}

function download(url) {
  return requestSignedUrl('get', url).responseType('blob');
}

async function waitUntil(isSatisfied) {
  const signal = AbortSignal.timeout(30_000);
  while (!(await isSatisfied())) {
    await setTimeout(10, undefined, { signal });
  }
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

function expireReservation(media) {
  return services.database.execute(`UPDATE media SET reserved_at = now() - interval '25 hours' WHERE id = $1`, [
    media.id,
  ]);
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
    const { client, order, listFileNames } = await createProOrder();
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
    const { client, order, listFileNames } = await createProOrder();
    const { uploadUrl } = await reserveUpload(client, order, photo);

    const response = await fetch(uploadUrl, { method: 'PUT', body: createBody(), duplex: 'half' });

    assert.equal(response.status, expectedStatus);
    assert.deepEqual(await listFileNames(), []);
  });
}

test('an interrupted upload leaves no file and cannot be confirmed', async () => {
  const shop = await createProOrder();
  const { media, uploadUrl } = await reserveUpload(shop.client, shop.order, video20s);
  const request = await startPartialUpload(shop, uploadUrl);

  request.destroy();

  await waitUntil(async () => (await shop.listFileNames()).length === 0);
  assert.equal((await shop.client.post(`/media/${media.id}/done`)).status, 409);
});

test('an upload in progress does not block the company’s other writes', async (context) => {
  const shop = await createProOrder();
  const { uploadUrl } = await reserveUpload(shop.client, shop.order, video20s);
  const request = await startPartialUpload(shop, uploadUrl);
  context.after(() => request.destroy());

  const response = await shop.client.post('/notes', { orderId: shop.order.id, text: 'Pads at 2 mm' });

  assert.equal(response.status, 201);
});

test('PUT cannot replace the file of an item that is done', async () => {
  const { client, order } = await createProOrder();
  const { media, uploadUrl } = await reserveUpload(client, order);
  await putFile(uploadUrl, photo.content);
  await client.post(`/media/${media.id}/done`);

  assert.equal((await putFile(uploadUrl, photo.content)).status, 409);
});

test('a thumbnail must be a JPEG', async () => {
  const { client, order } = await createProOrder();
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

test('the cleanup removes the files of a deleted item and keeps the others', async () => {
  const { client, order, listFileNames } = await createProOrder();
  const keptName = path.basename((await addMedia(client, order, { thumbnail })).storageKey);
  await client.delete(`/media/${(await addMedia(client, order, { thumbnail })).id}`);

  await cleanUpMedia(services);

  assert.deepEqual(await listFileNames(), [keptName, `${keptName}.thumbnail`]);
});

test('the cleanup removes the files of a deleted order', async () => {
  const { client, order, listFileNames } = await createProOrder();
  await addMedia(client, order);
  await readBody(client.delete(`/orders/${order.id}`));

  await cleanUpMedia(services);

  assert.deepEqual(await listFileNames(), []);
});

test('the cleanup removes an abandoned upload, and phones learn of it', async () => {
  const { client, order, listFileNames } = await createProOrder();
  const { media, uploadUrl } = await reserveUpload(client, order);
  await putFile(uploadUrl, photo.content);
  await expireReservation(media);
  const { cursor } = await readBody(client.get('/sync'));

  await cleanUpMedia(services);

  assert.deepEqual((await readBody(client.get('/sync').query({ cursor }))).orders[0].media, []);
  assert.deepEqual(await listFileNames(), []);
});

test('the cleanup keeps a recent reservation and an old item that is done', async () => {
  const { client, order } = await createProOrder();
  await expireReservation(await addMedia(client, order));
  await reserveUpload(client, order);

  await cleanUpMedia(services);

  assert.equal((await getOrder(client, order)).media.length, 2);
});

test('the cleanup removes a partial file only after a day', async () => {
  const { client, order, directory } = await createProOrder();
  await addMedia(client, order);
  const [oldPath, recentPath] = ['old.partial', 'recent.partial'].map((name) => path.join(directory, name));
  await Promise.all([writeFile(oldPath, 'x'), writeFile(recentPath, 'x')]);
  await utimes(oldPath, new Date(), new Date(Date.now() - 2 * DAY_MS));

  await cleanUpMedia(services);

  assert.deepEqual([existsSync(oldPath), existsSync(recentPath)], [false, true]);
});

test('the cleanup leaves logos alone', async () => {
  const { company } = await createProOrder();
  const logoKey = `${company.id}/logos/logo.jpg`;
  await services.mediaStorage.saveFile(logoKey, photo.content);

  await cleanUpMedia(services);

  assert.equal(existsSync(services.mediaStorage.getFilePath(logoKey)), true);
});
