import assert from 'node:assert/strict';
import { test } from 'node:test';

import { readBody } from '../../dev/testing/apiClient.js';
import { createShop } from '../../dev/testing/factories.js';
import { createDraft, createTwoLineOrder } from '../../dev/testing/quoteFactories.js';
import { setUpSharedServer } from './support/sharedServer.js';

await setUpSharedServer();

for (const [header, expectedLocale] of [
  ['de-DE,en;q=0.8', 'de-DE'],
  ['*', 'en-US'],
  ['de_DE', 'en-US'],
]) {
  test(`without a company locale, Accept-Language "${header}" freezes ${expectedLocale}`, async () => {
    const { client } = await createShop();
    const draft = await createDraft(client, await createTwoLineOrder(client));

    const { quotes } = await readBody(client.post(`/quotes/${draft.id}/send`).set('Accept-Language', header));

    assert.equal(quotes[0].snapshot.locale, expectedLocale);
  });
}
