import { readBody } from '../../../dev/testing/apiClient';
import {
  changeStatus,
  createCustomer,
  createOrder,
  createShop,
  createVehicle,
  getOrder,
  setPlan,
} from '../../../dev/testing/factories';
import { selectCustomer, selectCustomers } from '../../src/store/recordSelectors';
import { queueWrite } from '../../src/sync/queueWrites';
import { applyEntryAgain, mergeIntoExistingVehicle, retryEntry } from '../../src/sync/resolveEntries';
import { synchronizeRecords } from '../../src/sync/synchronizeRecords';
import {
  buildCheckInWrites,
  buildCustomerWrite,
  buildLineWrite,
  buildOrderWrite,
  buildVehicleWrite,
  listEntryStates,
  listServerRecords,
  openStore,
  queueOffline,
  reconnectAndSync,
} from '../support/syncedStore';

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const SERVER_ERROR = { status: 500, body: { code: 'internal', message: 'internal server error' } };

describe('clocks', () => {
  test.each([HOUR_MS, -HOUR_MS])('a phone whose clock is off by %i ms writes the server’s time', async (errorMs) => {
    const app = await openStore(await createShop(), { clock: { now: () => Date.now() + errorMs } });

    await queueOffline(app, buildCustomerWrite());

    const [{ createdAt }] = selectCustomers(app.store.getState());
    expect(Math.abs(Date.parse(createdAt) - Date.now())).toBeLessThan(MINUTE_MS);
  });

  test('a response that arrives after an hour in the background does not shift the clock offset', async () => {
    let suspendedMs = 0;
    const { phone, store } = await openStore(await createShop(), { clock: { now: () => Date.now() + suspendedMs } });
    phone.network.delayNextResponse('GET /sync', () => (suspendedMs = HOUR_MS));

    await store.dispatch(synchronizeRecords());

    expect(Math.abs(store.getState().connection.clockOffsetMs)).toBeLessThan(MINUTE_MS);
  });

  test('an edit made after the clock was set back does not lose to the record that it edited', async () => {
    const shop = await createShop();
    const { id } = await createCustomer(shop.client);
    const clock = { now: Date.now };
    const app = await openStore(shop, { clock });
    clock.now = () => Date.now() - HOUR_MS;
    await queueOffline(app, { type: 'updateCustomer', payload: { id, name: 'Marcus Webb Jr.' } });

    await reconnectAndSync(app);

    expect(await listServerRecords(shop, '/customers')).toMatchObject([{ name: 'Marcus Webb Jr.' }]);
  });
});

describe('conflicts', () => {
  async function queueLosingEdit() {
    const shop = await createShop();
    const { id } = await createCustomer(shop.client);
    const app = await openStore(shop);
    await queueOffline(app, { type: 'updateCustomer', payload: { id, name: 'Loser' } });
    await readBody(shop.client.patch(`/customers/${id}`, { name: 'Winner' }));
    return { shop, app, id };
  }

  test('the winning record is cached from the rejection, before any pull', async () => {
    const { app, id } = await queueLosingEdit();
    app.phone.network.loseNextResponse('GET /sync');

    await reconnectAndSync(app);

    expect(selectCustomer(app.store.getState(), id).name).toBe('Winner');
    expect(listEntryStates(app.store)).toEqual(['conflict']);
  });

  test('applying an edit again does not conflict with the user’s own later edit', async () => {
    const { shop, app, id } = await queueLosingEdit();
    await reconnectAndSync(app);
    await queueOffline(app, { type: 'updateCustomer', payload: { id, notes: 'Prefers texts' } });

    await app.store.dispatch(applyEntryAgain(app.store.getState().outbox[0]));
    await reconnectAndSync(app);

    expect(await listServerRecords(shop, '/customers')).toMatchObject([{ name: 'Loser', notes: 'Prefers texts' }]);
  });

  test('of two refused edits to one field, only the newer stays', async () => {
    const shop = await createShop();
    const { id } = await createCustomer(shop.client);
    const app = await openStore(shop);
    await queueOffline(app, { type: 'updateCustomer', payload: { id, notes: 'Texts' } });
    await queueOffline(app, { type: 'updateCustomer', payload: { id, notes: 'Texts, after 5' } });
    await readBody(shop.client.patch(`/customers/${id}`, { notes: 'Fleet account' }));

    await reconnectAndSync(app);

    expect(app.store.getState().outbox).toMatchObject([{ payload: { notes: 'Texts, after 5' } }]);
  });

  test('an edit that loses one of its fields lists only that field', async () => {
    const shop = await createShop();
    const { id } = await createCustomer(shop.client);
    const app = await openStore(shop);
    await queueOffline(app, { type: 'updateCustomer', payload: { id, phone: '555-0100', notes: 'Texts' } });
    await readBody(shop.client.patch(`/customers/${id}`, { notes: 'Fleet account' }));

    await reconnectAndSync(app);

    expect(app.store.getState().outbox[0].payload).toEqual({ id, notes: 'Texts' });
  });

  test('a pull that is under way does not overwrite a new edit', async () => {
    const shop = await createShop();
    const { id } = await createCustomer(shop.client);
    const { phone, store } = await openStore(shop);
    await readBody(shop.client.patch(`/customers/${id}`, { notes: 'Fleet account' }));
    phone.network.delayNextResponse('GET /sync', () => {
      phone.network.stubResponse(`PATCH /customers/${id}`, SERVER_ERROR);
      return store.dispatch(queueWrite('updateCustomer', { id, name: 'Marcus Webb Jr.' }));
    });

    await store.dispatch(synchronizeRecords());

    expect(selectCustomer(store.getState(), id)).toMatchObject({ name: 'Marcus Webb Jr.', notes: 'Fleet account' });
  });
});

