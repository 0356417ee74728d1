import { randomUUID } from 'node:crypto';

import { screen, waitFor } from '@testing-library/react-native';

import { createApiClient, readBody } from '../../../dev/testing/apiClient';
import { addMember, createOrder, createShop, createVehicle } from '../../../dev/testing/factories';
import { refreshAccount } from '../../src/sync/account';
import { findHeading, launchApp, pressButton } from '../support/app';
import {
  buildCheckInWrites,
  buildCustomerWrite,
  buildLineWrite,
  buildOrderWrite,
  listServerRecords,
  openStore,
  queueOffline,
  reconnectAndSync,
} from '../support/syncedStore';
import { openSecondPhone, reviewAfterReconnect, syncWrites } from '../support/twoPhones';
import { queueFile } from '../support/uploads';

describe('deleting an order that got a note and a line on another phone', () => {
  async function reviewRefusedDeletion() {
    const shop = await createShop();
    const order = await createOrder(shop.client);
    const app = await openStore(shop);
    const noteWrite = { type: 'createNote', payload: { id: randomUUID(), orderId: order.id, text: 'Pump leaks' } };
    await syncWrites(await openSecondPhone(shop), noteWrite, buildLineWrite(order));
    await queueOffline(app, { type: 'deleteOrder', payload: { id: order.id } });
    await reviewAfterReconnect(app, 'It wasn’t deleted');
    return shop;
  }

  test('is refused, and shows what is new', async () => {
    await reviewRefusedDeletion();

    expect(screen.getByText('Pump leaks')).toBeOnTheScreen();
    expect(screen.getByText('Front brake pads')).toBeOnTheScreen();
  });

  test('is dropped without a prompt when the user keeps the order', async () => {
    const shop = await reviewRefusedDeletion();

    await pressButton('Keep it');

    await screen.findByText('Nothing is waiting');
    expect(await listServerRecords(shop, '/orders')).toHaveLength(1);
  });

  test('succeeds when the user repeats it', async () => {
    const shop = await reviewRefusedDeletion();

    await pressButton('Delete anyway');

    await screen.findByText('Nothing is waiting');
    expect(await listServerRecords(shop, '/orders')).toEqual([]);
  });
});

describe('a check-in with a deposit and a photo, for a customer that another phone deleted', () => {
  async function reviewRefusedCheckIn() {
    const shop = await createShop();
    const vehicle = await createVehicle(shop.client, { plate: 'AB-123' });
    const app = await openStore(shop);
    const orderWrite = buildOrderWrite(vehicle);
    const deposit = { id: randomUUID(), orderId: orderWrite.payload.id, paymentMethod: 'cash', amount: '50.00' };
    await queueOffline(app, orderWrite);
    await queueOffline(app, { type: 'createPayment', payload: deposit });
    await queueFile({ ...app, order: orderWrite.payload });
    await readBody(shop.client.delete(`/customers/${vehicle.customerId}`));
    await reviewAfterReconnect(app, 'The vehicle or its customer was deleted.');
    return shop;
  }

  test('arrives whole once the customer is added again', async () => {
    const shop = await reviewRefusedCheckIn();

    await pressButton('Add the customer again');

    await screen.findByText('Nothing is waiting');
    expect(await listServerRecords(shop, '/orders')).toMatchObject([
      {
        customer: { name: 'Marcus Webb' },
        vehicle: { plate: 'AB-123' },
        payments: [{ amount: '50.00' }],
        media: [{ uploadState: 'done' }],
      },
    ]);
  });

  test('names the payment and the photo before it is discarded', async () => {
    await reviewRefusedCheckIn();

    await pressButton('Discard: New order');

    expect(await screen.findByText(/This also discards a payment of \$50.00 and 1 photo/)).toBeOnTheScreen();
  });
});

test.each([
  ['order', (order) => ({ orderId: order.id, customerId: order.customerId })],
  ['customer', (order) => ({ customerId: order.customerId })],
])('a reminder for the %s follows a check-in that uses the existing vehicle', async (linkName, buildLink) => {
  const shop = await createShop();
  const app = await openStore(shop);
  const checkInWrites = buildCheckInWrites({ plate: 'AB-123' });
  const reminder = {
    id: randomUUID(),
    title: 'Call',
    dueAt: '2090-03-01T09:00:00.000Z',
    ...buildLink(checkInWrites[2].payload),
  };
  await queueOffline(app, ...checkInWrites);
  await queueOffline(app, { type: 'createReminder', payload: reminder });
  const otherWrites = buildCheckInWrites({ plate: 'AB-123' });
  await syncWrites(await openSecondPhone(shop), ...otherWrites);
  await reviewAfterReconnect(app, 'Another vehicle already has this plate');

  await pressButton('Use the existing vehicle');

  await waitFor(async () =>
    expect(await listServerRecords(shop, '/reminders')).toMatchObject([{ customerId: otherWrites[0].payload.id }]),
  );
});

test.each([
  ['first', reconnectAndSync],
  ['second', () => {}],
])(
  'the phone whose check-in of a returning car arrives %s shows a toast about the other order',
  async (arrivalOrder, syncFirst) => {
    const shop = await createShop();
    const vehicle = await createVehicle(shop.client, { plate: 'AB-123' });
    const app = await openStore(shop);
    const otherApp = await openSecondPhone(shop);
    await queueOffline(app, buildOrderWrite(vehicle));
    await syncFirst(app);
    await syncWrites(otherApp, buildOrderWrite(vehicle));
    app.phone.network.setOnline(true);

    launchApp(app.phone);

    expect(
      await screen.findByText(`AB-123 is also on the board as Order #${arrivalOrder === 'first' ? 2 : 1}.`),
    ).toBeOnTheScreen();
  },
);

describe('a change and a photo from a shop that the user was removed from', () => {
  async function reviewInAnotherShop() {
    const oldShop = await createShop({ name: 'Old Motors' });
    const order = await createOrder(oldShop.client);
    const manager = await addMember(oldShop, 'manager');
    const app = await openStore(manager);
    await queueOffline(app, buildCustomerWrite('Priya Nair'));
    await queueFile({ ...app, order });
    await readBody(oldShop.client.delete(`/team/${manager.membership.id}`));
    await reconnectAndSync(app);
    const { code } = await readBody((await createShop()).client.post('/team', { role: 'manager' }));
    await readBody(createApiClient(manager).post('/invites/accept', { code }));
    await app.store.dispatch(refreshAccount());
    launchApp(app.phone);
    await pressButton('2 changes didn’t sync');
  }

  test('are listed under its name', async () => {
    await reviewInAnotherShop();

    expect(await findHeading('Old Motors: 2')).toBeOnTheScreen();
  });

  test('each show the reason', async () => {
    await reviewInAnotherShop();

    expect(await screen.findAllByText(/You’re no longer on this shop’s team/)).toHaveLength(2);
  });
});
