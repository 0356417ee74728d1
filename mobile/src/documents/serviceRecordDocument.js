import { groupLinesByJob } from '@hoistbook/domain';

import { formatOrderTitle, formatVehicleName, joinDetails } from '../utils/textFormat';
import { html, renderText } from './html';
import { formatLineType, renderLineName } from './lineTable';
import { renderDetails, renderReference, renderSummary } from './sections';
import { renderGroupHeading, renderTable } from './table';

const COLUMNS = [{ label: 'Work done', isFlexible: true }, { label: 'Type' }, { label: 'Qty', isNumeric: true }];

/** The first row of a job has its name, so that a page cannot end with the name alone. */
function listJobRows({ jobName, lines }, format) {
  return lines.map((line, index) => ({
    cells: [
      [
        jobName && index === 0 && html`<b>${renderText(jobName)}</b>`,
        html`<div class="${jobName && 'indented'}">${renderLineName(line)}</div>`,
      ],
      formatLineType(line),
      line.kind === 'part' ? format.formatNumber(line.qty) : '',
    ],
    className: 'bottom-aligned',
  }));
}

function buildVisitGroup(order, format) {
  const workLines = order.lines.filter((line) => !line.isShopSupplies);
  const rows = groupLinesByJob(workLines).flatMap((job) => listJobRows(job, format));
  return {
    heading: renderGroupHeading({
      title: format.formatDate(order.closedAt),
      detail: order.number && formatOrderTitle(order),
      valueText: format.formatMileage(order.intakeMileage ?? order.exitMileage),
    }),
    rows,
    emptyText: 'No parts or labor recorded',
  };
}

/**
 * Lists the vehicle's delivered `orders`. The record goes to later owners, so it has no customer, price, complaint or
 * note. With `isComplete` false, it prints a warning that older visits may be missing.
 */
export function buildServiceRecordDocument({ vehicle, orders, isComplete, snapshot, format }) {
  const title = vehicle.hasPlate ? vehicle.plate : formatVehicleName(vehicle);
  const lastMileage = format.formatMileage(vehicle.mileage);
  const remarks = [
    renderReference(snapshot, 'Service record', title),
    html`<p>
      This record lists ${format.formatCount(orders.length, 'visit')} to this shop.
      ${!isComplete && 'Older visits may be missing.'}
    </p>`,
  ];
  const groups = orders.map((order) => buildVisitGroup(order, format));

  return {
    name: `Service record ${title}`,
    label: 'Service record',
    title,
    subtitle: format.formatLocalDate(snapshot.issuedOn),
    body: [
      html`<div class="thirds">
        ${renderDetails({ heading: 'Vehicle', name: joinDetails(formatVehicleName(vehicle), vehicle.color) })}
        ${vehicle.vin && renderDetails({ heading: 'VIN', name: vehicle.vin })}
        ${lastMileage && renderDetails({ heading: 'Last mileage', name: lastMileage })}
      </div>`,
      renderTable({ columns: COLUMNS, groups, closing: renderSummary({ remarks }, format) }),
    ],
  };
}
