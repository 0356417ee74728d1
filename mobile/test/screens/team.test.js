import { screen, waitFor } from '@testing-library/react-native';
import { Share } from 'react-native';

import { readBody } from '../../../dev/testing/apiClient';
import { addMember, createOrder, createShop, createUser } from '../../../dev/testing/factories';
import { refreshAccount } from '../../src/sync/account';
import {
  fillFields,
  findHeading,
  launchApp,
  openBoard,
  openDrawerItem,
  pressButton,
  pressText,
  setOnline,
} from '../support/app';
import { createSignedInPhone } from '../support/phone';
import { openStore } from '../support/syncedStore';

const getTeam = (shop) => readBody(shop.client.get('/team'));
const createInvite = (shop) => readBody(shop.client.post('/team', { role: 'staff' }));

async function openTeam(shop) {
  await openBoard(shop);
  await openDrawerItem('Team');
  await findHeading('Team');
}

async function submitInviteCode(code) {
  launchApp(await createSignedInPhone(await createUser()));
  await pressText('Join with a code');
  await fillFields({ 'Invite code': code });
  await pressButton('Join shop');
}

describe('members', () => {
  test('a row has the role and the open-order count', async () => {
    const shop = await createShop();
    const technician = await addMember(shop, 'staff');
    await createOrder(shop.client, { assignedTo: technician.user.id });

    await openTeam(shop);

    expect(screen.getByRole('button', { name: /Diego Alvarez/ })).toHaveTextContent(/Technician1 open order/);
  });

  test('a changed role reaches the server', async () => {
    const shop = await createShop();
    await addMember(shop, 'staff');
    await openTeam(shop);

    await pressText('Diego Alvarez');
    await pressText('Manager');
    await pressButton('Change role');

    await screen.findByText('Diego Alvarez is now a manager.');
    expect((await getTeam(shop)).items[1].role).toBe('manager');
  });

  test('a removed member leaves the team', async () => {
    const shop = await createShop();
    await addMember(shop, 'staff');
    await openTeam(shop);

    await pressText('Diego Alvarez');
    await pressButton('Remove');
    await pressButton('Remove member');

    expect(await findHeading('Members · 1 of 2')).toBeVisible();
  });

  test('the phone of a removed member deletes the shop’s data', async () => {
    const shop = await createShop();
    const technician = await addMember(shop, 'staff');
    const phone = await openBoard(technician);

    await readBody(shop.client.delete(`/team/${technician.membership.id}`));
    await setOnline(phone, true);

    await screen.findByText('You no longer have access to Test Motors.');
    await waitFor(() => expect([...phone.storage.values.keys()].join()).not.toContain(shop.company.id));
  });

  test('the phone of a removed member also deletes a shop that is not open', async () => {
    const shop = await createShop();
    const technician = await addMember(shop, 'staff');
    const { phone, store } = await openStore(technician);
    const ownCompany = await readBody(technician.client.post('/companies', { name: 'Second Shop' }));
    await store.dispatch(refreshAccount(ownCompany.id));

    await readBody(shop.client.delete(`/team/${technician.membership.id}`));
    launchApp(phone);

    await waitFor(() => expect([...phone.storage.values.keys()].join()).not.toContain(shop.company.id));
  });
});

describe('invites', () => {
  test('a new code goes to the share sheet', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({});
    const shop = await createShop();
    await openTeam(shop);

    await pressButton('Invite someone');
    await pressButton('Create code');
    await pressButton('Share code');

    expect(share).toHaveBeenCalledWith({ message: expect.stringContaining((await getTeam(shop)).invites[0].code) });
  });

  test('a revoked code is no longer pending', async () => {
    const shop = await createShop();
    const { code } = await createInvite(shop);
    await openTeam(shop);

    await pressText(code);
    await pressButton('Revoke');
    await pressButton('Revoke invite');

    await waitFor(async () => expect((await getTeam(shop)).invites).toEqual([]));
  });

  test('a full team gets the upgrade prompt instead of a code', async () => {
    const shop = await createShop();
    await addMember(shop, 'staff');
    await openTeam(shop);

    await pressButton('Invite someone');

    expect(await findHeading('Your team is full')).toBeVisible();
  });

  test('a code in lower case with a space is accepted', async () => {
    const { code } = await createInvite(await createShop());

    await submitInviteCode(`${code.slice(0, 3)} ${code.slice(3)}`.toLowerCase());

    expect(await findHeading('No orders assigned to you')).toBeVisible();
  });

  test('a wrong code gets a message and stays in its field', async () => {
    await submitInviteCode('AAAAAA');

    expect(await screen.findByText(/^That code is wrong, used or expired/)).toBeVisible();
    expect(screen.getByLabelText('Invite code')).toHaveDisplayValue('AAAAAA');
  });
});
