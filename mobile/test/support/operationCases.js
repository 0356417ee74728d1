// At least one write for each operation. A case is `[type, description, preparePayload]`. `preparePayload(shop)` creates
// the records that the write needs, and resolves to its payload.

import { randomUUID } from 'node:crypto';

import { readBody } from '../../../dev/testing/apiClient';
import * as factories from '../../../dev/testing/factories';
import { createJobTemplate } from '../../../dev/testing/jobFactories';
import { RED_LOGO_DATA_URL, uploadLogo } from '../../../dev/testing/logoImages';
import { addMedia } from '../../../dev/testing/mediaFactories';
import { createOrderWithDeclinedWipers, createRevisedTireOrder } from '../../../dev/testing/quoteFactories';
import { addCredit, moveOverpayment, prepareOverpaymentMove } from '../../../dev/testing/receiptFactories';

const APPROVAL = { status: 'accepted', approvedByName: 'Marcus Webb', approvalMethod: 'in_person' };

const withNewId = (fields) => ({ id: randomUUID(), ...fields });
const withRecord = (createRecord, fields) => async (shop) => ({ id: (await createRecord(shop)).id, ...fields });
const withOrder = (createRecord, fields) => async (shop) => ({ orderId: (await createRecord(shop)).id, ...fields });
const withItem = (createRecord, arrayName, fields) => async (shop) => {
  const order = await createRecord(shop);
  return { orderId: order.id, id: order[arrayName].at(-1).id, ...fields };
};

const getCompany = ({ company }) => company;
const createCustomer = ({ client }) => factories.createCustomer(client);
const createVehicle = ({ client }) => factories.createVehicle(client, { mileage: 1000 });
const createTemplate = ({ client }) => createJobTemplate(client);
const createReminder = ({ client }) => factories.createReminder(client);
const createDoneReminder = ({ client }) => factories.createReminder(client, { done: true });
const inStatus =
  (status) =>
  ({ client }) =>
    factories.createOrderInStatus(client, status);

/** An order with a mileage, a part, discounted labor, a note and a follow-up reminder. */
async function createOrder(shop) {
  const { client } = shop;
  const order = await factories.createOrder(client, { vehicle: await createVehicle(shop), intakeMileage: 2000 });
  await factories.createReminder(client, { orderId: order.id, kind: 'quoteFollowUp' });
  await readBody(client.post('/notes', { orderId: order.id, text: 'Pads worn' }));
  await factories.addLine(client, order);
  return factories.addLine(client, order, {
    kind: 'labor',
    description: 'Fit pads',
    unitPrice: '108.00',
    listUnitPrice: '120.00',
  });
}

const createDraftedOrder = async (shop) =>
  readBody(shop.client.post('/quotes', { orderId: (await createOrder(shop)).id }));
const createFlaggedOrder = async (shop) =>
  readBody(shop.client.post(`/orders/${(await createOrder(shop)).id}/ready-for-quote`));
const createQuotedOrder = async (shop) => factories.sendQuote(shop.client, await createOrder(shop));
const createCreditedOrder = async (shop) => addCredit(shop.client, await createOrder(shop));
const createCancelledPaidOrder = async (shop) =>
  factories.changeStatus(shop.client, await createPaidOrder(shop), 'cancelled');
const createPaidOrder = async (shop) => factories.addPayment(shop.client, await createOrder(shop));

async function createCustomerWithChildren(shop) {
  const { customerId } = await createVehicle(shop);
  await factories.createReminder(shop.client, { customerId });
  return { id: customerId };
}

async function createOrderInSuppliesShop({ client, company }) {
  await readBody(client.patch(`/companies/${company.id}`, { suppliesRate: '0.05' }));
  return factories.createOrder(client);
}

async function prepareSuppliesLine(shop) {
  const order = await factories.addLine(shop.client, await createOrderInSuppliesShop(shop), { kind: 'labor' });
  return { orderId: order.id, id: order.lines[1].id };
}

async function prepareCheckIn(shop) {
  const { id: vehicleId, customerId } = await createVehicle(shop);
  return withNewId({ vehicleId, customerId, complaint: 'Squeal', intakeMileage: 2000 });
}

