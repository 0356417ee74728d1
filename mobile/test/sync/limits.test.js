import { Buffer } from 'node:buffer';
import { randomUUID } from 'node:crypto';

import { createOrder, createOrderInStatus, createShop } from '../../../dev/testing/factories';
import { sendDraft } from '../../src/actions/quoteActions';
import { issueReceipt } from '../../src/actions/receiptActions';
import { selectOrder } from '../../src/store/recordSelectors';
import { cacheRecords } from '../../src/sync/cacheUpdates';
import { queueWrite } from '../../src/sync/queueWrites';
import { synchronizeRecords } from '../../src/sync/synchronizeRecords';
import { startSyncSchedule } from '../../src/sync/syncSchedule';
import { getErrorMessage } from '../../src/utils/AppError';
import { launchStore } from '../support/phone';
import { buildCustomerWrite, listEntryStates, openStore, queueOffline, reconnectAndSync } from '../support/syncedStore';

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

/** Resolves to a phone whose cached order has 500 notes of 5,000 characters. */
async function openLargeOrder() {
  const shop = await createShop();
  const emptyOrder = await createOrder(shop.client);
  const { phone, store } = await openStore(shop);
  const notes = Array.from({ length: 500 }, () => ({ id: randomUUID(), text: 'n'.repeat(5000) }));
  const order = { ...emptyOrder, notes, syncVersion: emptyOrder.syncVersion + 1 };
  await store.dispatch(
    cacheRecords({ cacheKey: store.getState().cache.cacheKey, tableName: 'orders', records: [order] }),
  );
  return { phone, store, order };
}

test('an order of 2.5 MB is stored in values under 1 MB, and opens after a restart', async () => {
  const { phone, order } = await openLargeOrder();

  const store = await launchStore(phone);

  expect([...phone.storage.values.values()].some((text) => Buffer.byteLength(text) > 1_000_000)).toBe(false);
  expect(selectOrder(store.getState(), order.id).notes).toHaveLength(500);
});

test('a note past the limit is refused before it is queued', async () => {
  const { store, order } = await openLargeOrder();

  const message = await store
    .dispatch(queueWrite('createNote', { orderId: order.id, id: randomUUID(), text: 'One more' }))
    .catch(getErrorMessage);

  expect(message).toBe('An order can have at most 500 notes.');
  expect(listEntryStates(store)).toEqual([]);
});

describe('a write past the rate limit', () => {
  async function queueRateLimitedWrite() {
    const { phone, store } = await openStore(await createShop());
    await queueOffline({ phone, store }, buildCustomerWrite());
    phone.network.stubResponse('POST /customers', {
      status: 429,
      body: { code: 'rate_limited', retryAfterSeconds: 42 },
    });
    await reconnectAndSync({ phone, store });
    return { phone, store };
  }

  test('waits, and does not count as a failed sync', async () => {
    const { store } = await queueRateLimitedWrite();

    expect(listEntryStates(store)).toEqual(['waiting']);
    expect(store.getState().connection.hasSyncFailed).toBe(false);
  });

  test('is sent after Retry-After', async () => {
    const { phone, store } = await queueRateLimitedWrite();
    const waitForRun = () => store.dispatch((dispatch, getState, { syncRunner }) => syncRunner.getCurrentRun());
    jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
    const stopSchedule = store.dispatch(startSyncSchedule());
    await store.dispatch(synchronizeRecords());
    phone.network.removeStub('POST /customers');

    await jest.advanceTimersByTimeAsync(41_999).then(waitForRun);
    expect(listEntryStates(store)).toEqual(['waiting']);
    await jest.advanceTimersByTimeAsync(1).then(waitForRun);
    expect(listEntryStates(store)).toEqual([]);
    stopSchedule();
  });
});

describe.each([
  [
    'Send',
    'received',
    (order, id) => sendDraft(order, { id, validUntil: '2090-01-01', total: order.total }),
    (id) => `POST /quotes/${id}/send`,
  ],
  [
    'Issue',
    'ready',
    (order, id) => issueReceipt(order, { id, paymentMethod: 'card', amountPaid: '0' }),
    () => 'POST /receipts',
  ],
])('%s on a silent connection', (_, status, buildAction, getRequestLine) => {
  /** `silenceRequest(requestLine)` resolves once such a request is waiting for a response that never comes. */
  async function openOrder() {
    const shop = await createShop();
    const order = await createOrderInStatus(shop.client, status);
    const { phone, store } = await openStore(shop);
    const silenceRequest = (requestLine) =>
      new Promise((resolve) => phone.network.delayNextResponse(requestLine, () => new Promise(() => resolve())));
    jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
    return { order, store, silenceRequest };
  }

  test('fails after 15 s when its own request gets no response', async () => {
    const { order, store, silenceRequest } = await openOrder();
    const id = randomUUID();
    const handleError = jest.fn();
    store.dispatch(buildAction(order, id)).catch(handleError);
    await silenceRequest(getRequestLine(id));

    await jest.advanceTimersByTimeAsync(15_000);

    expect(handleError).toHaveBeenCalledWith(expect.objectContaining({ code: 'offline' }));
  });

  test('fails after 15 s when an earlier sync gets no response', async () => {
    const { order, store, silenceRequest } = await openOrder();
    const handleError = jest.fn();
    store.dispatch(synchronizeRecords());
    await silenceRequest('GET /sync');
    store.dispatch(buildAction(order, randomUUID())).catch(handleError);

    await jest.advanceTimersByTimeAsync(15_000);

    expect(handleError).toHaveBeenCalledWith(expect.objectContaining({ code: 'offline' }));
  });
});
