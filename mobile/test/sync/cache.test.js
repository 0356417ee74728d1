import { randomUUID } from 'node:crypto';

import { DAY_MS } from '@hoistbook/domain';

import { readBody } from '../../../dev/testing/apiClient';
import { addMember, changeStatus, createOrder, createShop } from '../../../dev/testing/factories';
import { insertCustomersAndVehicles } from '../../../dev/testing/largeShop';
import { historyCompleted } from '../../src/store/cacheSlice';
import { selectCustomers, selectOrder, selectOrders, selectVehicles } from '../../src/store/recordSelectors';
import { refreshAccount } from '../../src/sync/account';
import { cacheRecords } from '../../src/sync/cacheUpdates';
import { fetchOrders, requestOrder } from '../../src/sync/directRequests';
import { evictOldOrders } from '../../src/sync/evictOldOrders';
import { prefetchBoardHistories, selectIsHistoryComplete } from '../../src/sync/orderHistories';
import { queueWrite } from '../../src/sync/queueWrites';
import { synchronizeRecords } from '../../src/sync/synchronizeRecords';
import { createPhone, launchStore } from '../support/phone';
import { buildCustomerWrite, listEntryStates, openStore, queueOffline, reconnectAndSync } from '../support/syncedStore';

const getTimeDaysAgo = (dayCount) => new Date(Date.now() - dayCount * DAY_MS).toISOString();

/** Resolves to `{ phone, store }`, signed in and before the first sync. */
async function openUnsyncedStore(shop) {
  const phone = await createPhone();
  await phone.tokenStorage.saveTokens(shop);
  const store = await launchStore(phone);
  await store.dispatch(refreshAccount());
  return { phone, store };
}

describe('late responses', () => {
  async function deleteOrderDuring(requestLine) {
    const shop = await createShop();
    const order = await createOrder(shop.client);
    const { phone, store } = await openStore(shop);
    phone.network.delayNextResponse(requestLine, async () => {
      await readBody(shop.client.delete(`/orders/${order.id}`));
      await store.dispatch(synchronizeRecords());
    });
    return { store, order };
  }

  test('a list of orders does not bring back a deleted order', async () => {
    const { store } = await deleteOrderDuring('GET /orders');

    await store.dispatch(fetchOrders({}));

    expect(selectOrders(store.getState())).toEqual([]);
  });

  test('the response to a direct write does not bring back a deleted order', async () => {
    const { store, order } = await deleteOrderDuring('POST /notes');

    await store.dispatch(requestOrder({ method: 'POST', url: '/notes', data: { orderId: order.id, text: 'Late' } }));

    expect(selectOrders(store.getState())).toEqual([]);
  });

  test('a record that was sent and then deleted before the first pull does not stay', async () => {
    const shop = await createShop();
    const app = await openUnsyncedStore(shop);
    const write = buildCustomerWrite();
    await queueOffline(app, write);
    app.phone.network.delayNextResponse('POST /customers', () => shop.client.delete(`/customers/${write.payload.id}`));

    await reconnectAndSync(app);

    expect(selectCustomers(app.store.getState())).toEqual([]);
  });
});

describe('a poll that returns no changes', () => {
  async function openSyncedStore() {
    const shop = await createShop();
    await createOrder(shop.client);
    return openStore(shop);
  }

  test('leaves the state object as it is, so that nothing renders', async () => {
    const { store } = await openSyncedStore();
    const state = store.getState();

    await store.dispatch(synchronizeRecords());

    expect(store.getState()).toBe(state);
  });

  test('writes nothing to storage', async () => {
    const { phone, store } = await openSyncedStore();
    const multiSet = jest.spyOn(phone.storage, 'multiSet');

    await store.dispatch(synchronizeRecords());

    expect(multiSet).not.toHaveBeenCalled();
  });
});

test('a role change rebuilds the stored cache and keeps the outbox', async () => {
  const shop = await createShop();
  const manager = await addMember(shop, 'manager');
  await createOrder(shop.client);
  const app = await openStore(manager);
  await queueOffline(app, buildCustomerWrite());
  const [membership] = app.store.getState().session.memberships;
  await readBody(shop.client.patch(`/team/${membership.id}`, { role: 'staff' }));

  await reconnectAndSync(app);

  expect([...app.phone.storage.values.values()].join()).not.toContain('Grinding noise');
  expect(listEntryStates(await launchStore(app.phone))).toEqual(['forbidden']);
});

