import { waitFor } from '@testing-library/react-native';
import { randomUUID } from 'expo-crypto';

import { readBody } from '../../../dev/testing/apiClient';
import { createVehicle, getOrder, setPlan } from '../../../dev/testing/factories';
import { addPhotos, MEDIA_FIXTURES } from '../../../dev/testing/mediaFactories';
import { captureAssets, recoverCapture, selectCaptureTarget } from '../../src/actions/captureActions';
import { deleteMediaItem, loadMediaSource } from '../../src/actions/mediaActions';
import { selectOrderMedia } from '../../src/store/mediaSelectors';
import { selectOrders } from '../../src/store/recordSelectors';
import { queueWrite } from '../../src/sync/queueWrites';
import { synchronizeRecords } from '../../src/sync/synchronizeRecords';
import { AppError } from '../../src/utils/AppError';
import { launchStore } from '../support/phone';
import { reconnectAndSync } from '../support/syncedStore';
import { skipDelays } from '../support/timers';
import { listUploads, queueFile, runQueueUntil, setUpPhone } from '../support/uploads';

const { photo, video20s } = MEDIA_FIXTURES;

/** Queues a photo whose transfer never ends. Resolves to that transfer's AbortSignal. */
async function startStalledUpload(context) {
  const signalPromise = new Promise((resolve) =>
    context.phone.mediaFiles.uploadFile.mockImplementation(({ signal }) => new Promise(() => resolve(signal))),
  );
  await queueFile(context);
  await runQueueUntil(context.store, [{ uploadState: 'uploading' }]);
  return signalPromise;
}

test('a queued upload survives a restart', async () => {
  const context = await setUpPhone();
  await queueFile(context, video20s);

  await runQueueUntil(await launchStore(context.phone), []);

  expect(await context.listServerMedia()).toMatchObject([{ kind: 'video', uploadState: 'done' }]);
});

test('a HEIC photo reaches the server as the re-encoded JPEG', async () => {
  const context = await setUpPhone();
  await queueFile(context, { kind: 'photo', content: Buffer.from('ftypheic') });

  await runQueueUntil(context.store, []);

  expect(await context.listServerMedia()).toMatchObject([
    { contentType: 'image/jpeg', sizeBytes: photo.content.length },
  ]);
});

test('a video whose thumbnail fails is still uploaded', async () => {
  const context = await setUpPhone();
  context.phone.mediaEncoder.createVideoThumbnail.mockRejectedValue(new Error('no frame'));
  await queueFile(context, video20s);

  await runQueueUntil(context.store, []);

  expect(await context.listServerMedia()).toMatchObject([{ uploadState: 'done', hasThumbnail: false }]);
});

test('a confirmed upload deletes its files', async () => {
  const context = await setUpPhone();
  await queueFile(context);

  await runQueueUntil(context.store, []);

  expect(context.phone.mediaFiles.contentsByUri.size).toBe(0);
});

test('an uploaded photo opens offline from the image cache', async () => {
  const context = await setUpPhone();
  const { store, phone, order } = context;
  await queueFile(context);
  await runQueueUntil(store, []);
  const [item] = selectOrderMedia(store.getState(), order.id);
  phone.network.setOnline(false);

  const source = await store.dispatch(loadMediaSource(item, 'file'));

  expect(source).toEqual({ uri: phone.imageCache.urisByKey.get(item.id) });
});

test('a lost connection puts the upload back in the queue at once', async () => {
  const context = await setUpPhone();
  context.phone.network.setOnline(false);
  await queueFile(context);
  await runQueueUntil(context.store, [{ uploadState: 'queued' }]);

  context.phone.network.setOnline(true);
  await context.store.dispatch(synchronizeRecords());

  await waitFor(async () => expect(await context.listServerMedia()).toMatchObject([{ uploadState: 'done' }]));
});

test('a transfer that breaks while the server is reachable fails after 3 retries and keeps its files', async () => {
  const context = await setUpPhone();
  const { mediaFiles } = context.phone;
  mediaFiles.uploadFile.mockRejectedValue(new AppError('offline', 'connection reset'));
  await queueFile(context);

  await runQueueUntil(context.store, [{ uploadState: 'failed' }]);

  expect(mediaFiles.uploadFile).toHaveBeenCalledTimes(4);
  expect(mediaFiles.contentsByUri.size).toBe(2);
});

test('a retry after status 500 takes no second slot', async () => {
  const context = await setUpPhone();
  context.phone.mediaFiles.uploadFile.mockRejectedValueOnce(new AppError('internal', 'failed', { status: 500 }));
  await queueFile(context);

  await runQueueUntil(context.store, []);

  expect(await context.listServerMedia()).toMatchObject([{ uploadState: 'done' }]);
});

test('a lost confirmation does not send the files again', async () => {
  const context = await setUpPhone();
  await queueFile(context);
  context.phone.network.loseNextResponse(`POST /media/${listUploads(context.store)[0].id}/done`);

  await runQueueUntil(context.store, []);

  expect(context.phone.mediaFiles.uploadFile).toHaveBeenCalledTimes(2);
});

test('an upload fails with the limit when another phone has filled the order', async () => {
  const context = await setUpPhone('basic');
  await queueFile(context);
  await addPhotos(context.shop.client, context.order, 5);

  await runQueueUntil(context.store, [{ uploadState: 'failed' }]);

  expect(listUploads(context.store)[0].error.details.limit).toBe('media_per_order');
});

