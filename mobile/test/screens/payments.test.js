import { screen, waitFor } from '@testing-library/react-native';

import {
  addMember,
  addPayment,
  createOrderInStatus,
  createShop,
  createVehicle,
  getOrder,
  issueReceipt,
} from '../../../dev/testing/factories';
import { fillFields, openBoard, openDrawerItem, openOrder, pressButton, pressText, setOnline } from '../support/app';

/** Opens an order in `status` with a total of 100.00 and a cash payment of `amount`. */
async function openPaidOrder(status, amount) {
  const shop = await createShop();
  const order = await addPayment(shop.client, await createOrderInStatus(shop.client, status), { amount });
  await openOrder(shop, order);
  return { client: shop.client, order };
}

/** Creates a ready order with a total of 100.00 and a receipt for `amountPaid`. */
async function createUnpaidOrder(client, amountPaid, orderFields) {
  return issueReceipt(client, await createOrderInStatus(client, 'ready', orderFields), { amountPaid });
}

function waitForServerOrder(client, order, expectedFields) {
  return waitFor(async () => expect(await getOrder(client, order)).toMatchObject(expectedFields));
}

test('a deposit taken offline lowers the balance at once and syncs later', async () => {
  const shop = await createShop();
  const order = await createOrderInStatus(shop.client, 'diagnosing');
  const phone = await openOrder(shop, order);
  await setOnline(phone, false);

  await pressButton('Add payment');
  await fillFields({ 'Amount paid': '15,65' });
  await pressButton('Save');

  expect(await screen.findByLabelText('Balance due $84.35')).toBeVisible();
  expect(screen.getByRole('button', { name: /Card payment/ })).toHaveTextContent(/Pending sync/);
  await setOnline(phone, true);
  await waitForServerOrder(shop.client, order, { payments: [{ amount: '15.65', paymentMethod: 'card' }] });
});

test('a later payment defaults to the balance', async () => {
  const shop = await createShop();
  const order = await createUnpaidOrder(shop.client, '60.00');
  await openOrder(shop, order);
  await screen.findByText('$40.00 still due');

  await pressButton('Record payment');
  await pressButton('Save');

  await waitForServerOrder(shop.client, order, { payments: [{ amount: '60.00' }, { amount: '40.00' }] });
});

test('a refund defaults to the overpaid amount and the method that was used', async () => {
  const { client, order } = await openPaidOrder('ready', '130.00');

  await pressButton('Record refund');
  await pressButton('Save');

  await waitForServerOrder(client, order, {
    payments: [{ amount: '130.00' }, { amount: '-30.00', paymentMethod: 'cash' }],
  });
});

test('a refund above the paid total is refused beside its field', async () => {
  await openPaidOrder('diagnosing', '40.00');

  await pressButton('Add payment');
  await pressText('Refund');
  await fillFields({ 'Amount refunded': '50' });
  await pressButton('Save');

  expect(await screen.findByText('A refund can’t be more than the customer has paid.')).toBeVisible();
});

test('voiding a mistaken payment restores the balance', async () => {
  const { client, order } = await openPaidOrder('diagnosing', '40.00');

  await pressText('Cash payment');
  await pressButton('Void payment');

  expect(await screen.findByLabelText('Balance due $100.00')).toBeVisible();
  await waitForServerOrder(client, order, { balanceDue: '100.00' });
});

test('a customer owes the sum of their unpaid orders, without work in progress', async () => {
  const shop = await createShop();
  const vehicle = await createVehicle(shop.client);
  await createUnpaidOrder(shop.client, '60.00', { vehicle });
  await createUnpaidOrder(shop.client, '75.00', { vehicle });
  await createOrderInStatus(shop.client, 'in_progress', { vehicle });
  await openBoard(shop);

  await openDrawerItem('Customers');
  await pressText('Owes $65.00');

  expect(await screen.findByLabelText('Balance due $65.00')).toBeVisible();
});

test('staff see no receipt, payment or balance on their order', async () => {
  const shop = await createShop();
  const staff = await addMember(shop, 'staff');

  await openOrder(staff, await createUnpaidOrder(shop.client, '60.00', { assignedTo: staff.user.id }));

  expect(screen.queryAllByText(/R-000001|payment|balance|still due/i)).toEqual([]);
});

test('a card payment above a final balance asks first', async () => {
  const shop = await createShop();
  await openOrder(shop, await createOrderInStatus(shop.client, 'ready'));

  await pressButton('Add payment');
  await fillFields({ 'Amount paid': '10000' });
  await pressButton('Save');

  expect(await screen.findByText('The order will be overpaid by $9,900.00.')).toBeOnTheScreen();
});
