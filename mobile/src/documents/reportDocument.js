import { sumAmounts } from '@hoistbook/domain';

import { BALANCE_AGE_LABELS, PAYMENT_METHOD_LABELS } from '../constants/labels';
import { html } from './html';
import { renderReference, renderSummary, renderTile } from './sections';
import { renderTable } from './table';

/** Renders a table that no page break splits. `labels`, each of `rows` and `totals` are arrays of strings. */
function renderFigures({ labels, rows, totals, closing }) {
  const columns = labels.map((label, index) => ({ label, isFlexible: index === 0, isNumeric: index > 0 }));
  const tableRows = [...rows.map((cells) => cells && { cells }), totals && { cells: totals, className: 'strong' }];
  return html`<div class="unbroken full-width">
    ${renderTable({ columns, groups: [{ rows: tableRows.filter(Boolean) }], closing })}
  </div>`;
}

function renderSales({ salesByRate }, { formatAmount, formatPercent }) {
  const fieldNames = ['salesAmount', 'reversedAmount', 'netAmount', 'taxAmount'];
  return renderFigures({
    labels: ['Sales and tax', 'Sales', 'Credits and voids', 'Net sales', 'Tax to report'],
    rows: salesByRate.map((sales) => [
      Number(sales.taxRate) === 0 ? 'Not taxed' : `Taxed at ${formatPercent(sales.taxRate)}`,
      ...fieldNames.map((fieldName) => formatAmount(sales[fieldName])),
    ]),
    totals: [
      'Total',
      ...fieldNames.map((fieldName) => formatAmount(sumAmounts(salesByRate.map((sales) => sales[fieldName])))),
    ],
  });
}

function renderCollected(
  { receivedByMethod, refundCount, refundTotal, collectedTotal },
  { formatAmount, formatNumber },
) {
  return renderFigures({
    labels: ['Collected', 'Count', 'Amount'],
    rows: [
      ...receivedByMethod.map(({ paymentMethod, paymentCount, amount }) => [
        PAYMENT_METHOD_LABELS[paymentMethod],
        formatNumber(paymentCount),
        formatAmount(amount),
      ]),
      refundCount > 0 && ['Refunds', formatNumber(refundCount), formatAmount(refundTotal)],
    ],
    totals: ['Total', '', formatAmount(collectedTotal)],
  });
}

function renderPartsAndLabor({ partsTotal, laborTotal, partsProfit }, { formatAmount }) {
  return renderFigures({
    labels: ['Parts and labor', 'Before tax'],
    rows: [
      ['Parts', formatAmount(partsTotal)],
      ['Labor', formatAmount(laborTotal)],
      partsProfit && ['Profit on parts that have a cost', formatAmount(partsProfit.profit)],
    ],
  });
}

function renderBalances({ summary: { balances }, snapshot, format }, closing) {
  const { formatAmount, formatLocalDate, formatNumber } = format;
  return renderFigures({
    labels: [`Balances by age on ${formatLocalDate(snapshot.issuedOn)}`, 'Orders', 'Amount'],
    rows: balances
      .filter(({ orders }) => orders.length > 0)
      .map(({ key, orders, balanceDue }) => [
        BALANCE_AGE_LABELS[key],
        formatNumber(orders.length),
        formatAmount(balanceDue),
      ]),
    totals: ['Total', '', formatAmount(sumAmounts(balances.map(({ balanceDue }) => balanceDue)))],
    closing,
  });
}

function renderUnreceipted(summary, { formatAmount, formatNumber }) {
  const rows = [
    { label: 'Need a receipt', count: summary.missingReceiptCount, amount: summary.missingReceiptTotal },
    { label: 'Cancellation fees', count: summary.cancellationFeeCount, amount: summary.cancellationFeeTotal },
    { label: 'Written off', count: summary.writeOffCount, amount: summary.writeOffTotal },
  ]
    .filter(({ count }) => count > 0)
    .map(({ label, count, amount }) => [label, formatNumber(count), formatAmount(amount)]);
  return rows.length > 0 && renderFigures({ labels: ['Not on a receipt', 'Count', 'Amount'], rows });
}

/** `summary` is the response of `GET /reports/summary`, with today's `balances`. */
export function buildReportDocument(content) {
  const { title, summary, snapshot, format } = content;
  const dates = [...new Set([summary.startDate, summary.endDate])];
  const periodText = dates.map(format.formatLocalDate).join(' – ');
  const reference = renderReference(
    snapshot,
    `Report for ${periodText}`,
    `as of ${format.formatDateTime(summary.generatedAt)}`,
  );
  return {
    name: `Report ${dates.join(' to ')}`,
    label: 'Report',
    title,
    subtitle: periodText,
    body: [
      html`<div class="thirds">
        ${renderTile(`Billed (${snapshot.currency})`, format.formatAmount(summary.billedTotal))}
        ${renderTile('Collected', format.formatAmount(summary.collectedTotal))}
        ${renderTile('Vehicles delivered', format.formatNumber(summary.deliveredCount))}
      </div>`,
      renderSales(summary, format),
      renderCollected(summary, format),
      renderUnreceipted(summary, format),
      renderPartsAndLabor(summary, format),
      renderBalances(content, renderSummary({ remarks: reference }, format)),
    ],
  };
}
