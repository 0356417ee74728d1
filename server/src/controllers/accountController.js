import * as companyModel from '../models/companyModel.js';
import * as membershipModel from '../models/membershipModel.js';
import * as userModel from '../models/userModel.js';

export async function getAccount({ db, userId }) {
  return {
    user: await userModel.findUser(db, userId),
    memberships: await membershipModel.listUserMemberships(db, userId),
  };
}

/** The name is part of the user's member record in each company, so each of those gets a new syncVersion. */
export async function renameUser({ db, userId }, displayName) {
  await userModel.updateDisplayName(db, { userId, displayName });
  for (const { companyId } of await membershipModel.listUserMemberships(db, userId)) {
    const syncVersion = await companyModel.takeSyncVersion(db, companyId);
    await membershipModel.updateSyncVersion(db, { companyId, userId, syncVersion });
  }
}

export async function updateAccount(context) {
  await renameUser(context, context.body.displayName);
}
