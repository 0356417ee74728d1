import { screen, waitFor } from '@testing-library/react-native';

import { readBody } from '../../../dev/testing/apiClient';
import {
  addMember,
  createOrderInStatus,
  createShop,
  createUser,
  getOrder,
  getSignInCode,
} from '../../../dev/testing/factories';
import { refreshAccount } from '../../src/sync/account';
import {
  fillFields,
  findHeading,
  launchApp,
  openBoard,
  openDrawerItem,
  openOrder,
  pressButton,
  pressText,
  setOnline,
} from '../support/app';
import { createSignedInPhone } from '../support/phone';
import { buildCustomerWrite, openStore, queueOffline } from '../support/syncedStore';

const createCompany = ({ client }, name = 'Test Motors') => readBody(client.post('/companies', { name }));
const readStorageText = (phone) => JSON.stringify([...phone.storage.values]);

async function listCompanyNames({ client }) {
  const { memberships } = await readBody(client.get('/account'));
  return memberships.map(({ companyName }) => companyName);
}

async function openSettings(shop) {
  const phone = await openBoard(shop);
  await openDrawerItem('Settings');
  return phone;
}

describe('a phone without a company', () => {
  /** Resolves once the server has handled the launch's account request. */
  async function openOnboarding(newUser) {
    const phone = await createSignedInPhone(newUser);
    const handleResponse = jest.fn();
    phone.network.delayNextResponse('GET /account', handleResponse);
    launchApp(phone);
    await waitFor(() => expect(handleResponse).toHaveBeenCalled());
    return phone;
  }

  test('opens a shop that another phone created', async () => {
    const newUser = await createUser();
    const phone = await openOnboarding(newUser);
    await createCompany(newUser);

    await setOnline(phone, true);

    expect(await findHeading('Shop board')).toBeVisible();
  });

  test('opens at launch a shop that it joined without getting the response', async () => {
    const { code } = await readBody((await createShop()).client.post('/team', { role: 'staff' }));
    const newUser = await createUser();
    const phone = await createSignedInPhone(newUser);
    await readBody(newUser.client.post('/invites/accept', { code }));

    launchApp(phone);

    expect(await findHeading('Shop board')).toBeVisible();
  });

  test('cannot delete a shop that Delete account did not list', async () => {
    const newUser = await createUser();
    const phone = await createSignedInPhone(newUser);
    phone.network.stubResponse('GET /account', { status: 200, body: { user: newUser.user, memberships: [] } });
    await createCompany(newUser);
    launchApp(phone);

    await pressButton('Account');
    await pressText('Delete account');
    await fillFields({ 'Type DELETE': 'DELETE' });
    await pressButton('Delete my account');

    await screen.findByText(/You own a shop that wasn’t listed, so nothing was deleted/);
    expect(screen.getByLabelText('Type DELETE')).toHaveDisplayValue('');
    expect(await listCompanyNames(newUser)).toEqual(['Test Motors']);
  });

  test('keeps a new shop when an earlier account response arrives late', async () => {
    const newUser = await createUser();
    const { phone, store } = await openStore(newUser);
    phone.network.delayNextResponse('GET /account', async () => {
      await createCompany(newUser);
      await store.dispatch(refreshAccount());
    });

    await store.dispatch(refreshAccount());

    expect(store.getState().session.memberships).toHaveLength(1);
  });
});

test('a phone with a waiting change reports a deletion on the web page, and deletes its data', async () => {
  const shop = await createShop();
  const { email } = shop.user;
  const { phone, store } = await openStore(shop);
  await queueOffline({ phone, store }, buildCustomerWrite());
  await readBody(shop.client.post('/delete-account', { email }));
  const code = await getSignInCode(email);
  await readBody(shop.client.post('/delete-account/confirm', { email, code, confirmation: 'DELETE' }));
  phone.network.setOnline(true);

  launchApp(phone);

  await screen.findByText(/was deleted, so its data was removed from this phone, with 1 change that hadn’t synced/);
  await waitFor(() => expect(readStorageText(phone)).not.toContain(shop.user.id));
});

test('Settings signs out the user’s other phones', async () => {
  const shop = await createShop();
  const otherSession = await createUser(shop.user.email);
  await openSettings(shop);

  await pressText('Sign out other phones');
  await pressButton('Sign them out');

  await screen.findByText('You’re now signed in on this phone only.');
  expect((await otherSession.client.get('/account')).status).toBe(401);
});

describe('a role change while a note is being typed', () => {
  async function changeRoleWhileTyping(previousRole, role) {
    const shop = await createShop();
    const member = await addMember(shop, previousRole);
    const order = await createOrderInStatus(shop.client, 'in_progress', { assignedTo: member.user.id });
    const phone = await openOrder(member, order);
    await pressButton('Add note');
    await fillFields({ Note: 'Pads at 2 mm' });
    await readBody(shop.client.patch(`/team/${member.membership.id}`, { role }));
    await setOnline(phone, true);
    return { shop, order, phone };
  }

  test('is announced, and keeps the text', async () => {
    await changeRoleWhileTyping('staff', 'manager');

    await screen.findByText('You’re now a manager at Test Motors.');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Pads at 2 mm');
  });

  test('applies once the note is saved', async () => {
    const { shop, order, phone } = await changeRoleWhileTyping('manager', 'staff');
    await screen.findByText('You’re now a technician at Test Motors.');

    await pressButton('Save');

    await findHeading('Shop board');
    expect((await getOrder(shop.client, order)).notes).toMatchObject([{ text: 'Pads at 2 mm' }]);
    expect(phone.logger.logError).not.toHaveBeenCalled();
  });
});

test('a technician leaves the shop, even when the response is lost', async () => {
  const technician = await addMember(await createShop(), 'staff');
  const phone = await openSettings(technician);
  phone.network.loseNextResponse('DELETE /team/me');

  await pressText('Leave this shop');
  await pressButton('Leave shop');

  await screen.findByText('You left Test Motors.');
  expect(await listCompanyNames(technician)).toEqual([]);
  expect(readStorageText(phone)).not.toContain(technician.company.id);
});

test('an owner deletes one of two companies, and the other opens', async () => {
  const shop = await createShop({ plan: 'pro' });
  await createCompany(shop, 'Second Garage');
  const phone = await openSettings(shop);

  await pressText('Delete this company');
  await fillFields({ 'Type DELETE': 'delete' });
  await pressButton('Delete company');

  await screen.findByText('Deleted Test Motors.');
  await findHeading('Shop board');
  expect(await listCompanyNames(shop)).toEqual(['Second Garage']);
  expect(readStorageText(phone)).not.toContain(shop.company.id);
});
