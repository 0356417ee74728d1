// The phone's selectors and the API return the same records for the same query.

import { readBody } from '../../../dev/testing/apiClient';
import {
  addLine,
  addMember,
  answerQuote,
  changeStatus,
  createCustomer,
  createOrder,
  createOrderInStatus,
  createShop,
  createVehicle,
  sendQuote,
} from '../../../dev/testing/factories';
import { addCredit } from '../../../dev/testing/receiptFactories';
import { selectMatchingClosedOrders } from '../../src/screens/history/historySelectors';
import { selectMatchingQuoteItems } from '../../src/screens/quotes/quoteSearch';
import { selectMatchingOpenOrders } from '../../src/store/orderSearch';
import { selectMatchingCustomers, selectMatchingVehicles } from '../../src/store/recordSearch';
import { selectVehicles } from '../../src/store/recordSelectors';
import { listServerRecords, openStore } from '../support/syncedStore';

const CIVIC_VIN = '1HGCM82633A004352';
const GOLF_VIN = 'WVWZZZ1JZXW776644';
const TOW_IN_ID = '6f1b7c1e-52d4-4c0a-9b7e-ffffffffffff';
const TOW_IN_PLATE = '2RRVTHNXTR';

/** Order 1 has Q-000001, R-000001 and C-000001. Its customer was Priya Shah then, and is Priya Nair now. */
async function addDeliveredOrder(client) {
  const { id: customerId } = await createCustomer(client, { name: 'Priya Shah', phone: '+44 7700 900123' });
  const vehicle = await createVehicle(client, {
    customerId,
    plate: 'AB-123',
    vin: CIVIC_VIN,
    year: 2018,
    make: 'Honda',
    model: 'Civic',
  });
  await addCredit(client, await createOrderInStatus(client, 'delivered', { vehicle }));
  await readBody(client.patch(`/customers/${customerId}`, { name: 'Priya Nair' }));
}

/** Order 2 has Q-000002, which Dana Okafor approved. */
async function addAssignedOrder(client, assignedTo) {
  const { id: customerId } = await createCustomer(client, { name: 'David Ford', phone: '(217) 555-0188' });
  const vehicle = await createVehicle(client, { customerId, plate: 'R-19', make: 'Škoda', model: 'Fabia' });
  const order = await createOrder(client, { vehicle, assignedTo, complaint: 'Battery is flat' });
  await addLine(client, order, { description: 'Alternator' });
  await answerQuote(client, await sendQuote(client, order), { approvedByName: 'Dana Okafor' });
}

/** Order 3 is open and unassigned, for a vehicle without a plate. */
async function addTowIn(client) {
  const { id: customerId } = await createCustomer(client, { name: 'Ana Davis' });
  const vehicle = await createVehicle(client, {
    id: TOW_IN_ID,
    customerId,
    hasPlate: false,
    make: 'Ford',
    model: 'Focus',
  });
  await createOrder(client, { vehicle });
}

/** Order 4 is cancelled. Its customer and vehicle are deleted. */
async function addOrderOfDeletedCustomer(client) {
  const { id: customerId } = await createCustomer(client, { name: 'Zoe Park', phone: '(312) 864-2000' });
  const vehicle = await createVehicle(client, { customerId, plate: 'XY-7', vin: GOLF_VIN, make: 'VW', model: 'Golf' });
  await changeStatus(client, await createOrder(client, { vehicle }), 'cancelled');
  await readBody(client.delete(`/customers/${customerId}`));
}

const usersByRole = {};

beforeAll(async () => {
  const owner = await createShop();
  const staff = await addMember(owner, 'staff');
  await addDeliveredOrder(owner.client);
  await addAssignedOrder(owner.client, staff.user.id);
  await addTowIn(owner.client);
  await addOrderOfDeletedCustomer(owner.client);
  for (const [role, user] of Object.entries({ owner, staff })) {
    usersByRole[role] = { ...user, state: (await openStore(user)).store.getState() };
  }
});

function describeResults({ orders, customers, vehicles }) {
  return [orders.map(({ number }) => number), customers.map(({ name }) => name), vehicles.map(({ model }) => model)];
}

function searchPhone({ state }, query) {
  return describeResults({
    orders: [...selectMatchingOpenOrders(state, query), ...selectMatchingClosedOrders(state, query)],
    customers: selectMatchingCustomers(state, query),
    vehicles: selectMatchingVehicles(state, query),
  });
}

