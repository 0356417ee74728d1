import { listSubtotalRows } from './billingSections';
import { html, renderText } from './html';
import { renderParties } from './parties';
import { renderBanner, renderReference, renderStamp, renderSummary } from './sections';
import { renderTable } from './table';

const COLUMNS = [
  { label: 'Description', isFlexible: true },
  { label: 'Amount', isNumeric: true },
];

export function buildCreditDocument(content) {
  const { record: credit, snapshot, format } = content;
  const { receipt, totals, currency } = snapshot;
  const description = html`${renderText(credit.reason)}
    <div class="secondary">
      Credit against ${receipt.number} of ${format.formatLocalDate(receipt.issuedOn)}, for
      ${format.formatAmount(receipt.total)}
    </div>`;
  const rows = [{ cells: [description, format.formatAmount(totals.subtotal)] }];
  const remarks = [
    renderReference(snapshot, `Credit note ${credit.number}`),
    credit.voidedAt && renderStamp('Void', { isWarning: true }),
  ];
  const amountRows = [
    ...listSubtotalRows(content),
    { label: `Total credit (${currency})`, amount: totals.total, className: 'total' },
  ];

  return {
    label: 'Credit note',
    title: credit.number,
    subtitle: format.formatLocalDate(snapshot.issuedOn),
    body: [
      credit.voidedAt && renderBanner('Void', `Voided on ${format.formatDate(credit.voidedAt)}.`),
      renderParties(content),
      renderTable({ columns: COLUMNS, groups: [{ rows }], closing: renderSummary({ remarks, amountRows }, format) }),
    ],
  };
}
