// Every request goes to a test server on loopback. X-Forwarded-For stands in for the address of another machine.

import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { createApiClient, readBody } from '../testing/apiClient.js';
import { buildEmail } from '../testing/factories.js';
import { startTestServer } from '../testing/startTestServer.js';

const server = await startTestServer();
after(server.stop);

const localClient = createApiClient({ extraHeaders: { 'X-Forwarded-For': '127.0.0.1' } });
const remoteClient = createApiClient({ extraHeaders: { 'X-Forwarded-For': '192.0.2.7' } });

async function requestCode(email = buildEmail()) {
  await readBody(remoteClient.post('/auth/session', { email }));
  return email;
}

test('this machine gets the code of any account', async () => {
  const email = await requestCode();

  const { body } = await localClient.get('/dev/sign-in-code').query({ email });

  assert.match(body.code, /^\d+$/);
});

test('another machine gets the code of a demo account', async () => {
  const email = await requestCode('owner@northside.example');

  const { body } = await remoteClient.get('/dev/sign-in-code').query({ email });

  assert.match(body.code, /^\d+$/);
});

test('another machine does not get the code of any other account', async () => {
  const email = await requestCode();

  const response = await remoteClient.get('/dev/sign-in-code').query({ email });

  assert.equal(response.status, 403);
});

test('another machine gets neither the latest code nor its email', async () => {
  await requestCode();

  const { status, body } = await remoteClient.get('/dev/sign-in-code');

  assert.deepEqual([status, body.code, body.email], [403, 'forbidden', undefined]);
});

test('another machine cannot claim a loopback address', async () => {
  const response = await remoteClient.get('/dev/sign-in-code').set('X-Forwarded-For', '127.0.0.1, 192.0.2.7');

  assert.equal(response.status, 403);
});

test('only this machine can reset the rate limits', async () => {
  assert.equal((await remoteClient.delete('/dev/rate-limits')).status, 403);
  assert.equal((await localClient.delete('/dev/rate-limits')).status, 204);
});

for (const hostname of ['localhost', '192.0.2.1', '[::1]', 'laptop.local']) {
  test(`a page on another port of ${hostname} can call the API`, async () => {
    const origin = `http://${hostname}:8081`;

    const { status, headers } = await localClient.get('/health').set({ Host: `${hostname}:4000`, Origin: origin });

    assert.deepEqual([status, headers['access-control-allow-origin']], [200, origin]);
  });
}

for (const origin of ['https://other.example', 'http://127.0.0.1.other.example', 'http://192.0.2.7', 'null']) {
  test(`a page with the origin ${origin} is refused`, async () => {
    const { status, headers } = await localClient.get('/dev/sign-in-code').set('Origin', origin);

    assert.deepEqual([status, headers['access-control-allow-origin']], [403, undefined]);
  });
}

test('a page whose public DNS name points at this machine is refused', async () => {
  const response = await localClient.get('/dev/sign-in-code').set('Host', 'other.example:4000');

  assert.equal(response.status, 403);
});
