import { createApiClient, readBody } from '../../../dev/testing/apiClient';
import { addMember, createOrder, createReminder, createShop } from '../../../dev/testing/factories';
import { reconcileAlerts, refreshOtherCompanyAlerts } from '../../src/actions/alertActions';
import { signOut } from '../../src/actions/sessionActions';
import { synchronizeRecords } from '../../src/sync/synchronizeRecords';
import { openStore, queueOffline } from '../support/syncedStore';

async function syncAndListAlerts({ phone, store }) {
  await store.dispatch(synchronizeRecords());
  await store.dispatch(reconcileAlerts());
  return phone.notifications.listScheduledAlerts();
}

/** Resolves to a store whose phone has scheduled the alert of `reminder`. */
async function openStoreWithAlert() {
  const shop = await createShop();
  const reminder = await createReminder(shop.client);
  const app = await openStore(shop);
  expect(await syncAndListAlerts(app)).toHaveLength(1);
  return { ...app, shop, reminder };
}

test('an edit on another phone moves the alert', async () => {
  const app = await openStoreWithAlert();

  await readBody(app.shop.client.patch(`/reminders/${app.reminder.id}`, { dueAt: '2091-01-01T08:00:00.000Z' }));

  expect(await syncAndListAlerts(app)).toMatchObject([{ dueAt: '2091-01-01T08:00:00.000Z' }]);
});

test('completing on another phone cancels the alert', async () => {
  const app = await openStoreWithAlert();

  await readBody(app.shop.client.patch(`/reminders/${app.reminder.id}`, { done: true }));

  expect(await syncAndListAlerts(app)).toEqual([]);
});

test('deleting on another phone cancels the alert', async () => {
  const app = await openStoreWithAlert();

  await readBody(app.shop.client.delete(`/reminders/${app.reminder.id}`));

  expect(await syncAndListAlerts(app)).toEqual([]);
});

test.each([
  ['deleteOrder', 'id'],
  ['deleteCustomer', 'customerId'],
])('%s while offline cancels the alert of a linked reminder', async (type, idName) => {
  const shop = await createShop();
  const order = await createOrder(shop.client);
  await createReminder(shop.client, { orderId: order.id });
  const app = await openStore(shop);
  await syncAndListAlerts(app);

  await queueOffline(app, { type, payload: { id: order[idName] } });

  expect(await syncAndListAlerts(app)).toEqual([]);
});

test('signing out cancels every alert', async () => {
  const app = await openStoreWithAlert();

  await app.store.dispatch(signOut(app.shop.user.id));

  expect(await syncAndListAlerts(app)).toEqual([]);
});

test('a reminder in the past gets no alert', async () => {
  const shop = await createShop();
  await createReminder(shop.client, { dueAt: '2020-03-01T09:00:00.000Z' });

  expect(await syncAndListAlerts(await openStore(shop))).toEqual([]);
});

test('another member’s reminder gets no alert', async () => {
  const shop = await createShop();
  await createReminder((await addMember(shop, 'manager')).client);

  expect(await syncAndListAlerts(await openStore(shop))).toEqual([]);
});

test('only the nearest 60 reminders are scheduled', async () => {
  const shop = await createShop();
  const dueTimes = Array.from({ length: 61 }, (_, index) => `${2090 + index}-03-01T09:00:00.000Z`);
  await Promise.all(dueTimes.map((dueAt) => createReminder(shop.client, { dueAt })));

  const alerts = await syncAndListAlerts(await openStore(shop));

  expect(alerts.map((alert) => alert.dueAt)).toEqual(dueTimes.slice(0, 60));
});

test('a reminder of a company that is not open gets an alert that names the company', async () => {
  const shop = await createShop({ plan: 'pro' });
  const { id: companyId } = await readBody(shop.client.post('/companies', { name: 'Second Shop' }));
  await createReminder(createApiClient({ accessToken: shop.accessToken, companyId }));
  const app = await openStore(shop);

  await app.store.dispatch(refreshOtherCompanyAlerts());

  expect(await syncAndListAlerts(app)).toMatchObject([{ companyId, body: 'Second Shop' }]);
});
