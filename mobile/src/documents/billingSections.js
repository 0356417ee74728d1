// The sections that quotes, receipts and credit notes share.

import { calculateDiscountTotal, compareAmounts, negateAmount, sumAmounts } from '@hoistbook/domain';

import { APPROVAL_METHOD_LABELS } from '../constants/labels';
import { joinDetails } from '../utils/textFormat';
import { html, renderText } from './html';
import { renderDetails } from './sections';

const MAX_SHORT_TERMS_LENGTH = 400;
const MAX_SHORT_TERMS_LINE_COUNT = 6;

function listDiscountRows(lines, subtotal) {
  const discountTotal = calculateDiscountTotal(lines);
  if (compareAmounts(discountTotal, 0) <= 0) {
    return [];
  }
  return [
    { label: 'At list prices', amount: sumAmounts([subtotal, discountTotal]) },
    { label: 'Discount', amount: negateAmount(discountTotal) },
  ];
}

/** Returns the `amountRows` of a summary, from the list prices to the tax. */
export function listSubtotalRows({ record: { lines = [] }, snapshot: { totals, taxLabel }, format }) {
  const { formatAmount, formatPercent } = format;
  return [
    ...listDiscountRows(lines, totals.subtotal),
    {
      label: `Parts ${formatAmount(totals.partsSubtotal)}, labor ${formatAmount(totals.laborSubtotal)}`,
      amount: totals.subtotal,
    },
    ...totals.taxes.map(({ taxRate, taxableAmount, taxAmount }) => ({
      label: html`${renderText(taxLabel)} ${formatPercent(taxRate)} on ${formatAmount(taxableAmount)}`,
      amount: taxAmount,
    })),
  ];
}

export function buildBalanceRow(balanceDue) {
  return compareAmounts(balanceDue, 0) < 0
    ? { label: 'Overpaid', amount: negateAmount(balanceDue), className: 'total' }
    : { label: 'Balance due', amount: balanceDue, className: 'total' };
}

/** "By phone · 555-0188 · Jan 8, 2027, 9:41 AM" */
export function formatApprovalDetails({ approvalMethod, approvalContact, approvedAt }, format) {
  return joinDetails(APPROVAL_METHOD_LABELS[approvalMethod], approvalContact, format.formatDateTime(approvedAt));
}

/** Returns `shortTerms`, which fit beside the totals, or `longTerms`, which follow them and can span pages. */
export function renderTerms({ terms }) {
  if (!terms) {
    return {};
  }
  const section = renderDetails({ heading: 'Terms', details: [terms] });
  return terms.length <= MAX_SHORT_TERMS_LENGTH && terms.split('\n').length <= MAX_SHORT_TERMS_LINE_COUNT
    ? { shortTerms: section }
    : {
        shortTerms: html`<p>The terms that follow apply.</p>`,
        longTerms: html`<div class="unbroken">${section}</div>`,
      };
}
