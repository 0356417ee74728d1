import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  buildCreditSnapshot,
  buildQuoteSnapshot,
  buildReceiptSnapshot,
  COMPANY_DEFAULTS,
  formatDocumentNumber,
  freezeLines,
} from '../src/index.js';
import { buildLine, buildOrder } from './support/records.js';

const ISSUED_AT = '2027-03-02T07:30:00.000Z';

function buildSources({ company, customer, vehicle, order } = {}) {
  return {
    company: { ...COMPANY_DEFAULTS, name: 'Test Motors', ...company },
    customer: { name: 'Marcus Webb', ...customer },
    vehicle: { plate: 'AB-123', make: 'Toyota', model: 'RAV4', ...vehicle },
    order: buildOrder({ lines: [buildLine()], balanceDue: '100.00', ...order }),
    issuedAt: ISSUED_AT,
  };
}

function buildAcceptedQuote(number, lines) {
  return { id: number, number, status: 'accepted', approvedAt: ISSUED_AT, lines, declinedLineIds: [] };
}

function buildPhoto(fields) {
  return { id: 'photo-1', kind: 'photo', uploadState: 'done', isCustomerVisible: true, ...fields };
}

function listFrozenPhotoIds(media) {
  return buildQuoteSnapshot(buildSources({ order: { media } })).findings.photos.map(({ id }) => id);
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

  assert.deepEqual(buildReceiptSnapshot(buildSources({ order: { payments } }), '0.00').earlierPayments, [
    { ...payment, counterpart: null },
  ]);
});

test('a receipt’s balance is what remains after its own payment', () => {
  assert.equal(buildReceiptSnapshot(buildSources(), '60.00').balanceDue, '40.00');
});

test('a receipt lists every approval', () => {
  const lines = [buildLine(), buildLine({ id: 'line-2', description: 'Rotors' })];
  const quotes = [buildAcceptedQuote('Q-000001', [lines[0]]), buildAcceptedQuote('Q-000002', lines)];

  const { approvals } = buildReceiptSnapshot(buildSources({ order: { quotes } }), '0.00');

  assert.deepEqual(
    approvals.map(({ quoteNumber, approvedTotal }) => `${quoteNumber} ${approvedTotal}`),
    ['Q-000001 100.00', 'Q-000002 200.00'],
  );
});

for (const [paymentTermDays, amountPaid, expectedDate] of [
  [30, '60.00', '2027-04-01'],
  [null, '60.00', '2027-03-02'],
  [30, '100.00', null],
]) {
  test(`a receipt with paymentTermDays ${paymentTermDays} and ${amountPaid} of 100.00 paid has dueDate ${expectedDate}`, () => {
    const sources = buildSources({ company: { timeZone: 'UTC' }, customer: { paymentTermDays } });

    assert.equal(buildReceiptSnapshot(sources, amountPaid).dueDate, expectedDate);
  });
}

for (const [locale, deviceLocale, expectedLocale] of [
  ['de-DE', 'fr-FR', 'de-DE'],
  [null, 'fr-FR', 'fr-FR'],
  [null, undefined, 'en-US'],
]) {
  test(`company locale ${locale} and deviceLocale ${deviceLocale} freeze as ${expectedLocale}`, () => {
    assert.equal(buildQuoteSnapshot({ ...buildSources({ company: { locale } }), deviceLocale }).locale, expectedLocale);
  });
}

test('frozen lines have no cost', () => {
  assert.deepEqual(freezeLines([{ id: 'line-1', unitCost: '41.37' }]), [{ id: 'line-1' }]);
});

test('a snapshot omits a generated plate', () => {
  assert.equal(buildQuoteSnapshot(buildSources({ vehicle: { hasPlate: false } })).vehicle.plate, null);
});

test('findings omit private notes', () => {
  const notes = [
    { text: 'The pump leaks.', isCustomerVisible: true },
    { text: 'Haggles', isCustomerVisible: false },
  ];

  assert.deepEqual(buildQuoteSnapshot(buildSources({ order: { notes } })).findings.notes, ['The pump leaks.']);
});

test('findings omit private photos, videos and unfinished uploads', () => {
  const media = [{ isCustomerVisible: false }, { kind: 'video' }, { uploadState: 'uploading' }].map(buildPhoto);

  assert.deepEqual(listFrozenPhotoIds(media), []);
});

test('findings have each queued photo once, also one whose upload has finished since', () => {
  const sources = buildSources({ order: { media: [buildPhoto({ id: 'uploaded' })] } });

  const { findings } = buildQuoteSnapshot({ ...sources, queuedPhotos: [{ id: 'uploaded' }, { id: 'queued' }] });

  assert.deepEqual(
    findings.photos.map(({ id }) => id),
    ['uploaded', 'queued'],
  );
});

test('findings have the newest 8 photos', () => {
  const media = Array.from({ length: 10 }, (_, id) => buildPhoto({ id }));

  assert.deepEqual(listFrozenPhotoIds(media), [2, 3, 4, 5, 6, 7, 8, 9]);
});

test('a first quote has no earlier approval', () => {
  assert.equal(buildQuoteSnapshot(buildSources()).earlierApproval, null);
});

for (const [change, changedLines, expectedTotal] of [
  ['raised', [buildLine({ qty: '4' })], '150.00'],
  ['lowered', [buildLine({ unitPrice: '80.00' })], '130.00'],
  ['removed', [], '50.00'],
  ['replaced by other work', [buildLine({ description: 'Rotors' })], '50.00'],
]) {
  test(`after a line of 100.00 is ${change}, ${expectedTotal} of an approval of 150.00 counts in a revision`, () => {
    const wipers = buildLine({ id: 'line-2', description: 'Wipers', unitPrice: '50.00' });
    const order = { quotes: [buildAcceptedQuote('Q-000001', [buildLine(), wipers])], lines: [...changedLines, wipers] };

    assert.equal(buildQuoteSnapshot(buildSources({ order })).earlierApproval.total, expectedTotal);
  });
}

test('a credit note is dated on its own day', () => {
  const receipt = { snapshot: buildReceiptSnapshot(buildSources({ company: { timeZone: 'UTC' } }), '100.00') };

  assert.equal(
    buildCreditSnapshot({ receipt, totals: {}, issuedAt: '2027-04-05T12:00:00.000Z' }).issuedOn,
    '2027-04-05',
  );
});
