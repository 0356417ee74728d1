import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createApiClient } from '../../dev/testing/apiClient.js';
import { setUpTestServer } from './support/testServer.js';

await setUpTestServer({ serviceOverrides: { minimumAppVersion: '1.9.0' } });

const getHealth = (extraHeaders) => createApiClient({ extraHeaders }).get('/health');

test('an app below the minimum version gets 426', async () => {
  const { status, body } = await getHealth({ 'X-App-Version': '1.8.12' });

  assert.deepEqual([status, body.code, body.minimumVersion], [426, 'update_required', '1.9.0']);
});

for (const version of ['1.9.0', '1.10.0', '2.0.0']) {
  test(`app version ${version} meets the minimum 1.9.0`, async () => {
    assert.equal((await getHealth({ 'X-App-Version': version })).status, 200);
  });
}

test('a request without X-App-Version is served', async () => {
  assert.equal((await getHealth()).status, 200);
});

test('an unknown route returns route_not_found', async () => {
  const { status, body } = await createApiClient().delete('/inspections/1');

  assert.deepEqual([status, body.code], [404, 'route_not_found']);
});
