// One valid request for each route. A case is `[route, access, prepareRequest?]`. `prepareRequest` takes the result of
// `createCaseContext`, creates the records that the request needs, and resolves to `{ params, query, body }`.

import { randomUUID } from 'node:crypto';

import { readBody } from '../../../dev/testing/apiClient.js';
import * as factories from '../../../dev/testing/factories.js';
import { importFile } from '../../../dev/testing/importFactories.js';
import { buildJobTemplate, createJobTemplate } from '../../../dev/testing/jobFactories.js';
import { decodeDataUrl, RED_LOGO_DATA_URL, uploadLogo } from '../../../dev/testing/logoImages.js';
import { addMedia, buildMedia, MEDIA_FIXTURES, reserveUpload } from '../../../dev/testing/mediaFactories.js';
import { createDraft, createOrderWithDeclinedWipers } from '../../../dev/testing/quoteFactories.js';
import { addCredit, prepareOverpaymentMove } from '../../../dev/testing/receiptFactories.js';

const { photo, thumbnail } = MEDIA_FIXTURES;

/** Resolves to a Pro shop with a `technician`, to whom the orders of the cases are assigned. */
export async function createCaseContext() {
  const shop = await factories.createShop({ plan: 'pro' });
  return { ...shop, technician: await factories.addMember(shop, 'staff') };
}

const getCompany = ({ company }) => company;
const createCustomer = ({ client }) => factories.createCustomer(client);
const createVehicle = ({ client }) => factories.createVehicle(client);
const createTemplate = ({ client }) => createJobTemplate(client);
const createReminder = ({ client }) => factories.createReminder(client);
const createInvite = ({ client }) => readBody(client.post('/team', { role: 'staff' }));
const createMembership = async (shop) => (await factories.addMember(shop, 'staff')).membership;
const createOrder = ({ client, technician }, status = 'diagnosing') =>
  factories.createOrderInStatus(client, status, { assignedTo: technician.user.id });
const createReadyOrder = (shop) => createOrder(shop, 'ready');
const createQuote = async (shop) => createDraft(shop.client, await createOrder(shop));
const createReceipt = async (shop) => (await createOrder(shop, 'delivered')).receipts[0];
const createPayment = async (shop) => (await createOrder(shop, 'delivered')).payments[0];
const createCredit = async (shop) => (await addCredit(shop.client, await createOrder(shop))).credits[0];
const createCancelledOrder = (shop) => createOrder(shop, 'cancelled');
const createMedia = async (shop) => addMedia(shop.technician.client, await createOrder(shop), { thumbnail });

async function createNote(shop) {
  const { id: orderId } = await createOrder(shop);
  return (await readBody(shop.technician.client.post('/notes', { orderId, text: 'Pads worn' }))).notes[0];
}

const withBody = (body) => () => ({ body });
const withRecord = (createRecord, body) => async (shop) => ({ params: [(await createRecord(shop)).id], body });
const withOrderId =
  (body, createRecord = createOrder) =>
  async (shop) => ({ body: { orderId: (await createRecord(shop)).id, ...body } });

const withLine = (body) => async (shop) => {
  const order = await createOrder(shop);
  return { params: [order.id, order.lines[0].id], body };
};

async function prepareDismissal({ client }) {
  const { vehicleId, quotes } = await createOrderWithDeclinedWipers(client);
  const body = { quoteId: quotes[0].id, lineIds: quotes[0].declinedLineIds, isDismissed: true };
  return { params: [vehicleId], body };
}

const getSignedQuery = (url) => Object.fromEntries(new URL(url).searchParams);

async function prepareUpload(shop) {
  const { media, uploadUrl } = await reserveUpload(shop.client, await createOrder(shop));
  return { params: [media.id], query: getSignedQuery(uploadUrl), body: photo.content };
}

async function prepareDownload(shop) {
  const { id } = await createMedia(shop);
  return { params: [id], query: getSignedQuery((await readBody(shop.client.get(`/media/${id}`))).url) };
}

async function prepareNewOrder(shop) {
  const { id: vehicleId, customerId } = await createVehicle(shop);
  return { body: { vehicleId, customerId, complaint: 'Squeal' } };
}

const prepareEmail = () => ({ body: { email: factories.buildEmail() } });
const prepareRefreshToken = async () => ({ body: { refreshToken: (await factories.createUser()).refreshToken } });
const prepareInviteCode = async () => ({ body: { code: (await createInvite(await factories.createShop())).code } });
const prepareNewVehicle = async (shop) => ({
  body: factories.buildVehicle({ customerId: (await createCustomer(shop)).id }),
});
const prepareLogo = async (shop) => ({ params: (await uploadLogo(shop)).logoStorageKey.split('/logos/') });
const preparePurchase = ({ user }) => ({
  body: { platform: 'ios', productId: 'hoistbook_pro', purchaseToken: `fake:pro:active:${user.id}` },
});
const buildImportFile = () => Buffer.from(`Name\nCustomer ${randomUUID()}`);

