import assert from 'node:assert/strict';
import { test } from 'node:test';

import { findSimilarVehicle, isMileageImplausible, isPlatePlaceholder } from '../src/index.js';

const NOW = Date.parse('2026-05-04T09:00:00Z');
const VIN = '2T3W1RFV0KW012345';

const MILEAGE_CASES = [
  { recordedMileage: 84200, mileage: 851206, lastVisitAt: '2026-01-10', expected: true },
  { recordedMileage: 8400, mileage: 85120, lastVisitAt: '2026-01-10', expected: true },
  { recordedMileage: 84200, mileage: 110000, lastVisitAt: '2026-01-10', expected: false },
  { recordedMileage: 84200, mileage: 190000, lastVisitAt: '2021-01-10', expected: false },
  { recordedMileage: null, mileage: 851206, lastVisitAt: '2026-01-10', expected: false },
  { recordedMileage: 84200, mileage: null, lastVisitAt: '2026-01-10', expected: false },
];

for (const { recordedMileage, mileage, lastVisitAt, expected } of MILEAGE_CASES) {
  test(`isMileageImplausible is ${expected} for ${mileage} after ${recordedMileage} on ${lastVisitAt}`, () => {
    assert.equal(isMileageImplausible(mileage, { mileage: recordedMileage, lastVisitAt }, NOW), expected);
  });
}

test('a plate that differs only in dashes is similar', () => {
  assert.equal(findSimilarVehicle([{ plate: 'AB-123', vin: null }], { plate: 'AB123' }).plate, 'AB-123');
});

test('a vehicle with the same VIN is similar', () => {
  assert.equal(findSimilarVehicle([{ plate: 'AB-123', vin: VIN }], { plate: 'NEW-1', vin: VIN }).plate, 'AB-123');
});

test('two vehicles without a VIN are not similar', () => {
  assert.equal(findSimilarVehicle([{ plate: 'AB-123', vin: null }], { vin: null }), undefined);
});

test('the words for a missing plate are placeholders in any spelling', () => {
  assert.deepEqual(['none', ' No plate', 'n/a', 'NONE-1'].map(isPlatePlaceholder), [true, true, true, false]);
});
