import { raiseRecordedCounters } from '../backups/counters.js';
import * as counterModel from '../models/counterModel.js';

/** Writes each company's next numbers to the media directory, where they outlive a loss of the database. */
export async function recordCounters({ database, mediaStorage }) {
  for (const company of await counterModel.listCounters(database)) {
    await raiseRecordedCounters(mediaStorage, company);
  }
}
