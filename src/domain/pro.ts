const FREE_HISTORY_DAYS = 90;
const DAY_MS = 24 * 60 * 60_000;

export function isProAt(proExpiresAt: string | null, nowMs: number): boolean {
  return proExpiresAt !== null && Date.parse(proExpiresAt) > nowMs;
}

/** The server enforces the window. The phone applies it only to what it has cached. */
export function isWithinFreeHistory(purchasedAt: string, nowMs: number): boolean {
  return nowMs - Date.parse(purchasedAt) <= FREE_HISTORY_DAYS * DAY_MS;
}
