// For each queued operation, what the phone shows while the write waits equals what the server then stores.

import { listEditableFieldNames } from '@hoistbook/domain';

import { createShop } from '../../../dev/testing/factories';
import { ENTRY_FIELDS } from '../../src/screens/sync/entryFields';
import { ENTRY_TYPES } from '../../src/screens/sync/entryTypes';
import { TABLE_NAMES } from '../../src/store/cacheSlice';
import { OPERATIONS } from '../../src/store/operations';
import { selectRejectedEntries } from '../../src/store/outboxSelectors';
import { selectTables } from '../../src/store/recordSelectors';
import { listRecords } from '../../src/store/recordTable';
import { selectCompany } from '../../src/store/sessionSelectors';
import { OPERATION_CASES } from '../support/operationCases';
import { listEntryStates, openStore, queueOffline, reconnectAndSync } from '../support/syncedStore';

// Only the server knows these.
const SERVER_FIELD_NAMES = [
  'companyId',
  'customerName',
  'events',
  'isPending',
  'logoUrl',
  'nextOrderNo',
  'nextQuoteNo',
  'number',
  'orderNumber',
  'snapshot',
  'syncVersion',
];
const UNCOMPARED_TABLE_NAMES = ['lineSuggestions', 'lostEdits', 'members'];

function describeRecords(state) {
  const tableNames = TABLE_NAMES.filter((tableName) => !UNCOMPARED_TABLE_NAMES.includes(tableName));
  const records = [
    selectCompany(state),
    ...tableNames.flatMap((tableName) => listRecords(selectTables(state)[tableName])),
  ];
  const description = {
    records: Object.fromEntries(records.map((record) => [record.id, record])),
    rejectedCount: selectRejectedEntries(state).length,
  };
  return JSON.parse(
    JSON.stringify(description, (name, value) => (SERVER_FIELD_NAMES.includes(name) ? undefined : value)),
  );
}

test('every operation has a case', () => {
  expect([...new Set(OPERATION_CASES.map(([type]) => type))].sort()).toEqual(Object.keys(OPERATIONS).sort());
});

test.each(OPERATION_CASES)(
  'the pending result of %s %s equals the server’s',
  async (type, description, preparePayload) => {
    const shop = await createShop({ laborRate: '120.00', partTaxRate: '0.08' });
    const payload = await preparePayload(shop);
    const app = await openStore(shop);
    const initialRecords = describeRecords(app.store.getState());
    await queueOffline(app, { type, payload });
    const pendingRecords = describeRecords(app.store.getState());

    await reconnectAndSync(app);

    expect(pendingRecords).not.toEqual(initialRecords);
    expect(listEntryStates(app.store)).toEqual([]);
    expect(describeRecords(app.store.getState())).toEqual(pendingRecords);
  },
);

test('the Sync screen has a title for every operation', () => {
  expect(Object.keys(ENTRY_TYPES).sort()).toEqual(Object.keys(OPERATIONS).sort());
});

test('the Sync screen has a label for every editable field', () => {
  const recordTypes = Object.values(OPERATIONS)
    .filter(({ kind }) => kind === 'update')
    .map(({ recordType }) => recordType);

  const unlabeledNames = recordTypes.flatMap(listEditableFieldNames).filter((name) => !(name in ENTRY_FIELDS));

  expect(unlabeledNames).toEqual([]);
});
