import { screen } from '@testing-library/react-native';

import { createOrderInStatus, createShop, getOrder, issueReceipt, setPlan } from '../../../dev/testing/factories';
import { voidReceipt } from '../../../dev/testing/receiptFactories';
import { fillFields, findHeading, openOrder, pressButton, pressText, setOnline } from '../support/app';
import { shareReceiptText, submitReceipt } from '../support/receipts';

async function createReceiptedOrder({ client }, receiptFields) {
  return issueReceipt(client, await createOrderInStatus(client, 'ready'), receiptFields);
}

async function openReceipt(shop, order) {
  const phone = await openOrder(shop, order);
  await pressText('Receipt R-000001');
  await findHeading('Receipt R-000001');
  return phone;
}

test('a receipt is shared offline in a read-only company', async () => {
  const shop = await createShop();
  const order = await createReceiptedOrder(shop);
  await setPlan(shop, 'basic', 'expired');
  const phone = await openReceipt(shop, order);
  await setOnline(phone, false);

  await pressButton('Share PDF');

  expect(phone.pdf.sharePdf.mock.calls).toMatchObject([[{ fileName: 'R-000001.pdf' }]]);
});

test('a receipt is voided with a reason and replaced without taking money again', async () => {
  const shop = await createShop();
  const order = await createReceiptedOrder(shop);
  await openReceipt(shop, order);

  await pressText('Void this receipt');
  await fillFields({ Reason: 'Wrong name' });
  await pressButton('Void receipt');
  await pressButton('Issue a new receipt');
  await submitReceipt('R-000002');

  expect(await getOrder(shop.client, order)).toMatchObject({
    receipts: [{ voidReason: 'Wrong name' }, { amountPaid: '0.00', voidedAt: null }],
    payments: [{ amount: '100.00' }],
  });
});

test('a shared receipt shows a later payment, and nothing due', async () => {
  const shop = await createShop();
  const phone = await openReceipt(shop, await createReceiptedOrder(shop, { amountPaid: '30.00' }));
  await pressButton('Record payment');
  await pressButton('Save');
  await screen.findByLabelText('Balance due $0.00');

  expect(await shareReceiptText(phone)).toMatch(/Since this was issued.+Payment · Card -\$70\.00.+Balance due \$0\.00/);
});

test('a shared receipt shows a payment that was voided and entered under another method', async () => {
  const shop = await createShop();
  const phone = await openReceipt(shop, await createReceiptedOrder(shop));
  await pressText('Card payment');
  await pressButton('Void payment');
  await pressButton('Record payment');
  await pressText('Cash');
  await pressButton('Save');
  await screen.findByText('Cash payment');

  expect(await shareReceiptText(phone)).toMatch(/Payment voided · Card \$100\.00.+Payment · Cash -\$100\.00/);
});

test('a reissued receipt leaves the unpaid part due', async () => {
  const shop = await createShop();
  const order = await voidReceipt(shop.client, await createReceiptedOrder(shop, { amountPaid: '20.00' }));
  await openReceipt(shop, order);

  await pressButton('Issue a new receipt');
  await submitReceipt('R-000002');

  expect(await getOrder(shop.client, order)).toMatchObject({ balanceDue: '80.00', payments: [{ amount: '20.00' }] });
});
