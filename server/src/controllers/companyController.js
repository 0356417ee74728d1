import { randomUUID } from 'node:crypto';

import { COMPANY_DEFAULTS, COUNTER_FIELD_NAMES, getLoweredCounterErrors } from '@hoistbook/domain';

import { raiseRecordedCounters } from '../backups/counters.js';
import * as companyModel from '../models/companyModel.js';
import * as membershipModel from '../models/membershipModel.js';
import { ConflictError, ValidationError } from '../utils/errors.js';
import { redactCompany } from '../utils/redaction.js';
import { renameUser } from './accountController.js';
import { editRecord } from './conflicts.js';
import { applyPlanToNewCompany } from './planCoverage.js';

export function findVisibleCompany({ db, userId }, companyId) {
  return companyModel.findMemberCompany(db, { companyId, userId });
}

export function getCompany({ company, role }) {
  return redactCompany(company, role);
}

export async function createCompany(context) {
  const { db, userId, body } = context;
  const companyId = body.id ?? randomUUID();
  if (body.displayName) {
    await renameUser(context, body.displayName);
  }
  await companyModel.insertCompany(db, { ...COMPANY_DEFAULTS, ...body, id: companyId, ownerId: userId });
  const syncVersion = await companyModel.takeSyncVersion(db, companyId);
  await membershipModel.insertMembership(db, { companyId, userId, role: 'owner', syncVersion });
  await applyPlanToNewCompany(db, { ownerId: userId, companyId });
  return companyId;
}

function assertCountersNotLowered(company, changes) {
  const fieldErrors = getLoweredCounterErrors(company, changes);
  if (Object.keys(fieldErrors).length > 0) {
    throw new ValidationError(fieldErrors);
  }
}

async function assertCurrencyUnlocked({ db, companyId }) {
  if (await companyModel.hasActiveReceiptOrPayment(db, companyId)) {
    throw new ConflictError('currency_locked', `company ${companyId} has a non-void receipt or payment`);
  }
}

export function updateCompany(context) {
  const { db, services, company, syncVersion } = context;
  return editRecord(context, { recordType: 'company', record: company }, async (changes) => {
    const updatedCompany = { ...company, ...changes };
    assertCountersNotLowered(company, changes);
    if (updatedCompany.currency !== company.currency) {
      await assertCurrencyUnlocked(context);
    }
    await companyModel.updateCompany(db, { ...updatedCompany, recordVersion: syncVersion });
    // An owner can raise a counter by more than a restore skips.
    if (COUNTER_FIELD_NAMES.some((name) => updatedCompany[name] > company[name])) {
      await raiseRecordedCounters(services.mediaStorage, updatedCompany);
    }
  });
}
