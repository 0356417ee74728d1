import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createApiClient, readBody } from '../../dev/testing/apiClient.js';
import { addMember, createShop } from '../../dev/testing/factories.js';
import { routes } from '../src/routes/index.js';
import { createCaseContext, ROUTE_CASES, sendCaseRequest } from './support/routeCases.js';
import { setUpSharedServer } from './support/sharedServer.js';

await setUpSharedServer();

// A "secret" route needs a signed URL or an emailed code, which no access token replaces.
const EXPECTED_RESULTS = {
  public: { anonymous: 'ok', otherOwner: 'ok', removedMember: 'ok', staff: 'ok', manager: 'ok', owner: 'ok' },
  user: { anonymous: 401, otherOwner: 'ok', removedMember: 'ok', staff: 'ok', manager: 'ok', owner: 'ok' },
  members: { anonymous: 401, otherOwner: 403, removedMember: 403, staff: 'ok', manager: 'ok', owner: 'ok' },
  managers: { anonymous: 401, otherOwner: 403, removedMember: 403, staff: 403, manager: 'ok', owner: 'ok' },
  employees: { anonymous: 401, otherOwner: 403, removedMember: 403, staff: 'ok', manager: 'ok', owner: 403 },
  owner: { anonymous: 401, otherOwner: 403, removedMember: 403, staff: 403, manager: 403, owner: 'ok' },
  secret: { anonymous: 401, otherOwner: 401, removedMember: 401, staff: 401, manager: 401, owner: 401 },
};

// The routes that name a record of the company, in their path or otherwise.
const RECORD_ROUTE_PATTERN =
  /^\w+ \/(?!companies|lost-edits|.*\/uses$).*:|^POST \/(vehicles|orders|quotes|receipts|payments|reminders)$|\/notes$/;

// These routes can end a session, or change the company, its team or its plan. The other routes share their callers.
const ACCOUNT_ROUTE_PATTERN = /^(?!GET).*(account|session|companies|invites|team|subscription)/;

/** Every client with a token names the company of `shop` in X-Company-Id. */
async function createCallers() {
  const shop = await createCaseContext();
  const removedMember = await addMember(shop, 'manager');
  await readBody(shop.client.delete(`/team/${removedMember.membership.id}`));
  const { accessToken } = await createShop({ plan: 'pro' });
  const clients = {
    anonymous: createApiClient(),
    otherOwner: createApiClient({ accessToken, companyId: shop.company.id }),
    removedMember: removedMember.client,
    staff: shop.technician.client,
    manager: (await addMember(shop, 'manager')).client,
    owner: shop.client,
  };
  return { shop, clients };
}

const sharedCallers = await createCallers();
const otherShop = await createShop({ plan: 'pro' });

test('every route has a case', () => {
  const routeNames = routes.map(({ method, path }) => `${method.toUpperCase()} ${path}`);

  assert.deepEqual(ROUTE_CASES.map(([route]) => route).sort(), routeNames.sort());
});

for (const [route, access, prepareRequest] of ROUTE_CASES) {
  test(`${route} has the access "${access}"`, async () => {
    const { shop, clients } = ACCOUNT_ROUTE_PATTERN.test(route) ? await createCallers() : sharedCallers;
    const results = {};
    let request;

    for (const [callerName, client] of Object.entries(clients)) {
      request ??= { ...(await prepareRequest?.(shop)), ...(access === 'secret' && { query: {} }) };
      const { status } = await sendCaseRequest(client, route, request);
      results[callerName] = status < 400 ? 'ok' : status;
      // A request that succeeded can have used up its records.
      if (status < 400) {
        request = undefined;
      }
    }

    assert.deepEqual(results, EXPECTED_RESULTS[access]);
  });

  if (access !== 'secret' && RECORD_ROUTE_PATTERN.test(route)) {
    test(`${route} returns 404 for a record of another company`, async () => {
      const request = await prepareRequest(sharedCallers.shop);

      assert.equal((await sendCaseRequest(otherShop.client, route, request)).status, 404);
    });
  }
}
