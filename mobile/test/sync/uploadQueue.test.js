import { waitFor } from '@testing-library/react-native';
import { randomUUID } from 'expo-crypto';

import { readBody } from '../../../dev/testing/apiClient';
import { createOrder, createShop, createUser, createVehicle, getOrder } from '../../../dev/testing/factories';
import { addPhotos, MEDIA_FIXTURES } from '../../../dev/testing/mediaFactories';
import { selectOrderMedia, selectUploads } from '../../src/store/mediaSelectors';
import { loadMediaSource } from '../../src/sync/media/mediaSources';
import { captureAssets, queueAssets, recoverCapture, selectCaptureTarget } from '../../src/sync/media/queueAssets';
import { deleteMediaItem, startUploadQueue } from '../../src/sync/media/uploadQueue';
import { queueWrite } from '../../src/sync/queueWrites';
import { expireSession, refreshAccount, signOut } from '../../src/sync/session';
import { synchronize } from '../../src/sync/synchronize';
import { AppError } from '../../src/utils/AppError';
import { createSignedInPhone, launchStore } from '../support/phone';

const { photo, video20s } = MEDIA_FIXTURES;
const stopFunctions = [];

afterEach(() => stopFunctions.splice(0).forEach((stopQueue) => stopQueue()));

async function setUpPhone(plan = 'pro') {
  const shop = await createShop({ plan });
  const order = await createOrder(shop.client);
  const phone = await createSignedInPhone(shop);
  const listServerMedia = async () => (await getOrder(shop.client, order)).media;
  return { shop, order, phone, store: await launchStore(phone), listServerMedia };
}

const listUploads = (store) => selectUploads(store.getState());

function queueFile({ store, phone, order }, file = photo) {
  const target = selectCaptureTarget(store.getState(), order.id);
  return store.dispatch(queueAssets(target, [phone.mediaFiles.createAsset(file)]));
}

/** Starts the queue, and waits until the store's uploads match `expectedUploads`. */
async function runQueueUntil(store, expectedUploads) {
  stopFunctions.push(startUploadQueue(store));
  await waitFor(() => expect(listUploads(store)).toMatchObject(expectedUploads));
}

/** Queues a photo whose transfer never ends. Resolves to that transfer's AbortSignal. */
async function startEndlessUpload(context) {
  const signalPromise = new Promise((resolve) =>
    context.phone.mediaFiles.uploadFile.mockImplementation(({ signal }) => new Promise(() => resolve(signal))),
  );
  await queueFile(context);
  await runQueueUntil(context.store, [{ uploadState: 'uploading' }]);
  return signalPromise;
}

async function signInAgain({ phone, store }, shop) {
  await phone.tokenStorage.saveTokens(shop);
  await store.dispatch(refreshAccount());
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

test('a confirmed upload leaves no file behind', async () => {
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
  await context.store.dispatch(synchronize());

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

test('an upload waits for an order that has not synced', async () => {
  const { shop, phone, store } = await setUpPhone();
  const { id: vehicleId, customerId } = await createVehicle(shop.client);
  const order = { id: randomUUID(), customerId, vehicleId, complaint: 'Dent' };
  phone.network.setOnline(false);
  await store.dispatch(queueWrite('createOrder', order));
  await store.dispatch(synchronize());
  await queueFile({ store, phone, order });
  phone.network.setOnline(true);
  const restartedStore = await launchStore(phone);
  await runQueueUntil(restartedStore, [{ uploadState: 'queued' }]);

  await restartedStore.dispatch(synchronize());

  await waitFor(async () =>
    expect((await getOrder(shop.client, order)).media).toMatchObject([{ uploadState: 'done' }]),
  );
});

test('an upload goes to its own company while another one is open', async () => {
  const context = await setUpPhone();
  await queueFile(context);
  const otherCompany = await readBody(context.shop.client.post('/companies', { name: 'Second Garage' }));
  await context.store.dispatch(refreshAccount(otherCompany.id));

  await runQueueUntil(context.store, []);

  expect(await context.listServerMedia()).toMatchObject([{ uploadState: 'done' }]);
});

test('an upload in progress does not delay the outbox', async () => {
  const context = await setUpPhone();
  const { shop, order, store } = context;
  await startEndlessUpload(context);

  await store.dispatch(queueWrite('createNote', { id: randomUUID(), orderId: order.id, text: 'Pads at 2 mm' }));
  await store.dispatch(synchronize());

  expect((await getOrder(shop.client, order)).notes).toHaveLength(1);
});

test('deleting an upload in progress aborts it and frees its slot', async () => {
  const context = await setUpPhone();
  const signal = await startEndlessUpload(context);

  await context.store.dispatch(deleteMediaItem(listUploads(context.store)[0]));
  await context.store.dispatch(synchronize());

  expect(signal.aborted).toBe(true);
  expect(await context.listServerMedia()).toEqual([]);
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

test('signing out deletes the uploads, their files and the image cache', async () => {
  const context = await setUpPhone();
  const { imageCache, mediaFiles } = context.phone;
  await queueFile(context);
  await imageCache.saveImage('file:///cache/photo', randomUUID());

  await context.store.dispatch(signOut(context.shop.user.id));
  await signInAgain(context, await createUser(context.shop.user.email));

  expect(listUploads(context.store)).toEqual([]);
  expect([mediaFiles.contentsByUri.size, imageCache.urisByKey.size]).toEqual([0, 0]);
  expect(mediaFiles.deleteSharedCopies).toHaveBeenCalledTimes(1);
});

test('a forced sign-out keeps the upload for the same user', async () => {
  const context = await setUpPhone();
  await queueFile(context);

  await context.store.dispatch(expireSession());
  await signInAgain(context, context.shop);
  await runQueueUntil(context.store, []);

  expect(await context.listServerMedia()).toMatchObject([{ uploadState: 'done' }]);
});

test('after a forced sign-out, another user does not get the upload', async () => {
  const context = await setUpPhone();
  await queueFile(context);

  await context.store.dispatch(expireSession());
  await signInAgain(context, await createShop());

  expect(listUploads(context.store)).toEqual([]);
});
