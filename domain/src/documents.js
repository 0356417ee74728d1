import { compareQuoteLines, listApprovals, splitQuoteTotal } from './approvals.js';
import { addDaysToLocalDate, getLocalDate } from './dates.js';
import { isCustomerPhoto, MAX_DOCUMENT_PHOTO_COUNT } from './media.js';
import { calculatePaidTotal, getActivePayments } from './payments.js';
import { isSameWork } from './quotedLines.js';
import { findLatestQuote } from './quotes.js';
import { omitFields, pickFields } from './records.js';
import {
  calculateLineAmount,
  calculateTotalsBreakdown,
  compareAmounts,
  subtractAmounts,
  sumAmounts,
} from './totals.js';

export const DEFAULT_DOCUMENT_LOCALE = 'en-US';

/** Formats counter value 123 with prefix "Q" as "Q-000123". */
export function formatDocumentNumber(prefix, counterValue) {
  return `${prefix}-${String(counterValue).padStart(6, '0')}`;
}

/** Returns `lines` as a receipt stores them. A quote keeps the costs, because its lines can return to an order. */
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

/**
 * Keeps the newest photos, because a revision is about the latest findings. `queuedPhotos` are those that the phone
 * showed on the draft before their upload finished.
 */
function buildFindings({ order: { notes = [], media = [] }, queuedPhotos = [] }) {
  const storedPhotos = media.filter((item) => isCustomerPhoto(item) && item.uploadState === 'done');
  const isStored = (photo) => storedPhotos.some(({ id }) => id === photo.id);
  const photos = [...storedPhotos, ...queuedPhotos.filter((photo) => !isStored(photo))];
  return {
    notes: notes.filter((note) => note.isCustomerVisible).map((note) => note.text),
    photos: photos.slice(-MAX_DOCUMENT_PHOTO_COUNT).map((photo) => pickFields(photo, ['id', 'caption'])),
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
    findings: buildFindings(sources),
    totals: calculateTotalsBreakdown(order.lines),
  };
}

/** Returns the approved version of each line that has one, and their share of the total, or null without any. */
function buildEarlierApproval(order) {
  const draft = { lines: order.lines };
  const lines = compareQuoteLines(order, draft)
    .filter(({ line, approvedLine }) => approvedLine && isSameWork(line, approvedLine))
    .map(({ line, approvedLine, isApproved }) => ({
      ...pickFields(approvedLine, ['qty', 'quoteNumber', 'approvedAt']),
      id: line.id,
      amount: calculateLineAmount(approvedLine),
      isIncreased: !isApproved,
    }));
  return lines.length > 0 ? { lines, total: splitQuoteTotal(order, draft).earlierTotal } : null;
}

/** Freezes what a quote prints besides its lines. `sources` is `{ company, customer, vehicle, order, issuedAt }`. */
export function buildQuoteSnapshot(sources) {
  const { company, order } = sources;
  return {
    ...buildSnapshot(sources),
    terms: company.quoteTerms,
    replacedNumber: findLatestQuote(order)?.number ?? null,
    earlierApproval: buildEarlierApproval(order),
  };
}

function buildApprovalSummary(approval) {
  return {
    ...pickFields(approval, ['approvedByName', 'approvalMethod', 'approvalContact', 'approvedAt', 'approvedTotal']),
    quoteNumber: approval.number,
  };
}

/** Freezes what a receipt prints besides its lines. `sources.order` does not contain the `amountPaid` payment yet. */
export function buildReceiptSnapshot(sources, amountPaid) {
  const { company, customer, order, technicianName = null } = sources;
  const snapshot = buildSnapshot(sources);
  // Credits become credit notes against this receipt, and print among its later changes.
  const balanceDue = subtractAmounts(snapshot.totals.total, sumAmounts([calculatePaidTotal(order), amountPaid]));
  const isInvoice = compareAmounts(order.balanceDue, amountPaid) > 0;
  return {
    ...snapshot,
    terms: company.receiptTerms,
    technicianName,
    approvals: listApprovals(order).map(buildApprovalSummary),
    earlierPayments: getActivePayments(order).map((payment) =>
      pickFields(payment, ['amount', 'paymentMethod', 'paidAt', 'counterpart']),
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