async function prepareMoveToBuyer(shop) {
  const { id, vehicleId } = await createOrder(shop);
  const { id: customerId } = await factories.createCustomer(shop.client, { name: 'Priya Nair' });
  await readBody(shop.client.patch(`/vehicles/${vehicleId}`, { customerId }));
  return { id, customerId };
}

async function preparePartialApproval(shop) {
  const { id: orderId, quotes, lines } = await createQuotedOrder(shop);
  return { orderId, id: quotes[0].id, ...APPROVAL, declinedLineIds: [lines[0].id] };
}

async function createOrderWithPhoto(shop) {
  const order = await createOrder(shop);
  return { ...order, media: [await addMedia(shop.client, order)] };
}

async function prepareDeclinedIncrease({ client }) {
  const { id: orderId, quotes, lines } = await createRevisedTireOrder(client);
  return { orderId, id: quotes[1].id, ...APPROVAL, signaturePath: 'M10 10L20 30', declinedLineIds: [lines[0].id] };
}

async function prepareTimeCorrection({ client }) {
  const { id: orderId, quotes, openedAt } = await createOrderWithDeclinedWipers(client);
  return { orderId, id: quotes[0].id, approvedAt: openedAt };
}

async function prepareDismissal({ client }) {
  const { vehicleId, quotes } = await createOrderWithDeclinedWipers(client);
  const { declinedLines } = await readBody(client.get(`/vehicles/${vehicleId}`));
  return { id: vehicleId, quoteId: quotes[0].id, lines: declinedLines, isDismissed: true };
}

async function prepareMediaDeletion(shop) {
  const { id, orderId, kind } = await addMedia(shop.client, await createOrder(shop));
  return { id, orderId, kind };
}

async function createLostEdit(shop) {
  const path = `/customers/${(await createCustomer(shop)).id}`;
  const manager = await factories.addMember(shop, 'manager');
  await readBody(shop.client.patch(path, { notes: 'Texts', baseValues: {} }));
  await readBody(manager.client.patch(path, { notes: 'Fleet', baseValues: {} }));
  return (await readBody(shop.client.get('/sync'))).lostEdits[0];
}

