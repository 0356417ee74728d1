import { readFileSync } from 'node:fs';

import { JWT } from 'google-auth-library';

import { createAppStoreVerifier } from './appStoreVerifier.js';
import { createGooglePlayVerifier } from './googlePlayVerifier.js';
import { STORE_TIMEOUT_MS } from './storeRequests.js';

function createGoogleAuthClient(keyFile) {
  const serviceAccount = JSON.parse(readFileSync(keyFile, 'utf8'));
  return new JWT({
    email: serviceAccount.client_email,
    key: serviceAccount.private_key,
    scopes: ['https://www.googleapis.com/auth/androidpublisher'],
    transporterOptions: { timeout: STORE_TIMEOUT_MS },
  });
}

/** Returns a verifier for each platform whose store has credentials in `config`. Throws for an unreadable key file. */
export function createStoreVerifiers(config) {
  return {
    ios:
      config.APP_STORE_KEY_FILE &&
      createAppStoreVerifier({
        productionUrl: 'https://api.storekit.apple.com',
        sandboxUrl: 'https://api.storekit-sandbox.apple.com',
        bundleId: config.STORE_APP_ID,
        issuerId: config.APP_STORE_ISSUER_ID,
        keyId: config.APP_STORE_KEY_ID,
        privateKey: readFileSync(config.APP_STORE_KEY_FILE, 'utf8'),
      }),
    android:
      config.GOOGLE_PLAY_KEY_FILE &&
      createGooglePlayVerifier({
        apiUrl: 'https://androidpublisher.googleapis.com',
        packageName: config.STORE_APP_ID,
        authClient: createGoogleAuthClient(config.GOOGLE_PLAY_KEY_FILE),
      }),
  };
}
