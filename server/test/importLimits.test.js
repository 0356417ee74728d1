import assert from 'node:assert/strict';
import { once } from 'node:events';
import http from 'node:http';
import { test } from 'node:test';

import { createShop } from '../../dev/testing/factories.js';
import { planImportInWorker } from '../src/imports/planImportInWorker.js';
import { setUpTestServer } from './support/testServer.js';

const { url } = await setUpTestServer();

test('a seventh unfinished upload of one company returns 503', { timeout: 30_000 }, async (context) => {
  const { accessToken } = await createShop();
  const options = { method: 'POST', headers: { Authorization: `Bearer ${accessToken}` } };
  const requests = Array.from({ length: 7 }, () => http.request(`${url}/imports/customers`, options));
  context.after(() => requests.forEach((request) => request.destroy()));
  requests.forEach((request) => request.write('Name'));

  const [response] = await Promise.any(requests.map((request) => once(request, 'response')));

  assert.equal(response.statusCode, 503);
});

test('a file that is not read within the timeout is refused', async () => {
  const input = { bytes: Buffer.from('Name\nIvy Tran'), storedRecords: { customers: [], vehicles: [] } };

  await assert.rejects(planImportInWorker(input, 0), (error) => /too many cells/.test(error.details.fieldErrors.file));
});