export const OPERATION_CASES = [
  ['updateCompany', '', withRecord(getCompany, { name: 'Northside Auto' })],
  ['setLogo', '', withRecord(getCompany, { logoId: randomUUID(), dataUrl: RED_LOGO_DATA_URL })],
  ['removeLogo', '', withRecord(uploadLogo)],
  ['createCustomer', '', () => withNewId({ name: 'Priya Nair', phone: '555-0100' })],
  ['updateCustomer', '', withRecord(createCustomer, { name: 'Marcus Webb Jr.' })],
  ['deleteCustomer', 'with a vehicle and a reminder', withRecord(createCustomerWithChildren)],
  [
    'createVehicle',
    '',
    async (shop) => withNewId(factories.buildVehicle({ customerId: (await createCustomer(shop)).id })),
  ],
  [
    'updateVehicle',
    'to a lower mileage',
    withRecord(createVehicle, { plate: 'AB-1', mileage: 9, confirmLowerMileage: true }),
  ],
  ['updateVehicle', 'to no plate', withRecord(createVehicle, { hasPlate: false })],
  ['deleteVehicle', '', withRecord(createVehicle)],
  ['createOrder', 'with a mileage', prepareCheckIn],
  ['updateOrder', 'to another mileage', withRecord(createOrder, { complaint: 'Rattle', intakeMileage: 3000 })],
  ['updateOrder', 'that clears the mileage', withRecord(createOrder, { intakeMileage: null })],
  ['updateOrder', 'with a mileage out', withRecord(createOrder, { exitMileage: 2010 })],
  ['updateOrder', 'to the vehicle’s buyer', prepareMoveToBuyer],
  ['deleteOrder', 'with a mileage and a reminder', withRecord(createOrder)],
  ['changeStatus', 'to cancelled', withOrder(createPaidOrder, { fromStatus: 'received', status: 'cancelled' })],
  [
    'changeStatus',
    'to delivered',
    withOrder(inStatus('ready'), { fromStatus: 'ready', status: 'delivered', overrideReason: 'Warranty' }),
  ],
  ['changeStatus', 'that reopens', withOrder(inStatus('delivered'), { fromStatus: 'delivered', status: 'ready' })],
  ['reportFoundWork', '', withOrder(inStatus('in_progress'))],
  ['clearFoundWork', '', withOrder(createFlaggedOrder, { seenReportCount: 1 })],
  [
    'createLine',
    'of flat-priced labor',
    withOrder(createDraftedOrder, withNewId(factories.buildLine({ kind: 'labor' }))),
  ],
  ['createLine', 'without a tax rate', withOrder(createOrder, withNewId(factories.buildLine({ taxRate: undefined })))],
  ['updateLine', 'to a typed price', withItem(createOrder, 'lines', { unitPrice: '150.00' })],
  ['deleteLine', '', withItem(createOrder, 'lines')],
  ['createNote', '', withOrder(createOrder, withNewId({ text: 'Rotors too' }))],
  ['updateNote', '', withItem(createOrder, 'notes', { text: 'Rotors too' })],
  ['deleteNote', '', withItem(createOrder, 'notes')],
  ['updateMedia', '', withItem(createOrderWithPhoto, 'media', { caption: 'Worn pads', isCustomerVisible: true })],
  ['deleteMedia', '', prepareMediaDeletion],
  ['createQuote', '', withOrder(createOrder, withNewId({ validUntil: '2090-01-01' }))],
  ['updateQuote', '', withItem(createDraftedOrder, 'quotes', { validUntil: '2090-01-01' })],
  ['answerQuote', 'that accepts a draft', withItem(createDraftedOrder, 'quotes', APPROVAL)],
  ['answerQuote', 'that declines a line', preparePartialApproval],
  ['answerQuote', 'that declines an increase', prepareDeclinedIncrease],
  ['updateQuote', 'that corrects the time of an approval', prepareTimeCorrection],
  ['discardDraft', '', withItem(createDraftedOrder, 'quotes')],
  ['dismissDeclinedLines', '', prepareDismissal],
  ['answerQuote', 'that rejects', withItem(createQuotedOrder, 'quotes', { status: 'rejected' })],
  ['createPayment', '', withOrder(createOrder, withNewId({ amount: '50.00', paymentMethod: 'card' }))],
  ['createCredit', 'without a receipt', withOrder(createOrder, withNewId({ amount: '50.00', reason: 'Goodwill' }))],
  ['voidCredit', '', withItem(createCreditedOrder, 'credits')],
  ['setCancellationFee', '', withOrder(createCancelledPaidOrder, { amount: '4.00' })],
  ['voidPayment', '', withItem(createPaidOrder, 'payments')],
  ['moveOverpayment', '', prepareOverpaymentMove],
  ['voidPayment', 'of a moved overpayment', moveOverpayment],
  [
    'createReminder',
    'for an order',
    withOrder(createOrder, withNewId({ title: 'Call', dueAt: '2090-03-01T09:00:00.000Z' })),
  ],
  [
    'createJobTemplate',
    '',
    async (shop) => withNewId({ name: 'Rear brakes', lines: (await createTemplate(shop)).lines }),
  ],
  ['updateJobTemplate', '', withRecord(createTemplate, { name: 'Rear brakes' })],
  ['deleteJobTemplate', '', withRecord(createTemplate)],
  ['countJobTemplateUse', '', withRecord(createTemplate, { useCount: 1 })],
  ['updateReminder', '', withRecord(createReminder, { done: true })],
  [
    'createJobTemplate',
    '',
    async (shop) => withNewId({ name: 'Rear brakes', lines: (await createTemplate(shop)).lines }),
  ],
  ['updateJobTemplate', '', withRecord(createTemplate, { name: 'Rear brakes' })],
  ['deleteJobTemplate', '', withRecord(createTemplate)],
  ['countJobTemplateUse', '', withRecord(createTemplate, { useCount: 1 })],
  ['updateReminder', 'that reopens it', withRecord(createDoneReminder, { dueAt: '2091-01-01T09:00:00.000Z' })],
  ['deleteReminder', '', withRecord(createReminder)],
  [
    'createLine',
    'that adds shop supplies',
    withOrder(createOrderInSuppliesShop, withNewId(factories.buildLine({ kind: 'labor' }))),
  ],
  ['deleteLine', 'of shop supplies', prepareSuppliesLine],
  ['dismissLostEdit', '', withRecord(createLostEdit)],
];