describe('histories', () => {
  async function prefetchOldVisit() {
    const shop = await createShop();
    const updatedAt = getTimeDaysAgo(200);
    const oldOrder = await createOrder(shop.client, { updatedAt });
    await changeStatus(shop.client, oldOrder, 'cancelled', { updatedAt });
    await createOrder(shop.client, { vehicle: { id: oldOrder.vehicleId, customerId: oldOrder.customerId } });
    const { phone, store } = await openStore(shop);
    await store.dispatch(prefetchBoardHistories());
    return { phone, oldOrder };
  }

  test('the history of a vehicle on the board is stored and marked complete', async () => {
    const { phone, oldOrder } = await prefetchOldVisit();

    const state = (await launchStore(phone)).getState();

    expect(selectOrder(state, oldOrder.id).status).toBe('cancelled');
    expect(selectIsHistoryComplete(state, oldOrder.vehicleId)).toBe(true);
  });

  test('a complete history is not fetched again', async () => {
    const { phone } = await prefetchOldVisit();

    await (await launchStore(phone)).dispatch(prefetchBoardHistories());

    expect(phone.network.requestLines.filter((line) => line === 'GET /orders')).toHaveLength(1);
  });
});

describe('the bound on old orders', () => {
  function buildClosedOrder(fields) {
    const ids = { id: randomUUID(), vehicleId: randomUUID(), customerId: randomUUID() };
    return { ...ids, status: 'delivered', closedAt: getTimeDaysAgo(100), balanceDue: '0.00', ...fields };
  }

  /** Caches 500 old orders and `orders`, marks the histories of `historyIds` complete, and evicts. Resolves to the state. */
  async function evictFromFullCache(orders, historyIds = []) {
    const { store } = await openStore(await createShop());
    const { cacheKey } = store.getState().cache;
    const records = [...Array.from({ length: 500 }, () => buildClosedOrder()), ...orders];
    await store.dispatch(cacheRecords({ cacheKey, tableName: 'orders', records }));
    historyIds.forEach((id) => store.dispatch(historyCompleted({ cacheKey, id })));
    await store.dispatch(evictOldOrders());
    return store.getState();
  }

  test('the oldest order beyond 500 is evicted', async () => {
    const order = buildClosedOrder({ closedAt: getTimeDaysAgo(900) });

    const state = await evictFromFullCache([order]);

    expect(selectOrders(state)).toHaveLength(500);
    expect(selectOrder(state, order.id)).toBeUndefined();
  });

  test('recent orders, unpaid orders and the history of a vehicle on the board do not count', async () => {
    const openOrder = buildClosedOrder({ status: 'received', closedAt: null });

    const state = await evictFromFullCache([
      buildClosedOrder({ closedAt: getTimeDaysAgo(89) }),
      buildClosedOrder({ balanceDue: '40.00' }),
      openOrder,
      buildClosedOrder({ vehicleId: openOrder.vehicleId }),
    ]);

    expect(selectOrders(state)).toHaveLength(504);
  });

  test('a fetched history is evicted after newer orders', async () => {
    const order = buildClosedOrder({ closedAt: getTimeDaysAgo(900) });

    const state = await evictFromFullCache([order], [order.vehicleId]);

    expect(selectOrder(state, order.id)).toEqual(order);
  });

  test('a history that loses an order is no longer complete', async () => {
    const customerId = randomUUID();
    const orders = Array.from({ length: 501 }, () => buildClosedOrder({ customerId }));

    const state = await evictFromFullCache(orders, [customerId]);

    expect(selectIsHistoryComplete(state, customerId)).toBe(false);
  });
});

describe('with 20,000 customers and 25,000 vehicles', () => {
  const progressValues = new Set();
  let phone;
  let writtenByteCount;

  beforeAll(async () => {
    const shop = await createShop();
    await insertCustomersAndVehicles(shop.company.id, { customerCount: 20_000, vehicleCount: 25_000 });
    const app = await openUnsyncedStore(shop);
    const { store } = app;
    phone = app.phone;
    store.subscribe(() => progressValues.add(store.getState().cache.firstSyncProgress));
    await store.dispatch(synchronizeRecords());

    const multiSet = jest.spyOn(phone.storage, 'multiSet');
    await store.dispatch(queueWrite('updateVehicle', { id: selectVehicles(store.getState())[0].id, color: 'Red' }));
    await store.dispatch(synchronizeRecords());
    writtenByteCount = Buffer.byteLength(multiSet.mock.calls.flat(3).join(''));
  });

  test('a restart reads every record', async () => {
    const state = (await launchStore(phone)).getState();

    expect(selectCustomers(state).length).toBe(20_000);
    expect(selectVehicles(state).length).toBe(25_000);
    expect(selectVehicles(state).filter((vehicle) => vehicle.color === 'Red')).toHaveLength(1);
  });

  test('no stored value exceeds 1 MB', () => {
    const byteCounts = [...phone.storage.values.values()].map((text) => Buffer.byteLength(text));

    expect(Math.max(...byteCounts)).toBeLessThan(1_000_000);
  });

  test('one edit rewrites under 200 KB', () => {
    expect(writtenByteCount).toBeLessThan(200_000);
  });

  test('the first sync reports its progress in small steps', () => {
    expect(progressValues.size).toBeGreaterThan(50);
    expect([...progressValues].at(-1)).toBe(1);
  });
});
