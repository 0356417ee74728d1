// The app runs on the owner's phone. A manager works on a second phone, which has a store and no screens.

import { randomUUID } from 'node:crypto';

import { screen, waitFor } from '@testing-library/react-native';

import { createApiClient, readBody } from '../../../dev/testing/apiClient';
import {
  addLine,
  addMember,
  answerQuote,
  createCustomer,
  createOrder,
  createShop,
  createVehicle,
  getOrder,
} from '../../../dev/testing/factories';
import { createJobTemplate } from '../../../dev/testing/jobFactories';
import { createQuotedOrder, createTwoLineOrder } from '../../../dev/testing/quoteFactories';
import { buildCreateLineWrite } from '../../src/store/operations/lineOperations';
import { selectRejectedEntries } from '../../src/store/outboxSelectors';
import { refreshAccount } from '../../src/sync/account';
import { buildDeleteItemWrite } from '../../src/sync/queueWrites';
import { fillFields, findHeading, launchApp, openOrder, pressButton, pressText, setOnline } from '../support/app';
import {
  buildCheckInWrites,
  buildCustomerWrite,
  buildLineWrite,
  buildOrderWrite,
  listServerRecords,
  openStore,
  queueOffline,
  reconnectAndSync,
} from '../support/syncedStore';
import { queueFile } from '../support/uploads';

async function openSecondPhone(shop) {
  return openStore(await addMember(shop, 'manager', 'Dana Ruiz'));
}

async function syncWrites(app, ...writes) {
  await queueOffline(app, ...writes);
  await reconnectAndSync(app);
}

/** Launches the offline `app`, reconnects, and opens the Sync screen from the toast that has `toastText`. */
async function reviewAfterReconnect({ phone }, toastText) {
  phone.network.setOnline(false);
  launchApp(phone);
  await findHeading('Shop board');
  await setOnline(phone, true);
  await screen.findByText(toastText, { exact: false });
  await pressButton('Review');
  await findHeading('Sync');
}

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

describe('deleting an order that got a note and a line on another phone', () => {
  async function reviewRefusedDeletion() {
    const shop = await createShop();
    const order = await createOrder(shop.client);
    const app = await openStore(shop);
    const noteWrite = { type: 'createNote', payload: { id: randomUUID(), orderId: order.id, text: 'Pump leaks' } };
    await syncWrites(await openSecondPhone(shop), noteWrite, buildLineWrite(order));
    await queueOffline(app, { type: 'deleteOrder', payload: { id: order.id } });
    await reviewAfterReconnect(app, 'It wasn’t deleted');
    return shop;
  }

  test('is refused, and shows what is new', async () => {
    await reviewRefusedDeletion();

    expect(screen.getByText('Pump leaks')).toBeOnTheScreen();
    expect(screen.getByText('Front brake pads')).toBeOnTheScreen();
  });

  test('is dropped without a prompt when the user keeps the order', async () => {
    const shop = await reviewRefusedDeletion();

    await pressButton('Keep it');

    await screen.findByText('Nothing is waiting');
    expect(await listServerRecords(shop, '/orders')).toHaveLength(1);
  });

  test('succeeds when the user repeats it', async () => {
    const shop = await reviewRefusedDeletion();

    await pressButton('Delete anyway');

    await screen.findByText('Nothing is waiting');
    expect(await listServerRecords(shop, '/orders')).toEqual([]);
  });
});

