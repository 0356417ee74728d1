// The limits on lines, logos, media and codes are tested with those features.

import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createShop } from '../../dev/testing/factories.js';
import { createCaseContext, ROUTE_CASES, sendCaseRequest } from './support/routeCases.js';
import { setUpSharedServer } from './support/sharedServer.js';

await setUpSharedServer();

function buildTextLimit(maxLength, expectedMessage) {
  return ['王'.repeat(maxLength), '王'.repeat(maxLength + 1), expectedMessage];
}

const NAME_LIMIT = buildTextLimit(200, 'Use at most 200 characters.');
const LONG_TEXT_LIMIT = buildTextLimit(5000, 'Use at most 5,000 characters.');

const FIELD_LIMITS = [
  ['POST /customers', 'name', ...NAME_LIMIT],
  ['POST /reminders', 'title', ...NAME_LIMIT],
  ['POST /orders/:id/lines', 'description', ...buildTextLimit(1000, 'Use at most 1,000 characters.')],
  ['POST /notes', 'text', ...LONG_TEXT_LIMIT],
  ['POST /orders', 'complaint', ...LONG_TEXT_LIMIT],
  ['PATCH /companies/:id', 'quoteTerms', ...LONG_TEXT_LIMIT],
  ['POST /orders/:id/lines', 'qty', '99999.999', '100000', 'Enter 99,999.999 or less.'],
  ['POST /orders/:id/lines', 'unitPrice', '999999999.99', '1000000000', 'Enter 999,999,999.99 or less.'],
];

async function sendWithFields(route, fields) {
  const shop = await createCaseContext();
  const [, , prepareRequest] = ROUTE_CASES.find(([caseRoute]) => caseRoute === route);
  const request = await prepareRequest(shop);
  return sendCaseRequest(shop.client, route, { ...request, body: { ...request.body, ...fields } });
}

for (const [route, fieldName, maxValue, excessValue, expectedMessage] of FIELD_LIMITS) {
  test(`${route} accepts ${fieldName} at its limit`, async () => {
    const response = await sendWithFields(route, { [fieldName]: maxValue });

    assert.ok(response.ok, `status is ${response.status}`);
  });

  test(`${route} refuses ${fieldName} past its limit, and names the limit`, async () => {
    const { status, body } = await sendWithFields(route, { [fieldName]: excessValue });

    assert.deepEqual([status, body.fieldErrors], [422, { [fieldName]: expectedMessage }]);
  });
}

for (const [byteCount, expectedStatus] of [
  [262_144, 201],
  [262_145, 413],
]) {
  test(`a JSON body of ${byteCount} bytes returns ${expectedStatus}`, async () => {
    const { client } = await createShop();

    const response = await client.post('/customers', '{"name":"Marcus Webb"}'.padEnd(byteCount)).type('json');

    assert.equal(response.status, expectedStatus);
  });
}
