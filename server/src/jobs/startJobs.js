import { purgeDeletedCompanyFiles } from '../controllers/companyFiles.js';
import { cleanUpMedia } from './cleanUpMedia.js';
import { deleteExpiredCredentials } from './deleteExpiredCredentials.js';
import { pruneSyncHistory } from './pruneSyncHistory.js';
import { recheckSubscriptions } from './recheckSubscriptions.js';
import { recordCounters } from './recordCounters.js';

const JOB_INTERVAL_MS = 60 * 60 * 1000;

// A job takes the server's services. Every server process runs every job, so a job must be safe to run concurrently.
const JOBS = [
  recordCounters,
  cleanUpMedia,
  deleteExpiredCredentials,
  pruneSyncHistory,
  purgeDeletedCompanyFiles,
  recheckSubscriptions,
];

async function runJobs(services) {
  for (const runJob of JOBS) {
    try {
      await runJob(services);
    } catch (error) {
      services.logger.error({ job: runJob.name, stack: error.stack }, 'job failed');
    }
  }
}

/** Runs the jobs now and every hour. Returns a function that stops them and waits for the current run. */
export function startJobs(services) {
  let currentRun = runJobs(services);
  const timer = setInterval(() => {
    currentRun = currentRun.then(() => runJobs(services));
  }, JOB_INTERVAL_MS);

  return () => {
    clearInterval(timer);
    return currentRun;
  };
}
