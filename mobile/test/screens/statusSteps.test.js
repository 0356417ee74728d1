import { screen, waitFor } from '@testing-library/react-native';

import { answerQuote, createOrderInStatus, createShop, getOrder, issueReceipt } from '../../../dev/testing/factories';
import { openOrder, pressButton, pressText, setOnline } from '../support/app';

test('work that is accepted and started offline does not start when another phone rejected the quote', async () => {
  const shop = await createShop();
  const order = await createOrderInStatus(shop.client, 'awaiting_approval');
  const phone = await openOrder(shop, order);
  await setOnline(phone, false);
  await pressText('Q-000001');
  await pressButton('Mark accepted');
  await pressText('By phone');
  await pressButton('Record approval');
  await pressButton('Start work');
  await screen.findByRole('button', { name: 'Mark ready' });
  await answerQuote(shop.client, order, { status: 'rejected' });

  await setOnline(phone, true);

  await waitFor(() => expect(screen.queryByText('Mark ready')).not.toBeOnTheScreen());
  expect((await getOrder(shop.client, order)).status).toBe('awaiting_approval');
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
