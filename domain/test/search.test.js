import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  buildSearchText,
  buildVehicleSearchText,
  listDocumentNames,
  matchesName,
  matchesSearchTerms,
  parseRecordNumber,
  parseSearchTerms,
  redactSearchText,
} from '../src/index.js';

const matchesQuery = (values, query) => matchesSearchTerms(buildSearchText(values), parseSearchTerms(query));

for (const [query, value] of [
  ['jose', 'José'],
  ['JOSÉ', 'Jose'],
  ['lukasz', 'Łukasz'],
  ['obrien', 'O’Brien'],
  ['webb marcus', 'Marcus Webb'],
  ['bno1234', 'B-NO-1234'],
  ['2175550188', '(217) 555-0188'],
  ['217 555 0188', '2175550188'],
  ['+1 (217) 555-0188', '217-555-0188'],
  ['+44 20 7946 0958', '020 7946 0958'],
  ['\u202a217-555-0188\u202c', '217-555-0188'],
  ['07700 900', '+44 7700 900123'],
  ['07700900123', '+44 (0)7700 900123'],
  ['+44 7700 900', '07700 900123'],
  ['+44 (0)7700 900', '+447700900123'],
  ['00447700900', '07700 900123'],
  ['44 7700 900', '07700 900123'],
  ['1-217-555', '(217) 555-0188'],
  ['12175550188', '(217) 555-0188'],
  ['06 12 34', '+33 6 12 34 56 78'],
  ['8 (912) 345', '+7 912 345-67-89'],
  ['+7 912 345', '8 912 345-67-89'],
  ['06 30 123', '+36 30 123 4567'],
  ['861234567', '+370 612 34567'],
  ['+354 555 1234', '555 1234'],
  ['4520123456', '20 12 34 56'],
  ['+39 06 6982 1234', '06 6982 1234'],
  ['011 15 2345-6789', '+54 9 11 2345-6789'],
  ['٠١٠٠ ١٢٣', '+20 100 123 4567'],
  ['0100 123', '٠١٠٠١٢٣٤٥٦٧'],
  ['007', 'JB-007'],
  ['王', '王伟'],
  ['100%', '100% Towing'],
]) {
  test(`the search "${query}" finds "${value}"`, () => {
    assert.equal(matchesQuery([value], query), true);
  });
}

test('a percent sign matches only itself', () => {
  assert.equal(matchesQuery(['1000 Tires'], '100%'), false);
});

test('a term does not match across two fields', () => {
  assert.equal(matchesQuery(['Webb', '555'], 'bb55'), false);
});

test('a name and a phone with a country code find their customer together', () => {
  assert.equal(matchesQuery(['Marcus Webb', '07700 900123'], 'webb +44 7700 900'), true);
});

test('a phone does not match the same local number in another area', () => {
  assert.equal(matchesQuery(['(217) 555-0188'], '(312) 555-0188'), false);
});

test('an order number does not match a phone', () => {
  assert.equal(matchesQuery(['(217) 555-0188'], '#5'), false);
});

for (const [queries, expectedNumber] of [
  [['#5', ' # 5 ', 'order 5', 'Order #005', '#٥'], { number: 5 }],
  [['q-507', 'Q507', 'q 507', 'Q–000507', 'quote #507'], { listName: 'quotes', number: 'Q-000507' }],
  [['R-0008', 'r-8', 'receipt 8', 'Invoice R-000008'], { listName: 'receipts', number: 'R-000008' }],
  [['C-12', 'credit note 12'], { listName: 'credits', number: 'C-000012' }],
  [['5', 'Q5', 'c 3', 'AB-123', '#5 brakes', '#99999999999'], null],
]) {
  for (const query of queries) {
    test(`"${query}" is ${expectedNumber ? `the number ${expectedNumber.number}` : 'not a record number'}`, () => {
      assert.deepEqual(parseRecordNumber(query, 'manager'), expectedNumber);
    });
  }
}

test('a document number is not a record number for staff', () => {
  assert.equal(parseRecordNumber('R-0008', 'staff'), null);
});

const CIVIC = { plate: 'AB-123', hasPlate: true, year: 2018, make: 'Honda', model: 'Civic', vin: null };

test('a generated plate is not in the search text', () => {
  assert.equal(buildVehicleSearchText({ ...CIVIC, hasPlate: false }), '2018 honda civic\n');
});

test('an edited vehicle keeps each document name once', () => {
  const searchText = buildVehicleSearchText(CIVIC, ['Marcus Webb']);

  const editedText = buildVehicleSearchText({ ...CIVIC, plate: 'XY-7', searchText }, ['Priya Nair', 'MARCUS WEBB']);

  assert.equal(editedText, 'xy7 2018 honda civic\nmarcuswebb priyanair');
});

test('staff get no document names', () => {
  assert.equal(redactSearchText(buildVehicleSearchText(CIVIC, ['Marcus Webb']), 'staff'), 'ab123 2018 honda civic\n');
});

test('a draft quote has no document name', () => {
  const order = { customer: { name: 'Marcus Webb' }, quotes: [{ status: 'draft' }], receipts: [] };

  assert.deepEqual(listDocumentNames(order), []);
});

for (const [typedName, isMatch] of [
  ['joanna obrien', true],
  ['Jo', true],
  ['O’Brien', true],
  ['Ann', false],
]) {
  test(`matchesName returns ${isMatch} for "${typedName}" and Joanna O’Brien`, () => {
    assert.equal(matchesName('Joanna O’Brien', typedName), isMatch);
  });
}
