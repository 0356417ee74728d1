import { screen, waitFor } from '@testing-library/react-native';

import { readBody } from '../../../dev/testing/apiClient';
import { createCustomer, createOrder, createShop, createVehicle, getOrder } from '../../../dev/testing/factories';
import {
  fillFields,
  findHeading,
  launchApp,
  openBoard,
  openDrawerItem,
  openOrder,
  pressButton,
  pressText,
  setOnline,
} from '../support/app';
import { createSignedInPhone } from '../support/phone';
import { skipDelays } from '../support/timers';

async function launchOffline(shop) {
  const phone = await createSignedInPhone(shop);
  phone.network.setOnline(false);
  launchApp(phone);
  await findHeading('Shop board');
}

async function openOrderOffline() {
  const shop = await createShop();
  const order = await createOrder(shop.client);
  const phone = await openOrder(shop, order);
  await setOnline(phone, false);
  return { shop, order, phone };
}

async function saveNote(text) {
  await pressButton('Add note');
  await fillFields({ Note: text });
  await pressButton('Save');
}

test('a cold start without a network opens the board from the cache', async () => {
  const shop = await createShop();
  await createOrder(shop.client, { vehicle: await createVehicle(shop.client, { plate: 'AB-123' }) });

  await launchOffline(shop);

  expect(screen.getByText('AB-123')).toBeVisible();
  expect(await screen.findByText('Offline')).toBeVisible();
});

test('a history that is not cached shows an offline message, and no empty state', async () => {
  const shop = await createShop();
  await createCustomer(shop.client);
  await launchOffline(shop);

  await openDrawerItem('Customers');
  await pressText('Marcus Webb');

  expect(await screen.findByText(/^Older visits aren’t saved on this phone/)).toBeVisible();
  expect(screen.queryByText('No finished visits yet.')).toBeNull();
});

test('the strip counts waiting changes and opens their list', async () => {
  await openOrderOffline();
  await saveNote('Left rear tire is low');
  await pressButton('Start diagnosing');

  await pressButton('Offline · 2 changes saved on this phone');

  expect(await findHeading('Waiting to sync: 2')).toBeVisible();
  expect(screen.getByText('Left rear tire is low')).toBeVisible();
});

test('a photo that waits for its upload is on the Sync screen', async () => {
  await openOrderOffline();
  await pressButton('Add photo or video');
  await pressText('Take photo');

  await pressButton('Offline · 1 change saved on this phone');

  expect(await screen.findByText('Photos and videos to upload')).toBeVisible();
  expect(screen.queryByText('Nothing is waiting')).toBeNull();
});

test('a note saved offline arrives after the app was killed', async () => {
  const { shop, order, phone } = await openOrderOffline();
  await saveNote('Left rear tire is low');

  screen.unmount();
  phone.network.setOnline(true);
  launchApp(phone);

  await waitFor(async () =>
    expect((await getOrder(shop.client, order)).notes).toMatchObject([{ text: 'Left rear tire is low' }]),
  );
});

test('signing out warns about waiting changes and photos', async () => {
  await openOrderOffline();
  await saveNote('Left rear tire is low');
  await pressButton('Add photo or video');
  await pressText('Take photo');
  await pressButton('Back');

  await openDrawerItem('Sign out');

  expect(await screen.findByText(/^This phone has 2 changes that didn’t sync yet/)).toBeOnTheScreen();
});

test('a full disk gives an error and keeps the form open', async () => {
  const { phone } = await openOrderOffline();
  phone.storage.isFull = true;

  await saveNote('Left rear tire is low');

  expect(await screen.findByText(/^Couldn’t save on this phone/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Left rear tire is low');
});

test('another phone’s order appears at the next poll', async () => {
  const shop = await createShop();
  const { network } = await openBoard(shop);
  await waitFor(() => expect(network.requestLines.filter((line) => line === 'GET /sync')).toHaveLength(2));

  await createOrder(shop.client, { vehicle: await createVehicle(shop.client, { plate: 'AB-123' }) });

  await waitFor(() => {
    skipDelays(10_000);
    expect(screen.queryByText('AB-123')).toBeVisible();
  });
});

test('another phone’s change does not disturb a form, and both edits stay', async () => {
  const shop = await createShop();
  const order = await createOrder(shop.client);
  const phone = await openOrder(shop, order);
  await pressButton('Edit order details');
  await fillFields({ 'What’s wrong?': 'Grinding noise and a pull to the left' });

  await readBody(shop.client.patch(`/orders/${order.id}`, { intakeMileage: 61480 }));
  await setOnline(phone, true);
  await screen.findByText('Toyota RAV4 · 61,480 mi', { includeHiddenElements: true });
  await pressButton('Save');

  const expectedFields = { complaint: 'Grinding noise and a pull to the left', intakeMileage: 61480 };
  await waitFor(async () => expect(await getOrder(shop.client, order)).toMatchObject(expectedFields));
});
