import { getLocalDate } from './dates.js';
import { getActivePayments } from './payments.js';
import { calculateApprovedTotal, findApprovedQuote, findLatestQuote } from './quotes.js';
import { pickFields } from './records.js';
import { calculateTotalsBreakdown, subtractAmounts } from './totals.js';

/** Formats counter value 123 with prefix "Q" as "Q-000123". */
export function formatDocumentNumber(prefix, counterValue) {
  return `${prefix}-${String(counterValue).padStart(6, '0')}`;
}

function buildSnapshot({ company, customer, vehicle, order, issuedAt }) {
  return {
    ...pickFields(company, ['currency', 'taxLabel', 'distanceUnit', 'paperSize', 'timeZone']),
    shop: pickFields(company, ['name', 'address', 'phone', 'email', 'taxId', 'registrationNumber', 'logoStorageKey']),
    customer: pickFields(customer, ['name', 'phone', 'email', 'address', 'taxId']),
    vehicle: pickFields(vehicle, ['plate', 'vin', 'make', 'model', 'year', 'color']),
    order: pickFields(order, ['number', 'complaint', 'intakeMileage', 'promisedAt']),
    totals: calculateTotalsBreakdown(order.lines),
    issuedOn: getLocalDate(issuedAt, company.timeZone),
  };
}

/** Freezes what a quote prints besides its lines. `sources` is `{ company, customer, vehicle, order, issuedAt }`. */
export function buildQuoteSnapshot(sources) {
  const replacedNumber = findLatestQuote(sources.order)?.number ?? null;
  return { ...buildSnapshot(sources), terms: sources.company.quoteTerms, replacedNumber };
}

function buildApprovalSummary(quote) {
  return {
    ...pickFields(quote, ['approvedByName', 'approvalMethod', 'approvedAt']),
    quoteNumber: quote.number,
    approvedTotal: calculateApprovedTotal(quote),
  };
}

/** Freezes what a receipt prints besides its lines. `sources.order` does not contain the `amountPaid` payment yet. */
export function buildReceiptSnapshot(sources, amountPaid) {
  const { company, order } = sources;
  const approvedQuote = findApprovedQuote(order);
  return {
    ...buildSnapshot(sources),
    terms: company.receiptTerms,
    approval: approvedQuote ? buildApprovalSummary(approvedQuote) : null,
    earlierPayments: getActivePayments(order).map((payment) =>
      pickFields(payment, ['amount', 'paymentMethod', 'paidAt']),
    ),
    balanceDue: subtractAmounts(order.balanceDue, amountPaid),
  };
}
