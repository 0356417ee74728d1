import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { readBody } from '../../../dev/testing/apiClient';
import {
  addMember,
  changeStatus,
  createCustomer,
  createOrder,
  createShop,
  createVehicle,
} from '../../../dev/testing/factories';
import { createPastOrder } from '../../../dev/testing/historyFactories';
import { fillFields, findHeading, openBoard, openDrawerItem, pressButton, pressText, setOnline } from '../support/app';
import { listServerRecords } from '../support/syncedStore';

const SEARCH_LABEL = 'Plate, customer, number or work';

async function openHistory(shop) {
  const phone = await openBoard(shop);
  await openDrawerItem('History');
  await findHeading('History');
  return phone;
}

function waitUntilLoaded() {
  return waitFor(() => expect(screen.queryByLabelText('Loading older orders')).not.toBeOnTheScreen());
}

/** Resolves to the requests of the second search. */
async function searchTwice(firstQuery, secondQuery) {
  const shop = await createShop();
  await createPastOrder(shop.client, { complaint: 'Squeal', description: 'Front brake pads' });
  const { network } = await openHistory(shop);
  await fillFields({ [SEARCH_LABEL]: firstQuery });
  await waitUntilLoaded();
  const earlierRequestCount = network.requestLines.length;
  await fillFields({ [SEARCH_LABEL]: secondQuery });
  await waitUntilLoaded();
  return network.requestLines.slice(earlierRequestCount);
}

test('orders are grouped by month, newest first', async () => {
  const shop = await createShop();
  await createPastOrder(shop.client, { closedAt: '2020-03-15T12:00:00.000Z' });
  await createPastOrder(shop.client, { closedAt: '2020-05-15T12:00:00.000Z' });

  await openHistory(shop);
  await waitUntilLoaded();

  expect(screen.getAllByText(/^\w+ 2020$/).map((title) => title.props.children)).toEqual(['May 2020', 'March 2020']);
});

test('overlapping visits are sorted by the date that they show', async () => {
  const shop = await createShop();
  const longVisit = await createOrder(shop.client, { updatedAt: '2020-03-01T12:00:00.000Z' });
  await createPastOrder(shop.client, { closedAt: '2020-03-10T12:00:00.000Z' });
  await changeStatus(shop.client, longVisit, 'cancelled', { updatedAt: '2020-03-20T12:00:00.000Z' });

  await openHistory(shop);
  await waitUntilLoaded();

  expect(screen.getAllByText(/Order #/).map((text) => text.props.children)).toEqual([
    'Mar 20, 2020 · Order #1',
    'Mar 10, 2020 · Order #2',
  ]);
});

test('an old order leaves the list when it is deleted', async () => {
  const shop = await createShop();
  const updatedAt = '2020-03-01T12:00:00.000Z';
  const order = await createOrder(shop.client, { complaint: 'Squeal', updatedAt });
  await changeStatus(shop.client, order, 'cancelled', { updatedAt });
  await openHistory(shop);
  await pressText('Squeal');

  await pressButton('More actions');
  await pressText('Delete order');
  await pressButton(/^Delete/);

  expect(await screen.findByText('No past orders')).toBeVisible();
});

test('a word from a line finds an order that is not cached', async () => {
  const shop = await createShop();
  await createPastOrder(shop.client, { complaint: 'Squeal', description: 'Front brake pads' });
  await createPastOrder(shop.client, { complaint: 'Due for service', description: 'Oil filter' });
  await openHistory(shop);

  await fillFields({ [SEARCH_LABEL]: 'brakes' });
  await waitUntilLoaded();

  expect(screen.getByText('Squeal')).toBeVisible();
  expect(screen.queryByText('Due for service')).toBeNull();
});

test('older orders that still match stay listed while a search loads', async () => {
  const shop = await createShop();
  await createPastOrder(shop.client, { complaint: 'Squeal' });
  await createPastOrder(shop.client, { complaint: 'Due for service' });
  await openHistory(shop);
  await screen.findByText('Squeal');

  fireEvent.changeText(screen.getByLabelText(SEARCH_LABEL), 'sque');

  expect(screen.getByText('Squeal')).toBeVisible();
  expect(screen.queryByText('Due for service')).toBeNull();
});

