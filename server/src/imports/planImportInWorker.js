import { once } from 'node:events';
import { Worker } from 'node:worker_threads';

import { HttpError } from '../utils/errors.js';
import { createFileError } from './fileErrors.js';

const WORKER_URL = new URL('./planWorker.js', import.meta.url);
const RESOURCE_LIMITS = { maxYoungGenerationSizeMb: 3, maxOldGenerationSizeMb: 384 };
const PLAN_TIMEOUT_MS = 90_000;
const RESOURCE_ERROR_CODES = ['ERR_WORKER_OUT_OF_MEMORY', 'ABORT_ERR'];

/** Runs `planImport(input)` in a worker thread, so that a large file delays no other request. */
export async function planImportInWorker(input, timeoutMs = PLAN_TIMEOUT_MS) {
  const worker = new Worker(WORKER_URL, { workerData: input, resourceLimits: RESOURCE_LIMITS });
  try {
    const [{ plan, httpError }] = await once(worker, 'message', { signal: AbortSignal.timeout(timeoutMs) });
    if (httpError) {
      throw new HttpError(httpError.status, httpError.code, httpError.message, httpError.details);
    }
    return plan;
  } catch (error) {
    throw RESOURCE_ERROR_CODES.includes(error.code)
      ? createFileError('This file has too many cells. Remove the sheets and columns that you don’t need.')
      : error;
  } finally {
    await worker.terminate();
  }
}