export const ROUTE_CASES = [
  ['GET /health', 'public'],
  ['GET /terms', 'public'],
  ['GET /privacy', 'public'],
  ['GET /delete-account', 'public'],
  ['GET /delete-account/confirm', 'public'],
  ['POST /delete-account', 'public', prepareEmail],
  [
    'POST /delete-account/confirm',
    'secret',
    withBody({ email: 'a@shop.example', code: '000000', confirmation: 'DELETE' }),
  ],
  ['POST /auth/session', 'public', prepareEmail],
  ['POST /auth/refresh', 'public', prepareRefreshToken],
  ['DELETE /auth/session', 'user'],
  ['DELETE /auth/sessions', 'user'],
  ['GET /account', 'user'],
  ['PATCH /account', 'user', withBody({ displayName: 'Sam' })],
  ['DELETE /account', 'user', withBody({ confirmation: 'DELETE' })],
  ['GET /account/reminders', 'user'],
  ['POST /companies', 'user', withBody({ name: 'Second Shop' })],
  ['POST /invites/accept', 'user', prepareInviteCode],
  ['GET /companies/:id', 'members', withRecord(getCompany)],
  ['PATCH /companies/:id', 'owner', withRecord(getCompany, { name: 'New Name' })],
  ['DELETE /companies/:id', 'owner', withRecord(getCompany, { confirmation: 'DELETE' })],
  ['PUT /companies/:id/logo', 'owner', withRecord(getCompany, decodeDataUrl(RED_LOGO_DATA_URL))],
  ['DELETE /companies/:id/logo', 'owner', withRecord(getCompany)],
  ['GET /companies/:id/logos/:logoId', 'members', prepareLogo],
  ['GET /sync', 'members'],
  ['DELETE /lost-edits/:id', 'members', () => ({ params: [randomUUID()] })],
  ['GET /customers', 'members'],
  ['POST /customers', 'managers', withBody({ name: 'Priya Nair' })],
  ['GET /customers/:id', 'members', withRecord(createCustomer)],
  ['PATCH /customers/:id', 'managers', withRecord(createCustomer, { name: 'Priya Nair' })],
  ['DELETE /customers/:id', 'managers', withRecord(createCustomer)],
  ['GET /vehicles', 'members'],
  ['POST /vehicles', 'managers', prepareNewVehicle],
  ['GET /vehicles/:id', 'members', withRecord(createVehicle)],
  ['PATCH /vehicles/:id', 'managers', withRecord(createVehicle, { color: 'Red' })],
  ['DELETE /vehicles/:id', 'managers', withRecord(createVehicle)],
  ['GET /orders', 'members'],
  ['POST /orders', 'managers', prepareNewOrder],
  ['GET /orders/:id', 'members', withRecord(createOrder)],
  ['PATCH /orders/:id', 'managers', withRecord(createOrder, { complaint: 'Squeal' })],
  ['DELETE /orders/:id', 'managers', withRecord(createOrder)],
  ['POST /orders/:id/status', 'members', withRecord(createOrder, { fromStatus: 'diagnosing', status: 'cancelled' })],
  ['POST /orders/:id/ready-for-quote', 'members', withRecord(createOrder)],
  ['DELETE /orders/:id/ready-for-quote', 'managers', withRecord(createOrder)],
  ['GET /orders/:id/lines', 'members', withRecord(createOrder)],
  ['POST /orders/:id/lines', 'managers', withRecord(createOrder, factories.buildLine())],
  ['PATCH /orders/:id/lines/:lineId', 'managers', withLine({ qty: '2' })],
  ['DELETE /orders/:id/lines/:lineId', 'managers', withLine()],
  ['GET /notes', 'members', async (shop) => ({ query: { orderId: (await createOrder(shop)).id } })],
  ['POST /notes', 'members', withOrderId({ text: 'Pads worn' })],
  ['PATCH /notes/:id', 'members', withRecord(createNote, { text: 'Rotors too' })],
  ['DELETE /notes/:id', 'members', withRecord(createNote)],
  ['POST /quotes', 'managers', withOrderId()],
  ['POST /quotes/:id/send', 'managers', withRecord(createQuote)],
  ['PATCH /quotes/:id', 'managers', withRecord(createQuote, { status: 'accepted' })],
  ['DELETE /quotes/:id', 'managers', withRecord(createQuote)],
  ['PATCH /vehicles/:id/declined-lines', 'managers', prepareDismissal],
  ['POST /receipts', 'managers', withOrderId({ paymentMethod: 'cash', amountPaid: '0' }, createReadyOrder)],
  ['POST /receipts/:id/void', 'managers', withRecord(createReceipt, { reason: 'Wrong name' })],
  ['POST /payments', 'managers', withOrderId({ paymentMethod: 'cash', amount: '10' })],
  ['POST /payments/:id/void', 'managers', withRecord(createPayment)],
  ['POST /overpayment-moves', 'managers', async (shop) => ({ body: await prepareOverpaymentMove(shop) })],
  ['POST /credits', 'managers', withOrderId({ amount: '10', reason: 'Goodwill' })],
  ['POST /credits/:id/void', 'managers', withRecord(createCredit)],
  ['POST /orders/:id/cancellation-fee', 'managers', withRecord(createCancelledOrder, { amount: '0' })],
  ['POST /orders/:id/media', 'members', withRecord(createOrder, buildMedia())],
  ['POST /media/:id/done', 'members', withRecord(createMedia)],
  ['GET /media/:id', 'members', withRecord(createMedia)],
  ['PATCH /media/:id', 'members', withRecord(createMedia, { caption: 'Worn pads' })],
  ['DELETE /media/:id', 'members', withRecord(createMedia)],
  ['PUT /media/:id/file', 'secret', prepareUpload],
  ['PUT /media/:id/thumbnail', 'secret', prepareUpload],
  ['GET /media/:id/file.jpg', 'secret', prepareDownload],
  ['GET /media/:id/file.png', 'secret', prepareDownload],
  ['GET /media/:id/file.mp4', 'secret', prepareDownload],
  ['GET /media/:id/file.mov', 'secret', prepareDownload],
  ['GET /media/:id/thumbnail.jpg', 'secret', prepareDownload],
  ['GET /job-templates', 'managers'],
  ['POST /job-templates', 'managers', withBody(buildJobTemplate())],
  ['GET /job-templates/:id', 'managers', withRecord(createTemplate)],
  ['PATCH /job-templates/:id', 'managers', withRecord(createTemplate, { name: 'Rear brakes' })],
  ['DELETE /job-templates/:id', 'managers', withRecord(createTemplate)],
  ['POST /job-templates/:id/uses', 'managers', withRecord(createTemplate)],
  ['GET /reminders', 'managers'],
  ['POST /reminders', 'managers', withOrderId({ title: 'Call', dueAt: '2090-03-01T09:00:00Z' })],
  ['GET /reminders/:id', 'managers', withRecord(createReminder)],
  ['PATCH /reminders/:id', 'managers', withRecord(createReminder, { done: true })],
  ['DELETE /reminders/:id', 'managers', withRecord(createReminder)],
  ['GET /team', 'managers'],
  ['POST /team', 'managers', withBody({ role: 'staff' })],
  ['PATCH /team/:membershipId', 'managers', withRecord(createMembership, { role: 'manager' })],
  ['DELETE /team/me', 'employees'],
  ['DELETE /team/:membershipId', 'managers', withRecord(createMembership)],
  ['DELETE /invites/:id', 'managers', withRecord(createInvite)],
  ['GET /subscription', 'owner'],
  ['PATCH /subscription', 'owner', ({ company }) => ({ body: { basicCompanyId: company.id } })],
  ['POST /subscription/verify', 'owner', preparePurchase],
  ['GET /reports/summary', 'managers', () => ({ query: { startDate: '2027-01-01', endDate: '2027-01-31' } })],
  ['GET /reports/payments', 'managers', () => ({ query: { startDate: '2027-01-01', endDate: '2027-01-31' } })],
  ['GET /reports/missing-receipts', 'managers', () => ({ query: { startDate: '2027-01-01', endDate: '2027-01-31' } })],
  ['GET /imports', 'managers'],
  ['POST /imports/customers', 'managers', () => ({ body: buildImportFile() })],
  ['DELETE /imports/:id', 'managers', withRecord(({ client }) => importFile(client, buildImportFile()))],
  ['GET /exports/customers.csv', 'managers'],
  ['GET /exports/vehicles.csv', 'managers'],
  ['GET /exports/orders.csv', 'managers'],
  ['GET /exports/receipts.csv', 'managers'],
  ['GET /exports/credits.csv', 'managers'],
  ['GET /exports/taxes.csv', 'managers'],
  ['GET /exports/quotes.csv', 'managers'],
  ['GET /exports/payments.csv', 'managers'],
];

/** Sends the result of a case's `prepareRequest`. `params` replace the route's parameters in order. */
export function sendCaseRequest(client, route, { params = [], query, body } = {}) {
  const [method, pathPattern] = route.split(' ');
  const remainingParams = [...params];
  const path = pathPattern.replace(/:\w+/g, () => remainingParams.shift());
  return client[method.toLowerCase()](path, body).query(query);
}
