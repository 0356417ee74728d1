import assert from 'node:assert/strict';
import { test } from 'node:test';

import { diffLines } from '../src/index.js';
import { buildLine } from './support/records.js';

test('diffLines finds the removed, changed and added lines', () => {
  const lines = [buildLine({ id: 'same' }), buildLine({ id: 'changed', qty: '4' }), buildLine({ id: 'removed' })];
  const targetLines = [buildLine({ id: 'same' }), buildLine({ id: 'changed', qty: '2' }), buildLine({ id: 'added' })];

  assert.deepEqual(diffLines(lines, targetLines), {
    removedLines: [buildLine({ id: 'removed' })],
    changedLines: [buildLine({ id: 'changed', qty: '2' })],
    addedLines: [buildLine({ id: 'added' })],
  });
});

test('lines that differ only in their timestamps are unchanged', () => {
  assert.deepEqual(diffLines([buildLine()], [buildLine({ updatedAt: '2027-03-01T10:00:00.000Z' })]).changedLines, []);
});
