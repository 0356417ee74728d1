import { readBody } from './apiClient.js';
import { addLine, answerQuote, createOrder, sendQuote } from './factories.js';

export const WIPER_LINE = { description: 'Wiper blades', unitPrice: '30.00' };

/** Creates an order with "Front brake pads" for 100.00 and "Wiper blades" for 30.00. */
export async function createTwoLineOrder(client, fields) {
  const order = await createOrder(client, fields);
  await addLine(client, order);
  return addLine(client, order, WIPER_LINE);
}

/** Creates a two-line order and sends its quote. */
export async function createQuotedOrder(client, quoteFields) {
  return sendQuote(client, await createTwoLineOrder(client), quoteFields);
}

/** Creates a two-line order whose quote is accepted without the wiper blades. */
export async function createOrderWithDeclinedWipers(client) {
  const order = await createQuotedOrder(client);
  return answerQuote(client, order, { declinedLineIds: [order.lines[1].id] });
}

/** Resolves to the draft. */
export async function createDraft(client, order, fields) {
  const { quotes } = await readBody(client.post('/quotes', { orderId: order.id, ...fields }));
  return quotes.at(-1);
}

/** Resolves to the order. */
export function editLine(client, line, changes) {
  return readBody(client.patch(`/orders/${line.orderId}/lines/${line.id}`, changes));
}

/**
 * Creates an order with 2 approved tires at 100.00 plus 10% tax, and sends a revision with 4 tires and an untaxed
 * alignment for 80.00.
 */
export async function createRevisedTireOrder(client, fields) {
  const tireLine = { description: 'Tires', qty: '2', unitPrice: '100.00', taxRate: '0.1' };
  const order = await addLine(client, await createOrder(client, fields), tireLine);
  await answerQuote(client, await sendQuote(client, order));
  await editLine(client, order.lines[0], { qty: '4' });
  await addLine(client, order, { kind: 'labor', description: 'Alignment', unitPrice: '80.00' });
  return sendQuote(client, order);
}
