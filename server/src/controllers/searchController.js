// The lists that take `search`. An exact number puts its order, or that order's customer or vehicle, first.

import {
  canSearchPrivateText,
  canViewOrder,
  EMPTY_ORDER_CHILDREN,
  hasPermission,
  omitFields,
  parseRecordNumber,
  parseSearchTerms,
  sortLongestFirst,
} from '@hoistbook/domain';

import * as customerModel from '../models/customerModel.js';
import * as orderListModel from '../models/orderListModel.js';
import * as orderModel from '../models/orderModel.js';
import * as vehicleModel from '../models/vehicleModel.js';
import { loadSearchPage } from '../utils/pagination.js';
import { redactCustomer, redactOrder, redactVehicle } from '../utils/redaction.js';
import { presentOrder } from './orderAccess.js';

function buildSearchFilters({ companyId, role, query }) {
  const terms = sortLongestFirst(parseSearchTerms(query.search ?? ''));
  return { companyId, terms, includesPrivateText: canSearchPrivateText(role) };
}

function buildOrderFilters({ companyId, userId, role, query }) {
  return { ...query, companyId, assigneeId: hasPermission(role, 'viewAllOrders') ? undefined : userId };
}

/** Resolves to the order that has the searched number, when the caller may see it and it passes the query's filters. */
async function findNumberedOrder(context, view) {
  const recordNumber = parseRecordNumber(context.query.search ?? '', context.role);
  if (!recordNumber) {
    return undefined;
  }
  const filters = { ...buildOrderFilters(context), recordNumber, view, cursor: null, rowCount: 1 };
  const [order] = await orderListModel.listOrders(context.db, filters);
  return order;
}

function presentOrderSummary({ role }, summary) {
  return omitFields(redactOrder({ ...summary, ...EMPTY_ORDER_CHILDREN }, role), Object.keys(EMPTY_ORDER_CHILDREN));
}

/** An order can have been reassigned since `rows` were listed. */
async function loadFullOrders(context, rows) {
  const { db, companyId } = context;
  const orders = await orderModel.listOrdersById(db, { companyId, orderIds: rows.map(({ id }) => id) });
  return orders.filter((order) => canViewOrder(context, order)).map((order) => presentOrder(context, order));
}

export async function listOrders(context) {
  const { db, query } = context;
  const filters = { ...buildOrderFilters(context), ...buildSearchFilters(context) };
  const { items, nextCursor } = await loadSearchPage(query, {
    exactMatch: await findNumberedOrder(context, query.view),
    listRows: (range) => orderListModel.listOrders(db, { ...filters, ...range }),
    getSortKey: (order) => [order.number, order.closedAt],
  });
  if (query.view === 'summary') {
    return { items: items.map((summary) => presentOrderSummary(context, summary)), nextCursor };
  }
  return { items: await loadFullOrders(context, items), nextCursor };
}

export async function listCustomers(context) {
  const { db, companyId, role, query } = context;
  const filters = buildSearchFilters(context);
  const queryCustomers = filters.terms.length > 0 ? customerModel.searchCustomers : customerModel.listCustomers;
  const order = await findNumberedOrder(context, 'summary');
  const { items, nextCursor } = await loadSearchPage(query, {
    exactMatch: order && (await customerModel.findCustomer(db, { companyId, customerId: order.customerId })),
    listRows: (range) => queryCustomers(db, { ...filters, ...range }),
    getSortKey: (customer) => [customer.name, customer.id],
  });
  return { items: items.map((customer) => redactCustomer(customer, role)), nextCursor };
}

export async function listVehicles(context) {
  const { db, companyId, role, query } = context;
  const filters = buildSearchFilters(context);
  const queryVehicles = filters.terms.length > 0 ? vehicleModel.searchVehicles : vehicleModel.listVehicles;
  const order = await findNumberedOrder(context, 'summary');
  const { items, nextCursor } = await loadSearchPage(query, {
    exactMatch: order && (await vehicleModel.findVehicle(db, { companyId, vehicleId: order.vehicleId })),
    listRows: (range) => queryVehicles(db, { ...filters, ...range }),
    getSortKey: (vehicle) => [vehicle.plate],
  });
  return { items: items.map((vehicle) => redactVehicle(vehicle, role)), nextCursor };
}
