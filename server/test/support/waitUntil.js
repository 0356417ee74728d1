import { setTimeout } from 'node:timers/promises';

const TIMEOUT_MS = 20_000;

/** Polls until `isSatisfied()` resolves to a truthy value. Rejects after a timeout. */
export async function waitUntil(isSatisfied) {
  const signal = AbortSignal.timeout(TIMEOUT_MS);
  while (!(await isSatisfied())) {
    await setTimeout(10, undefined, { signal });
  }
}
