import { readBody } from '../../../dev/testing/apiClient';
import { createCustomer, createOrder, createShop, createVehicle, getOrder } from '../../../dev/testing/factories';
import { mergeIntoExistingVehicle, moveEntryToOrder } from '../../src/sync/resolveEntries';
import {
  buildCheckInWrites,
  buildLineWrite,
  listServerRecords,
  openStore,
  queueOffline,
  reconnectAndSync,
} from '../support/syncedStore';

async function createTaxExemptVehicle(client) {
  const customer = await createCustomer(client, { isTaxExempt: true });
  return createVehicle(client, { plate: 'AB-123', customerId: customer.id });
}

/** Merges a check-in with one line into a tax-exempt customer's vehicle, and resolves to the server's orders. */
async function mergeCheckIn(lineFields) {
  const shop = await createShop({ partTaxRate: '0.1' });
  const app = await openStore(shop);
  const checkInWrites = buildCheckInWrites({ plate: 'AB-123' });
  await queueOffline(app, ...checkInWrites, buildLineWrite(checkInWrites.at(-1).payload, lineFields));
  const vehicle = await createTaxExemptVehicle(shop.client);
  await reconnectAndSync(app);

  const [vehicleEntry] = app.store.getState().outbox;
  await app.store.dispatch(mergeIntoExistingVehicle(vehicleEntry, { vehicle, customerId: vehicle.customerId }));
  await reconnectAndSync(app);
  return listServerRecords(shop, '/orders');
}

test('a check-in that is merged into a tax-exempt customer’s vehicle loses its tax', async () => {
  expect(await mergeCheckIn({ taxRate: '0.1', hasOwnTaxRate: false })).toMatchObject([{ total: '100.00' }]);
});

test('the zero rate of a tax exemption does not become the own rate of a merged line', async () => {
  expect(await mergeCheckIn({ taxRate: '0.05', hasOwnTaxRate: true })).toMatchObject([
    { lines: [{ taxRate: '0', hasOwnTaxRate: false }] },
  ]);
});

test.each([
  ['gets the shop’s tax', false, '110.00'],
  ['keeps a tax rate of its own', true, '100.00'],
])('a line that moves from a tax-exempt customer’s deleted order %s', async (_, hasOwnTaxRate, expectedTotal) => {
  const shop = await createShop({ partTaxRate: '0.1' });
  const deletedOrder = await createOrder(shop.client, { vehicle: await createTaxExemptVehicle(shop.client) });
  const taxedOrder = await createOrder(shop.client);
  const app = await openStore(shop);
  await queueOffline(app, buildLineWrite(deletedOrder, { taxRate: '0', hasOwnTaxRate }));
  await readBody(shop.client.delete(`/orders/${deletedOrder.id}`));
  await reconnectAndSync(app);

  await app.store.dispatch(moveEntryToOrder(app.store.getState().outbox[0], taxedOrder.id));
  await reconnectAndSync(app);

  expect((await getOrder(shop.client, taxedOrder)).total).toBe(expectedTotal);
});
