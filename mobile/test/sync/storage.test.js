import { readBody } from '../../../dev/testing/apiClient';
import { addMember, createCustomer, createShop, getSignInCode } from '../../../dev/testing/factories';
import { requestSignInCode, signIn, signOut } from '../../src/actions/sessionActions';
import { selectUnsyncedEntries } from '../../src/store/outboxSelectors';
import { selectCustomers } from '../../src/store/recordSelectors';
import { applyAccount, refreshAccount } from '../../src/sync/account';
import { queueWrites } from '../../src/sync/queueWrites';
import { synchronizeRecords } from '../../src/sync/synchronizeRecords';
import { launchStore } from '../support/phone';
import {
  buildCheckInWrites,
  buildCustomerWrite,
  listEntryStates,
  listServerRecords,
  openStore,
  queueOffline,
  reconnectAndSync,
} from '../support/syncedStore';

function listStoredKeys(phone, keyPart) {
  return [...phone.storage.values.keys()].filter((key) => key.includes(keyPart));
}

function listCustomerNames(store) {
  return selectCustomers(store.getState())
    .map((customer) => customer.name)
    .sort();
}

/** The disk fills up after the first value of the next write, as a non-atomic multiSet allows. */
function fillDiskAfterOneValue({ storage }) {
  jest.spyOn(storage, 'multiSet').mockImplementationOnce(async ([firstPair, ...otherPairs]) => {
    storage.values.set(...firstPair);
    storage.isFull = true;
    if (otherPairs.length > 0) {
      await storage.multiSet(otherPairs);
    }
  });
}

async function signInAs(store, { user: { email } }) {
  await store.dispatch(requestSignInCode(email));
  await store.dispatch(signIn({ email, code: await getSignInCode(email) }));
  await store.dispatch(synchronizeRecords());
}

describe('a full disk', () => {
  test('a save rejects and queues nothing', async () => {
    const { phone, store } = await openStore(await createShop());
    phone.storage.isFull = true;

    await expect(store.dispatch(queueWrites(buildCheckInWrites()))).rejects.toMatchObject({ code: 'storage_failed' });
    expect(listEntryStates(store)).toEqual([]);
  });

  test('a save of several writes is never stored in part', async () => {
    const app = await openStore(await createShop());
    fillDiskAfterOneValue(app.phone);

    await queueOffline(app, ...buildCheckInWrites());

    expect(listEntryStates(await launchStore(app.phone))).toEqual(['waiting', 'waiting', 'waiting']);
  });

  test('waiting writes are still sent', async () => {
    const shop = await createShop();
    const app = await openStore(shop);
    await queueOffline(app, ...buildCheckInWrites());
    app.phone.storage.isFull = true;

    await reconnectAndSync(app);

    expect(await listServerRecords(shop, '/orders')).toHaveLength(1);
    expect(app.store.getState().connection.hasCacheSaveFailed).toBe(true);
  });

  test('a pull that was stored in part is repeated after a restart', async () => {
    const shop = await createShop();
    const { phone, store } = await openStore(shop);
    await createCustomer(shop.client, { id: '00000000-0000-4000-8000-000000000001', name: 'Ana' });
    await createCustomer(shop.client, { id: '00000000-0000-4000-8000-000000000002', name: 'Ben' });
    fillDiskAfterOneValue(phone);
    await store.dispatch(synchronizeRecords());
    phone.storage.isFull = false;

    const restartedStore = await launchStore(phone);
    await restartedStore.dispatch(synchronizeRecords());

    expect(listCustomerNames(restartedStore)).toEqual(['Ana', 'Ben']);
  });
});

describe('stored data', () => {
  test('every value carries the version of its format', async () => {
    const app = await openStore(await createShop());
    await queueOffline(app, buildCustomerWrite());

    const versions = [...app.phone.storage.values.values()].map((text) => JSON.parse(text).formatVersion);

    expect(new Set(versions)).toEqual(new Set([1, 2]));
  });

  test.each([
    ['malformed', (values, key) => values.set(key, '{"formatVersion":1,"da')],
    ['of another format version', (values, key) => values.set(key, '{"formatVersion":99,"data":{}}')],
    ['missing', (values, key) => values.delete(key)],
  ])('a cache with a shard that is %s is rebuilt, and the outbox is kept', async (description, damageValue) => {
    const shop = await createShop();
    await createCustomer(shop.client, { name: 'Ana' });
    const app = await openStore(shop);
    await queueOffline(app, buildCustomerWrite('Ben'));
    damageValue(app.phone.storage.values, listStoredKeys(app.phone, '/customers/')[0]);

    const store = await launchStore(app.phone);
    await reconnectAndSync({ phone: app.phone, store });

    expect(listCustomerNames(store)).toEqual(['Ana', 'Ben']);
    expect(await listServerRecords(shop, '/customers')).toHaveLength(2);
  });

  test('a malformed outbox value does not block the others', async () => {
    const app = await openStore(await createShop());
    await queueOffline(app, buildCustomerWrite('Ana'));
    await queueOffline(app, buildCustomerWrite('Ben'));
    app.phone.storage.values.set(listStoredKeys(app.phone, '/outbox/')[0], '{');

    expect(listCustomerNames(await launchStore(app.phone))).toEqual(['Ben']);
  });
});

