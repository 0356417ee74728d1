import { waitFor } from '@testing-library/react-native';

import { createOrder, createShop, getOrder } from '../../../dev/testing/factories';
import { MEDIA_FIXTURES } from '../../../dev/testing/mediaFactories';
import { queueAssets, selectCaptureTarget } from '../../src/actions/captureActions';
import { selectUploads } from '../../src/store/mediaSelectors';
import { startUploadQueue } from '../../src/sync/media/uploadQueue';
import { createSignedInPhone, launchStore } from './phone';
import { skipDelays } from './timers';

const MAX_RETRY_DELAY_MS = 4000;

const stopFunctions = [];

afterEach(() => stopFunctions.splice(0).forEach((stopQueue) => stopQueue()));

export async function setUpPhone(plan = 'pro') {
  const shop = await createShop({ plan });
  const order = await createOrder(shop.client);
  const phone = await createSignedInPhone(shop);
  const listServerMedia = async () => (await getOrder(shop.client, order)).media;
  return { shop, order, phone, store: await launchStore(phone), listServerMedia };
}

export const listUploads = (store) => selectUploads(store.getState());

export function queueFile({ store, phone, order }, file = MEDIA_FIXTURES.photo) {
  const target = selectCaptureTarget(store.getState(), order.id);
  return store.dispatch(queueAssets(target, [phone.mediaFiles.createAsset(file)]));
}

/** Starts the queue, and waits until the store's uploads match `expectedUploads`. Retries have no delay. */
export async function runQueueUntil(store, expectedUploads) {
  stopFunctions.push(startUploadQueue(store));
  await waitFor(() => {
    skipDelays(MAX_RETRY_DELAY_MS);
    expect(listUploads(store)).toMatchObject(expectedUploads);
  });
}
