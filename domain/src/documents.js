import { calculateApprovedTotal } from './approvals.js';
import { addDaysToLocalDate, getLocalDate } from './dates.js';
import { getActivePayments } from './payments.js';
import { findApprovedQuote, findLatestQuote } from './quotes.js';
import { omitFields, pickFields } from './records.js';
import { calculateTotalsBreakdown, compareAmounts, subtractAmounts } from './totals.js';

export const DEFAULT_DOCUMENT_LOCALE = 'en-US';
export const MAX_DOCUMENT_PHOTO_COUNT = 8;

/** Formats counter value 123 with prefix "Q" as "Q-000123". */
export function formatDocumentNumber(prefix, counterValue) {
  return `${prefix}-${String(counterValue).padStart(6, '0')}`;
}

/** Returns `lines` as a document stores them. */
export function freezeLines(lines) {
  return lines.map((line) => omitFields(line, ['unitCost']));
}

/** Returns what every document prints of its issuer. `deviceLocale` applies while the company has no locale. */
export function buildIssuerSnapshot({ company, issuedAt, deviceLocale }) {
  return {
    ...pickFields(company, ['currency', 'taxLabel', 'distanceUnit', 'paperSize', 'timeZone']),
    locale: company.locale ?? deviceLocale ?? DEFAULT_DOCUMENT_LOCALE,
    shop: pickFields(company, ['name', 'address', 'phone', 'email', 'taxId', 'registrationNumber', 'logoStorageKey']),
    ...buildIssueTime(issuedAt, company.timeZone),
  };
}

function buildIssueTime(instant, timeZone) {
  return { issuedAt: new Date(instant).toISOString(), issuedOn: getLocalDate(instant, timeZone) };
}

/** Keeps the newest photos, because a revision is about the latest findings. */
function buildFindings({ notes = [], media = [] }) {
  const photos = media.filter((item) => item.isCustomerVisible && item.kind === 'photo' && item.uploadState === 'done');
  return {
    notes: notes.filter((note) => note.isCustomerVisible).map((note) => note.text),
    photos: photos
      .slice(-MAX_DOCUMENT_PHOTO_COUNT)
      .map((photo) => pickFields(photo, ['id', 'storageKey', 'contentType', 'caption'])),
  };
}

function buildSnapshot(sources) {
  const { customer, vehicle, order } = sources;
  return {
    ...buildIssuerSnapshot(sources),
    customer: pickFields(customer, ['name', 'phone', 'email', 'address', 'taxId']),
    isTaxExempt: Boolean(customer.isTaxExempt),
    vehicle: {
      plate: vehicle.hasPlate === false ? null : vehicle.plate,
      ...pickFields(vehicle, ['vin', 'make', 'model', 'year', 'color']),
    },
    order: pickFields(order, [
      'number',
      'complaint',
      'intakeMileage',
      'exitMileage',
      'promisedAt',
      'purchaseOrderNumber',
    ]),
    findings: buildFindings(order),
    totals: calculateTotalsBreakdown(order.lines),
  };
}

/** Freezes what a quote prints besides its lines. `sources` is `{ company, customer, vehicle, order, issuedAt }`. */
export function buildQuoteSnapshot(sources) {
  const replacedNumber = findLatestQuote(sources.order)?.number ?? null;
  return { ...buildSnapshot(sources), terms: sources.company.quoteTerms, replacedNumber };
}

function buildApprovalSummary(order, quote) {
  return {
    ...pickFields(quote, ['approvedByName', 'approvalMethod', 'approvedAt']),
    quoteNumber: quote.number,
    approvedTotal: calculateApprovedTotal(order, quote),
  };
}

/** Freezes what a receipt prints besides its lines. `sources.order` does not contain the `amountPaid` payment yet. */
export function buildReceiptSnapshot(sources, amountPaid) {
  const { company, customer, order, technicianName = null } = sources;
  const snapshot = buildSnapshot(sources);
  const balanceDue = subtractAmounts(order.balanceDue, amountPaid);
  const isInvoice = compareAmounts(balanceDue, 0) > 0;
  const approvedQuote = findApprovedQuote(order);
  return {
    ...snapshot,
    terms: company.receiptTerms,
    technicianName,
    approval: approvedQuote ? buildApprovalSummary(order, approvedQuote) : null,
    earlierPayments: getActivePayments(order).map((payment) =>
      pickFields(payment, ['amount', 'paymentMethod', 'paidAt']),
    ),
    balanceDue,
    dueDate: isInvoice ? addDaysToLocalDate(snapshot.issuedOn, customer.paymentTermDays ?? 0) : null,
  };
}

/** Freezes a credit note, which has the parties and formats of its `receipt`. `totals` has positive amounts. */
export function buildCreditSnapshot({ receipt, totals, issuedAt }) {
  const { snapshot } = receipt;
  return {
    ...pickFields(snapshot, ['currency', 'taxLabel', 'distanceUnit', 'paperSize', 'timeZone', 'locale']),
    ...pickFields(snapshot, ['shop', 'customer', 'isTaxExempt', 'vehicle', 'order']),
    ...buildIssueTime(issuedAt, snapshot.timeZone),
    receipt: { number: receipt.number, issuedOn: snapshot.issuedOn, total: receipt.total },
    totals,
  };
}
