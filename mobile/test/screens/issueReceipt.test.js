import { screen, waitFor } from '@testing-library/react-native';

import {
  addLine,
  addPayment,
  answerQuote,
  changeStatus,
  createCustomer,
  createOrderInStatus,
  createShop,
  createVehicle,
  getOrder,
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
import { shareReceiptText, submitReceipt } from '../support/receipts';

/** Opens Issue receipt for a ready order with a total of 100.00. */
async function openIssueReceipt() {
  const shop = await createShop();
  const order = await createOrderInStatus(shop.client, 'ready');
  const phone = await openOrder(shop, order);
  await pressButton('Issue receipt');
  await findHeading('Issue receipt');
  return { client: shop.client, order, phone };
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

  expect(await screen.findByText('$153.97 of the total isn’t approved.')).toBeVisible();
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

test('an order that was delivered without a receipt can get one', async () => {
  const shop = await createShop();
  const order = await createOrderInStatus(shop.client, 'ready');
  await changeStatus(shop.client, order, 'delivered', { overrideReason: 'Pays on Friday' });
  await openBoard(shop);
  await openDrawerItem('Customers');
  await pressText('Marcus Webb');
  await pressText('Order #1');

  await pressText('Issue receipt');
  await pressButton('Pay $100.00 now');
  await submitReceipt();

  expect(await getOrder(shop.client, order)).toMatchObject({ status: 'delivered', balanceDue: '0.00' });
});

test('when the connection drops with the response, the payment is kept and not offered again', async () => {
  const { client, order, phone } = await openIssueReceipt();
  phone.network.delayNextResponse('POST /receipts', () => phone.network.setOnline(false));

  await pressButton('Issue and share');
  await screen.findByText(/^The payment is saved/);

  expect(screen.queryByRole('button', { name: 'Record payment' })).toBeNull();
  await setOnline(phone, true);
  await findHeading('Receipt R-000001');
  expect((await getOrder(client, order)).payments).toMatchObject([{ amount: '100.00' }]);
});

test('a customer with payment terms gets an invoice with the PO number and mileage out', async () => {
  const shop = await createShop();
  const { id: customerId } = await createCustomer(shop.client, { paymentTermDays: 30 });
  const vehicle = await createVehicle(shop.client, { customerId });
  const phone = await openOrder(shop, await createOrderInStatus(shop.client, 'ready', { vehicle }));
  await pressButton('Issue receipt');

  await fillFields({ 'PO number': 'PO-7781', 'Mileage out': '84,210' });
  await submitReceipt();

  expect(await shareReceiptText(phone)).toMatch(
    /Invoice R-000001 .+ · due .+Out 84,210 mi.+PO number: PO-7781.+Balance due \$100\.00/,
  );
});

/** Opens the confirmation for the receipt of an order that was repaired although its quote was rejected. */
async function submitRejectedWork() {
  const shop = await createShop();
  const { client } = shop;
  const quotedOrder = await answerQuote(client, await createOrderInStatus(client, 'awaiting_approval'), {
    status: 'rejected',
  });
  const order = await changeStatus(client, await changeStatus(client, quotedOrder, 'in_progress'), 'ready');
  await openOrder(shop, order);
  await pressButton('Issue receipt');
  await pressButton('Issue and share');
  await findHeading('Bill work that isn’t approved?');
  return { client, order };
}

test('the confirmation for rejected work records the approval, and then issues', async () => {
  const { client, order } = await submitRejectedWork();

  await pressButton('Record approval');
  await screen.findByLabelText('Approved total $100.00');
  await pressButton('Record approval');
  await findHeading('Receipt R-000001');

  expect((await getOrder(client, order)).receipts[0].snapshot.approvals).toMatchObject([{ approvedTotal: '100.00' }]);
});

test('rejected work can be billed without an approval', async () => {
  const { client, order } = await submitRejectedWork();

  await pressButton('Issue anyway');
  await findHeading('Receipt R-000001');

  expect((await getOrder(client, order)).quotes).toMatchObject([{ status: 'rejected' }]);
});

test('an order that is paid and delivered without a receipt shows that it needs one', async () => {
  const shop = await createShop();
  await openOrder(
    shop,
    await addPayment(shop.client, await createOrderInStatus(shop.client, 'ready'), { amount: '100.00' }),
  );

  await pressButton('More actions');
  await pressText('Move to Delivered');
  await pressText('Deliver without a receipt');
  await fillFields({ Reason: 'No signal' });
  await pressButton('Deliver');

  expect(await screen.findByText('Paid, but needs a receipt')).toBeVisible();
});
