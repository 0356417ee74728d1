// These tours only read, because both screen sizes share the demo shop.

import { test } from '@playwright/test';

import { DEMO_ACCOUNTS } from '../../dev/demo/demoAccounts.js';
import {
  closeShareDialog,
  fillFields,
  getHeading,
  getShareDialog,
  openDrawerItem,
  pressButton,
  pressOption,
  pressRow,
  signIn,
} from '../support/app.js';
import { captureScreen, captureSection } from './capture.js';

const CUSTOMER_FILE = {
  name: 'customers.csv',
  mimeType: 'text/csv',
  buffer: Buffer.from('Name,Phone,Plate,Make,Model\nDana Whitfield,(217) 555-0101,ABC-1234,Honda,Civic\n'),
};

async function signInAs(page, role) {
  await signIn(page, DEMO_ACCOUNTS.find((account) => account.role === role).email);
  await getHeading(page, 'Shop board').waitFor();
}

for (const role of ['owner', 'manager', 'staff']) {
  test(`the screens that differ for the role ${role}`, async ({ page }) => {
    await signInAs(page, role);
    await captureScreen(page, `${role}-board`);
    await pressRow(page, '8XPD917');
    await captureScreen(page, `${role}-order`);
    await captureSection(page, 'Notes', `${role}-order-notes`);
    await pressButton(page, 'More actions');
    await captureScreen(page, `${role}-order-menu`);
    await pressButton(page, 'Close');
    await pressRow(page, '2019 Toyota RAV4');
    await captureScreen(page, `${role}-vehicle`);
    await pressRow(page, 'Marcus Webb');
    await captureScreen(page, `${role}-customer`);
    await page.reload();
    await pressButton(page, 'Open menu');
    await captureScreen(page, `${role}-drawer`);
    await pressButton(page, 'Settings');
    await captureScreen(page, `${role}-settings`);
    await pressRow(page, 'Business details');
    await captureScreen(page, `${role}-business-details`);
    await pressButton(page, 'Back');
    await pressRow(page, 'Delete account');
    await captureScreen(page, `${role}-delete-account`);
  });
}

test('check-in and customers', async ({ page }) => {
  await signInAs(page, 'owner');
  await pressButton(page, 'Search');
  await fillFields(page, { 'Plate, customer, phone or order number': 'zzz' });
  await captureScreen(page, 'board-no-results');
  await pressButton(page, 'New order');
  await fillFields(page, { 'Plate, name or phone': 'trk' });
  await captureScreen(page, 'new-order-search');
  await pressRow(page, 'TRK-5582');
  await fillFields(page, { 'What’s wrong?': 'Sliding door sticks' });
  await captureScreen(page, 'new-order');
  await fillFields(page, { Mileage: '100' });
  await pressButton(page, 'Create order');
  await captureScreen(page, 'new-order-lower-mileage');
  await pressButton(page, 'Correct it');
  await pressButton(page, 'Change vehicle');
  await pressRow(page, 'First time in the shop');
  await pressButton(page, 'Create order');
  await captureScreen(page, 'new-order-errors');
  await page.reload();
  await openDrawerItem(page, 'Customers');
  await captureScreen(page, 'customers');
  await pressRow(page, 'Aisha Rahman');
  await pressButton(page, 'Edit customer');
  await captureScreen(page, 'customer-form');
  await pressButton(page, 'Close');
  await pressRow(page, 'Volkswagen Jetta');
  await pressButton(page, 'Share service record');
  await captureScreen(page, 'vehicle-service-record');
  await closeShareDialog(page, 'Service-record');
  await pressButton(page, 'Edit vehicle');
  await captureScreen(page, 'vehicle-form');
});

test('found work, a revision and a quote with a photo', async ({ page }) => {
  await signInAs(page, 'owner');
  await pressRow(page, '8XPD917');
  await pressButton(page, 'Add the work');
  await captureScreen(page, 'add-work');
  await page.reload();
  await pressRow(page, '6BNA442');
  await captureScreen(page, 'order-revision');
  await pressRow(page, /Q-\d+.*Accepted/);
  await captureScreen(page, 'quote-signed');
  await page.reload();
  await pressRow(page, 'GHT-3320');
  await pressButton(page, 'Record answer');
  await pressButton(page, 'Share PDF');
  await getShareDialog(page, 'Q-').waitFor();
  await captureScreen(page, 'quote-pdf-findings');
});

