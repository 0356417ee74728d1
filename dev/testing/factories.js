// Factories create test data through the HTTP API. Those for an order's children resolve to the updated order.

import { randomBytes, randomUUID } from 'node:crypto';

import { listStatusSteps, PRODUCT_IDS } from '@hoistbook/domain';

import { createApiClient, readBody } from './apiClient.js';

export function buildEmail() {
  return `sam.carter+${randomBytes(6).toString('hex')}@shop.example`;
}

export function buildVehicle(fields) {
  return { plate: randomBytes(4).toString('hex').toUpperCase(), make: 'Toyota', model: 'RAV4', ...fields };
}

export function buildLine(fields) {
  return { kind: 'part', description: 'Front brake pads', qty: '1', unitPrice: '100.00', taxRate: '0', ...fields };
}

export async function getSignInCode(email) {
  const localClient = createApiClient({ extraHeaders: { 'X-Forwarded-For': '127.0.0.1' } });
  const { code } = await readBody(localClient.get('/dev/sign-in-code').query({ email }));
  return code;
}

/** Signs in, and resolves to `{ user, memberships, accessToken, refreshToken, client }`. */
export async function createUser(email = buildEmail()) {
  const client = createApiClient();
  await readBody(client.post('/auth/session', { email }));
  const session = await readBody(client.post('/auth/session', { email, code: await getSignInCode(email) }));
  return { ...session, client: createApiClient(session) };
}

export function setPlan({ client, user }, plan, state = 'active') {
  const purchase = { platform: 'ios', productId: PRODUCT_IDS[plan], purchaseToken: `fake:${plan}:${state}:${user.id}` };
  return readBody(client.post('/subscription/verify', purchase));
}

/** Creates an owner and a company. Resolves to the result of `createUser`, with `company`. */
export async function createShop({ plan = 'basic', ...companyFields } = {}) {
  const owner = await createUser();
  const company = await readBody(owner.client.post('/companies', { name: 'Test Motors', ...companyFields }));
  const shop = {
    ...owner,
    company,
    client: createApiClient({ accessToken: owner.accessToken, companyId: company.id }),
  };
  if (plan !== 'none') {
    await setPlan(shop, plan);
  }
  return shop;
}

/** Invites a new user to `shop`. Resolves to the same shape as `createShop`, with `membership`. */
export async function addMember(shop, role, displayName = 'Diego Alvarez') {
  const { code } = await readBody(shop.client.post('/team', { role }));
  const member = await createUser();
  const membership = await readBody(member.client.post('/invites/accept', { code, displayName }));
  const client = createApiClient({ accessToken: member.accessToken, companyId: shop.company.id });
  return { ...member, company: shop.company, membership, client };
}

export function createCustomer(client, fields) {
  return readBody(client.post('/customers', { name: 'Marcus Webb', ...fields }));
}

/** Also creates a customer, unless `customerId` is given. */
export async function createVehicle(client, fields = {}) {
  const customerId = fields.customerId ?? (await createCustomer(client)).id;
  return readBody(client.post('/vehicles', buildVehicle({ ...fields, customerId })));
}

/** Also creates a vehicle, unless `vehicle` is given. */
export async function createOrder(client, { vehicle, ...fields } = {}) {
  const { id: vehicleId, customerId } = vehicle ?? (await createVehicle(client));
  return readBody(client.post('/orders', { customerId, vehicleId, complaint: 'Grinding noise', ...fields }));
}

export function addLine(client, order, fields) {
  return readBody(client.post(`/orders/${order.id}/lines`, buildLine(fields)));
}

export function getOrder(client, order) {
  return readBody(client.get(`/orders/${order.id}`));
}

export function changeStatus(client, order, status, fields) {
  return readBody(client.post(`/orders/${order.id}/status`, { fromStatus: order.status, status, ...fields }));
}

export async function sendQuote(client, order, fields) {
  const id = randomUUID();
  await readBody(client.post('/quotes', { id, orderId: order.id, ...fields }));
  return readBody(client.post(`/quotes/${id}/send`));
}

export function answerQuote(client, order, fields) {
  return readBody(client.patch(`/quotes/${order.quotes.at(-1).id}`, { status: 'accepted', ...fields }));
}

export function addPayment(client, order, fields) {
  return readBody(client.post('/payments', { orderId: order.id, paymentMethod: 'cash', amount: '10.00', ...fields }));
}

export function issueReceipt(client, order, fields) {
  const receipt = { orderId: order.id, paymentMethod: 'card', amountPaid: order.balanceDue, ...fields };
  return readBody(client.post('/receipts', receipt));
}

export function createReminder(client, fields) {
  return readBody(client.post('/reminders', { title: 'Call Marcus', dueAt: '2090-03-01T09:00:00.000Z', ...fields }));
}

const PREREQUISITES_BY_STATUS = { awaiting_approval: sendQuote, in_progress: answerQuote, delivered: issueReceipt };

/** Moves an order that has lines to `targetStatus`, with the quote, approval and receipt that the steps call for. */
export async function advanceOrder(client, order, targetStatus) {
  let currentOrder = order;
  for (const { status } of listStatusSteps(order, targetStatus)) {
    await PREREQUISITES_BY_STATUS[status]?.(client, currentOrder);
    currentOrder = await changeStatus(client, currentOrder, status);
  }
  return currentOrder;
}

/** Creates an order with one line of 100.00, and moves it to `status`. */
export async function createOrderInStatus(client, status, fields) {
  return advanceOrder(client, await addLine(client, await createOrder(client, fields)), status);
}
