import * as companyModel from '../models/companyModel.js';
import * as deletedAccountModel from '../models/deletedAccountModel.js';
import * as fileDeletionModel from '../models/fileDeletionModel.js';
import * as membershipModel from '../models/membershipModel.js';
import * as sessionModel from '../models/sessionModel.js';
import * as syncModel from '../models/syncModel.js';
import * as userModel from '../models/userModel.js';
import { ConflictError } from '../utils/errors.js';
import { purgeDeletedCompanyFiles } from './companyFiles.js';
import { enqueueDeletion } from './deletionQueue.js';

/** Makes the company's other phones drop the member, and show the member's open orders as unassigned. */
async function leaveCompany(db, { companyId, userId, membershipId, syncVersion }) {
  await membershipModel.unassignOpenOrders(db, { companyId, userId, syncVersion });
  await syncModel.insertTombstones(db, { companyId, recordType: 'member', recordIds: [membershipId], syncVersion });
}

function assertCompaniesConfirmed(ownedCompanies, confirmedCompanyIds) {
  const unconfirmedCompany = ownedCompanies.find(({ companyId }) => !confirmedCompanyIds.includes(companyId));
  if (unconfirmedCompany) {
    throw new ConflictError('companies_changed', `companyIds lacks the owned company ${unconfirmedCompany.companyId}`);
  }
}

/** With `confirmedCompanyIds`, throws when the user owns any other company. */
export async function deleteAccountRows(db, { userId, confirmedCompanyIds }) {
  await userModel.lockUser(db, userId);
  const companies = await companyModel.listUserCompanies(db, userId);
  if (confirmedCompanyIds) {
    const ownedCompanies = companies.filter(({ ownerId }) => ownerId === userId);
    assertCompaniesConfirmed(ownedCompanies, confirmedCompanyIds);
  }
  for (const { companyId, ownerId, membershipId } of companies) {
    // `syncVersion` is undefined when the company's owner has deleted it since the list was read.
    const syncVersion = await companyModel.takeSyncVersion(db, companyId);
    if (ownerId === userId) {
      await fileDeletionModel.insertPendingDeletion(db, companyId);
    } else if (syncVersion) {
      await leaveCompany(db, { companyId, userId, membershipId, syncVersion });
    }
  }
  await sessionModel.lockUserSessions(db, userId);
  await deletedAccountModel.insertDeletedAccountTokens(db, userId);
  await userModel.deleteUser(db, userId);
}

/** Files are deleted after the commit. If that is interrupted, the hourly job finishes it. */
export async function deleteAccount({ services, userId, body }) {
  await enqueueDeletion(userId, () =>
    services.database.runLongTransaction((db) =>
      deleteAccountRows(db, { userId, confirmedCompanyIds: body.companyIds }),
    ),
  );
  await purgeDeletedCompanyFiles(services);
}
