import { waitFor } from '@testing-library/react-native';

import { readBody } from '../../../dev/testing/apiClient';
import { createShop } from '../../../dev/testing/factories';
import {
  purchaseProduct,
  restorePurchases,
  verifyStoredPurchase,
  watchPurchases,
} from '../../src/actions/purchaseActions';
import { fetchSubscription } from '../../src/actions/subscriptionActions';
import { billing as unboundBilling } from '../../src/services/billing';
import { selectCompany } from '../../src/store/sessionSelectors';
import { createSignedInPhone, launchStore } from '../support/phone';

const PRO_PRODUCT = { platform: 'ios', productId: 'hoistbook_pro' };
const UNKNOWN_PURCHASE = { ...PRO_PRODUCT, purchaseToken: 'unknown' };

const stopFunctions = [];

afterEach(() => stopFunctions.splice(0).forEach((stopWatching) => stopWatching()));

async function launchOwnerStore(plan) {
  const shop = await createShop({ plan });
  const phone = await createSignedInPhone(shop);
  return { shop, phone, store: await launchStore(phone) };
}

function startWatching(store) {
  stopFunctions.push(store.dispatch(watchPurchases()));
}

async function buyProduct(store, product = PRO_PRODUCT) {
  return store.dispatch(purchaseProduct(product, await store.dispatch(fetchSubscription())));
}

/** Buys Pro, and loses the connection while the store's sheet is open. */
async function buyProWhileDisconnecting({ phone, store }) {
  const subscription = await store.dispatch(fetchSubscription());
  phone.network.setOnline(false);
  await expect(store.dispatch(purchaseProduct(PRO_PRODUCT, subscription))).rejects.toMatchObject({
    code: 'purchase_unconfirmed',
  });
}

test('a plan change passes the token of the current subscription and the id of the buyer to the store', async () => {
  const { shop, phone, store } = await launchOwnerStore('basic');
  jest.spyOn(phone.billing, 'purchase');

  await buyProduct(store);

  expect(phone.billing.purchase).toHaveBeenCalledWith(
    'hoistbook_pro',
    `fake:basic:active:${shop.user.id}`,
    shop.user.id,
  );
});

test.each([
  ['a grant outranks', { source: 'grant', state: 'active', purchaseToken: null }],
  ['is on hold', { state: 'expired' }],
])('a purchase replaces a subscription that %s', async (description, fields) => {
  const { shop, phone, store } = await launchOwnerStore('basic');
  jest.spyOn(phone.billing, 'purchase');
  const subscription = await store.dispatch(fetchSubscription());

  await store.dispatch(purchaseProduct(PRO_PRODUCT, { ...subscription, ...fields }));

  expect(phone.billing.purchase.mock.lastCall[1]).toBe(`fake:basic:active:${shop.user.id}`);
});

test('the store is not opened while a payment is pending', async () => {
  const { store } = await launchOwnerStore('none');
  const subscription = { storeSubscriptions: [], pendingPurchase: UNKNOWN_PURCHASE };

  await expect(store.dispatch(purchaseProduct(PRO_PRODUCT, subscription))).rejects.toMatchObject({
    code: 'purchase_pending',
  });
});

test('the store is not opened while the other store bills the plan', async () => {
  const { phone, store } = await launchOwnerStore('basic');
  jest.spyOn(phone.billing, 'purchase');

  await expect(buyProduct(store, { ...PRO_PRODUCT, platform: 'android' })).rejects.toMatchObject({
    code: 'billed_by_other_store',
  });

  expect(phone.billing.purchase).not.toHaveBeenCalled();
});

test('an unverified purchase is verified on reconnect', async () => {
  const { phone, store } = await launchOwnerStore('none');
  startWatching(store);
  await buyProWhileDisconnecting({ phone, store });

  phone.network.setOnline(true);

  await waitFor(() => expect(selectCompany(store.getState()).plan).toBe('pro'));
});

test('an unverified purchase is verified after a restart', async () => {
  const { phone, store } = await launchOwnerStore('none');
  await buyProWhileDisconnecting({ phone, store });
  phone.network.setOnline(true);

  const restartedStore = await launchStore(phone);
  startWatching(restartedStore);

  await waitFor(() => expect(selectCompany(restartedStore.getState()).plan).toBe('pro'));
});

test('a purchase that the server rejects is not retried', async () => {
  const { phone, store } = await launchOwnerStore('none');
  jest.spyOn(phone.billing, 'purchase').mockResolvedValue(UNKNOWN_PURCHASE);
  await expect(buyProduct(store)).rejects.toMatchObject({ code: 'validation' });

  expect(await store.dispatch(verifyStoredPurchase())).toBeNull();
});

test('a change that the store reports through onChange reaches the server', async () => {
  const { shop, phone, store } = await launchOwnerStore('none');
  await buyProduct(store);
  startWatching(store);

  await phone.billing.setOutcome('expired');

  await waitFor(async () => expect((await readBody(shop.client.get('/subscription'))).state).toBe('expired'));
});

test('restoring continues after a purchase that the store no longer knows', async () => {
  const { phone, store } = await launchOwnerStore('none');
  const purchases = [UNKNOWN_PURCHASE, await phone.billing.purchase('hoistbook_basic')];
  jest.spyOn(phone.billing, 'restore').mockResolvedValue(purchases);

  await store.dispatch(restorePurchases());

  expect(selectCompany(store.getState()).plan).toBe('basic');
});

test('a purchase made while a company of another owner is open applies to the own company', async () => {
  const ownShop = await createShop({ plan: 'basic' });
  const otherShop = await createShop({ plan: 'basic' });
  const { code } = await readBody(otherShop.client.post('/team', { role: 'manager' }));
  await readBody(ownShop.client.post('/invites/accept', { code }));
  const store = await launchStore(await createSignedInPhone({ ...ownShop, company: otherShop.company }));

  const { company } = await buyProduct(store);

  expect(company).toMatchObject({ id: ownShop.company.id, plan: 'pro' });
  expect(selectCompany(store.getState())).toMatchObject({ id: otherShop.company.id, plan: 'basic' });
});

test.each(['getProducts', 'purchase', 'restore'])('without a store binding, %s reports billing_unavailable', (method) =>
  expect(unboundBilling[method]()).rejects.toMatchObject({ code: 'billing_unavailable' }),
);