describe('signing out', () => {
  test('deletes the user’s cache, outbox and tokens', async () => {
    const shop = await createShop();
    const app = await openStore(shop);
    await queueOffline(app, buildCustomerWrite());

    await app.store.dispatch(signOut(shop.user.id));

    expect(listStoredKeys(app.phone, shop.user.id)).toEqual([]);
    expect(await app.phone.tokenStorage.readTokens()).toBeNull();
  });

  test.each(['POST /customers', 'GET /sync'])('during %s leaves nothing of the user', async (requestLine) => {
    const shop = await createShop();
    const app = await openStore(shop);
    await queueOffline(app, buildCustomerWrite(''));
    let signOutResult;
    app.phone.network.delayNextResponse(requestLine, () => (signOutResult = app.store.dispatch(signOut(shop.user.id))));

    await reconnectAndSync(app);
    await signOutResult;

    expect(listStoredKeys(app.phone, '/')).toEqual([]);
    expect(listEntryStates(app.store)).toEqual([]);
  });

  test('during a save leaves nothing of that save', async () => {
    const shop = await createShop();
    const { phone, store } = await openStore(shop);
    let signOutResult;
    jest.spyOn(phone.storage, 'setItem').mockImplementationOnce(async (key, text) => {
      signOutResult = store.dispatch(signOut(shop.user.id));
      await new Promise(setImmediate);
      phone.storage.values.set(key, text);
    });

    await expect(store.dispatch(queueWrites([buildCustomerWrite()]))).rejects.toMatchObject({ code: 'unauthorized' });
    await signOutResult;

    expect(listStoredKeys(phone, '/outbox/')).toEqual([]);
    expect(listEntryStates(store)).toEqual([]);
  });
});

describe('a forced sign-out', () => {
  async function expireSessionWithWaitingWrite(shop) {
    const app = await openStore(shop);
    await queueOffline(app, buildCustomerWrite());
    await readBody(shop.client.delete('/auth/session', { refreshToken: shop.refreshToken }));
    await reconnectAndSync(app);
    return app;
  }

  test('keeps the outbox for that user’s next sign-in', async () => {
    const shop = await createShop();
    const manager = await addMember(shop, 'manager');
    const { phone } = await expireSessionWithWaitingWrite(manager);
    const store = await launchStore(phone);
    expect(store.getState().session.user).toBeNull();

    await signInAs(store, manager);

    expect(await listServerRecords(shop, '/customers')).toMatchObject([{ name: 'Priya Nair' }]);
  });

  test('does not let another user see or send the outbox', async () => {
    const shop = await createShop();
    const { store } = await expireSessionWithWaitingWrite(await addMember(shop, 'manager'));

    await signInAs(store, shop);

    expect(listEntryStates(store)).toEqual([]);
    expect(await listServerRecords(shop, '/customers')).toEqual([]);
  });
});

describe('switching company', () => {
  async function openFirstOfTwoCompanies() {
    const shop = await createShop({ plan: 'pro' });
    const otherCompany = await readBody(shop.client.post('/companies', { name: 'Second Motors' }));
    const app = await openStore(shop);
    return { shop, app, switchCompany: () => app.store.dispatch(refreshAccount(otherCompany.id)) };
  }

  test('during a pull keeps that page out of the other company', async () => {
    const { shop, app, switchCompany } = await openFirstOfTwoCompanies();
    await createCustomer(shop.client);
    app.phone.network.delayNextResponse('GET /sync', switchCompany);

    await app.store.dispatch(synchronizeRecords());

    expect(listCustomerNames(app.store)).toEqual([]);
  });

  test('during a write counts that write as synced', async () => {
    const { app, switchCompany } = await openFirstOfTwoCompanies();
    await queueOffline(app, buildCustomerWrite());
    app.phone.network.delayNextResponse('POST /customers', switchCompany);

    await reconnectAndSync(app);

    expect(selectUnsyncedEntries(app.store.getState())).toEqual([]);
    expect(listCustomerNames(app.store)).toEqual([]);
  });

  test('back while offline shows a write that was sent in the meantime, and does not double it', async () => {
    const { shop, app, switchCompany } = await openFirstOfTwoCompanies();
    await queueOffline(app, buildCustomerWrite());
    app.phone.network.delayNextResponse('POST /customers', switchCompany);
    await reconnectAndSync(app);

    await app.store.dispatch(applyAccount(app.store.getState().session, shop.company.id));
    expect(listCustomerNames(app.store)).toEqual(['Priya Nair']);

    await app.store.dispatch(synchronizeRecords());
    expect(await listServerRecords(shop, '/customers')).toHaveLength(1);
    expect(listEntryStates(app.store)).toEqual([]);
  });
});
