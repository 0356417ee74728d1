import { screen, waitFor } from '@testing-library/react-native';

import { addMember, addPayment, createOrderInStatus, createShop, createVehicle } from '../../../dev/testing/factories';
import { createUnpaidOrder } from '../../../dev/testing/receiptFactories';
import {
  fillFields,
  findHeading,
  openBoard,
  openDrawerItem,
  openOrder,
  pressButton,
  pressText,
  setOnline,
} from '../support/app';
import { waitForServerOrder } from '../support/waitForServerOrder';

/** Opens an order in `status` with a total of 100.00 and a cash payment of `amount`. */
async function openPaidOrder(status, amount) {
  const shop = await createShop();
  const order = await addPayment(shop.client, await createOrderInStatus(shop.client, status), { amount });
  await openOrder(shop, order);
  return { client: shop.client, order };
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

  expect(await findHeading('Owes $65.00')).toBeVisible();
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

test('a refund against a receipt is one action, and gives a credit note to share', async () => {
  const shop = await createShop();
  const phone = await openOrder(shop, await createUnpaidOrder(shop.client, '100.00'));

  await pressButton('Add payment');
  await pressText('Refund');
  await fillFields({ 'Amount refunded': '25' });
  await pressButton('Save');
  await pressText(/^C-000001/);
  await pressText('Share credit note');

  expect(screen.getByLabelText('Balance due $0.00')).toBeVisible();
  await waitFor(() => expect(phone.pdf.sharePdf.mock.calls).toMatchObject([[{ fileName: 'C-000001.pdf' }]]));
});

test('a balance is written off', async () => {
  const shop = await createShop();
  const order = await createUnpaidOrder(shop.client, '60.00');
  await openOrder(shop, order);

  await pressText('Write off the balance');
  await pressButton('Write off');

  await waitForServerOrder(shop.client, order, { balanceDue: '0.00', credits: [{ amount: '40.00' }] });
});

test('No charge delivers an order with nothing owed, offline too', async () => {
  const shop = await createShop();
  const order = await createOrderInStatus(shop.client, 'ready');
  const phone = await openOrder(shop, order);
  await setOnline(phone, false);

  await pressButton('More actions');
  await pressText('No charge');
  await pressButton('Deliver at no charge');

  expect(await screen.findByLabelText('Balance due $0.00')).toBeVisible();
  await setOnline(phone, true);
  await waitForServerOrder(shop.client, order, {
    status: 'delivered',
    balanceDue: '0.00',
    credits: [{ reason: 'Warranty' }],
  });
});

test('No charge shows a payment that another phone took, and delivers nothing yet', async () => {
  const shop = await createShop();
  const order = await createOrderInStatus(shop.client, 'ready');
  await openOrder(shop, order);
  await pressButton('More actions');
  await pressText('No charge');
  await addPayment(shop.client, order, { amount: '40.00' });

  await pressButton('Deliver at no charge');

  expect(await screen.findByText('The balance changed on another phone. $60.00 is due now.')).toBeVisible();
  await waitForServerOrder(shop.client, order, { status: 'ready' });
});

test('the deposit of a cancelled order is kept as a fee', async () => {
  const { client, order } = await openPaidOrder('diagnosing', '40.00');
  await pressButton('More actions');
  await pressText('Cancel order');
  await pressButton('Cancel order');

  await pressText('Keep the deposit as a fee');
  await pressButton('Save');

  await waitForServerOrder(client, order, { cancellationFee: '40.00', balanceDue: '0.00' });
});

test('the second of two phones with Record payment open sees the new balance, and saves nothing', async () => {
  const shop = await createShop();
  const order = await createUnpaidOrder(shop.client, '60.00');
  const phone = await openOrder(shop, order);
  await pressButton('Record payment');
  await addPayment(shop.client, order, { amount: '40.00' });

  await pressButton('Save');

  expect(await screen.findByText('The balance changed on another phone. Nothing is due now.')).toBeVisible();
  expect(phone.network.requestLines).not.toContain('POST /payments');
});
