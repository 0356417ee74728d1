import { screen, waitFor } from '@testing-library/react-native';
import { getCalendars, getLocales } from 'expo-localization';

import { readBody } from '../../../dev/testing/apiClient';
import { addMember, createShop, createUser } from '../../../dev/testing/factories';
import { RED_LOGO_DATA_URL } from '../../../dev/testing/logoImages';
import { getDeviceDefaults } from '../../src/screens/company/deviceDefaults';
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

async function openSettings(shop) {
  const phone = await openBoard(shop);
  await openDrawerItem('Settings');
  return phone;
}

async function openOnboarding() {
  const newUser = await createUser();
  const phone = await createSignedInPhone(newUser, { logoPicker: { pickLogo: async () => RED_LOGO_DATA_URL } });
  launchApp(phone);
  return { ...newUser, phone };
}

async function submitNewCompany(name) {
  await fillFields({ 'Shop name': name });
  await pressButton('Create company');
  await findHeading('Shop board');
}

async function switchToCompany(name) {
  await pressText(name);
  await findHeading('Shop board');
  await openDrawerItem('Settings');
}

async function listCompanyNames({ client }) {
  const { memberships } = await readBody(client.get('/account'));
  return memberships.map(({ companyName }) => companyName);
}

test.each([
  ['US', 'mi', 'letter'],
  ['GB', 'mi', 'a4'],
  ['MX', 'km', 'letter'],
  ['DE', 'km', 'a4'],
])('a phone in %s suggests %s and %s', (regionCode, distanceUnit, paperSize) => {
  getLocales.mockReturnValueOnce([{ regionCode }]);

  expect(getDeviceDefaults()).toMatchObject({ distanceUnit, paperSize });
});

test('Create company saves the logo and the phone’s currency and time zone', async () => {
  getLocales.mockReturnValueOnce([{ regionCode: 'DE', currencyCode: 'EUR' }]);
  getCalendars.mockReturnValueOnce([{ timeZone: 'Europe/Berlin' }]);
  const { client } = await openOnboarding();

  await pressButton('Add logo');
  await submitNewCompany('Kfz Müller');

  const expectedFields = { currency: 'EUR', timeZone: 'Europe/Berlin', logoUrl: expect.any(String) };
  await waitFor(async () => expect((await readBody(client.get('/sync'))).company).toMatchObject(expectedFields));
});

test('Create company makes one company when the response is lost', async () => {
  const newUser = await openOnboarding();
  newUser.phone.network.loseNextResponse('POST /companies');

  await submitNewCompany('Test Motors');

  expect(await listCompanyNames(newUser)).toEqual(['Test Motors']);
});

test('a user without a company can delete the account', async () => {
  const { client } = await openOnboarding();

  await pressButton('Account');
  await pressText('Delete account');
  await fillFields({ 'Type DELETE': 'delete' });
  await pressButton('Delete my account');

  await screen.findByText('Your account was deleted.');
  expect((await client.get('/account')).status).toBe(401);
});

test('a changed name shows in Settings', async () => {
  await openSettings(await createShop());

  await pressText('Sam Carter');
  await fillFields({ 'Your name': ' Samantha Carter ' });
  await pressButton('Save');

  expect(await screen.findByText('Samantha Carter')).toBeOnTheScreen();
});

test('a technician’s Settings has no export', async () => {
  await openSettings(await addMember(await createShop(), 'staff'));

  await screen.findByText('Delete account');
  expect(screen.queryByText('Export data')).toBeNull();
});

test('a Pro owner adds a company, and it opens', async () => {
  const shop = await createShop({ plan: 'pro' });
  await openSettings(shop);

  await pressText('Add a company');
  await submitNewCompany('Second Garage');

  expect(screen.getByText('Second Garage')).toBeVisible();
  expect(await listCompanyNames(shop)).toEqual(['Test Motors', 'Second Garage']);
});

test('a Basic owner gets the upgrade prompt instead of the form', async () => {
  await openSettings(await createShop({ plan: 'basic' }));

  await pressText('Add a company');

  expect(await screen.findByRole('button', { name: /Pro/ })).toBeOnTheScreen();
  expect(screen.queryByLabelText('Shop name', { includeHiddenElements: true })).toBeNull();
});

test('switching works offline, and a waiting change goes to the company that it was made in', async () => {
  const shop = await createShop({ plan: 'pro' });
  await readBody(shop.client.post('/companies', { name: 'Second Garage' }));
  const phone = await openSettings(shop);
  await switchToCompany('Second Garage');
  await setOnline(phone, false);
  await pressText('Business details');
  await fillFields({ 'Shop name': 'Southside Auto' });
  await pressButton('Save');

  await switchToCompany('Test Motors');
  await screen.findByText('Owner · 1 change to sync');
  await setOnline(phone, true);

  await waitFor(async () => expect(await listCompanyNames(shop)).toEqual(['Test Motors', 'Southside Auto']));
});

test('after switching offline to a company that never synced, the cached one can be opened again', async () => {
  const shop = await createShop({ plan: 'pro' });
  await readBody(shop.client.post('/companies', { name: 'Second Garage' }));
  await setOnline(await openSettings(shop), false);
  await pressText('Second Garage');

  await pressButton('Open Test Motors');

  expect(await findHeading('Shop board')).toBeVisible();
});
