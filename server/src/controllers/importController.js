import { buffer } from 'node:stream/consumers';

import { IMPORT_LIMITS } from '@hoistbook/domain';

import { createFileError, createLimitError } from '../imports/fileErrors.js';
import { planImportInWorker } from '../imports/planImportInWorker.js';
import * as importModel from '../models/importModel.js';
import { requireRecord } from '../utils/assertions.js';
import { createKeyedQueue } from '../utils/createKeyedQueue.js';
import { HttpError } from '../utils/errors.js';
import { streamRequestBody } from '../utils/streamRequestBody.js';
import { assertCompanyIsWritable, removeImportedRecords, writeImport } from './importWrites.js';

const UPLOAD_TIMEOUT_MS = 10 * 60_000;

// A running import holds its file and records in memory. One company runs one at a time, and the process three.
const enqueueCompanyImport = createKeyedQueue({ concurrency: 1, maxWaitingCount: 5, timeoutMs: 120_000 });
const enqueueProcessImport = createKeyedQueue({ concurrency: 3, maxWaitingCount: 20, timeoutMs: 120_000 });

async function readFileBytes(request) {
  const signal = AbortSignal.timeout(UPLOAD_TIMEOUT_MS);
  try {
    return await buffer(streamRequestBody(request, { minBytes: 0, maxBytes: IMPORT_LIMITS.fileBytes, signal }));
  } catch (error) {
    if (signal.aborted) {
      throw new HttpError(408, 'timeout', `request body did not arrive in ${UPLOAD_TIMEOUT_MS} ms`);
    }
    throw error.code === 'payload_too_large' ? createLimitError('fileBytes') : error;
  }
}

async function runImport(context, bytes) {
  const { db, companyId, query } = context;
  const { companyVersion, storedRecords } = await db.readSnapshot(async (snapshot) => ({
    ...(await importModel.findCompanyVersion(snapshot, companyId)),
    storedRecords: await importModel.listStoredRecords(snapshot, { companyId, afterVersion: 0 }),
  }));
  const plan = await planImportInWorker({ bytes, storedRecords, mapping: query.mapping, sheetName: query.sheetName });
  if (query.isPreview) {
    return { id: null, ...plan.summary };
  }
  if (plan.summary.needsNameColumn) {
    throw createFileError('No column has customer names. Choose one, or give it the header “Name”.');
  }
  return writeImport({ ...context, companyVersion }, plan);
}

export function importCustomers(context) {
  assertCompanyIsWritable(context.company);
  return enqueueCompanyImport(context.companyId, async () => {
    const bytes = await readFileBytes(context.request);
    return enqueueProcessImport(process.pid, () => runImport(context, bytes));
  });
}

export async function listImports({ db, companyId }) {
  return { items: await importModel.listRecentImports(db, companyId) };
}

/** Vehicles go first, because a customer who still has one stays. An interrupted undo can be repeated. */
export async function undoImport(context) {
  const { db, companyId, params } = context;
  const importId = params.id;
  assertCompanyIsWritable(context.company);
  requireRecord(await importModel.findImport(db, { companyId, importId }), 'import', importId);
  const vehicles = await removeImportedRecords(context, { importId, recordType: 'vehicle' });
  const customers = await removeImportedRecords(context, { importId, recordType: 'customer' });
  await importModel.deleteImport(db, { companyId, importId });
  return {
    customerCount: customers.removedCount,
    vehicleCount: vehicles.removedCount,
    keptCustomerCount: customers.keptCount,
    keptVehicleCount: vehicles.keptCount,
  };
}
