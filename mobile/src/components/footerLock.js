// A press often puts the next step under the same finger. Footers then ignore touches briefly, so that a double tap
// takes one step.

import { DOUBLE_TAP_MS } from '../constants/timing';

const listeners = new Set();
let lockCount = 0;

function changeLockCount(difference) {
  lockCount += difference;
  listeners.forEach((listener) => listener());
}

export function lockFooters() {
  changeLockCount(1);
  setTimeout(() => changeLockCount(-1), DOUBLE_TAP_MS);
}

export function areFootersLocked() {
  return lockCount > 0;
}

export function subscribeToFooterLock(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}