describe('a longer search after a complete one', () => {
  test('sends no request while every listed order still matches', async () => {
    const requestLines = await searchTwice('squ', 'squeal');

    expect(screen.getByText('Squeal')).toBeVisible();
    expect(requestLines).not.toContain('GET /orders');
  });

  test('still finds an order that matches only by a line', async () => {
    await searchTwice('brak', 'brake pads');

    expect(screen.getByText('Squeal')).toBeVisible();
  });
});

test('a shorter search finds the orders that the longer one left out', async () => {
  await searchTwice('squeak', 'squea');

  expect(screen.getByText('Squeal')).toBeVisible();
});

test('the Unpaid filter leaves out paid orders', async () => {
  const shop = await createShop();
  await createPastOrder(shop.client, { complaint: 'Squeal', isPaid: false });
  await createPastOrder(shop.client, { complaint: 'Due for service' });
  await openHistory(shop);
  await screen.findByText('Due for service');

  await pressText('Unpaid');

  expect(screen.getByText('$100.00 unpaid')).toBeVisible();
  expect(screen.queryByText('Due for service')).toBeNull();
});

test('reaching the end of the list fetches the next page', async () => {
  const shop = await createShop();
  const vehicle = await createVehicle(shop.client);
  const updatedAt = '2020-03-15T12:00:00.000Z';
  for (let index = 0; index < 51; index += 1) {
    await changeStatus(shop.client, await createOrder(shop.client, { vehicle, updatedAt }), 'cancelled', { updatedAt });
  }
  const { network } = await openHistory(shop);
  await waitUntilLoaded();

  fireEvent(screen.getByText('March 2020'), 'endReached');

  await waitFor(() => expect(network.requestLines.filter((line) => line === 'GET /orders')).toHaveLength(2));
});

test('offline, it shows a notice that only cached orders are listed', async () => {
  const phone = await openBoard(await createShop());
  await setOnline(phone, false);

  await openDrawerItem('History');

  expect(await screen.findByText('Showing only the orders saved on this phone.')).toBeVisible();
  expect(screen.queryByText('No past orders')).toBeNull();
});

test('Repeat this order starts an order with the same lines at today’s tax rate', async () => {
  const shop = await createShop();
  await createPastOrder(shop.client, { complaint: 'Squeal', description: 'Front brake pads' });
  await readBody(shop.client.patch(`/companies/${shop.company.id}`, { partTaxRate: '0.1' }));
  await openHistory(shop);

  await pressText('Squeal');
  await pressButton('Repeat this order');
  await pressButton('Create order');

  const expectedOrder = { complaint: 'Squeal', lines: [{ description: 'Front brake pads', taxRate: '0.1' }] };
  await waitFor(async () => expect(await listServerRecords(shop, '/orders?state=open')).toMatchObject([expectedOrder]));
});

describe('the service record', () => {
  /** Resolves to the record of a vehicle that Marcus Webb sold to Priya Nair. */
  async function shareServiceRecord() {
    const shop = await createShop();
    const vehicle = await createVehicle(shop.client, { plate: 'AB-123' });
    await createPastOrder(shop.client, { vehicle, intakeMileage: 61480, description: 'Pads <front> & rotors' });
    const buyer = await createCustomer(shop.client, { name: 'Priya Nair' });
    await readBody(shop.client.patch(`/vehicles/${vehicle.id}`, { customerId: buyer.id }));
    const { pdf } = await openBoard(await addMember(shop, 'manager'));
    await openDrawerItem('Customers');
    await pressText('Priya Nair');
    await pressText('AB-123');
    await screen.findByText('1 visit');
    await pressButton('Share service record');
    return pdf.sharePdf.mock.lastCall[0];
  }

  test('has the date, mileage and work of each visit', async () => {
    const { html } = await shareServiceRecord();

    expect(html).toMatch(/Mar 15, 2020.*61,480 mi.*Pads &lt;front&gt; &amp; rotors/s);
  });

  test('has nothing about the earlier owner', async () => {
    const { html } = await shareServiceRecord();

    expect(html).not.toMatch(/Marcus|Grinding noise|100\.00/);
  });
});