test('a rejected quote, a hold, a discount and bookings', async ({ page }) => {
  await signInAs(page, 'owner');
  const platesByScreenName = {
    'order-rejected': '9VBH562',
    'order-hold': '5RTE630',
    'order-discount': 'MNP-7745',
  };
  for (const [screenName, plate] of Object.entries(platesByScreenName)) {
    await pressRow(page, plate);
    await captureScreen(page, screenName);
    await pressButton(page, 'Back');
  }
  await pressButton(page, /^Booked/);
  await captureScreen(page, 'board-booked');
});

test('a customer on account and a credit note', async ({ page }) => {
  await signInAs(page, 'owner');
  await openDrawerItem(page, 'Customers');
  await fillFields(page, { 'Name, phone or plate': 'Lakeview' });
  await pressRow(page, 'Lakeview Schools');
  await captureScreen(page, 'customer-on-account');
  await page.reload();
  await openDrawerItem(page, 'History');
  await pressRow(page, 'KDS-2291');
  await captureSection(page, 'Payments', 'order-credit-note');
});

test('quotes, history and reports', async ({ page, context }) => {
  await signInAs(page, 'owner');
  await openDrawerItem(page, 'Quotes');
  await captureScreen(page, 'quotes');
  await openDrawerItem(page, 'History');
  await captureScreen(page, 'history');
  await fillFields(page, { 'Plate, customer, number or work': 'brakes' });
  await captureScreen(page, 'history-search');
  await openDrawerItem(page, 'Reports');
  await captureScreen(page, 'reports');
  await pressOption(page, 'Year');
  await pressButton(page, 'Previous year');
  await captureSection(page, /^\d{4}$/, 'reports-year');
  await pressOption(page, 'Month');
  await pressButton(page, 'Previous month');
  await captureSection(page, 'Billed by day', 'reports-month');
  await captureSection(page, 'Balances by age', 'reports-balances');
  await pressButton(page, 'See all vehicles');
  await captureScreen(page, 'reports-open-orders');
  await pressButton(page, 'Back');
  await pressButton(page, 'Export');
  await captureScreen(page, 'export');
  await pressButton(page, 'Back');
  await context.setOffline(true);
  await captureSection(page, /\d{4}$/, 'reports-offline');
});

test('saved jobs and an import preview', async ({ page }) => {
  await signInAs(page, 'manager');
  await openDrawerItem(page, 'Settings');
  await pressRow(page, 'Saved jobs');
  await captureScreen(page, 'saved-jobs');
  await pressRow(page, 'Front brakes');
  await captureScreen(page, 'saved-job-form');
  await pressButton(page, 'Close');
  await pressButton(page, 'Back');
  await pressRow(page, 'Import customers');
  const chooserPromise = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose a file');
  await (await chooserPromise).setFiles(CUSTOMER_FILE);
  await getHeading(page, 'Columns').waitFor();
  await captureScreen(page, 'import-preview');
});

test('reminders, team, plan and business details', async ({ page }) => {
  await signInAs(page, 'owner');
  await openDrawerItem(page, 'Reminders');
  await captureScreen(page, 'reminders');
  await pressButton(page, 'New reminder');
  await captureScreen(page, 'reminder-form');
  await pressButton(page, 'Close');
  await openDrawerItem(page, 'Team');
  await captureScreen(page, 'team');
  await pressRow(page, 'technician@');
  await captureScreen(page, 'team-member');
  await pressButton(page, 'Close');
  await openDrawerItem(page, 'Plan');
  await captureScreen(page, 'plan-pro');
  await pressButton(page, 'Switch to Basic');
  await captureScreen(page, 'plan-downgrade');
  await pressButton(page, 'Not now');
  await openDrawerItem(page, 'Settings');
  await pressRow(page, 'Business details');
  await captureSection(page, 'Pricing', 'business-details-pricing');
  await captureSection(page, 'Numbering', 'business-details-numbering');
  await pressButton(page, /^Time zone/);
  await captureScreen(page, 'business-details-time-zone');
});
