import assert from 'node:assert/strict';
import { test } from 'node:test';

import { PRODUCTION_VARIABLES } from '../../dev/testing/serverProcess.js';
import { readConfig } from '../src/config.js';

const INVALID_SETTINGS = [
  [{ DATABASE_URL: 'mysql://localhost/shop' }, /DATABASE_URL must be a postgres/],
  [{ TOKEN_SECRET: 'abcdefghijklmnopqrstuvwxyz01234' }, /TOKEN_SECRET must have at least 32 random/],
  [{ TOKEN_SECRET: 'secret'.repeat(6) }, /TOKEN_SECRET must have at least 32 random/],
  [{ MEDIA_DIRECTORY: '/no/such/directory' }, /MEDIA_DIRECTORY must be an existing path/],
  [{ TERMS_URL: 'http://shop.example/terms' }, /TERMS_URL must be an https/],
  [{ TRUSTED_PROXIES: 'true' }, /TRUSTED_PROXIES must list IP addresses/],
  [{ TRUSTED_PROXIES: '' }, /TLS_CERT_FILE or TRUSTED_PROXIES is required/],
  [{ TLS_CERT_FILE: '.' }, /TLS_KEY_FILE is required when TLS_CERT_FILE is set/],
];

for (const [variables, expectedMessage] of INVALID_SETTINGS) {
  test(`${JSON.stringify(variables)} is refused by name`, () => {
    assert.throws(() => readConfig({ ...PRODUCTION_VARIABLES, ...variables }), expectedMessage);
  });
}

test('an empty variable takes its default', () => {
  const { HOST, PORT } = readConfig({ ...PRODUCTION_VARIABLES, HOST: '', PORT: '' });

  assert.deepEqual([HOST, PORT], ['127.0.0.1', 4000]);
});

test('TRUSTED_PROXIES is a comma-separated list', () => {
  const { TRUSTED_PROXIES } = readConfig({ ...PRODUCTION_VARIABLES, TRUSTED_PROXIES: 'loopback, 10.0.0.0/8' });

  assert.deepEqual(TRUSTED_PROXIES, ['loopback', '10.0.0.0/8']);
});