describe('a check-in with a deposit and a photo, for a customer that another phone deleted', () => {
  async function reviewRefusedCheckIn() {
    const shop = await createShop();
    const vehicle = await createVehicle(shop.client, { plate: 'AB-123' });
    const app = await openStore(shop);
    const orderWrite = buildOrderWrite(vehicle);
    const deposit = { id: randomUUID(), orderId: orderWrite.payload.id, paymentMethod: 'cash', amount: '50.00' };
    await queueOffline(app, orderWrite);
    await queueOffline(app, { type: 'createPayment', payload: deposit });
    await queueFile({ ...app, order: orderWrite.payload });
    await readBody(shop.client.delete(`/customers/${vehicle.customerId}`));
    await reviewAfterReconnect(app, 'The vehicle or its customer was deleted.');
    return shop;
  }

  test('arrives whole once the customer is added again', async () => {
    const shop = await reviewRefusedCheckIn();

    await pressButton('Add the customer again');

    await screen.findByText('Nothing is waiting');
    expect(await listServerRecords(shop, '/orders')).toMatchObject([
      {
        customer: { name: 'Marcus Webb' },
        vehicle: { plate: 'AB-123' },
        payments: [{ amount: '50.00' }],
        media: [{ uploadState: 'done' }],
      },
    ]);
  });

  test('names the payment and the photo before it is discarded', async () => {
    await reviewRefusedCheckIn();

    await pressButton('Discard: New order');

    expect(await screen.findByText(/This also discards a payment of \$50.00 and 1 photo/)).toBeOnTheScreen();
  });
});

test.each([
  ['order', (order) => ({ orderId: order.id, customerId: order.customerId })],
  ['customer', (order) => ({ customerId: order.customerId })],
])('a reminder for the %s follows a check-in that uses the existing vehicle', async (linkName, buildLink) => {
  const shop = await createShop();
  const app = await openStore(shop);
  const checkInWrites = buildCheckInWrites({ plate: 'AB-123' });
  const reminder = {
    id: randomUUID(),
    title: 'Call',
    dueAt: '2090-03-01T09:00:00.000Z',
    ...buildLink(checkInWrites[2].payload),
  };
  await queueOffline(app, ...checkInWrites);
  await queueOffline(app, { type: 'createReminder', payload: reminder });
  const otherWrites = buildCheckInWrites({ plate: 'AB-123' });
  await syncWrites(await openSecondPhone(shop), ...otherWrites);
  await reviewAfterReconnect(app, 'Another vehicle already has this plate');

  await pressButton('Use the existing vehicle');

  await waitFor(async () =>
    expect(await listServerRecords(shop, '/reminders')).toMatchObject([{ customerId: otherWrites[0].payload.id }]),
  );
});

test.each([
  ['first', reconnectAndSync],
  ['second', () => {}],
])(
  'the phone whose check-in of a returning car arrives %s shows a toast about the other order',
  async (arrivalOrder, syncFirst) => {
    const shop = await createShop();
    const vehicle = await createVehicle(shop.client, { plate: 'AB-123' });
    const app = await openStore(shop);
    const otherApp = await openSecondPhone(shop);
    await queueOffline(app, buildOrderWrite(vehicle));
    await syncFirst(app);
    await syncWrites(otherApp, buildOrderWrite(vehicle));
    app.phone.network.setOnline(true);

    launchApp(app.phone);

    expect(
      await screen.findByText(`AB-123 is also on the board as Order #${arrivalOrder === 'first' ? 2 : 1}.`),
    ).toBeOnTheScreen();
  },
);

describe('a change and a photo from a shop that the user was removed from', () => {
  async function reviewInAnotherShop() {
    const oldShop = await createShop({ name: 'Old Motors' });
    const order = await createOrder(oldShop.client);
    const manager = await addMember(oldShop, 'manager');
    const app = await openStore(manager);
    await queueOffline(app, buildCustomerWrite('Priya Nair'));
    await queueFile({ ...app, order });
    await readBody(oldShop.client.delete(`/team/${manager.membership.id}`));
    await reconnectAndSync(app);
    const { code } = await readBody((await createShop()).client.post('/team', { role: 'manager' }));
    await readBody(createApiClient(manager).post('/invites/accept', { code }));
    await app.store.dispatch(refreshAccount());
    launchApp(app.phone);
    await pressButton('2 changes didn’t sync');
  }

  test('are listed under its name', async () => {
    await reviewInAnotherShop();

    expect(await findHeading('Old Motors: 2')).toBeOnTheScreen();
  });

  test('each show the reason', async () => {
    await reviewInAnotherShop();

    expect(await screen.findAllByText(/You’re no longer on this shop’s team/)).toHaveLength(2);
  });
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
