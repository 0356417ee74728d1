import { DAY_MS } from '@hoistbook/domain';
import { screen, waitFor } from '@testing-library/react-native';

import { readBody } from '../../../dev/testing/apiClient';
import {
  addLine,
  answerQuote,
  createOrderInStatus,
  createShop,
  getOrder,
  sendQuote,
  setPlan,
} from '../../../dev/testing/factories';
import { createDraft, createQuotedOrder, createTwoLineOrder, WIPER_LINE } from '../../../dev/testing/quoteFactories';
import Button from '../../src/components/Button';
import { fillFields, findHeading, findOrderScreen, openOrder, pressButton, pressText, setOnline } from '../support/app';
import { waitForServerOrder } from '../support/waitForServerOrder';

afterEach(() => jest.restoreAllMocks());

function listSharedFileNames(phone) {
  return phone.pdf.sharePdf.mock.calls.map(([document]) => document.fileName);
}

describe('a draft', () => {
  async function openDraft(serviceOverrides) {
    const shop = await createShop();
    const order = await createTwoLineOrder(shop.client);
    const phone = await openOrder(shop, order, serviceOverrides);
    await pressButton('Create quote');
    return { shop, order, phone };
  }

  test('is previewed without being stored', async () => {
    const { shop, order, phone } = await openDraft();

    await pressText('Preview PDF');

    await waitFor(() => expect(phone.pdf.previewPdf).toHaveBeenCalled());
    expect(phone.pdf.previewPdf.mock.calls[0][0].html).toContain('Wiper blades');
    expect((await getOrder(shop.client, order)).quotes).toEqual([]);
  });

  test('is sent with the validity date that was picked', async () => {
    const DateTimePicker = ({ onClose }) => <Button onPress={() => onClose(new Date(2099, 2, 1))}>Done</Button>;
    const { shop, order } = await openDraft({ DateTimePicker });

    await pressText(/^Valid until/);
    await pressButton('Done');
    await screen.findByText('Valid until Mar 1, 2099');
    await pressButton('Send');

    await findHeading('Quote Q-000001');
    expect((await getOrder(shop.client, order)).quotes).toMatchObject([{ status: 'sent', validUntil: '2099-03-01' }]);
  });

  test('moves the order to Awaiting approval while the share sheet is still open', async () => {
    const { shop, order, phone } = await openDraft();
    phone.pdf.sharePdf.mockReturnValueOnce(new Promise(() => {}));

    await pressButton('Send');

    await waitForServerOrder(shop.client, order, { status: 'awaiting_approval' });
  });

  test('keeps its number when sharing fails and is repeated', async () => {
    const { phone } = await openDraft();
    phone.pdf.sharePdf.mockRejectedValueOnce(new Error('print failed'));

    await pressButton('Send');
    await screen.findByText(/^Couldn’t open the PDF/);
    await pressText('Share PDF again');

    await waitFor(() => expect(listSharedFileNames(phone)).toEqual(['Q-000001.pdf', 'Q-000001.pdf']));
  });

  test('takes one number when the response to Send is lost', async () => {
    const shop = await createShop();
    const order = await createTwoLineOrder(shop.client);
    const draft = await createDraft(shop.client, order);
    const phone = await openOrder(shop, order);
    phone.network.loseNextResponse(`POST /quotes/${draft.id}/send`);

    await pressButton('Create quote');
    await pressButton('Send');

    await waitFor(() => expect(listSharedFileNames(phone)).toEqual(['Q-000001.pdf']));
    expect((await getOrder(shop.client, order)).quotes).toMatchObject([{ id: draft.id, number: 'Q-000001' }]);
  });

  test('is discarded', async () => {
    const shop = await createShop();
    const order = await createTwoLineOrder(shop.client);
    await createDraft(shop.client, order);
    await openOrder(shop, order);

    await pressText('Draft quote');
    await pressText('Discard draft');

    await waitForServerOrder(shop.client, order, { total: '130.00', quotes: [] });
  });

  test('is sent with only the notes that were checked', async () => {
    const shop = await createShop();
    const order = await createTwoLineOrder(shop.client);
    for (const text of ['Pads at 2 mm', 'Key is in the drawer']) {
      await readBody(shop.client.post('/notes', { orderId: order.id, text }));
    }
    await openOrder(shop, order);
    await pressButton('Create quote');

    await pressText('Pads at 2 mm');
    await screen.findByText('The PDF shows 1 note.');
    await pressButton('Send');

    await waitForServerOrder(shop.client, order, { quotes: [{ snapshot: { findings: { notes: ['Pads at 2 mm'] } } }] });
  });

  test('cannot be sent offline', async () => {
    const { phone } = await openDraft();

    await setOnline(phone, false);

    expect(await screen.findByRole('button', { name: 'Connect to issue' })).toBeDisabled();
  });

  test('is approved in person offline, starts the work, and gets its number at sync', async () => {
    const { shop, order, phone } = await openDraft();
    await setOnline(phone, false);

    await pressButton('Approved in person');
    await pressText('Wiper blades');
    await pressButton('Record approval');

    expect(await screen.findByRole('button', { name: 'Mark ready' })).toBeVisible();
    expect(screen.getByLabelText('Total $100.00')).toBeVisible();
    expect(screen.getByText('New quote')).toBeVisible();

    await setOnline(phone, true);

    await waitForServerOrder(shop.client, order, {
      status: 'in_progress',
      total: '100.00',
      quotes: [{ number: 'Q-000001', approvedByName: 'Marcus Webb', approvalMethod: 'in_person' }],
    });
  });
});

