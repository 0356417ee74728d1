import { createFakeBilling } from '../../../dev/billing.fake';
import { createFakeNotifications } from '../../../dev/notifications.fake';
import { restoreSession } from '../../src/actions/sessionActions';
import { createAppStore } from '../../src/createAppStore';
import { refreshAccount } from '../../src/sync/account';
import { synchronizeRecords } from '../../src/sync/synchronizeRecords';
import { createConnection } from './connection';
import { createMediaServices } from './mediaServices';
import { createMemoryStorage, createMemoryTokenStorage } from './memoryStorage';
import { timers } from './timers';

/** Resolves to the `services` of one phone. Its storage lasts across launches, and `network.setOnline` cuts it off. */
export async function createPhone(serviceOverrides) {
  const storage = createMemoryStorage();
  const network = await createConnection();
  return {
    apiUrl: network.url,
    billing: createFakeBilling(storage),
    clock: Date,
    logger: { logError: jest.fn() },
    network,
    notifications: createFakeNotifications(),
    pdf: { sharePdf: jest.fn(), previewPdf: jest.fn() },
    storage,
    timers,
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
  await store.dispatch(synchronizeRecords());
  return phone;
}

/** Launches the app's store on `phone`, without screens or polling. */
export async function launchStore(phone) {
  const store = createAppStore(phone);
  await store.dispatch(restoreSession());
  return store;
}
