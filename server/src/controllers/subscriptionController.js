import * as companyModel from '../models/companyModel.js';
import * as subscriptionModel from '../models/subscriptionModel.js';

/** The store is called before the transaction starts, so that no lock waits for it. */
export async function verifyPurchase({ companyId, body, services }) {
  const { plan, expiresAt } = await services.purchaseVerifier.verifyPurchase(body);
  await services.database.runTransaction(async (db) => {
    await companyModel.lockCompany(db, companyId);
    await subscriptionModel.updateCompanyPlan(db, { companyId, plan, planExpiresAt: expiresAt });
  });
  return { plan, renewsAt: expiresAt };
}
