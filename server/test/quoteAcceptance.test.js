import assert from 'node:assert/strict';
import { test } from 'node:test';

import { addLine, answerQuote, createOrderInStatus, createShop, sendQuote } from '../../dev/testing/factories.js';
import { createQuotedOrder } from '../../dev/testing/quoteFactories.js';
import { getSummary, runAtTime } from './support/accounting.js';
import { setUpTestServer } from './support/testServer.js';

await setUpTestServer();

const DECEMBER = { startDate: '2019-12-01', endDate: '2019-12-31' };
const ALL_TIME = { startDate: '2019-01-01', endDate: '2090-12-31' };
const MID_DECEMBER = '2019-12-15T12:00:00-08:00';

test('quote acceptance counts each decided order once', async () => {
  const shop = await createShop();
  await createQuotedOrder(shop.client);
  await answerQuote(shop.client, await createQuotedOrder(shop.client), { status: 'rejected' });
  const revisedOrder = await answerQuote(shop.client, await createQuotedOrder(shop.client), { status: 'rejected' });
  await answerQuote(shop.client, await sendQuote(shop.client, revisedOrder));

  const summary = await getSummary(shop.client, ALL_TIME);

  assert.deepEqual([summary.acceptedQuoteCount, summary.decidedQuoteCount], [1, 2]);
});

test('an accepted quote does not count once an accepted revision replaces it', async () => {
  const shop = await createShop();
  const order = await runAtTime(MID_DECEMBER, () => createOrderInStatus(shop.client, 'in_progress'));
  await addLine(shop.client, order, { description: 'Alignment' });
  await answerQuote(shop.client, await sendQuote(shop.client, order));

  const summary = await getSummary(shop.client, DECEMBER);

  assert.deepEqual([summary.acceptedQuoteCount, summary.decidedQuoteCount], [0, 0]);
});

test('an expired quote counts as not accepted', async () => {
  const shop = await createShop();
  await runAtTime(MID_DECEMBER, () => createQuotedOrder(shop.client));

  const summary = await getSummary(shop.client, DECEMBER);

  assert.deepEqual([summary.acceptedQuoteCount, summary.decidedQuoteCount], [0, 1]);
});
