import { screen, waitFor } from '@testing-library/react-native';

import { createCustomer, createShop, createVehicle } from '../../../dev/testing/factories';
import { createOverpaidAccount, createUnpaidOrder } from '../../../dev/testing/receiptFactories';
import { fillFields, openBoard, openDrawerItem, pressButton, pressText } from '../support/app';
import { createDateTimePicker } from '../support/dateTimePicker';
import { waitForServerOrder } from '../support/waitForServerOrder';

/** Opens the list of customers, with one on 30 days' terms that has an unpaid invoice of 100.00 for each van. */
async function openFleetCustomers(vanCount, serviceOverrides) {
  const shop = await createShop();
  const { client } = shop;
  const { id: customerId } = await createCustomer(client, { name: 'Lakeview Roofing', paymentTermDays: 30 });
  const createInvoice = async () =>
    createUnpaidOrder(client, '0.00', {
      vehicle: await createVehicle(client, { customerId }),
      updatedAt: '2020-01-01T12:00:00.000Z',
    });
  const orders = await Promise.all(Array.from({ length: vanCount }, createInvoice));
  const phone = await openBoard(shop, serviceOverrides);
  await openDrawerItem('Customers');
  return { client, orders, phone };
}

test('one payment with a reference settles eight vans in 3 taps', async () => {
  const { client, orders } = await openFleetCustomers(8);

  await pressText('Lakeview Roofing');
  await pressButton('Record payment');
  expect(screen.getByLabelText('Reference')).toHaveProp('autoFocus', true);
  await fillFields({ Reference: 'Check 1042' });
  await pressButton('Save');

  for (const order of orders) {
    await waitForServerOrder(client, order, {
      balanceDue: '0.00',
      payments: [{ amount: '100.00', reference: 'Check 1042' }],
    });
  }
});

test('a payment on account takes the day that is picked', async () => {
  const { client, orders } = await openFleetCustomers(1, {
    DateTimePicker: createDateTimePicker(new Date(2020, 2, 3)),
  });
  await pressText('Lakeview Roofing');
  await pressButton('Record payment');

  await pressText('Pick…');
  await pressButton('Save');

  await waitForServerOrder(client, orders[0], { payments: [{ paidAt: new Date(2020, 2, 3, 12).toISOString() }] });
});

test('a customer’s statement is shared with their open invoices', async () => {
  const { phone } = await openFleetCustomers(2);
  await pressText('Lakeview Roofing');

  await pressButton('Share statement');

  await waitFor(() => expect(phone.pdf.sharePdf).toHaveBeenCalled());
  expect(phone.pdf.sharePdf.mock.calls[0][0].html).toMatch(/R-000001.*R-000002.*\$200\.00/s);
});

/** Opens the page of a customer with one order that is overpaid by 30.00, and an `unpaidOrder` of 100.00. */
async function openOverpaidAccount() {
  const shop = await createShop();
  const { unpaidOrder } = await createOverpaidAccount(shop.client);
  await openBoard(shop);
  await openDrawerItem('Customers');
  await pressText('Owes $70.00');
  return { client: shop.client, unpaidOrder };
}

test('paying the statement’s balance also uses the overpayment that lowered it', async () => {
  const { client, unpaidOrder } = await openOverpaidAccount();

  await pressButton('Record payment');
  await pressButton('Save');

  await waitForServerOrder(client, unpaidOrder, { payments: [{ amount: '30.00' }, { amount: '70.00' }] });
});

test('an overpayment is used without a new payment', async () => {
  const { client, unpaidOrder } = await openOverpaidAccount();

  await pressText('Use the $30.00 overpaid');
  await pressButton('Use it');

  await waitForServerOrder(client, unpaidOrder, { balanceDue: '70.00' });
});