describe('a sent quote', () => {
  async function openSentQuote(prepareShop) {
    const shop = await createShop();
    const order = await createQuotedOrder(shop.client);
    await prepareShop?.(shop, order);
    const phone = await openOrder(shop, order);
    await pressText('Q-000001');
    await findHeading('Quote Q-000001');
    return { shop, order, phone };
  }

  test('is accepted with the approver, the method and the declined lines', async () => {
    const { shop, order } = await openSentQuote();

    await pressButton('Mark accepted');
    await fillFields({ 'Approved by': ' Dana Webb ' });
    await pressText('By message');
    await pressText('Wiper blades');
    expect(screen.getByLabelText('Approved total $100.00')).toBeVisible();
    await pressButton('Record approval');

    expect(await findHeading('Declined')).toBeVisible();
    await waitForServerOrder(shop.client, order, {
      quotes: [{ approvedByName: 'Dana Webb', approvalMethod: 'message', declinedLineIds: [order.lines[1].id] }],
    });
  });

  test('is not accepted until the method is chosen', async () => {
    await openSentQuote();

    await pressButton('Mark accepted');
    await pressButton('Record approval');

    expect(await screen.findByText('Choose In person, By phone or By message.')).toBeVisible();
  });

  test('offers to revise or to cancel the order once it is rejected', async () => {
    const { shop, order } = await openSentQuote();

    await pressButton('Mark rejected');
    await findHeading('Did the customer say no?');
    await pressButton('Mark rejected');
    expect(await screen.findByRole('button', { name: 'Revise quote' })).toBeVisible();
    await pressButton('Cancel order');
    await findHeading('Cancel this order?');
    await pressButton('Cancel order');

    await waitForServerOrder(shop.client, order, { status: 'cancelled', quotes: [{ status: 'rejected' }] });
  });

  test('cannot be accepted after a revision', async () => {
    await openSentQuote((shop, order) => sendQuote(shop.client, order));

    expect(screen.getByText('A revised quote has replaced this one.')).toBeVisible();
    expect(screen.queryByText('Mark accepted')).toBeNull();
  });

  test('offers a revision in place of acceptance after it expires', async () => {
    const getRealTime = Date.now;
    await openSentQuote(() => jest.spyOn(Date, 'now').mockImplementation(() => getRealTime() + 20 * DAY_MS));

    expect(screen.getByText('Expired')).toBeVisible();
    expect(screen.getByText('Revise quote')).toBeVisible();
    expect(screen.queryByText('Mark accepted')).toBeNull();
  });

  test('is shared again offline in a read-only company', async () => {
    const { phone } = await openSentQuote((shop) => setPlan(shop, 'basic', 'expired'));
    await setOnline(phone, false);

    await pressButton('Share PDF');

    await waitFor(() => expect(listSharedFileNames(phone)).toEqual(['Q-000001.pdf']));
  });
});

describe('an order that has grown past its approval', () => {
  test('shows the difference, and sends a revision without changing its status', async () => {
    const shop = await createShop();
    const order = await addLine(shop.client, await createOrderInStatus(shop.client, 'in_progress'), WIPER_LINE);
    const phone = await openOrder(shop, order);
    expect(screen.getByText('$30.00 isn’t approved yet.')).toBeVisible();

    await pressButton('Revise quote');
    await pressButton('Send');

    await waitFor(() => expect(listSharedFileNames(phone)).toEqual(['Q-000002.pdf']));
    expect(await findHeading('Quote Q-000002')).toBeVisible();
    await pressButton('Back');
    expect(await screen.findByText('In progress')).toBeVisible();
  });

  test('goes back to the approved lines after the revision is rejected', async () => {
    const shop = await createShop();
    const { client } = shop;
    const order = await answerQuote(client, await createQuotedOrder(client));
    const [pads, wipers] = order.lines;
    await client.patch(`/orders/${order.id}/lines/${pads.id}`, { qty: '2' });
    await client.delete(`/orders/${order.id}/lines/${wipers.id}`);
    await addLine(client, order, { description: 'Caliper' });
    await answerQuote(client, await sendQuote(client, order), { status: 'rejected' });
    await openOrder(shop, order);
    expect(screen.getByText('The customer declined $200.00 of this work.')).toBeVisible();

    await pressButton('Open quote');
    await pressButton('Go back to approved lines');
    await pressButton('Restore lines');

    await findOrderScreen(1);
    expect(screen.getByLabelText('Total $130.00')).toBeVisible();
    await waitForServerOrder(shop.client, order, { total: '130.00', lines: [{ id: pads.id }, { id: wipers.id }] });
  });
});
