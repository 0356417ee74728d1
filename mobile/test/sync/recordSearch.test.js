import { removePluralEnding } from '@hoistbook/domain';
import * as fc from 'fast-check';

import { createCustomer, createShop, createVehicle } from '../../../dev/testing/factories';
import { createIncrementalSort } from '../../src/store/createIncrementalSort';
import { createNarrowingSearch } from '../../src/store/createNarrowingSearch';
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

test('every result of a narrowing search equals a search of all records', () => {
  const words = ['bat', 'battery', 'batteries', 'brake', 'brakes'];
  const prefixes = words.flatMap((word) => Array.from(word, (_, index) => word.slice(0, index + 1)));
  const createMatcher = (terms) => (word) => word.includes(removePluralEnding(terms[0]));

  for (const previousTerm of prefixes) {
    for (const term of prefixes) {
      const findMatches = createNarrowingSearch(words, createMatcher);
      findMatches([previousTerm]);

      expect(findMatches([term])).toEqual(words.filter(createMatcher([term])));
    }
  }
});

test('a longer term is checked only against the matches of the previous one', () => {
  const checkedWords = [];
  const findMatches = createNarrowingSearch(['brake', 'belt', 'oil'], ([term]) => (word) => {
    checkedWords.push(word);
    return word.includes(term);
  });

  findMatches(['b']);
  findMatches(['br']);

  expect(checkedWords).toEqual(['brake', 'belt', 'oil', 'brake', 'belt']);
});
