import { screen, waitFor } from '@testing-library/react-native';

import { readBody } from '../../../dev/testing/apiClient';
import {
  addLine,
  addMember,
  advanceOrder,
  answerQuote,
  createOrder,
  createOrderInStatus,
  createShop,
  getOrder,
  issueReceipt,
  sendQuote,
} from '../../../dev/testing/factories';
import { createJobTemplate } from '../../../dev/testing/jobFactories';
import {
  createOrderWithDeclinedWipers,
  createQuotedOrder,
  createRevisedTireOrder,
  createTwoLineOrder,
  editLine,
} from '../../../dev/testing/quoteFactories';
import { buildQuoteSections } from '../../src/screens/quotes/quoteSections';
import {
  fillFields,
  findHeading,
  findOrderScreen,
  openBoard,
  openDrawerItem,
  openOrder,
  pressButton,
  pressText,
} from '../support/app';

describe('discounts', () => {
  test('a typed percent lowers every line and keeps the list prices', async () => {
    const shop = await createShop();
    const order = await createTwoLineOrder(shop.client);
    await openOrder(shop, order);

    await pressButton('Discount all lines');
    await fillFields({ Discount: '12,5 %' });
    expect(screen.getByText('The order’s total becomes $113.75.')).toBeVisible();
    await pressButton('Apply');

    await waitFor(async () =>
      expect((await getOrder(shop.client, order)).lines).toMatchObject([
        { unitPrice: '87.50', listUnitPrice: '100.00' },
        { unitPrice: '26.25', listUnitPrice: '30.00' },
      ]),
    );
  });

  test('the sheet says that an amount adds to the discount of a line', async () => {
    const shop = await createShop();
    const order = await createTwoLineOrder(shop.client);
    await editLine(shop.client, order.lines[0], { unitPrice: '80.00', listUnitPrice: '100.00' });
    await openOrder(shop, order);

    await pressButton('Discount all lines');
    await pressText('Amount');

    expect(screen.getByText('Some lines have their own $20.00 off. This amount is on top of that.')).toBeVisible();
  });

  test('a discount on one line leaves the others unchanged', async () => {
    const shop = await createShop();
    await openOrder(shop, await createTwoLineOrder(shop.client));

    await pressText('Wiper blades');
    await pressButton('Discount this line');
    await pressText('10%');
    await pressButton('Apply');

    expect(await screen.findByText('Part · 1 × $30.00 · $3.00 off')).toBeVisible();
    expect(screen.getByLabelText('Total $127.00')).toBeVisible();
  });
});

describe('declined work', () => {
  test('is added from the vehicle to a new order', async () => {
    const shop = await createShop();
    const order = await advanceOrder(shop.client, await createOrderWithDeclinedWipers(shop.client), 'ready');
    await openOrder(shop, await issueReceipt(shop.client, order));
    await pressText('Toyota RAV4');

    await pressButton('Add or dismiss');
    await pressButton('Add to order');

    expect(await screen.findByText('Added: Wiper blades, $30.00')).toBeVisible();
  });

  test('shows on the vehicle until one tap adds it to a new order', async () => {
    const shop = await createShop();
    const order = await createOrderWithDeclinedWipers(shop.client);
    await advanceOrder(shop.client, order, 'delivered');
    await openBoard(shop);
    await openDrawerItem('History');
    await pressText(order.vehicle.plate);
    await findOrderScreen(order.number);
    await pressText(/^Toyota RAV4/);
    expect(await findHeading('Declined work')).toBeVisible();

    await pressButton('New order');
    expect(await screen.findByText(/^Declined .+: Wiper blades, \$30\.00$/)).toBeVisible();
    await pressButton('Add');
    await fillFields({ 'What’s wrong?': 'Streaks on the windshield' });
    await pressButton('Create order');

    expect(await screen.findByLabelText('Total $30.00')).toBeVisible();
    await pressButton('Back');
    await findHeading('Service history');
    expect(screen.queryByText('Declined work')).toBeNull();
  });
});

describe('the Quotes screen', () => {
  const listQuoteDetails = () => screen.getAllByText(/^Q-\d+ · /).map((element) => element.props.children);

  test('lists waiting quotes first, by expiry', async () => {
    const shop = await createShop();
    await createQuotedOrder(shop.client, { validUntil: '2099-03-01' });
    await createQuotedOrder(shop.client, { validUntil: '2099-06-01' });
    await createOrderWithDeclinedWipers(shop.client);
    await openBoard(shop);

    await openDrawerItem('Quotes');

    expect(await findHeading('Waiting for an answer: 2')).toBeVisible();
    expect(listQuoteDetails()).toEqual([
      'Q-000001 · Expires Mar 1, 2099',
      'Q-000002 · Expires Jun 1, 2099',
      expect.stringMatching(/^Q-000003 · Approved /),
    ]);
  });

  test('counts an approval as replaced once its revision is accepted, and an old sent quote as expired', async () => {
    const { client } = await createShop();
    const orders = [await answerQuote(client, await createRevisedTireOrder(client)), await createQuotedOrder(client)];
    const items = orders.flatMap((order) => order.quotes.map((quote) => ({ order, quote })));

    const sections = buildQuoteSections(items, '2099-01-01').filter(({ count }) => count > 0);

    expect(sections.map(({ title, count }) => `${title}: ${count}`)).toEqual([
      'Expired: 1',
      'Accepted: 1',
      'Replaced: 1',
    ]);
  });
});

test('staff see no quotes on their order and no Quotes screen', async () => {
  const shop = await createShop();
  const staff = await addMember(shop, 'staff');
  const order = await createOrderInStatus(shop.client, 'in_progress', { assignedTo: staff.user.id });
  await addLine(shop.client, order);

  await openOrder(staff, order);

  expect(screen.queryByText(/Q-0|Quotes|discount/i, { includeHiddenElements: true })).toBeNull();
});

test('on a revision, only the lines that were not approved before can be declined', async () => {
  const shop = await createShop();
  const order = await createOrderInStatus(shop.client, 'in_progress');
  await addLine(shop.client, order, { description: 'Caliper' });
  await openOrder(shop, await sendQuote(shop.client, order));

  await pressButton('Open quote');
  await pressButton('Mark accepted');

  expect(await screen.findByRole('checkbox')).toHaveTextContent(/Caliper/);
});

test('the approval sheet counts nothing for approved work that the revision replaces', async () => {
  const shop = await createShop();
  const order = await createOrderInStatus(shop.client, 'in_progress');
  await editLine(shop.client, order.lines[0], { description: 'Ceramic pads', unitPrice: '130.00' });
  await openOrder(shop, await sendQuote(shop.client, order));

  await pressButton('Open quote');
  await pressButton('Mark accepted');

  expect(await screen.findByText('$0.00')).toBeVisible();
});

test('Remove tax clears the tax on the order of a tax-exempt customer', async () => {
  const shop = await createShop();
  const order = await addLine(shop.client, await createOrder(shop.client), { taxRate: '0.1' });
  await readBody(shop.client.patch(`/customers/${order.customerId}`, { isTaxExempt: true }));
  await openOrder(shop, order);

  await pressButton('Remove tax');

  await waitFor(async () => expect((await getOrder(shop.client, order)).total).toBe('100.00'));
});

test('Add work opens ready for typing when it has saved jobs and declined work', async () => {
  const shop = await createShop();
  await createJobTemplate(shop.client);
  await openOrder(shop, await createOrderWithDeclinedWipers(shop.client));

  await pressButton('Add work');

  expect(await screen.findByPlaceholderText('Job, part or labor')).toHaveProp('autoFocus', true);
});
