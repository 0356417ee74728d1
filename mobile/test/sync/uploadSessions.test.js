import { randomUUID } from 'expo-crypto';

import { readBody } from '../../../dev/testing/apiClient';
import { createShop, createUser } from '../../../dev/testing/factories';
import { expireSession, signOut } from '../../src/actions/sessionActions';
import { refreshAccount } from '../../src/sync/account';
import { synchronizeRecords } from '../../src/sync/synchronizeRecords';
import { buildCustomerWrite, queueOffline } from '../support/syncedStore';
import { listUploads, queueFile, runQueueUntil, setUpPhone } from '../support/uploads';

async function signInAgain({ phone, store }, shop) {
  await phone.tokenStorage.saveTokens(shop);
  await store.dispatch(refreshAccount());
}

test('an upload goes to its own company while another one is open', async () => {
  const context = await setUpPhone();
  await queueFile(context);
  const otherCompany = await readBody(context.shop.client.post('/companies', { name: 'Second Garage' }));
  await context.store.dispatch(refreshAccount(otherCompany.id));

  await runQueueUntil(context.store, []);

  expect(await context.listServerMedia()).toMatchObject([{ uploadState: 'done' }]);
});

test('a write that was sent for a company that is not open does not block uploads', async () => {
  const context = await setUpPhone();
  const otherCompany = await readBody(context.shop.client.post('/companies', { name: 'Second Garage' }));
  await queueFile(context);
  await queueOffline(context, buildCustomerWrite());
  context.phone.network.setOnline(true);
  await context.store.dispatch(refreshAccount(otherCompany.id));
  await context.store.dispatch(synchronizeRecords());

  await runQueueUntil(context.store, []);

  expect(await context.listServerMedia()).toMatchObject([{ uploadState: 'done' }]);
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
