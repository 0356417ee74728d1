import { test } from '@playwright/test';

import { DEMO_COMPANY } from '../../dev/demo/createDemoCompany.js';
import { DEMO_PHOTOS, readDemoImage } from '../../dev/demo/demoImages.js';
import { DEMO_JOBS } from '../../dev/demo/demoJobs.js';
import { readBody } from '../../dev/testing/apiClient.js';
import {
  addLine,
  advanceOrder,
  createCustomer,
  createOrder,
  createShop,
  createVehicle,
  getOrder,
} from '../../dev/testing/factories.js';
import { addMedia, MEDIA_FIXTURES } from '../../dev/testing/mediaFactories.js';
import {
  closeShareDialog,
  fillFields,
  getShareDialog,
  openDrawerItem,
  pickFromLibrary,
  pressButton,
  pressOption,
  pressRow,
  signIn,
} from '../support/app.js';
import { captureScreen, captureSection } from './capture.js';

const { photo, thumbnail, video20s } = MEDIA_FIXTURES;

const buildJobLines = (job) => job.lines.map((line) => ({ ...line, jobName: job.name }));

async function createBrakeJob({ name = 'Marcus Webb', lines = buildJobLines(DEMO_JOBS.brakes) } = {}) {
  const shop = await createShop({ ...DEMO_COMPANY, id: undefined, plan: 'pro' });
  const customer = await createCustomer(shop.client, { name, phone: '(217) 555-0152' });
  const vehicle = await createVehicle(shop.client, { customerId: customer.id, plate: '8XPD917', year: 2019 });
  const order = await createOrder(shop.client, {
    vehicle,
    complaint: DEMO_JOBS.brakes.complaint,
    intakeMileage: 61480,
  });
  for (const line of lines) {
    await addLine(shop.client, order, { ...line, taxRate: undefined });
  }
  return { ...shop, order: await getOrder(shop.client, order) };
}

async function addBrakeFindings({ client, order }) {
  await readBody(client.post('/notes', { orderId: order.id, text: DEMO_JOBS.brakes.note, isCustomerVisible: true }));
  for (const { fileName, caption } of [DEMO_PHOTOS.scoredRotor, DEMO_PHOTOS.wornPads]) {
    const media = await addMedia(client, order, { file: { ...photo, content: await readDemoImage(fileName) } });
    await readBody(client.patch(`/media/${media.id}`, { caption, isCustomerVisible: true }));
  }
}

async function openJob(page, { user }) {
  await signIn(page, user.email);
  await pressRow(page, '8XPD917');
}

test('from quote to receipt', async ({ page }) => {
  const job = await createBrakeJob({ lines: [DEMO_JOBS.brakes, DEMO_JOBS.brakeFluid].flatMap(buildJobLines) });
  await addBrakeFindings(job);
  await openJob(page, job);
  await pressButton(page, 'Add work');
  await pressButton(page, 'New part');
  await fillFields(page, { Description: 'fro' });
  await captureScreen(page, 'line-suggestions');
  await pressButton(page, 'Close');
  await pressButton(page, 'Discard');
  await pressButton(page, 'Discount all lines');
  await captureScreen(page, 'line-discount');
  await pressButton(page, 'Close');
  await pressButton(page, 'Create quote');
  await captureScreen(page, 'quote-draft');
  await pressButton(page, 'Send');
  await getShareDialog(page, 'Q-000001.pdf').waitFor();
  await captureScreen(page, 'quote-pdf');
  await closeShareDialog(page, 'Q-000001.pdf');
  await captureScreen(page, 'quote-sent');
  await pressButton(page, 'Mark accepted');
  await page.getByRole('checkbox', { name: DEMO_JOBS.brakeFluid.name }).click();
  await pressOption(page, 'By phone');
  await captureScreen(page, 'quote-approval');
  await pressButton(page, 'Record approval');
  await captureScreen(page, 'quote-accepted');
  await pressButton(page, 'Start work');
  await pressButton(page, 'Add payment');
  await fillFields(page, { 'Amount paid': '100' });
  await captureScreen(page, 'payment-deposit');
  await pressButton(page, 'Save');
  await pressButton(page, 'Mark ready');
  await pressButton(page, 'Issue receipt');
  await pressOption(page, 'Cash');
  await pressButton(page, '$300.00');
  await captureScreen(page, 'receipt-issue');
  await pressButton(page, 'Issue and share');
  await closeShareDialog(page, 'R-000001.pdf');
  await captureScreen(page, 'receipt');
  await pressButton(page, 'Mark delivered');
  await captureScreen(page, 'receipt-delivered');
  await pressRow(page, 'Void this receipt');
  await fillFields(page, { Reason: 'Wrong name' });
  await pressButton(page, 'Void receipt');
  await pressButton(page, 'Back');
  await captureSection(page, 'Quotes', 'order-void-receipt');
});

