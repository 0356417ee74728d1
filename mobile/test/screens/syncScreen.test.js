import { screen, waitFor } from '@testing-library/react-native';

import { readBody } from '../../../dev/testing/apiClient';
import {
  addMember,
  createCustomer,
  createOrder,
  createShop,
  createVehicle,
  getOrder,
  setPlan,
} from '../../../dev/testing/factories';
import { ENTRY_TYPES } from '../../src/screens/sync/entryTypes';
import { OPERATIONS } from '../../src/store/operations';
import { fillFields, findHeading, launchApp, pressButton, pressText, setOnline } from '../support/app';
import {
  buildCheckInWrites,
  buildLineWrite,
  buildOrderWrite,
  listServerRecords,
  openStore,
  queueOffline,
  reconnectAndSync,
} from '../support/syncedStore';

/** Queues `writes` offline, runs `changeServer` as another phone would, reconnects, and opens the Sync screen. */
async function launchWithRejectedWrites(shop, writes, changeServer) {
  const app = await openStore(shop);
  await queueOffline(app, ...writes);
  await changeServer();
  await reconnectAndSync(app);
  launchApp(app.phone);
  await pressButton(/didn’t sync$/);
}

function waitUntilSynced() {
  return findHeading('Nothing is waiting');
}

test('every type of write has a title', () => {
  expect(Object.keys(ENTRY_TYPES).sort()).toEqual(Object.keys(OPERATIONS).sort());
});

test('the loser of a conflict gets a toast', async () => {
  const shop = await createShop();
  const { id } = await createCustomer(shop.client);
  const app = await openStore(shop);
  await queueOffline(app, { type: 'updateCustomer', payload: { id, phone: '555-0101' } });
  await readBody(shop.client.patch(`/customers/${id}`, { phone: '555-0202' }));
  launchApp(app.phone);
  await findHeading('Shop board');

  await setOnline(app.phone, true);

  expect(await screen.findByText(/^Your change to Marcus Webb didn’t sync/)).toBeOnTheScreen();
});

describe('a check-in whose plate another phone added first', () => {
  async function checkInDuplicate() {
    const shop = await createShop();
    await launchWithRejectedWrites(shop, buildCheckInWrites({ plate: 'AB-123' }), () =>
      createVehicle(shop.client, { plate: 'AB-123', make: 'Honda' }),
    );
    return shop;
  }

  test('moves its order to the existing vehicle', async () => {
    const shop = await checkInDuplicate();

    await pressButton('Use the existing vehicle');
    await pressText('Marcus Webb (owner on file)');
    await waitUntilSynced();

    expect(await listServerRecords(shop, '/orders')).toMatchObject([
      { complaint: 'Oil change', vehicle: { make: 'Honda' } },
    ]);
  });

  test('leaves one customer when both phones entered the same one', async () => {
    const shop = await createShop();
    await launchWithRejectedWrites(shop, buildCheckInWrites({ plate: 'AB-123' }), async () => {
      const customer = await createCustomer(shop.client, { name: 'priya nair' });
      await createVehicle(shop.client, { plate: 'AB-123', customerId: customer.id });
    });

    await pressButton('Use the existing vehicle');

    await waitFor(async () =>
      expect(await listServerRecords(shop, '/customers')).toMatchObject([{ name: 'priya nair' }]),
    );
  });

  test('arrives with its order after the plate is edited', async () => {
    const shop = await checkInDuplicate();

    await pressButton('Edit: New vehicle');
    await fillFields({ Plate: 'ab 124' });
    await pressButton('Save and retry');
    await waitUntilSynced();

    expect(await listServerRecords(shop, '/orders')).toMatchObject([{ vehicle: { plate: 'AB-124' } }]);
  });

  test('is discarded together with its order, after a warning', async () => {
    const shop = await checkInDuplicate();

    await pressButton('Discard: New vehicle');
    await screen.findByText(/^This also discards 1 later change/);
    await pressButton('Discard');
    await waitUntilSynced();

    expect(await listServerRecords(shop, '/orders')).toEqual([]);
  });
});

test('a line for a deleted order can move to another order', async () => {
  const shop = await createShop();
  const [deletedOrder, otherOrder] = [await createOrder(shop.client), await createOrder(shop.client)];
  await launchWithRejectedWrites(shop, [buildLineWrite(deletedOrder)], () =>
    readBody(shop.client.delete(`/orders/${deletedOrder.id}`)),
  );

  await pressButton('Move to another order');
  await pressText('Order #2');
  await waitUntilSynced();

  expect((await getOrder(shop.client, otherOrder)).lines).toMatchObject([{ description: 'Front brake pads' }]);
});

test('a mileage that became lower than the recorded one can be confirmed', async () => {
  const shop = await createShop();
  const vehicle = await createVehicle(shop.client);
  await launchWithRejectedWrites(shop, [buildOrderWrite(vehicle, { intakeMileage: 100 })], () =>
    readBody(shop.client.patch(`/vehicles/${vehicle.id}`, { mileage: 200 })),
  );

  await pressButton('Save the lower mileage');
  await waitUntilSynced();

  expect(await listServerRecords(shop, '/orders')).toMatchObject([{ intakeMileage: 100 }]);
});

test('an order for a removed technician can be assigned again', async () => {
  const shop = await createShop();
  const { user, membership } = await addMember(shop, 'staff');
  const write = buildOrderWrite(await createVehicle(shop.client), { assignedTo: user.id });
  await launchWithRejectedWrites(shop, [write], () => readBody(shop.client.delete(`/team/${membership.id}`)));

  await pressButton('Assign to someone else');
  await pressText('No one');
  await waitUntilSynced();

  expect(await listServerRecords(shop, '/orders')).toMatchObject([{ assignedTo: null }]);
});

test('a write that a lapsed plan refused arrives after a purchase', async () => {
  const shop = await createShop();
  await launchWithRejectedWrites(shop, [buildOrderWrite(await createVehicle(shop.client))], () =>
    setPlan(shop, 'basic', 'expired'),
  );

  await pressButton('Renew the plan');
  await pressButton('Get Basic');
  await waitUntilSynced();

  expect(await listServerRecords(shop, '/orders')).toMatchObject([{ complaint: 'Oil change' }]);
});
