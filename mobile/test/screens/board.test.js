import { screen } from '@testing-library/react-native';
import { addDays } from 'date-fns/addDays';

import { readBody } from '../../../dev/testing/apiClient';
import {
  answerQuote,
  changeStatus,
  createCustomer,
  createOrder,
  createOrderInStatus,
  createShop,
  createVehicle,
  setPlan,
} from '../../../dev/testing/factories';
import { fillFields, findHeading, findOrderScreen, openBoard, pressButton } from '../support/app';

async function openBoardWithTwoOrders() {
  const shop = await createShop();
  const { client } = shop;
  const { id: customerId } = await createCustomer(client, { name: 'Elena Ruiz' });
  await createOrder(client, {
    vehicle: await createVehicle(client, { customerId, plate: 'GHT-33' }),
    promisedAt: '2020-01-01T00:00:00Z',
  });
  await createOrderInStatus(client, 'ready', { vehicle: await createVehicle(client, { plate: 'MNP-77' }) });
  await openBoard(shop);
}

test('the board groups orders by status with counts', async () => {
  await openBoardWithTwoOrders();

  expect(await findHeading('Received: 1')).toBeVisible();
  expect(await findHeading('Ready: 1')).toBeVisible();
});

test('an order past its promised time is marked late', async () => {
  await openBoardWithTwoOrders();

  expect(screen.getByRole('button', { name: 'GHT-33' })).toHaveTextContent(/Elena Ruiz · late since /);
});

test('an order that is reopened for a correction is listed apart, and no tile counts it', async () => {
  const shop = await createShop();
  const order = await createOrderInStatus(shop.client, 'delivered');
  await changeStatus(shop.client, order, 'ready');

  await openBoard(shop);

  expect(await findHeading('Being corrected: 1')).toBeVisible();
  expect(screen.getAllByRole('button', { name: /^(In shop|Due|Ready|Booked): 0$/ })).toHaveLength(4);
});

test('a tile filters the board', async () => {
  await openBoardWithTwoOrders();

  await pressButton('Ready: 1');

  expect(screen.getByText('MNP-77')).toBeVisible();
  expect(screen.queryByText('GHT-33')).toBeNull();
});

test('a search lists only the matching order', async () => {
  await openBoardWithTwoOrders();
  await pressButton('Search');

  await fillFields({ 'Plate, customer, phone or order number': 'elena' });

  expect(screen.getByText('GHT-33')).toBeVisible();
  expect(screen.queryByText('MNP-77')).toBeNull();
});

const getRow = (order) => screen.getByRole('button', { name: order.vehicle.plate });

test('a row shows the complaint, the technician and the promised time', async () => {
  const shop = await createShop();
  const order = await createOrder(shop.client, { assignedTo: shop.user.id, promisedAt: addDays(Date.now(), 1) });

  await openBoard(shop);

  expect(getRow(order)).toHaveTextContent(/Grinding noise.*Marcus Webb · Sam · due tomorrow/);
});

test('a row shows the reason and date of a hold', async () => {
  const shop = await createShop();
  const order = await createOrder(shop.client, { holdReason: 'Waiting for parts', holdUntil: '2090-03-06' });

  await openBoard(shop);

  expect(getRow(order)).toHaveTextContent(/Waiting for parts · Mar 6, 2090/);
});

test('found work replaces the hold as a row’s one tag', async () => {
  const shop = await createShop();
  const order = await createOrder(shop.client, { holdReason: 'Waiting for parts' });
  await readBody(shop.client.post(`/orders/${order.id}/ready-for-quote`));

  await openBoard(shop);

  expect(getRow(order)).toHaveTextContent(/Marcus WebbFound more work$/);
});

test('the notice opens an order whose quote was rejected', async () => {
  const shop = await createShop();
  const order = await createOrderInStatus(shop.client, 'awaiting_approval');
  await answerQuote(shop.client, order, { status: 'rejected' });
  await openBoard(shop);
  await screen.findByText(`The quote for ${order.vehicle.plate} was rejected`);

  await pressButton('Open');

  expect(await findOrderScreen(1)).toBeVisible();
});

test('the plan’s banner replaces the notice', async () => {
  const shop = await createShop();
  const order = await createOrderInStatus(shop.client, 'awaiting_approval');
  await answerQuote(shop.client, order, { status: 'rejected' });
  await setPlan(shop, 'basic', 'grace');

  await openBoard(shop);

  expect(screen.getByText(/^Basic has ended/)).toBeVisible();
  expect(screen.queryByText(/was rejected$/)).toBeNull();
});

test('a booked order does not count as in the shop', async () => {
  const shop = await createShop();
  await createOrder(shop.client, { arrivedAt: null });

  await openBoard(shop);

  expect(screen.getByRole('button', { name: 'In shop: 0' })).toBeVisible();
});

test('Booked lists missed bookings, then each day, then those without a date', async () => {
  const shop = await createShop();
  for (const bookedFor of [null, addDays(Date.now(), 1), addDays(Date.now(), -1)]) {
    await createOrder(shop.client, { arrivedAt: null, bookedFor });
  }
  await openBoard(shop);

  await pressButton('Booked: 3');

  const headings = screen.getAllByRole('heading', { name: /: 1$/ });
  expect(headings.map((heading) => heading.props['aria-label'])).toEqual(['Missed: 1', 'Tomorrow: 1', 'No date: 1']);
});

test('a booked row names its day only when its heading does not', async () => {
  const shop = await createShop();
  const missedOrder = await createOrder(shop.client, { arrivedAt: null, bookedFor: addDays(Date.now(), -1) });
  const upcomingOrder = await createOrder(shop.client, { arrivedAt: null, bookedFor: addDays(Date.now(), 1) });
  await openBoard(shop);

  await pressButton('Booked: 2');

  expect(getRow(missedOrder)).toHaveTextContent(/yesterday/);
  expect(getRow(upcomingOrder)).not.toHaveTextContent(/tomorrow/);
});

test('days in the shop count from the arrival', async () => {
  const shop = await createShop();
  const order = await createOrder(shop.client, {
    updatedAt: addDays(Date.now(), -9),
    arrivedAt: addDays(Date.now(), -2),
  });

  await openBoard(shop);

  expect(getRow(order)).toHaveTextContent(/RAV42 days/);
});
