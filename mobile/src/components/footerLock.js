// A press often puts the next step under the same finger. Footers then ignore touches briefly, so that a double tap
// takes one step.

/** A second tap within this time is part of a double tap. */
export const DOUBLE_TAP_MS = 400;

const listeners = new Set();
let lockCount = 0;

function changeLockCount(difference) {
  lockCount += difference;
  listeners.forEach((listener) => listener());
}

export function lockFooters(timers) {
  changeLockCount(1);
  timers.setTimeout(() => changeLockCount(-1), DOUBLE_TAP_MS);
}

export function areFootersLocked() {
  return lockCount > 0;
}

export function subscribeToFooterLock(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}
