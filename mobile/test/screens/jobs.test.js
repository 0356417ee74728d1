import { screen, waitFor, within } from '@testing-library/react-native';

import {
  addLine,
  answerQuote,
  changeStatus,
  createOrder,
  createShop,
  getOrder,
  sendQuote,
} from '../../../dev/testing/factories';
import { createJobTemplate } from '../../../dev/testing/jobFactories';
import { fillFields, openBoard, openDrawerItem, openOrder, pressButton, pressText, setOnline } from '../support/app';
import { listServerRecords } from '../support/syncedStore';

const RATES = { laborRate: '100.00', partTaxRate: '0.0825', laborTaxRate: '0.0825' };
const BRAKE_LINES = [
  { jobName: 'Brakes', description: 'Pads' },
  { jobName: 'Brakes', description: 'Rotors' },
];

async function createOrderWithLines({ client }, lines) {
  let order = await createOrder(client);
  for (const line of lines) {
    order = await addLine(client, order, line);
  }
  return order;
}

async function openOrderWithLines(lines, givenShop) {
  const shop = givenShop ?? (await createShop(RATES));
  const order = await createOrderWithLines(shop, lines);
  return { shop, order, phone: await openOrder(shop, order) };
}

function waitForStoredLines({ shop, order }, expectedLines) {
  return waitFor(async () => expect((await getOrder(shop.client, order)).lines).toMatchObject(expectedLines));
}

function waitForTemplates(shop, expectedTemplates) {
  return waitFor(async () => expect(await listServerRecords(shop, '/job-templates')).toMatchObject(expectedTemplates));
}

describe('Add work', () => {
  test('adds a saved job in two taps while offline, and counts its use', async () => {
    const shop = await createShop(RATES);
    await createJobTemplate(shop.client);
    const { phone } = await openOrderWithLines([], shop);
    await setOnline(phone, false);

    await pressButton('Add work');
    await pressText('Front brakes');

    expect(await screen.findByText('Subtotal $342.00')).toBeVisible();
    await setOnline(phone, true);
    await waitForTemplates(shop, [{ useCount: 1 }]);
  });

  test('takes a toast out of the layer that floats over its fields', async () => {
    await openOrderWithLines([{ description: 'Pads' }]);
    await pressText('Pads');
    await pressButton('Remove');

    await pressButton('Add work');

    expect(screen.getByText('Line removed.')).toBeOnTheScreen();
    expect(within(screen.getByTestId('toastAnimatedContainer')).queryByText('Line removed.')).toBeNull();
  });
});

describe('the line form', () => {
  test('keeps a typed tax rate when the kind changes', async () => {
    await openOrderWithLines([]);
    await pressButton('Add work');
    await pressButton('New part');
    await fillFields({ Tax: '0' });

    await pressText('Labor');

    expect(screen.getByLabelText('Tax')).toHaveDisplayValue('0');
  });

  test('saves the searched text as labor at a flat price', async () => {
    const context = await openOrderWithLines([]);
    await pressButton('Add work');
    await fillFields({ 'Job, part or labor': 'Replace clutch' });

    await pressButton('New labor');
    await pressText('Flat price');
    await fillFields({ Price: '650' });
    await pressButton('Save');

    await waitForStoredLines(context, [{ description: 'Replace clutch', unitPrice: '650.00', hasFlatPrice: true }]);
  });

  test('names the markup only until another price is typed', async () => {
    await openOrderWithLines([], await createShop({ partsMarkupRate: '0.5' }));
    await pressButton('Add work');
    await pressButton('New part');
    await screen.findByText('Private · 50% markup');

    await fillFields({ 'Your cost': '95', 'Unit price': '90' });

    expect(screen.getByText('Private')).toBeVisible();
  });

  test('fills a part’s price from its cost and the markup', async () => {
    const context = await openOrderWithLines([], await createShop({ partsMarkupRate: '0.5' }));
    await pressButton('Add work');
    await pressButton('New part');

    await fillFields({ Description: 'Alternator', 'Your cost': '120', 'Part number': 'AL-7' });
    await pressButton('More');
    await pressText('Rebuilt');
    await pressButton('Save');

    await waitForStoredLines(context, [
      { unitPrice: '180.00', unitCost: '120.00', partNumber: 'AL-7', partCondition: 'rebuilt' },
    ]);
  });

  test('keeps a discount when the quantity changes', async () => {
    await openOrderWithLines([{ description: 'Clips', qty: '40', unitPrice: '0.135', listUnitPrice: '0.15' }]);
    await pressText('Clips');

    await fillFields({ Quantity: '80' });
    await pressButton('Save');

    expect(await screen.findByLabelText('Total $10.80')).toBeVisible();
  });

  test('moves a line to another job', async () => {
    const context = await openOrderWithLines([...BRAKE_LINES, { description: 'Fluid' }]);
    await pressText('Fluid');

    await pressText('Brakes');
    await pressButton('Save');

    await waitForStoredLines(context, [...BRAKE_LINES, { description: 'Fluid', jobName: 'Brakes' }]);
  });
});

