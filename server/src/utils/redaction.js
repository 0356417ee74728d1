import {
  EMPTY_ORDER_CHILDREN,
  hasPermission,
  isOrderOpen,
  pickDefinedFields,
  redactSearchText,
} from '@hoistbook/domain';

import { STAFF_EVENT_FIELDS, STAFF_FIELDS } from './staffFields.js';

const pickStaffFields = (recordType, record) => pickDefinedFields(record, STAFF_FIELDS[recordType]);
const redactLines = (lines) => lines.map((line) => pickStaffFields('line', line));

function redactEvents(events) {
  return events
    .filter((event) => event.eventType in STAFF_EVENT_FIELDS)
    .map((event) => ({
      ...event,
      eventPayload: pickDefinedFields(event.eventPayload, STAFF_EVENT_FIELDS[event.eventType]),
    }));
}

export function redactCompany(company, role) {
  return hasPermission(role, 'manageOrders') ? company : pickStaffFields('company', company);
}

export function redactMember(member, role) {
  return hasPermission(role, 'manageTeam') ? member : { ...pickStaffFields('member', member), email: null };
}

export function redactCustomer(customer, role) {
  if (hasPermission(role, 'viewContactDetails')) {
    return customer;
  }
  return { ...pickStaffFields('customer', customer), searchText: redactSearchText(customer.searchText, role) };
}

export function redactVehicle(vehicle, role) {
  return hasPermission(role, 'manageDocuments')
    ? vehicle
    : {
        ...pickStaffFields('vehicle', vehicle),
        searchText: redactSearchText(vehicle.searchText, role),
        declinedLines: [],
      };
}

export function redactOrder(order, role) {
  if (hasPermission(role, 'manageDocuments')) {
    return order;
  }
  const { quotes, receipts } = isOrderOpen(order) ? order : EMPTY_ORDER_CHILDREN;
  return {
    ...pickStaffFields('order', order),
    ...EMPTY_ORDER_CHILDREN,
    balanceDue: null,
    lines: redactLines(order.lines),
    notes: order.notes.map((note) => pickStaffFields('note', note)),
    media: order.media.map((media) => pickStaffFields('media', media)),
    quotes: quotes.map((quote) => ({ ...pickStaffFields('quote', quote), lines: redactLines(quote.lines) })),
    receipts: receipts.map((receipt) => pickStaffFields('receipt', receipt)),
    events: redactEvents(order.events),
  };
}

/** The author typed `lostValues`, but may since have lost access to the rest of a deleted record. */
export function redactLostEdit(lostEdit, role) {
  const { recordType, deletedRecord } = lostEdit;
  return hasPermission(role, 'manageOrders') || !deletedRecord
    ? lostEdit
    : { ...lostEdit, deletedRecord: pickStaffFields(recordType, deletedRecord) };
}
