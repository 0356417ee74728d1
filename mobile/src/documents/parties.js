import { formatOrderTitle, formatVehicleName, joinDetails } from '../utils/textFormat';
import { html } from './html';
import { renderDetails } from './sections';

// A longer complaint gets the page's width instead of a column.
const MAX_COLUMN_COMPLAINT_LENGTH = 120;

export function renderCustomer({ name, phone, email, address, taxId }, isTaxExempt) {
  const taxDetails = joinDetails(taxId && `Tax ID ${taxId}`, isTaxExempt && 'Tax exempt');
  return renderDetails({ heading: 'Customer', name, details: [phone, email, address, taxDetails] });
}

function renderVehicle({ snapshot: { vehicle, order }, format }) {
  const intakeText = format.formatMileage(order.intakeMileage);
  const exitText = format.formatMileage(order.exitMileage);
  const details = [
    joinDetails(vehicle.plate, !exitText && intakeText, vehicle.color),
    exitText && joinDetails(intakeText && `In ${intakeText}`, `Out ${exitText}`),
    vehicle.vin && `VIN ${vehicle.vin}`,
  ];
  return renderDetails({ heading: 'Vehicle', name: formatVehicleName(vehicle), details });
}

/** Renders the customer, the vehicle and the order, whose column ends with the optional `orderDetail`. */
export function renderParties(content, orderDetail) {
  const { customer, isTaxExempt, order } = content.snapshot;
  const hasLongComplaint = order.complaint.length > MAX_COLUMN_COMPLAINT_LENGTH;
  const details = [
    !hasLongComplaint && order.complaint,
    order.purchaseOrderNumber && `PO number: ${order.purchaseOrderNumber}`,
    orderDetail,
  ];
  return [
    html`<div class="thirds">
      ${renderCustomer(customer, isTaxExempt)} ${renderVehicle(content)}
      ${renderDetails({ heading: formatOrderTitle(order), details })}
    </div>`,
    hasLongComplaint &&
      html`<div class="full-width">${renderDetails({ heading: 'Complaint', details: [order.complaint] })}</div>`,
  ];
}
