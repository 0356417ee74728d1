import { act, screen, waitFor } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { readBody } from '../../../dev/testing/apiClient';
import {
  addLine,
  answerQuote,
  createOrder,
  createOrderInStatus,
  createShop,
  getOrder,
  sendQuote,
} from '../../../dev/testing/factories';
import {
  createOrderWithDeclinedWipers,
  createQuotedOrder,
  createRevisedTireOrder,
  editLine,
  WIPER_LINE,
} from '../../../dev/testing/quoteFactories';
import Button from '../../src/components/Button';
import { convertTouchToPoint, extendDrawing } from '../../src/screens/quotes/signaturePath';
import { fillFields, findHeading, openOrder, pressButton, pressText, setOnline } from '../support/app';
import { waitForServerOrder } from '../support/waitForServerOrder';

async function openLatestQuote(shop, order, serviceOverrides) {
  const phone = await openOrder(shop, order, serviceOverrides);
  await pressText(order.quotes.at(-1).number);
  return phone;
}

async function recordPhoneApproval() {
  await pressText('By phone');
  await pressButton('Record approval');
}

/** Sends a quote with the job "Cooling" of a pump for 100.00 and coolant for 20.00, and wiper blades for 30.00. */
async function createQuotedJob({ client }) {
  const order = await createOrder(client);
  await addLine(client, order, { jobName: 'Cooling', description: 'Water pump' });
  await addLine(client, order, { jobName: 'Cooling', description: 'Coolant', unitPrice: '20.00' });
  await addLine(client, order, WIPER_LINE);
  return sendQuote(client, order);
}

describe('the approval sheet', () => {
  test('lets the customer take only the alignment of a revision with 4 tires', async () => {
    const shop = await createShop();
    const order = await createRevisedTireOrder(shop.client);
    await openLatestQuote(shop, order);

    await pressButton('Mark accepted');
    await pressText('4 × $100.00 instead of 2 × $100.00');
    expect(screen.getByLabelText('Approved total, with tax $300.00')).toBeVisible();
    await recordPhoneApproval();

    await waitForServerOrder(shop.client, order, {
      total: '300.00',
      lines: [{ qty: '2' }, { description: 'Alignment' }],
    });
  });

  test('declines a whole job, and then approves one of its lines', async () => {
    const shop = await createShop();
    await openLatestQuote(shop, await createQuotedJob(shop));
    await pressButton('Mark accepted');

    await pressText('Cooling');
    expect(screen.getByLabelText('Approved total $30.00')).toBeVisible();
    await pressButton('Lines of Cooling, $120.00');
    await pressText('Coolant');

    expect(screen.getByLabelText('Approved total $50.00')).toBeVisible();
  });

  test.each([
    ['As quoted, $130.00', { total: '130.00', quotes: [{ status: 'accepted' }] }],
    ['Revised, $90.00', { total: '90.00', quotes: [{ status: 'replaced' }, { status: 'accepted', total: '90.00' }] }],
  ])('shows how the order differs from the quote, and records "%s"', async (choice, expectedOrder) => {
    const shop = await createShop();
    const order = await createQuotedOrder(shop.client);
    await editLine(shop.client, order.lines[0], { unitPrice: '90.00' });
    await readBody(shop.client.delete(`/orders/${order.id}/lines/${order.lines[1].id}`));
    await openLatestQuote(shop, order);

    await pressButton('Mark accepted');
    expect(screen.getByText(/pads: 1 × \$90\.00 instead of 1 × \$100\.00\s+• Wiper blades: removed/)).toBeVisible();
    await pressText(choice);
    await recordPhoneApproval();

    await waitForServerOrder(shop.client, order, expectedOrder);
  });

  test('records a signature that was drawn offline', async () => {
    const shop = await createShop();
    const order = await createQuotedOrder(shop.client);
    const phone = await openLatestQuote(shop, order);
    await setOnline(phone, false);

    await pressButton('Mark accepted');
    const touches = [
      { state: State.BEGAN, x: 10, y: 20 },
      { state: State.ACTIVE, x: 10, y: 20 },
      { state: State.ACTIVE, x: 60, y: 70 },
      { state: State.END, x: 60, y: 70 },
    ];
    await act(async () => fireGestureHandler(getByGestureTestId('signature'), touches));
    await pressButton('Record approval');
    await setOnline(phone, true);

    const approval = { approvalMethod: 'in_person', approvalContact: null, signaturePath: 'M10 20L10 20L60 70' };
    await waitForServerOrder(shop.client, order, { quotes: [approval] });
  });
});

