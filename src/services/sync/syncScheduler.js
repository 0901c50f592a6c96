const CHANGE_DELAY_MS = 1000;
const FIRST_RETRY_DELAY_MS = 5000;
const POLL_INTERVAL_MS = 300_000;

/**
 * Calls `runSync`, one run at a time: shortly after its creation and after a change, on request,
 * at an interval, and with exponential backoff while it rejects.
 */
export function createSyncScheduler(runSync) {
  let timer = null;
  let isRunning = false;
  let isStopped = false;
  let hasRequestDuringRun = false;
  let failureCount = 0;
  let earliestRunMs = 0;

  function scheduleRun(delayMs) {
    if (isStopped) return;
    if (isRunning) {
      hasRequestDuringRun = true;
      return;
    }
    clearTimeout(timer);
    timer = setTimeout(startRun, Math.max(delayMs, earliestRunMs - performance.now()));
  }

  async function startRun() {
    isRunning = true;
    hasRequestDuringRun = false;
    let nextDelayMs;
    try {
      await runSync();
      failureCount = 0;
      nextDelayMs = hasRequestDuringRun ? CHANGE_DELAY_MS : POLL_INTERVAL_MS;
    } catch (error) {
      nextDelayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** failureCount, POLL_INTERVAL_MS);
      failureCount += 1;
      earliestRunMs = performance.now() + (error.retryAfterMs ?? 0);
    }
    isRunning = false;
    scheduleRun(nextDelayMs);
  }

  scheduleRun(CHANGE_DELAY_MS);

  return {
    /** Skips the backoff, but not a delay that the cloud asked for. */
    runNow: () => scheduleRun(0),
    runAfterChange() {
      if (isRunning || failureCount === 0) scheduleRun(CHANGE_DELAY_MS);
    },
    stop() {
      isStopped = true;
      clearTimeout(timer);
    },
  };
}
