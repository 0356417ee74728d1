import assert from 'node:assert/strict';
import { test } from 'node:test';

import { readBody } from '../../dev/testing/apiClient.js';
import { addMember, createShop, createUser, setPlan } from '../../dev/testing/factories.js';
import * as inviteController from '../src/controllers/inviteController.js';
import { deleteExpiredCredentials } from '../src/jobs/deleteExpiredCredentials.js';
import { createTokenService } from '../src/services/tokenService.js';
import { setUpTestServer } from './support/testServer.js';

const { services } = await setUpTestServer();

// The alphabet has no zero, so no invite has this code.
const WRONG_CODE = '000000';

const createInvite = ({ client }, role = 'staff') => readBody(client.post('/team', { role }));
const acceptInvite = ({ client }, code) => client.post('/invites/accept', { code });

async function listInviteCodes({ client }) {
  const { invites } = await readBody(client.get('/team'));
  return invites.map((invite) => invite.code);
}

function advanceInviteAge(invite, interval) {
  const statement = 'UPDATE invites SET expires_at = expires_at - $2::interval WHERE id = $1';
  return services.database.execute(statement, [invite.id, interval]);
}

function sendWrongCodes(user, attemptCount, headers = {}) {
  return Promise.all(Array.from({ length: attemptCount }, () => acceptInvite(user, WRONG_CODE).set(headers)));
}

test('POST /team returns a 6-character code without look-alike characters', async () => {
  const { code } = await createInvite(await createShop());

  assert.match(code, /^[A-HJKMNP-Z2-9]{6}$/);
});

test('createInvite retries when its code equals that of another invite', async (context) => {
  const {
    client,
    company: { id: companyId },
  } = await createShop();
  const company = await readBody(client.get(`/companies/${companyId}`));
  const tokenService = createTokenService('test-secret');
  const { mock } = context.mock.method(tokenService, 'hashSecret');
  // Calls 1 and 3 hash the codes of the first two attempts.
  mock.mockImplementationOnce(() => 'colliding-hash', 1);
  mock.mockImplementationOnce(() => 'colliding-hash', 3);
  const input = { db: services.database, companyId, company, body: { role: 'staff' }, services: { tokenService } };

  await inviteController.createInvite(input);
  await inviteController.createInvite(input);

  assert.equal(mock.callCount(), 6);
  assert.equal((await listInviteCodes({ client })).length, 2);
});

test('a code in lower case with a space joins the company with the invite’s role', async () => {
  const shop = await createShop();
  const { code } = await createInvite(shop, 'manager');

  const { body } = await acceptInvite(await createUser(), ` ${code.slice(0, 3)} ${code.slice(3)}`.toLowerCase());

  assert.deepEqual([body.companyId, body.role], [shop.company.id, 'manager']);
});

test('only one of two concurrent users joins with the same code', async () => {
  const { code } = await createInvite(await createShop({ plan: 'pro' }));
  const users = [await createUser(), await createUser()];

  const responses = await Promise.all(users.map((user) => acceptInvite(user, code)));

  assert.deepEqual(responses.map(({ status }) => status).sort(), [200, 404]);
});

test('a repeated acceptance with the same Idempotency-Key returns the membership', async () => {
  const { code } = await createInvite(await createShop());
  const user = await createUser();
  const membership = await readBody(acceptInvite(user, code).set('Idempotency-Key', 'join'));

  const response = await acceptInvite(user, code).set('Idempotency-Key', 'join');

  assert.deepEqual(response.body, membership);
});

for (const [age, expectedStatus] of [
  ['6 days 22 hours', 200],
  ['7 days 2 hours', 404],
]) {
  test(`a code that is ${age} old returns ${expectedStatus}`, async () => {
    const invite = await createInvite(await createShop());
    await advanceInviteAge(invite, age);

    const response = await acceptInvite(await createUser(), invite.code);

    assert.equal(response.status, expectedStatus);
  });
}

