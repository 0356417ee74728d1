import { calculateLineAmount } from '@hoistbook/domain';

import { COLORS } from '../constants/colors';
import { LINE_KIND_LABELS } from '../constants/labels';
import { formatDate, parseLocalDate } from '../utils/dateFormat';
import { formatMileage, formatMoney, formatNumber, formatPercent } from '../utils/numberFormat';
import { formatOrderTitle, formatVehicleName, joinDetails } from '../utils/textFormat';
import { html } from './html';
import { buildPdfDocument, renderLetterhead } from './page';

const STYLES = html`<style>
  .parties {
    display: flex;
    gap: 12pt;
    margin-bottom: 18pt;
  }
  .parties > * {
    flex: 1;
  }
  table {
    width: 100%;
    border-collapse: collapse;
  }
  th {
    background: ${COLORS.slate};
    color: ${COLORS.white};
    font-size: 9pt;
  }
  th,
  td {
    padding: 6pt 7pt;
    text-align: right;
    border-bottom: 1px solid ${COLORS.border};
  }
  th:first-child,
  td:first-child {
    text-align: left;
  }
  .total {
    margin-top: 12pt;
    font-size: 16pt;
    font-weight: bold;
    text-align: right;
  }
</style>`;

function renderLine(line, currency) {
  return html`<tr>
    <td>${line.description}</td>
    <td>${LINE_KIND_LABELS[line.kind]}</td>
    <td>${formatNumber(line.qty)}</td>
    <td>${formatMoney(line.unitPrice, currency)}</td>
    <td>${formatPercent(line.taxRate)}</td>
    <td>${formatMoney(calculateLineAmount(line), currency)}</td>
  </tr>`;
}

/** `kind` is "quote" or "receipt". `record` has `number` (null in a draft), `lines` and `snapshot`. */
export function buildBillingDocument({ kind, record: { number, lines, snapshot }, logoDataUrl }) {
  const { shop, customer, vehicle, order, totals, currency } = snapshot;
  const title = number ?? 'Draft';
  const body = html` ${renderLetterhead({ shop, logoDataUrl, label: kind, title, subtitle: formatDate(parseLocalDate(snapshot.issuedOn)) })}
    <div class="parties">
      <div>
        <h2>Customer</h2>
        <b>${customer.name}</b>
        <div>${customer.phone}</div>
      </div>
      <div>
        <h2>Vehicle</h2>
        <b>${formatVehicleName(vehicle)}</b>
        <div>${joinDetails(vehicle.plate, formatMileage(order.intakeMileage, snapshot.distanceUnit))}</div>
      </div>
      <div>
        <h2>${formatOrderTitle(order)}</h2>
        ${order.complaint}
      </div>
    </div>
    <table>
      <thead>
        <tr>
          <th>Description</th>
          <th>Type</th>
          <th>Qty</th>
          <th>Unit price</th>
          <th>${snapshot.taxLabel}</th>
          <th>Amount</th>
        </tr>
      </thead>
      <tbody>
        ${lines.map((line) => renderLine(line, currency))}
      </tbody>
    </table>
    <div class="total">Total (${currency}) ${formatMoney(totals.total, currency)}</div>`;
  return buildPdfDocument({ name: title, paperSize: snapshot.paperSize, styles: STYLES, body });
}
