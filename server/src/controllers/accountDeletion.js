import * as companyModel from '../models/companyModel.js';
import * as fileDeletionModel from '../models/fileDeletionModel.js';
import * as membershipModel from '../models/membershipModel.js';
import * as syncModel from '../models/syncModel.js';
import * as userModel from '../models/userModel.js';
import { purgeDeletedCompanyFiles } from './companyFiles.js';

/** Makes the company's other phones drop the member, and show the member's open orders as unassigned. */
async function leaveCompany(db, { companyId, userId, membershipId, syncVersion }) {
  await membershipModel.unassignOpenOrders(db, { companyId, userId, syncVersion });
  await syncModel.insertTombstones(db, { companyId, recordType: 'member', recordIds: [membershipId], syncVersion });
}

async function deleteAccountRows(db, userId) {
  await userModel.lockUser(db, userId);
  for (const { companyId, ownerId, membershipId } of await companyModel.listUserCompanies(db, userId)) {
    // `lock` is undefined when the company's owner has deleted it since the list was read.
    const lock = await companyModel.lockCompany(db, companyId);
    if (ownerId === userId) {
      await fileDeletionModel.insertPendingDeletion(db, companyId);
    } else if (lock) {
      await leaveCompany(db, { companyId, userId, membershipId, syncVersion: lock.syncVersion });
    }
  }
  await userModel.deleteUser(db, userId);
}

/** Files are deleted after the commit. If that is interrupted, the hourly job finishes it. */
export async function deleteAccount({ services, userId }) {
  await services.database.runTransaction((db) => deleteAccountRows(db, userId));
  await purgeDeletedCompanyFiles(services);
}
