import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  findAnswerBlocker,
  findApprovedQuote,
  findDraftQuote,
  getQuoteState,
  getQuoteStatus,
  hasSentQuote,
} from '../src/index.js';
import { buildLine, buildOrder } from './support/records.js';

const LINES = [buildLine({ id: 'pads', taxRate: '0.1' }), buildLine({ id: 'wipers', unitPrice: '30.00' })];

function buildQuote(fields) {
  return { status: 'sent', validUntil: '2027-03-01', lines: LINES, declinedLineIds: [], ...fields };
}

test('a sent quote is valid through its last day', () => {
  assert.equal(getQuoteStatus(buildQuote(), '2027-03-01'), 'sent');
  assert.equal(getQuoteStatus(buildQuote(), '2027-03-02'), 'expired');
});

for (const status of ['draft', 'accepted', 'rejected', 'replaced']) {
  test(`a quote with status ${status} does not expire`, () => {
    assert.equal(getQuoteStatus(buildQuote({ status }), '2027-03-02'), status);
  });
}

test('a replaced quote does not count as sent after its revision is rejected', () => {
  const order = buildOrder({ quotes: [buildQuote({ status: 'replaced' }), buildQuote({ status: 'rejected' })] });

  assert.equal(hasSentQuote(order, '2027-02-01'), false);
});

test('a draft that is older than a sent quote is not the current draft', () => {
  const order = buildOrder({ quotes: [buildQuote({ status: 'draft' }), buildQuote()] });

  assert.equal(findDraftQuote(order), undefined);
});

test('the approval is the newest accepted quote, whatever was rejected after it', () => {
  const quotes = [
    buildQuote({ number: 'Q-000001', status: 'accepted' }),
    buildQuote({ number: 'Q-000002', status: 'accepted' }),
    buildQuote({ number: 'Q-000003', status: 'rejected' }),
  ];

  assert.equal(findApprovedQuote(buildOrder({ quotes })).number, 'Q-000002');
});

test('an accepted quote is replaced once a revision is accepted', () => {
  const quotes = [buildQuote({ id: 'first', status: 'accepted' }), buildQuote({ id: 'revision', status: 'accepted' })];

  const states = quotes.map((quote) => getQuoteState({ quotes }, quote, '2027-02-01'));

  assert.deepEqual(states, ['replaced', 'accepted']);
});

test('an accepted quote stands when its revision expires', () => {
  const quotes = [buildQuote({ id: 'first', status: 'accepted' }), buildQuote({ id: 'revision' })];

  const states = quotes.map((quote) => getQuoteState({ quotes }, quote, '2027-03-02'));

  assert.deepEqual(states, ['accepted', 'expired']);
});

test('an expired quote can be rejected but not accepted', () => {
  const expiry = { quote: buildQuote(), today: '2027-03-02' };

  assert.equal(findAnswerBlocker({ ...expiry, status: 'rejected' }), null);
  assert.equal(findAnswerBlocker({ ...expiry, status: 'accepted' }), 'quote_expired');
});
