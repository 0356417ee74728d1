import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import path from 'node:path';
import { test } from 'node:test';
import { promisify } from 'node:util';

import { readBody } from '../../dev/testing/apiClient.js';
import { createShop, createUser } from '../../dev/testing/factories.js';
import { grantPlan } from '../src/controllers/subscriptionChanges.js';
import { recheckSubscriptions } from '../src/jobs/recheckSubscriptions.js';
import { getSubscription, getWriteStatus } from './support/subscriptions.js';
import { setUpTestServer } from './support/testServer.js';

const COMMAND_PATH = path.join(import.meta.dirname, '../src/commands/grantPlan.js');

const { services, databaseUrl } = await setUpTestServer();

function runCommand(...commandArguments) {
  const env = { ...process.env, DATABASE_URL: databaseUrl };
  return promisify(execFile)(process.execPath, [COMMAND_PATH, ...commandArguments], { env });
}

function grantPro({ user }, lastDate = '2099-06-30') {
  return grantPlan(services.database, { email: user.email, plan: 'pro', lastDate });
}

test('the command grants a plan through the last second of the date in the time zone of the company', async () => {
  const shop = await createShop({ plan: 'none', timeZone: 'Asia/Tokyo' });

  const { stdout } = await runCommand(shop.user.email.toUpperCase(), 'Pro', '2099-06-30');

  assert.equal(stdout, `Granted pro to ${shop.user.email} until 2099-06-30T14:59:59.000Z.\n`);
  const { state, source, company } = await getSubscription(shop);
  assert.deepEqual([state, source, company.plan], ['active', 'grant', 'pro']);
});

test('the command names each invalid argument', async () => {
  await assert.rejects(runCommand('owner@shop.example', 'gold', '2099-02-30'), {
    code: 1,
    stderr: /^plan: must be basic or pro\nlastDate: must be a date.*\nUsage:/,
  });
});

test('the command names an unknown email', async () => {
  await assert.rejects(runCommand('nobody@shop.example', 'pro', '2099-06-30'), {
    code: 1,
    stderr: /^No user has the email nobody@shop.example/,
  });
});

test('a grant applies to a company that is created later', async () => {
  const owner = await createUser();
  await grantPro(owner);

  const company = await readBody(owner.client.post('/companies', { name: 'Pilot Motors' }));

  assert.equal(company.plan, 'pro');
});

test('a grant with a past date withdraws the earlier grant', async () => {
  const shop = await createShop({ plan: 'none' });
  await grantPro(shop);

  await grantPro(shop, '2020-01-01');

  assert.equal(await getWriteStatus(shop), 402);
});

test('when a Pro grant ends, the recheck returns the owner to their paid Basic', async () => {
  const shop = await createShop({ plan: 'basic' });
  await grantPro(shop);
  await services.database.execute(
    `UPDATE subscriptions SET plan_expires_at = now() - interval '1 minute', checked_at = now() - interval '1 day'
     WHERE source = 'grant' AND owner_id = $1`,
    [shop.user.id],
  );

  await recheckSubscriptions(services);

  assert.equal((await getSubscription(shop)).company.plan, 'basic');
});
