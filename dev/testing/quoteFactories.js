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
