import { screen, waitFor } from '@testing-library/react-native';

import { changeStatus, createShop, getOrder } from '../../../dev/testing/factories';
import { createTwoLineOrder } from '../../../dev/testing/quoteFactories';
import { findHeading, openOrder, pressButton, pressText } from '../support/app';

test('quote approval: the move to Awaiting approval is blocked until a numbered quote is sent', async () => {
  const shop = await createShop();
  const order = await changeStatus(shop.client, await createTwoLineOrder(shop.client), 'diagnosing');
  await openOrder(shop, order);

  await pressButton('More actions');
  await pressText('Move to Awaiting approval');
  expect(await findHeading('Send a quote first')).toBeOnTheScreen();
  expect(await getOrder(shop.client, order)).toMatchObject({ status: 'diagnosing' });

  await pressButton('Create quote');
  await pressButton('Send');

  expect(await findHeading('Quote Q-000001')).toBeVisible();
  expect(screen.getByText('Sent')).toBeVisible();
  await waitFor(async () =>
    expect(await getOrder(shop.client, order)).toMatchObject({
      status: 'awaiting_approval',
      quotes: [{ status: 'sent', number: 'Q-000001' }],
    }),
  );
});
