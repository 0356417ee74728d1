import { randomUUID } from 'node:crypto';

import { COMPANY_DEFAULTS, getLoweredCounterErrors } from '@hoistbook/domain';

import * as companyModel from '../models/companyModel.js';
import * as membershipModel from '../models/membershipModel.js';
import { assertWriteIsNewest } from '../utils/assertions.js';
import { ConflictError, ValidationError } from '../utils/errors.js';
import { renameUser } from './accountController.js';
import { applyPlanToNewCompany } from './planCoverage.js';

export function findVisibleCompany({ db, userId }, companyId) {
  return companyModel.findMemberCompany(db, { companyId, userId });
}

export function getCompany({ company }) {
  return company;
}

export async function createCompany(context) {
  const { db, userId, body } = context;
  const companyId = body.id ?? randomUUID();
  if (body.displayName) {
    await renameUser(context, body.displayName);
  }
  await companyModel.insertCompany(db, { ...COMPANY_DEFAULTS, ...body, id: companyId, ownerId: userId });
  const { syncVersion } = await companyModel.lockCompany(db, companyId);
  await membershipModel.insertMembership(db, { companyId, userId, role: 'owner', syncVersion });
  await applyPlanToNewCompany(db, { ownerId: userId, companyId });
  return companyId;
}

function assertCountersNotLowered({ company, body }) {
  const fieldErrors = getLoweredCounterErrors(company, body);
  if (Object.keys(fieldErrors).length > 0) {
    throw new ValidationError(fieldErrors);
  }
}

async function assertCurrencyUnlocked({ db, companyId }) {
  if (await companyModel.hasActiveReceiptOrPayment(db, companyId)) {
    throw new ConflictError('currency_locked', `company ${companyId} has a non-void receipt or payment`);
  }
}

export async function updateCompany(context) {
  const { db, company, body, writtenAt } = context;
  const updatedCompany = { ...company, ...body };
  assertWriteIsNewest(writtenAt, company);
  assertCountersNotLowered(context);
  if (updatedCompany.currency !== company.currency) {
    await assertCurrencyUnlocked(context);
  }
  await companyModel.updateCompany(db, { company: updatedCompany, writtenAt });
  return company.id;
}
