import { screen } from '@testing-library/react-native';

import { createApiClient } from '../../../dev/testing/apiClient';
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

describe('a wrong code', () => {
  const WRONG_CODE_MESSAGE = 'That code is wrong or has expired. Check it, or get a new one.';

  async function submitWrongCode() {
    const email = buildEmail();
    await submitEmail(await createPhone(), email);
    await findHeading('Check your email');
    await fillFields({ Code: (await getSignInCode(email)) === '000000' ? '000001' : '000000' });
    await pressButton('Continue');
  }

  test('shows a message beside the field', async () => {
    await submitWrongCode();

    expect(await screen.findByText(WRONG_CODE_MESSAGE)).toBeVisible();
  });

  test('is cleared with its message when a new code is sent', async () => {
    await submitWrongCode();
    await screen.findByText(WRONG_CODE_MESSAGE);

    await pressButton('Get a new code');

    await screen.findByText('Sent. Use the code in the newest email.');
    expect(screen.getByLabelText('Code')).toHaveDisplayValue('');
    expect(screen.queryByText(WRONG_CODE_MESSAGE)).toBeNull();
  });
});

test('a mail failure is shown after one request', async () => {
  const phone = await createPhone();
  phone.network.stubResponse('POST /auth/session', { status: 503, body: { code: 'mail_unavailable' } });

  await submitEmail(phone, buildEmail());

  expect(await screen.findByText('We can’t send email right now. Try again in a few minutes.')).toBeOnTheScreen();
  expect(phone.network.requestLines).toEqual(['POST /auth/session']);
});

test('a user signs in with a long code after strangers have used up the short ones', async () => {
  const email = buildEmail();
  await Promise.all(Array.from({ length: 10 }, () => createApiClient().post('/auth/session', { email })));
  await submitEmail(await createPhone(), email);
  await screen.findByText(`We sent a 16-digit code to ${email}.`);

  await fillFields({ Code: await getSignInCode(email) });
  await pressButton('Continue');

  expect(await findHeading('Create company')).toBeVisible();
});

test('signing in without a connection shows the error message', async () => {
  const phone = await createPhone();
  phone.network.setOnline(false);

  await submitEmail(phone, buildEmail());

  expect(await screen.findByText('No connection. Check your network and try again.')).toBeOnTheScreen();
});
