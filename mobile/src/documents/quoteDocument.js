import { compareAmounts, getQuoteState, listApprovals, SIGNATURE_FORMAT, subtractAmounts } from '@hoistbook/domain';

import { joinDetails } from '../utils/textFormat';
import { formatApprovalDetails, listSubtotalRows, renderTerms } from './billingSections';
import { renderFindings } from './findings';
import { html } from './html';
import { renderLineTable } from './lineTable';
import { renderParties } from './parties';
import { listRevisionSections } from './revisionSections';
import { renderBanner, renderDetails, renderReference, renderStamp, renderSummary } from './sections';

const SIGNATURE_VIEW_BOX = `0 0 ${SIGNATURE_FORMAT.width} ${SIGNATURE_FORMAT.height}`;

// Only a quote in a state with `isOpen` asks for approval. One with a `warning` has no lines for a signature.
const STATES = {
  draft: { label: 'Not sent', isOpen: true },
  sent: { label: 'Awaiting approval', isOpen: true },
  accepted: { label: 'Approved' },
  rejected: { label: 'Declined', warning: 'The customer declined this quote.' },
  replaced: { label: 'Replaced', warning: 'A newer quote replaces this one.' },
  expired: { label: 'Expired', warning: 'This quote is no longer valid. Ask us for a new one.' },
};

function listTotalRows({ currency, totals: { total }, earlierApproval }, { isOpen }) {
  const totalRow = { label: `Total (${currency})`, amount: total, className: 'total' };
  if (!earlierApproval || compareAmounts(earlierApproval.total, total) === 0) {
    return [totalRow];
  }
  const earlierRow = { label: 'Approved before', amount: earlierApproval.total };
  const amount = subtractAmounts(total, earlierApproval.total);
  return isOpen
    ? [{ ...totalRow, className: 'strong' }, earlierRow, { label: 'To approve now', amount, className: 'total' }]
    : [totalRow, earlierRow, { label: 'Added in this quote', amount }];
}

/** Without a `signaturePath`, the lines are empty, for signing on paper. */
function renderSignature({ record: { signaturePath, approvedAt }, format }) {
  return html`<div class="signature">
    <div>${signaturePath && html`<svg viewBox="${SIGNATURE_VIEW_BOX}"><path d="${signaturePath}" /></svg>`}</div>
    <div>${signaturePath && format.formatDateTime(approvedAt)}</div>
    <div class="secondary">Customer approval</div>
    <div class="secondary">Date</div>
  </div>`;
}

function renderApproval({ order, record: quote, snapshot, format }, signature) {
  const { approvedTotal } = listApprovals(order).find(({ id }) => id === quote.id);
  const declinedAmount = subtractAmounts(approvedTotal, snapshot.totals.total);
  const remarks = renderDetails({
    heading: quote.approvedByName ? 'Approved by' : 'Approved',
    name: quote.approvedByName,
    details: [formatApprovalDetails(quote, format)],
  });
  const amountRows = [
    compareAmounts(declinedAmount, 0) !== 0 && { label: 'Declined work', amount: declinedAmount },
    { label: 'Approved total', amount: approvedTotal, className: 'total' },
  ].filter(Boolean);
  return html`<div class="answer">${renderSummary({ remarks, amountRows }, format)} ${signature}</div>`;
}

export function buildQuoteDocument(content) {
  const { order, record: quote, snapshot, today, format } = content;
  const state = STATES[getQuoteState(order, quote, today)];
  const title = quote.number ?? 'Draft';
  const { shortTerms, longTerms } = renderTerms(snapshot);
  const remarks = [
    renderReference(snapshot, `Quote ${title}`, !state.warning && state.label),
    state.warning && renderStamp(state.label, { isWarning: true }),
    snapshot.replacedNumber && html`<p>Replaces quote ${snapshot.replacedNumber}.</p>`,
    shortTerms,
  ];
  const signature = (quote.signaturePath || !state.warning) && renderSignature(content);
  const closing = [
    renderSummary({ remarks, amountRows: [...listSubtotalRows(content), ...listTotalRows(snapshot, state)] }, format),
    quote.status === 'accepted' ? renderApproval(content, signature) : signature,
  ];
  const lines = quote.lines.map((line) => ({ ...line, isDeclined: quote.declinedLineIds?.includes(line.id) }));
  const sections = snapshot.earlierApproval
    ? listRevisionSections(content, {
        lines,
        askedDetail: state.isOpen ? 'needs your approval' : 'added in this quote',
      })
    : [{ lines }];

  return {
    label: snapshot.replacedNumber ? 'Revised quote' : 'Quote',
    title,
    subtitle: joinDetails(
      format.formatDateTime(snapshot.issuedAt ?? quote.sentAt),
      `valid until ${format.formatLocalDate(quote.validUntil)}`,
    ),
    body: [
      state.warning && renderBanner(state.label, state.warning),
      renderParties(
        content,
        snapshot.order.promisedAt && `Promised ${format.formatDateTime(snapshot.order.promisedAt)}`,
      ),
      renderFindings(content),
      renderLineTable(content, { sections, closing }),
      longTerms,
    ],
  };
}
