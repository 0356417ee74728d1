import { hasPermission } from '@hoistbook/domain';

import * as companyModel from '../models/companyModel.js';
import * as lostEditModel from '../models/lostEditModel.js';
import * as orderModel from '../models/orderModel.js';
import * as syncModel from '../models/syncModel.js';
import { NotMemberError } from '../utils/errors.js';
import { PAGE_BYTES, takePageRows } from '../utils/pageBytes.js';
import { redactCompany } from '../utils/redaction.js';
import { formatSyncCursor } from '../utils/syncCursor.js';
import { SYNCED_TYPES } from './syncedTypes.js';

const PAGE_SIZE = 500;
const TABLE_NAMES = Object.values(SYNCED_TYPES).flatMap((syncedType) => syncedType.tableName ?? []);
const NO_CHANGES = Object.fromEntries([...Object.keys(SYNCED_TYPES), 'removedRecords'].map((name) => [name, []]));

const canReadType = (role, { permission }) => !permission || hasPermission(role, permission);

/** Resolves to the changed `records` of one type, and the `hiddenRecords` that the client may have cached. */
async function listTypeChanges(context, syncedType, range) {
  const { recordType, canViewRecord = () => true, presentRecord } = syncedType;
  const rows = canReadType(context.role, syncedType) ? await syncedType.listChangedRecords(context.db, range) : [];
  return {
    records: rows.filter((row) => canViewRecord(context, row)).map((row) => presentRecord?.(context, row) ?? row),
    hiddenRecords: rows
      .filter((row) => !canViewRecord(context, row) && row.syncVersion > range.baseVersion)
      .map(({ id }) => ({ type: recordType, id })),
  };
}

async function listVisibleTombstones({ db, role }, range) {
  const hiddenTypes = Object.values(SYNCED_TYPES).filter((syncedType) => !canReadType(role, syncedType));
  const tombstones = await syncModel.listTombstones(db, range);
  return tombstones.filter(({ type }) => !hiddenTypes.some(({ recordType }) => recordType === type));
}

async function listChanges(context, range) {
  const changes = { removedRecords: await listVisibleTombstones(context, range) };
  for (const [name, syncedType] of Object.entries(SYNCED_TYPES)) {
    const { records, hiddenRecords } = await listTypeChanges(context, syncedType, range);
    changes[name] = records;
    changes.removedRecords.push(...hiddenRecords);
  }
  return changes;
}

/**
 * Resolves to the page's `throughVersion` and `orderIds`. It ends where the first record type reaches PAGE_SIZE rows or
 * PAGE_BYTES. `throughOrderId` is set when some orders of `throughVersion` are left for the next page.
 */
async function findPageRange({ db, companyId, role }, cursor, companyVersion) {
  const maxVersion = await syncModel.findPageEnd(db, {
    companyId,
    tableNames: TABLE_NAMES,
    afterVersion: cursor.afterVersion,
    companyVersion,
    rowCount: PAGE_SIZE,
    byteCount: PAGE_BYTES,
  });
  // Without `maxVersion`, each page of customers would scan all of the old orders that sync skips.
  const orders = await orderModel.listChangedOrderSizes(db, {
    ...cursor,
    companyId,
    role,
    maxVersion,
    rowCount: PAGE_SIZE + 1,
  });
  const fittingOrders = takePageRows(orders.slice(0, PAGE_SIZE));
  const throughVersion = fittingOrders.length < orders.length ? fittingOrders.at(-1).syncVersion : maxVersion;
  const orderIds = fittingOrders.map(({ id }) => id);
  const isVersionSplit = orders[orderIds.length]?.syncVersion === throughVersion;
  return { throughVersion, orderIds, throughOrderId: isVersionSplit ? orderIds.at(-1) : undefined };
}

/** `progress` is the fraction of the company's versions that the client has after this page. */
async function readPage(context, cursor) {
  const { db, companyId, userId, sessionId, role } = context;
  const { afterVersion, baseVersion } = cursor;
  const company = await companyModel.findMemberCompany(db, { companyId, userId });
  if (!company) {
    throw new NotMemberError(userId, companyId);
  }
  const { companyVersion, prunedVersion } = await syncModel.findCompanyVersions(db, companyId);
  if (Math.max(afterVersion, baseVersion) < prunedVersion) {
    return { ...(await readPage(context, { afterVersion: 0, baseVersion: companyVersion })), reset: true };
  }
  const { throughVersion, throughOrderId, orderIds } = await findPageRange(context, cursor, companyVersion);
  const range = { companyId, userId, sessionId, role, afterVersion, throughVersion, baseVersion, orderIds };
  return {
    cursor: formatSyncCursor({ afterVersion: throughVersion, baseVersion, afterOrderId: throughOrderId }),
    hasMore: throughVersion < companyVersion || Boolean(throughOrderId),
    progress: (throughOrderId ? throughVersion - 1 : throughVersion) / companyVersion,
    company,
    ...(await listChanges(context, range)),
  };
}

/** A cache is stale when the role changed after it was started, or the database was restored to an earlier state. */
function isCacheStale({ roleVersion, companyVersion }, { afterVersion, baseVersion }) {
  return baseVersion < roleVersion || Math.max(afterVersion, baseVersion) > companyVersion;
}

export async function getChanges(context) {
  const { company, companyVersion, role, query } = context;
  const reset = Boolean(query.cursor) && isCacheStale(context, query.cursor);
  const knownCursor = query.cursor && !reset ? query.cursor : { afterVersion: 0, baseVersion: companyVersion };
  const cursor = query.isRefresh ? { afterVersion: 0, baseVersion: knownCursor.baseVersion } : knownCursor;
  const page =
    cursor.afterVersion === companyVersion && !cursor.afterOrderId
      ? { cursor: formatSyncCursor(cursor), hasMore: false, progress: 1, company }
      : await context.db.readSnapshot((db) => readPage({ ...context, db }, cursor));
  return {
    ...NO_CHANGES,
    reset,
    ...page,
    company: redactCompany(page.company, role),
    serverTime: new Date().toISOString(),
  };
}

export function dismissLostEdit({ db, companyId, userId, params, syncVersion }) {
  return lostEditModel.dismissLostEdit(db, { companyId, lostEditId: params.id, authorId: userId, syncVersion });
}
