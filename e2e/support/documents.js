import { createRequire } from 'node:module';

import {
  addLine,
  createCustomer,
  createOrder,
  createShop,
  createVehicle,
  sendQuote,
} from '../../dev/testing/factories.js';
import { printHtml } from './pdf.js';

// The app's package is not an ES module, so Playwright compiles its files only for `require`.
const { buildBillingDocument } = createRequire(import.meta.url)('../../mobile/src/documents/billingDocument.js');

const BRAKE_LINES = [
  { description: 'Front brake pads', unitPrice: '68.00', taxRate: '0.0825' },
  { description: 'Front rotors', qty: '2', unitPrice: '54.50', taxRate: '0.0825' },
  { kind: 'labor', description: 'Replace pads and rotors', qty: '1.5', unitPrice: '110.00' },
];

/** Creates a shop with one order. Each option has the fields of that record. Resolves to `{ client, company, order }`. */
export async function createJob({ company, customer, vehicle, order, lines = BRAKE_LINES } = {}) {
  const shop = await createShop(company);
  const { client } = shop;
  const customerId = (await createCustomer(client, customer)).id;
  let currentOrder = await createOrder(client, {
    ...order,
    vehicle: await createVehicle(client, { ...vehicle, customerId }),
  });
  for (const line of lines) {
    currentOrder = await addLine(client, currentOrder, line);
  }
  return { ...shop, order: currentOrder };
}

export async function createQuotedOrder(jobOptions) {
  const { client, order } = await createJob(jobOptions);
  return sendQuote(client, order);
}

export function printQuote(page, record, logoDataUrl) {
  return printHtml(page, buildBillingDocument({ kind: 'quote', record, logoDataUrl }).html);
}

export function printReceipt(page, record) {
  return printHtml(page, buildBillingDocument({ kind: 'receipt', record }).html);
}
