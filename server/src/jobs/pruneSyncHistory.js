import { DAY_MS } from '@hoistbook/domain';

import * as pruningModel from '../models/pruningModel.js';

const RETENTION_DAYS = 90;

export async function pruneSyncHistory({ database }) {
  const createdBefore = new Date(Date.now() - RETENTION_DAYS * DAY_MS);
  await database.runLongTransaction((db) => pruningModel.deleteConfirmedKeys(db, createdBefore));
  for (const range of await pruningModel.listPrunableVersions(database, createdBefore)) {
    await database.scopeTo(range.companyId).runTransaction((db) => pruningModel.pruneDeletions(db, range));
  }
}
