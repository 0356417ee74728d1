import { hasPermission } from '@hoistbook/domain';

import * as companyModel from '../models/companyModel.js';
import * as lostEditModel from '../models/lostEditModel.js';
import * as syncModel from '../models/syncModel.js';
import { NotMemberError } from '../utils/errors.js';
import { redactCompany } from '../utils/redaction.js';
import { formatSyncCursor } from '../utils/syncCursor.js';
import { SYNCED_TYPES } from './syncedTypes.js';

const PAGE_SIZE = 500;
const TABLE_NAMES = Object.values(SYNCED_TYPES).map((syncedType) => syncedType.tableName);
const NO_CHANGES = Object.fromEntries([...Object.keys(SYNCED_TYPES), 'removedRecords'].map((name) => [name, []]));

/** Resolves to the changed `records` of one type, and the `hiddenRecords` that the client may have cached. */
async function listTypeChanges(context, syncedType, range) {
  const { permission, recordType, canViewRecord = () => true, presentRecord } = syncedType;
  const isPermitted = !permission || hasPermission(context.role, permission);
  const rows = isPermitted ? await syncedType.listChangedRecords(context.db, range) : [];
  return {
    records: rows.filter((row) => canViewRecord(context, row)).map((row) => presentRecord?.(context, row) ?? row),
    hiddenRecords: rows
      .filter((row) => !canViewRecord(context, row) && row.syncVersion > range.baseVersion)
      .map(({ id }) => ({ type: recordType, id })),
  };
}

async function listChanges(context, range) {
  const changes = { removedRecords: await syncModel.listTombstones(context.db, range) };
  for (const [name, syncedType] of Object.entries(SYNCED_TYPES)) {
    const { records, hiddenRecords } = await listTypeChanges(context, syncedType, range);
    changes[name] = records;
    changes.removedRecords.push(...hiddenRecords);
  }
  return changes;
}

/** `progress` is the fraction of the company's versions that the client has after this page. */
async function readPage(context, { afterVersion, baseVersion }) {
  const { db, companyId, userId, sessionId, role } = context;
  const company = await companyModel.findMemberCompany(db, { companyId, userId });
  if (!company) {
    throw new NotMemberError(userId, companyId);
  }
  const { companyVersion, throughVersion } = await syncModel.findPageEnd(db, {
    companyId,
    afterVersion,
    tableNames: TABLE_NAMES,
    pageSize: PAGE_SIZE,
  });
  return {
    cursor: formatSyncCursor({ afterVersion: throughVersion, baseVersion }),
    hasMore: throughVersion < companyVersion,
    progress: throughVersion / companyVersion,
    company,
    ...(await listChanges(context, { companyId, userId, sessionId, role, afterVersion, throughVersion, baseVersion })),
  };
}

/** A cache is stale when the role changed after it was started, or the database was restored to an earlier state. */
function isCacheStale({ roleVersion, companyVersion }, { afterVersion, baseVersion }) {
  return baseVersion < roleVersion || Math.max(afterVersion, baseVersion) > companyVersion;
}

export async function getChanges(context) {
  const { company, companyVersion, role, query, services } = context;
  const reset = Boolean(query.cursor) && isCacheStale(context, query.cursor);
  const knownCursor = query.cursor && !reset ? query.cursor : { afterVersion: 0, baseVersion: companyVersion };
  const cursor = query.isRefresh ? { ...knownCursor, afterVersion: 0 } : knownCursor;
  const page =
    cursor.afterVersion === companyVersion
      ? { cursor: formatSyncCursor(cursor), hasMore: false, progress: 1, company }
      : await services.database.readSnapshot((db) => readPage({ ...context, db }, cursor));
  return {
    ...NO_CHANGES,
    ...page,
    company: redactCompany(page.company, role),
    reset,
    serverTime: new Date().toISOString(),
  };
}

export function dismissLostEdit({ db, companyId, userId, params, syncVersion }) {
  return lostEditModel.dismissLostEdit(db, { companyId, lostEditId: params.id, authorId: userId, syncVersion });
}
