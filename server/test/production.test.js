import assert from 'node:assert/strict';
import { EventEmitter, once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';

import { generate as generateCertificate } from 'selfsigned';

import { createDatabaseIfMissing, dropDatabase, runAdminQuery } from '../../dev/backend/databaseAdmin.js';
import { createApiClient, readBody } from '../../dev/testing/apiClient.js';
import { buildEmail, createCustomer, createOrder, createShop } from '../../dev/testing/factories.js';
import { MEDIA_FIXTURES, putFile, reserveUpload } from '../../dev/testing/mediaFactories.js';
import { startServerProcess, startSiblingProcess } from '../../dev/testing/serverProcess.js';
import { startSmtpServer } from './support/smtpServer.js';
import { setUpTestServer } from './support/testServer.js';
import { waitUntil } from './support/waitUntil.js';

const testServer = await setUpTestServer();

const { cert: certificate, private: privateKey } = await generateCertificate([{ name: 'commonName', value: 'test' }], {
  algorithm: 'sha256',
  extensions: [{ name: 'subjectAltName', altNames: [{ type: 7, ip: '127.0.0.1' }] }],
});
const TLS_CERT_FILE = path.join(testServer.mediaDirectory, 'certificate.pem');
const TLS_KEY_FILE = path.join(testServer.mediaDirectory, 'key.pem');
await writeFile(TLS_CERT_FILE, certificate);
await writeFile(TLS_KEY_FILE, privateKey);

async function startServer(testContext, variables) {
  const server = await startSiblingProcess(testServer, variables);
  testContext.after(() => server.stop());
  return { ...server, plainClient: createApiClient({ apiUrl: `http://127.0.0.1:${server.port}` }) };
}

async function startTlsServer(testContext, smtpOptions) {
  const { port: smtpPort, messages } = await startSmtpServer(testContext, smtpOptions);
  const variables = { TLS_CERT_FILE, TLS_KEY_FILE, TRUSTED_PROXIES: '', SMTP_URL: `smtp://127.0.0.1:${smtpPort}` };
  const server = await startServer(testContext, variables);
  const createClient = (session) =>
    createApiClient({ ...session, certificate, apiUrl: `https://127.0.0.1:${server.port}` });

  async function signIn(email) {
    await readBody(createClient().post('/auth/session', { email }));
    const [, code] = /Subject: (\d{6})/.exec(messages.at(-1).content);
    return { code, ...(await readBody(createClient().post('/auth/session', { email, code }))) };
  }

  return { ...server, createClient, signIn };
}

function waitUntilRefused(client) {
  return waitUntil(async () => !(await client.get('/health').catch(() => null)));
}

test('missing settings stop the server and are named', async () => {
  await assert.rejects(
    startServerProcess({ TOKEN_SECRET: '', MAIL_FROM: '' }),
    /exited with code 1.*TOKEN_SECRET is required\s+MAIL_FROM is required/s,
  );
});

test('a user signs in over TLS with the code from the SMTP server', async (testContext) => {
  const { createClient, signIn } = await startTlsServer(testContext);
  const email = buildEmail();

  const { user } = await readBody(createClient(await signIn(email)).get('/account'));

  assert.equal(user.email, email);
});

test('a fake purchase token grants nothing', async (testContext) => {
  const client = (await startTlsServer(testContext)).createClient(await createShop({ plan: 'none' }));

  const purchase = { platform: 'ios', productId: 'hoistbook_pro', purchaseToken: 'fake:pro:active:1' };
  const response = await client.post('/subscription/verify', purchase);

  assert.equal(response.status, 503);
  assert.equal((await readBody(client.get('/subscription'))).plan, 'none');
});

test('the /dev routes do not exist', async (testContext) => {
  const client = (await startTlsServer(testContext)).createClient();

  const responses = [await client.get('/dev/sign-in-code'), await client.delete('/dev/rate-limits')];

  assert.deepEqual(
    responses.map(({ body }) => body.code),
    ['route_not_found', 'route_not_found'],
  );
});

test('with a certificate, plain HTTP gets no response', async (testContext) => {
  const { plainClient } = await startTlsServer(testContext);

  await assert.rejects(plainClient.get('/health'), { code: 'ECONNRESET' });
});

for (const [TRUSTED_PROXIES, headers, expectedStatus] of [
  ['loopback', { 'X-Forwarded-Proto': 'https' }, 200],
  ['loopback', { 'X-Forwarded-Proto': 'http' }, 400],
  ['loopback', {}, 400],
  ['192.0.2.1', { 'X-Forwarded-Proto': 'https' }, 400],
]) {
  test(`trusting ${TRUSTED_PROXIES}, a local request with ${JSON.stringify(headers)} returns ${expectedStatus}`, async (testContext) => {
    const { plainClient } = await startServer(testContext, { TRUSTED_PROXIES });

    assert.equal((await plainClient.get('/health').set(headers)).status, expectedStatus);
  });
}

test('two servers that start together migrate an empty database', async (testContext) => {
  const DATABASE_URL = testServer.databaseUrl.replace('hoistbook_test_', 'hoistbook_empty_');
  await createDatabaseIfMissing(DATABASE_URL);
  testContext.after(() => dropDatabase(DATABASE_URL));

  const servers = await Promise.all([1, 2].map(() => startServer(testContext, { DATABASE_URL })));

  assert.deepEqual(await Promise.all(servers.map((server) => server.stop())), [0, 0]);
});

test('SIGTERM lets a request in progress finish', async (testContext) => {
  const smtpEvents = new EventEmitter();
  const onConnect = (session, acceptConnection) => smtpEvents.emit('connect', acceptConnection);
  const { createClient, stop } = await startTlsServer(testContext, { onConnect });
  const statusPromise = createClient()
    .post('/auth/session', { email: buildEmail() })
    .then(({ status }) => status);
  const [acceptConnection] = await once(smtpEvents, 'connect');

  const exitCodePromise = stop('SIGTERM');
  await waitUntilRefused(createClient());
  acceptConnection();

  assert.deepEqual([await statusPromise, await exitCodePromise], [202, 0]);
});

test('the log has no token, code, signed URL or customer data, also after errors', async (testContext) => {
  const { database } = testServer.services;
  const { createClient, signIn, stop, getOutput } = await startTlsServer(testContext);
  const session = await signIn((await createShop()).user.email);
  const client = createClient(session);
  const { uploadUrl } = await reserveUpload(client, await createOrder(client));
  await database.execute(`ALTER TABLE customers ADD CHECK (name <> 'Priya Nair')`);
  await database.execute('ALTER TABLE media ADD CHECK (NOT has_file)');

  await assert.rejects(createCustomer(client, { name: 'Priya Nair' }), /returned 500/);
  await assert.rejects(readBody(putFile(uploadUrl, MEDIA_FIXTURES.photo.content).ca(certificate)), /returned 500/);
  await stop();

  const { accessToken, refreshToken, code, user } = session;
  const secrets = [accessToken, refreshToken, user.email, new URL(uploadUrl).search, 'Priya', 'Marcus'];
  assert.equal(getOutput().match(/request failed/g).length, 2);
  assert.deepEqual(
    secrets.filter((secret) => getOutput().includes(secret)),
    [],
  );
  assert.doesNotMatch(getOutput(), new RegExp(`\\b${code}\\b`));
});

test('a database outage returns 503, and service resumes after it', async (testContext) => {
  const client = (await startTlsServer(testContext)).createClient(await createShop());
  const databaseName = new URL(testServer.databaseUrl).pathname.slice(1);

  await runAdminQuery(`ALTER DATABASE ${databaseName} ALLOW_CONNECTIONS false`);
  await runAdminQuery('SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE datname = $1', [
    databaseName,
  ]);
  const outageResponse = await client.post('/customers', { name: 'Marcus Webb' });
  await runAdminQuery(`ALTER DATABASE ${databaseName} ALLOW_CONNECTIONS true`);
  const laterResponse = await client.post('/customers', { name: 'Marcus Webb' });

  assert.deepEqual([outageResponse.status, laterResponse.status], [503, 201]);
});
