// Requests and phones read only `companies.plan` and `plan_expires_at`. This file derives those two from the owner's
// subscriptions, always in a transaction that holds the lock of the owner's user row.

import { getCompanyCoverage, getEffectivePlan, PLAN_LIMITS } from '@hoistbook/domain';

import * as companyModel from '../models/companyModel.js';
import * as subscriptionModel from '../models/subscriptionModel.js';
import * as userModel from '../models/userModel.js';
import { requireRecord } from '../utils/assertions.js';
import { PlanLimitError } from '../utils/errors.js';

/** Returns each company of the owner with the `coverage` that it should have now. */
async function listCoverages(db, ownerId) {
  const subscriptions = await subscriptionModel.listSubscriptions(db, ownerId);
  const companies = await subscriptionModel.listOwnedCompanies(db, ownerId);
  return companies.map((company) => ({
    company,
    coverage: getCompanyCoverage({ subscriptions, isBasicCompany: company.isBasicCompany }, Date.now()),
  }));
}

/** Updates only the companies whose plan changes, so that a recheck without changes causes no sync. */
async function applyCoverages(db, coverages) {
  for (const { company, coverage } of coverages) {
    if (coverage.plan !== company.plan || coverage.planExpiresAt !== company.planExpiresAt) {
      await companyModel.takeSyncVersion(db, company.id);
      await subscriptionModel.updateCompanyPlan(db, { companyId: company.id, ...coverage });
    }
  }
}

export async function refreshCoverage(db, ownerId) {
  await applyCoverages(db, await listCoverages(db, ownerId));
}

/** Runs the optional `changeSubscriptions(db)`, and updates the plan of the owner's companies in the same transaction. */
export function updateCoverage(database, ownerId, changeSubscriptions) {
  return database.scopeTo(ownerId).runTransaction(async (db) => {
    requireRecord(await userModel.lockUser(db, ownerId), 'user', ownerId);
    await changeSubscriptions?.(db);
    await refreshCoverage(db, ownerId);
  });
}

/** Gives a company that was just inserted its owner's plan, or throws when that plan allows no further company. */
export async function applyPlanToNewCompany(db, { ownerId, companyId }) {
  const coverages = await listCoverages(db, ownerId);
  // Every subscription covers the Basic company, so its plan is the owner's plan.
  const { coverage } = coverages.find(({ company }) => company.isBasicCompany);
  const companyLimit = PLAN_LIMITS[getEffectivePlan(coverage, Date.now())].companies;
  if (coverages.length > companyLimit) {
    throw new PlanLimitError('companies', `the plan of owner ${ownerId} allows ${companyLimit} companies`);
  }
  await applyCoverages(
    db,
    coverages.filter(({ company }) => company.id === companyId),
  );
}
