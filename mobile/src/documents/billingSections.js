// The sections that quotes and receipts share.

import { calculateDiscountTotal, calculateLineAmount, compareAmounts } from '@hoistbook/domain';

import { LINE_KIND_LABELS } from '../constants/labels';
import { formatMileage, formatMoney, formatNumber, formatPercent } from '../utils/numberFormat';
import { formatOrderTitle, formatVehicleName, joinDetails } from '../utils/textFormat';
import { formatApprovalDetails, formatZonedDateTime } from './documentFormat';
import { html, renderText, renderTextLines } from './html';

// A longer complaint gets the page's width instead of a column.
const MAX_COLUMN_COMPLAINT_LENGTH = 120;
// A longer tax label prints only in the totals.
const MAX_COLUMN_TAX_LABEL_LENGTH = 10;

function renderDetails({ heading, name, details }) {
  return html`<section>
    <h2>${heading}</h2>
    <b>${renderText(name)}</b>
    ${renderTextLines(details)}
  </section>`;
}

export function renderBanner(label, message) {
  return html`<div class="banner"><strong>${label}</strong> ${renderText(message)}</div>`;
}

export function renderParties({ customer, vehicle, order, distanceUnit, timeZone }, { showsPromisedTime }) {
  const customerDetails = [
    customer.phone,
    customer.email,
    customer.address,
    customer.taxId && `Tax ID ${customer.taxId}`,
  ];
  const vehicleDetails = [
    joinDetails(vehicle.plate, formatMileage(order.intakeMileage, distanceUnit), vehicle.color),
    vehicle.vin && `VIN ${vehicle.vin}`,
  ];
  const orderDetails = [
    order.complaint,
    showsPromisedTime && order.promisedAt && `Promised ${formatZonedDateTime(order.promisedAt, timeZone)}`,
  ];
  return html`<div class="parties">
    ${renderDetails({ heading: 'Customer', name: customer.name, details: customerDetails })}
    ${renderDetails({ heading: 'Vehicle', name: formatVehicleName(vehicle), details: vehicleDetails })}
    <section class="${order.complaint.length > MAX_COLUMN_COMPLAINT_LENGTH && 'full-width'}">
      <h2>${formatOrderTitle(order)}</h2>
      ${renderTextLines(orderDetails)}
    </section>
  </div>`;
}

function renderLine(line, { currency, isDeclined }) {
  const isDiscounted = compareAmounts(line.listUnitPrice ?? 0, line.unitPrice) > 0;
  return html`<tr class="line ${isDeclined && 'declined'}">
    <td>${renderText(line.description)} ${isDeclined && html`<h2>Declined</h2>`}</td>
    <td class="kind">${LINE_KIND_LABELS[line.kind]}</td>
    <td class="number">${formatNumber(line.qty)}</td>
    <td class="number">
      ${formatMoney(line.unitPrice, currency)}
      ${isDiscounted && html`<div class="secondary">was ${formatMoney(line.listUnitPrice, currency)}</div>`}
    </td>
    <td class="number">${formatPercent(line.taxRate)}</td>
    <td class="number">${formatMoney(calculateLineAmount(line), currency)}</td>
  </tr>`;
}

/** `closing` follows the lines, on the same page as the last one. */
export function renderLineTable({ lines, declinedLineIds = [], snapshot: { currency, taxLabel } }, closing) {
  const rows = lines.map((line) => renderLine(line, { currency, isDeclined: declinedLineIds.includes(line.id) }));
  return html`<table class="lines">
    <thead>
      <tr>
        <th>Description</th>
        <th>Type</th>
        <th class="number">Qty</th>
        <th class="number">Unit price</th>
        <th class="number">${taxLabel.length > MAX_COLUMN_TAX_LABEL_LENGTH ? 'Tax' : taxLabel}</th>
        <th class="number">Amount</th>
      </tr>
    </thead>
    <tbody>
      ${rows.slice(0, -1)}
    </tbody>
    <tbody class="last-rows">
      ${rows.at(-1)}
      <tr>
        <td colspan="6" class="closing">${closing}</td>
      </tr>
    </tbody>
  </table>`;
}

/** Returns the rows for `renderAmountTable`, from the subtotals to the total. */
export function listTotalRows({ totals, currency, taxLabel }) {
  return [
    { label: 'Parts', amount: totals.partsSubtotal },
    { label: 'Labor', amount: totals.laborSubtotal },
    { label: 'Subtotal', amount: totals.subtotal, className: 'strong' },
    ...totals.taxes.map(({ taxRate, taxableAmount, taxAmount }) => ({
      label: html`${renderText(taxLabel)} ${formatPercent(taxRate)} on ${formatMoney(taxableAmount, currency)}`,
      amount: taxAmount,
    })),
    { label: `Total (${currency})`, amount: totals.total, className: 'total' },
  ];
}

/** Each of `rows` is `{ label, amount, className? }`. */
export function renderAmountTable(rows, currency) {
  const renderRow = ({ label, amount, className }) =>
    html`<tr class="${className}">
      <td>${label}</td>
      <td class="number">${formatMoney(amount, currency)}</td>
    </tr>`;
  return html`<table class="amounts">
    ${rows.map(renderRow)}
  </table>`;
}

/** `approval` has `approvedByName`, `approvalMethod` and `approvedAt`. `subject` names what was approved. */
export function renderApproval(approval, { timeZone, subject }) {
  return renderDetails({
    heading: approval.approvedByName ? 'Approved by' : 'Approved',
    name: approval.approvedByName,
    details: [formatApprovalDetails(approval, timeZone), subject],
  });
}

export function renderDiscountRemark({ lines, snapshot: { currency } }) {
  const discountTotal = calculateDiscountTotal(lines);
  return (
    compareAmounts(discountTotal, 0) > 0 && html`<p>Includes a discount of ${formatMoney(discountTotal, currency)}.</p>`
  );
}

export function renderTerms(terms) {
  return html`<section class="terms">
    <h2>Terms</h2>
    ${renderText(terms)}
  </section>`;
}
