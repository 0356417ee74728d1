import { raiseRecordedCounters } from '../backups/counters.js';
import * as counterModel from '../models/counterModel.js';

/** Writes each company's next numbers to the media directory, where they outlive a loss of the database. */
export async function recordCounters({ database, mediaStorage }) {
  for (const { id } of await counterModel.listCounters(database)) {
    await database.runTransaction(async (db) => {
      const company = await counterModel.lockCounters(db, id);
      if (company) {
        await raiseRecordedCounters(mediaStorage, company);
      }
    });
  }
}
