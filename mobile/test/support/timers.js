const pendingTimers = new Set();

/** The `timers` service of every test phone. Its timers run in real time, unless `skipDelays` ends them early. */
export const timers = {
  setTimeout(callback, delayMs) {
    const timer = { callback, delayMs, handle: setTimeout(() => fireTimer(timer), delayMs) };
    pendingTimers.add(timer);
    return timer;
  },
  clearTimeout(timer) {
    clearTimeout(timer?.handle);
    pendingTimers.delete(timer);
  },
};

function fireTimer(timer) {
  timers.clearTimeout(timer);
  timer.callback();
}

/** Fires the pending timers whose delay is at most `maxDelayMs`. */
export function skipDelays(maxDelayMs) {
  [...pendingTimers].filter(({ delayMs }) => delayMs <= maxDelayMs).forEach(fireTimer);
}

afterAll(() => pendingTimers.forEach(timers.clearTimeout));
