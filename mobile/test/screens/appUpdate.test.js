import { render, screen } from '@testing-library/react-native';

import { readBody } from '../../../dev/testing/apiClient';
import { createCustomer, createShop } from '../../../dev/testing/factories';
import ErrorBoundary from '../../src/components/ErrorBoundary';
import { ServicesContext } from '../../src/context/ServicesContext';
import { extractTypedValues } from '../../src/screens/sync/entryValues';
import { synchronizeRecords } from '../../src/sync/synchronizeRecords';
import { findHeading, launchApp, pressButton } from '../support/app';
import { launchStore } from '../support/phone';
import { buildCustomerWrite, listEntryStates, openStore, queueOffline, reconnectAndSync } from '../support/syncedStore';
import { timers } from '../support/timers';

const UPDATE_REQUIRED = { status: 426, body: { code: 'update_required', message: 'X-App-Version is below 9.0.0' } };

async function queueCustomer() {
  const shop = await createShop();
  const app = await openStore(shop);
  await queueOffline(app, buildCustomerWrite('Priya Nair'));
  app.phone.network.setOnline(true);
  const outboxKey = [...app.phone.storage.values.keys()].find((key) => key.includes('/outbox/'));
  return { shop, outboxKey, ...app };
}

function changeStoredValue({ storage }, key, changeValue) {
  storage.values.set(key, JSON.stringify(changeValue(JSON.parse(storage.values.get(key)))));
}

test('status 426 shows the Update screen', async () => {
  const { phone } = await queueCustomer();
  phone.network.stubResponse('POST /customers', UPDATE_REQUIRED);

  launchApp(phone);

  expect(await findHeading('Update Hoistbook')).toBeOnTheScreen();
});

test('status 426 leaves a write waiting', async () => {
  const { phone, store } = await queueCustomer();
  phone.network.stubResponse('POST /customers', UPDATE_REQUIRED);

  await store.dispatch(synchronizeRecords());

  expect(listEntryStates(await launchStore(phone))).toEqual(['waiting']);
});

test('a delete for a route that the server lacks is rejected', async () => {
  const shop = await createShop();
  const { id } = await createCustomer(shop.client);
  const app = await openStore(shop);
  await queueOffline(app, { type: 'deleteCustomer', payload: { id } });
  app.phone.network.stubResponse(`DELETE /customers/${id}`, { status: 404, body: { code: 'route_not_found' } });

  await reconnectAndSync(app);

  expect(listEntryStates(app.store)).toEqual(['route_not_found']);
});

test('a sync page with an unknown record type moves the cursor', async () => {
  const shop = await createShop();
  const { phone, store } = await openStore(shop);
  const page = await readBody(shop.client.get('/sync'));
  const body = {
    ...page,
    cursor: '999-1',
    inspections: [{ id: 'a1' }],
    removedRecords: [{ type: 'inspection', id: 'a2' }],
  };
  phone.network.stubResponse('GET /sync', { status: 200, body });

  await store.dispatch(synchronizeRecords());

  expect(store.getState().cache.cursor).toBe('999-1');
});

describe.each([
  ['a later format version', (value) => ({ ...value, formatVersion: 99 })],
  ['an unknown type', (value) => ({ ...value, data: [{ ...value.data[0], type: 'createInspection' }] })],
])('a stored write with %s', (description, changeValue) => {
  test('stays in storage', async () => {
    const { phone, outboxKey } = await queueCustomer();
    changeStoredValue(phone, outboxKey, changeValue);

    await (await launchStore(phone)).dispatch(synchronizeRecords());

    expect(phone.storage.values.get(outboxKey)).toContain('Priya Nair');
  });

  test('is shown with its typed values', async () => {
    const { phone, outboxKey } = await queueCustomer();
    changeStoredValue(phone, outboxKey, changeValue);
    launchApp(phone);

    await pressButton('1 change didn’t sync');

    expect(await screen.findByText('A change that can’t be read')).toBeOnTheScreen();
    expect(screen.getByText('Priya Nair')).toBeOnTheScreen();
  });
});

test('the typed text of a truncated write is shown without JSON escapes', () => {
  expect(extractTypedValues('{"payload":{"text":"Pads\\n17\\" rims')).toEqual([
    { label: 'Note', text: 'Pads\n17" rims' },
  ]);
});

test('a storage error is logged', async () => {
  const { phone, store } = await queueCustomer();
  phone.storage.isFull = true;

  await store.dispatch(synchronizeRecords());

  expect(phone.logger.logError).toHaveBeenCalledWith('storage.multiSet failed', new Error('database or disk is full'));
});

test('a render error is logged', () => {
  const logger = { logError: jest.fn() };
  function BrokenScreen() {
    throw new Error('order is undefined');
  }
  // React also reports a caught error to the console.
  jest.spyOn(console, 'error').mockImplementationOnce(() => {});

  render(
    <ErrorBoundary logger={logger}>
      <BrokenScreen />
    </ErrorBoundary>,
    { wrapper: ({ children }) => <ServicesContext value={{ timers }}>{children}</ServicesContext> },
  );

  expect(logger.logError).toHaveBeenCalledWith(
    expect.stringContaining('BrokenScreen'),
    new Error('order is undefined'),
  );
});
