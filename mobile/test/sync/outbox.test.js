import { readBody } from '../../../dev/testing/apiClient';
import {
  addLine,
  addMember,
  createCustomer,
  createOrder,
  createShop,
  createVehicle,
  getOrder,
  setPlan,
} from '../../../dev/testing/factories';
import { selectCustomer, selectCustomers, selectOpenOrders } from '../../src/store/recordSelectors';
import { queueWrite, queueWrites } from '../../src/sync/queueWrites';
import { applyEntryAgain, mergeIntoExistingVehicle, retryEntry } from '../../src/sync/resolveEntries';
import { synchronize } from '../../src/sync/synchronize';
import { launchStore } from '../support/phone';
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

async function synchronizeRepeatedly(store, runCount) {
  for (let runIndex = 0; runIndex < runCount; runIndex++) {
    await store.dispatch(synchronize());
  }
}

describe('sending', () => {
  test('offline writes survive a restart and show as pending', async () => {
    const app = await openStore(await createShop());
    await queueOffline(app, ...buildCheckInWrites());

    const store = await launchStore(app.phone);

    expect(selectOpenOrders(store.getState())).toMatchObject([{ complaint: 'Oil change', isPending: true }]);
  });

  test('writes from before and after a restart arrive in order', async () => {
    const shop = await createShop();
    const order = await createOrder(shop.client);
    const app = await openStore(shop);
    await queueOffline(app, buildLineWrite(order, { description: 'First' }));
    await queueOffline(app, buildLineWrite(order, { description: 'Second' }));
    const restartedApp = { phone: app.phone, store: await launchStore(app.phone) };
    await queueOffline(restartedApp, buildLineWrite(order, { description: 'Third' }));

    await reconnectAndSync(restartedApp);

    const { lines } = await getOrder(shop.client, order);
    expect(lines.map((line) => line.description)).toEqual(['First', 'Second', 'Third']);
  });

  test('an order keeps the time at which it was created offline', async () => {
    const shop = await createShop();
    const app = await openStore(shop);
    await queueOffline(app, ...buildCheckInWrites());
    const [{ openedAt }] = selectOpenOrders(app.store.getState());

    await reconnectAndSync(app);

    expect(await listServerRecords(shop, '/orders')).toMatchObject([{ openedAt }]);
  });

  test('a lost response to POST /orders leads to one order', async () => {
    const shop = await createShop();
    const { phone, store } = await openStore(shop);
    phone.network.loseNextResponse('POST /orders');

    await store.dispatch(queueWrites(buildCheckInWrites()));
    await synchronizeRepeatedly(store, 2);

    expect(phone.network.requestLines.filter((line) => line === 'POST /orders')).toHaveLength(2);
    expect(await listServerRecords(shop, '/orders')).toMatchObject([{ number: 1 }]);
    expect(listEntryStates(store)).toEqual([]);
  });

  test('when the first of three unrelated writes is rejected, the other two arrive', async () => {
    const shop = await createShop();
    const app = await openStore(shop);
    await queueOffline(app, buildCustomerWrite(''), buildCustomerWrite('Ana'), buildCustomerWrite('Ben'));

    await reconnectAndSync(app);

    expect(await listServerRecords(shop, '/customers')).toMatchObject([{ name: 'Ana' }, { name: 'Ben' }]);
    expect(listEntryStates(app.store)).toEqual(['validation']);
  });

  test('a write is rejected at its fifth status 500, and not before', async () => {
    const app = await openStore(await createShop());
    await queueOffline(app, buildCustomerWrite());
    app.phone.network.stubResponse('POST /customers', SERVER_ERROR);
    app.phone.network.setOnline(true);

    await synchronizeRepeatedly(app.store, 4);
    expect(listEntryStates(app.store)).toEqual(['waiting']);
    await app.store.dispatch(synchronize());
    expect(listEntryStates(app.store)).toEqual(['internal']);
  });

  test.each([429, 503])('a write keeps waiting through status %i', async (status) => {
    const app = await openStore(await createShop());
    await queueOffline(app, buildCustomerWrite());
    app.phone.network.stubResponse('POST /customers', { status, body: { code: 'unavailable' } });
    app.phone.network.setOnline(true);

    await synchronizeRepeatedly(app.store, 6);

    expect(listEntryStates(app.store)).toEqual(['waiting']);
  });

  test('a defect during sync is logged and reported in the store', async () => {
    const { phone, store } = await openStore(await createShop());
    const logError = jest.spyOn(console, 'error').mockImplementationOnce(() => {});
    phone.network.stubResponse('GET /sync', { status: 200, body: { serverTime: new Date().toISOString() } });

    const { error } = await store.dispatch(synchronize());

    expect(logError).toHaveBeenCalledWith(error);
    expect(store.getState().connection).toMatchObject({ isOffline: false, hasSyncFailed: true });
  });
});

