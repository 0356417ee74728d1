import { screen, waitFor } from '@testing-library/react-native';

import { readBody } from '../../../dev/testing/apiClient';
import {
  addLine,
  advanceOrder,
  addMember,
  addPayment,
  createOrder,
  createOrderInStatus,
  createShop,
  setPlan,
} from '../../../dev/testing/factories';
import { createPastOrder } from '../../../dev/testing/historyFactories';
import { addCredit, voidReceipt } from '../../../dev/testing/receiptFactories';
import { getPeriod } from '../../src/screens/reports/periods';
import {
  findHeading,
  findOrderScreen,
  launchApp,
  openBoard,
  openDrawerItem,
  pressButton,
  pressText,
  setOnline,
} from '../support/app';

async function openReports(shop, serviceOverrides) {
  const phone = await openBoard(shop, serviceOverrides);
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

test('a period without receipts has a message instead of figures', async () => {
  await openReports(await createShopWithReceipt());

  await pressButton('Previous month');

  expect(await screen.findByText(/^Nothing billed in this period/)).toBeVisible();
});

test('a booked vehicle is not in the shop', async () => {
  const shop = await createShop();
  await createOrder(shop.client);
  await createOrder(shop.client, { arrivedAt: null });

  await openReports(shop);

  expect(screen.getByRole('img', { name: /^1 vehicle\b/ })).toBeVisible();
});

test('sales, credits and tax add up to the billed total', async () => {
  const shop = await createShop();
  const order = await addLine(shop.client, await createOrder(shop.client), { unitPrice: '200.00', taxRate: '0.08' });
  await addLine(shop.client, order, { description: 'Tire fee', unitPrice: '84.00' });
  await addCredit(shop.client, await advanceOrder(shop.client, order, 'delivered'), { amount: '150.00' });

  await openReports(shop);

  expect(screen.getByLabelText('Taxed at 8%: $200.00')).toBeVisible();
  expect(screen.getByLabelText('Not taxed: $84.00')).toBeVisible();
  expect(screen.getByLabelText('Credits and voids (1): -$142.00')).toBeVisible();
  expect(screen.getByLabelText('Tax to report: $8.00, 8% on $100.00')).toBeVisible();
  expect(screen.getByLabelText('Billed: $150.00')).toBeVisible();
});

test('a payment method opens its payments, with their total after refunds', async () => {
  const shop = await createShopWithReceipt();
  const order = await addPayment(shop.client, await createOrder(shop.client), { amount: '40.00' });
  await addPayment(shop.client, order, { amount: '-15.00' });
  await openReports(shop);

  await pressButton('Cash (1): $40.00');

  expect(await screen.findByText(/Order #2 · Cash refund$/)).toBeVisible();
  expect(await screen.findByLabelText('Total collected: $25.00')).toBeVisible();
  expect(screen.queryByText(/Order #1/)).toBeNull();
});

test('a payment list that is opened offline loads on reconnect', async () => {
  const phone = await openReports(await createShopWithReceipt());
  await setOnline(phone, false);
  await pressButton('Card (1): $100.00');
  await screen.findByText('Connect to load this list.');

  await setOnline(phone, true);

  expect(await screen.findByText(/Order #1$/)).toBeVisible();
});

test('an order that needs a receipt opens from its list', async () => {
  const shop = await createShop();
  const order = await voidReceipt(shop.client, await createOrderInStatus(shop.client, 'delivered'));
  await openReports(shop);

  await pressButton(/^Needs a receipt \(1\)/);
  await pressText(order.vehicle.plate);

  expect(await findOrderScreen(order.number)).toBeVisible();
});

test('an age of balances opens its orders, also from years ago', async () => {
  const shop = await createShop();
  await createPastOrder(shop.client, { isPaid: false });
  await openReports(shop);

  await pressButton('Over 90 days (1): $100.00');

  expect(await screen.findByText('$100.00 unpaid')).toBeVisible();
});

test('an overpayment lowers the total owed', async () => {
  const shop = await createShop();
  await createPastOrder(shop.client, { isPaid: false });
  await addPayment(shop.client, await createOrderInStatus(shop.client, 'delivered'));

  await openReports(shop);

  expect(screen.getByLabelText('Total today: $90.00')).toBeVisible();
});

test('Share PDF prints the period’s figures', async () => {
  const phone = await openReports(await createShopWithReceipt());

  await pressButton('Share PDF');

  await waitFor(() =>
    expect(phone.pdf.sharePdf).toHaveBeenCalledWith(
      expect.objectContaining({ html: expect.stringContaining('$100.00') }),
    ),
  );
});

test('Export starts at the period that Reports shows', async () => {
  const csvFiles = { downloadAndShare: jest.fn() };
  await openReports(await createShop(), { csvFiles });

  await pressButton('Export');
  await pressText('Tax by rate');

  const url = expect.stringMatching(/taxes\.csv\?locale=en-US&startDate=(\d{4}-\d\d)-01&endDate=\1-(28|29|30|31)$/);
  await waitFor(() => expect(csvFiles.downloadAndShare).toHaveBeenCalledWith(expect.objectContaining({ url })));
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
  await findHeading('No orders assigned to you');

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
      url: `${apiUrl}/exports/receipts.csv?locale=en-US`,
      headers: { Authorization: `Bearer ${shop.accessToken}`, 'X-Company-Id': shop.company.id },
      fileName: expect.stringMatching(/^receipts-\d{4}-\d\d-\d\d\.csv$/),
    }),
  );
});
