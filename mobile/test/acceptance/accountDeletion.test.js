import { screen, waitFor } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';

import { createOrder, createShop, getSignInCode } from '../../../dev/testing/factories';
import { uploadLogo } from '../../../dev/testing/logoImages';
import { fillFields, findHeading, openBoard, openDrawerItem, pressButton, pressText, setOnline } from '../support/app';

async function openDeleteAccount() {
  const shop = await createShop();
  await createOrder(shop.client);
  await uploadLogo(shop);
  const phone = await openBoard(shop);
  await openDrawerItem('Settings');
  await pressText('Delete account');
  return { ...shop, phone };
}

async function confirmDeletion() {
  await fillFields({ 'Type DELETE': 'DELETE' });
  await pressButton('Delete my account');
  await screen.findByText('Your account was deleted.');
}

test('account deletion: the owner is signed out, and signing in again leads to Create company', async () => {
  const { user } = await openDeleteAccount();

  await confirmDeletion();

  expect(await findHeading('Welcome')).toBeVisible();
  await fillFields({ Email: user.email });
  await pressButton('Sign in');
  await findHeading('Check your email');
  await fillFields({ Code: await getSignInCode(user.email) });
  await pressButton('Continue');
  expect(await findHeading('Create company')).toBeVisible();
});

test('account deletion wipes the phone, even when the response is lost', async () => {
  const { user, phone } = await openDeleteAccount();
  phone.network.loseNextResponse('DELETE /account');

  await confirmDeletion();

  expect(JSON.stringify([...phone.storage.values])).not.toContain(user.id);
  expect(await phone.tokenStorage.readTokens()).toBeNull();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue('');
});

test('account deletion without a connection shows the error message and keeps the user signed in', async () => {
  const { phone } = await openDeleteAccount();
  await setOnline(phone, false);

  await fillFields({ 'Type DELETE': 'DELETE' });
  await pressButton('Delete my account');

  expect(await screen.findByText('No connection. Check your network and try again.')).toBeOnTheScreen();
  expect(await phone.tokenStorage.readTokens()).not.toBeNull();
});

test('Delete account links an owner to the store’s subscription page', async () => {
  const expectedUrl = Platform.select({
    ios: 'https://apps.apple.com/account/subscriptions',
    android: 'https://play.google.com/store/account/subscriptions',
  });
  await openDeleteAccount();

  await pressText('Cancel your subscription');

  await waitFor(() => expect(Linking.openURL).toHaveBeenCalledWith(expectedUrl));
});
