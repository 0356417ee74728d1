import { screen } from '@testing-library/react-native';

import { readBody } from '../../../dev/testing/apiClient';
import { createCustomer, createShop, createUser } from '../../../dev/testing/factories';
import { fillFields, findHeading, launchApp, openDrawerItem, pressButton, pressText } from '../support/app';
import { createSignedInPhone } from '../support/phone';

async function joinAsStaff(shop) {
  const { code } = await readBody(shop.client.post('/team', { role: 'staff' }));
  launchApp(await createSignedInPhone(await createUser()));
  await pressText('Join with a code');
  await fillFields({ 'Invite code': code });
  await pressButton('Join shop');
  await findHeading('Shop board');
}

test('Staff access: a member who joined by invite code cannot open Team', async () => {
  await joinAsStaff(await createShop());

  await pressButton('Open menu');

  expect(await screen.findByRole('button', { name: 'Settings' })).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Team' })).toBeNull();
});

test('Staff access: a member who joined by invite code cannot delete a customer', async () => {
  const shop = await createShop();
  await createCustomer(shop.client, { name: 'Marcus Webb' });
  await joinAsStaff(shop);

  await openDrawerItem('Customers');
  await pressText('Marcus Webb');

  expect(await findHeading('Marcus Webb')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Delete customer' })).toBeNull();
});
