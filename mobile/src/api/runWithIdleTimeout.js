/**
 * Resolves to `runTransfer({ signal, reportProgress })`. Its `signal` aborts with the optional outer `signal`, and after
 * `timeoutMs` without progress. Then this rejects with `createTimeoutError()`. A timeout that expires while the optional
 * `isPaused()` returns true starts again.
 */
export async function runWithIdleTimeout({ timers, timeoutMs, signal, isPaused, createTimeoutError }, runTransfer) {
  const controller = new AbortController();
  const abortTransfer = () => controller.abort();
  const handleTimeout = () => (isPaused?.() ? reportProgress() : abortTransfer());
  let timer = timers.setTimeout(handleTimeout, timeoutMs);
  let isRunning = true;

  // A throttled progress event can arrive after the transfer has ended.
  function reportProgress() {
    if (isRunning) {
      timers.clearTimeout(timer);
      timer = timers.setTimeout(handleTimeout, timeoutMs);
    }
  }

  if (signal?.aborted) {
    abortTransfer();
  }
  signal?.addEventListener('abort', abortTransfer);
  try {
    return await runTransfer({ signal: controller.signal, reportProgress });
  } catch (error) {
    throw controller.signal.aborted && !signal?.aborted ? createTimeoutError() : error;
  } finally {
    isRunning = false;
    timers.clearTimeout(timer);
    signal?.removeEventListener('abort', abortTransfer);
  }
}
