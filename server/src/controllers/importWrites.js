// An import and its undo write in short transactions, so that the shop's other writes can run between them.

import { randomUUID } from 'node:crypto';

import { isCompanyReadOnly } from '@hoistbook/domain';

import { createConcurrentChanges } from '../imports/concurrentChanges.js';
import * as companyModel from '../models/companyModel.js';
import * as importModel from '../models/importModel.js';
import * as syncModel from '../models/syncModel.js';
import { requireRecord } from '../utils/assertions.js';
import { PlanLimitError } from '../utils/errors.js';

const BATCH_SIZE = 500;

function splitIntoBatches(items) {
  const batchCount = Math.ceil(items.length / BATCH_SIZE);
  return Array.from({ length: batchCount }, (_, index) => items.slice(index * BATCH_SIZE, (index + 1) * BATCH_SIZE));
}

export function assertCompanyIsWritable(company) {
  if (isCompanyReadOnly(company, Date.now())) {
    throw new PlanLimitError('read_only', `company ${company.id} has no active plan`);
  }
}

/** Calls `write(db, syncVersion)` under the company's lock. */
function runCompanyTransaction({ db: database, companyId }, write) {
  return database.runTransaction(async (db) => {
    const syncVersion = requireRecord(await companyModel.takeSyncVersion(db, companyId), 'company', companyId);
    return write(db, syncVersion);
  });
}

/**
 * Inserts the records of `plan`, which was made at `context.companyVersion`, apart from those that other writes have
 * added since. Resolves to the import's `id`, null if it added nothing, and its final summary.
 */
export async function writeImport(context, plan) {
  const { companyId, userId, writtenAt } = context;
  const importFields = { companyId, userId, writtenAt, importId: randomUUID() };
  const changes = createConcurrentChanges();
  let afterVersion = context.companyVersion;
  let id = null;

  async function writeBatch(batch, selectNewRecords, insertRecords) {
    await runCompanyTransaction(context, async (db, syncVersion) => {
      if (syncVersion > afterVersion + 1) {
        const range = { companyId, afterVersion, throughVersion: syncVersion, baseVersion: 0 };
        changes.addChanges(await importModel.listStoredRecords(db, range), await syncModel.listTombstones(db, range));
      }
      afterVersion = syncVersion;
      const records = selectNewRecords(batch);
      if (records.length > 0) {
        await importModel.insertImport(db, importFields);
        await insertRecords(db, { ...importFields, syncVersion }, records);
        id = importFields.importId;
      }
    });
  }

  for (const batch of splitIntoBatches(plan.customers)) {
    await writeBatch(batch, changes.selectNewCustomers, importModel.insertCustomers);
  }
  for (const batch of splitIntoBatches(plan.vehicles)) {
    await writeBatch(batch, changes.selectNewVehicles, importModel.insertVehicles);
  }
  return { id, ...changes.correctSummary(plan.summary) };
}

/** Deletes the import's unused records of `recordType`. Resolves to `{ removedCount, keptCount }`. */
export async function removeImportedRecords(context, { importId, recordType }) {
  const { companyId } = context;
  const tableName = `${recordType}s`;
  const importedIds = await importModel.listImportedIds(context.db, { companyId, importId, tableName });
  let removedCount = 0;
  for (const batch of splitIntoBatches(importedIds)) {
    await runCompanyTransaction(context, async (db, syncVersion) => {
      const recordIds = await importModel.deleteUnusedRecords(db, { companyId, tableName, recordIds: batch });
      await syncModel.insertTombstones(db, { companyId, recordType, recordIds, syncVersion });
      removedCount += recordIds.length;
    });
  }
  return { removedCount, keptCount: importedIds.length - removedCount };
}