describe('rejected writes', () => {
  test('Retry also sends the rejected writes after the entry', async () => {
    const shop = await createShop();
    const app = await openStore(shop);
    await queueOffline(app, ...buildCheckInWrites());
    app.phone.network.stubResponse('POST /customers', { status: 403, body: { code: 'forbidden' } });
    await reconnectAndSync(app);
    app.phone.network.removeStub('POST /customers');

    await app.store.dispatch(retryEntry(app.store.getState().outbox[0]));
    await app.store.dispatch(synchronizeRecords());

    expect(await listServerRecords(shop, '/orders')).toHaveLength(1);
  });

  test('Retry leaves out a later create that was rejected for its own reason', async () => {
    const shop = await createShop();
    const orders = [await createOrder(shop.client), await createOrder(shop.client)];
    const app = await openStore(shop);
    for (const order of orders) {
      await queueOffline(app, buildLineWrite(order));
      await changeStatus(shop.client, order, 'cancelled');
    }
    await reconnectAndSync(app);
    await changeStatus(shop.client, await getOrder(shop.client, orders[1]), 'received');

    await app.store.dispatch(retryEntry(app.store.getState().outbox[0]));
    await app.store.dispatch(synchronizeRecords());

    expect((await getOrder(shop.client, orders[1])).lines).toEqual([]);
  });

  test('writes refused for a lapsed plan are kept, and arrive after renewal', async () => {
    const shop = await createShop();
    const app = await openStore(shop);
    await queueOffline(app, ...buildCheckInWrites());
    await setPlan(shop, 'basic', 'expired');
    await reconnectAndSync(app);
    expect(listEntryStates(app.store)).toEqual(['limit', 'limit', 'limit']);

    await setPlan(shop, 'basic');
    await app.store.dispatch(synchronizeRecords());

    expect(await listServerRecords(shop, '/orders')).toHaveLength(1);
    expect(listEntryStates(app.store)).toEqual([]);
  });

  async function mergeDuplicateVehicle(buildLaterWrite) {
    const shop = await createShop();
    const app = await openStore(shop);
    const vehicle = await createVehicle(shop.client, { plate: 'AB-123', color: 'Silver' });
    const { customerId } = vehicle;
    const vehicleWrite = buildVehicleWrite({ customerId, plate: 'AB-123', color: 'Gray', year: 2019 });
    await queueOffline(app, vehicleWrite, buildLaterWrite(vehicleWrite.payload));
    await reconnectAndSync(app);
    await app.store.dispatch(mergeIntoExistingVehicle(app.store.getState().outbox[0], { vehicle, customerId }));
    await app.store.dispatch(synchronizeRecords());
    return shop;
  }

  test('using the existing vehicle adds only the details that it lacks', async () => {
    const shop = await mergeDuplicateVehicle(buildOrderWrite);

    expect(await listServerRecords(shop, '/vehicles')).toMatchObject([{ color: 'Silver', year: 2019 }]);
  });

  test('using the existing vehicle does not apply a delete of the duplicate to it', async () => {
    const shop = await mergeDuplicateVehicle(({ id }) => ({ type: 'deleteVehicle', payload: { id } }));

    expect(await listServerRecords(shop, '/vehicles')).toHaveLength(1);
  });
});
