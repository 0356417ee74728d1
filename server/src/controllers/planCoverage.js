import { getEffectivePlan, PLAN_LIMITS } from '@hoistbook/domain';

import * as subscriptionModel from '../models/subscriptionModel.js';
import { PlanLimitError } from '../utils/errors.js';

/** Gives a company that was just inserted its owner's plan, or throws when that plan allows no further company. */
export async function applyPlanToNewCompany(db, { ownerId, companyId }) {
  const companies = await subscriptionModel.listOwnedCompanies(db, ownerId);
  const [oldestCompany] = companies;
  const companyLimit = PLAN_LIMITS[getEffectivePlan(oldestCompany, Date.now())].companies;
  if (companies.length > companyLimit) {
    throw new PlanLimitError('companies', `the plan of owner ${ownerId} allows ${companyLimit} companies`);
  }
  await subscriptionModel.updateCompanyPlan(db, { ...oldestCompany, companyId });
}
