import { screen, waitFor } from '@testing-library/react-native';

import { readBody } from '../../../dev/testing/apiClient';
import {
  addLine,
  answerQuote,
  createCustomer,
  createOrder,
  createShop,
  getOrder,
} from '../../../dev/testing/factories';
import { createJobTemplate } from '../../../dev/testing/jobFactories';
import { createQuotedOrder, createTwoLineOrder } from '../../../dev/testing/quoteFactories';
import { buildCreateLineWrite } from '../../src/store/operations/lineOperations';
import { selectRejectedEntries } from '../../src/store/outboxSelectors';
import { buildDeleteItemWrite } from '../../src/sync/queueWrites';
import { fillFields, openOrder, pressButton, pressText, setOnline } from '../support/app';
import { listServerRecords, openStore, queueOffline, reconnectAndSync } from '../support/syncedStore';
import { openSecondPhone, reviewAfterReconnect, syncWrites } from '../support/twoPhones';

async function createOrderWithLine() {
  const shop = await createShop();
  const order = await addLine(shop.client, await createOrder(shop.client));
  const [line] = order.lines;
  const buildLineEdit = (fields) => ({ type: 'updateLine', payload: { orderId: order.id, id: line.id, ...fields } });
  const removeAndUndo = [buildDeleteItemWrite('deleteLine', line), buildCreateLineWrite(order.id, line)];
  return {
    shop,
    order,
    buildLineEdit,
    removeAndUndo,
    app: await openStore(shop),
    otherApp: await openSecondPhone(shop),
  };
}

const buildNotesEdit = ({ id }, notes) => ({ type: 'updateCustomer', payload: { id, notes } });

describe.each([
  ['first', reconnectAndSync],
  ['second', () => {}],
])('notes that lose to a later edit and arrive %s', (arrivalOrder, syncBeforeWinner) => {
  async function reviewLostNotes() {
    const shop = await createShop();
    const customer = await createCustomer(shop.client);
    const otherApp = await openSecondPhone(shop);
    const app = await openStore(shop);
    await queueOffline(app, buildNotesEdit(customer, 'Prefers texts'));
    await queueOffline(otherApp, buildNotesEdit(customer, 'Fleet account'));
    await syncBeforeWinner(app);
    await reconnectAndSync(otherApp);
    await reviewAfterReconnect(app, 'Dana Ruiz changed this after you did.');
    return shop;
  }

  test('are shown with the winning value', async () => {
    await reviewLostNotes();

    expect(screen.getByText('Prefers texts')).toBeOnTheScreen();
    expect(screen.getByText('Saved now: Fleet account')).toBeOnTheScreen();
  });

  test('can be applied again', async () => {
    const shop = await reviewLostNotes();

    await pressButton('Apply my change again');

    await screen.findByText('Nothing is waiting');
    expect(await listServerRecords(shop, '/customers')).toMatchObject([{ notes: 'Prefers texts' }]);
  });
});

test('saving a form that was open during another phone’s edit returns that edit to its author', async () => {
  const shop = await createShop();
  const order = await createOrder(shop.client);
  const { notes } = await readBody(shop.client.post('/notes', { orderId: order.id, text: 'Pads worn' }));
  const otherApp = await openSecondPhone(shop);
  const phone = await openOrder(shop, order);
  await pressText('Pads worn');
  await syncWrites(otherApp, {
    type: 'updateNote',
    payload: { orderId: order.id, id: notes[0].id, text: 'Rotors too' },
  });
  await setOnline(phone, true);
  await screen.findByText('Rotors too', { includeHiddenElements: true });

  await fillFields({ Note: 'Pads at 2 mm' });
  await pressButton('Save');

  await waitFor(async () => {
    await reconnectAndSync(otherApp);
    expect(selectRejectedEntries(otherApp.store.getState())).toMatchObject([{ payload: { text: 'Rotors too' } }]);
  });
});

test('a complaint that was replaced unseen returns to its author', async () => {
  const { order, app, otherApp } = await createOrderWithLine();
  await syncWrites(app, { type: 'updateOrder', payload: { id: order.id, complaint: 'Squeal when cold' } });
  await syncWrites(otherApp, { type: 'updateOrder', payload: { id: order.id, complaint: 'Pulls left' } });

  await reconnectAndSync(app);

  expect(selectRejectedEntries(app.store.getState())).toMatchObject([{ payload: { complaint: 'Squeal when cold' } }]);
});

test('a price that a discount replaced unseen is shown to its author', async () => {
  const { app, otherApp, buildLineEdit } = await createOrderWithLine();
  await syncWrites(app, buildLineEdit({ unitPrice: '200.00' }));
  await syncWrites(otherApp, buildLineEdit({ unitPrice: '90.00', listUnitPrice: '100.00' }));

  await reviewAfterReconnect(app, 'Dana Ruiz changed this after you did.');

  expect(screen.getByText('$200.00')).toBeOnTheScreen();
  expect(screen.getByText('Saved now: $90.00')).toBeOnTheScreen();
});

