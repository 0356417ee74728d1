import { buildCustomerSearchText, hasPermission, isOrderOpen } from '@hoistbook/domain';

const DOCUMENT_EVENT_PATTERN = /^(quote|receipt|payment)_/;

export function redactCustomer(customer, role) {
  if (hasPermission(role, 'viewContactDetails')) {
    return customer;
  }
  const { id, companyId, name, createdAt, updatedAt, syncVersion } = customer;
  return { id, companyId, name, createdAt, updatedAt, syncVersion, searchText: buildCustomerSearchText({ name }) };
}

/** Of an open order's documents, staff get only the fields that the status guards read. */
export function redactOrder(order, role) {
  if (hasPermission(role, 'manageDocuments')) {
    return order;
  }
  const { quotes, receipts } = isOrderOpen(order) ? order : { quotes: [], receipts: [] };
  return {
    ...order,
    quotes: quotes.map(({ id, status, validUntil }) => ({ id, status, validUntil })),
    receipts: receipts.map(({ id, voidedAt }) => ({ id, voidedAt })),
    payments: [],
    balanceDue: null,
    events: order.events.filter((event) => !DOCUMENT_EVENT_PATTERN.test(event.eventType)),
  };
}

/** `declinedLines` come from quotes, which staff cannot read. */
export function redactVehicle(vehicle, role) {
  return hasPermission(role, 'manageDocuments') ? vehicle : { ...vehicle, declinedLines: [] };
}

export function redactMember(member, role) {
  return hasPermission(role, 'manageTeam') ? member : { ...member, email: null };
}