describe('a job on an order', () => {
  test('collapses', async () => {
    await openOrderWithLines(BRAKE_LINES);
    expect(screen.getByText('Pads')).toBeVisible();

    await pressText('Brakes');

    expect(screen.queryByText('Pads')).toBeNull();
  });

  test('is renamed', async () => {
    const context = await openOrderWithLines(BRAKE_LINES);

    await pressButton('Job options for Brakes');
    await pressText('Rename job');
    await fillFields({ 'Job name': 'Front axle' });
    await pressButton('Save');

    await waitForStoredLines(context, [{ jobName: 'Front axle' }, { jobName: 'Front axle' }]);
  });

  test('is removed, and restored by Undo', async () => {
    const context = await openOrderWithLines(BRAKE_LINES);
    await pressButton('Job options for Brakes');
    await pressText('Remove job');
    await waitForStoredLines(context, []);

    await pressButton('Undo');

    await waitForStoredLines(context, BRAKE_LINES);
  });

  test('takes an amount discount that leaves other lines alone', async () => {
    const context = await openOrderWithLines([...BRAKE_LINES, { description: 'Fluid' }]);

    await pressButton('Job options for Brakes');
    await pressText('Discount this job');
    await pressText('Amount');
    await fillFields({ 'Amount off, before tax': '$25' });
    await pressButton('Apply');

    await waitForStoredLines(context, [{ unitPrice: '87.50' }, { unitPrice: '87.50' }, { unitPrice: '100.00' }]);
  });
});

test('loose lines are saved as a job, without shop supplies', async () => {
  const shop = await createShop({ suppliesRate: '0.05' });
  await openOrderWithLines([{ kind: 'labor', description: 'Rotate tires' }], shop);

  await pressButton('Save as job');
  await fillFields({ 'Job name': 'Tire rotation' });
  await pressButton('Save');

  await waitForTemplates(shop, [{ name: 'Tire rotation', lines: [{ description: 'Rotate tires' }] }]);
});

test('New order does not offer declined work that it already repeats', async () => {
  const shop = await createShop();
  const quotedOrder = await sendQuote(shop.client, await createOrderWithLines(shop, [{ unitPrice: '850.00' }]));
  await changeStatus(shop.client, await answerQuote(shop.client, quotedOrder, { status: 'rejected' }), 'cancelled');
  await openBoard(shop);
  await openDrawerItem('History');
  await pressText(quotedOrder.complaint);

  await pressButton('Repeat this order');

  expect(screen.queryByText(/^Declined /)).toBeNull();
  await pressButton('Create order');
  expect(await screen.findByLabelText('Total $850.00')).toBeVisible();
});

describe('Settings', () => {
  async function openSavedJobs(shop) {
    await openBoard(shop);
    await openDrawerItem('Settings');
    await pressText('Saved jobs');
  }

  test('creates a saved job of several lines', async () => {
    const shop = await createShop(RATES);
    await openSavedJobs(shop);

    await pressButton('Create a job');
    await fillFields({ 'Job name': 'Oil change' });
    await pressButton('Add line');
    await fillFields({ Description: 'Oil', 'Unit price': '40' });
    await pressButton('Add another');
    await fillFields({ Description: 'Filter', 'Unit price': '11' });
    await pressButton('Save');
    await pressButton('Save job');

    await waitForTemplates(shop, [{ name: 'Oil change', lines: [{ description: 'Oil' }, { description: 'Filter' }] }]);
  });

  test('edits a saved job without changing an order that has it', async () => {
    const shop = await createShop(RATES);
    const { name, lines } = await createJobTemplate(shop.client);
    const order = await createOrderWithLines(shop, [{ ...lines[0], jobName: name }]);
    await openSavedJobs(shop);

    await pressText('Front brakes');
    await pressText('Front brake pads');
    await fillFields({ 'Unit price': '70' });
    await pressButton('Save');
    await pressButton('Save job');

    await waitForTemplates(shop, [{ lines: [{ ...lines[0], unitPrice: '70.00' }, lines[1], lines[2]] }]);
    await waitForStoredLines({ shop, order }, [{ unitPrice: '64.00' }]);
  });

  test('deletes a saved job', async () => {
    const shop = await createShop(RATES);
    await createJobTemplate(shop.client);
    await openSavedJobs(shop);

    await pressText('Front brakes');
    await pressButton('Delete saved job');

    await waitForTemplates(shop, []);
  });
});