describe('deleting', () => {
  test('deleting a customer that someone else deleted leaves nothing to review', async () => {
    const shop = await createShop();
    const { id } = await createCustomer(shop.client);
    const app = await openStore(shop);
    await queueOffline(app, { type: 'deleteCustomer', payload: { id } });
    await readBody(shop.client.delete(`/customers/${id}`));

    await reconnectAndSync(app);

    expect(listEntryStates(app.store)).toEqual([]);
    expect(selectCustomers(app.store.getState())).toEqual([]);
  });

  test('deleting a line that someone else deleted keeps the order', async () => {
    const shop = await createShop();
    const { id: orderId, lines } = await addLine(shop.client, await createOrder(shop.client));
    const app = await openStore(shop);
    await queueOffline(app, { type: 'deleteLine', payload: { orderId, id: lines[0].id } });
    await readBody(shop.client.delete(`/orders/${orderId}/lines/${lines[0].id}`));

    await reconnectAndSync(app);

    expect(listEntryStates(app.store)).toEqual([]);
    expect(selectOpenOrders(app.store.getState())).toMatchObject([{ id: orderId, lines: [] }]);
  });

  test('the delete of a record whose create was rejected stays with that create', async () => {
    const app = await openStore(await createShop());
    const createWrite = buildCustomerWrite('');
    await queueOffline(app, createWrite, { type: 'deleteCustomer', payload: { id: createWrite.payload.id } });

    await reconnectAndSync(app);

    expect(listEntryStates(app.store)).toEqual(['validation', 'not_found']);
  });

  test('a technician’s delete on a reassigned order is listed, because the note still exists', async () => {
    const shop = await createShop();
    const technician = await addMember(shop, 'staff');
    const { id: orderId } = await createOrder(shop.client, { assignedTo: technician.user.id });
    const { notes } = await readBody(technician.client.post('/notes', { orderId, text: 'Wrong car' }));
    const app = await openStore(technician);
    await queueOffline(app, { type: 'deleteNote', payload: { orderId, id: notes[0].id } });
    await readBody(shop.client.patch(`/orders/${orderId}`, { assignedTo: null }));

    await reconnectAndSync(app);

    expect(listEntryStates(app.store)).toEqual(['not_found']);
  });
});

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

    await store.dispatch(synchronize());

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

  test('applying an edit again does not defeat the user’s own later edit', async () => {
    const { shop, app, id } = await queueLosingEdit();
    await reconnectAndSync(app);
    await queueOffline(app, { type: 'updateCustomer', payload: { id, notes: 'Prefers texts' } });

    await app.store.dispatch(applyEntryAgain(app.store.getState().outbox[0]));
    await reconnectAndSync(app);

    expect(await listServerRecords(shop, '/customers')).toMatchObject([{ name: 'Loser', notes: 'Prefers texts' }]);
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

    await store.dispatch(synchronize());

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
    await app.store.dispatch(synchronize());

    expect(await listServerRecords(shop, '/orders')).toHaveLength(1);
  });

  test('writes refused for a lapsed plan are kept, and arrive after renewal', async () => {
    const shop = await createShop();
    const app = await openStore(shop);
    await queueOffline(app, ...buildCheckInWrites());
    await setPlan(shop, 'basic', 'expired');
    await reconnectAndSync(app);
    expect(listEntryStates(app.store)).toEqual(['limit', 'limit', 'limit']);

    await setPlan(shop, 'basic');
    await app.store.dispatch(synchronize());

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
    await app.store.dispatch(synchronize());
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
