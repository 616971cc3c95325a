import { coalesceRuns } from '@/services/coalesceRuns';

/** Long enough to put a burst of edits, such as a typed price, in one request. */
const EDIT_BATCH_DELAY_MS = 250;
const FIRST_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 60_000;

export interface SyncScheduler {
  /** Runs as soon as any running attempt ends, without waiting for the backoff. */
  runNow(): Promise<void>;
  /** Resolves when the attempt that is running now, if any, has ended. */
  waitForAttempt(): Promise<unknown>;
  /** Runs shortly, unless a run or a retry is already scheduled. */
  runSoon(): void;
  stop(): void;
}

/** Runs one attempt at a time, and retries with backoff while `attemptSync` resolves to false. */
export function createSyncScheduler(attemptSync: () => Promise<boolean>): SyncScheduler {
  let timer: ReturnType<typeof setTimeout> | null = null;
  let latestAttempt = Promise.resolve(true);
  let failureCount = 0;
  let isStopped = false;

  function cancelTimer(): void {
    if (timer !== null) clearTimeout(timer);
    timer = null;
  }

  function scheduleRun(delayMs: number): void {
    if (!isStopped) timer ??= setTimeout(() => void runNow(), delayMs);
  }

  function getRetryDelayMs(): number {
    const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
    // Jitter keeps phones from returning together after an outage.
    return delayMs * (0.5 + Math.random() / 2);
  }

  const runNow = coalesceRuns(async () => {
    cancelTimer();
    if (isStopped) return;
    latestAttempt = attemptSync();
    if (await latestAttempt) {
      failureCount = 0;
      return;
    }
    failureCount += 1;
    cancelTimer();
    scheduleRun(getRetryDelayMs());
  });

  return {
    runNow,
    waitForAttempt: () => latestAttempt,
    runSoon: () => scheduleRun(EDIT_BATCH_DELAY_MS),
    stop() {
      isStopped = true;
      cancelTimer();
    },
  };
}
