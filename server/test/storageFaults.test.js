import assert from 'node:assert/strict';
import { rm, writeFile } from 'node:fs/promises';
import { test } from 'node:test';

import { runAdminQuery } from '../../dev/backend/databaseAdmin.js';
import { createShop } from '../../dev/testing/factories.js';
import { startTestServer } from '../../dev/testing/startTestServer.js';
import { lockCompany } from '../src/models/companyModel.js';
import { waitUntil } from './support/waitUntil.js';

const postCustomer = (client) => client.post('/customers', { name: 'Priya Nair' });

async function startServerWithShop(testContext) {
  const server = await startTestServer({ serviceOverrides: { logger: { error() {}, warn() {}, info() {} } } });
  testContext.after(server.stop);
  return { ...server.services, ...(await createShop()), databaseName: new URL(server.databaseUrl).pathname.slice(1) };
}

async function makeDatabaseReadOnly({ client, databaseName }) {
  await runAdminQuery(`ALTER DATABASE ${databaseName} SET default_transaction_read_only = on`);
  await runAdminQuery('SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE datname = $1', [
    databaseName,
  ]);
  await waitUntil(async () => (await client.get('/customers')).ok);
}

test('the waiting writes of a locked company hold one connection', async (testContext) => {
  const { database, client, company, databaseName } = await startServerWithShop(testContext);
  const otherShop = await createShop();
  const countLockWaits = async () =>
    (
      await runAdminQuery(`SELECT FROM pg_stat_activity WHERE datname = $1 AND wait_event_type = 'Lock'`, [
        databaseName,
      ])
    ).rowCount;
  let writes;

  const lockWaitCount = await database.runTransaction(async (db) => {
    await lockCompany(db, company.id);
    writes = Promise.all(Array.from({ length: 15 }, () => postCustomer(client)));
    await waitUntil(countLockWaits);
    await postCustomer(otherShop.client).expect(201);
    return countLockWaits();
  });
  await writes;

  assert.ok(lockWaitCount <= 1, `${lockWaitCount} connections wait for the lock`);
});

test('a read-only database gives 503 to a write and to /health', async (testContext) => {
  const shop = await startServerWithShop(testContext);
  await makeDatabaseReadOnly(shop);

  for (const { status, body } of [await postCustomer(shop.client), await shop.client.get('/health')]) {
    assert.deepEqual([status, body.database], [503, 'read_only']);
  }
});

test('a full database gives 503 to a write and then to /health', async (testContext) => {
  const { database, client } = await startServerWithShop(testContext);
  await database.execute(
    `CREATE FUNCTION raise_disk_full() RETURNS trigger LANGUAGE plpgsql AS 'BEGIN RAISE disk_full; END'`,
  );
  await database.execute('CREATE TRIGGER disk_full BEFORE INSERT ON customers EXECUTE FUNCTION raise_disk_full()');

  for (const { status, body } of [await postCustomer(client), await client.get('/health')]) {
    assert.deepEqual([status, body.database], [503, 'full']);
  }
});

test('/health returns 503 when no file can be written to the media directory', async (testContext) => {
  const { mediaStorage, client } = await startServerWithShop(testContext);
  await rm(mediaStorage.rootDirectory, { recursive: true });
  await writeFile(mediaStorage.rootDirectory, '');

  const { status, body } = await client.get('/health');

  assert.deepEqual([status, body.media], [503, 'unavailable']);
});
