import * as fc from 'fast-check';

import { createCustomer, createShop, createVehicle } from '../../../dev/testing/factories';
import { createIncrementalSort } from '../../src/store/createIncrementalSort';
import { selectMatchingCustomers, selectMatchingVehicles } from '../../src/store/recordSearch';
import { openStore } from '../support/syncedStore';

const PLATES_BY_NAME = { 'Ana Ruiz': ['X-AB-12', 'AB-123'], 'José Ruiz': ['AB-12'], 'Zoe Park': [] };

async function loadState() {
  const shop = await createShop();
  for (const [name, plates] of Object.entries(PLATES_BY_NAME)) {
    const { id: customerId } = await createCustomer(shop.client, { name });
    await Promise.all(plates.map((plate) => createVehicle(shop.client, { customerId, plate })));
  }
  return (await openStore(shop)).store.getState();
}

test.each([
  ['', ['Ana Ruiz', 'José Ruiz', 'Zoe Park']],
  ['ruiz jose', ['José Ruiz']],
  ['ruiz 123', ['Ana Ruiz']],
  ['ab123 zoe', []],
])('the customer search "%s" finds %j', async (query, expectedNames) => {
  expect(selectMatchingCustomers(await loadState(), query).map(({ name }) => name)).toEqual(expectedNames);
});

test.each([
  ['', []],
  ['ab 12', ['AB-12', 'AB-123', 'X-AB-12']],
  ['ana 123', ['AB-123']],
])('the vehicle search "%s" finds %j, in that order', async (query, expectedPlates) => {
  expect(selectMatchingVehicles(await loadState(), query).map(({ plate }) => plate)).toEqual(expectedPlates);
});

test('every result of an incremental sort equals a full sort, and stays unchanged', () => {
  const compareNumbers = (left, right) => left - right;
  const listsArbitrary = fc.array(fc.uniqueArray(fc.nat(30), { maxLength: 25, size: 'max' }));

  const property = fc.property(listsArbitrary, (lists) => {
    const results = lists.map(createIncrementalSort(compareNumbers));

    expect(results).toEqual(lists.map((list) => [...list].sort(compareNumbers)));
  });

  fc.assert(property, { seed: 1 });
});
