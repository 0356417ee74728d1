import { COLORS } from '../constants/colors';
import { formatCount, formatMileage, formatNumber } from '../utils/numberFormat';
import { formatOrderTitle, formatVehicleName } from '../utils/textFormat';
import { formatZonedDate } from './documentFormat';
import { html, renderText } from './html';
import { buildPdfDocument, renderLetterhead } from './page';

const STYLES = html`<style>
  .vehicle {
    display: flex;
    flex-wrap: wrap;
    gap: 9pt 30pt;
    margin-bottom: 18pt;
  }
  table {
    width: 100%;
    margin-bottom: 12pt;
    border-collapse: collapse;
  }
  tr {
    break-inside: avoid;
  }
  th {
    background: ${COLORS.slate};
    color: ${COLORS.white};
    font-size: 9pt;
  }
  th,
  td {
    padding: 6pt 7pt;
    border-bottom: 1px solid ${COLORS.border};
    text-align: left;
    vertical-align: top;
  }
  th:not(:last-child) {
    width: 96pt;
  }
  ul {
    padding-left: 12pt;
  }
</style>`;

function renderLabeledValue(label, value) {
  return (
    value &&
    html`<div>
      <h2>${label}</h2>
      <b>${renderText(value)}</b>
    </div>`
  );
}

function renderLine({ kind, description, qty }) {
  const showsQuantity = kind === 'part' && Number(qty) !== 1;
  return html`<li>
    ${renderText(description)} ${showsQuantity && html`<span class="secondary">× ${formatNumber(qty)}</span>`}
  </li>`;
}

function renderVisit(order, { timeZone, distanceUnit }) {
  const work =
    order.lines.length > 0
      ? html`<ul>
          ${order.lines.map(renderLine)}
        </ul>`
      : html`<span class="secondary">No parts or labor recorded</span>`;
  return html`<tr>
    <td>
      <b>${formatZonedDate(order.closedAt, timeZone)}</b>
      <div class="secondary">${order.number && formatOrderTitle(order)}</div>
    </td>
    <td>${formatMileage(order.intakeMileage, distanceUnit) ?? '–'}</td>
    <td>${work}</td>
  </tr>`;
}

/**
 * Lists the vehicle's delivered `orders`. The record goes to later owners, so it has no customer, price, complaint or
 * note. With `isComplete` false, it says that older visits may be missing.
 */
export function buildServiceRecordDocument({ company, vehicle, orders, isComplete, issuedAt, logoDataUrl }) {
  const subtitle = formatZonedDate(issuedAt, company.timeZone);
  const body = html`${renderLetterhead({ shop: company, logoDataUrl, label: 'Service record', title: vehicle.plate, subtitle })}
    <div class="vehicle">
      ${renderLabeledValue('Vehicle', formatVehicleName(vehicle))} ${renderLabeledValue('Color', vehicle.color)}
      ${renderLabeledValue('VIN', vehicle.vin)}
      ${renderLabeledValue('Last mileage', formatMileage(vehicle.mileage, company.distanceUnit))}
    </div>
    <table>
      <thead>
        <tr>
          <th>Date</th>
          <th>Mileage</th>
          <th>Work done</th>
        </tr>
      </thead>
      <tbody>
        ${orders.map((order) => renderVisit(order, company))}
      </tbody>
    </table>
    <p class="secondary">
      This record lists ${formatCount(orders.length, 'visit')} to this shop.
      ${!isComplete && 'Older visits may be missing.'}
    </p>`;
  return buildPdfDocument({
    name: `Service-record-${vehicle.plate}`,
    paperSize: company.paperSize,
    styles: STYLES,
    body,
  });
}
