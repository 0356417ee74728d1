import { createCustomer } from '@hoistbook/server/src/controllers/customerController.js';
import { createJobTemplate } from '@hoistbook/server/src/controllers/jobTemplateController.js';
import { createVehicle } from '@hoistbook/server/src/controllers/vehicleController.js';

import { createDemoCompany, DEMO_COMPANY, renewDemoPlan } from './createDemoCompany.js';
import { DEMO_CUSTOMER_DETAILS, DEMO_STREETS, DEMO_VEHICLES } from './demoCustomers.js';
import { DEMO_JOBS } from './demoJobs.js';
import { getTimestampOnDay } from './demoTime.js';
import { DEMO_VISITS, HISTORY_DAY_COUNT } from './demoVisits.js';
import { seedDemoOrder } from './seedDemoOrder.js';
import { seedDemoReminders } from './seedDemoReminders.js';

const SETUP_DAY = -HISTORY_DAY_COUNT - 5;

function buildCustomer(name, index) {
  return {
    name,
    phone: `(217) 555-01${50 + index}`,
    email: `${name
      .normalize('NFD')
      .toLowerCase()
      .replaceAll(' ', '.')
      .replace(/[^a-z.]/g, '')}@mail.example`,
    address: `${18 + index * 37} ${DEMO_STREETS[index % DEMO_STREETS.length]}, Springfield`,
    ...DEMO_CUSTOMER_DETAILS[name],
  };
}

async function seedVehicles({ write }) {
  const writtenAt = getTimestampOnDay(SETUP_DAY, 8);
  const customersByName = {};
  const vehicles = [];
  for (const [index, [customerName, plate, year, make, model, color]] of DEMO_VEHICLES.entries()) {
    if (!customersByName[customerName]) {
      const body = buildCustomer(customerName, index);
      customersByName[customerName] = { ...body, id: await write(createCustomer, { body, writtenAt }) };
    }
    const customer = customersByName[customerName];
    const identifiers = plate ? { plate, vin: `2T3W1RFV0KW${String(index).padStart(6, '0')}` } : { hasPlate: false };
    const body = { ...identifiers, customerId: customer.id, year, make, model, color };
    vehicles.push({ ...body, plate, index, customer, id: await write(createVehicle, { body, writtenAt }) });
  }
  return vehicles;
}

/** Resolves to the ids of the saved jobs, by name. */
async function seedJobTemplates({ write }) {
  const writtenAt = getTimestampOnDay(SETUP_DAY, 8);
  const templateIdsByName = {};
  for (const { name, lines } of Object.values(DEMO_JOBS)) {
    templateIdsByName[name] = await write(createJobTemplate, { body: { name, lines }, writtenAt });
  }
  return templateIdsByName;
}

/** Creates the demo shop in one transaction, unless the database already has it. */
export async function seedDemoShop(services) {
  await renewDemoPlan(services);
  await services.database.runTransaction(async (db) => {
    await db.execute('SELECT pg_advisory_xact_lock(hashtext($1))', [DEMO_COMPANY.id]);
    if (await db.queryRow('SELECT id FROM companies WHERE id = $1', [DEMO_COMPANY.id])) {
      return;
    }
    const emptyShop = await createDemoCompany(db, services);
    const templateIdsByName = await seedJobTemplates(emptyShop);
    const shop = { ...emptyShop, templateIdsByName, vehicles: await seedVehicles(emptyShop) };
    for (const visit of DEMO_VISITS) {
      await seedDemoOrder(shop, visit);
    }
    await seedDemoReminders(db, shop);
  });
}
