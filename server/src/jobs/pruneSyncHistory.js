import { DAY_MS } from '@hoistbook/domain';

import * as pruningModel from '../models/pruningModel.js';

const RETENTION_DAYS = 90;
const MAX_KEY_AGE_DAYS = 400;

const getTimeDaysAgo = (dayCount) => new Date(Date.now() - dayCount * DAY_MS);

export async function pruneSyncHistory({ database }) {
  const createdBefore = getTimeDaysAgo(RETENTION_DAYS);
  await database.runLongTransaction((db) => pruningModel.deleteExpiredKeys(db, getTimeDaysAgo(MAX_KEY_AGE_DAYS)));
  await database.runLongTransaction((db) => pruningModel.deleteConfirmedKeys(db, createdBefore));
  for (const range of await pruningModel.listPrunableVersions(database, createdBefore)) {
    await database.scopeTo(range.companyId).runTransaction((db) => pruningModel.pruneDeletions(db, range));
  }
}
