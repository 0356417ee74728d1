import { randomUUID } from 'node:crypto';

import { addLine, addPayment, createOrderInStatus, createShop, getOrder } from '../../../dev/testing/factories';
import { issueReceipt, voidReceipt } from '../../src/actions/receiptActions';
import { buildStatusWrites } from '../../src/store/operations/statusOperations';
import { selectOrder } from '../../src/store/recordSelectors';
import { queueWrite, queueWrites } from '../../src/sync/queueWrites';
import { synchronizeRecords } from '../../src/sync/synchronizeRecords';
import { createSignedInPhone, launchStore } from '../support/phone';

/** `receiptFields` pay the total of `order`, which is ready. */
async function launchWithReadyOrder() {
  const shop = await createShop();
  const order = await createOrderInStatus(shop.client, 'ready');
  const phone = await createSignedInPhone(shop);
  const receiptFields = { id: randomUUID(), paymentMethod: 'card', amountPaid: '100.00' };
  return { client: shop.client, order, phone, receiptFields, store: await launchStore(phone) };
}

test.each([
  ['a line', addLine],
  ['a payment', addPayment],
])('issuing stops when another phone has added %s that the user has not seen', async (_, addChild) => {
  const { client, order, receiptFields, store } = await launchWithReadyOrder();
  await addChild(client, order);

  await expect(store.dispatch(issueReceipt(order, receiptFields))).rejects.toMatchObject({ code: 'total_changed' });
});

test('issuing stops while the order has a rejected write', async () => {
  const { order, receiptFields, store } = await launchWithReadyOrder();
  const refund = { orderId: order.id, id: randomUUID(), paymentMethod: 'cash', amount: '-5.00' };
  await store.dispatch(queueWrite('createPayment', refund));

  await expect(store.dispatch(issueReceipt(order, receiptFields))).rejects.toMatchObject({ code: 'order_not_synced' });
});

test('issuing again with the same id resolves to the first receipt', async () => {
  const { order, receiptFields, store } = await launchWithReadyOrder();
  const receipt = await store.dispatch(issueReceipt(order, receiptFields));

  expect(await store.dispatch(issueReceipt(order, receiptFields))).toEqual(receipt);
});

test('voiding sends a queued delivery first', async () => {
  const { client, order, phone, receiptFields, store } = await launchWithReadyOrder();
  const receipt = await store.dispatch(issueReceipt(order, receiptFields));
  phone.network.setOnline(false);
  await store.dispatch(queueWrites(buildStatusWrites(order, 'delivered')));
  await store.dispatch(synchronizeRecords());
  phone.network.setOnline(true);

  await store.dispatch(voidReceipt(receipt.id, 'Wrong name'));

  expect(await getOrder(client, order)).toMatchObject({
    status: 'delivered',
    receipts: [{ voidReason: 'Wrong name' }],
  });
});

test('the payment of a receipt whose request fails without an outcome is recorded once', async () => {
  const { client, order, phone, receiptFields, store } = await launchWithReadyOrder();
  phone.network.stubResponse('POST /receipts', { status: 404, body: 'Not the API' });

  await expect(store.dispatch(issueReceipt(order, receiptFields))).rejects.toMatchObject({
    code: 'receipt_unconfirmed',
  });
  await store.dispatch(synchronizeRecords());

  expect(await getOrder(client, order)).toMatchObject({ receipts: [], payments: [{ amount: '100.00' }] });
});

/** Resolves to a second store, which was launched from what the phone had stored while it awaited the response. */
async function relaunchDuringIssue({ order, phone, receiptFields, store }) {
  let relaunchedStore;
  phone.network.delayNextResponse('POST /receipts', async () => {
    relaunchedStore = await launchStore(phone);
  });
  await store.dispatch(issueReceipt(order, receiptFields));
  return relaunchedStore;
}

test('a launch after termination during the request shows the payment before any sync', async () => {
  const app = await launchWithReadyOrder();

  const store = await relaunchDuringIssue(app);

  expect(selectOrder(store.getState(), app.order.id).balanceDue).toBe('0.00');
});

test('a launch after termination during the request records no second payment', async () => {
  const app = await launchWithReadyOrder();
  const store = await relaunchDuringIssue(app);

  await store.dispatch(synchronizeRecords());

  expect(store.getState().outbox).toEqual([]);
  expect((await getOrder(app.client, app.order)).payments).toHaveLength(1);
});

test('a refused receipt leaves no payment for the next launch', async () => {
  const { client, order, phone, receiptFields, store } = await launchWithReadyOrder();
  await addLine(client, order);
  await expect(store.dispatch(issueReceipt(order, receiptFields))).rejects.toThrow();

  const relaunchedStore = await launchStore(phone);

  expect(relaunchedStore.getState().outbox).toEqual([]);
});
