import { mock } from 'node:test';

import { parse as parseCsv } from 'csv-parse/sync';

import { readBody } from '../../../dev/testing/apiClient.js';
import { addLine, advanceOrder, createOrder, issueReceipt } from '../../../dev/testing/factories.js';

/** Runs `sendRequests` while the server's clock is at the past `time`, because documents take their date from it. */
export async function runAtTime(time, sendRequests) {
  mock.timers.enable({ apis: ['Date'], now: new Date(time) });
  try {
    return await sendRequests();
  } finally {
    mock.timers.reset();
  }
}

export async function createReadyOrder(client, lines, orderFields) {
  let order = await createOrder(client, orderFields);
  for (const line of lines) {
    order = await addLine(client, order, line);
  }
  return advanceOrder(client, order, 'ready');
}

/** Creates a ready order with an unpaid receipt. */
export async function createBilledOrder(client, lines, orderFields) {
  return issueReceipt(client, await createReadyOrder(client, lines, orderFields), { amountPaid: '0' });
}

export function getSummary(client, period) {
  return readBody(client.get('/reports/summary').query(period));
}

/** Resolves to an object for each row, with the headers as keys. */
export async function readExportRows(client, exportName, period = {}) {
  const { text } = await client.get(`/exports/${exportName}.csv`).query(period).expect(200);
  return parseCsv(text, { bom: true, columns: true });
}
