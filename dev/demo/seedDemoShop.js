import { createCustomer } from '@hoistbook/server/src/controllers/customerController.js';
import { createJobTemplate } from '@hoistbook/server/src/controllers/jobTemplateController.js';
import { createOrder } from '@hoistbook/server/src/controllers/orderController.js';
import { createVehicle } from '@hoistbook/server/src/controllers/vehicleController.js';

import { createDemoCompany, DEMO_COMPANY, renewDemoPlan } from './createDemoCompany.js';
import { DEMO_STREETS, DEMO_VEHICLES } from './demoCustomers.js';
import { DEMO_BOOKINGS, DEMO_JOBS, DEMO_OPEN_ORDERS } from './demoJobs.js';
import { getTimeOnDay } from './demoTime.js';
import { seedDemoOrder } from './seedDemoOrder.js';
import { seedDemoReminders } from './seedDemoReminders.js';

const HISTORY_ORDER_COUNT = 140;
const HISTORY_DAY_COUNT = 365;
const FLEET_CUSTOMER_NAME = 'Lakeview Roofing';
const HOUR_MS = 60 * 60 * 1000;
const PAYMENT_METHOD_CYCLE = ['card', 'card', 'cash', 'card', 'transfer', 'card', 'cash'];

function calculateMileage(vehicle, dayOffset) {
  const dailyMiles = 22 + (vehicle.index % 9);
  return ((new Date().getFullYear() - vehicle.year) * 365 + dayOffset) * dailyMiles;
}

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
    paymentTermDays: name === FLEET_CUSTOMER_NAME ? 30 : null,
  };
}

async function seedVehicles({ write }) {
  const writtenAt = new Date(getTimeOnDay(-HISTORY_DAY_COUNT - 5, 8)).toISOString();
  const customerIdsByName = {};
  const vehicles = [];
  for (const [index, [customerName, plate, year, make, model, color]] of DEMO_VEHICLES.entries()) {
    customerIdsByName[customerName] ??= await write(createCustomer, {
      body: buildCustomer(customerName, index),
      writtenAt,
    });
    const vin = `2T3W1RFV0KW${String(index).padStart(6, '0')}`;
    const body = { customerId: customerIdsByName[customerName], plate, vin, year, make, model, color };
    vehicles.push({ ...body, index, customerName, id: await write(createVehicle, { body, writtenAt }) });
  }
  return vehicles;
}

/** Resolves to the ids of the saved jobs, by name. */
async function seedJobTemplates({ write }) {
  const writtenAt = new Date(getTimeOnDay(-HISTORY_DAY_COUNT - 5, 8)).toISOString();
  const templateIdsByName = {};
  for (const { name, lines } of Object.values(DEMO_JOBS)) {
    templateIdsByName[name] = await write(createJobTemplate, { body: { name, lines }, writtenAt });
  }
  return templateIdsByName;
}

/** The prime multipliers and moduli vary the vehicles, jobs and outcomes without a random generator. */
async function seedHistory(shop, vehicles) {
  const jobs = Object.values(DEMO_JOBS);
  for (let index = 0; index < HISTORY_ORDER_COUNT; index += 1) {
    const remainingCount = HISTORY_ORDER_COUNT - index;
    const openedDay = -3 - Math.round(HISTORY_DAY_COUNT * (remainingCount / HISTORY_ORDER_COUNT) ** 1.3);
    const eligibleVehicles = openedDay > -45 ? vehicles.slice(DEMO_OPEN_ORDERS.length) : vehicles;
    const vehicle = eligibleVehicles[(index * 7) % eligibleVehicles.length];
    const isOnAccount = vehicle.customerName === FLEET_CUSTOMER_NAME && openedDay > -75;
    const partialPayment = remainingCount === 4 || remainingCount === 12 ? '50.00' : undefined;
    await seedDemoOrder(shop, {
      vehicle,
      job: jobs[((index * 5) % 13) % jobs.length],
      status: index % 11 === 5 ? 'cancelled' : 'delivered',
      openedAt: getTimeOnDay(openedDay, 8 + (index % 3)),
      endedAt: getTimeOnDay(openedDay + (index % 3), 18),
      intakeMileage: calculateMileage(vehicle, openedDay),
      assignedTo: index % 4 === 0 ? shop.owner.id : shop.technician.id,
      paymentMethod: PAYMENT_METHOD_CYCLE[index % PAYMENT_METHOD_CYCLE.length],
      amountPaid: isOnAccount ? '0.00' : partialPayment,
    });
  }
}

async function seedOpenOrders(shop, vehicles) {
  const assignees = [null, shop.technician, shop.technician, shop.manager, shop.technician, shop.owner];
  for (const [index, { job, status, openedDay, promisedDay, holdReason }] of [
    ...DEMO_OPEN_ORDERS.entries(),
  ].reverse()) {
    const openedAt = Math.min(getTimeOnDay(openedDay, 8), Date.now() - HOUR_MS);
    await seedDemoOrder(shop, {
      vehicle: vehicles[index],
      job,
      status,
      holdReason,
      openedAt,
      endedAt: openedAt + 8 * HOUR_MS,
      intakeMileage: calculateMileage(vehicles[index], openedDay),
      assignedTo: assignees[index % assignees.length]?.id,
      promisedAt: promisedDay === undefined ? null : new Date(getTimeOnDay(promisedDay, 17)).toISOString(),
    });
  }
}

async function seedBookings({ manager, write }, vehicles) {
  for (const [index, { job, bookedDay, bookedHour }] of DEMO_BOOKINGS.entries()) {
    const { id: vehicleId, customerId } = vehicles.at(-1 - index);
    const bookedFor = new Date(getTimeOnDay(bookedDay, bookedHour)).toISOString();
    await write(createOrder, {
      user: manager,
      body: { customerId, vehicleId, complaint: job.complaint, arrivedAt: null, bookedFor },
      writtenAt: new Date().toISOString(),
    });
  }
}

/** Creates the demo shop in one transaction, unless the database already has it. */
export async function seedDemoShop(services) {
  await services.database.runTransaction(async (db) => {
    await db.execute('SELECT pg_advisory_xact_lock(hashtext($1))', [DEMO_COMPANY.id]);
    if (await db.queryRow('SELECT id FROM companies WHERE id = $1', [DEMO_COMPANY.id])) {
      return;
    }
    const emptyShop = await createDemoCompany(db, services);
    const shop = { ...emptyShop, templateIdsByName: await seedJobTemplates(emptyShop) };
    const vehicles = await seedVehicles(shop);
    await seedHistory(shop, vehicles);
    await seedOpenOrders(shop, vehicles);
    await seedBookings(shop, vehicles);
    await seedDemoReminders(db, shop);
  });
  await renewDemoPlan(services);
}
