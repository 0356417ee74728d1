import { screen } from '@testing-library/react-native';

import {
  createCustomer,
  createOrder,
  createOrderInStatus,
  createShop,
  createVehicle,
} from '../../../dev/testing/factories';
import { fillFields, findHeading, openBoard, pressButton } from '../support/app';

async function openBoardWithTwoOrders() {
  const shop = await createShop();
  const { client } = shop;
  const { id: customerId } = await createCustomer(client, { name: 'Elena Ruiz', phone: '555-0088' });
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

  expect(screen.getByRole('button', { name: 'GHT-33' })).toHaveTextContent(/Late · /);
});

test('a tile filters the board', async () => {
  await openBoardWithTwoOrders();

  await pressButton('Ready: 1');

  expect(screen.getByText('MNP-77')).toBeVisible();
  expect(screen.queryByText('GHT-33')).toBeNull();
});

test.each(['ght33', 'elena', '5550088', '#1'])('the search "%s" finds only its order', async (query) => {
  await openBoardWithTwoOrders();
  await pressButton('Search');

  await fillFields({ 'Plate, customer, phone or order number': query });

  expect(screen.getByText('GHT-33')).toBeVisible();
  expect(screen.queryByText('MNP-77')).toBeNull();
});
