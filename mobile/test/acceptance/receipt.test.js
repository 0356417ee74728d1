import { screen, waitFor } from '@testing-library/react-native';

import { createOrderInStatus, createShop, getOrder } from '../../../dev/testing/factories';
import { findHeading, openDrawerItem, openOrder, pressButton, pressText } from '../support/app';

test('receipt and delivery: three taps share the PDF and move the order from the board to the history', async () => {
  const shop = await createShop();
  const order = await createOrderInStatus(shop.client, 'ready', { complaint: 'Brake noise' });
  const phone = await openOrder(shop, order);

  await pressButton('Issue receipt');
  await pressButton('Issue and share');
  await findHeading('Receipt R-000001');
  await pressButton('Mark delivered');

  await waitFor(async () => expect(await getOrder(shop.client, order)).toMatchObject({ status: 'delivered' }));
  expect(phone.pdf.sharePdf.mock.calls).toMatchObject([[{ fileName: 'R-000001.pdf' }]]);
  await pressButton('Done');
  expect(await screen.findByText('No vehicles in the shop')).toBeVisible();
  await openDrawerItem('Customers');
  await pressText('Marcus Webb');
  await pressText('Toyota RAV4');
  await findHeading('Service history');
  expect(screen.getByRole('button', { name: /Brake noise/ })).toHaveTextContent(/\$100\.00/);
});
