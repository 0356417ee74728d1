import assert from 'node:assert/strict';
import { test } from 'node:test';

import { addDaysToLocalDate, getLocalDate, isValidTimeZone } from '../src/index.js';

test('23:30 in Los Angeles is still the same local date', () => {
  assert.equal(getLocalDate('2027-03-02T07:30:00Z', 'America/Los_Angeles'), '2027-03-01');
});

test('adding days crosses a leap day', () => {
  assert.equal(addDaysToLocalDate('2028-02-20', 14), '2028-03-05');
});

test('only a known time zone is valid', () => {
  assert.equal(isValidTimeZone('Europe/Berlin'), true);
  assert.equal(isValidTimeZone('Europe/Springfield'), false);
});
