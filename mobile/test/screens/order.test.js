import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { readBody } from '../../../dev/testing/apiClient';
import {
  addLine,
  advanceOrder,
  createCustomer,
  createOrder,
  createOrderInStatus,
  createShop,
  createVehicle,
  getOrder,
  issueReceipt,
} from '../../../dev/testing/factories';
import { createQuotedOrder, createTwoLineOrder } from '../../../dev/testing/quoteFactories';
import { fillFields, findHeading, openOrder, pressButton, pressCheckbox, pressText } from '../support/app';

async function openOrderInStatus(status) {
  const shop = await createShop();
  const { id: customerId } = await createCustomer(shop.client, { phone: '(217) 555-0188 ext. 4' });
  const vehicle = await createVehicle(shop.client, { customerId });
  return openOrder(shop, await createOrderInStatus(shop.client, status, { vehicle }));
}

async function chooseMenuAction(label) {
  await pressButton('More actions');
  await pressButton(label);
}

test('the footer’s step appears in the timeline with its actor', async () => {
  const shop = await createShop();
  await openOrder(shop, await createOrder(shop.client));

  await pressButton('Start diagnosing');

  expect(await screen.findByText('Moved to Diagnosing')).toBeVisible();
  expect(screen.getAllByText(/^Sam Carter · (today|yesterday)/)).toHaveLength(2);
});

test('starting work without an accepted quote needs a confirmation', async () => {
  await openOrderInStatus('awaiting_approval');

  await chooseMenuAction('Move to In progress');
  await pressButton('Start anyway');

  expect(await screen.findByText('Moved to In progress')).toBeVisible();
});

test('a manager can deliver without a receipt by giving a reason', async () => {
  await openOrderInStatus('ready');

  await chooseMenuAction('Move to Delivered');
  await pressButton('Deliver without a receipt');
  await fillFields({ Reason: 'Warranty' });
  await pressButton('Deliver');

  expect(await screen.findByText('Delivered without a receipt: Warranty')).toBeVisible();
});

test('an order can step back', async () => {
  await openOrderInStatus('diagnosing');

  await chooseMenuAction('Back to Received');

  expect(await screen.findByText('Moved to Received')).toBeVisible();
});

test('a cancelled order reopens with the status that it had', async () => {
  await openOrderInStatus('in_progress');
  await chooseMenuAction('Cancel order');
  await findHeading('Cancel this order?');
  await pressButton('Cancel order');
  await screen.findByText('Cancelled the order');

  await chooseMenuAction('Reopen order');

  expect(await screen.findByText('Reopened as In progress')).toBeVisible();
});

test.each([
  ['Reopen order', 'keeps', expect.any(String)],
  ['Vehicle came back', 'clears', null],
])('%s %s the delivery date', async (actionLabel, _, previousDeliveryAt) => {
  const shop = await createShop();
  const order = await issueReceipt(shop.client, await createOrderInStatus(shop.client, 'ready'));
  await openOrder(shop, order);
  await pressButton('Mark delivered');
  await waitFor(async () => expect((await getOrder(shop.client, order)).status).toBe('delivered'));

  await pressButton('More actions');
  await pressText(actionLabel);

  await waitFor(async () =>
    expect(await getOrder(shop.client, order)).toMatchObject({ status: 'ready', previousDeliveryAt }),
  );
});

test('in a shop with one member, the assignee is changed under More', async () => {
  await openOrderInStatus('received');

  await pressButton('Edit order details');
  await pressButton('More');
  await pressText('Sam');
  await pressButton('Save');

  expect(await screen.findByText('Assigned to Sam Carter')).toBeVisible();
});

test('a price typed with a decimal comma updates the total', async () => {
  await openOrderInStatus('received');

  await pressText('Front brake pads');
  await fillFields({ 'Unit price': '15,65' });
  await pressButton('Save');

  expect(await screen.findByLabelText('Total $15.65')).toBeVisible();
});

test('lines that are all approved share one pill', async () => {
  const shop = await createShop();
  const order = await advanceOrder(shop.client, await createTwoLineOrder(shop.client), 'in_progress');

  await openOrder(shop, order);

  expect(screen.getAllByText('Approved')).toHaveLength(1);
});

test('Undo returns a line to its index, also offline', async () => {
  const shop = await createShop();
  const order = await createOrderInStatus(shop.client, 'received');
  const phone = await openOrder(shop, await addLine(shop.client, order, { description: 'Front rotors' }));
  phone.network.setOnline(false);
  await pressText('Front brake pads');
  await pressButton('Remove');

  await pressButton('Undo');

  await screen.findByLabelText('Total $200.00');
  expect(screen.getAllByText(/^Front (brake pads|rotors)$/)[0]).toHaveTextContent('Front brake pads');
});

test('a line that Undo restores is still the line of the sent quote', async () => {
  const shop = await createShop();
  await openOrder(shop, await createQuotedOrder(shop.client));
  await pressText('Front brake pads');
  await pressButton('Remove');
  await screen.findByText(/^The lines have changed/);

  await pressButton('Undo');

  await screen.findByLabelText('Total $130.00');
  expect(screen.queryByText(/^The lines have changed/)).toBeNull();
});

test('a past line is suggested offline, with its hours at the current labor and tax rates', async () => {
  const shop = await createShop({ laborRate: '95.00', laborTaxRate: '0.05' });
  const pastLine = { kind: 'labor', description: 'Brake fluid flush', qty: '0.8', unitPrice: '95.00', taxRate: '0.05' };
  await addLine(shop.client, await createOrder(shop.client), pastLine);
  await readBody(shop.client.patch(`/companies/${shop.company.id}`, { laborRate: '120.00' }));
  const phone = await openOrder(shop, await createOrder(shop.client));
  phone.network.setOnline(false);

  await pressButton('Add work');
  await fillFields({ 'Job, part or labor': 'brake fl' });
  await pressText('Brake fluid flush');
  await pressButton('Save');

  expect(await screen.findByLabelText('Total $100.80')).toBeVisible();
});

test('a note from the footer can be shown to the customer', async () => {
  await openOrderInStatus('diagnosing');

  await pressButton('Write a note');
  await fillFields({ Note: 'Rotors are scored' });
  await pressCheckbox('Show to customer');
  await pressButton('Save');

  expect(await screen.findByRole('button', { name: /Rotors are scored/ })).toHaveTextContent(/Shown to customer/);
});

test('calling dials the number without its extension', async () => {
  await openOrderInStatus('received');

  await pressButton('Call Marcus Webb');

  expect(Linking.openURL).toHaveBeenLastCalledWith('tel:2175550188');
});

test('texting prefills a message for the status', async () => {
  await openOrderInStatus('ready');

  await pressButton('Text Marcus Webb');

  const message = 'Hi, this is Test Motors. Your Toyota RAV4 is ready for pickup. The balance is $100.00.';
  expect(Linking.openURL).toHaveBeenLastCalledWith(`sms:2175550188&body=${encodeURIComponent(message)}`);
});

test('labor with a flat price is suggested at that price', async () => {
  const shop = await createShop({ laborRate: '120.00' });
  await addLine(shop.client, await createOrder(shop.client), {
    kind: 'labor',
    description: 'Tire rotation',
    unitPrice: '25',
  });
  await openOrder(shop, await createOrder(shop.client));

  await pressButton('Add work');
  await fillFields({ 'Job, part or labor': 'tire' });
  await pressText('Tire rotation');

  expect(screen.getByLabelText('Unit price')).toHaveDisplayValue('25.00');
});
