import * as companyModel from '../models/companyModel.js';
import * as fileDeletionModel from '../models/fileDeletionModel.js';
import * as userModel from '../models/userModel.js';
import { purgeDeletedCompanyFiles } from './companyFiles.js';
import { enqueueDeletion } from './deletionQueue.js';
import { refreshCoverage } from './planCoverage.js';

/** If Basic covered the company, it then covers the owner's oldest one. */
async function deleteCompanyRows(db, { userId, companyId }) {
  await userModel.lockUser(db, userId);
  if (await companyModel.deleteCompany(db, companyId)) {
    await fileDeletionModel.insertPendingDeletion(db, companyId);
    await refreshCoverage(db, userId);
  }
}

/** Files are deleted after the commit. If that is interrupted, the hourly job finishes it. */
export async function deleteCompany({ services, userId, companyId }) {
  await enqueueDeletion(userId, () =>
    services.database.runLongTransaction((db) => deleteCompanyRows(db, { userId, companyId })),
  );
  await purgeDeletedCompanyFiles(services);
}