async function searchApi(user, query) {
  const listRecords = (path) => listServerRecords(user, `${path}?search=${encodeURIComponent(query)}`);
  return describeResults({
    orders: await listRecords('/orders'),
    customers: await listRecords('/customers'),
    vehicles: await listRecords('/vehicles'),
  });
}

const CIVIC = [[1], ['Priya Nair'], ['Civic']];
const FABIA = [[2], ['David Ford'], ['Fabia']];
const FOCUS = [[3], ['Ana Davis'], ['Focus']];
const GOLF = [[4], [], []];
const NO_RESULTS = [[], [], []];

describe.each([
  ['the phone', searchPhone],
  ['the API', searchApi],
])('%s', (name, searchRecords) => {
  test.each([
    ['owner', 'ab123', CIVIC],
    ['owner', CIVIC_VIN, CIVIC],
    ['owner', 'a004352', CIVIC],
    ['owner', 'honda', CIVIC],
    ['owner', '2018 civic nair', CIVIC],
    ['owner', '07700 900', CIVIC],
    ['owner', 'priya shah', CIVIC],
    ['owner', '#1', CIVIC],
    ['owner', 'q-1', CIVIC],
    ['owner', 'R-0001', CIVIC],
    ['owner', 'C-1', CIVIC],
    [
      'owner',
      'r-1',
      [
        [1, 2],
        ['Priya Nair', 'David Ford'],
        ['Civic', 'Fabia'],
      ],
    ],
    ['owner', 'skoda', FABIA],
    ['owner', '+1 217 555', FABIA],
    ['owner', 'okafor', FABIA],
    ['owner', 'order 2', FABIA],
    ['owner', 'Q-2', FABIA],
    ['owner', 'batteries', [[2], [], []]],
    ['owner', 'davis', FOCUS],
    ['owner', 'zoe golf', GOLF],
    ['owner', GOLF_VIN, GOLF],
    ['owner', '#4', GOLF],
    ['owner', '864 2000', NO_RESULTS],
    ['owner', '#5', NO_RESULTS],
    ['owner', 'honda davis', NO_RESULTS],
    ['owner', TOW_IN_PLATE, NO_RESULTS],
    ['staff', CIVIC_VIN, CIVIC],
    ['staff', '#2', FABIA],
    ['staff', '#3', NO_RESULTS],
    ['staff', 'Q-2', NO_RESULTS],
    ['staff', '555 0188', NO_RESULTS],
    ['staff', 'okafor', NO_RESULTS],
  ])('for the role %s, "%s" finds %j', async (role, query, expectedResults) => {
    expect(await searchRecords(usersByRole[role], query)).toEqual(expectedResults);
  });
});

test('every keystroke finds the same records on the phone and in the API', async () => {
  const queries = ['ford', 'dana', '0770', 'r-19', 'pads'];
  const sortResults = (results) => results.map((values) => [...values].sort());

  for (const user of Object.values(usersByRole)) {
    for (const query of queries.flatMap((text) => Array.from(text, (letter, index) => text.slice(0, index + 1)))) {
      expect([query, sortResults(searchPhone(user, query))]).toEqual([
        query,
        sortResults(await searchApi(user, query)),
      ]);
    }
  }
});

test('TOW_IN_PLATE is the generated plate', () => {
  expect(selectVehicles(usersByRole.owner.state).map(({ plate }) => plate)).toContain(TOW_IN_PLATE);
});

test.each([
  ['honda', ['Q-000001']],
  ['okafor', ['Q-000002']],
  ['q-2', ['Q-000002']],
  ['#1', ['Q-000001']],
  ['r-1', ['Q-000001', 'Q-000002']],
])('in Quotes, "%s" finds %j', (query, expectedNumbers) => {
  const items = selectMatchingQuoteItems(usersByRole.owner.state, query);

  expect(items.map(({ quote }) => quote.number)).toEqual(expectedNumbers);
});

test('a customer named Ford comes before the owner of a Ford', () => {
  const customers = selectMatchingCustomers(usersByRole.owner.state, 'ford');

  expect(customers.map(({ name }) => name)).toEqual(['David Ford', 'Ana Davis']);
});
