import {
  addPayment,
  changeStatus,
  createOrderInStatus,
  createShop,
  getOrder,
  issueReceipt,
} from '../../../dev/testing/factories';
import { addCredit, createOverpaidAccount, voidReceipt } from '../../../dev/testing/receiptFactories';
import { queueOverpaymentMoves, queuePaymentVoid, queueRefund, queueWriteOff } from '../../src/actions/paymentActions';
import { selectCanResend } from '../../src/screens/sync/entryFixes';
import { selectRejectionMessage } from '../../src/screens/sync/rejectionMessages';
import { selectOrder } from '../../src/store/recordSelectors';
import { reviseEntry } from '../../src/sync/resolveEntries';
import { synchronizeRecords } from '../../src/sync/synchronizeRecords';
import { listEntryStates, openStore, reconnectAndSync } from '../support/syncedStore';

const REFUND = { paymentMethod: 'card', amount: '25.00' };

const createDeliveredOrder = (client) => createOrderInStatus(client, 'delivered');
const createReadyOrder = (client) => createOrderInStatus(client, 'ready');
const createVoidedOrder = async (client) => voidReceipt(client, await createDeliveredOrder(client));
const createUnpaidOrder = async (client) =>
  issueReceipt(client, await createReadyOrder(client), { amountPaid: '60.00' });
const createCancelledOrder = async (client) =>
  changeStatus(client, await issueReceipt(client, await createReadyOrder(client)), 'cancelled');

/** Opens a store that has the result of `createOrder(client)`, with a total of 100.00, and disconnects it. */
async function openOfflineStore(createOrder) {
  const shop = await createShop();
  const order = await createOrder(shop.client);
  const app = await openStore(shop);
  app.phone.network.setOnline(false);

  /** Resolves to the order as the phone then shows it. */
  async function dispatchOffline(action) {
    await app.store.dispatch(action);
    await app.store.dispatch(synchronizeRecords());
    return selectOrder(app.store.getState(), order.id);
  }

  return { app, client: shop.client, order, dispatchOffline };
}

test.each([
  ['25.00 on a paid, delivered order', createDeliveredOrder, '25.00', 'C-000001'],
  ['everything after a void', createVoidedOrder, '100.00', null],
  ['everything after a cancellation', createCancelledOrder, '100.00', 'C-000001'],
])('refunding %s leaves nothing owed, offline and on the server', async (_, createOrder, amount, expectedNumber) => {
  const { app, client, order, dispatchOffline } = await openOfflineStore(createOrder);

  const pendingOrder = await dispatchOffline(queueRefund(order, { ...REFUND, amount }));
  await reconnectAndSync(app);

  expect(pendingOrder.balanceDue).toBe('0.00');
  expect(await getOrder(client, order)).toMatchObject({
    balanceDue: '0.00',
    credits: [{ amount, number: expectedNumber }],
  });
});

test('a refund that does not lower the price is owed again', async () => {
  const { order, dispatchOffline } = await openOfflineStore(createDeliveredOrder);

  const pendingOrder = await dispatchOffline(queueRefund(order, { ...REFUND, lowersPrice: false }));

  expect(pendingOrder.balanceDue).toBe('25.00');
});

test('the credit of a rejected refund is rejected too', async () => {
  const { app, client, order, dispatchOffline } = await openOfflineStore(createDeliveredOrder);
  await dispatchOffline(queueRefund(order, REFUND));
  await addPayment(client, order, { amount: '-100.00' });

  await reconnectAndSync(app);

  expect(listEntryStates(app.store)).toEqual(['refund_exceeds_paid', 'refund_required']);
});

test('correcting the amount of a rejected refund also corrects its credit', async () => {
  const { app, client, order, dispatchOffline } = await openOfflineStore(createDeliveredOrder);
  await dispatchOffline(queueRefund(order, REFUND));
  await addPayment(client, order, { amount: '-90.00' });
  await reconnectAndSync(app);

  await app.store.dispatch(reviseEntry(app.store.getState().outbox[0], { amount: '-10.00' }));
  await reconnectAndSync(app);

  expect((await getOrder(client, order)).credits).toMatchObject([{ amount: '10.00' }]);
});

test('voiding a refund voids its credit note', async () => {
  const { app, client, order, dispatchOffline } = await openOfflineStore(createDeliveredOrder);
  const refundedOrder = await dispatchOffline(queueRefund(order, REFUND));

  await dispatchOffline(queuePaymentVoid(refundedOrder, refundedOrder.payments.at(-1)));
  await reconnectAndSync(app);

  expect(await getOrder(client, order)).toMatchObject({
    balanceDue: '0.00',
    credits: [{ voidedAt: expect.any(String) }],
  });
});

describe('a write-off of a balance that another phone has written off', () => {
  /** Resolves to the store that has the second write-off. */
  async function writeOffTwice() {
    const { app, client, order, dispatchOffline } = await openOfflineStore(createUnpaidOrder);
    await dispatchOffline(queueWriteOff(order, { amount: '40.00', reason: 'Unpaid balance' }));
    await addCredit(client, order, { amount: '40.00' });
    await reconnectAndSync(app);
    return app.store;
  }

  test('is rejected', async () => {
    expect(listEntryStates(await writeOffTwice())).toEqual(['total_changed']);
  });

  test('has a message that names the balance', async () => {
    const state = (await writeOffTwice()).getState();

    expect(selectRejectionMessage(state, state.outbox[0])).toMatch(/^The balance was \$40\.00, but/);
  });

  test('offers no Edit or Retry', async () => {
    const state = (await writeOffTwice()).getState();

    expect(selectCanResend(state, state.outbox[0])).toBe(false);
  });
});

test('a moved overpayment stays off its order when the pull after it fails', async () => {
  const shop = await createShop();
  const { overpaidOrder, unpaidOrder } = await createOverpaidAccount(shop.client);
  const { phone, store } = await openStore(shop);
  phone.network.stubResponse('GET /sync', { status: 404, body: 'Not the API' });

  await store.dispatch(queueOverpaymentMoves([overpaidOrder, unpaidOrder]));
  await store.dispatch(synchronizeRecords());

  expect(listEntryStates(store)).toEqual([]);
  expect(selectOrder(store.getState(), overpaidOrder.id).balanceDue).toBe('0.00');
});
