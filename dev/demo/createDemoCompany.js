import { createCompany } from '@hoistbook/server/src/controllers/companyController.js';
import { uploadLogo } from '@hoistbook/server/src/controllers/logoController.js';
import { applyPurchase } from '@hoistbook/server/src/controllers/subscriptionChanges.js';
import { lockCompany } from '@hoistbook/server/src/models/companyModel.js';
import { insertMembership } from '@hoistbook/server/src/models/membershipModel.js';
import { findOrCreateUser } from '@hoistbook/server/src/models/userModel.js';

import { DEMO_ACCOUNTS } from './demoAccounts.js';
import { readDemoImage } from './demoImages.js';

export const DEMO_COMPANY = {
  id: 'de300000-0000-4000-8000-000000000001',
  name: 'Northside Auto',
  address: '418 Alder Street, Springfield',
  phone: '(217) 555-0142',
  email: 'service@northside.example',
  taxId: '12-3456789',
  timeZone: new Intl.DateTimeFormat().resolvedOptions().timeZone,
  locale: 'en-US',
  laborRate: '110.00',
  partTaxRate: '0.0825',
  partsMarkupRate: '0.5',
  quoteTerms: 'We will call before doing any work that is not on this quote.',
  receiptTerms: 'Parts and labor are guaranteed for 12 months or 12,000 miles.',
};

/** Creates the company and its members. `write` in the result calls a controller the way a company write does. */
export async function createDemoCompany(db, services) {
  const companyId = DEMO_COMPANY.id;
  const users = [];
  for (const account of DEMO_ACCOUNTS) {
    users.push({ ...account, ...(await findOrCreateUser(db, account)) });
  }
  const [owner, manager, technician] = users;
  await createCompany({ db, services, userId: owner.id, body: DEMO_COMPANY });
  const { company, syncVersion } = await lockCompany(db, companyId);
  for (const { id, role } of [manager, technician]) {
    await insertMembership(db, { companyId, userId: id, role, syncVersion });
  }

  async function write(controller, { user = owner, ...input }) {
    const lock = await lockCompany(db, companyId);
    return controller({ ...lock, ...input, db, services, companyId, userId: user.id, role: user.role });
  }

  await write(uploadLogo, { query: {}, request: { body: await readDemoImage('logo.png') } });
  return { company, owner, manager, technician, write };
}

/** Runs at each start, so that the demo shop never becomes read-only by age. */
export async function renewDemoPlan(services) {
  const owner = await findOrCreateUser(services.database, DEMO_ACCOUNTS[0]);
  await applyPurchase(services, { ownerId: owner.id, platform: 'ios', purchaseToken: 'fake:pro:active:demo' });
}