test('an upload that a lapsed plan refused is sent after renewal', async () => {
  const context = await setUpPhone();
  await queueFile(context);
  await setPlan(context.shop, 'pro', 'expired');
  await runQueueUntil(context.store, [{ uploadState: 'failed' }]);

  await setPlan(context.shop, 'pro');
  await context.store.dispatch(synchronizeRecords());

  await waitFor(async () => expect(await context.listServerMedia()).toMatchObject([{ uploadState: 'done' }]));
});

test('an upload waits for an order that has not synced', async () => {
  const { shop, phone, store } = await setUpPhone();
  const { id: vehicleId, customerId } = await createVehicle(shop.client);
  const order = { id: randomUUID(), customerId, vehicleId, complaint: 'Dent' };
  phone.network.setOnline(false);
  await store.dispatch(queueWrite('createOrder', order));
  await store.dispatch(synchronizeRecords());
  await queueFile({ store, phone, order });
  phone.network.setOnline(true);
  const restartedStore = await launchStore(phone);
  await runQueueUntil(restartedStore, [{ uploadState: 'queued' }]);

  await restartedStore.dispatch(synchronizeRecords());

  await waitFor(async () =>
    expect((await getOrder(shop.client, order)).media).toMatchObject([{ uploadState: 'done' }]),
  );
});

test('a late confirmation does not bring back a deleted order', async () => {
  const context = await setUpPhone();
  const { shop, order, phone, store } = context;
  await queueFile(context);
  phone.network.delayNextResponse(`POST /media/${listUploads(store)[0].id}/done`, async () => {
    await readBody(shop.client.delete(`/orders/${order.id}`));
    await store.dispatch(synchronizeRecords());
  });

  await runQueueUntil(store, []);

  expect(selectOrders(store.getState())).toEqual([]);
});

test('a malformed upload record does not block the launch or the other uploads', async () => {
  const context = await setUpPhone();
  await queueFile(context);
  context.phone.storage.values.set(`${context.shop.user.id}/uploads/malformed`, '{');

  expect(listUploads(await launchStore(context.phone))).toHaveLength(1);
});

test('an upload in progress does not delay the outbox', async () => {
  const context = await setUpPhone();
  const { shop, order, store } = context;
  await startStalledUpload(context);

  await store.dispatch(queueWrite('createNote', { id: randomUUID(), orderId: order.id, text: 'Pads at 2 mm' }));
  await store.dispatch(synchronizeRecords());

  expect((await getOrder(shop.client, order)).notes).toHaveLength(1);
});

test('deleting an upload in progress aborts it and frees its slot', async () => {
  const context = await setUpPhone();
  const signal = await startStalledUpload(context);

  await context.store.dispatch(deleteMediaItem(listUploads(context.store)[0]));
  await context.store.dispatch(synchronizeRecords());

  expect(signal.aborted).toBe(true);
  expect(await context.listServerMedia()).toEqual([]);
});

test('a photo that is deleted after the response to its reservation was lost stays deleted', async () => {
  const context = await setUpPhone();
  const { order, phone, store } = context;
  await queueFile(context);
  phone.network.delayNextResponse(`POST /orders/${order.id}/media`, () => phone.network.setOnline(false));
  await runQueueUntil(store, [{ uploadState: 'queued' }]);

  await store.dispatch(deleteMediaItem(listUploads(store)[0]));
  await reconnectAndSync(context);

  expect(await context.listServerMedia()).toEqual([]);
  expect(selectOrderMedia(store.getState(), order.id)).toEqual([]);
});

test('an upload without a response times out 4 times and fails, and the next one is sent', async () => {
  const context = await setUpPhone();
  const stallUntilAbort = ({ signal }) => new Promise((resolve, reject) => signal.addEventListener('abort', reject));
  for (let attemptIndex = 0; attemptIndex < 4; attemptIndex += 1) {
    context.phone.mediaFiles.uploadFile.mockImplementationOnce(stallUntilAbort);
  }
  await queueFile(context);
  await queueFile(context, video20s);
  await runQueueUntil(context.store, [{ uploadState: 'uploading' }, {}]);

  await waitFor(() => {
    if (listUploads(context.store)[0].uploadState === 'uploading') {
      skipDelays(60_000);
    }
    expect(listUploads(context.store)).toMatchObject([
      { kind: 'photo', uploadState: 'failed', error: { code: 'timeout' } },
    ]);
  });
});

test('a full phone reports the failure and queues nothing', async () => {
  const context = await setUpPhone();
  jest.spyOn(context.phone.storage, 'setItem').mockRejectedValue(new Error('disk full'));

  await expect(queueFile(context)).rejects.toMatchObject({ code: 'storage_failed' });

  expect(listUploads(context.store)).toEqual([]);
});

test('a photo taken while Android killed the app is queued for its order at the next launch', async () => {
  const { order, phone, store } = await setUpPhone();
  const target = selectCaptureTarget(store.getState(), order.id);
  await new Promise((resolve) => store.dispatch(captureAssets(target, () => new Promise(() => resolve()))));
  phone.camera.getPendingAssets.mockResolvedValue([phone.mediaFiles.createAsset(photo)]);
  const restartedStore = await launchStore(phone);

  await restartedStore.dispatch(recoverCapture());

  expect(listUploads(restartedStore)).toMatchObject([{ orderId: order.id, kind: 'photo' }]);
});
