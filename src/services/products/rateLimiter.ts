const WINDOW_MS = 60_000;
/** Open Food Facts allows 15 reads a minute. Background reads leave some for the shopper's scans. */
const REQUEST_LIMITS = { foreground: 15, background: 8 };
const MAX_RETRY_AFTER_MS = 60 * 60_000;

export type RequestPriority = keyof typeof REQUEST_LIMITS;

export interface RateLimiter {
  /** Counts a request and returns true, or returns false when none may be sent now. */
  acquireRequest(priority: RequestPriority): boolean;
  /** Refuses requests for as long as a Retry-After header (seconds or an HTTP date) asks. */
  applyRetryAfter(header: string): void;
}

export function createRateLimiter(getTimeMs: () => number): RateLimiter {
  let requestTimesMs: number[] = [];
  let blockedUntilMs = 0;

  return {
    acquireRequest(priority) {
      const nowMs = getTimeMs();
      requestTimesMs = requestTimesMs.filter((timeMs) => Math.abs(nowMs - timeMs) < WINDOW_MS);
      if (nowMs < blockedUntilMs || requestTimesMs.length >= REQUEST_LIMITS[priority]) return false;
      requestTimesMs.push(nowMs);
      return true;
    },
    applyRetryAfter(header) {
      const nowMs = getTimeMs();
      const delayMs = /^\d+$/.test(header) ? Number(header) * 1000 : Date.parse(header) - nowMs;
      if (delayMs > 0) blockedUntilMs = nowMs + Math.min(delayMs, MAX_RETRY_AFTER_MS);
    },
  };
}
