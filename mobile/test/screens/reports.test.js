import { screen, waitFor } from '@testing-library/react-native';

import { readBody } from '../../../dev/testing/apiClient';
import { addMember, createOrder, createOrderInStatus, createShop, setPlan } from '../../../dev/testing/factories';
import { createPastOrder } from '../../../dev/testing/historyFactories';
import { getPeriod } from '../../src/screens/reports/periods';
import { findHeading, launchApp, openBoard, openDrawerItem, pressButton, pressText, setOnline } from '../support/app';

async function openReports(shop) {
  const phone = await openBoard(shop);
  await openDrawerItem('Reports');
  await screen.findByLabelText(/^Billed: /);
  return phone;
}

async function createShopWithReceipt() {
  const shop = await createShop();
  await createOrderInStatus(shop.client, 'delivered');
  return shop;
}

test.each([
  ['day', 0, '2028-02-29', '2028-02-29'],
  ['week', 0, '2028-02-28', '2028-03-05'],
  ['month', 0, '2028-02-01', '2028-02-29'],
  ['month', -2, '2027-12-01', '2027-12-31'],
  ['quarter', 0, '2028-01-01', '2028-03-31'],
  ['year', -1, '2027-01-01', '2027-12-31'],
])('on 2028-02-29, the %s at offset %i is %s to %s', (unit, offset, startDate, endDate) => {
  expect(getPeriod({ unit, offset }, '2028-02-29')).toMatchObject({ startDate, endDate });
});

test('offline, a figure of In the shop now opens its orders', async () => {
  const shop = await createShop();
  const [receivedOrder, readyOrder] = [await createOrder(shop.client), await createOrderInStatus(shop.client, 'ready')];
  await setOnline(await openBoard(shop), false);
  await openDrawerItem('Reports');

  await pressButton('Ready: 1');

  expect(await screen.findByText(readyOrder.vehicle.plate)).toBeVisible();
  expect(screen.queryByText(receivedOrder.vehicle.plate)).toBeNull();
});

test('the donut has a text alternative', async () => {
  const shop = await createShop();
  await createOrder(shop.client);

  await openReports(shop);

  expect(screen.getByRole('img', { name: '1 vehicle; Received: 1' })).toBeVisible();
});

test('the bar chart has a text alternative', async () => {
  await openReports(await createShopWithReceipt());

  expect(screen.getByRole('img', { name: /: \$100\.00$/ })).toBeVisible();
});

test('a period without receipts has a message instead of a chart', async () => {
  await openReports(await createShopWithReceipt());

  await pressButton('Previous month');

  expect(await screen.findByText(/^Nothing billed in this period/)).toBeVisible();
});

test('unpaid balances include an order from years ago', async () => {
  const shop = await createShop();
  await createPastOrder(shop.client, { isPaid: false });

  await openReports(shop);

  expect(screen.getByText('$100.00 unpaid')).toBeVisible();
});

test('after a restart offline, the last figures show with their age', async () => {
  const phone = await openReports(await createShopWithReceipt());
  screen.unmount();
  phone.network.setOnline(false);

  launchApp(phone);
  await openDrawerItem('Reports');

  expect(await screen.findByLabelText('Billed: $100.00')).toBeVisible();
  expect(screen.getByText(/^These figures are from (today|yesterday)/)).toBeVisible();
});

test('a manager who becomes a technician loses the stored figures', async () => {
  const shop = await createShopWithReceipt();
  const manager = await addMember(shop, 'manager');
  const phone = await openReports(manager);

  await readBody(shop.client.patch(`/team/${manager.membership.id}`, { role: 'staff' }));
  await setOnline(phone, true);
  await findHeading('No jobs assigned to you');

  expect([...phone.storage.values.values()].join()).not.toContain('billedTotal');
});

test('a read-only shop exports from Settings', async () => {
  const shop = await createShop();
  await setPlan(shop, 'basic', 'expired');
  const { apiUrl, csvFiles } = await openBoard(shop, { csvFiles: { downloadAndShare: jest.fn() } });

  await openDrawerItem('Settings');
  await pressText('Export data');
  await pressText('Receipts');

  await waitFor(() =>
    expect(csvFiles.downloadAndShare).toHaveBeenCalledWith({
      url: `${apiUrl}/exports/receipts.csv`,
      headers: { Authorization: `Bearer ${shop.accessToken}`, 'X-Company-Id': shop.company.id },
      fileName: expect.stringMatching(/^receipts-\d{4}-\d\d-\d\d\.csv$/),
    }),
  );
});
