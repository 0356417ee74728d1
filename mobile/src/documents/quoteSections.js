import { calculateApprovedTotal, subtractAmounts } from '@hoistbook/domain';

import { renderApproval, renderBanner } from './billingSections';
import { formatLocalDate } from './documentFormat';
import { html } from './html';

const SIGNATURE_LINES = html`<div class="signature secondary">
  <div>Customer approval</div>
  <div>Date</div>
</div>`;

// A quote in one of these statuses can no longer be signed.
const BANNERS_BY_STATUS = {
  rejected: renderBanner('DECLINED', 'The customer declined this quote.'),
  replaced: renderBanner('REPLACED', 'A newer quote replaces this one.'),
};

function listApprovedRows(quote) {
  const approvedTotal = calculateApprovedTotal(quote);
  return [
    { label: 'Declined work', amount: subtractAmounts(approvedTotal, quote.snapshot.totals.total) },
    { label: 'Approved total', amount: approvedTotal, className: 'total' },
  ];
}

export function buildQuoteSections(quote) {
  const { replacedNumber, timeZone } = quote.snapshot;
  const banner = BANNERS_BY_STATUS[quote.status];
  return {
    validity: `valid until ${formatLocalDate(quote.validUntil)}`,
    banner,
    remarks: [
      replacedNumber && html`<p>Replaces quote ${replacedNumber}.</p>`,
      quote.status === 'accepted' && renderApproval(quote, { timeZone }),
    ],
    amountRows: quote.declinedLineIds?.length > 0 ? listApprovedRows(quote) : [],
    signature: !banner && SIGNATURE_LINES,
  };
}
