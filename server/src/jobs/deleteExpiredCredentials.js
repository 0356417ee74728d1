import * as expiryModel from '../models/expiryModel.js';

export async function deleteExpiredCredentials({ database }) {
  await expiryModel.deleteExpiredSignInCodes(database);
  await expiryModel.deleteExpiredInvites(database);
  await expiryModel.deleteExpiredSessions(database);
  await expiryModel.deleteExpiredRefreshTokens(database);
  await expiryModel.deleteExpiredDeletionHashes(database);
  await expiryModel.deleteExpiredRateLimits(database);
}
