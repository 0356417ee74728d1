import { compareAmounts, negateAmount } from '@hoistbook/domain';

import { formatOrderTitle, formatVehicleName, joinDetails } from '../utils/textFormat';
import { buildBalanceRow } from './billingSections';
import { html, renderText } from './html';
import { renderCustomer } from './parties';
import { renderReference, renderSummary, renderTile } from './sections';
import { renderTable } from './table';

const COLUMNS = [
  { label: 'Date' },
  { label: 'Invoice', isFlexible: true },
  { label: 'Charged', isNumeric: true },
  { label: 'Paid', isNumeric: true },
  { label: 'Balance', isNumeric: true },
];

function buildItemRow(item, { formatAmount, formatCount, formatLocalDate }) {
  const { order, receipt, dueDate, overdueDayCount } = item;
  const { vehicle, purchaseOrderNumber } = order;
  const description = html`<b>${receipt?.number ?? formatOrderTitle(order)}</b>
    ${purchaseOrderNumber && html`· PO number: ${renderText(purchaseOrderNumber)}`}
    <div class="secondary">
      ${renderText(joinDetails(vehicle.hasPlate && vehicle.plate, formatVehicleName(vehicle)))}
    </div>
    <div class="secondary">
      ${dueDate && compareAmounts(item.balanceDue, 0) > 0 && `Due ${formatLocalDate(dueDate)}`}
      ${overdueDayCount > 0 && html`· <b class="warning">${formatCount(overdueDayCount, 'day')} overdue</b>`}
    </div>`;
  const amounts = [item.chargedTotal, item.paidTotal, item.balanceDue];
  return { cells: [formatLocalDate(item.billedOn), description, ...amounts.map(formatAmount)] };
}

/** `statement` is the result of `buildStatement`. */
export function buildStatementDocument({ customer, statement, snapshot, format }) {
  const dateText = format.formatLocalDate(statement.date);
  const balanceRow = buildBalanceRow(statement.balanceDue);
  const overpaymentRows = [
    { label: 'Unpaid', amount: statement.unpaidTotal },
    { label: 'Overpayments', amount: negateAmount(statement.overpaidTotal) },
  ];
  const remarks = [
    renderReference(snapshot, `Statement of ${dateText}`),
    html`<p>Amounts are in ${snapshot.currency}. Charges are shown after credits.</p>`,
  ];
  const amountRows = compareAmounts(statement.overpaidTotal, 0) > 0 ? [...overpaymentRows, balanceRow] : [balanceRow];
  const rows = statement.items.map((item) => buildItemRow(item, format));

  return {
    name: `Statement ${statement.date} ${customer.name}`,
    label: 'Customer account',
    title: 'Statement',
    subtitle: dateText,
    body: [
      html`<div class="thirds">
        ${renderCustomer(customer, customer.isTaxExempt)}
        ${renderTile('Overdue', format.formatAmount(statement.overdueTotal))}
        ${renderTile(balanceRow.label, format.formatAmount(balanceRow.amount))}
      </div>`,
      renderTable({
        columns: COLUMNS,
        groups: [{ rows, emptyText: 'Nothing is owed.' }],
        closing: renderSummary({ remarks, amountRows }, format),
      }),
    ],
  };
}
