import { test } from '@playwright/test';

import { addMember, buildEmail, createOrder, createShop, getSignInCode, setPlan } from '../../dev/testing/factories.js';
import { fillFields, getHeading, launchApp, openDrawerItem, pressButton, pressRow, signIn } from '../support/app.js';
import { captureScreen } from './capture.js';

test('from sign-in to an empty shop', async ({ page }) => {
  const email = buildEmail();
  await launchApp(page);
  await getHeading(page, 'Welcome').waitFor();
  await captureScreen(page, 'sign-in');
  await fillFields(page, { Email: email });
  await pressButton(page, 'Sign in');
  await getHeading(page, 'Check your email').waitFor();
  await captureScreen(page, 'sign-in-code');
  await fillFields(page, { Code: await getSignInCode(email) });
  await pressButton(page, 'Continue');
  await pressRow(page, 'Join with a code');
  await captureScreen(page, 'accept-invite');
  await pressButton(page, 'Back');
  await fillFields(page, { 'Shop name': 'Test Motors' });
  await captureScreen(page, 'create-company');
  await pressButton(page, 'Create company');
  for (const label of ['Customers', 'Quotes', 'History', 'Reports', 'Reminders', 'Plan', 'Shop board']) {
    await openDrawerItem(page, label);
    await captureScreen(page, `empty-${label.toLowerCase().replace(' ', '-')}`);
  }
  await openDrawerItem(page, 'Team');
  await pressButton(page, 'Invite someone');
  await captureScreen(page, 'plan-prompt');
  await pressButton(page, 'Get Basic');
  await pressButton(page, 'Create code');
  await captureScreen(page, 'team-invite');
  await page.reload();
  await openDrawerItem(page, 'Plan');
  await captureScreen(page, 'plan-basic');
});

test('the grace period', async ({ page }) => {
  const shop = await createShop();
  await createOrder(shop.client);
  await setPlan(shop, 'basic', 'grace');
  await signIn(page, shop.user.email);
  await getHeading(page, 'Shop board').waitFor();
  await captureScreen(page, 'plan-grace');
});

test('a read-only shop, as a manager', async ({ page }) => {
  const shop = await createShop();
  const manager = await addMember(shop, 'manager');
  await createOrder(shop.client);
  await setPlan(shop, 'basic', 'expired');
  await signIn(page, manager.user.email);
  await pressButton(page, 'New order');
  await captureScreen(page, 'plan-read-only');
});

test('the deletion page', async ({ page }) => {
  await page.goto(`${process.env.TEST_API_URL}/delete-account`);
  await captureScreen(page, 'deletion-page');
});
