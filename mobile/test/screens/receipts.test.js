import { screen, waitFor } from '@testing-library/react-native';

import {
  addLine,
  changeStatus,
  createOrderInStatus,
  createShop,
  getOrder,
  issueReceipt,
  setPlan,
} from '../../../dev/testing/factories';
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

/** Opens Issue receipt for a ready order with a total of 100.00. */
async function openIssueReceipt() {
  const shop = await createShop();
  const order = await createOrderInStatus(shop.client, 'ready');
  const phone = await openOrder(shop, order);
  await pressButton('Issue receipt');
  await findHeading('Issue receipt');
  return { client: shop.client, order, phone };
}

async function createReceiptedOrder({ client }) {
  return issueReceipt(client, await createOrderInStatus(client, 'ready'));
}

async function openReceipt(shop, order) {
  const phone = await openOrder(shop, order);
  await pressText('Receipt R-000001');
  await findHeading('Receipt R-000001');
  return phone;
}

async function submitReceipt(expectedNumber = 'R-000001') {
  await pressButton('Issue and share');
  await findHeading(`Receipt ${expectedNumber}`);
}

test('the change for cash is shown and not recorded as paid', async () => {
  const { client, order } = await openIssueReceipt();

  await pressText('Cash');
  await fillFields({ 'Cash received': ' $120,50 ' });
  expect(screen.getByLabelText('Change to give $20.50')).toBeVisible();
  await submitReceipt();

  expect((await getOrder(client, order)).payments).toMatchObject([{ paymentMethod: 'cash', amount: '100.00' }]);
});

test('a card amount above the balance is refused beside its field', async () => {
  const { phone } = await openIssueReceipt();

  await fillFields({ 'Amount paid': '1000' });
  await pressButton('Issue and share');

  expect(await screen.findByText('This is more than the balance due.')).toBeVisible();
  expect(phone.network.requestLines).not.toContain('POST /receipts');
});

test('a split payment starts with the method and amount that were entered', async () => {
  const { client, order } = await openIssueReceipt();
  await pressText('Cash');
  await fillFields({ 'Cash received': '40' });

  await pressButton('Split payment');
  await pressButton('Save');
  await submitReceipt();

  expect((await getOrder(client, order)).payments).toMatchObject([
    { paymentMethod: 'cash', amount: '40.00' },
    { paymentMethod: 'card', amount: '60.00' },
  ]);
});

test('the change stays on screen after issuing', async () => {
  await openIssueReceipt();
  await pressText('Cash');
  await fillFields({ 'Cash received': '120' });

  await submitReceipt();

  expect(screen.getByText('Change to give: $20.00')).toBeVisible();
});

test('the rest of a split payment goes on the receipt', async () => {
  const { client, order } = await openIssueReceipt();

  await pressButton('Split payment');
  await pressText('Cash');
  await fillFields({ 'Cash received': '30' });
  await pressButton('Save');
  await submitReceipt();

  expect((await getOrder(client, order)).receipts).toMatchObject([
    {
      paymentMethod: 'card',
      amountPaid: '70.00',
      snapshot: { earlierPayments: [{ paymentMethod: 'cash', amount: '30.00' }] },
    },
  ]);
});

test('the form warns of a total above the approved one, with tax rounded as on the server', async () => {
  const shop = await createShop();
  const order = await createOrderInStatus(shop.client, 'ready');
  await openOrder(shop, await addLine(shop.client, order, { unitPrice: '140.00', taxRate: '0.09975' }));

  await pressButton('Issue receipt');

  expect(await screen.findByText('The total is $153.97 more than the customer approved.')).toBeVisible();
  expect(screen.getByText('Tax $13.97')).toBeVisible();
});

test('issuing waits for a connection', async () => {
  const { phone } = await openIssueReceipt();

  await setOnline(phone, false);

  expect(await screen.findByRole('button', { name: 'Connect to issue' })).toBeDisabled();
});

test('a lost response leads to one receipt and one payment', async () => {
  const { client, order, phone } = await openIssueReceipt();
  phone.network.loseNextResponse('POST /receipts');

  await submitReceipt();

  await waitFor(() => expect(phone.pdf.sharePdf).toHaveBeenCalledTimes(1));
  expect(await getOrder(client, order)).toMatchObject({
    receipts: [{ number: 'R-000001' }],
    payments: [{ amount: '100.00' }],
  });
});

test('after sharing fails, sharing again uses the same number', async () => {
  const { phone } = await openIssueReceipt();
  phone.pdf.sharePdf.mockRejectedValueOnce(new Error('disk full'));
  await submitReceipt();
  await screen.findByText('Couldn’t open the PDF. Nothing was lost, so try again.');

  await pressButton('Share PDF');

  expect(phone.pdf.sharePdf.mock.calls.map(([{ fileName }]) => fileName)).toEqual(['R-000001.pdf', 'R-000001.pdf']);
});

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

test('an order that was delivered without a receipt can get one', async () => {
  const shop = await createShop();
  const order = await createOrderInStatus(shop.client, 'ready');
  await changeStatus(shop.client, order, 'delivered', { overrideReason: 'Pays on Friday' });
  await openBoard(shop);
  await openDrawerItem('Customers');
  await pressText('Marcus Webb');
  await pressText('Order #1');

  await pressText('Issue receipt');
  await submitReceipt();

  expect(await getOrder(shop.client, order)).toMatchObject({ status: 'delivered', balanceDue: '0.00' });
});
