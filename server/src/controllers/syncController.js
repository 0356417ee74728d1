import { CACHED_ORDER_DAYS, canViewOrder, DAY_MS, hasPermission } from '@hoistbook/domain';

import * as companyModel from '../models/companyModel.js';
import * as customerModel from '../models/customerModel.js';
import * as lineSuggestionModel from '../models/lineSuggestionModel.js';
import * as membershipModel from '../models/membershipModel.js';
import * as orderModel from '../models/orderModel.js';
import * as reminderModel from '../models/reminderModel.js';
import * as syncModel from '../models/syncModel.js';
import * as vehicleModel from '../models/vehicleModel.js';
import { ForbiddenError } from '../utils/errors.js';
import { redactCustomer, redactMember, redactVehicle } from '../utils/redaction.js';
import { formatSyncCursor } from '../utils/syncCursor.js';
import { presentOrder } from './orderAccess.js';

const PAGE_SIZE = 500;
const NO_CHANGES = {
  members: [],
  customers: [],
  vehicles: [],
  orders: [],
  lineSuggestions: [],
  reminders: [],
  removedRecords: [],
};

async function listChanges(context, range) {
  const { db, role } = context;
  const members = await membershipModel.listChangedMembers(db, range);
  const customers = await customerModel.listChangedCustomers(db, range);
  const vehicles = await vehicleModel.listChangedVehicles(db, range);
  const orders = await orderModel.listChangedOrders(db, {
    ...range,
    closedAfter: new Date(Date.now() - CACHED_ORDER_DAYS * DAY_MS),
    includesBalances: hasPermission(role, 'manageDocuments'),
  });
  const hiddenOrders = orders.filter((order) => !canViewOrder(context, order) && order.syncVersion > range.baseVersion);
  const tombstones = await syncModel.listTombstones(db, range);
  return {
    members: members.map((member) => redactMember(member, role)),
    customers: customers.map((customer) => redactCustomer(customer, role)),
    vehicles: vehicles.map((vehicle) => redactVehicle(vehicle, role)),
    orders: orders.filter((order) => canViewOrder(context, order)).map((order) => presentOrder(context, order)),
    lineSuggestions: hasPermission(role, 'manageOrders')
      ? await lineSuggestionModel.listChangedSuggestions(db, range)
      : [],
    reminders: hasPermission(role, 'manageReminders') ? await reminderModel.listChangedReminders(db, range) : [],
    removedRecords: [...tombstones, ...hiddenOrders.map((order) => ({ type: 'order', id: order.id }))],
  };
}

/** `progress` is the fraction of the company's versions that the client has after this page. */
async function readPage(context, { afterVersion, baseVersion }) {
  const { db, companyId, userId } = context;
  const company = await companyModel.findMemberCompany(db, { companyId, userId });
  if (!company) {
    throw new ForbiddenError(`user ${userId} is not a member of ${companyId}`);
  }
  const { companyVersion, throughVersion } = await syncModel.findPageEnd(db, {
    companyId,
    afterVersion,
    pageSize: PAGE_SIZE,
  });
  return {
    cursor: formatSyncCursor({ afterVersion: throughVersion, baseVersion }),
    hasMore: throughVersion < companyVersion,
    progress: throughVersion / companyVersion,
    company,
    ...(await listChanges(context, { companyId, afterVersion, throughVersion, baseVersion })),
  };
}

/** A cache is stale when the role changed after it was started, or the database was restored to an earlier state. */
function isCacheStale({ roleVersion, companyVersion }, { afterVersion, baseVersion }) {
  return baseVersion < roleVersion || Math.max(afterVersion, baseVersion) > companyVersion;
}

export async function getChanges(context) {
  const { company, companyVersion, query, services } = context;
  const reset = Boolean(query.cursor) && isCacheStale(context, query.cursor);
  const cursor = query.cursor && !reset ? query.cursor : { afterVersion: 0, baseVersion: companyVersion };
  const page =
    cursor.afterVersion === companyVersion
      ? { cursor: formatSyncCursor(cursor), hasMore: false, progress: 1, company }
      : await services.database.readSnapshot((db) => readPage({ ...context, db }, cursor));
  return { ...NO_CHANGES, ...page, reset, serverTime: new Date().toISOString() };
}
