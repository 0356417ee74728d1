import { randomUUID } from 'node:crypto';

import { readBody } from '../../../dev/testing/apiClient';
import { addLine, addMember, createCustomer, createOrder, createShop, getOrder } from '../../../dev/testing/factories';
import { addMedia } from '../../../dev/testing/mediaFactories';
import { selectRejectionMessage } from '../../src/screens/sync/rejectionMessages';
import { selectCustomers, selectOpenOrders } from '../../src/store/recordSelectors';
import { queueWrites } from '../../src/sync/queueWrites';
import { synchronizeRecords } from '../../src/sync/synchronizeRecords';
import { launchStore } from '../support/phone';
import {
  buildCheckInWrites,
  buildCustomerWrite,
  buildLineWrite,
  listEntryStates,
  listServerRecords,
  openStore,
  queueOffline,
  reconnectAndSync,
} from '../support/syncedStore';

const SERVER_ERROR = { status: 500, body: { code: 'internal', message: 'internal server error' } };

async function synchronizeRepeatedly(store, runCount) {
  for (let runIndex = 0; runIndex < runCount; runIndex++) {
    await store.dispatch(synchronizeRecords());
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
    await app.store.dispatch(synchronizeRecords());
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
    phone.network.stubResponse('GET /sync', { status: 200, body: { serverTime: new Date().toISOString() } });

    const { error } = await store.dispatch(synchronizeRecords());

    expect(phone.logger.logError).toHaveBeenCalledWith('sync failed', error);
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

  test('a manager’s delete that arrives after a demotion is listed, because the note still exists', async () => {
    const shop = await createShop();
    const manager = await addMember(shop, 'manager');
    const { id: orderId } = await createOrder(shop.client);
    const { notes } = await readBody(shop.client.post('/notes', { orderId, text: 'Pads worn' }));
    const app = await openStore(manager);
    await queueOffline(app, { type: 'deleteNote', payload: { orderId, id: notes[0].id } });
    await readBody(shop.client.patch(`/team/${manager.membership.id}`, { role: 'staff' }));

    await reconnectAndSync(app);

    expect(listEntryStates(app.store)).toEqual(['not_found']);
  });

  test('a demoted manager’s note on a hidden order is not explained as a deleted order', async () => {
    const shop = await createShop();
    const manager = await addMember(shop, 'manager');
    const order = await createOrder(shop.client);
    const app = await openStore(manager);
    await queueOffline(app, { type: 'createNote', payload: { orderId: order.id, id: randomUUID(), text: 'Leak' } });
    await readBody(shop.client.patch(`/team/${manager.membership.id}`, { role: 'staff' }));

    await reconnectAndSync(app);

    const state = app.store.getState();
    expect(selectRejectionMessage(state, state.outbox[0])).toMatch(/no longer available to you/);
  });

  test('a technician’s delete of their photo is applied after the order was reassigned', async () => {
    const shop = await createShop();
    const technician = await addMember(shop, 'staff');
    const order = await createOrder(shop.client, { assignedTo: technician.user.id });
    const { id } = await addMedia(technician.client, order);
    const app = await openStore(technician);
    await queueOffline(app, { type: 'deleteMedia', payload: { orderId: order.id, id } });
    await readBody(shop.client.patch(`/orders/${order.id}`, { assignedTo: null }));

    await reconnectAndSync(app);

    expect((await getOrder(shop.client, order)).media).toEqual([]);
  });
});
