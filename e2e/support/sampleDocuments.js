// Builds documents from the rules in `domain`, without a server.

import { createRequire } from 'node:module';

import { buildNewRecord, buildQuoteSnapshot, buildReceiptSnapshot, calculateTotals } from '@hoistbook/domain';

// The app's package is not an ES module, so Playwright compiles its files only for `require`.
const require = createRequire(import.meta.url);
export const { buildDocument } = require('../../mobile/src/documents/buildDocument.js');
export const { calculatePhotoMaxSide } = require('../../mobile/src/documents/findings.js');

export const ISSUED_AT = '2027-01-08T16:20:00.000Z';
export const TODAY = '2027-01-08';
// Its label is text in the PDF, which shows the page on which the photo starts.
const PHOTO_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="320" height="240">
  <text y="20">Top edge</text>
</svg>`;
const PHOTO_DATA_URL = `data:image/svg+xml,${encodeURIComponent(PHOTO_SVG)}`;

export function buildLines(fieldsList) {
  const defaults = { kind: 'part', description: 'Brake pads', qty: '1', unitPrice: '100.00', taxRate: '0' };
  return fieldsList.map((fields, index) => ({ id: `line-${index}`, ...defaults, ...fields }));
}

export function buildPhotos(photoCount) {
  return Array.from({ length: photoCount }, () => ({ dataUrl: PHOTO_DATA_URL, caption: 'Coolant under the pump' }));
}

/** Returns the sources of a snapshot. Each option has the fields of that record. */
export function buildSources({ company, customer, vehicle, order, lines: lineFields = [{}] } = {}) {
  const buildRecord = (recordType, values) => buildNewRecord(recordType, values, ISSUED_AT);
  const lines = buildLines(lineFields);
  const totals = calculateTotals(lines);
  const vehicleRecord = buildRecord('vehicle', {
    plate: '8XPD917',
    make: 'Toyota',
    model: 'RAV4',
    year: 2019,
    ...vehicle,
  });
  return {
    company: buildRecord('company', { name: 'Test Motors', currency: 'USD', timeZone: 'America/Chicago', ...company }),
    customer: buildRecord('customer', { name: 'Marcus Webb', ...customer }),
    vehicle: vehicleRecord,
    order: {
      ...buildRecord('order', { number: 1, complaint: 'Grinding noise' }),
      ...totals,
      balanceDue: totals.total,
      vehicle: vehicleRecord,
      lines,
      quotes: [],
      receipts: [],
      payments: [],
      credits: [],
      ...order,
    },
    issuedAt: ISSUED_AT,
  };
}

/** Returns the content that `buildDocument` takes. The other options are those of `buildSources`. */
export function buildQuoteContent({ quote, photos, ...options } = {}) {
  const sources = buildSources(options);
  const { lines, quotes } = sources.order;
  const number = `Q-00000${quotes.length + 1}`;
  const snapshot = buildQuoteSnapshot(sources);
  const record = {
    id: number,
    number,
    status: 'sent',
    validUntil: '2027-01-22',
    declinedLineIds: [],
    lines,
    snapshot,
    ...quote,
  };
  return {
    kind: 'quote',
    order: { ...sources.order, quotes: [...quotes, record] },
    record,
    snapshot,
    photos,
    today: TODAY,
  };
}

/** Returns the content of a receipt on which nothing is paid, unless `receipt` has an `amountPaid`. */
export function buildReceiptContent({ receipt, photos, laterPayments = [], credits = [], ...options } = {}) {
  const sources = buildSources(options);
  const { lines, total, payments } = sources.order;
  const fields = {
    number: 'R-000001',
    issuedAt: ISSUED_AT,
    amountPaid: '0.00',
    paymentMethod: 'card',
    lines,
    total,
    ...receipt,
  };
  const snapshot = buildReceiptSnapshot(sources, fields.amountPaid);
  const record = { ...fields, snapshot };
  const order = { ...sources.order, receipts: [record], payments: [...payments, ...laterPayments], credits };
  return { kind: 'receipt', order, record, snapshot, photos };
}
