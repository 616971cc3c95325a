/** Longer than the 500 ms for which expo-camera suppresses identical events. */
export const RESCAN_GAP_MS = 1500;

export interface ScanDeduplicator {
  /** Records a camera event, and returns true when it starts a new physical scan of `code`. */
  recordScan: (code: string) => boolean;
  /** Extends an earlier scan of `code`, if any, and never starts one. */
  extendScan: (code: string) => void;
}

/**
 * The camera reports a code on every frame that shows it. A code counts again only after it has
 * been out of view for `RESCAN_GAP_MS`.
 */
export function createScanDeduplicator(): ScanDeduplicator {
  const lastSeenAt = new Map<string, number>();

  function isInView(code: string): boolean {
    return Date.now() - (lastSeenAt.get(code) ?? -Infinity) < RESCAN_GAP_MS;
  }

  return {
    recordScan(code) {
      const isNewScan = !isInView(code);
      lastSeenAt.set(code, Date.now());
      return isNewScan;
    },
    extendScan(code) {
      if (lastSeenAt.has(code)) lastSeenAt.set(code, Date.now());
    },
  };
}
