import { createScanDeduplicator, RESCAN_GAP_MS } from './scanDeduplicator';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('counts a code once while it stays in view', () => {
  const deduplicator = createScanDeduplicator();

  const results = Array.from({ length: 20 }, () => {
    jest.advanceTimersByTime(500);
    return deduplicator.recordScan('A');
  });

  expect(results.filter(Boolean)).toHaveLength(1);
});

test('counts a code again after it has left the view', () => {
  const deduplicator = createScanDeduplicator();
  deduplicator.recordScan('A');

  jest.advanceTimersByTime(RESCAN_GAP_MS);

  expect(deduplicator.recordScan('A')).toBe(true);
});

test('counts each of two alternating codes once', () => {
  const deduplicator = createScanDeduplicator();

  expect(['A', 'B', 'A', 'B'].map(deduplicator.recordScan)).toEqual([true, true, false, false]);
});

test('does not count a code that stayed in view during a pause', () => {
  const deduplicator = createScanDeduplicator();
  deduplicator.recordScan('A');

  jest.advanceTimersByTime(RESCAN_GAP_MS * 3);
  deduplicator.extendScan('A');

  expect(deduplicator.recordScan('A')).toBe(false);
});

test('counts a code that was first seen during a pause', () => {
  const deduplicator = createScanDeduplicator();

  deduplicator.extendScan('A');

  expect(deduplicator.recordScan('A')).toBe(true);
});
