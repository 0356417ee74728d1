import { screen } from '@testing-library/react-native';

import { createOrder, createShop, createVehicle } from '../../../dev/testing/factories';
import { createPastOrder } from '../../../dev/testing/historyFactories';
import { fillFields, openBoard, openDrawerItem, pressButton, setOnline } from '../support/app';

async function typeQuery(query) {
  const field = await screen.findByRole('searchbox');
  await fillFields({ [field.props.placeholder]: query });
}

/** Order 1, with the quote Q-000001, is too old to be cached. */
async function createShopWithPastOrder() {
  const shop = await createShop();
  await createPastOrder(shop.client, { vehicle: await createVehicle(shop.client, { plate: 'AB-789' }) });
  return shop;
}

test.each([
  ['the board', () => pressButton('Search')],
  ['New order', () => pressButton('New order')],
  ['Customers', () => openDrawerItem('Customers')],
  ['Quotes', () => openDrawerItem('Quotes')],
  ['History', () => openDrawerItem('History')],
])('in %s, a quote number finds a record whose order is not cached', async (screenName, openSearch) => {
  await openBoard(await createShopWithPastOrder());
  await openSearch();

  await typeQuery('q-01');

  expect(await screen.findByText(/AB-789/)).toBeVisible();
});

test.each(['History', 'Quotes'])('in %s, an order number finds an open order', async (screenName) => {
  const shop = await createShop();
  await createOrder(shop.client, { complaint: 'Squeal' });
  await openBoard(shop);
  await openDrawerItem(screenName);

  await typeQuery('order 1');

  expect(screen.getByRole('button', { name: /Squeal/ })).toHaveTextContent(/Order #1.*Received/);
});

test('a number that was typed offline is looked up on reconnect', async () => {
  const phone = await openBoard(await createShopWithPastOrder());
  await setOnline(phone, false);
  await pressButton('Search');
  await typeQuery('#1');
  await screen.findByText('Connect to look through older orders.');

  await setOnline(phone, true);

  expect(await screen.findByText('AB-789')).toBeVisible();
});

test('a number that no order has finds no matches', async () => {
  await openBoard(await createShop());
  await pressButton('Search');

  await typeQuery('#5');

  expect(await screen.findByText('No matches')).toBeVisible();
});

test('Show all quotes empties the search field', async () => {
  await openBoard(await createShop());
  await openDrawerItem('Quotes');
  await typeQuery('webb');

  await pressButton('Show all quotes');

  expect(screen.getByRole('searchbox')).toHaveDisplayValue('');
  expect(screen.getByText('No quotes yet')).toBeVisible();
});
