// The first launch after an update from release 1.0.0, without a connection.

import { screen } from '@testing-library/react-native';

import { findHeading, findOrderScreen, launchApp, openDrawerItem, pressButton, pressText } from '../support/app';
import { createReleasedPhone } from './releasedPhone';

async function expectTexts(...texts) {
  for (const text of texts) {
    expect(await screen.findAllByText(text, { exact: false })).not.toHaveLength(0);
  }
  expect(screen.queryAllByText(/undefined|NaN|Invalid Date/)).toHaveLength(0);
}

beforeEach(async () => {
  const phone = await createReleasedPhone();
  phone.network.setOnline(false);
  launchApp(phone);
  await findHeading('Shop board');
});

test('the board shows the cached orders and a waiting check-in, without the deleted order', async () => {
  await expectTexts('Lakeview Auto & Tire', 'PN-808', 'KLM-482', 'HND-316', 'GL-550');
  expect(screen.queryByText('BRD-77')).toBeNull();
});

test('an order shows its cached and waiting notes and payments', async () => {
  await pressText('KLM-482');

  await findOrderScreen(5);
  await expectTexts('Sway bar links', 'Both links have play.', 'Alignment can wait', '$500.00', '$75.00', '$108.89');
});

test('an order shows its uploaded and queued photos', async () => {
  await pressText('KLM-482');

  expect(await screen.findByLabelText('Photo 1, uploaded')).toBeVisible();
  expect(await screen.findByLabelText('Photo 2, queued')).toBeVisible();
});

test('an order shows its waiting edits', async () => {
  await pressText('HND-316');

  await findOrderScreen(6);
  await expectTexts('Rough idle when cold', 'Iridium spark plugs', 'Misfire on cylinders 2 and 3.', '$64.30');
});

test('a waiting order opens', async () => {
  await pressText('GL-550');

  await expectTexts('Oil change', 'Synthetic oil', '$47.74');
});

test('a quote shows its waiting answer', async () => {
  await openDrawerItem('Quotes');
  await pressText(/Q-000007/);

  await findHeading('Quote Q-000007');
  await expectTexts('Sway bar links', 'Wheel alignment', 'By phone', '$183.89');
});

test('a receipt shows its lines and balance', async () => {
  await openDrawerItem('History');
  await pressText('Battery light stays on');
  await pressText('Receipt R-000003');

  await findHeading('Receipt R-000003');
  await expectTexts('Serpentine belt', '$779.49', '$229.49');
});

test('a customer shows their details, reminders and orders', async () => {
  await openDrawerItem('Customers');
  await pressText('Marcus Webb');

  await expectTexts('marcus@mail.example', 'Prefers email.', 'Next service for KLM-482', 'Grinding noise when braking');
});

test('a vehicle shows its declined work and history', async () => {
  await openDrawerItem('Customers');
  await pressText('Marcus Webb');
  await pressText('2019 Toyota RAV4');

  await expectTexts('2T3W1RFV0KW012345', 'Wiper blades', 'Grinding noise when braking', '$245.84');
});

test('Reminders shows cached and waiting reminders', async () => {
  await openDrawerItem('Reminders');

  await expectTexts('Next service for KLM-482', 'Ask Priya about the radiator');
});

test('Reports shows the stored figures', async () => {
  await openDrawerItem('Reports');

  await expectTexts('March 2026', '$779.49', '$300.00', '$357.50');
});

test('Business details shows the waiting edit', async () => {
  await openDrawerItem('Settings');
  await pressText('Business details');

  expect(await screen.findByDisplayValue('(217) 555-0101')).toBeVisible();
});

test('Sync shows the rejected edit, the waiting writes and the upload', async () => {
  await pressButton(/didn’t sync/);

  await expectTexts('Call after 5 PM.', 'Prefers email.', 'Apply my change again');
  // The count has 30 writes and the upload, whose row is beyond those that the virtualized list renders.
  expect(screen.getByLabelText('Waiting to sync: 31')).toBeVisible();
});
