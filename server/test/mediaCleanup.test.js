import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { utimes, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';

import { DAY_MS } from '@hoistbook/domain';

import { readBody } from '../../dev/testing/apiClient.js';
import { getOrder } from '../../dev/testing/factories.js';
import { addMedia, MEDIA_FIXTURES, putFile, reserveUpload } from '../../dev/testing/mediaFactories.js';
import { cleanUpMedia } from '../src/jobs/cleanUpMedia.js';
import { cleanUpAfter } from './support/mediaCleanup.js';
import { createProOrder } from './support/mediaOrder.js';
import { setUpTestServer } from './support/testServer.js';

const { services } = await setUpTestServer();
const { photo, thumbnail } = MEDIA_FIXTURES;

function expireReservation(media) {
  return services.database.execute(`UPDATE media SET reserved_at = now() - interval '25 hours' WHERE id = $1`, [
    media.id,
  ]);
}

test('the cleanup removes the files of a deleted item and keeps the others', async () => {
  const { client, order, listFileNames } = await createProOrder(services);
  const keptName = path.basename((await addMedia(client, order, { thumbnail })).storageKey);
  await client.delete(`/media/${(await addMedia(client, order, { thumbnail })).id}`);

  await cleanUpAfter(services, '14 days');

  assert.deepEqual(await listFileNames(), [keptName, `${keptName}.thumbnail`]);
});

test('the cleanup removes the files of a deleted order', async () => {
  const { client, order, listFileNames } = await createProOrder(services);
  await addMedia(client, order);
  await readBody(client.delete(`/orders/${order.id}`));

  await cleanUpAfter(services, '14 days');

  assert.deepEqual(await listFileNames(), []);
});

test('the cleanup removes an abandoned upload, and phones learn of it', async () => {
  const { client, order, listFileNames } = await createProOrder(services);
  const { media, uploadUrl } = await reserveUpload(client, order);
  await putFile(uploadUrl, photo.content);
  await expireReservation(media);
  const { cursor } = await readBody(client.get('/sync'));

  await cleanUpAfter(services, '14 days');

  assert.deepEqual((await readBody(client.get('/sync').query({ cursor }))).orders[0].media, []);
  assert.deepEqual(await listFileNames(), []);
});

test('the cleanup keeps a recent reservation and an old item that is done', async () => {
  const { client, order } = await createProOrder(services);
  await expireReservation(await addMedia(client, order));
  await reserveUpload(client, order);

  await cleanUpMedia(services);

  assert.equal((await getOrder(client, order)).media.length, 2);
});

test('the cleanup removes a partial file only after a day', async () => {
  const { client, order, directory } = await createProOrder(services);
  await addMedia(client, order);
  const [oldPath, recentPath] = ['old.partial', 'recent.partial'].map((name) => path.join(directory, name));
  await Promise.all([writeFile(oldPath, 'x'), writeFile(recentPath, 'x')]);
  await utimes(oldPath, new Date(), new Date(Date.now() - 2 * DAY_MS));

  await cleanUpMedia(services);

  assert.deepEqual([existsSync(oldPath), existsSync(recentPath)], [false, true]);
});

test('the cleanup leaves logos alone', async () => {
  const { company } = await createProOrder(services);
  const logoKey = `${company.id}/logos/logo.jpg`;
  await services.mediaStorage.saveFile(logoKey, photo.content);

  await cleanUpAfter(services, '14 days');

  assert.equal(existsSync(services.mediaStorage.getFilePath(logoKey)), true);
});

test('the cleanup keeps the file of a deleted item for 14 days', async () => {
  const { client, order, listFileNames } = await createProOrder(services);
  await client.delete(`/media/${(await addMedia(client, order)).id}`);

  await cleanUpAfter(services, '335 hours');

  assert.equal((await listFileNames()).length, 1);
});

test('the cleanup keeps a marked file whose row is back, as after a mistaken restore', async () => {
  const { client, order, listFileNames } = await createProOrder(services);
  const { id, storageKey } = await addMedia(client, order);
  const setStorageKey = (key) =>
    services.database.execute('UPDATE media SET storage_key = $2 WHERE id = $1', [id, key]);
  await setStorageKey('other');
  await cleanUpAfter(services, '13 days');
  await setStorageKey(storageKey);

  await cleanUpAfter(services, '14 days');

  assert.equal((await listFileNames()).length, 1);
});

test('the cleanup logs each file that it removes', async (context) => {
  const { client, order } = await createProOrder(services);
  const { id, storageKey } = await addMedia(client, order);
  await client.delete(`/media/${id}`);
  const logger = { info: context.mock.fn() };

  await cleanUpAfter({ ...services, logger }, '14 days');

  const logCall = logger.info.mock.calls.find((call) => call.arguments[0].storageKey === storageKey);
  assert.equal(logCall.arguments[1], 'deleted unreferenced file');
});

for (const [elapsedTime, isKept] of [
  ['13 days', true],
  ['14 days', false],
]) {
  test(`after ${elapsedTime}, the directory of an unknown company is ${isKept ? 'kept' : 'removed'}`, async () => {
    const companyId = randomUUID();
    await services.mediaStorage.saveFile(`${companyId}/logos/logo.jpg`, photo.content);

    await cleanUpAfter(services, elapsedTime);

    assert.equal(existsSync(services.mediaStorage.getFilePath(companyId)), isKept);
  });
}
