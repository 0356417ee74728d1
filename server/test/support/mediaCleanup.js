import { cleanUpMedia } from '../../src/jobs/cleanUpMedia.js';

/** Runs the cleanup, and then again as if `elapsedTime` (a PostgreSQL interval) had passed. */
export async function cleanUpAfter(services, elapsedTime) {
  await cleanUpMedia(services);
  await services.database.execute('UPDATE unreferenced_files SET marked_at = marked_at - $1::interval', [elapsedTime]);
  await cleanUpMedia(services);
}
