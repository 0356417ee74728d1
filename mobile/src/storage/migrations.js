// The migrations of each stored format, oldest first. A format's version is one more than its number of migrations.
// They run when a value is read at launch, and the result is stored with the value's next change. So an interrupted
// launch damages nothing. Never edit or remove a released migration.

import { migrateRecordToVersion2 } from './cacheVersion2';
import { migrateSummariesToVersion2 } from './reportsVersion2';

export const MIGRATIONS = {
  /** Takes the session. */
  session: [],
  /** Takes a record and its table's name, or the company and "company". */
  cache: [migrateRecordToVersion2],
  /** Takes an entry. */
  outbox: [
    (entry) => ({ ...entry, type: entry.type === 'markReadyForQuote' ? 'reportFoundWork' : entry.type, company: null }),
  ],
  /** Takes an upload. */
  uploads: [],
  /** Takes the stored report summaries. */
  reports: [migrateSummariesToVersion2],
  /** Takes any other value, such as a logo, a purchase or the clock offset. */
  other: [],
};
