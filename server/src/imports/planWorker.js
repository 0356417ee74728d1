// The entry point of the worker thread that `planImportInWorker` starts.

import { parentPort, workerData } from 'node:worker_threads';

import { HttpError } from '../utils/errors.js';
import { planImport } from './planImport.js';

try {
  parentPort.postMessage({ plan: await planImport(workerData) });
} catch (error) {
  if (!(error instanceof HttpError)) {
    throw error;
  }
  // An error loses its class between threads.
  parentPort.postMessage({ httpError: { ...error, message: error.message } });
}
