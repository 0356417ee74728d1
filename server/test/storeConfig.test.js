// These verifiers have the stores' real addresses, so no test calls them.

import assert from 'node:assert/strict';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test } from 'node:test';

import { PRODUCTION_VARIABLES } from '../../dev/testing/serverProcess.js';
import { readConfig } from '../src/config.js';
import { createStoreVerifiers } from '../src/services/stores/createStoreVerifiers.js';
import { APP_STORE_PRIVATE_KEY } from './support/storeServers.js';

async function writeKeyFile(testContext, content) {
  const directory = await mkdtemp(path.join(tmpdir(), 'hoistbook-key-'));
  testContext.after(() => rm(directory, { recursive: true }));
  const filePath = path.join(directory, 'key');
  await writeFile(filePath, content);
  return filePath;
}

function listConfiguredPlatforms(variables) {
  const verifiers = createStoreVerifiers(readConfig({ ...PRODUCTION_VARIABLES, ...variables }));
  return Object.keys(verifiers).filter((platform) => verifiers[platform]);
}

test('no platform has a verifier by default', () => {
  assert.deepEqual(listConfiguredPlatforms({}), []);
});

test('the App Store variables add the ios verifier', async (testContext) => {
  const variables = {
    APP_STORE_ISSUER_ID: 'issuer',
    APP_STORE_KEY_ID: 'key',
    APP_STORE_KEY_FILE: await writeKeyFile(testContext, APP_STORE_PRIVATE_KEY),
  };

  assert.deepEqual(listConfiguredPlatforms(variables), ['ios']);
});

test('GOOGLE_PLAY_KEY_FILE adds the android verifier', async (testContext) => {
  const serviceAccount = JSON.stringify({ client_email: 'api@shop.example', private_key: 'unused' });
  const variables = { GOOGLE_PLAY_KEY_FILE: await writeKeyFile(testContext, serviceAccount) };

  assert.deepEqual(listConfiguredPlatforms(variables), ['android']);
});

test('a partial set of App Store variables names the missing one', () => {
  assert.throws(
    () => listConfiguredPlatforms({ APP_STORE_ISSUER_ID: 'issuer', APP_STORE_KEY_FILE: 'key.p8' }),
    /APP_STORE_KEY_ID is required when APP_STORE_ISSUER_ID is set/,
  );
});