test('photos and videos', async ({ page, context }) => {
  const job = await createBrakeJob();
  await addMedia(job.client, job.order, { thumbnail });
  await addMedia(job.client, job.order, { file: video20s, thumbnail });
  await openJob(page, job);
  await pressButton(page, 'Photo 1, uploaded');
  await captureScreen(page, 'media-viewer');
  await pressButton(page, 'Close');
  await pressButton(page, 'Add photo or video');
  await captureScreen(page, 'media-menu');
  await pressRow(page, 'Record video');
  await captureScreen(page, 'media-denied');
  await pressButton(page, 'Not now');
  await context.setOffline(true);
  await pickFromLibrary(page, photo.filePath);
  await captureSection(page, 'Photos and videos', 'media-queued');
});

test('offline and a conflict', async ({ page, context }) => {
  const job = await createBrakeJob();
  await openJob(page, job);
  await pressButton(page, 'Edit order details');
  await fillFields(page, { 'What’s wrong?': 'Grinding noise and a pull to the left' });
  await context.setOffline(true);
  await pressButton(page, 'Save');
  await captureScreen(page, 'offline-order');
  await pressButton(page, 'Create quote');
  await captureScreen(page, 'offline-quote');
  await pressButton(page, /^Offline/);
  await captureScreen(page, 'sync-waiting');
  await readBody(job.client.patch(`/orders/${job.order.id}`, { complaint: 'Brakes grind when cold' }));
  await context.setOffline(false);
  await page.getByText('Apply my change again').waitFor();
  await captureScreen(page, 'sync-conflict');
  await pressButton(page, 'Apply my change again');
  await captureScreen(page, 'sync-empty');
});

test('a 60-character name and a nine-digit total', async ({ page }) => {
  const name = 'Maximiliana Featherstonehaugh-Cholmondeley Logistics Limited';
  const job = await createBrakeJob({ name, lines: [{ description: name, jobName: name, unitPrice: '123456789.00' }] });
  await advanceOrder(job.client, job.order, 'ready');
  await openJob(page, job);
  await captureScreen(page, 'long-order');
  await pressButton(page, 'Issue receipt');
  await fillFields(page, { 'Amount paid': '1' });
  await pressButton(page, 'Issue and share');
  await closeShareDialog(page, 'R-000001.pdf');
  await pressButton(page, 'Mark delivered');
  await captureScreen(page, 'long-receipt');
  await pressButton(page, 'Done');
  for (const label of ['Customers', 'Quotes', 'History']) {
    await openDrawerItem(page, label);
    await captureScreen(page, `long-${label.toLowerCase()}`);
  }
  await openDrawerItem(page, 'Customers');
  await pressRow(page, name);
  await captureScreen(page, 'long-customer');
  await pressButton(page, 'Back');
  await openDrawerItem(page, 'Reports');
  await page.getByLabel(/^Billed: /).waitFor();
  await captureSection(page, /\d{4}$/, 'long-reports');
});