test('a price that Remove and Undo replaced unseen is shown to its author', async () => {
  const { app, otherApp, buildLineEdit, removeAndUndo } = await createOrderWithLine();
  await syncWrites(app, buildLineEdit({ unitPrice: '200.00' }));
  await syncWrites(otherApp, ...removeAndUndo);

  await reviewAfterReconnect(app, 'Dana Ruiz changed this after you did.');

  expect(screen.getByText('Saved now: $100.00')).toBeOnTheScreen();
});

test('applying an edit of a line that was removed unseen restores the line', async () => {
  const { shop, order, app, otherApp, buildLineEdit, removeAndUndo } = await createOrderWithLine();
  await syncWrites(app, buildLineEdit({ unitPrice: '200.00' }));
  await syncWrites(otherApp, removeAndUndo[0]);
  await reviewAfterReconnect(app, 'Dana Ruiz removed this after you changed it.');

  await pressButton('Add it back with my change');

  await screen.findByText('Nothing is waiting');
  expect((await getOrder(shop.client, order)).lines).toMatchObject([
    { description: 'Front brake pads', unitPrice: '200.00' },
  ]);
});

test('a refused Undo of a removed line shows the reason', async () => {
  const { app, otherApp, buildLineEdit, removeAndUndo } = await createOrderWithLine();
  await queueOffline(app, ...removeAndUndo);
  await syncWrites(otherApp, buildLineEdit({ unitPrice: '200.00' }));

  await reviewAfterReconnect(app, 'There’s nothing to undo.');

  expect(screen.getByText(/^There’s nothing to undo. This line is still on the order/)).toBeOnTheScreen();
});

describe('an edit that arrives after the customer declined its line', () => {
  async function reviewRefusedEdit() {
    const shop = await createShop();
    const order = await createQuotedOrder(shop.client);
    const lineId = order.lines[1].id;
    const app = await openStore(shop);
    await queueOffline(app, { type: 'updateLine', payload: { orderId: order.id, id: lineId, unitPrice: '25.00' } });
    await answerQuote(shop.client, order, { declinedLineIds: [lineId] });
    await reviewAfterReconnect(app, 'Wiper blades didn’t sync.');
    return { shop, order };
  }

  test('shows the reason', async () => {
    await reviewRefusedEdit();

    expect(await screen.findByText(/^The customer declined this line/)).toBeOnTheScreen();
  });

  test('can add the line back', async () => {
    const { shop, order } = await reviewRefusedEdit();

    await pressButton('Add it back with my change');

    await screen.findByText('Nothing is waiting');
    const { lines } = await getOrder(shop.client, order);
    expect(lines[1]).toMatchObject({ description: 'Wiper blades', unitPrice: '25.00' });
  });
});

test('a job name that lost is applied again to all lines of the job', async () => {
  const shop = await createShop();
  const order = await createTwoLineOrder(shop.client);
  const buildRename = (jobName) =>
    order.lines.map(({ id }) => ({ type: 'updateLine', payload: { orderId: order.id, id, jobName } }));
  const app = await openStore(shop);
  const otherApp = await openSecondPhone(shop);
  await syncWrites(app, ...buildRename('Front brakes'));
  await syncWrites(otherApp, ...buildRename('Brake job'));
  await reviewAfterReconnect(app, 'Dana Ruiz changed this after you did.');

  await pressButton('Apply my change again');

  await screen.findByText('Nothing is waiting');
  expect((await getOrder(shop.client, order)).lines.map((line) => line.jobName)).toEqual([
    'Front brakes',
    'Front brakes',
  ]);
});

describe('a new price in a saved job', () => {
  async function queuePriceEdit() {
    const shop = await createShop();
    const { id, lines } = await createJobTemplate(shop.client);
    const buildPriceEdit = (unitPrice) => ({
      type: 'updateJobTemplate',
      payload: { id, lines: lines.with(1, { ...lines[1], unitPrice }) },
    });
    const otherApp = await openSecondPhone(shop);
    const app = await openStore(shop);
    await queueOffline(app, buildPriceEdit('70.00'));
    return { shop, app, otherApp, id, buildPriceEdit };
  }

  test('that lost is shown with the winning price, without the unchanged lines', async () => {
    const { app, otherApp, buildPriceEdit } = await queuePriceEdit();
    await syncWrites(otherApp, buildPriceEdit('75.00'));

    await reviewAfterReconnect(app, 'Dana Ruiz changed this after you did.');

    expect(screen.getByText('Front rotors: 2 × $70.00')).toBeOnTheScreen();
    expect(screen.getByText('Saved now: Front rotors: 2 × $75.00')).toBeOnTheScreen();
  });

  test('can add the job back after another phone deleted it', async () => {
    const { shop, app, otherApp, id } = await queuePriceEdit();
    await syncWrites(otherApp, { type: 'deleteJobTemplate', payload: { id } });
    await reviewAfterReconnect(app, 'It was deleted.');

    await pressButton('Add it back with my change');

    await screen.findByText('Nothing is waiting');
    expect(await listServerRecords(shop, '/job-templates')).toMatchObject([
      { name: 'Front brakes', lines: [{}, { unitPrice: '70.00' }, {}] },
    ]);
  });
});
