import { compareAmounts, isRefund, negateAmount } from '@hoistbook/domain';

import { PAYMENT_METHOD_LABELS } from '../constants/labels';
import { formatMoney } from '../utils/numberFormat';
import { joinDetails } from '../utils/textFormat';
import { renderApproval, renderBanner } from './billingSections';
import { formatZonedDate } from './documentFormat';
import { html } from './html';

function renderVoidMarks({ voidedAt, voidReason, snapshot }) {
  return [
    renderBanner('VOID', `Voided on ${formatZonedDate(voidedAt, snapshot.timeZone)}: ${voidReason}`),
    html`<div class="watermark">VOID</div>`,
  ];
}

function renderQuoteApproval({ approval, currency, timeZone }) {
  const subject = `Quote ${approval.quoteNumber} for ${formatMoney(approval.approvedTotal, currency)}`;
  return renderApproval(approval, { timeZone, subject });
}

/** Returns the `{ label, amount, className? }` rows below the receipt's total. The last one is the balance. */
export function listPaymentRows({ amountPaid, paymentMethod, snapshot: { earlierPayments, balanceDue, timeZone } }) {
  const earlierRows = earlierPayments.map((payment) => ({
    label: joinDetails(
      `${isRefund(payment) ? 'Refunded' : 'Paid'} ${formatZonedDate(payment.paidAt, timeZone)}`,
      PAYMENT_METHOD_LABELS[payment.paymentMethod],
    ),
    amount: payment.amount,
  }));
  const methodLabel = compareAmounts(amountPaid, 0) > 0 && PAYMENT_METHOD_LABELS[paymentMethod];
  const paidRow = {
    label: joinDetails(earlierRows.length > 0 ? 'Amount paid now' : 'Amount paid', methodLabel),
    amount: amountPaid,
  };
  const balanceRow =
    compareAmounts(balanceDue, 0) < 0
      ? { label: 'Overpaid', amount: negateAmount(balanceDue) }
      : { label: 'Balance due', amount: balanceDue };
  return [
    ...earlierRows,
    ...(methodLabel || earlierRows.length === 0 ? [paidRow] : []),
    { ...balanceRow, className: 'total' },
  ];
}

export function buildReceiptSections(receipt) {
  const { snapshot, voidedAt } = receipt;
  const isPaid = !voidedAt && compareAmounts(snapshot.balanceDue, 0) <= 0;
  return {
    banner: voidedAt && renderVoidMarks(receipt),
    remarks: [
      snapshot.approval && renderQuoteApproval(snapshot),
      isPaid && html`<strong class="stamp">PAID IN FULL</strong>`,
    ],
    amountRows: listPaymentRows(receipt),
  };
}
