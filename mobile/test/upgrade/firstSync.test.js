// The first sync after both the app and the server were updated from release 1.0.0.

import { readBody } from '../../../dev/testing/apiClient';
import { createUser } from '../../../dev/testing/factories';
import { requestSignedUrl } from '../../../dev/testing/mediaFactories';
import { readPhoneFiles, RELEASED_COMPANY, RELEASED_PHONE } from '../../../dev/testing/releases/releasedData';
import { selectRejectedEntries } from '../../src/store/outboxSelectors';
import { applyEntryAgain } from '../../src/sync/resolveEntries';
import { launchStore } from '../support/phone';
import { listEntryStates, listServerRecords, reconnectAndSync } from '../support/syncedStore';
import { runQueueUntil } from '../support/uploads';
import { createReleasedPhone, startUpgradedServer } from './releasedPhone';

const WAITING_ENTRIES = Object.entries(RELEASED_PHONE.storage)
  .filter(([key]) => key.includes('/outbox/'))
  .flatMap(([, text]) => JSON.parse(text).data)
  .filter((entry) => !entry.rejection);

let stopServer;
let owner;
let app;

async function launchUpdatedApp() {
  stopServer = await startUpgradedServer();
  owner = await createUser('owner@lakeview.example');
  const phone = await createReleasedPhone();
  app = { phone, store: await launchStore(phone) };
}

async function fetchOrder(number) {
  const orders = await listServerRecords(owner, '/orders');
  return orders.find((order) => order.number === number);
}

describe('after one sync', () => {
  let syncResult;

  beforeAll(async () => {
    await launchUpdatedApp();
    syncResult = await reconnectAndSync(app);
  });
  afterAll(() => stopServer());

  test('every waiting write is accepted with its released idempotency key', async () => {
    expect(syncResult).toEqual({ error: null });
    expect(WAITING_ENTRIES.filter(({ id }) => !app.phone.network.acceptedKeys.has(id))).toEqual([]);
    expect(listEntryStates(app.store)).toEqual(['conflict']);
  });

  test('the orders have the effect of each waiting write once', async () => {
    expect(await fetchOrder(5)).toMatchObject({
      status: 'in_progress',
      total: '183.89',
      balanceDue: '108.89',
      quotes: [{ status: 'accepted', approvedByName: 'Marcus Webb' }],
      notes: [
        { text: 'Both links have play.\nBushings are fine.' },
        { text: 'Alignment can wait until the new tires.' },
      ],
      payments: [
        { amount: '500.00', voidedAt: expect.any(String) },
        { amount: '50.00', voidedAt: expect.any(String) },
        { amount: '75.00', voidedAt: null },
      ],
    });
    expect(await fetchOrder(6)).toMatchObject({
      complaint: 'Rough idle when cold',
      total: '64.30',
      lines: [{ description: 'Iridium spark plugs', unitPrice: '14.85', listUnitPrice: '16.50' }],
      notes: [{ text: 'Misfire on cylinders 2 and 3.' }],
      media: [],
      quotes: [{ status: 'draft', validUntil: '2026-03-31' }],
      events: expect.arrayContaining([expect.objectContaining({ eventType: 'ready_for_quote' })]),
    });
    expect(await fetchOrder(7)).toBeUndefined();
    expect(await fetchOrder(8)).toMatchObject({
      complaint: 'Oil change',
      total: '47.74',
      lines: [{ description: 'Synthetic oil' }],
      quotes: [{ status: 'draft', validUntil: '2026-03-20' }],
    });
  });

  test('the customers, vehicles and reminders have the effect of each waiting write once', async () => {
    expect(await listServerRecords(owner, '/customers')).toMatchObject([
      { name: 'Grace Liu' },
      { name: 'Marcus Webb', notes: 'Prefers email.' },
      { name: 'Núñez & Sons Bakery' },
      { name: 'Priya Nair', email: 'priya@mail.example' },
    ]);
    expect(await listServerRecords(owner, '/vehicles')).toMatchObject([
      { plate: 'BRD-77' },
      { plate: 'GL-550' },
      { plate: 'HND-316', color: 'Blue' },
      { plate: 'KLM-482' },
      { plate: 'PN-808' },
    ]);
    expect(await listServerRecords(owner, '/reminders')).toMatchObject([
      { title: 'Ask Priya about the radiator', done: false },
      { title: 'Next service for KLM-482', done: false },
      { title: 'Book the lift inspection', done: true },
      { title: 'Follow up on the quote', done: true },
      { title: 'Call about the balance', done: true },
    ]);
  });

  test('the company has the waiting edit and logo', async () => {
    const { dataUrl } = WAITING_ENTRIES.find(({ type }) => type === 'setLogo').payload;

    const company = await readBody(owner.client.get(`/companies/${RELEASED_COMPANY.id}`));
    expect(company.phone).toBe('(217) 555-0101');
    expect(await readBody(owner.client.get(company.logoUrl).accept('json'))).toEqual({ dataUrl });
  });
});

describe('after the launch', () => {
  beforeEach(launchUpdatedApp);
  afterEach(() => stopServer());

  test('each write is sent once, with a relaunch before and after the sync', async () => {
    const { phone } = app;

    await reconnectAndSync({ phone, store: await launchStore(phone) });
    await reconnectAndSync({ phone, store: await launchStore(phone) });

    // The first request has the expired access token.
    const requestLines = phone.network.requestLines.slice(phone.network.requestLines.indexOf('POST /auth/refresh') + 1);
    expect(requestLines.filter((line) => !line.startsWith('GET'))).toHaveLength(WAITING_ENTRIES.length);
  });

  test('the queued photo arrives once, with its thumbnail', async () => {
    await reconnectAndSync(app);

    await runQueueUntil(app.store, []);

    const { media } = await fetchOrder(5);
    expect(media).toMatchObject([{ uploadState: 'done' }, { uploadState: 'done' }]);
    const { url, thumbnailUrl } = await readBody(owner.client.get(`/media/${media[1].id}`));
    const downloads = [url, thumbnailUrl].map((fileUrl) => readBody(requestSignedUrl('get', fileUrl)));
    expect(await Promise.all(downloads)).toEqual(readPhoneFiles().map((file) => file.content));
  });

  test('the rejected edit can be applied again', async () => {
    const [rejectedEntry] = selectRejectedEntries(app.store.getState());

    await app.store.dispatch(applyEntryAgain(rejectedEntry));
    await reconnectAndSync(app);

    const customer = await readBody(owner.client.get(`/customers/${rejectedEntry.payload.id}`));
    expect(customer.notes).toBe('Call after 5 PM.');
  });
});
