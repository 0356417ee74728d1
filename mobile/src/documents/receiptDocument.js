import {
  compareAmounts,
  isRefund,
  listReceiptChanges,
  negateAmount,
  subtractAmounts,
  sumAmounts,
} from '@hoistbook/domain';

import { PAYMENT_METHOD_LABELS } from '../constants/labels';
import { formatPaymentMove } from '../utils/paymentFormat';
import { capitalizeText, joinDetails } from '../utils/textFormat';
import { buildBalanceRow, formatApprovalDetails, listSubtotalRows, renderTerms } from './billingSections';
import { renderFindings } from './findings';
import { html, renderText } from './html';
import { renderLineTable } from './lineTable';
import { renderParties } from './parties';
import { renderBanner, renderReference, renderStamp, renderSummary } from './sections';
import { renderTable } from './table';

const CHANGE_COLUMNS = [
  { label: 'Date' },
  { label: 'Since this was issued', isFlexible: true },
  { label: 'Amount', isNumeric: true },
];

function getLabel({ dueDate }) {
  return dueDate ? 'Invoice' : 'Receipt';
}

function formatDueDate({ dueDate, issuedOn }, format) {
  return dueDate && (dueDate === issuedOn ? 'due on receipt' : `due ${format.formatLocalDate(dueDate)}`);
}

/** Names the receipt and its state at `balanceDue`. */
function renderState({ record: receipt, snapshot, format }, balanceDue) {
  const isPaid = compareAmounts(balanceDue, 0) <= 0;
  const dueText = !isPaid && !receipt.voidedAt && (formatDueDate(snapshot, format) ?? 'balance due');
  return [
    renderReference(snapshot, `${getLabel(snapshot)} ${receipt.number}`, dueText),
    receipt.voidedAt ? renderStamp('Void', { isWarning: true }) : isPaid && renderStamp('Paid in full'),
  ];
}

/** A snapshot of release 1.0.0 has only the last `approval`. */
function renderApprovals({ approval, approvals = approval ? [approval] : [] }, format) {
  const renderApproval = (item) =>
    html`<div>
        ${item.quoteNumber} for ${format.formatAmount(item.approvedTotal)}
        ${item.approvedByName && html`by ${renderText(item.approvedByName)}`}
      </div>
      <div class="secondary">${renderText(formatApprovalDetails(item, format))}</div>`;
  return (
    approvals.length > 0 &&
    html`<section>
      <h2>Approved</h2>
      ${approvals.map(renderApproval)}
    </section>`
  );
}

function describeEarlierPayment(payment, dateText) {
  if (payment.counterpart) {
    return joinDetails(capitalizeText(formatPaymentMove(payment)), dateText);
  }
  return joinDetails(
    `${isRefund(payment) ? 'Refunded' : 'Paid'} ${dateText}`,
    PAYMENT_METHOD_LABELS[payment.paymentMethod],
  );
}

function listPaymentRows({ amountPaid, paymentMethod, snapshot }, format) {
  const earlierRows = snapshot.earlierPayments.map((payment) => ({
    label: describeEarlierPayment(payment, format.formatDate(payment.paidAt)),
    amount: payment.amount,
  }));
  const label = joinDetails(
    earlierRows.length > 0 ? 'Amount paid now' : 'Amount paid',
    PAYMENT_METHOD_LABELS[paymentMethod],
  );
  return compareAmounts(amountPaid, 0) > 0 ? [...earlierRows, { label, amount: amountPaid }] : earlierRows;
}

function describeChange(change) {
  if (change.type === 'credit') {
    return joinDetails(change.number ? `Credit note ${change.number}` : 'Credit', change.reason);
  }
  // The amount of a void has the opposite sign of its payment.
  const isVoid = change.type === 'paymentVoid';
  const payment = { ...change, amount: isVoid ? negateAmount(change.amount) : change.amount };
  if (payment.counterpart) {
    return joinDetails(`Overpayment ${formatPaymentMove(payment)}`, isVoid && 'voided');
  }
  const noun = isRefund(payment) ? 'Refund' : 'Payment';
  const label = isVoid ? `${noun} voided` : noun;
  return joinDetails(label, PAYMENT_METHOD_LABELS[change.paymentMethod], change.reference);
}

/** Each amount is the change to the balance. */
function renderChanges(content, changes, balanceDue) {
  const { format } = content;
  const rows = changes.map((change) => ({
    cells: [
      format.formatDate(change.occurredAt),
      renderText(describeChange(change)),
      format.formatAmount(negateAmount(change.amount)),
    ],
  }));
  const closing = renderSummary(
    { remarks: renderState(content, balanceDue), amountRows: [buildBalanceRow(balanceDue)] },
    format,
  );
  return renderTable({ columns: CHANGE_COLUMNS, groups: [{ rows }], closing });
}

/** A receipt that was issued with a balance prints as an invoice. */
export function buildReceiptDocument(content) {
  const { order, record: receipt, snapshot, format } = content;
  const changes = listReceiptChanges(order, receipt);
  const hasChanges = changes.length > 0;
  const currentBalance = subtractAmounts(snapshot.balanceDue, sumAmounts(changes.map(({ amount }) => amount)));
  const { shortTerms, longTerms } = renderTerms(snapshot);
  const remarks = [
    hasChanges
      ? renderReference(snapshot, `${getLabel(snapshot)} ${receipt.number}`, 'later changes follow')
      : renderState(content, currentBalance),
    renderApprovals(snapshot, format),
    shortTerms,
  ];
  const amountRows = [
    ...listSubtotalRows(content),
    { label: `Total (${snapshot.currency})`, amount: snapshot.totals.total, className: 'strong' },
    ...listPaymentRows(receipt, format),
    hasChanges
      ? { label: 'Balance when issued', amount: snapshot.balanceDue, className: 'strong' }
      : buildBalanceRow(currentBalance),
  ];
  const closing = renderSummary({ remarks, amountRows }, format);

  return {
    label: getLabel(snapshot),
    title: receipt.number,
    subtitle: joinDetails(format.formatLocalDate(snapshot.issuedOn), formatDueDate(snapshot, format)),
    body: [
      receipt.voidedAt && [
        renderBanner('Void', `Voided on ${format.formatDate(receipt.voidedAt)}: ${receipt.voidReason}`),
        html`<div class="watermark">VOID</div>`,
      ],
      renderParties(content, snapshot.technicianName && `Technician: ${snapshot.technicianName}`),
      renderFindings(content),
      renderLineTable(content, { sections: [{ lines: receipt.lines }], closing }),
      hasChanges && renderChanges(content, changes, currentBalance),
      longTerms,
    ],
  };
}
