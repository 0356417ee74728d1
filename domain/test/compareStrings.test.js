import assert from 'node:assert/strict';
import { test } from 'node:test';

import { compareStrings } from '../src/compareStrings.js';

test('compareStrings sorts ISO times earliest first', () => {
  const times = ['2027-01-08T09:00:00.000Z', '2026-12-31T23:59:59.999Z', '2027-01-08T10:00:00.000Z'];

  assert.deepEqual([...times].sort(compareStrings), [times[1], times[0], times[2]]);
});

test('compareStrings returns 0 for equal strings', () => {
  assert.equal(compareStrings('elena ruiz', 'elena ruiz'), 0);
});
