import * as companyModel from '../models/companyModel.js';
import * as fileDeletionModel from '../models/fileDeletionModel.js';
import * as userModel from '../models/userModel.js';
import { purgeDeletedCompanyFiles } from './companyFiles.js';
import { refreshCoverage } from './planCoverage.js';

/** If Basic covered the company, it then covers the owner's oldest one. Files are deleted after the commit. */
export async function deleteCompany({ services, userId, companyId }) {
  await services.database.runLongTransaction(async (db) => {
    await userModel.lockUser(db, userId);
    if (await companyModel.deleteCompany(db, companyId)) {
      await fileDeletionModel.insertPendingDeletion(db, companyId);
      await refreshCoverage(db, userId);
    }
  });
  await purgeDeletedCompanyFiles(services);
}
