const FIRST_RETRY_DELAY_MS = 2000;
const POLL_INTERVAL_MS = 120_000;

/** Lets the writes that follow from one action, such as a log and its mark, share a request. */
const DEBOUNCE_MS = 150;

export interface SyncScheduler {
  requestSync: () => void;
  stop: () => void;
}

/** Runs `synchronize` on request, retries failures with exponential backoff, and polls otherwise. */
export function startSyncScheduler(synchronize: () => Promise<void>): SyncScheduler {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let retryDelayMs = FIRST_RETRY_DELAY_MS;
  let isStopped = false;

  function scheduleRun(delayMs: number): void {
    clearTimeout(timer);
    if (!isStopped) timer = setTimeout(() => void runSync(), delayMs);
  }

  async function attemptSync(): Promise<number> {
    try {
      await synchronize();
      retryDelayMs = FIRST_RETRY_DELAY_MS;
      return POLL_INTERVAL_MS;
    } catch {
      // The session's state records the failure. Jitter keeps devices from retrying together after an outage.
      const delayMs = retryDelayMs * (0.5 + Math.random() / 2);
      retryDelayMs = Math.min(retryDelayMs * 2, POLL_INTERVAL_MS);
      return delayMs;
    }
  }

  async function runSync(): Promise<void> {
    const timerAtStart = timer;
    const nextDelayMs = await attemptSync();
    const wasRequestedDuringSync = timer !== timerAtStart;
    if (!wasRequestedDuringSync) scheduleRun(nextDelayMs);
  }

  scheduleRun(0);
  return {
    requestSync: () => scheduleRun(DEBOUNCE_MS),
    stop() {
      isStopped = true;
      clearTimeout(timer);
    },
  };
}
