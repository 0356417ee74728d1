import { test as baseTest } from '@playwright/test';

/** For tests that only print. Each print replaces the content of `page`, so the tests of a worker share one. */
export const test = baseTest.extend({
  workerPage: [async ({ browser }, use) => use(await browser.newPage()), { scope: 'worker' }],
  page: ({ workerPage }, use) => use(workerPage),
});
