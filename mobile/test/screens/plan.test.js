import { screen, waitFor } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';

import { readBody } from '../../../dev/testing/apiClient';
import { addMember, createShop, setPlan } from '../../../dev/testing/factories';
import { findHeading, openBoard, openDrawerItem, pressButton, pressText, setOnline } from '../support/app';

const VERIFY_REQUEST = 'POST /subscription/verify';

async function openPlan(shop) {
  const phone = await openBoard(shop);
  await openDrawerItem('Plan');
  return phone;
}

async function buyProWhileStoreIsUnavailable() {
  const phone = await openPlan(await createShop({ plan: 'none' }));
  phone.network.stubResponse(VERIFY_REQUEST, { status: 503, body: { code: 'store_unavailable' } });
  await pressButton('Get Pro');
  return phone;
}

async function createShopWithState(state) {
  const shop = await createShop();
  await setPlan(shop, 'basic', state);
  return shop;
}

describe('upgrade prompt', () => {
  test('the first write of a new company opens the prompt, and continues after buying Basic', async () => {
    await openBoard(await createShop({ plan: 'none' }));

    await pressButton('New order');
    await findHeading('Choose a plan to start');
    expect(await screen.findByText('$19.99 / month')).toBeVisible();
    await pressButton('Get Basic');

    expect(await findHeading('New order')).toBeVisible();
  });

  test('cancelling in the store leaves the prompt open and the company without a plan', async () => {
    const shop = await createShop({ plan: 'none' });
    const { billing } = await openBoard(shop);
    await billing.setOutcome('cancel');

    await pressButton('New order');
    await pressButton('Get Basic');

    expect(await screen.findByRole('button', { name: 'Get Basic', busy: false })).toBeVisible();
    expect((await readBody(shop.client.get('/subscription'))).plan).toBe('none');
  });

  test('the prompt of a manager refers to the owner', async () => {
    const shop = await createShop();
    const manager = await addMember(shop, 'manager');
    await setPlan(shop, 'basic', 'expired');
    await openBoard(manager);

    await pressButton('New order');

    expect(await screen.findByText('Ask the shop’s owner to renew the plan.')).toBeVisible();
    expect(screen.queryByText('Get Pro')).toBeNull();
  });
});

describe('Plan screen', () => {
  test('the drawer of a manager has no Plan', async () => {
    await openBoard(await addMember(await createShop(), 'manager'));

    await pressButton('Open menu');

    expect(screen.getByRole('button', { name: 'Customers' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Plan' })).toBeNull();
  });

  test('upgrading to Pro raises the limits', async () => {
    await openPlan(await createShop({ plan: 'basic' }));
    await screen.findByLabelText('Team members: 1 of 2');

    await pressButton('Upgrade to Pro');

    expect(await screen.findByLabelText('Team members: 1 of 15')).toBeVisible();
  });

  test('a downgrade explains its effects, and gives Basic to the chosen company', async () => {
    const shop = await createShop({ plan: 'pro' });
    const { id } = await readBody(shop.client.post('/companies', { name: 'Second Motors' }));
    await openPlan(shop);

    await pressButton('Switch to Basic');
    await screen.findByText('Any other becomes read-only 7 days after Pro ends.');
    await pressText('Second Motors');
    await pressButton('Continue');

    await screen.findByLabelText('Companies: 2, over the limit of 1');
    expect((await readBody(shop.client.get(`/companies/${id}`))).plan).toBe('basic');
  });

  test('a company that Basic does not cover names the one that it covers', async () => {
    const shop = await createShop({ plan: 'pro' });
    const company = await readBody(shop.client.post('/companies', { name: 'Second Motors' }));
    await setPlan(shop, 'basic');

    await openPlan({ ...shop, company });

    expect(await screen.findByText(/^Basic covers Test Motors, not this shop/)).toBeVisible();
  });

  test('an unconfirmed purchase replaces the offers', async () => {
    await buyProWhileStoreIsUnavailable();

    expect(await screen.findByText('Confirming Pro')).toBeVisible();
    expect(screen.queryByText('Get Basic')).toBeNull();
  });

  test('Check now confirms a purchase once the server reaches the store', async () => {
    const { network } = await buyProWhileStoreIsUnavailable();
    await screen.findByText('Confirming Pro');
    network.removeStub(VERIFY_REQUEST);

    await pressButton('Check now');

    expect(await screen.findByLabelText('Team members: 1 of 15')).toBeVisible();
    await waitFor(() => expect(screen.queryAllByText('Confirming Pro').length).toBe(0));
  });

  test('Restore purchases applies the subscription of the store account', async () => {
    const { billing } = await openPlan(await createShop({ plan: 'none' }));
    await billing.purchase('hoistbook_pro');

    await pressText('Restore purchases');

    expect(await findHeading('Pro')).toBeVisible();
  });

  test('the last known plan stays when the store and the server are unreachable', async () => {
    const { billing, network } = await openBoard(await createShop({ plan: 'pro' }));
    await billing.setOutcome('unreachable');
    await setOnline({ network }, false);

    await openDrawerItem('Plan');

    expect(await screen.findByText(/^Couldn’t reach the store/)).toBeVisible();
    expect(screen.getByLabelText('Team members: 1 of 15')).toBeVisible();
  });

  test('Manage subscription opens the page of the store', async () => {
    const expectedUrl = Platform.select({
      ios: 'https://apps.apple.com/account/subscriptions',
      android: 'https://play.google.com/store/account/subscriptions',
    });
    await openPlan(await createShop());

    await pressText('Manage subscription');

    expect(Linking.openURL).toHaveBeenLastCalledWith(expectedUrl);
  });

  test('renewing from the grace banner removes the banner', async () => {
    await openBoard(await createShopWithState('grace'));
    await screen.findByText('Basic has ended. 4 days left before this shop is read-only.');

    await pressButton('Renew');
    await pressButton('Get Basic');

    await waitFor(() => expect(screen.queryAllByText(/^Basic has ended/).length).toBe(0));
  });
});
