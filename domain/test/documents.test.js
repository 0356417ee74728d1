import assert from 'node:assert/strict';
import { test } from 'node:test';

import { buildQuoteSnapshot, buildReceiptSnapshot, COMPANY_DEFAULTS, formatDocumentNumber } from '../src/index.js';
import { buildLine, buildOrder } from './support/records.js';

const ISSUED_AT = '2027-03-02T07:30:00.000Z';

function buildSources({ company, customer, order } = {}) {
  return {
    company: { ...COMPANY_DEFAULTS, name: 'Test Motors', ...company },
    customer: { name: 'Marcus Webb', ...customer },
    vehicle: { plate: 'AB-123', make: 'Toyota', model: 'RAV4' },
    order: buildOrder({ lines: [buildLine()], balanceDue: '100.00', ...order }),
    issuedAt: ISSUED_AT,
  };
}

test('a document number is padded to six digits and never cut', () => {
  assert.equal(formatDocumentNumber('R', 123), 'R-000123');
  assert.equal(formatDocumentNumber('Q', 1234567), 'Q-1234567');
});

test('a document is dated in the company’s time zone', () => {
  const snapshot = buildQuoteSnapshot(buildSources({ company: { timeZone: 'America/Los_Angeles' } }));

  assert.equal(snapshot.issuedOn, '2027-03-01');
});

test('a snapshot leaves out the shop’s notes on the customer', () => {
  const { customer } = buildQuoteSnapshot(buildSources({ customer: { notes: 'Pays late' } }));

  assert.deepEqual(customer, { name: 'Marcus Webb', phone: null, email: null, address: null, taxId: null });
});

test('a quote and a receipt each take their own terms', () => {
  const sources = buildSources({ company: { quoteTerms: 'We call first', receiptTerms: 'One year warranty' } });

  assert.equal(buildQuoteSnapshot(sources).terms, 'We call first');
  assert.equal(buildReceiptSnapshot(sources, '0.00').terms, 'One year warranty');
});

test('a receipt lists the earlier payments that are not void', () => {
  const payment = { amount: '30.00', paymentMethod: 'cash', paidAt: ISSUED_AT };
  const payments = [payment, { ...payment, amount: '300.00', voidedAt: ISSUED_AT }];

  assert.deepEqual(buildReceiptSnapshot(buildSources({ order: { payments } }), '0.00').earlierPayments, [payment]);
});

test('a receipt’s balance is what remains after its own payment', () => {
  assert.equal(buildReceiptSnapshot(buildSources(), '60.00').balanceDue, '40.00');
});

test('a receipt’s approval is that of the newest accepted quote, without its declined lines', () => {
  const approval = { approvedByName: 'Ana Webb', approvalMethod: 'phone', approvedAt: ISSUED_AT };
  const lines = [buildLine(), buildLine({ id: 'line-2' })];
  const quotes = [
    { ...approval, number: 'Q-000001', status: 'accepted', lines, declinedLineIds: ['line-2'] },
    { number: 'Q-000002', status: 'rejected', lines, declinedLineIds: [] },
  ];

  const snapshot = buildReceiptSnapshot(buildSources({ order: { quotes } }), '0.00');

  assert.deepEqual(snapshot.approval, { ...approval, quoteNumber: 'Q-000001', approvedTotal: '100.00' });
});