test('a revoked code returns 404', async () => {
  const shop = await createShop();
  const invite = await createInvite(shop);
  await readBody(shop.client.delete(`/invites/${invite.id}`));

  const response = await acceptInvite(await createUser(), invite.code);

  assert.equal(response.status, 404);
});

test('GET /team lists the codes that are neither used nor expired', async () => {
  const shop = await createShop({ plan: 'pro' });
  await addMember(shop, 'staff');
  await advanceInviteAge(await createInvite(shop), '8 days');
  const { code } = await createInvite(shop);

  assert.deepEqual(await listInviteCodes(shop), [code]);
});

test('the cleanup job deletes only expired invites', async () => {
  const shop = await createShop();
  await advanceInviteAge(await createInvite(shop), '8 days');
  const { id, companyId } = await createInvite(shop);

  await deleteExpiredCredentials(services);

  const rows = await services.database.queryRows('SELECT id FROM invites WHERE company_id = $1', [companyId]);
  assert.deepEqual(rows, [{ id }]);
});

test('an existing member gets 409, and the code stays valid', async () => {
  const shop = await createShop();
  const { code } = await createInvite(shop);

  const { status, body } = await acceptInvite(shop, code);

  assert.deepEqual([status, body.code], [409, 'already_member']);
  assert.deepEqual(await listInviteCodes(shop), [code]);
});

test('a removed member rejoins with the role of a new code', async () => {
  const shop = await createShop();
  const member = await addMember(shop, 'manager');
  await readBody(shop.client.delete(`/team/${member.membership.id}`));

  const { body } = await acceptInvite(member, (await createInvite(shop, 'staff')).code);

  assert.deepEqual([body.id, body.role, body.active], [member.membership.id, 'staff', true]);
});

test('POST /team returns 402 when the team is full', async () => {
  const shop = await createShop({ plan: 'basic' });
  await addMember(shop, 'staff');

  const { status, body } = await shop.client.post('/team', { role: 'staff' });

  assert.deepEqual([status, body.limit], [402, 'members']);
});

test('concurrent acceptances cannot pass the member limit, and the refused code stays valid', async () => {
  const shop = await createShop({ plan: 'basic' });
  const invites = [await createInvite(shop), await createInvite(shop)];
  const users = [await createUser(), await createUser()];

  const responses = await Promise.all(users.map((user, index) => acceptInvite(user, invites[index].code)));

  assert.deepEqual(responses.map(({ status }) => status).sort(), [200, 402]);
  assert.equal((await listInviteCodes(shop)).length, 1);
});

test('the code of a read-only company returns 402', async () => {
  const shop = await createShop();
  const { code } = await createInvite(shop);
  await setPlan(shop, 'basic', 'expired');

  const { status, body } = await acceptInvite(await createUser(), code);

  assert.deepEqual([status, body.limit], [402, 'read_only']);
});

test('after 10 wrong codes, a user gets 429 for a valid code too', async () => {
  const { code } = await createInvite(await createShop());
  const user = await createUser();
  await sendWrongCodes(user, 10);

  const { status, body } = await acceptInvite(user, code);

  assert.deepEqual([status, body.limit], [429, 'wrong_invite_codes_per_user']);
});

test('a valid code does not count toward the rate limit', async () => {
  const user = await createUser();
  await readBody(acceptInvite(user, (await createInvite(await createShop())).code));

  const responses = await sendWrongCodes(user, 10);

  assert.deepEqual(
    responses.map(({ status }) => status),
    Array(10).fill(404),
  );
});

test('after 100 wrong codes, an IP address gets 429', async () => {
  const headers = { 'X-Forwarded-For': '192.0.2.7' };
  for (let userCount = 0; userCount < 10; userCount += 1) {
    await sendWrongCodes(await createUser(), 10, headers);
  }

  const [{ status, body }] = await sendWrongCodes(await createUser(), 1, headers);

  assert.deepEqual([status, body.limit], [429, 'wrong_invite_codes_per_ip']);
});
