/** Longer than the 500 ms for which expo-camera suppresses identical events. */
export const RESCAN_GAP_MS = 1500;

export interface ScanGate {
  /** Records a sighting, and returns true when it starts a new physical scan of `code`. */
  admitCode: (code: string) => boolean;
  /** Records a sighting without admitting it, so a code held in view stays one scan. */
  holdCode: (code: string) => void;
}

/**
 * The camera reports a code on every frame that shows it. A code counts again only after it has
 * been out of view for `RESCAN_GAP_MS`.
 */
export function createScanGate(): ScanGate {
  const lastSeenAt = new Map<string, number>();

  function isInView(code: string): boolean {
    return Date.now() - (lastSeenAt.get(code) ?? -Infinity) < RESCAN_GAP_MS;
  }

  return {
    admitCode(code) {
      const isNewScan = !isInView(code);
      lastSeenAt.set(code, Date.now());
      return isNewScan;
    },
    holdCode(code) {
      if (lastSeenAt.has(code)) lastSeenAt.set(code, Date.now());
    },
  };
}
