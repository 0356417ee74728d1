import { screen } from '@testing-library/react-native';

import { buildEmail, getSignInCode } from '../../../dev/testing/factories';
import { fillFields, findHeading, launchApp, pressButton } from '../support/app';
import { createPhone } from '../support/phone';

async function submitEmail(phone, email) {
  launchApp(phone);
  await fillFields({ Email: email });
  await pressButton('Sign in');
}

test('a malformed email shows a message beside the field', async () => {
  await submitEmail(await createPhone(), 'sam@shop');

  expect(await screen.findByText('Enter an email like name@example.com.')).toBeVisible();
});

test('a wrong code shows a message beside the field', async () => {
  const email = buildEmail();
  await submitEmail(await createPhone(), email);
  await findHeading('Check your email');

  await fillFields({ Code: (await getSignInCode(email)) === '000000' ? '000001' : '000000' });
  await pressButton('Continue');

  expect(await screen.findByText('That code is wrong or has expired. Check it, or get a new one.')).toBeVisible();
});

test('signing in without a connection says so', async () => {
  const phone = await createPhone();
  phone.network.setOnline(false);

  await submitEmail(phone, buildEmail());

  expect(await screen.findByText('No connection. Check your network and try again.')).toBeOnTheScreen();
});
