import { createFakeBilling } from '../../../dev/billing.fake';
import { createFakeNotifications } from '../../../dev/notifications.fake';
import { createAppStore } from '../../src/store/createAppStore';
import { refreshAccount, restoreSession } from '../../src/sync/session';
import { synchronize } from '../../src/sync/synchronize';
import { createConnection } from './connection';
import { createMediaServices } from './mediaServices';
import { createMemoryStorage, createMemoryTokenStorage } from './memoryStorage';

/** Resolves to the `services` of one phone. Its storage lasts across launches, and `network.setOnline` cuts it off. */
export async function createPhone(serviceOverrides) {
  const storage = createMemoryStorage();
  const network = await createConnection();
  return {
    apiUrl: network.url,
    billing: createFakeBilling(storage),
    clock: Date,
    network,
    notifications: createFakeNotifications(),
    pdf: { sharePdf: jest.fn(), previewPdf: jest.fn() },
    storage,
    tokenStorage: createMemoryTokenStorage(),
    ...createMediaServices(),
    ...serviceOverrides,
  };
}

/** Resolves to a phone on which the user of `shop` has signed in and synced. `shop` comes from the factories. */
export async function createSignedInPhone(shop, serviceOverrides) {
  const phone = await createPhone(serviceOverrides);
  await phone.tokenStorage.saveTokens({ accessToken: shop.accessToken, refreshToken: shop.refreshToken });
  const store = createAppStore(phone);
  await store.dispatch(refreshAccount(shop.company?.id));
  await store.dispatch(synchronize());
  return phone;
}

/** Launches the app's store on `phone`, without screens or polling. */
export async function launchStore(phone) {
  const store = createAppStore(phone);
  await store.dispatch(restoreSession());
  return store;
}
