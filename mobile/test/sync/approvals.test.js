import { addLine, createShop, getOrder } from '../../../dev/testing/factories';
import { createQuotedOrder, createTwoLineOrder, editLine } from '../../../dev/testing/quoteFactories';
import { acceptQuote, approveInPerson } from '../../src/actions/quoteActions';
import { listEntryStates, openStore, reconnectAndSync } from '../support/syncedStore';

const PHONE_APPROVAL = { approvedByName: 'Dana Webb', approvalMethod: 'phone', declinedLineIds: [] };

async function openOfflineStore(shop) {
  const app = await openStore(shop);
  app.phone.network.setOnline(false);
  return app;
}

test('an in-person approval answers the sent quote that has the current lines', async () => {
  const shop = await createShop();
  const order = await createQuotedOrder(shop.client);
  const app = await openOfflineStore(shop);

  await app.store.dispatch(approveInPerson(order));
  await reconnectAndSync(app);

  expect((await getOrder(shop.client, order)).quotes).toMatchObject([{ number: 'Q-000001', status: 'accepted' }]);
});

test('an offline approval is refused when another phone changed the work at the same total', async () => {
  const shop = await createShop();
  const order = await createTwoLineOrder(shop.client);
  const app = await openOfflineStore(shop);
  await app.store.dispatch(approveInPerson(order));

  await editLine(shop.client, order.lines[0], { description: 'Coolant flush' });
  await reconnectAndSync(app);

  expect(listEntryStates(app.store)).toEqual(['total_changed']);
});

test('accepting a sent quote keeps a line that was added after it', async () => {
  const shop = await createShop();
  const order = await addLine(shop.client, await createQuotedOrder(shop.client), { description: 'Caliper' });
  const app = await openOfflineStore(shop);

  await app.store.dispatch(acceptQuote(order.quotes[0], PHONE_APPROVAL));
  await reconnectAndSync(app);

  expect(await getOrder(shop.client, order)).toMatchObject({ lines: order.lines, quotes: [{ status: 'accepted' }] });
});

test('an approval with a time in the future is not queued', async () => {
  const shop = await createShop();
  const { quotes } = await createQuotedOrder(shop.client);
  const { store } = await openOfflineStore(shop);

  const result = store.dispatch(acceptQuote(quotes[0], { ...PHONE_APPROVAL, approvedAt: '2099-01-01T10:00:00.000Z' }));

  await expect(result).rejects.toMatchObject({ details: { fieldErrors: { approvedAt: expect.any(String) } } });
  expect(listEntryStates(store)).toEqual([]);
});
