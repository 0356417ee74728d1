import {
  addLine,
  createCustomer,
  createOrder,
  createShop,
  createVehicle,
  sendQuote,
} from '../../dev/testing/factories.js';
import { printWithChromium, readPdf } from './pdf.js';
import { buildDocument } from './sampleDocuments.js';

const BRAKE_LINES = [
  { description: 'Front brake pads', unitPrice: '68.00', taxRate: '0.0825' },
  { description: 'Front rotors', qty: '2', unitPrice: '54.50', taxRate: '0.0825' },
  { kind: 'labor', description: 'Replace pads and rotors', qty: '1.5', unitPrice: '110.00' },
];

/** Creates a shop with one order. Each option has the fields of that record. Resolves to `{ client, company, order }`. */
export async function createShopWithOrder({ company, customer, vehicle, order, lines = BRAKE_LINES } = {}) {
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

export async function createQuotedOrder(options) {
  const { client, order } = await createShopWithOrder(options);
  return sendQuote(client, order);
}

export async function printContent(page, content) {
  return readPdf(await printWithChromium(page, buildDocument(content)));
}

/** Prints the quote at `index` on the day of its issue. */
export function printQuote(page, order, index = 0) {
  const record = order.quotes[index];
  return printContent(page, {
    kind: 'quote',
    order,
    record,
    snapshot: record.snapshot,
    today: record.snapshot.issuedOn,
  });
}

export function printReceipt(page, order) {
  const [record] = order.receipts;
  return printContent(page, { kind: 'receipt', order, record, snapshot: record.snapshot });
}

export function printCreditNote(page, order) {
  const [record] = order.credits;
  return printContent(page, { kind: 'credit', order, record, snapshot: record.snapshot });
}
