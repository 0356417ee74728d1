import assert from 'node:assert/strict';
import { test } from 'node:test';

import * as fc from 'fast-check';

import { routes } from '../src/routes/index.js';
import { createCaseContext, ROUTE_CASES, sendCaseRequest } from './support/routeCases.js';
import { setUpSharedServer } from './support/sharedServer.js';

await setUpSharedServer();

const RUN_OPTIONS = { seed: Number(process.env.FUZZ_SEED ?? 1), numRuns: Number(process.env.FUZZ_RUN_COUNT ?? 20) };
const HEADER_NAMES = [
  'Accept',
  'Authorization',
  'Content-Encoding',
  'Content-Type',
  'Idempotency-Key',
  'If-Match',
  'Range',
  'X-Company-Id',
];
const DEEPLY_NESTED_JSON = `${'['.repeat(50_000)}${']'.repeat(50_000)}`;
const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';

const EDGE_VALUES = [
  ...[
    '',
    ' ',
    '\0',
    'a\0b',
    '\ud800',
    '%',
    '\\',
    "'; --",
    '..',
    '#',
    'x'.repeat(6000),
    '\ufdfa'.repeat(200),
    UNKNOWN_ID,
  ],
  ...['__proto__', 'constructor', 'NaN', '1e400', '-0', '9'.repeat(40), '999999999999999-999999999999999'],
  ...['0000-01-01', '1970-01-01', '2999-12-31', '2027-02-30', '9999-12-31T23:59:59Z', '1970-01-01T00:00:00+14:00'],
  ...[
    null,
    true,
    -1,
    0,
    0.5,
    2 ** 31,
    2 ** 53,
    1e308,
    5e-324,
    [],
    [null],
    [UNKNOWN_ID],
    {},
    { toString: 1, length: 1 },
  ],
];

const valueArbitrary = fc.oneof(
  { weight: 4, arbitrary: fc.constantFrom(...EDGE_VALUES) },
  fc.jsonValue(),
  fc.string({ unit: 'binary' }),
);
const jsonArbitrary = fc.oneof(
  { weight: 15, arbitrary: valueArbitrary.map(JSON.stringify) },
  fc.constantFrom(DEEPLY_NESTED_JSON, '1e999', '{"a":'),
);
const cursorArbitrary = fc
  .array(valueArbitrary, { maxLength: 3 })
  .map((key) => Buffer.from(JSON.stringify(key)).toString('base64url'));
const urlTextArbitrary = fc.oneof(
  {
    weight: 4,
    arbitrary: valueArbitrary.map((value) =>
      encodeURIComponent(typeof value === 'string' ? value.toWellFormed() : JSON.stringify(value)),
    ),
  },
  cursorArbitrary,
  fc.constantFrom('%', '%ff'),
);
const headerValueArbitrary = fc.oneof(
  fc.string(),
  fc.constantFrom(
    'Bearer a.b.c',
    'bytes=9-1',
    'bytes=0-0,5-',
    'gzip',
    'application/json; charset=utf-7',
    'text/plain',
    'é'.repeat(4000),
    UNKNOWN_ID,
  ),
);

/** A mutation replaces one `part` of a valid request. `nameIndex` selects the field, parameter or header. */
const mutationArbitrary = fc.oneof(
  {
    weight: 5,
    arbitrary: fc.record({
      part: fc.constant('field'),
      nameIndex: fc.nat(),
      json: jsonArbitrary,
      text: urlTextArbitrary,
    }),
  },
  fc.record({ part: fc.constant('body'), json: jsonArbitrary }),
  fc.record({ part: fc.constant('param'), nameIndex: fc.nat(), text: urlTextArbitrary }),
  { weight: 2, arbitrary: fc.record({ part: fc.constant('header'), nameIndex: fc.nat(), text: headerValueArbitrary }) },
);

function findFieldName(route, nameIndex) {
  const { body, query } = routes.find(({ method, path }) => `${method.toUpperCase()} ${path}` === route);
  const names = Object.keys((body ?? query)?.shape ?? { email: null });
  return { name: names[nameIndex % names.length], isInQuery: Boolean(query) };
}

function sendMutatedRequest(client, route, request, { part, nameIndex, json, text }) {
  const sendChanged = (changes) => sendCaseRequest(client, route, { ...request, ...changes });
  if (part === 'header') {
    return sendChanged()
      .set(HEADER_NAMES[nameIndex % HEADER_NAMES.length], text)
      .serialize(JSON.stringify);
  }
  if (part === 'param') {
    return sendChanged({ params: request.params?.with(nameIndex % request.params.length, text) });
  }
  if (part === 'body') {
    return sendChanged({ body: json }).type('json');
  }
  const { name, isInQuery } = findFieldName(route, nameIndex);
  return isInQuery
    ? sendChanged({ query: { ...request.query, [name]: undefined } }).query(`${name}=${text}`)
    : sendChanged({
        body: JSON.stringify({ ...request.body, [name]: 'PLACEHOLDER' }).replace('"PLACEHOLDER"', () => json),
      }).type('json');
}

for (const [route, , prepareRequest] of ROUTE_CASES) {
  test(`no malformed request to ${route} returns a 5xx`, async () => {
    let shop;
    let request;

    const property = fc.asyncProperty(mutationArbitrary, async (mutation) => {
      shop ??= await createCaseContext();
      request ??= { ...(await prepareRequest?.(shop)) };

      const { status } = await sendMutatedRequest(shop.client, route, request, mutation);

      assert.ok(status < 500, `status is ${status}`);
      // A write that succeeded has used up its records, and can have ended the session or filled the team.
      if (status < 300 && !route.startsWith('GET')) {
        request = undefined;
        shop = /account|session|team/.test(route) ? undefined : shop;
      }
    });

    await fc.assert(property, { ...RUN_OPTIONS, endOnFailure: true });
  });
}