describe('a signature', () => {
  test('is scaled to its box, and stays inside it', () => {
    expect(convertTouchToPoint({ x: 75, y: 90 }, 150)).toEqual({ x: 150, y: 100 });
  });

  test('stops growing at the length limit', () => {
    const drawing = { path: 'M1 1'.repeat(3000), lastPoint: { x: 1, y: 1 } };

    expect(extendDrawing(drawing, { x: 50, y: 50 })).toBe(drawing);
  });
});

test('an approved line that another phone removed before the answer is named, and can be added back', async () => {
  const shop = await createShop();
  const order = await createQuotedOrder(shop.client);
  await readBody(shop.client.delete(`/orders/${order.id}/lines/${order.lines[1].id}`));
  await openOrder(shop, await answerQuote(shop.client, order));
  expect(screen.getByText('“Wiper blades” is approved, but not on the order.')).toBeVisible();

  await pressButton('Open quote');
  await pressButton('Add back');

  await waitForServerOrder(shop.client, order, { total: '130.00' });
});

test('the time of an approval is corrected on its quote, with an entry in the timeline', async () => {
  const shop = await createShop();
  const order = await createOrderWithDeclinedWipers(shop.client);
  const DateTimePicker = ({ minimumDate, onClose }) => <Button onPress={() => onClose(minimumDate)}>Done</Button>;
  await openLatestQuote(shop, order, { DateTimePicker });

  await pressButton('Correct time');
  await pressButton('Done');

  await waitForServerOrder(shop.client, order, { quotes: [{ approvedAt: order.openedAt }] });
  await pressButton('Back');
  expect(await screen.findByText(/^Corrected the approval time of Q-000001 from /)).toBeVisible();
});

test('work that was accepted and started offline does not start when another phone rejected the quote', async () => {
  const shop = await createShop();
  const order = await createOrderInStatus(shop.client, 'awaiting_approval');
  const phone = await openLatestQuote(shop, order);
  await setOnline(phone, false);
  await pressButton('Mark accepted');
  await recordPhoneApproval();
  await pressButton('Start work');
  await screen.findByRole('button', { name: 'Mark ready' });

  await answerQuote(shop.client, order, { status: 'rejected' });
  await setOnline(phone, true);

  await screen.findByRole('button', { name: 'Bill diagnosis only' });
  expect((await getOrder(shop.client, order)).status).toBe('awaiting_approval');
});

test('after a rejected first quote, only the diagnosis is billed', async () => {
  const shop = await createShop();
  const order = await answerQuote(shop.client, await createQuotedOrder(shop.client), { status: 'rejected' });
  await openLatestQuote(shop, order);

  await pressButton('Bill diagnosis only');
  await fillFields({ 'Diagnosis fee': '60' });
  await pressButton('Add fee');
  await pressButton('Record approval');

  await findHeading('Issue receipt');
  await waitForServerOrder(shop.client, order, {
    status: 'ready',
    total: '60.00',
    lines: [{ description: 'Diagnosis' }],
  });
});

describe('declined work under Add work', () => {
  async function openDeclinedJob() {
    const shop = await createShop();
    const order = await createQuotedJob(shop);
    await answerQuote(shop.client, order, { declinedLineIds: [order.lines[0].id, order.lines[1].id] });
    await openOrder(shop, order);
    await pressButton('Add work');
    await screen.findByText(/^Declined .+: Cooling, \$120\.00$/);
    return { shop, order };
  }

  test('is added by line', async () => {
    const { shop, order } = await openDeclinedJob();

    await pressText('Choose lines');
    await pressButton('Lines of Cooling, $120.00');
    await pressText('Water pump');
    await pressButton('Add to order');

    await waitForServerOrder(shop.client, order, {
      lines: [WIPER_LINE, { description: 'Coolant', jobName: 'Cooling' }],
    });
  });

  test('is dismissed, and returns with Undo', async () => {
    await openDeclinedJob();

    await pressButton('Dismiss');
    await waitFor(() => expect(screen.queryByText(/Cooling, \$120\.00$/)).not.toBeOnTheScreen());
    await pressText('Undo');

    expect(await screen.findByText(/Cooling, \$120\.00$/)).toBeVisible();
  });
});
